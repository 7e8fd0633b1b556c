package billing

import (
	"context"

	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const defaultPaymentMethod = "bankTransfer"

// CreatePayment records a payment on an issued invoice and updates its status.
func (s *Service) CreatePayment(ctx context.Context, actor model.Actor, input contract.PaymentInput) (contract.Payment, error) {
	payment := model.Payment{
		ID:          database.NewID(),
		CompanyID:   actor.CompanyID,
		InvoiceID:   input.InvoiceID,
		Date:        optional.GetOr(input.Date, calendar.GetToday(s.clock)),
		AmountCents: input.AmountCents,
		Method:      optional.GetOr(input.Method, defaultPaymentMethod),
	}
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoice, err := lockInvoice(tx, actor, input.InvoiceID)
		if err != nil {
			return err
		}
		if invoice.Status == contract.InvoiceStatusDraft {
			return apperror.Conflict("invoice_not_issued", "invoice %s is a draft and cannot be paid", invoice.ID)
		}
		payment.RelationID = invoice.RelationID
		if err := tx.Create(&payment).Error; err != nil {
			return err
		}
		invoice.PaidCents += payment.AmountCents
		invoice.Status = derivePaymentStatus(invoice)
		return tx.Model(&invoice).Select("paid_cents", "status").Updates(&invoice).Error
	})
	if err != nil {
		return contract.Payment{}, err
	}
	return database.FindByID[contract.Payment](s.db.WithContext(ctx).Table("payments"), "payment", actor.CompanyID, payment.ID)
}

// derivePaymentStatus returns the stored status of an issued invoice.
func derivePaymentStatus(invoice model.Invoice) contract.InvoiceStatus {
	switch {
	case invoice.Status == contract.InvoiceStatusCredited:
		return contract.InvoiceStatusCredited
	case invoice.PaidCents >= invoice.TotalCents:
		return contract.InvoiceStatusPaid
	default:
		return contract.InvoiceStatusSent
	}
}
