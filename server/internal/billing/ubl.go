package billing

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/mail"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/outbox"
	"zeemplan/server/internal/ubl"
)

// documentSource is an issued invoice's PDF, and what its UBL file needs besides the invoice and its lines.
type documentSource struct {
	InvoiceID uuid.UUID
	Number    string
	Date      calendar.Date
	PDF       []byte
	// BuyerVATNumber and BuyerCocNumber come from the current relation when the snapshot lacks them.
	BuyerVATNumber string
	BuyerCocNumber string
	OriginalNumber *string
	OriginalDate   *calendar.Date
}

func (s documentSource) isForBusiness() bool { return s.BuyerVATNumber != "" || s.BuyerCocNumber != "" }

// GetInvoiceUBL returns an issued invoice or credit as an e-invoice.
func (s *Service) GetInvoiceUBL(ctx context.Context, actor model.Actor, id uuid.UUID) ([]byte, error) {
	tx := s.db.WithContext(ctx)
	invoice, err := database.FindByID[model.Invoice](tx, "invoice", actor.CompanyID, id)
	if err != nil {
		return nil, err
	}
	if invoice.Status == contract.InvoiceStatusDraft {
		return nil, apperror.Conflict("invoice_not_issued", "invoice %s is a draft and has no UBL file", id)
	}
	return renderUBL(tx, invoice)
}

// attachUBL adds the e-invoice to the message for a Belgian business. An invoice that cannot be
// expressed in UBL is sent with only its PDF.
func attachUBL(tx *gorm.DB, message *outbox.Message, invoice model.Invoice) error {
	if buyer := invoice.Parties.Buyer; buyer.Country != "BE" || buyer.VATNumber == "" {
		return nil
	}
	content, err := renderUBL(tx, invoice)
	if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		return nil
	}
	if err != nil {
		return err
	}
	message.Attachments = append(message.Attachments, mail.Attachment{FileName: *invoice.Number + ".xml", ContentType: "application/xml", Content: content})
	return nil
}

func renderUBL(tx *gorm.DB, invoice model.Invoice) ([]byte, error) {
	lines, err := findLines(tx, invoice.ID)
	if err != nil {
		return nil, err
	}
	source, err := database.FindOne[documentSource](selectDocumentSources(tx).Where("invoices.id = ?", invoice.ID), "invoice document")
	if err != nil {
		return nil, err
	}
	return ubl.RenderInvoice(buildUBLDocument(invoice, lines, source))
}

func selectDocumentSources(tx *gorm.DB) *gorm.DB {
	return tx.Table("invoices").
		Select(`invoices.id AS invoice_id, invoices.number, invoices.date, pdf,
			coalesce(nullif(invoices.parties #>> '{buyer,vatNumber}', ''), relations.vat_number, '') AS buyer_vat_number,
			coalesce(nullif(invoices.parties #>> '{buyer,cocNumber}', ''), relations.coc_number, '') AS buyer_coc_number,
			originals.number AS original_number, originals.date AS original_date`).
		Joins("JOIN invoice_documents ON invoice_documents.invoice_id = invoices.id").
		Joins("JOIN relations ON relations.company_id = invoices.company_id AND relations.id = invoices.relation_id").
		Joins("LEFT JOIN invoices originals ON originals.id = invoices.credited_invoice_id")
}

// buildUBLDocument counts, like the PDF, only the payments that were booked at issue.
func buildUBLDocument(invoice model.Invoice, lines []model.InvoiceLine, source documentSource) ubl.Document {
	document := ubl.Document{Invoice: invoice, Parties: *invoice.Parties, Lines: lines, PDF: source.PDF}
	document.Invoice.PaidCents = invoice.PrepaidCents
	document.Parties.Buyer.VATNumber, document.Parties.Buyer.CocNumber = source.BuyerVATNumber, source.BuyerCocNumber
	if source.OriginalNumber != nil {
		document.CreditedInvoice = &model.Invoice{Number: source.OriginalNumber, Date: *source.OriginalDate}
	}
	return document
}
