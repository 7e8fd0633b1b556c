package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) ListAssignments(ctx context.Context, request contract.ListAssignmentsRequestObject) (contract.ListAssignmentsResponseObject, error) {
	assignments, err := h.Planning.ListAssignments(ctx, getActor(ctx), request.Params)
	return contract.ListAssignments200JSONResponse(assignments), err
}

func (h handlers) GetAssignment(ctx context.Context, request contract.GetAssignmentRequestObject) (contract.GetAssignmentResponseObject, error) {
	assignment, err := h.Planning.GetAssignment(ctx, getActor(ctx), request.AssignmentID)
	return contract.GetAssignment200JSONResponse(assignment), err
}

func (h handlers) UpdateAssignment(ctx context.Context, request contract.UpdateAssignmentRequestObject) (contract.UpdateAssignmentResponseObject, error) {
	assignment, err := h.Planning.UpdateAssignment(ctx, getActor(ctx), request.AssignmentID, *request.Body)
	if err == nil {
		h.Announcements.QueueAfterSave(ctx, getActor(ctx), assignment.SeriesID)
	}
	return contract.UpdateAssignment200JSONResponse(assignment), err
}

func (h handlers) UpdateAssignmentLine(ctx context.Context, request contract.UpdateAssignmentLineRequestObject) (contract.UpdateAssignmentLineResponseObject, error) {
	assignment, err := h.Planning.UpdateAssignmentLine(ctx, getActor(ctx), request.AssignmentID, request.OrderID, *request.Body)
	return contract.UpdateAssignmentLine200JSONResponse(assignment), err
}

func (h handlers) DeleteAssignment(ctx context.Context, request contract.DeleteAssignmentRequestObject) (contract.DeleteAssignmentResponseObject, error) {
	assignment, err := h.Planning.GetAssignment(ctx, getActor(ctx), request.AssignmentID)
	if err != nil {
		return nil, err
	}
	return contract.DeleteAssignment200JSONResponse(assignment), h.Planning.DeleteAssignment(ctx, getActor(ctx), request.AssignmentID, request.Params)
}
