package billing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
)

// CreditInvoice issues the negative of an invoice and returns it. With rebill the work returns to
// done; otherwise it is waived and stays invoiced.
func (s *Service) CreditInvoice(ctx context.Context, actor model.Actor, id uuid.UUID, rebill bool) (contract.Invoice, error) {
	creditID := database.NewID()
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		original, err := lockInvoice(tx, actor, id)
		if err != nil {
			return err
		}
		if original.Status == contract.InvoiceStatusDraft || original.Status == contract.InvoiceStatusCredited {
			return apperror.Conflict("not_creditable", "invoice %s has status %s and cannot be credited", id, original.Status)
		}
		if err := s.insertCredit(tx, original, creditID); err != nil {
			return err
		}
		if rebill {
			if err := releaseAssignments(tx, id); err != nil {
				return err
			}
		}
		return tx.Model(&original).Update("status", contract.InvoiceStatusCredited).Error
	})
	if err != nil {
		return contract.Invoice{}, err
	}
	return s.GetInvoice(ctx, actor, creditID)
}

func (s *Service) insertCredit(tx *gorm.DB, original model.Invoice, creditID uuid.UUID) error {
	lines, err := findLines(tx, original.ID)
	if err != nil {
		return err
	}
	documents := []*invoicepdf.Document{new(buildCredit(original, lines, creditID, calendar.GetToday(s.clock)))}
	if err := assignNumbers(tx, original.CompanyID, documents); err != nil {
		return err
	}
	if err := insertInvoices(tx, documents); err != nil {
		return err
	}
	return storePDFs(tx, original.CompanyID, documents)
}

// buildCredit negates the stored amounts of original. The credit has no number yet.
func buildCredit(original model.Invoice, lines []model.InvoiceLine, creditID uuid.UUID, today calendar.Date) invoicepdf.Document {
	creditLines := mapSlice(lines, func(line model.InvoiceLine) model.InvoiceLine {
		line.Qty, line.NetCents, line.VATCents = line.Qty.Neg(), -line.NetCents, -line.VATCents
		return line
	})
	credit := original
	credit.ID, credit.CreditedInvoiceID, credit.Status = creditID, &original.ID, contract.InvoiceStatusCredited
	credit.NetCents, credit.VATCents = -original.NetCents, -original.VATCents
	credit.GAccountCents, credit.TotalCents = -original.GAccountCents, -original.TotalCents
	credit.PaidCents, credit.PrepaidCents = 0, 0
	credit.Number, credit.SentAt, credit.CreatedAt = nil, nil, time.Time{}
	credit.Date, credit.DueDate, credit.LastReminderDate = today, today, nil
	return invoicepdf.Document{Invoice: credit, Parties: *credit.Parties, Lines: creditLines, CreditedInvoice: &original}
}
