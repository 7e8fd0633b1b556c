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

// UpdatePayment corrects a received payment and updates its invoice's status.
func (s *Service) UpdatePayment(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.PaymentPatch) (contract.Payment, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		payment, err := lockPayment(tx, actor, id)
		if err != nil {
			return err
		}
		if payment.AmountCents < 0 || payment.TransferID != nil {
			return apperror.Conflict("not_payable", "payment %s is a refund or a balance transfer; delete it instead", id)
		}
		previousMethod := payment.Method
		payment.Date = optional.GetOr(patch.Date, payment.Date)
		payment.Method = optional.GetOr(patch.Method, payment.Method)
		payment.AmountCents = optional.GetOr(patch.AmountCents, payment.AmountCents)
		if err := database.UpdateAll(tx, &payment); err != nil {
			return err
		}
		if payment.Method != previousMethod {
			if err := updateOnSiteMethod(tx, payment); err != nil {
				return err
			}
		}
		return updateBalancesWithoutOverdraft(tx, []uuid.UUID{payment.InvoiceID})
	})
	if err != nil {
		return contract.Payment{}, err
	}
	return s.GetPayment(ctx, actor, id)
}

// lockPayment locks the payment's invoice, as every writer of payments does, and then reads the payment.
func lockPayment(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Payment, error) {
	invoice, err := database.FindOne[model.Invoice](tx.Clauses(database.ForUpdate).
		Where("company_id = ? AND id = (SELECT invoice_id FROM payments WHERE id = ?)", actor.CompanyID, id), "payment")
	if err != nil {
		return model.Payment{}, err
	}
	return database.FindByID[model.Payment](tx.Where("invoice_id = ?", invoice.ID), "payment", actor.CompanyID, id)
}

// DeletePayment deletes a payment, or both sides of a balance transfer, and updates the statuses.
func (s *Service) DeletePayment(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		payment, err := database.FindByID[model.Payment](tx, "payment", actor.CompanyID, id)
		if err != nil {
			return err
		}
		payments, err := database.FindAll[model.Payment](tx.
			Where("company_id = ? AND (id = ? OR transfer_id = ?)", actor.CompanyID, id, payment.TransferID))
		if err != nil {
			return err
		}
		return deletePayments(tx, actor.CompanyID, payments)
	})
}

// deletePayments deletes payments that are each on another invoice.
func deletePayments(tx *gorm.DB, companyID uuid.UUID, payments []model.Payment) error {
	invoiceIDs := mapSlice(payments, getPaymentInvoiceID)
	if _, err := lockInvoices(tx, companyID, invoiceIDs); err != nil {
		return err
	}
	for _, payment := range payments {
		result := tx.Where("invoice_id = ?", payment.InvoiceID).Delete(&payment)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.NotFound("payment")
		}
		// Otherwise billing the work again would book the deleted payment once more.
		err := tx.Model(&model.Assignment{}).Where("id = ?", payment.AssignmentID).
			Updates(map[string]any{"on_site_payment_method": nil, "on_site_payment_cents": nil}).Error
		if err != nil {
			return err
		}
	}
	return updateBalancesWithoutOverdraft(tx, invoiceIDs)
}

// updateBalancesWithoutOverdraft is updateBalances for payments that shrank. It refuses to leave an
// invoice from which more was refunded or moved than was paid.
func updateBalancesWithoutOverdraft(tx *gorm.DB, invoiceIDs []uuid.UUID) error {
	if err := updateBalances(tx, invoiceIDs); err != nil {
		return err
	}
	overdrawn, err := database.FindAll[model.Invoice](tx.Select("id").Where("id = ANY(?) AND paid_cents < 0", database.UUIDArray(invoiceIDs)))
	if err == nil && len(overdrawn) > 0 {
		return apperror.Conflict("payment_refunded", "the payment on invoice %s was refunded or moved; delete that entry first", overdrawn[0].ID)
	}
	return err
}
