package journal

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/money"
)

// period is an inclusive date range of one company.
type period struct {
	companyID uuid.UUID
	from, to  calendar.Date
}

// Source holds what every row of an entry repeats. It is exported because GORM fills only
// exported embedded structs.
type Source struct {
	Date          calendar.Date
	InvoiceNumber string
	RelationID    uuid.UUID
	RelationName  string
}

type invoiceRow struct {
	Source
	IsCredit   bool
	VATMode    contract.VATMode
	TotalCents int64
	Rates      []money.RateAmounts `gorm:"serializer:json"`
}

type paymentRow struct {
	Source
	Method      string
	AmountCents int64
}

const sourceColumns = "invoices.number AS invoice_number, invoices.relation_id, parties->'buyer'->>'name' AS relation_name"

func (p period) selectInvoices(tx *gorm.DB) *gorm.DB {
	return tx.Table("invoices").Where("company_id = ? AND status <> 'draft' AND date BETWEEN ? AND ?", p.companyID, p.from, p.to)
}

func (p period) selectPayments(tx *gorm.DB) *gorm.DB {
	return tx.Table("payments").Where("payments.company_id = ? AND payments.date BETWEEN ? AND ?", p.companyID, p.from, p.to)
}

// findEntries returns the entries by date, a day's invoices before its payments.
func findEntries(tx *gorm.DB, period period, codes contract.LedgerCodes) ([]entry, error) {
	invoices, err := database.ScanAll[invoiceRow](period.selectInvoices(tx).
		Select(sourceColumns + `, date, vat_mode, total_cents, credited_invoice_id IS NOT NULL AS is_credit,
			(SELECT json_agg(rates) FROM (
				SELECT vat_rate AS "VATRate", sum(net_cents) AS "NetCents", sum(vat_cents) AS "VATCents"
				FROM invoice_lines WHERE invoice_id = invoices.id GROUP BY vat_rate ORDER BY vat_rate DESC) rates) AS rates`).
		Order("date, length(number), number"))
	if err != nil {
		return nil, err
	}
	payments, err := database.ScanAll[paymentRow](period.selectPayments(tx).
		Select(sourceColumns + ", payments.date, method, amount_cents").
		Joins("JOIN invoices ON invoices.id = payments.invoice_id").Order("payments.date, payments.id"))
	if err != nil {
		return nil, err
	}
	entries := make([]entry, 0, len(invoices)+len(payments))
	for _, invoice := range invoices {
		for ; len(payments) > 0 && payments[0].Date.Before(invoice.Date); payments = payments[1:] {
			entries = append(entries, buildPaymentEntry(payments[0], codes))
		}
		entries = append(entries, buildInvoiceEntry(invoice, codes))
	}
	for _, payment := range payments {
		entries = append(entries, buildPaymentEntry(payment, codes))
	}
	return entries, nil
}
