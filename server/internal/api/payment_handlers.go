package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) CreatePayment(ctx context.Context, request contract.CreatePaymentRequestObject) (contract.CreatePaymentResponseObject, error) {
	payment, err := h.Billing.CreatePayment(ctx, getActor(ctx), *request.Body)
	return contract.CreatePayment201JSONResponse(payment), err
}
