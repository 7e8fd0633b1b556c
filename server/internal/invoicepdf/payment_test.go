package invoicepdf_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/invoicefixture"
	"zeemplan/server/dev/pdftext"
)

func buildGAccountSnapshot() invoicefixture.Snapshot {
	return invoicefixture.NewDutch().WithLines(invoicefixture.NewLine("2027-02-02", 100000, 21)).WithGAccount(30)
}

func decodeQRCodes(t *testing.T, snapshot invoicefixture.Snapshot) string {
	return pdftext.DecodeQRCodes(t, renderPDF(t, snapshot))
}

func TestRenderInvoice_EncodesTheTransferInTheQRCode(t *testing.T) {
	assert.Equal(t, "BCD\n002\n1\nSCT\n\nGlazenwasserij Hélder\nNL91ABNA0417164300\nEUR145.20\n\n\nF0042", decodeQRCodes(t, invoicefixture.NewDutch()))
}

func TestRenderInvoice_EncodesTheBelgianStructuredCommunication(t *testing.T) {
	snapshot := invoicefixture.NewBelgian()
	snapshot.Invoice.Number = new("0097")

	assert.Contains(t, renderText(t, snapshot), "Kenmerk: +++000/0000/09797+++")
	assert.Equal(t, "BCD\n002\n1\nSCT\n\nRuitenwasser Peeters BV\nBE32123456789002\nEUR145.20\n\n000000009797", decodeQRCodes(t, snapshot))
}

func TestRenderInvoice_TruncatesALongBeneficiaryBetweenCharacters(t *testing.T) {
	snapshot := invoicefixture.NewDutch()
	snapshot.Parties.Seller.Name = "A" + strings.Repeat("é", 80)

	assert.Contains(t, decodeQRCodes(t, snapshot), "\nA"+strings.Repeat("é", 34)+"\nNL91")
}

func TestRenderInvoice_PrintsBothAccountsOfAGAccountSplit(t *testing.T) {
	assertContainsAll(t, renderText(t, buildGAccountSnapshot()),
		"€ 847,00 naar rekening NL91 ABNA 0417 1643 00", "€ 363,00 naar G-rekening NL20 INGB 0001 2345 67")
}

func TestRenderInvoice_EncodesAQRCodePerAccount(t *testing.T) {
	assertContainsAll(t, decodeQRCodes(t, buildGAccountSnapshot()), "NL91ABNA0417164300\nEUR847.00\n", "NL20INGB0001234567\nEUR363.00\n")
}

func TestRenderInvoice_AsksOnlyForTheBalanceOfAPartlyPaidInvoice(t *testing.T) {
	snapshot := invoicefixture.NewDutch().WithPayment(4840)

	assert.Contains(t, renderText(t, snapshot), "Al betaald € -48,40 Nog te betalen € 96,80")
	assert.Contains(t, decodeQRCodes(t, snapshot), "\nEUR96.80\n")
}

func TestRenderInvoice_PrintsAPaidInvoiceAsPaid(t *testing.T) {
	text := renderText(t, invoicefixture.NewDutch().WithPayment(14520))

	assert.Contains(t, text, "Betaald Hartelijk dank.")
	assert.NotContains(t, text, "Graag uiterlijk")
}

func TestRenderInvoice_OmitsTheQRCodeWhenNothingIsPayable(t *testing.T) {
	draft := invoicefixture.NewDutch()
	draft.Invoice.Number = nil
	for name, snapshot := range map[string]invoicefixture.Snapshot{
		"draft": draft, "credit": invoicefixture.NewDutch().ToCredit(), "paid": invoicefixture.NewDutch().WithPayment(14520),
	} {
		assert.Empty(t, decodeQRCodes(t, snapshot), name)
	}
}
