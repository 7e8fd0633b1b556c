package invoicepdf_test

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zeemplan/server/dev/invoicefixture"
	"zeemplan/server/dev/pdftext"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
)

const longName = "Vereniging van Eigenaars Woongebouw Wilhelminapark Noordwest"

var layouts = []contract.InvoiceLayout{contract.InvoiceLayoutWindowCleaning, contract.InvoiceLayoutCleaningCompany}

func buildLongSnapshot(lineCount int) invoicefixture.Snapshot {
	lines := make([]model.InvoiceLine, lineCount)
	for index := range lines {
		lines[index] = buildCustomerLine(fmt.Sprintf("%s %d", longName, index/40))
		lines[index].Description = fmt.Sprintf("Regel-%03d %s", index, strings.Repeat("gevelbeplating ", index%7))
		lines[index].UnitCents = int64(1+index%3*49_999) * 1000
	}
	snapshot := invoicefixture.NewBelgian().WithLines(lines...).WithReverseCharge().WithGAccount(30)
	snapshot.Parties.Seller.Name, snapshot.Parties.Buyer.Name = longName, strings.Repeat("W", 60)
	snapshot.Parties.LegalFooter, snapshot.Invoice.Reference = strings.Repeat(longName+" ", 4), new(longName)
	return snapshot
}

func requireNoOverlap(t *testing.T, page pdftext.Page) {
	const minMarginPoints = 28
	for index, word := range page.Words {
		require.True(t, word.Left > minMarginPoints && word.Right < page.Width-minMarginPoints && word.Bottom < page.Height-minMarginPoints,
			"%+v is in the margin", word)
		for _, other := range page.Words[:index] {
			if word.Overlaps(other) {
				require.FailNow(t, "words overlap", "%+v and %+v", word, other)
			}
		}
	}
}

func TestRenderInvoice_Fits500LinesAndLongNamesWithoutOverlap(t *testing.T) {
	for _, layout := range layouts {
		snapshot := buildLongSnapshot(500)
		snapshot.Parties.Layout = layout

		pdf := renderPDF(t, snapshot)

		require.Equal(t, 500, strings.Count(pdftext.ExtractText(t, pdf), "Regel-"))
		for _, page := range pdftext.ExtractPages(t, pdf) {
			requireNoOverlap(t, page)
		}
	}
}

func TestRenderInvoice_KeepsTheTotalsClearOfTheFooterAtEveryLength(t *testing.T) {
	var documents []invoicepdf.Document
	for lineCount := 1; lineCount <= 24; lineCount++ {
		documents = append(documents, buildDocument(buildLongSnapshot(lineCount)))
	}

	pdf, err := invoicepdf.RenderInvoices(documents)

	require.NoError(t, err)
	for _, page := range pdftext.ExtractPages(t, pdf) {
		requireNoOverlap(t, page)
	}
}

func TestRenderInvoice_RepeatsTheHeadingsAfterAPageBreak(t *testing.T) {
	pages := strings.Split(pdftext.ExtractText(t, renderPDF(t, buildLongSnapshot(30))), "\f")

	assertContainsAll(t, pages[1], "Factuur F0042", "Omschrijving", longName+" 0 (vervolg)")
}

func TestRenderInvoices_NumbersThePagesPerInvoice(t *testing.T) {
	pdf, err := invoicepdf.RenderInvoices([]invoicepdf.Document{buildDocument(buildLongSnapshot(8)), buildDocument(invoicefixture.NewDutch())})

	require.NoError(t, err)
	assert.Equal(t, []string{"Pagina 1 van 2", "Pagina 2 van 2", "Pagina 1 van 1"},
		regexp.MustCompile(`Pagina \d van \d`).FindAllString(pdftext.ExtractText(t, pdf), -1))
}

var lineGenerator = rapid.Custom(func(t *rapid.T) model.InvoiceLine {
	line := buildCustomerLine(rapid.SampledFrom([]string{"Mulder", "Peters"}).Draw(t, "customerName"))
	line.UnitCents = rapid.SampledFrom([]int64{-500, 1250, 1350}).Draw(t, "unitCents")
	line.VATRate = rapid.SampledFrom([]int{9, 21}).Draw(t, "vatRate")
	line.Qty = decimal.New(rapid.Int64Range(1, 300).Draw(t, "quantityHundredths"), -2)
	line.PriceIncludesVAT = rapid.Bool().Draw(t, "priceIncludesVAT")
	return line
})

// sumRowAmounts adds the amounts that follow a VAT rate, which is the table's last column.
func sumRowAmounts(tableText string) int64 {
	sum := decimal.Zero
	for _, match := range regexp.MustCompile(`% € (-?\d+),(\d\d)`).FindAllStringSubmatch(tableText, -1) {
		sum = sum.Add(decimal.RequireFromString(match[1] + match[2]))
	}
	return sum.IntPart()
}

func TestRenderInvoice_PrintsTheSameTotalsInBothLayouts(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(property *rapid.T) {
		snapshot := invoicefixture.NewDutch().WithLines(rapid.SliceOfN(lineGenerator, 1, 12).Draw(property, "lines")...)
		documents := []invoicepdf.Document{buildDocument(snapshot), buildDocument(snapshot)}
		documents[0].Parties.Layout, documents[1].Parties.Layout = layouts[0], layouts[1]

		pdf, err := invoicepdf.RenderInvoices(documents)

		require.NoError(property, err)
		text := strings.Join(strings.Fields(pdftext.ExtractTextInDrawingOrder(t, pdf)), " ")
		invoices := regexp.MustCompile(`(.*?)(Totaal excl\. btw .*? Totaal € \S+)`).FindAllStringSubmatch(text, -1)
		require.Len(property, invoices, 2)
		assert.Equal(property, invoices[0][2], invoices[1][2])
		for _, invoice := range invoices {
			assert.Equal(property, snapshot.Invoice.NetCents, sumRowAmounts(invoice[1]))
			assert.Contains(property, invoice[2], "Totaal "+money.FormatCents(snapshot.Invoice.TotalCents, "nl"))
		}
	})
}
