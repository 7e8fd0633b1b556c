package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/outbox"
)

// SendPaymentReminders queues a reminder for each overdue invoice, and names the ones it passed over.
func (s *Service) SendPaymentReminders(ctx context.Context, actor model.Actor, invoiceIDs []uuid.UUID) (contract.PaymentReminderResult, error) {
	result := contract.PaymentReminderResult{Skipped: []contract.SkippedReminder{}}
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		reminders, err := s.lockReminders(tx, actor.CompanyID, invoiceIDs)
		if err != nil {
			return err
		}
		for _, reminder := range reminders {
			skipReason, err := queueReminder(tx, reminder)
			if err != nil {
				return err
			}
			if skipReason == "" {
				result.QueuedCount++
				continue
			}
			result.Skipped = append(result.Skipped,
				contract.SkippedReminder{InvoiceID: reminder.invoice.ID, RelationName: reminder.recipient.Name, Reason: skipReason})
		}
		return nil
	})
	return result, err
}

// lockReminders locks the invoices and returns what the reminder of each is composed from.
func (s *Service) lockReminders(tx *gorm.DB, companyID uuid.UUID, invoiceIDs []uuid.UUID) ([]reminder, error) {
	invoices, err := lockInvoices(tx, companyID, invoiceIDs)
	if err != nil {
		return nil, err
	}
	company, err := model.FindCompany(tx, companyID)
	if err != nil {
		return nil, err
	}
	template, err := findReminderTemplate(tx, company)
	if err != nil {
		return nil, err
	}
	recipientsByID, err := findRelationsByID(tx, companyID, mapSlice(invoices, func(invoice model.Invoice) uuid.UUID { return invoice.RelationID }))
	if err != nil {
		return nil, err
	}
	linesByInvoiceID, err := findLinesByInvoiceID(tx, invoices)
	return mapSlice(invoices, func(invoice model.Invoice) reminder {
		return reminder{
			template: template, company: company, invoice: invoice, today: calendar.GetToday(s.clock),
			recipient: recipientsByID[invoice.RelationID], lines: linesByInvoiceID[invoice.ID],
		}
	}), err
}

// queueReminder returns why it queued nothing, or an empty reason.
func queueReminder(tx *gorm.DB, reminder reminder) (contract.ReminderSkipReason, error) {
	invoice := reminder.invoice
	if invoice.Status != contract.InvoiceStatusSent || !invoice.DueDate.Before(reminder.today) {
		return contract.ReminderSkipReasonNotOverdue, nil
	}
	if reminder.recipient.Email == nil {
		return contract.ReminderSkipReasonNoEmailAddress, nil
	}
	message, err := buildInvoiceMessage(tx, invoice, *reminder.recipient.Email)
	if err != nil {
		return "", err
	}
	message.DeduplicationKey = fmt.Sprintf("paymentReminder:%s:%s", invoice.ID, reminder.today)
	message.Subject, message.Body = composeReminder(reminder)
	messageID, err := outbox.Enqueue(tx, message)
	if err != nil {
		return "", err
	}
	if messageID == uuid.Nil {
		return contract.ReminderSkipReasonRemindedToday, nil
	}
	return "", tx.Model(&invoice).Update("last_reminder_date", reminder.today).Error
}
