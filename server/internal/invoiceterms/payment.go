package invoiceterms

import (
	"fmt"
	"hash/crc32"
	"regexp"
	"strconv"
	"strings"

	"zeemplan/server/internal/model"
)

var serialPattern = regexp.MustCompile(`\d{1,9}$`)

// Transfer is an amount that the buyer has to pay to one account.
type Transfer struct {
	IBAN        string
	AmountCents int64
	IsGAccount  bool
	// Reference is the text to quote with the payment. It is empty on a draft.
	Reference string
	// IsStructured is true when Reference is a Belgian structured communication.
	IsStructured bool
}

// ListTransfers returns the transfer to the company's account, followed by the one to its
// G-account if the invoice has such a share. They sum to TotalCents minus PaidCents; PaidCents
// reduces the first transfer before the second.
func ListTransfers(invoice model.Invoice, parties model.InvoiceParties) []Transfer {
	regular := Transfer{IBAN: parties.IBAN, AmountCents: invoice.TotalCents - invoice.PaidCents}
	gAccount := Transfer{IBAN: parties.GAccountIBAN, IsGAccount: true}
	if invoice.Number != nil {
		regular.Reference, gAccount.Reference = *invoice.Number, *invoice.Number
		// An e-invoice has one payment reference (UBL-SR-44), and a G-account payment must quote the number.
		if parties.Seller.Country == "BE" && invoice.GAccountPercent == nil {
			regular.Reference, regular.IsStructured = BuildStructuredCommunication(*invoice.Number), true
		}
	}
	if invoice.GAccountPercent == nil {
		return []Transfer{regular}
	}
	gAccount.AmountCents = max(0, min(invoice.GAccountCents, regular.AmountCents))
	regular.AmountCents -= gAccount.AmountCents
	return []Transfer{regular, gAccount}
}

// BuildStructuredCommunication returns a Belgian payment reference such as "+++010/8068/17183+++".
// Its ten digits are a six-digit hash of the number's prefix times 10,000, plus the serial number,
// so a prefix whose serial restarts at 1 does not repeat earlier references.
func BuildStructuredCommunication(invoiceNumber string) string {
	// The pattern matches only digits or nothing, and a number without a serial counts as 0.
	serial, _ := strconv.ParseInt(serialPattern.FindString(invoiceNumber), 10, 64)
	prefix := strings.TrimSuffix(invoiceNumber, fmt.Sprintf("%04d", serial))
	prefixHash := int64(crc32.ChecksumIEEE([]byte(prefix)) % 1_000_000)
	base := (prefixHash*10_000 + serial) % 10_000_000_000
	checkDigits := base % 97
	if checkDigits == 0 {
		checkDigits = 97
	}
	digits := fmt.Sprintf("%010d%02d", base, checkDigits)
	return fmt.Sprintf("+++%s/%s/%s+++", digits[:3], digits[3:7], digits[7:])
}
