package seed

import (
	"context"
	"time"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// seedInvoices invoices past work in two runs. The first is past its due date and mostly paid.
func (s *demoSeeder) seedInvoices(ctx context.Context) error {
	defer s.Clock.Set(nil)
	for _, ageInDays := range []int{38, 8} {
		invoiceDate := s.today.AddDays(-ageInDays)
		s.Clock.Set(new(invoiceDate.Time().Add(12 * time.Hour)))
		proposals, err := s.Billing.ListInvoiceProposals(ctx, s.actor, contract.ListInvoiceProposalsParams{To: new(invoiceDate.AddDays(-1))})
		if err != nil {
			return err
		}
		for index, proposal := range proposals.Items {
			if len(proposal.BlockingFields) > 0 {
				continue
			}
			if err := s.seedInvoice(ctx, proposal, invoiceDate, index); err != nil {
				return err
			}
		}
	}
	return nil
}

// seedInvoice leaves the invoice as a draft, credited, unpaid, partly paid or paid, depending on index.
func (s *demoSeeder) seedInvoice(ctx context.Context, proposal contract.InvoiceProposal, invoiceDate calendar.Date, index int) error {
	isRecent := s.today.DaysSince(invoiceDate) < 14
	invoice, err := s.Billing.CreateInvoice(ctx, s.actor, contract.InvoiceInput{AssignmentIds: &proposal.AssignmentIds})
	if err != nil || (isRecent && index == 0) {
		return err
	}
	if invoice, err = s.Billing.IssueInvoice(ctx, s.actor, invoice.ID); err != nil {
		return err
	}
	payment := contract.PaymentInput{InvoiceID: invoice.ID, AmountCents: invoice.OutstandingCents, Date: new(invoiceDate.AddDays(index % 7))}
	switch {
	case index == 2:
		_, err = s.Billing.CreditInvoice(ctx, s.actor, invoice.ID, false)
		return err
	case invoice.OutstandingCents == 0, index%7 == 3, isRecent && index%3 == 1:
		return nil
	case index == 5:
		payment.AmountCents /= 2
	}
	_, err = s.Billing.CreatePayment(ctx, s.actor, payment)
	return err
}
