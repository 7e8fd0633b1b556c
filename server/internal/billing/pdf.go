package billing

import (
	"context"
	"fmt"
	"runtime"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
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
		pdfsByInvoiceID, err := findStoredPDFs(tx, []uuid.UUID{id})
		return pdfsByInvoiceID[id], err
	}
	document, err := s.findDraftPreview(tx, invoice)
	if err != nil {
		return nil, err
	}
	if document.Logo, err = findLogo(tx, actor.CompanyID); err != nil {
		return nil, err
	}
	return invoicepdf.RenderInvoice(document)
}

// findDraftPreview is findDraftDocument with the payments on site that issuing will book.
func (s *Service) findDraftPreview(tx *gorm.DB, invoice model.Invoice) (invoicepdf.Document, error) {
	document, err := s.findDraftDocument(tx, invoice)
	if err != nil {
		return document, err
	}
	payments, err := findOnSitePayments(tx, []uuid.UUID{invoice.ID})
	for _, payment := range payments {
		document.Invoice.PaidCents += payment.AmountCents
	}
	return document, err
}

// findStoredPDFs returns the PDF of each issued invoice. invoiceIDs must not repeat.
func findStoredPDFs(tx *gorm.DB, invoiceIDs database.UUIDArray) (map[uuid.UUID][]byte, error) {
	documents, err := database.FindAll[model.InvoiceDocument](tx.Where("invoice_id = ANY(?)", invoiceIDs))
	if err == nil && len(documents) != len(invoiceIDs) {
		return nil, apperror.NotFound("invoice document")
	}
	pdfsByInvoiceID := make(map[uuid.UUID][]byte, len(documents))
	for _, document := range documents {
		pdfsByInvoiceID[document.InvoiceID] = document.PDF
	}
	return pdfsByInvoiceID, err
}

// findLogo returns the company's logo as JPEG, or nil.
func findLogo(tx *gorm.DB, companyID uuid.UUID) ([]byte, error) {
	var logo struct{ JPEG []byte }
	err := tx.Raw("SELECT jpeg FROM company_logos WHERE company_id = ?", companyID).Scan(&logo).Error
	return logo.JPEG, err
}

// storePDFs renders the documents in parallel and stores them.
func storePDFs(tx *gorm.DB, companyID uuid.UUID, documents []*invoicepdf.Document) error {
	logo, err := findLogo(tx, companyID)
	if err != nil {
		return err
	}
	rows := make([]model.InvoiceDocument, len(documents))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, document := range documents {
		document.Logo = logo
		group.Go(func() error {
			pdf, err := renderWithRecovery(*document)
			rows[index] = model.InvoiceDocument{InvoiceID: document.Invoice.ID, CompanyID: companyID, PDF: pdf}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	return tx.Create(&rows).Error
}

// renderWithRecovery converts a panic to an error, since Echo's recovery covers only the request's goroutine.
func renderWithRecovery(document invoicepdf.Document) (pdf []byte, err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("render invoice %s: panic: %v", document.Invoice.ID, cause)
		}
	}()
	return invoicepdf.RenderInvoice(document)
}
