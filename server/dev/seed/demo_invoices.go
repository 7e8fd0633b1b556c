package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// seedInvoices invoices past work in two runs. The first is past its due date and mostly paid.
func (s *demoSeeder) seedInvoices(ctx context.Context) error {
	defer s.Clock.Set(nil)
	for _, ageInDays := range []int{38, 8} {
		invoiceDate := s.today.AddDays(-ageInDays)
		s.Clock.Set(new(invoiceDate.Time().Add(12 * time.Hour)))
		relations, err := s.Billing.ListUninvoicedRelations(ctx, s.actor)
		if err != nil {
			return err
		}
		for index, relation := range relations.Items {
			if err := s.seedInvoice(ctx, relation.RelationID, invoiceDate, index); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *demoSeeder) seedInvoice(ctx context.Context, relationID uuid.UUID, invoiceDate calendar.Date, index int) error {
	work, err := s.Billing.ListUninvoicedWork(ctx, s.actor, relationID)
	if err != nil {
		return err
	}
	var assignmentIDs []uuid.UUID
	for _, item := range work.Items {
		if item.Date.Before(invoiceDate) {
			assignmentIDs = append(assignmentIDs, item.AssignmentID)
		}
	}
	if len(assignmentIDs) == 0 {
		return nil
	}
	isRecent := s.today.DaysSince(invoiceDate) < 14
	invoice, err := s.Billing.CreateInvoice(ctx, s.actor, contract.InvoiceInput{AssignmentIds: &assignmentIDs})
	if err != nil || (isRecent && index == 0) {
		return err
	}
	if invoice, err = s.Billing.IssueInvoice(ctx, s.actor, invoice.ID); err != nil {
		return err
	}
	switch {
	case index == 2:
		_, err = s.Billing.CreditInvoice(ctx, s.actor, invoice.ID, false)
	case index%5 == 3, isRecent && index%3 == 1:
		// These stay unpaid.
	default:
		_, err = s.Billing.CreatePayment(ctx, s.actor, contract.PaymentInput{
			InvoiceID: invoice.ID, AmountCents: invoice.TotalCents, Date: new(invoiceDate.AddDays(index % 7)),
		})
	}
	return err
}
