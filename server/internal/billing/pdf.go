package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
)

// GetInvoicePDF returns the PDF stored at issue, or renders a draft from the current details.
func (s *Service) GetInvoicePDF(ctx context.Context, actor model.Actor, id uuid.UUID) ([]byte, error) {
	tx := s.db.WithContext(ctx)
	invoice, err := database.FindByID[model.Invoice](tx, "invoice", actor.CompanyID, id)
	if err != nil {
		return nil, err
	}
	if invoice.Status != contract.InvoiceStatusDraft {
		return findStoredPDF(tx, id)
	}
	company, err := findCompany(tx, actor.CompanyID)
	if err != nil {
		return nil, err
	}
	parties, err := snapshotParties(tx, company, invoice.RelationID)
	if err != nil {
		return nil, err
	}
	lines, err := findLines(tx, id)
	if err != nil {
		return nil, err
	}
	return invoicepdf.RenderInvoice(invoicepdf.Document{Invoice: invoice, Parties: parties, Lines: lines})
}

func findStoredPDF(tx *gorm.DB, invoiceID uuid.UUID) ([]byte, error) {
	document, err := database.FindOne[model.InvoiceDocument](tx.Where("invoice_id = ?", invoiceID), "invoice document")
	return document.PDF, err
}

func storePDF(tx *gorm.DB, document invoicepdf.Document) error {
	pdf, err := invoicepdf.RenderInvoice(document)
	if err != nil {
		return err
	}
	return tx.Create(&model.InvoiceDocument{InvoiceID: document.Invoice.ID, CompanyID: document.Invoice.CompanyID, PDF: pdf}).Error
}
