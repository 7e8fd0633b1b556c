package billing

import (
	"cmp"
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

// ublSource is what a UBL file needs besides the invoice and its lines.
type ublSource struct {
	InvoiceID        uuid.UUID
	PDF              []byte
	CurrentVATNumber string
	CurrentCocNumber string
	OriginalNumber   *string
	OriginalDate     *calendar.Date
}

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
	documents, err := findUBLDocuments(tx, []model.Invoice{invoice})
	if err != nil {
		return nil, err
	}
	return ubl.RenderInvoice(documents[0])
}

// findUBLDocuments returns the document of each issued invoice, in the same order.
func findUBLDocuments(tx *gorm.DB, invoices []model.Invoice) ([]ubl.Document, error) {
	linesByInvoiceID, err := findLinesByInvoiceID(tx, invoices)
	if err != nil {
		return nil, err
	}
	sources, err := database.FindAll[ublSource](tx.Table("invoices").
		Select(`invoices.id AS invoice_id, pdf, originals.number AS original_number, originals.date AS original_date,
			coalesce(relations.vat_number, '') AS current_vat_number, coalesce(relations.coc_number, '') AS current_coc_number`).
		Joins("JOIN invoice_documents ON invoice_documents.invoice_id = invoices.id").
		Joins("JOIN relations ON relations.company_id = invoices.company_id AND relations.id = invoices.relation_id").
		Joins("LEFT JOIN invoices originals ON originals.id = invoices.credited_invoice_id").
		Where("invoices.id = ANY(?)", getInvoiceIDs(invoices)))
	if err != nil {
		return nil, err
	}
	sourcesByInvoiceID := make(map[uuid.UUID]ublSource, len(sources))
	for _, source := range sources {
		sourcesByInvoiceID[source.InvoiceID] = source
	}
	return mapSlice(invoices, func(invoice model.Invoice) ubl.Document {
		return buildUBLDocument(invoice, linesByInvoiceID[invoice.ID], sourcesByInvoiceID[invoice.ID])
	}), nil
}

// buildUBLDocument fills identifiers that the snapshot lacks from the current relation. Like the
// PDF, it counts only the payments that were booked at issue.
func buildUBLDocument(invoice model.Invoice, lines []model.InvoiceLine, source ublSource) ubl.Document {
	document := ubl.Document{Invoice: invoice, Parties: *invoice.Parties, Lines: lines, PDF: source.PDF}
	document.Invoice.PaidCents = invoice.PrepaidCents
	buyer := &document.Parties.Buyer
	buyer.VATNumber, buyer.CocNumber = cmp.Or(buyer.VATNumber, source.CurrentVATNumber), cmp.Or(buyer.CocNumber, source.CurrentCocNumber)
	if source.OriginalNumber != nil {
		document.CreditedInvoice = &model.Invoice{Number: source.OriginalNumber, Date: *source.OriginalDate}
	}
	return document
}
