package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/mail"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/outbox"
)

// SendInvoice issues a draft and queues the invoice for the recipient's current e-mail address.
func (s *Service) SendInvoice(ctx context.Context, actor model.Actor, id uuid.UUID, input contract.SendInvoiceInput) (contract.Invoice, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoice, err := s.ensureIssued(tx, actor, id)
		if err != nil {
			return err
		}
		message, err := buildInvoiceMessage(tx, invoice, input)
		if err != nil {
			return err
		}
		if _, err := outbox.Enqueue(tx, message); err != nil {
			return err
		}
		return tx.Model(&invoice).Update("sent_at", s.clock.Now()).Error
	})
	if err != nil {
		return contract.Invoice{}, err
	}
	return s.GetInvoice(ctx, actor, id)
}

func buildInvoiceMessage(tx *gorm.DB, invoice model.Invoice, input contract.SendInvoiceInput) (outbox.Message, error) {
	recipient, err := database.FindByID[model.Relation](tx, "relation", invoice.CompanyID, invoice.RelationID)
	if err != nil {
		return outbox.Message{}, err
	}
	if recipient.Email == nil {
		return outbox.Message{}, apperror.Invalid("email", "recipient_email_required", "of the recipient is required to send an invoice")
	}
	pdf, err := findStoredPDF(tx, invoice.ID)
	if err != nil {
		return outbox.Message{}, err
	}
	subject, body := composeDefaultEmail(invoice)
	return outbox.Message{
		CompanyID: invoice.CompanyID,
		// Each request is a deliberate send; the Idempotency-Key header deduplicates retries.
		DeduplicationKey: "invoice:" + database.NewID().String(),
		Channel:          contract.ChannelEmail,
		Recipient:        *recipient.Email,
		SenderName:       invoice.Parties.Seller.Name,
		ReplyTo:          optional.TrimText(&invoice.Parties.Seller.Email),
		Subject:          optional.GetOr(input.Subject, subject),
		Body:             optional.GetOr(input.Message, body),
		InvoiceID:        &invoice.ID,
		Attachments:      []mail.Attachment{{FileName: *invoice.Number + ".pdf", ContentType: "application/pdf", Content: pdf}},
	}, nil
}

func composeDefaultEmail(invoice model.Invoice) (subject, body string) {
	parties := invoice.Parties
	total := money.FormatCents(invoice.TotalCents, string(parties.Language))
	if parties.Language == contract.LanguageEN {
		return fmt.Sprintf("Invoice %s from %s", *invoice.Number, parties.Seller.Name),
			fmt.Sprintf("Dear %s,\n\nPlease find attached invoice %s for %s.\n\nKind regards,\n%s",
				parties.Buyer.Name, *invoice.Number, total, parties.Seller.Name)
	}
	return fmt.Sprintf("Factuur %s van %s", *invoice.Number, parties.Seller.Name),
		fmt.Sprintf("Beste %s,\n\nIn de bijlage vindt u factuur %s van %s.\n\nMet vriendelijke groet,\n%s",
			parties.Buyer.Name, *invoice.Number, total, parties.Seller.Name)
}
