package billing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
)

type invoiceBatch struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	CreatedAt time.Time
}

type invoiceBatchItem struct {
	ID            uuid.UUID
	CompanyID     uuid.UUID
	BatchID       uuid.UUID
	RelationName  string
	AssignmentIDs []uuid.UUID `gorm:"column:assignment_ids;serializer:json"`
	Status        contract.BatchItemStatus
	Reason        *string
	InvoiceID     *uuid.UUID
}

// CreateInvoiceBatch stores one pending item per proposal for the assignments that are still done.
// RunBatchWorker issues and sends them once the transaction commits.
func (s *Service) CreateInvoiceBatch(ctx context.Context, actor model.Actor, assignmentIDs []uuid.UUID) (contract.InvoiceBatch, error) {
	batch := invoiceBatch{ID: database.NewID(), CompanyID: actor.CompanyID}
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if _, err := findAssignmentStatuses(tx, actor, assignmentIDs); err != nil {
			return err
		}
		pricedLines := selectPricedLines(tx, actor.CompanyID).Where("assignments.id = ANY(?)", database.UUIDArray(assignmentIDs))
		proposals, err := s.findSortedProposals(tx, actor.CompanyID, pricedLines)
		if err != nil {
			return err
		}
		if len(proposals) == 0 {
			return apperror.Conflict("already_invoiced", "no assignment in assignmentIds has work left to invoice")
		}
		return insertBatch(tx, batch, proposals)
	})
	if err != nil {
		return contract.InvoiceBatch{}, err
	}
	return s.GetInvoiceBatch(ctx, actor, batch.ID)
}

// GetInvoiceBatch returns a batch with the state of each item.
func (s *Service) GetInvoiceBatch(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.InvoiceBatch, error) {
	tx := s.db.WithContext(ctx)
	batch, err := database.FindByID[invoiceBatch](tx, "invoice batch", actor.CompanyID, id)
	if err != nil {
		return contract.InvoiceBatch{}, err
	}
	items, err := database.FindAll[contract.InvoiceBatchItem](tx.Table("invoice_batch_items items").
		Select(`items.id, items.relation_name, items.status, items.reason, items.invoice_id, invoices.number, invoices.total_cents,
			latest_email.error AS delivery_error`).
		Joins("LEFT JOIN invoices ON invoices.id = items.invoice_id").Joins(latestEmailJoin).
		Where("items.batch_id = ?", id).Order("items.id"))
	return contract.InvoiceBatch{ID: batch.ID, CreatedAt: batch.CreatedAt, Items: items}, err
}

// GetInvoiceBatchPDF renders the batch's invoices to recipients without an e-mail address as one PDF.
func (s *Service) GetInvoiceBatchPDF(ctx context.Context, actor model.Actor, id uuid.UUID) ([]byte, error) {
	tx := s.db.WithContext(ctx)
	invoices, err := database.FindAll[model.Invoice](tx.
		Joins("JOIN invoice_batch_items items ON items.invoice_id = invoices.id AND items.status = 'printable'").
		Where("items.company_id = ? AND items.batch_id = ?", actor.CompanyID, id).Order("items.id"))
	if err != nil {
		return nil, err
	}
	if len(invoices) == 0 {
		return nil, apperror.NotFound("printable invoice")
	}
	linesByInvoiceID, err := findLinesByInvoiceID(tx, invoices)
	if err != nil {
		return nil, err
	}
	logo, err := findLogo(tx, actor.CompanyID)
	if err != nil {
		return nil, err
	}
	return invoicepdf.RenderInvoices(mapSlice(invoices, func(invoice model.Invoice) invoicepdf.Document {
		return invoicepdf.Document{Invoice: invoice, Parties: *invoice.Parties, Lines: linesByInvoiceID[invoice.ID], Logo: logo}
	}))
}

func insertBatch(tx *gorm.DB, batch invoiceBatch, proposals []proposal) error {
	items := mapSlice(proposals, func(proposal proposal) invoiceBatchItem {
		return invoiceBatchItem{
			ID:            database.NewID(),
			CompanyID:     batch.CompanyID,
			BatchID:       batch.ID,
			RelationName:  proposal.Parties.Buyer.Name,
			AssignmentIDs: listAssignmentIDs(proposal.Document),
			Status:        contract.BatchItemStatusPending,
		}
	})
	if err := tx.Create(&batch).Error; err != nil {
		return err
	}
	if err := tx.Create(&items).Error; err != nil {
		return err
	}
	return database.Notify(tx, batchNotificationChannel, "")
}
