package api

import (
	"context"
	"net/http"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
)

func (h handlers) GetHealth(ctx context.Context, _ contract.GetHealthRequestObject) (contract.GetHealthResponseObject, error) {
	if err := h.Database.Ping(ctx); err != nil {
		return nil, apperror.New(http.StatusServiceUnavailable, "database_unavailable", "PostgreSQL does not answer")
	}
	return contract.GetHealth200JSONResponse{Status: "ok"}, nil
}
