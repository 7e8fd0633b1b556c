package api

import (
	"bytes"
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) GetAccountingSummary(ctx context.Context, request contract.GetAccountingSummaryRequestObject) (contract.GetAccountingSummaryResponseObject, error) {
	summary, err := h.Journal.GetSummary(ctx, getActor(ctx), request.Params.From, request.Params.To)
	return contract.GetAccountingSummary200JSONResponse(summary), err
}

func (h handlers) DownloadJournal(ctx context.Context, request contract.DownloadJournalRequestObject) (contract.DownloadJournalResponseObject, error) {
	content, err := h.Journal.ExportCSV(ctx, getActor(ctx), request.Params.From, request.Params.To)
	return contract.DownloadJournal200TextCSVResponse{Body: bytes.NewReader(content)}, err
}

func (h handlers) GetLedgerCodes(ctx context.Context, _ contract.GetLedgerCodesRequestObject) (contract.GetLedgerCodesResponseObject, error) {
	codes, err := h.Journal.GetLedgerCodes(ctx, getActor(ctx))
	return contract.GetLedgerCodes200JSONResponse(codes), err
}

func (h handlers) SaveLedgerCodes(ctx context.Context, request contract.SaveLedgerCodesRequestObject) (contract.SaveLedgerCodesResponseObject, error) {
	codes, err := h.Journal.SaveLedgerCodes(ctx, getActor(ctx), *request.Body)
	return contract.SaveLedgerCodes200JSONResponse(codes), err
}
