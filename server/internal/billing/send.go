package billing

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/mail"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/outbox"
)

// GetInvoiceEmail returns the subject and message that SendInvoice uses by default.
func (s *Service) GetInvoiceEmail(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.InvoiceEmail, error) {
	tx := s.db.WithContext(ctx)
	invoice, err := database.FindByID[model.Invoice](tx, "invoice", actor.CompanyID, id)
	if err != nil {
		return contract.InvoiceEmail{}, err
	}
	if invoice.Status != contract.InvoiceStatusDraft {
		return composeDefaultEmail(invoice, *invoice.Parties), nil
	}
	document, err := s.findDraftPreview(tx, invoice)
	if err != nil {
		return contract.InvoiceEmail{}, err
	}
	return composeDefaultEmail(document.Invoice, document.Parties), nil
}

// SendInvoice issues a draft and queues the invoice for the recipient's current e-mail address.
func (s *Service) SendInvoice(ctx context.Context, actor model.Actor, id uuid.UUID, input contract.SendInvoiceInput) (contract.Invoice, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoice, err := s.ensureIssued(tx, actor, id)
		if err != nil {
			return err
		}
		address, err := findRecipientAddress(tx, invoice)
		if err != nil {
			return err
		}
		return queueInvoiceEmails(tx, []invoiceDelivery{{invoice, address}}, input)
	})
	if err != nil {
		return contract.Invoice{}, err
	}
	return s.GetInvoice(ctx, actor, id)
}

// RetryInvoiceDelivery queues the invoice's failing e-mail again, with its text unchanged.
func (s *Service) RetryInvoiceDelivery(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Invoice, error) {
	tx := s.db.WithContext(ctx)
	invoice, err := database.FindByID[model.Invoice](tx, "invoice", actor.CompanyID, id)
	if err != nil {
		return contract.Invoice{}, err
	}
	address, err := findRecipientAddress(tx, invoice)
	if err != nil {
		return contract.Invoice{}, err
	}
	if err := outbox.RequeueInvoiceMessage(tx, id, address); err != nil {
		return contract.Invoice{}, err
	}
	return s.GetInvoice(ctx, actor, id)
}

func findRecipientAddress(tx *gorm.DB, invoice model.Invoice) (string, error) {
	recipient, err := database.FindByID[model.Relation](tx, "relation", invoice.CompanyID, invoice.RelationID)
	if err != nil {
		return "", err
	}
	if recipient.Email == nil {
		return "", apperror.Invalid("email", "recipient_email_required", "of the recipient is required to send an invoice")
	}
	return *recipient.Email, nil
}

// invoiceDelivery is an issued invoice with the address to send it to.
type invoiceDelivery struct {
	invoice model.Invoice
	address string
}

func getDeliveryInvoiceID(delivery invoiceDelivery) uuid.UUID { return delivery.invoice.ID }

func queueInvoiceEmails(tx *gorm.DB, deliveries []invoiceDelivery, input contract.SendInvoiceInput) error {
	messages, err := buildInvoiceMessages(tx, deliveries)
	if err != nil {
		return err
	}
	for index, delivery := range deliveries {
		invoice, message := delivery.invoice, &messages[index]
		if err := attachUBL(tx, message, invoice); err != nil {
			return err
		}
		defaultEmail := composeDefaultEmail(invoice, *invoice.Parties)
		// Each request is a deliberate send; the Idempotency-Key header deduplicates retries.
		message.DeduplicationKey = "invoice:" + database.NewID().String()
		message.Subject = strings.ReplaceAll(optional.GetOr(input.Subject, defaultEmail.Subject), numberPlaceholder, *invoice.Number)
		message.Body = optional.GetOr(input.Message, defaultEmail.Message)
	}
	if _, err := outbox.EnqueueAll(tx, messages); err != nil {
		return err
	}
	return updateInvoices(tx, mapSlice(deliveries, getDeliveryInvoiceID), "sent_at", tx.NowFunc())
}

// buildInvoiceMessages returns an e-mail for each delivery, with the PDF attached and without text.
func buildInvoiceMessages(tx *gorm.DB, deliveries []invoiceDelivery) ([]outbox.Message, error) {
	pdfsByInvoiceID, err := findStoredPDFs(tx, mapSlice(deliveries, getDeliveryInvoiceID))
	return mapSlice(deliveries, func(delivery invoiceDelivery) outbox.Message {
		invoice := delivery.invoice
		return outbox.Message{
			CompanyID:   invoice.CompanyID,
			Channel:     contract.ChannelEmail,
			Recipient:   delivery.address,
			SenderName:  invoice.Parties.Seller.Name,
			ReplyTo:     optional.TrimText(&invoice.Parties.Seller.Email),
			InvoiceID:   &invoice.ID,
			Attachments: []mail.Attachment{{FileName: *invoice.Number + ".pdf", ContentType: "application/pdf", Content: pdfsByInvoiceID[invoice.ID]}},
		}
	}), err
}

func updateInvoices(tx *gorm.DB, ids database.UUIDArray, column string, value any) error {
	return tx.Model(&model.Invoice{}).Where("id = ANY(?)", ids).Update(column, value).Error
}
