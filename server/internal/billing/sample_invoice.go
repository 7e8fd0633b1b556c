package billing

import (
	"context"

	"github.com/shopspring/decimal"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

type sampleTexts struct{ recipientName, street, city, objectLabel, firstOrder, secondOrder string }

var sampleTextsByLanguage = map[contract.Language]sampleTexts{
	contract.LanguageNL: {"Voorbeeldklant", "Voorbeeldstraat 1", "Voorbeeldstad", "Kantoor", "Ramen buitenzijde", "Ramen binnenzijde"},
	contract.LanguageEN: {"Sample customer", "Sample Street 1", "Sample Town", "Office", "Exterior windows", "Interior windows"},
}

// RenderSampleInvoice returns a draft with the company's details and example work. A nil layout
// selects the company's own.
func (s *Service) RenderSampleInvoice(ctx context.Context, actor model.Actor, layout *contract.InvoiceLayout) ([]byte, error) {
	tx := s.db.WithContext(ctx)
	company, err := model.FindCompany(tx, actor.CompanyID)
	if err != nil {
		return nil, err
	}
	logo, err := findLogo(tx, company.ID)
	if err != nil {
		return nil, err
	}
	company.Layout = optional.GetOr(layout, company.Layout)
	texts, today := sampleTextsByLanguage[company.Language], calendar.GetToday(s.clock)
	parties := snapshotParties(company, model.Relation{Name: texts.recipientName, Street: texts.street, City: texts.city, Country: string(company.Country)})
	invoice := model.Invoice{
		Status: contract.InvoiceStatusDraft, VATMode: contract.VATModeNormal, Date: today, DueDate: today.AddDays(company.PaymentTermDays),
	}
	document := invoicepdf.Document{Invoice: invoice, Parties: parties, Lines: buildSampleLines(texts, today), Logo: logo}
	applyTotals(&document)
	return invoicepdf.RenderInvoice(document)
}

// buildSampleLines repeats one order, which is where the two layouts differ.
func buildSampleLines(texts sampleTexts, today calendar.Date) []model.InvoiceLine {
	buildLine := func(dayOffset int, description string, unitCents int64) model.InvoiceLine {
		return model.InvoiceLine{
			WorkDate: new(today.AddDays(dayOffset)), CustomerName: texts.recipientName, ObjectLabel: texts.objectLabel,
			ObjectAddress: texts.street + ", " + texts.city, Description: description, Qty: decimal.NewFromInt(1), UnitCents: unitCents, VATRate: 21,
		}
	}
	return []model.InvoiceLine{
		buildLine(-21, texts.firstOrder, 4000),
		buildLine(-14, texts.firstOrder, 4000),
		buildLine(-7, texts.firstOrder, 4000),
		buildLine(-7, texts.secondOrder, 2750),
	}
}
