package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/textnorm"
)

const (
	defaultPageSize = 50

	// statusExpression takes today's date as its parameter.
	statusExpression = "CASE WHEN invoices.status = 'sent' AND invoices.due_date < ? THEN 'overdue' ELSE invoices.status END"

	// relationCondition takes the id of the recipient or the customer as its parameter.
	relationCondition = "? IN (invoices.relation_id, invoices.customer_relation_id)"

	latestEmailJoin = `LEFT JOIN LATERAL (
		SELECT status, error FROM outbox WHERE invoice_id = invoices.id ORDER BY outbox.id DESC LIMIT 1) latest_email ON true`
)

type dateSortKey struct {
	Date calendar.Date
	ID   uuid.UUID
}

// GetInvoice returns one invoice with its lines.
func (s *Service) GetInvoice(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Invoice, error) {
	invoice, err := database.FindOne[contract.Invoice](s.selectInvoices(ctx, actor).Where("invoices.id = ?", id), "invoice")
	if err != nil {
		return contract.Invoice{}, err
	}
	lines, err := database.FindAll[contract.InvoiceLine](s.db.WithContext(ctx).Table("invoice_lines").
		Where("invoice_id = ?", id).Order("position"))
	invoice.Lines = &lines
	return invoice, err
}

// ListInvoices returns one page of invoices, newest first.
func (s *Service) ListInvoices(ctx context.Context, actor model.Actor, params contract.ListInvoicesParams) (contract.InvoiceList, error) {
	query := s.selectInvoices(ctx, actor).Order("invoices.date DESC, invoices.id DESC")
	if params.Status != nil {
		query = query.Where(buildStatusCondition(*params.Status, calendar.GetToday(s.clock)))
	}
	isUnpaidOnly := optional.GetOr(params.Unpaid, false)
	if params.RelationID != nil {
		query = query.Where(buildRelationCondition(*params.RelationID, isUnpaidOnly))
	}
	if isUnpaidOnly {
		query = query.Where("invoices.outstanding_cents > 0")
	}
	if search := optional.TrimText(params.Search); search != nil {
		textPattern, foldedPattern := database.BuildContainsPattern(*search), database.BuildContainsPattern(textnorm.FoldText(*search))
		matchingIDs := s.db.WithContext(ctx).Table("relations").Select("id").
			Where("company_id = ? AND search_text LIKE ?", actor.CompanyID, foldedPattern)
		// ILIKE would lower the pattern again for every row.
		query = query.Where(`(invoices.relation_id IN (?) OR invoices.customer_relation_id IN (?)
			OR lower(invoices.number) LIKE (SELECT lower(?)) OR lower(invoices.reference) LIKE (SELECT lower(?)))`,
			matchingIDs, matchingIDs, textPattern, textPattern)
	}
	if params.Cursor != nil {
		key, err := database.DecodeCursor[dateSortKey](*params.Cursor)
		if err != nil {
			return contract.InvoiceList{}, err
		}
		query = query.Where("(invoices.date, invoices.id) < (?, ?)", key.Date, key.ID)
	}
	invoices, nextCursor, err := database.FindPage(query, optional.GetOr(params.Limit, defaultPageSize),
		func(invoice contract.Invoice) dateSortKey { return dateSortKey{invoice.Date, invoice.ID} })
	return contract.InvoiceList{Items: invoices, NextCursor: nextCursor}, err
}

// buildRelationCondition includes a client's collective invoices, which name a customer only on
// their lines. Those are no part of the customer's balance, so its unpaid invoices omit them.
func buildRelationCondition(relationID uuid.UUID, isUnpaidOnly bool) clause.Expr {
	if isUnpaidOnly {
		return gorm.Expr(relationCondition, relationID)
	}
	return gorm.Expr(`invoices.id IN (SELECT id FROM invoices WHERE relation_id = ?
		UNION SELECT invoice_id FROM invoice_lines WHERE customer_relation_id = ?)`, relationID, relationID)
}

// buildStatusCondition is the inverse of statusExpression, in a form that can use an index.
func buildStatusCondition(status contract.InvoiceStatus, today calendar.Date) clause.Expr {
	switch status {
	case contract.InvoiceStatusSent:
		return gorm.Expr("invoices.status = 'sent' AND invoices.due_date >= ?", today)
	case contract.InvoiceStatusOverdue:
		return gorm.Expr("invoices.status = 'sent' AND invoices.due_date < ?", today)
	default:
		return gorm.Expr("invoices.status = ?", status)
	}
}

func (s *Service) selectInvoices(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.db.WithContext(ctx).Table("invoices").
		Select(`invoices.id, invoices.number, invoices.relation_id, invoices.customer_relation_id, invoices.date, invoices.due_date,
			invoices.vat_mode, invoices.g_account_percent, invoices.reference, invoices.net_cents, invoices.vat_cents,
			invoices.g_account_cents, invoices.total_cents, invoices.paid_cents, invoices.outstanding_cents,
			invoices.credited_invoice_id, invoices.sent_at, invoices.last_reminder_date,
			relations.name AS relation_name, relations.email AS relation_email, invoices.number || '.pdf' AS pdf_key,
			latest_email.status AS delivery_status, latest_email.error AS delivery_error,
			credits.id AS credit_invoice_id, credits.number AS credit_invoice_number, originals.number AS credited_invoice_number,
			(SELECT max(date) FROM payments WHERE invoice_id = invoices.id AND amount_cents > 0) AS last_payment_date,
			`+statusExpression+" AS status", calendar.GetToday(s.clock)).
		Joins("JOIN relations ON relations.company_id = invoices.company_id AND relations.id = invoices.relation_id").
		Joins("LEFT JOIN invoices credits ON credits.credited_invoice_id = invoices.id").
		Joins("LEFT JOIN invoices originals ON originals.id = invoices.credited_invoice_id").
		Joins(latestEmailJoin).
		Where("invoices.company_id = ?", actor.CompanyID)
}
