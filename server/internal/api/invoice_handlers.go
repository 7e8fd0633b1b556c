package api

import (
	"bytes"
	"context"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/optional"
)

func (h handlers) ListUninvoicedRelations(ctx context.Context, _ contract.ListUninvoicedRelationsRequestObject) (contract.ListUninvoicedRelationsResponseObject, error) {
	relations, err := h.Billing.ListUninvoicedRelations(ctx, getActor(ctx))
	return contract.ListUninvoicedRelations200JSONResponse(relations), err
}

func (h handlers) ListUninvoicedWork(ctx context.Context, request contract.ListUninvoicedWorkRequestObject) (contract.ListUninvoicedWorkResponseObject, error) {
	work, err := h.Billing.ListUninvoicedWork(ctx, getActor(ctx), request.Params.RelationID)
	return contract.ListUninvoicedWork200JSONResponse(work), err
}

func (h handlers) ListInvoices(ctx context.Context, request contract.ListInvoicesRequestObject) (contract.ListInvoicesResponseObject, error) {
	invoices, err := h.Billing.ListInvoices(ctx, getActor(ctx), request.Params)
	return contract.ListInvoices200JSONResponse(invoices), err
}

func (h handlers) PreviewInvoice(ctx context.Context, request contract.PreviewInvoiceRequestObject) (contract.PreviewInvoiceResponseObject, error) {
	totals, err := h.Billing.PreviewInvoice(ctx, getActor(ctx), *request.Body)
	return contract.PreviewInvoice200JSONResponse(totals), err
}

func (h handlers) CreateInvoice(ctx context.Context, request contract.CreateInvoiceRequestObject) (contract.CreateInvoiceResponseObject, error) {
	invoice, err := h.Billing.CreateInvoice(ctx, getActor(ctx), *request.Body)
	return contract.CreateInvoice201JSONResponse(invoice), err
}

func (h handlers) GetInvoice(ctx context.Context, request contract.GetInvoiceRequestObject) (contract.GetInvoiceResponseObject, error) {
	invoice, err := h.Billing.GetInvoice(ctx, getActor(ctx), request.InvoiceID)
	return contract.GetInvoice200JSONResponse(invoice), err
}

func (h handlers) UpdateInvoice(ctx context.Context, request contract.UpdateInvoiceRequestObject) (contract.UpdateInvoiceResponseObject, error) {
	invoice, err := h.Billing.UpdateInvoice(ctx, getActor(ctx), request.InvoiceID, *request.Body)
	return contract.UpdateInvoice200JSONResponse(invoice), err
}

func (h handlers) DeleteInvoice(ctx context.Context, request contract.DeleteInvoiceRequestObject) (contract.DeleteInvoiceResponseObject, error) {
	invoice, err := h.Billing.GetInvoice(ctx, getActor(ctx), request.InvoiceID)
	if err != nil {
		return nil, err
	}
	return contract.DeleteInvoice200JSONResponse(invoice), h.Billing.DeleteInvoice(ctx, getActor(ctx), request.InvoiceID)
}

func (h handlers) DownloadInvoicePDF(ctx context.Context, request contract.DownloadInvoicePDFRequestObject) (contract.DownloadInvoicePDFResponseObject, error) {
	pdf, err := h.Billing.GetInvoicePDF(ctx, getActor(ctx), request.InvoiceID)
	return contract.DownloadInvoicePDF200ApplicationPDFResponse{Body: bytes.NewReader(pdf)}, err
}

func (h handlers) IssueInvoice(ctx context.Context, request contract.IssueInvoiceRequestObject) (contract.IssueInvoiceResponseObject, error) {
	invoice, err := h.Billing.IssueInvoice(ctx, getActor(ctx), request.InvoiceID)
	return contract.IssueInvoice200JSONResponse(invoice), err
}

func (h handlers) SendInvoice(ctx context.Context, request contract.SendInvoiceRequestObject) (contract.SendInvoiceResponseObject, error) {
	invoice, err := h.Billing.SendInvoice(ctx, getActor(ctx), request.InvoiceID, *request.Body)
	return contract.SendInvoice200JSONResponse(invoice), err
}

func (h handlers) CreditInvoice(ctx context.Context, request contract.CreditInvoiceRequestObject) (contract.CreditInvoiceResponseObject, error) {
	credit, err := h.Billing.CreditInvoice(ctx, getActor(ctx), request.InvoiceID, optional.GetOr(request.Body.Rebill, false))
	return contract.CreditInvoice201JSONResponse(credit), err
}

func (h handlers) GetInvoiceEmail(ctx context.Context, request contract.GetInvoiceEmailRequestObject) (contract.GetInvoiceEmailResponseObject, error) {
	email, err := h.Billing.GetInvoiceEmail(ctx, getActor(ctx), request.InvoiceID)
	return contract.GetInvoiceEmail200JSONResponse(email), err
}

func (h handlers) RetryInvoiceDelivery(ctx context.Context, request contract.RetryInvoiceDeliveryRequestObject) (contract.RetryInvoiceDeliveryResponseObject, error) {
	invoice, err := h.Billing.RetryInvoiceDelivery(ctx, getActor(ctx), request.InvoiceID)
	return contract.RetryInvoiceDelivery200JSONResponse(invoice), err
}

func (h handlers) GetInvoiceSummary(ctx context.Context, request contract.GetInvoiceSummaryRequestObject) (contract.GetInvoiceSummaryResponseObject, error) {
	summary, err := h.Billing.GetInvoiceSummary(ctx, getActor(ctx), request.Params.RelationID)
	return contract.GetInvoiceSummary200JSONResponse(summary), err
}

func (h handlers) ListInvoiceProposals(ctx context.Context, request contract.ListInvoiceProposalsRequestObject) (contract.ListInvoiceProposalsResponseObject, error) {
	proposals, err := h.Billing.ListInvoiceProposals(ctx, getActor(ctx), request.Params)
	return contract.ListInvoiceProposals200JSONResponse(proposals), err
}

func (h handlers) CreateInvoiceBatch(ctx context.Context, request contract.CreateInvoiceBatchRequestObject) (contract.CreateInvoiceBatchResponseObject, error) {
	batch, err := h.Billing.CreateInvoiceBatch(ctx, getActor(ctx), request.Body.AssignmentIds)
	return contract.CreateInvoiceBatch202JSONResponse(batch), err
}

func (h handlers) GetInvoiceBatch(ctx context.Context, request contract.GetInvoiceBatchRequestObject) (contract.GetInvoiceBatchResponseObject, error) {
	batch, err := h.Billing.GetInvoiceBatch(ctx, getActor(ctx), request.BatchID)
	return contract.GetInvoiceBatch200JSONResponse(batch), err
}

func (h handlers) DownloadInvoiceBatchPDF(ctx context.Context, request contract.DownloadInvoiceBatchPDFRequestObject) (contract.DownloadInvoiceBatchPDFResponseObject, error) {
	pdf, err := h.Billing.GetInvoiceBatchPDF(ctx, getActor(ctx), request.BatchID)
	return contract.DownloadInvoiceBatchPDF200ApplicationPDFResponse{Body: bytes.NewReader(pdf)}, err
}
