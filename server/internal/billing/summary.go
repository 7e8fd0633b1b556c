package billing

import (
	"context"

	"github.com/google/uuid"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// GetInvoiceSummary returns the balances and the uninvoiced work of the company or, with
// relationID, of one relation.
func (s *Service) GetInvoiceSummary(ctx context.Context, actor model.Actor, relationID *uuid.UUID) (contract.InvoiceSummary, error) {
	tx := s.db.WithContext(ctx)
	today := calendar.GetToday(s.clock)
	balances := tx.Table("invoices").
		Select(`coalesce(sum(outstanding_cents), 0) AS outstanding_cents,
			coalesce(-sum(outstanding_cents) FILTER (WHERE outstanding_cents < 0), 0) AS credit_cents,
			coalesce(sum(outstanding_cents) FILTER (WHERE `+statusExpression+` = 'overdue'), 0) AS overdue_cents,
			count(*) FILTER (WHERE `+statusExpression+` = 'overdue') AS overdue_count,
			(SELECT id FROM invoice_batches WHERE company_id = ? ORDER BY id DESC LIMIT 1) AS latest_batch_id`,
			today, today, actor.CompanyID).
		Where("company_id = ? AND outstanding_cents <> 0", actor.CompanyID)
	months := selectUninvoicedLines(tx, actor.CompanyID).
		Select(`date_trunc('month', assignments.date)::date AS first_date, count(DISTINCT relations.id) AS customer_count,
			` + billableNetSum + ` AS net_cents`).
		Where(invoiceableCondition).Group("first_date").Order("first_date")
	if relationID != nil {
		balances, months = balances.Where(relationCondition, *relationID), months.Where(workRelationCondition, *relationID)
	}
	summary, err := database.FindOne[contract.InvoiceSummary](balances, "invoice summary")
	if err != nil {
		return summary, err
	}
	summary.UninvoicedMonths, err = database.FindAll[contract.UninvoicedMonth](months)
	return summary, err
}
