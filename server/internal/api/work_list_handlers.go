package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) ListOwnWork(ctx context.Context, _ contract.ListOwnWorkRequestObject) (contract.ListOwnWorkResponseObject, error) {
	assignments, err := h.Planning.ListOwnWork(ctx, getActor(ctx))
	return contract.ListOwnWork200JSONResponse(assignments), err
}

func (h handlers) ListOverdueCounts(ctx context.Context, _ contract.ListOverdueCountsRequestObject) (contract.ListOverdueCountsResponseObject, error) {
	counts, err := h.Planning.ListOverdueCounts(ctx, getActor(ctx))
	return contract.ListOverdueCounts200JSONResponse(counts), err
}

func (h handlers) ListRefusedWork(ctx context.Context, _ contract.ListRefusedWorkRequestObject) (contract.ListRefusedWorkResponseObject, error) {
	reports, err := h.Planning.ListRefusedWork(ctx, getActor(ctx))
	return contract.ListRefusedWork200JSONResponse(reports), err
}

func (h handlers) ReportRefusedWork(ctx context.Context, request contract.ReportRefusedWorkRequestObject) (contract.ReportRefusedWorkResponseObject, error) {
	return contract.ReportRefusedWork204Response{}, h.Planning.ReportRefusedWork(ctx, getActor(ctx), *request.Body)
}

func (h handlers) AcceptRefusedWork(ctx context.Context, request contract.AcceptRefusedWorkRequestObject) (contract.AcceptRefusedWorkResponseObject, error) {
	assignment, err := h.Planning.AcceptRefusedWork(ctx, getActor(ctx), request.RefusedWorkID)
	return contract.AcceptRefusedWork200JSONResponse(assignment), err
}

func (h handlers) DismissRefusedWork(ctx context.Context, request contract.DismissRefusedWorkRequestObject) (contract.DismissRefusedWorkResponseObject, error) {
	return contract.DismissRefusedWork204Response{}, h.Planning.DismissRefusedWork(ctx, getActor(ctx), request.RefusedWorkID)
}
