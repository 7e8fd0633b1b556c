package billing

import (
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
)

var lineGenerator = rapid.Custom(func(t *rapid.T) model.InvoiceLine {
	return model.InvoiceLine{
		Qty:              decimal.New(rapid.Int64Range(-5_000, 100_000).Draw(t, "qtyThousandths"), -3),
		UnitCents:        rapid.Int64Range(0, 100_000_000).Draw(t, "unitCents"),
		PriceIncludesVAT: rapid.Bool().Draw(t, "priceIncludesVat"),
		VATRate:          rapid.SampledFrom(money.GetVATRates("BE")).Draw(t, "vatRate"),
	}
})

func drawIssuedDocument(t *rapid.T) invoicepdf.Document {
	party := model.Party{Country: rapid.SampledFrom([]string{"NL", "BE"}).Draw(t, "country"), VATNumber: "BE0428759497"}
	parties := model.InvoiceParties{Seller: party, Buyer: party}
	document := invoicepdf.Document{
		Invoice: model.Invoice{
			VATMode:         rapid.SampledFrom([]contract.VATMode{"normal", "reverseCharge", "gAccount"}).Draw(t, "vatMode"),
			GAccountPercent: rapid.Ptr(rapid.IntRange(1, 100), true).Draw(t, "gAccountPercent"),
			Parties:         &parties,
		},
		Parties: parties,
		Lines:   rapid.SliceOfN(lineGenerator, 1, 30).Draw(t, "lines"),
	}
	applyTotals(&document)
	return document
}

func listAmounts(document invoicepdf.Document) []int64 {
	invoice := document.Invoice
	amounts := []int64{invoice.NetCents, invoice.VATCents, invoice.GAccountCents, invoice.TotalCents}
	for _, line := range document.Lines {
		amounts = append(amounts, line.NetCents, line.VATCents)
	}
	return amounts
}

func TestBuildCredit_CancelsEveryAmountOfTheInvoice(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		original := drawIssuedDocument(t)

		creditAmounts := listAmounts(buildCredit(original.Invoice, original.Lines, uuid.Nil, calendar.Date{}))

		for index, amount := range listAmounts(original) {
			require.Zero(t, amount+creditAmounts[index], "amount at index %d", index)
		}
	})
}

func TestBuildCredit_AgreesWithTheTotalsOfItsOwnLines(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		original := drawIssuedDocument(t)
		credit := buildCredit(original.Invoice, original.Lines, uuid.Nil, calendar.Date{})
		expectedAmounts := listAmounts(credit)

		applyTotals(&credit)

		require.Equal(t, expectedAmounts, listAmounts(credit))
	})
}
