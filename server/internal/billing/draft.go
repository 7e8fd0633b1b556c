package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
)

// draft is an invoice that is calculated but not stored.
type draft struct {
	invoice model.Invoice
	lines   []model.InvoiceLine
	parties model.InvoiceParties
	rates   []money.RateAmounts
}

// PreviewInvoice returns the totals that CreateInvoice would store.
func (s *Service) PreviewInvoice(ctx context.Context, actor model.Actor, input contract.InvoiceInput) (contract.InvoiceTotals, error) {
	tx := s.db.WithContext(ctx)
	if err := checkAssignmentsDone(tx, actor, input.AssignmentIds); err != nil {
		return contract.InvoiceTotals{}, err
	}
	draft, err := s.buildDraft(tx, actor, input)
	totals := contract.InvoiceTotals{
		RelationID:    draft.invoice.RelationID,
		NetCents:      draft.invoice.NetCents,
		VATCents:      draft.invoice.VATCents,
		GAccountCents: draft.invoice.GAccountCents,
		TotalCents:    draft.invoice.TotalCents,
	}
	for _, rate := range draft.rates {
		totals.Rates = append(totals.Rates, contract.VATRateTotal{VATRate: rate.VATRate, NetCents: rate.NetCents, VATCents: rate.VATCents})
	}
	return totals, err
}

// CreateInvoice stores a draft and moves its assignments to invoiced.
func (s *Service) CreateInvoice(ctx context.Context, actor model.Actor, input contract.InvoiceInput) (contract.Invoice, error) {
	var invoiceID uuid.UUID
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if err := checkAssignmentsDone(tx.Clauses(database.ForUpdate), actor, input.AssignmentIds); err != nil {
			return err
		}
		draft, err := s.buildDraft(tx, actor, input)
		if err != nil {
			return err
		}
		if err := checkVATRequirements(draft.invoice, draft.parties); err != nil {
			return err
		}
		invoiceID = draft.invoice.ID
		if err := insertInvoice(tx, &draft.invoice, draft.lines); err != nil {
			return err
		}
		return tx.Model(&model.Assignment{}).Where("id = ANY(?)", database.UUIDArray(input.AssignmentIds)).
			Updates(map[string]any{"status": contract.AssignmentStatusInvoiced, "invoice_id": invoiceID}).Error
	})
	if err != nil {
		return contract.Invoice{}, err
	}
	return s.GetInvoice(ctx, actor, invoiceID)
}

// DeleteInvoice deletes a draft and returns its assignments to done.
func (s *Service) DeleteInvoice(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoice, err := lockInvoice(tx, actor, id)
		if err != nil {
			return err
		}
		if invoice.Status != contract.InvoiceStatusDraft {
			return apperror.Conflict("invoice_issued", "invoice %s is issued; credit it instead", id)
		}
		if err := releaseAssignments(tx, id); err != nil {
			return err
		}
		return tx.Delete(&invoice).Error
	})
}

func (s *Service) buildDraft(tx *gorm.DB, actor model.Actor, input contract.InvoiceInput) (draft, error) {
	work, err := findWorkLines(tx, input.AssignmentIds)
	if err != nil {
		return draft{}, err
	}
	invoice := model.Invoice{
		ID:        database.NewID(),
		CompanyID: actor.CompanyID,
		Date:      calendar.GetToday(s.clock),
		Status:    contract.InvoiceStatusDraft,
		Reference: optional.TrimText(input.Reference),
	}
	if err := chooseRecipient(&invoice, input, work); err != nil {
		return draft{}, err
	}
	if err := chooseVATMode(&invoice, input, work); err != nil {
		return draft{}, err
	}
	company, err := findCompany(tx, actor.CompanyID)
	if err != nil {
		return draft{}, err
	}
	parties, err := snapshotParties(tx, company, invoice.RelationID)
	if err != nil {
		return draft{}, err
	}
	invoice.DueDate = invoice.Date.AddDays(company.PaymentTermDays)
	lines := make([]model.InvoiceLine, len(work))
	for index, line := range work {
		lines[index] = line.InvoiceLine
	}
	rates := applyTotals(&invoice, lines, parties)
	return draft{invoice: invoice, lines: lines, parties: parties, rates: rates}, nil
}

func insertInvoice(tx *gorm.DB, invoice *model.Invoice, lines []model.InvoiceLine) error {
	for index := range lines {
		line := &lines[index]
		line.ID, line.CompanyID, line.InvoiceID, line.Position = database.NewID(), invoice.CompanyID, invoice.ID, index
	}
	if err := tx.Create(invoice).Error; err != nil {
		return err
	}
	return tx.Create(&lines).Error
}

func releaseAssignments(tx *gorm.DB, invoiceID uuid.UUID) error {
	return tx.Model(&model.Assignment{}).Where("invoice_id = ?", invoiceID).
		Updates(map[string]any{"status": contract.AssignmentStatusDone, "invoice_id": nil}).Error
}
