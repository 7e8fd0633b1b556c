package billing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/outbox"
)

// reminderChunkSize is the number of reminders whose PDFs are in memory at once.
const reminderChunkSize = 100

// SendPaymentReminders queues a reminder for each overdue invoice, and names the ones it passed over.
func (s *Service) SendPaymentReminders(ctx context.Context, actor model.Actor, invoiceIDs []uuid.UUID) (contract.PaymentReminderResult, error) {
	result := contract.PaymentReminderResult{Skipped: []contract.SkippedReminder{}}
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		reminders, err := s.lockReminders(tx, actor.CompanyID, invoiceIDs)
		if err != nil {
			return err
		}
		var dueReminders []reminder
		for _, reminder := range reminders {
			if skipReason := getSkipReason(reminder); skipReason != "" {
				result.Skipped = append(result.Skipped,
					contract.SkippedReminder{InvoiceID: reminder.invoice.ID, RelationName: reminder.recipient.Name, Reason: skipReason})
			} else {
				dueReminders = append(dueReminders, reminder)
			}
		}
		result.QueuedCount = len(dueReminders)
		for chunk := range slices.Chunk(dueReminders, reminderChunkSize) {
			if err := queueReminders(tx, chunk); err != nil {
				return err
			}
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

// getSkipReason returns why the reminder must not be sent, or an empty reason.
func getSkipReason(reminder reminder) contract.ReminderSkipReason {
	invoice := reminder.invoice
	switch {
	case invoice.Status != contract.InvoiceStatusSent || !invoice.DueDate.Before(reminder.today):
		return contract.ReminderSkipReasonNotOverdue
	case reminder.recipient.Email == nil:
		return contract.ReminderSkipReasonNoEmailAddress
	case invoice.LastReminderDate != nil && !invoice.LastReminderDate.Before(reminder.today):
		return contract.ReminderSkipReasonRemindedToday
	default:
		return ""
	}
}

// queueReminders takes at least one reminder.
func queueReminders(tx *gorm.DB, reminders []reminder) error {
	deliveries := mapSlice(reminders, func(reminder reminder) invoiceDelivery {
		return invoiceDelivery{reminder.invoice, *reminder.recipient.Email}
	})
	messages, err := buildInvoiceMessages(tx, deliveries)
	if err != nil {
		return err
	}
	for index, reminder := range reminders {
		messages[index].DeduplicationKey = fmt.Sprintf("paymentReminder:%s:%s", reminder.invoice.ID, reminder.today)
		messages[index].Subject, messages[index].Body = composeReminder(reminder)
	}
	if _, err := outbox.EnqueueAll(tx, messages); err != nil {
		return err
	}
	return updateInvoices(tx, mapSlice(deliveries, getDeliveryInvoiceID), "last_reminder_date", reminders[0].today)
}
