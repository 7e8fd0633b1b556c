package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) GetStatistics(ctx context.Context, request contract.GetStatisticsRequestObject) (contract.GetStatisticsResponseObject, error) {
	statistics, err := h.Statistics.GetStatistics(ctx, getActor(ctx), request.Params)
	return contract.GetStatistics200JSONResponse(statistics), err
}
