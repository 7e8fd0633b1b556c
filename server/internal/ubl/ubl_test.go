package ubl_test

import (
	"flag"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/invoicefixture"
	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/ubl"
)

var shouldUpdate = flag.Bool("update", false, "rewrite the golden files; validate them as docs/rules/documents.md describes")

func renderXML(snapshot invoicefixture.Snapshot) ([]byte, error) {
	return ubl.RenderInvoice(ubl.Document{
		Invoice: snapshot.Invoice, Parties: snapshot.Parties, Lines: snapshot.Lines, CreditedInvoice: snapshot.CreditedInvoice, PDF: []byte("%PDF"),
	})
}

func requireAppError(t *testing.T, err error) *apperror.Error {
	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	return appError
}

// buildMixedLines returns a price including VAT, a reduced rate for a third party, a zero rate and a discount.
func buildMixedLines(reducedRate int) []model.InvoiceLine {
	gross, reduced := invoicefixture.NewLine("2027-02-02", 2250, 21), invoicefixture.NewLine("2027-02-09", 1350, reducedRate)
	gross.PriceIncludesVAT, gross.Qty = true, decimal.NewFromInt(7)
	reduced.Qty, reduced.CustomerName, reduced.CustomerRelationID = decimal.New(35, -2), "Café <De Zon>", uuid.Max
	discount := model.InvoiceLine{Description: "Korting", Qty: decimal.NewFromInt(1), UnitCents: -500, VATRate: 21}
	return []model.InvoiceLine{gross, reduced, invoicefixture.NewLine("2027-02-16", 1000, 0), discount}
}

func listGoldenSnapshots() map[string]invoicefixture.Snapshot {
	dutch, belgian := invoicefixture.NewDutch(), invoicefixture.NewBelgian()
	dutchToBelgian, belgianToDutch := dutch, belgian
	dutchToBelgian.Parties.Buyer = belgian.Parties.Buyer
	belgianToDutch.Parties.Buyer, belgianToDutch.Invoice.Reference = dutch.Parties.Buyer, new("PO-2027-118")
	belgianToDutch.Parties.Buyer.CocNumber = ""
	return map[string]invoicefixture.Snapshot{
		"nl-normal":                   dutch,
		"nl-mixed-rate":               dutch.WithLines(buildMixedLines(9)...).WithPayment(2250),
		"nl-reverse-charge":           dutch.WithReverseCharge(),
		"nl-g-account":                dutch.WithGAccount(30),
		"nl-g-account-reverse-charge": dutch.WithReverseCharge().WithGAccount(30),
		"nl-credit":                   dutch.WithLines(buildMixedLines(9)...).WithGAccount(30).ToCredit(),
		"nl-to-be":                    dutchToBelgian.WithReverseCharge(),
		"be-normal":                   belgian,
		"be-mixed-rate":               belgian.WithLines(buildMixedLines(6)...),
		"be-reverse-charge":           belgian.WithReverseCharge(),
		"be-g-account":                belgian.WithGAccount(30),
		"be-credit":                   belgian.ToCredit(),
		"be-to-nl":                    belgianToDutch,
	}
}

func TestRenderInvoice_MatchesTheValidatedGoldenFiles(t *testing.T) {
	for name, snapshot := range listGoldenSnapshots() {
		path := filepath.Join("testdata", name+".xml")

		content, err := renderXML(snapshot)

		require.NoError(t, err, name)
		if *shouldUpdate {
			require.NoError(t, os.WriteFile(path, content, 0o644))
		}
		expectedContent, err := os.ReadFile(path)
		require.NoError(t, err)
		assert.Equal(t, string(expectedContent), string(content), name)
	}
}

func TestRenderInvoice_RequiresTheChamberNumberOfADutchRecipient(t *testing.T) {
	snapshot := invoicefixture.NewDutch()
	snapshot.Parties.Buyer.CocNumber = ""

	_, err := renderXML(snapshot)

	assert.Equal(t, []apperror.Field{{Field: "cocNumber", Reason: "recipient_coc_number_required"}}, requireAppError(t, err).Fields)
}

func TestRenderInvoice_RequiresAnIdentifierOfABelgianRecipient(t *testing.T) {
	snapshot := invoicefixture.NewBelgian()
	snapshot.Parties.Buyer.VATNumber = ""

	_, err := renderXML(snapshot)

	assert.Equal(t, []apperror.Field{{Field: "vatNumber", Reason: "recipient_identifier_required"}}, requireAppError(t, err).Fields)
}

func repeatHalfCentLine(count int) []model.InvoiceLine {
	return slices.Repeat([]model.InvoiceLine{invoicefixture.NewLine("2027-02-02", 1250, 21)}, count)
}

func TestRenderInvoice_RefusesVATRoundingOfOneEuro(t *testing.T) {
	_, err := renderXML(invoicefixture.NewDutch().WithLines(repeatHalfCentLine(200)...))

	assert.Equal(t, "vat_tolerance_exceeded", requireAppError(t, err).Code)
}

func TestRenderInvoice_AcceptsVATRoundingBelowOneEuro(t *testing.T) {
	content, err := renderXML(invoicefixture.NewDutch().WithLines(repeatHalfCentLine(199)...))

	require.NoError(t, err)
	assert.Contains(t, string(content), `<cbc:TaxAmount currencyID="EUR">523.37</cbc:TaxAmount>`)
}
