package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// transferMethod is the method of the two payments that move a credit balance.
const transferMethod = "creditBalance"

// RefundInvoice records that all or part of an invoice's credit balance was paid back.
func (s *Service) RefundInvoice(ctx context.Context, actor model.Actor, id uuid.UUID, input contract.RefundInput) (contract.Payment, error) {
	var refund model.Payment
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoice, err := lockInvoice(tx, actor, id)
		if err != nil {
			return err
		}
		balanceCents, err := getCreditBalanceCents(invoice)
		if err != nil {
			return err
		}
		amountCents := optional.GetOr(input.AmountCents, balanceCents)
		if amountCents > balanceCents {
			return apperror.Invalid("amountCents", "exceeds_credit_balance", "must be at most %d, got %d", balanceCents, amountCents)
		}
		refund = s.buildPayment(invoice, -amountCents, input.Date, input.Method)
		return insertPayments(tx, refund)
	})
	if err != nil {
		return contract.Payment{}, err
	}
	return s.GetPayment(ctx, actor, refund.ID)
}

// TransferInvoiceBalance moves as much of an invoice's credit balance as the target still needs,
// and returns the payment on the target.
func (s *Service) TransferInvoiceBalance(ctx context.Context, actor model.Actor, sourceID, targetID uuid.UUID) (contract.Payment, error) {
	if sourceID == targetID {
		return contract.Payment{}, apperror.Invalid("targetInvoiceId", "invalid", "must differ from invoiceId")
	}
	var deposit model.Payment
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoices, err := lockInvoices(tx, actor.CompanyID, []uuid.UUID{sourceID, targetID})
		if err != nil {
			return err
		}
		source, target := invoices[0], invoices[1]
		if source.ID != sourceID {
			source, target = target, source
		}
		balanceCents, err := getCreditBalanceCents(source)
		if err != nil {
			return err
		}
		if target.RelationID != source.RelationID || target.Status != contract.InvoiceStatusSent {
			return apperror.Conflict("not_payable", "invoice %s must be an unpaid invoice of relation %s", targetID, source.RelationID)
		}
		amountCents, transferID := min(balanceCents, getOutstandingCents(target)), database.NewID()
		withdrawal := s.buildPayment(source, -amountCents, nil, new(transferMethod))
		deposit = s.buildPayment(target, amountCents, nil, new(transferMethod))
		withdrawal.TransferID, deposit.TransferID = &transferID, &transferID
		return insertPayments(tx, withdrawal, deposit)
	})
	if err != nil {
		return contract.Payment{}, err
	}
	return s.GetPayment(ctx, actor, deposit.ID)
}

// getOutstandingCents returns the signed balance that invoice has, or will have once it is issued.
func getOutstandingCents(invoice model.Invoice) int64 {
	if invoice.Status == contract.InvoiceStatusCredited {
		return -invoice.PaidCents
	}
	return invoice.TotalCents - invoice.PaidCents
}

func getCreditBalanceCents(invoice model.Invoice) (int64, error) {
	outstandingCents := getOutstandingCents(invoice)
	if outstandingCents >= 0 {
		return 0, apperror.Conflict("no_credit_balance", "invoice %s has no credit balance", invoice.ID)
	}
	return -outstandingCents, nil
}

// updateBalances derives paid_cents and the status of locked, issued invoices from their payments.
func updateBalances(tx *gorm.DB, invoiceIDs []uuid.UUID) error {
	return tx.Exec(`
		UPDATE invoices SET (paid_cents, status) = (
			SELECT paid.cents, CASE WHEN status = 'credited' THEN status WHEN paid.cents >= total_cents THEN 'paid' ELSE 'sent' END
			FROM (SELECT coalesce(sum(amount_cents), 0) AS cents FROM payments WHERE invoice_id = invoices.id) paid)
		WHERE id = ANY(?)`, database.UUIDArray(invoiceIDs)).Error
}
