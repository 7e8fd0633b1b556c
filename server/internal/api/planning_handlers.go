package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) GetOccupancy(ctx context.Context, request contract.GetOccupancyRequestObject) (contract.GetOccupancyResponseObject, error) {
	occupancy, err := h.Planning.GetOccupancy(ctx, getActor(ctx), request.Params)
	return contract.GetOccupancy200JSONResponse(occupancy), err
}

func (h handlers) ListOverdueAssignments(ctx context.Context, request contract.ListOverdueAssignmentsRequestObject) (contract.ListOverdueAssignmentsResponseObject, error) {
	assignments, err := h.Planning.ListOverdueAssignments(ctx, getActor(ctx), request.Params)
	return contract.ListOverdueAssignments200JSONResponse(assignments), err
}

func (h handlers) ListReplanAssignments(ctx context.Context, request contract.ListReplanAssignmentsRequestObject) (contract.ListReplanAssignmentsResponseObject, error) {
	assignments, err := h.Planning.ListReplanAssignments(ctx, getActor(ctx), request.Params)
	return contract.ListReplanAssignments200JSONResponse(assignments), err
}

func (h handlers) DismissReplanAssignments(ctx context.Context, request contract.DismissReplanAssignmentsRequestObject) (contract.DismissReplanAssignmentsResponseObject, error) {
	return contract.DismissReplanAssignments204Response{}, h.Planning.DismissReplanAssignments(ctx, getActor(ctx), *request.Body)
}

func (h handlers) PreviewReschedule(ctx context.Context, request contract.PreviewRescheduleRequestObject) (contract.PreviewRescheduleResponseObject, error) {
	preview, err := h.Planning.PreviewReschedule(ctx, getActor(ctx), *request.Body)
	return contract.PreviewReschedule200JSONResponse(preview), err
}

func (h handlers) RescheduleAssignments(ctx context.Context, request contract.RescheduleAssignmentsRequestObject) (contract.RescheduleAssignmentsResponseObject, error) {
	reschedule, err := h.Planning.RescheduleAssignments(ctx, getActor(ctx), *request.Body)
	return contract.RescheduleAssignments200JSONResponse(reschedule), err
}

func (h handlers) UndoReschedule(ctx context.Context, request contract.UndoRescheduleRequestObject) (contract.UndoRescheduleResponseObject, error) {
	return contract.UndoReschedule204Response{}, h.Planning.UndoReschedule(ctx, getActor(ctx), *request.Body)
}

func (h handlers) ReorderRoute(ctx context.Context, request contract.ReorderRouteRequestObject) (contract.ReorderRouteResponseObject, error) {
	return contract.ReorderRoute204Response{}, h.Planning.ReorderRoute(ctx, getActor(ctx), *request.Body)
}

func (h handlers) GetPlanningStatus(ctx context.Context, _ contract.GetPlanningStatusRequestObject) (contract.GetPlanningStatusResponseObject, error) {
	status, err := h.Planning.GetPlanningStatus(ctx, getActor(ctx))
	return contract.GetPlanningStatus200JSONResponse(status), err
}
