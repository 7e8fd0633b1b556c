package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) CreatePayment(ctx context.Context, request contract.CreatePaymentRequestObject) (contract.CreatePaymentResponseObject, error) {
	payment, err := h.Billing.CreatePayment(ctx, getActor(ctx), *request.Body)
	return contract.CreatePayment201JSONResponse(payment), err
}

func (h handlers) ListPayments(ctx context.Context, request contract.ListPaymentsRequestObject) (contract.ListPaymentsResponseObject, error) {
	payments, err := h.Billing.ListPayments(ctx, getActor(ctx), request.Params)
	return contract.ListPayments200JSONResponse(payments), err
}

func (h handlers) GetPayment(ctx context.Context, request contract.GetPaymentRequestObject) (contract.GetPaymentResponseObject, error) {
	payment, err := h.Billing.GetPayment(ctx, getActor(ctx), request.PaymentID)
	return contract.GetPayment200JSONResponse(payment), err
}

func (h handlers) UpdatePayment(ctx context.Context, request contract.UpdatePaymentRequestObject) (contract.UpdatePaymentResponseObject, error) {
	payment, err := h.Billing.UpdatePayment(ctx, getActor(ctx), request.PaymentID, *request.Body)
	return contract.UpdatePayment200JSONResponse(payment), err
}

func (h handlers) DeletePayment(ctx context.Context, request contract.DeletePaymentRequestObject) (contract.DeletePaymentResponseObject, error) {
	payment, err := h.Billing.GetPayment(ctx, getActor(ctx), request.PaymentID)
	if err != nil {
		return nil, err
	}
	return contract.DeletePayment200JSONResponse(payment), h.Billing.DeletePayment(ctx, getActor(ctx), request.PaymentID)
}

func (h handlers) MarkInvoicesPaid(ctx context.Context, request contract.MarkInvoicesPaidRequestObject) (contract.MarkInvoicesPaidResponseObject, error) {
	payments, err := h.Billing.MarkInvoicesPaid(ctx, getActor(ctx), *request.Body)
	return contract.MarkInvoicesPaid200JSONResponse(payments), err
}

func (h handlers) RefundInvoice(ctx context.Context, request contract.RefundInvoiceRequestObject) (contract.RefundInvoiceResponseObject, error) {
	refund, err := h.Billing.RefundInvoice(ctx, getActor(ctx), request.InvoiceID, *request.Body)
	return contract.RefundInvoice201JSONResponse(refund), err
}

func (h handlers) TransferInvoiceBalance(ctx context.Context, request contract.TransferInvoiceBalanceRequestObject) (contract.TransferInvoiceBalanceResponseObject, error) {
	payment, err := h.Billing.TransferInvoiceBalance(ctx, getActor(ctx), request.InvoiceID, request.Body.TargetInvoiceID)
	return contract.TransferInvoiceBalance201JSONResponse(payment), err
}

func (h handlers) SendPaymentReminders(ctx context.Context, request contract.SendPaymentRemindersRequestObject) (contract.SendPaymentRemindersResponseObject, error) {
	result, err := h.Billing.SendPaymentReminders(ctx, getActor(ctx), request.Body.InvoiceIds)
	return contract.SendPaymentReminders200JSONResponse(result), err
}

func (h handlers) GetPaymentReminderTemplate(ctx context.Context, _ contract.GetPaymentReminderTemplateRequestObject) (contract.GetPaymentReminderTemplateResponseObject, error) {
	template, err := h.Billing.GetPaymentReminderTemplate(ctx, getActor(ctx))
	return contract.GetPaymentReminderTemplate200JSONResponse(template), err
}

func (h handlers) SavePaymentReminderTemplate(ctx context.Context, request contract.SavePaymentReminderTemplateRequestObject) (contract.SavePaymentReminderTemplateResponseObject, error) {
	template, err := h.Billing.SavePaymentReminderTemplate(ctx, getActor(ctx), *request.Body)
	return contract.SavePaymentReminderTemplate200JSONResponse(template), err
}
