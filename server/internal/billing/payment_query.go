package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// GetPayment returns one payment.
func (s *Service) GetPayment(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Payment, error) {
	return database.FindOne[contract.Payment](s.selectPayments(ctx, actor).Where("payments.id = ?", id), "payment")
}

// ListPayments returns one page of payments, newest first.
func (s *Service) ListPayments(ctx context.Context, actor model.Actor, params contract.ListPaymentsParams) (contract.PaymentList, error) {
	query := s.selectPayments(ctx, actor).Order("payments.date DESC, payments.id DESC")
	if params.RelationID != nil {
		query = query.Where(relationCondition, *params.RelationID)
	}
	if params.InvoiceID != nil {
		query = query.Where("payments.invoice_id = ?", *params.InvoiceID)
	}
	if params.Cursor != nil {
		key, err := database.DecodeCursor[dateSortKey](*params.Cursor)
		if err != nil {
			return contract.PaymentList{}, err
		}
		query = query.Where("(payments.date, payments.id) < (?, ?)", key.Date, key.ID)
	}
	payments, nextCursor, err := database.FindPage(query, optional.GetOr(params.Limit, defaultPageSize),
		func(payment contract.Payment) dateSortKey { return dateSortKey{payment.Date, payment.ID} })
	return contract.PaymentList{Items: payments, NextCursor: nextCursor}, err
}

func (s *Service) selectPayments(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.db.WithContext(ctx).Table("payments").
		Select("payments.*, invoices.number AS invoice_number").
		Joins("JOIN invoices ON invoices.id = payments.invoice_id").
		Where("payments.company_id = ?", actor.CompanyID)
}
