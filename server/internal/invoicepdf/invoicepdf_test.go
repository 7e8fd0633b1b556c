package invoicepdf_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/invoicefixture"
	"zeemplan/server/dev/pdftext"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
)

func buildDocument(snapshot invoicefixture.Snapshot) invoicepdf.Document {
	return invoicepdf.Document{Invoice: snapshot.Invoice, Parties: snapshot.Parties, Lines: snapshot.Lines, CreditedInvoice: snapshot.CreditedInvoice}
}

func renderPDF(t testing.TB, snapshot invoicefixture.Snapshot) []byte {
	pdf, err := invoicepdf.RenderInvoice(buildDocument(snapshot))
	require.NoError(t, err)
	return pdf
}

// renderText returns the document's text on one line.
func renderText(t testing.TB, snapshot invoicefixture.Snapshot) string {
	return strings.Join(strings.Fields(pdftext.ExtractTextInDrawingOrder(t, renderPDF(t, snapshot))), " ")
}

func assertContainsAll(t *testing.T, text string, expectedTexts ...string) {
	t.Helper()
	for _, expectedText := range expectedTexts {
		assert.Contains(t, text, expectedText)
	}
}

func buildCustomerLine(customerName string) model.InvoiceLine {
	line := invoicefixture.NewLine("2027-02-02", 4000, 21)
	line.CustomerName, line.CustomerRelationID = customerName, uuid.NewSHA1(uuid.Nil, []byte(customerName))
	return line
}

func TestRenderInvoice_PrintsTheLegallyRequiredDetails(t *testing.T) {
	assertContainsAll(t, renderText(t, invoicefixture.NewDutch()),
		"Factuur F0042", "Factuurdatum 2 maart 2027", "Vervaldatum 16 maart 2027",
		"Glazenwasserij Hélder Industrieweg 12 8013 PM Zwolle +31 38 123 4567", "Bouwbedrijf Kroes & Zn. T.a.v. M. Kroes Havenkade 8 8011 AB Zwolle",
		"KvK 69599084", "Btw NL004495445B01", "IBAN NL91 ABNA 0417 1643 00", "Totaal € 145,20")
}

func TestRenderInvoice_UsesTheDocumentLanguage(t *testing.T) {
	snapshot := invoicefixture.NewDutch()
	snapshot.Parties.Language = contract.LanguageEN

	assertContainsAll(t, renderText(t, snapshot), "Invoice F0042", "Please pay by 16 March 2027", "Total € 145.20", "Page 1 of 1")
}

func TestRenderInvoice_ListsEachVisitInTheWindowCleaningLayout(t *testing.T) {
	assertContainsAll(t, renderText(t, invoicefixture.NewDutch()),
		"02-02-2027 Ramen buitenzijde Kantoor · Havenkade 8 1 € 40,00 21% € 40,00", "09-02-2027 Ramen", "16-02-2027 Ramen")
}

func TestRenderInvoice_SumsEachOrderInTheCleaningCompanyLayout(t *testing.T) {
	snapshot := invoicefixture.NewDutch()
	snapshot.Parties.Layout = contract.InvoiceLayoutCleaningCompany

	assert.Contains(t, renderText(t, snapshot), "Kantoor Havenkade 8 02-02-2027 – 16-02-2027 Ramen buitenzijde 3 € 40,00 21% € 120,00")
}

func TestRenderInvoice_GroupsAClientsLinesByCustomer(t *testing.T) {
	snapshot := invoicefixture.NewDutch().WithLines(buildCustomerLine("VvE Lindenhof"), buildCustomerLine("Café De Zon"), buildCustomerLine("VvE Lindenhof"))

	assert.Regexp(t, `VvE Lindenhof (02-02-2027 [^V]+){2} Café De Zon 02-02-2027 [^V]+ Totaal excl`, renderText(t, snapshot))
}

func TestRenderInvoice_PrintsVATPerRate(t *testing.T) {
	snapshot := invoicefixture.NewDutch().WithLines(invoicefixture.NewLine("2027-02-02", 4000, 21), invoicefixture.NewLine("2027-02-02", 3000, 9))

	assert.Contains(t, renderText(t, snapshot), "Totaal excl. btw € 70,00 Btw 21% over € 40,00 € 8,40 Btw 9% over € 30,00 € 2,70 Totaal € 81,10")
}

func TestRenderInvoice_PrintsAPriceIncludingVATPerKindOfRecipient(t *testing.T) {
	line := invoicefixture.NewLine("2027-02-02", 2250, 21)
	line.PriceIncludesVAT = true
	for buyerVATNumber, expectedText := range map[string]string{
		"":               "1 € 22,50 21% € 22,50",
		"NL002455799B11": "€ 22,50 incl. btw 1 € 18,60 21% € 18,60",
	} {
		snapshot := invoicefixture.NewDutch().WithLines(line)
		snapshot.Parties.Buyer.VATNumber = buyerVATNumber

		assertContainsAll(t, renderText(t, snapshot), expectedText, "Totaal € 22,50")
	}
}

func TestRenderInvoice_PrintsTheDutchReverseChargeStatement(t *testing.T) {
	assertContainsAll(t, renderText(t, invoicefixture.NewDutch().WithReverseCharge()),
		"Btw verlegd naar de afnemer, btw-nummer NL002455799B11", "Totaal € 120,00")
}

func TestRenderInvoice_PrintsTheBelgianReverseChargeStatementInDutch(t *testing.T) {
	snapshot := invoicefixture.NewBelgian().WithReverseCharge()
	snapshot.Parties.Language = contract.LanguageEN

	assertContainsAll(t, renderText(t, snapshot), "Verlegging van heffing. Bij gebrek aan", "interesten en geldboeten.", "BE0123456749")
}

func TestRenderInvoice_RefersACreditToItsOriginal(t *testing.T) {
	assertContainsAll(t, renderText(t, invoicefixture.NewDutch().ToCredit()),
		"Creditfactuur F0043", "Credit op factuur F0042, 2 maart 2027", "Totaal € -145,20")
}

func TestRenderInvoice_PrintsTheBelgianCreditStatementOnlyWithVAT(t *testing.T) {
	const statement = "Btw terug te storten aan de Staat"

	assert.Contains(t, renderText(t, invoicefixture.NewBelgian().ToCredit()), statement)
	assert.NotContains(t, renderText(t, invoicefixture.NewBelgian().WithLines(invoicefixture.NewLine("2027-02-02", 4000, 0)).ToCredit()), statement)
}

func TestRenderInvoice_WatermarksOnlyADraft(t *testing.T) {
	issued, draft := invoicefixture.NewDutch(), invoicefixture.NewDutch()
	draft.Invoice.Number = nil

	assert.Contains(t, strings.ReplaceAll(renderText(t, draft), " ", ""), "CONCEPT")
	assert.NotContains(t, strings.ReplaceAll(renderText(t, issued), " ", ""), "CONCEPT")
}

func TestRenderInvoices_EmbedsASharedLogoOnce(t *testing.T) {
	var logo bytes.Buffer
	require.NoError(t, jpeg.Encode(&logo, image.NewGray(image.Rect(0, 0, 300, 100)), nil))
	document := buildDocument(invoicefixture.NewDutch())
	document.Logo = logo.Bytes()

	pdf, err := invoicepdf.RenderInvoices([]invoicepdf.Document{document, document})

	require.NoError(t, err)
	assert.Equal(t, 1, bytes.Count(pdf, logo.Bytes()))
}

func BenchmarkRenderInvoice(b *testing.B) {
	snapshot := invoicefixture.NewDutch()
	for b.Loop() {
		renderPDF(b, snapshot)
	}
}
