// Package invoicefixture builds invoice snapshots for the tests of the document renderers.
package invoicefixture

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
)

// Snapshot is an issued invoice. Its With methods return a copy with recalculated amounts.
type Snapshot struct {
	Invoice         model.Invoice
	Parties         model.InvoiceParties
	Lines           []model.InvoiceLine
	CreditedInvoice *model.Invoice
}

// NewDutch returns invoice F0042 between Dutch businesses, for three visits of € 40 plus 21% VAT.
func NewDutch() Snapshot {
	date := calendar.MustParse("2027-03-02")
	return Snapshot{
		Invoice: model.Invoice{Number: new("F0042"), Date: date, DueDate: date.AddDays(14), VATMode: contract.VATModeNormal},
		Parties: model.InvoiceParties{
			Seller: model.Party{
				Name: "Glazenwasserij Hélder", Street: "Industrieweg 12", Postcode: "8013 PM", City: "Zwolle", Country: "NL",
				Email: "info@helder.example", Phone: "+31381234567", VATNumber: "NL004495445B01", CocNumber: "69599084",
			},
			Buyer: model.Party{
				Name: "Bouwbedrijf Kroes & Zn.", ContactPerson: "M. Kroes", Street: "Havenkade 8", Postcode: "8011 AB", City: "Zwolle",
				Country: "NL", VATNumber: "NL002455799B11", CocNumber: "68750110",
			},
			IBAN: "NL91ABNA0417164300", GAccountIBAN: "NL20INGB0001234567",
			Language: contract.LanguageNL, Layout: contract.InvoiceLayoutWindowCleaning,
		},
	}.WithLines(NewLine("2027-02-02", 4000, 21), NewLine("2027-02-09", 4000, 21), NewLine("2027-02-16", 4000, 21))
}

// NewBelgian is NewDutch between Belgian businesses.
func NewBelgian() Snapshot {
	snapshot := NewDutch()
	snapshot.Parties.Seller = model.Party{
		Name: "Ruitenwasser Peeters BV", Street: "Meir 50", Postcode: "2000", City: "Antwerpen", Country: "BE",
		VATNumber: "BE0428759497", CocNumber: "0428759497",
	}
	snapshot.Parties.Buyer = model.Party{
		Name: "Bouwwerken Maes NV", Street: "Veldstraat 3", Postcode: "9000", City: "Gent", Country: "BE", VATNumber: "BE0123456749",
	}
	snapshot.Parties.IBAN, snapshot.Parties.LegalFooter = "BE32123456789002", "Besloten vennootschap · RPR Antwerpen, afdeling Antwerpen"
	return snapshot.recalculate()
}

// NewLine returns one visit to the recipient's office.
func NewLine(workDate string, unitCents int64, vatRate int) model.InvoiceLine {
	return model.InvoiceLine{
		WorkDate: new(calendar.MustParse(workDate)), ObjectLabel: "Kantoor", ObjectAddress: "Havenkade 8",
		Description: "Ramen buitenzijde", Qty: decimal.NewFromInt(1), UnitCents: unitCents, VATRate: vatRate,
	}
}

// WithLines replaces the lines.
func (s Snapshot) WithLines(lines ...model.InvoiceLine) Snapshot {
	s.Lines = lines
	return s.recalculate()
}

// WithReverseCharge shifts the VAT to the buyer.
func (s Snapshot) WithReverseCharge() Snapshot {
	s.Invoice.VATMode = contract.VATModeReverseCharge
	return s.recalculate()
}

// WithGAccount adds a G-account share.
func (s Snapshot) WithGAccount(percent int) Snapshot {
	s.Invoice.GAccountPercent = &percent
	return s.recalculate()
}

// WithPayment sets the amount that was paid at issue.
func (s Snapshot) WithPayment(paidCents int64) Snapshot {
	s.Invoice.PaidCents = paidCents
	return s
}

// ToCredit returns credit invoice F0043, the negative of the snapshot.
func (s Snapshot) ToCredit() Snapshot {
	s.CreditedInvoice = new(s.Invoice)
	s.Invoice.Number, s.Invoice.CreditedInvoiceID = new("F0043"), new(uuid.New())
	s.Invoice.Date = s.Invoice.Date.AddDays(3)
	s.Lines = slices.Clone(s.Lines)
	for index := range s.Lines {
		s.Lines[index].Qty = s.Lines[index].Qty.Neg()
	}
	return s.recalculate()
}

func (s Snapshot) recalculate() Snapshot {
	s.Lines = slices.Clone(s.Lines)
	var pricedLines []money.Line
	for _, line := range s.Lines {
		pricedLines = append(pricedLines, money.Line{Quantity: line.Qty, UnitCents: line.UnitCents, PriceIncludesVAT: line.PriceIncludesVAT, VATRate: line.VATRate})
	}
	totals := money.CalculateTotals(pricedLines, money.Rules{
		ReverseCharge:   s.Invoice.VATMode == contract.VATModeReverseCharge,
		GAccountPercent: optional.GetOr(s.Invoice.GAccountPercent, 0),
		RoundVATPerRate: s.Parties.RequiresEInvoice(),
	})
	for index, amounts := range totals.Lines {
		s.Lines[index].NetCents, s.Lines[index].VATCents = amounts.NetCents, amounts.VATCents
	}
	s.Invoice.NetCents, s.Invoice.VATCents = totals.NetCents, totals.VATCents
	s.Invoice.GAccountCents, s.Invoice.TotalCents = totals.GAccountCents, totals.TotalCents
	return s
}
