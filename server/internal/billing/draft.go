package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
)

// PreviewInvoice returns the totals that CreateInvoice would store, and what issuing still lacks.
func (s *Service) PreviewInvoice(ctx context.Context, actor model.Actor, input contract.InvoiceInput) (contract.InvoiceTotals, error) {
	tx := s.db.WithContext(ctx)
	if err := checkAssignmentsDone(tx, actor, optional.GetOr(input.AssignmentIds, nil)); err != nil {
		return contract.InvoiceTotals{}, err
	}
	source, err := s.findDraftSource(tx, actor, input)
	if err != nil {
		return contract.InvoiceTotals{}, err
	}
	draft, err := calculateDraft(source)
	_, hasOneMonth := getCommonValue(source.work, getWorkMonth)
	return contract.InvoiceTotals{
		RelationID:          draft.Invoice.RelationID,
		VATMode:             draft.Invoice.VATMode,
		GAccountPercent:     draft.Invoice.GAccountPercent,
		NetCents:            draft.Invoice.NetCents,
		VATCents:            draft.Invoice.VATCents,
		GAccountCents:       draft.Invoice.GAccountCents,
		TotalCents:          draft.Invoice.TotalCents,
		SpansMultipleMonths: !hasOneMonth,
		MissingFields:       listFieldErrors(checkIssuable(draft.Document)),
		Rates: mapSlice(draft.rates, func(rate money.RateAmounts) contract.VATRateTotal {
			return contract.VATRateTotal{VATRate: rate.VATRate, NetCents: rate.NetCents, VATCents: rate.VATCents}
		}),
	}, err
}

// CreateInvoice stores a draft and moves its assignments to invoiced.
func (s *Service) CreateInvoice(ctx context.Context, actor model.Actor, input contract.InvoiceInput) (contract.Invoice, error) {
	var invoiceID uuid.UUID
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if err := checkAssignmentsDone(tx.Clauses(database.ForUpdate), actor, optional.GetOr(input.AssignmentIds, nil)); err != nil {
			return err
		}
		source, err := s.findDraftSource(tx, actor, input)
		if err != nil {
			return err
		}
		draft, err := calculateDraft(source)
		if err != nil {
			return err
		}
		if err := checkVATRequirements(draft.Document); err != nil {
			return err
		}
		invoiceID = draft.Invoice.ID
		return storeDrafts(tx, []*invoicepdf.Document{&draft.Document})
	})
	if err != nil {
		return contract.Invoice{}, err
	}
	return s.GetInvoice(ctx, actor, invoiceID)
}

// UpdateInvoice applies patch to a draft.
func (s *Service) UpdateInvoice(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.InvoicePatch) (contract.Invoice, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoice, err := lockDraft(tx, actor, id)
		if err != nil || !patch.Reference.IsSpecified() {
			return err
		}
		return tx.Model(&invoice).Update("reference", optional.TrimText(new(patch.Reference.GetOrEmpty()))).Error
	})
	if err != nil {
		return contract.Invoice{}, err
	}
	return s.GetInvoice(ctx, actor, id)
}

// DeleteInvoice deletes a draft and returns its assignments to done.
func (s *Service) DeleteInvoice(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoice, err := lockDraft(tx, actor, id)
		if err != nil {
			return err
		}
		if err := releaseAssignments(tx, id); err != nil {
			return err
		}
		return tx.Delete(&invoice).Error
	})
}

func lockDraft(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Invoice, error) {
	invoice, err := lockInvoice(tx, actor, id)
	if err == nil && invoice.Status != contract.InvoiceStatusDraft {
		return invoice, apperror.Conflict("invoice_issued", "invoice %s is issued; credit it instead", id)
	}
	return invoice, err
}

func (s *Service) findDraftSource(tx *gorm.DB, actor model.Actor, input contract.InvoiceInput) (draftSource, error) {
	manualLines := optional.GetOr(input.ManualLines, nil)
	if err := checkCategoriesExist(tx, actor.CompanyID, manualLines); err != nil {
		return draftSource{}, err
	}
	work, err := findWorkLines(tx, actor.CompanyID, optional.GetOr(input.AssignmentIds, nil))
	if err != nil {
		return draftSource{}, err
	}
	if len(work) == 0 && len(manualLines) == 0 {
		return draftSource{}, apperror.Invalid("assignmentIds", "nothing_to_invoice", "must have a billable line when manualLines is empty")
	}
	recipientID, err := chooseRecipientID(input, work)
	if err != nil {
		return draftSource{}, err
	}
	company, recipient, err := findParties(tx, actor.CompanyID, recipientID)
	return draftSource{company: company, recipient: recipient, input: input, work: work, today: calendar.GetToday(s.clock)}, err
}

// storeDrafts inserts the drafts and moves the assignments of their lines, which must be locked, to invoiced.
func storeDrafts(tx *gorm.DB, drafts []*invoicepdf.Document) error {
	if err := insertInvoices(tx, drafts); err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE assignments SET status = 'invoiced', invoice_id = invoice_lines.invoice_id, updated_at = ?
		FROM invoice_lines WHERE invoice_lines.assignment_id = assignments.id AND invoice_lines.invoice_id = ANY(?)`,
		tx.NowFunc(), getDocumentInvoiceIDs(drafts)).Error
}

func insertInvoices(tx *gorm.DB, documents []*invoicepdf.Document) error {
	var lines []*model.InvoiceLine
	for _, document := range documents {
		for index := range document.Lines {
			line := &document.Lines[index]
			line.ID, line.CompanyID, line.InvoiceID, line.Position = database.NewID(), document.Invoice.CompanyID, document.Invoice.ID, index
			lines = append(lines, line)
		}
	}
	invoices := mapSlice(documents, func(document *invoicepdf.Document) *model.Invoice { return &document.Invoice })
	if err := tx.Create(invoices).Error; err != nil {
		return err
	}
	return tx.Create(lines).Error
}

func releaseAssignments(tx *gorm.DB, invoiceID uuid.UUID) error {
	return tx.Model(&model.Assignment{}).Where("invoice_id = ?", invoiceID).
		Updates(map[string]any{"status": contract.AssignmentStatusDone, "invoice_id": nil}).Error
}

func getDocumentInvoiceIDs(documents []*invoicepdf.Document) database.UUIDArray {
	return mapSlice(documents, func(document *invoicepdf.Document) uuid.UUID { return document.Invoice.ID })
}
