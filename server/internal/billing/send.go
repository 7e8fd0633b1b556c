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
		return queueInvoiceEmail(tx, invoice, address, input)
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

func queueInvoiceEmail(tx *gorm.DB, invoice model.Invoice, address string, input contract.SendInvoiceInput) error {
	message, err := buildInvoiceMessage(tx, invoice, address)
	if err != nil {
		return err
	}
	if err := attachUBL(tx, &message, invoice); err != nil {
		return err
	}
	defaultEmail := composeDefaultEmail(invoice, *invoice.Parties)
	// Each request is a deliberate send; the Idempotency-Key header deduplicates retries.
	message.DeduplicationKey = "invoice:" + database.NewID().String()
	message.Subject = strings.ReplaceAll(optional.GetOr(input.Subject, defaultEmail.Subject), numberPlaceholder, *invoice.Number)
	message.Body = optional.GetOr(input.Message, defaultEmail.Message)
	if _, err := outbox.Enqueue(tx, message); err != nil {
		return err
	}
	return tx.Model(&invoice).Update("sent_at", tx.NowFunc()).Error
}

// buildInvoiceMessage returns an e-mail with an issued invoice attached, without its text.
func buildInvoiceMessage(tx *gorm.DB, invoice model.Invoice, address string) (outbox.Message, error) {
	pdf, err := findStoredPDF(tx, invoice.ID)
	return outbox.Message{
		CompanyID:   invoice.CompanyID,
		Channel:     contract.ChannelEmail,
		Recipient:   address,
		SenderName:  invoice.Parties.Seller.Name,
		ReplyTo:     optional.TrimText(&invoice.Parties.Seller.Email),
		InvoiceID:   &invoice.ID,
		Attachments: []mail.Attachment{{FileName: *invoice.Number + ".pdf", ContentType: "application/pdf", Content: pdf}},
	}, err
}
