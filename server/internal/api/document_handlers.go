package api

import (
	"bytes"
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) DownloadSampleInvoice(ctx context.Context, request contract.DownloadSampleInvoiceRequestObject) (contract.DownloadSampleInvoiceResponseObject, error) {
	pdf, err := h.Billing.RenderSampleInvoice(ctx, getActor(ctx), request.Params.Layout)
	return contract.DownloadSampleInvoice200ApplicationPDFResponse{Body: bytes.NewReader(pdf)}, err
}
