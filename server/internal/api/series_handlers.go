package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) CreateSeries(ctx context.Context, request contract.CreateSeriesRequestObject) (contract.CreateSeriesResponseObject, error) {
	series, err := h.Planning.CreateSeries(ctx, getActor(ctx), *request.Body)
	if err == nil {
		h.Announcements.QueueAfterSave(ctx, getActor(ctx), series.ID)
	}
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

func (h handlers) ListSeries(ctx context.Context, request contract.ListSeriesRequestObject) (contract.ListSeriesResponseObject, error) {
	list, err := h.Planning.ListSeries(ctx, getActor(ctx), request.Params.RelationID)
	return contract.ListSeries200JSONResponse(list), err
}

func (h handlers) UpdateSeries(ctx context.Context, request contract.UpdateSeriesRequestObject) (contract.UpdateSeriesResponseObject, error) {
	series, err := h.Planning.UpdateSeries(ctx, getActor(ctx), request.SeriesID, *request.Body)
	if err == nil {
		h.Announcements.QueueAfterSave(ctx, getActor(ctx), request.SeriesID)
	}
	return contract.UpdateSeries200JSONResponse(series), err
}

func (h handlers) PreviewSeriesUpdate(ctx context.Context, request contract.PreviewSeriesUpdateRequestObject) (contract.PreviewSeriesUpdateResponseObject, error) {
	preview, err := h.Planning.PreviewSeriesUpdate(ctx, getActor(ctx), request.SeriesID, *request.Body)
	return contract.PreviewSeriesUpdate200JSONResponse(preview), err
}

func (h handlers) DeleteSeries(ctx context.Context, request contract.DeleteSeriesRequestObject) (contract.DeleteSeriesResponseObject, error) {
	series, err := h.Planning.GetSeries(ctx, getActor(ctx), request.SeriesID)
	if err != nil {
		return nil, err
	}
	return contract.DeleteSeries200JSONResponse(series), h.Planning.DeleteSeries(ctx, getActor(ctx), request.SeriesID, request.Params)
}
