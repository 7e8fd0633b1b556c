package journal

import (
	"fmt"

	"zeemplan/server/internal/contract"
)

// Journal and VAT codes are the same in every language, since accounting packages map them.
const (
	salesJournal   = "VERKOOP"
	bankJournal    = "BANK"
	cashJournal    = "KAS"
	generalJournal = "MEMORIAAL"

	reverseChargeVATCode = "VERLEGD"
)

type entryKind int

const (
	invoiceKind entryKind = iota
	creditKind
	paymentKind
	refundKind
	offsetKind
)

// entry is a set of postings that sum to zero.
type entry struct {
	Source
	kind     entryKind
	journal  string
	postings []posting
}

// posting is a debit when amountCents is positive, and a credit when it is negative.
type posting struct {
	ledgerCode  string
	amountCents int64
	vatCode     string
}

func buildInvoiceEntry(invoice invoiceRow, codes contract.LedgerCodes) entry {
	result := entry{invoice.Source, invoiceKind, salesJournal, []posting{{ledgerCode: codes.Receivables, amountCents: invoice.TotalCents}}}
	if invoice.IsCredit {
		result.kind = creditKind
	}
	if invoice.VATMode == contract.VATModeReverseCharge {
		result.postings = append(result.postings, posting{codes.RevenueReverseCharge, -invoice.TotalCents, reverseChargeVATCode})
		return result
	}
	for _, rate := range invoice.Rates {
		vatCode := fmt.Sprintf("BTW%d", rate.VATRate)
		result.postings = append(result.postings, posting{codes.Revenue, -rate.NetCents, vatCode})
		if rate.VATCents != 0 {
			result.postings = append(result.postings, posting{codes.VATPayable, -rate.VATCents, vatCode})
		}
	}
	return result
}

func buildPaymentEntry(payment paymentRow, codes contract.LedgerCodes) entry {
	kind, journal, ledgerCode := paymentKind, bankJournal, codes.Bank
	if payment.AmountCents < 0 {
		kind = refundKind
	}
	switch payment.Method {
	case "cash":
		journal, ledgerCode = cashJournal, codes.Cash
	case "card":
		ledgerCode = codes.Card
	case "gAccount":
		ledgerCode = codes.GAccount
	case "withholding":
		journal, ledgerCode = generalJournal, codes.Withholding
	case "creditBalance":
		kind, journal, ledgerCode = offsetKind, generalJournal, codes.CreditBalance
	}
	return entry{payment.Source, kind, journal, []posting{
		{ledgerCode: ledgerCode, amountCents: payment.AmountCents},
		{ledgerCode: codes.Receivables, amountCents: -payment.AmountCents},
	}}
}
