package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) CreateSeries(ctx context.Context, request contract.CreateSeriesRequestObject) (contract.CreateSeriesResponseObject, error) {
	series, err := h.Planning.CreateSeries(ctx, getActor(ctx), *request.Body)
	return contract.CreateSeries201JSONResponse(series), err
}

func (h handlers) GetSeries(ctx context.Context, request contract.GetSeriesRequestObject) (contract.GetSeriesResponseObject, error) {
	series, err := h.Planning.GetSeries(ctx, getActor(ctx), request.SeriesID)
	return contract.GetSeries200JSONResponse(series), err
}

func (h handlers) PreviewSeries(_ context.Context, request contract.PreviewSeriesRequestObject) (contract.PreviewSeriesResponseObject, error) {
	preview, err := h.Planning.PreviewSeries(*request.Body)
	return contract.PreviewSeries200JSONResponse(preview), err
}
