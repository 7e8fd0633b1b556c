package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const (
	defaultPageSize = 50

	// statusExpression takes today's date as its parameter.
	statusExpression = "CASE WHEN invoices.status = 'sent' AND invoices.due_date < ? THEN 'overdue' ELSE invoices.status END"
)

type invoiceSortKey struct {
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
		query = query.Where(statusExpression+" = ?", calendar.GetToday(s.clock), *params.Status)
	}
	if params.RelationID != nil {
		query = query.Where("? IN (invoices.relation_id, invoices.customer_relation_id)", *params.RelationID)
	}
	if params.Cursor != nil {
		key, err := database.DecodeCursor[invoiceSortKey](*params.Cursor)
		if err != nil {
			return contract.InvoiceList{}, err
		}
		query = query.Where("(invoices.date, invoices.id) < (?, ?)", key.Date, key.ID)
	}
	invoices, nextCursor, err := database.FindPage(query, optional.GetOr(params.Limit, defaultPageSize),
		func(invoice contract.Invoice) invoiceSortKey { return invoiceSortKey{invoice.Date, invoice.ID} })
	return contract.InvoiceList{Items: invoices, NextCursor: nextCursor}, err
}

func (s *Service) selectInvoices(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.db.WithContext(ctx).Table("invoices").
		Select(`invoices.id, number, relation_id, customer_relation_id, date, due_date, vat_mode, g_account_percent, reference,
			net_cents, vat_cents, g_account_cents, total_cents, paid_cents, outstanding_cents, credited_invoice_id, sent_at,
			relations.name AS relation_name, relations.email AS relation_email, number || '.pdf' AS pdf_key,
			(SELECT status FROM outbox WHERE invoice_id = invoices.id ORDER BY outbox.id DESC LIMIT 1) AS delivery_status,
			`+statusExpression+" AS status", calendar.GetToday(s.clock)).
		Joins("JOIN relations ON relations.id = invoices.relation_id").
		Where("invoices.company_id = ?", actor.CompanyID)
}
