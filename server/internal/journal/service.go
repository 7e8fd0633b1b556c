// Package journal exports invoices, credits and payments as balanced bookkeeping entries.
package journal

import (
	"context"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/planning"
)

// Service implements the accounting operations.
type Service struct{ db *database.Database }

// NewService returns a Service.
func NewService(db *database.Database) *Service { return &Service{db: db} }

// GetSummary returns the counts and amounts of the period from through to.
func (s *Service) GetSummary(ctx context.Context, actor model.Actor, from, to calendar.Date) (contract.AccountingSummary, error) {
	if err := planning.CheckDateRange("to", from, to); err != nil {
		return contract.AccountingSummary{}, err
	}
	tx, period := s.db.WithContext(ctx), period{actor.CompanyID, from, to}
	return database.FindOne[contract.AccountingSummary](tx.Table("(?) AS invoiced, (?) AS paid",
		period.selectInvoices(tx).Select("count(*) AS invoice_count, coalesce(sum(net_cents), 0) AS net_cents, coalesce(sum(vat_cents), 0) AS vat_cents"),
		period.selectPayments(tx).Select("count(*) AS payment_count, coalesce(sum(amount_cents), 0) AS paid_cents"),
	).Select("*"), "accounting summary")
}

// ExportCSV returns the journal of the period from through to.
func (s *Service) ExportCSV(ctx context.Context, actor model.Actor, from, to calendar.Date) ([]byte, error) {
	if err := planning.CheckDateRange("to", from, to); err != nil {
		return nil, err
	}
	tx := s.db.WithContext(ctx)
	company, err := model.FindCompany(tx, actor.CompanyID)
	if err != nil {
		return nil, err
	}
	if !company.AccountingLink {
		return nil, apperror.Conflict("accounting_link_off", "accountingLink must be on to export the journal")
	}
	codes, err := findLedgerCodes(tx, company)
	if err != nil {
		return nil, err
	}
	entries, err := findEntries(tx, period{company.ID, from, to}, codes)
	if err != nil {
		return nil, err
	}
	return encodeCSV(entries, labelsByLanguage[company.Language])
}
