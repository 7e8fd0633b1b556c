package billing

import (
	"context"

	"github.com/google/uuid"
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
	var payment model.Payment
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoice, err := lockInvoice(tx, actor, input.InvoiceID)
		if err != nil {
			return err
		}
		if err := checkPayable(invoice); err != nil {
			return err
		}
		payment = s.buildPayment(invoice, input.AmountCents, input.Date, input.Method)
		return insertPayments(tx, payment)
	})
	if err != nil {
		return contract.Payment{}, err
	}
	return s.GetPayment(ctx, actor, payment.ID)
}

// MarkInvoicesPaid records a payment of each invoice's remaining balance and returns the payments.
// It passes over an invoice that has nothing left to pay.
func (s *Service) MarkInvoicesPaid(ctx context.Context, actor model.Actor, input contract.MarkPaidInput) (contract.PaymentList, error) {
	var payments []model.Payment
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		invoices, err := lockInvoices(tx, actor.CompanyID, input.InvoiceIds)
		if err != nil {
			return err
		}
		for _, invoice := range invoices {
			if err := checkPayable(invoice); err != nil {
				return err
			}
			if outstandingCents := getOutstandingCents(invoice); outstandingCents > 0 {
				payments = append(payments, s.buildPayment(invoice, outstandingCents, input.Date, input.Method))
			}
		}
		return insertPayments(tx, payments...)
	})
	if err != nil {
		return contract.PaymentList{}, err
	}
	paymentIDs := mapSlice(payments, func(payment model.Payment) uuid.UUID { return payment.ID })
	items, err := database.FindAll[contract.Payment](s.selectPayments(ctx, actor).Where("payments.id = ANY(?)", database.UUIDArray(paymentIDs)))
	return contract.PaymentList{Items: items}, err
}

func (s *Service) buildPayment(invoice model.Invoice, amountCents int64, date *calendar.Date, method *string) model.Payment {
	return model.Payment{
		ID:          database.NewID(),
		CompanyID:   invoice.CompanyID,
		InvoiceID:   invoice.ID,
		RelationID:  invoice.RelationID,
		Date:        optional.GetOr(date, calendar.GetToday(s.clock)),
		AmountCents: amountCents,
		Method:      optional.GetOr(method, defaultPaymentMethod),
	}
}

func checkPayable(invoice model.Invoice) error {
	if invoice.Status == contract.InvoiceStatusDraft {
		return apperror.Conflict("invoice_not_issued", "invoice %s is a draft and cannot be paid", invoice.ID)
	}
	if invoice.CreditedInvoiceID != nil {
		return apperror.Conflict("not_payable", "invoice %s is a credit invoice and cannot be paid", invoice.ID)
	}
	return nil
}

// insertPayments stores payments on invoices that are locked.
func insertPayments(tx *gorm.DB, payments ...model.Payment) error {
	if len(payments) == 0 {
		return nil
	}
	if err := tx.Create(&payments).Error; err != nil {
		return err
	}
	return updateBalances(tx, mapSlice(payments, getPaymentInvoiceID))
}

func getPaymentInvoiceID(payment model.Payment) uuid.UUID { return payment.InvoiceID }
