package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) ListAbsences(ctx context.Context, request contract.ListAbsencesRequestObject) (contract.ListAbsencesResponseObject, error) {
	absences, err := h.Planning.ListAbsences(ctx, getActor(ctx), request.Params)
	return contract.ListAbsences200JSONResponse(absences), err
}

func (h handlers) GetAbsence(ctx context.Context, request contract.GetAbsenceRequestObject) (contract.GetAbsenceResponseObject, error) {
	absence, err := h.Planning.GetAbsence(ctx, getActor(ctx), request.AbsenceID)
	return contract.GetAbsence200JSONResponse(absence), err
}

func (h handlers) CreateAbsence(ctx context.Context, request contract.CreateAbsenceRequestObject) (contract.CreateAbsenceResponseObject, error) {
	absence, err := h.Planning.CreateAbsence(ctx, getActor(ctx), *request.Body)
	return contract.CreateAbsence201JSONResponse(absence), err
}

func (h handlers) UpdateAbsence(ctx context.Context, request contract.UpdateAbsenceRequestObject) (contract.UpdateAbsenceResponseObject, error) {
	absence, err := h.Planning.UpdateAbsence(ctx, getActor(ctx), request.AbsenceID, *request.Body)
	return contract.UpdateAbsence200JSONResponse(absence), err
}

func (h handlers) DeleteAbsence(ctx context.Context, request contract.DeleteAbsenceRequestObject) (contract.DeleteAbsenceResponseObject, error) {
	absence, err := h.Planning.GetAbsence(ctx, getActor(ctx), request.AbsenceID)
	if err != nil {
		return nil, err
	}
	return contract.DeleteAbsence200JSONResponse(absence), h.Planning.DeleteAbsence(ctx, getActor(ctx), request.AbsenceID)
}
