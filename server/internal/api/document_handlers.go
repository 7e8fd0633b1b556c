package api

import (
	"bytes"
	"context"
	"log/slog"
	"net/http"

	"zeemplan/server/internal/billing"
	"zeemplan/server/internal/contract"
)

func (h handlers) DownloadSampleInvoice(ctx context.Context, request contract.DownloadSampleInvoiceRequestObject) (contract.DownloadSampleInvoiceResponseObject, error) {
	pdf, err := h.Billing.RenderSampleInvoice(ctx, getActor(ctx), request.Params.Layout)
	return contract.DownloadSampleInvoice200ApplicationPDFResponse{Body: bytes.NewReader(pdf)}, err
}

func (h handlers) DownloadInvoiceUBL(ctx context.Context, request contract.DownloadInvoiceUBLRequestObject) (contract.DownloadInvoiceUBLResponseObject, error) {
	content, err := h.Billing.GetInvoiceUBL(ctx, getActor(ctx), request.InvoiceID)
	return contract.DownloadInvoiceUBL200ApplicationXMLResponse{Body: bytes.NewReader(content)}, err
}

func (h handlers) DownloadInvoiceArchive(ctx context.Context, request contract.DownloadInvoiceArchiveRequestObject) (contract.DownloadInvoiceArchiveResponseObject, error) {
	archive, err := h.Billing.PrepareArchive(ctx, getActor(ctx), request.Params.From, request.Params.To)
	return archiveResponse{archive}, err
}

// archiveResponse writes the ZIP file while its invoices are being read.
type archiveResponse struct{ archive billing.Archive }

func (r archiveResponse) VisitDownloadInvoiceArchiveResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/zip")
	if err := r.archive.Write(writer); err != nil {
		slog.Warn("invoice archive interrupted", "error", err)
		// Status 200 may have been sent; only a broken connection tells the client that the file is incomplete.
		panic(http.ErrAbortHandler)
	}
	return nil
}
