package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) ListUsers(ctx context.Context, _ contract.ListUsersRequestObject) (contract.ListUsersResponseObject, error) {
	users, err := h.Accounts.ListUsers(ctx, getActor(ctx))
	return contract.ListUsers200JSONResponse(users), err
}

func (h handlers) InviteUser(ctx context.Context, request contract.InviteUserRequestObject) (contract.InviteUserResponseObject, error) {
	user, err := h.Accounts.InviteUser(ctx, getActor(ctx), *request.Body)
	return contract.InviteUser201JSONResponse(user), err
}

func (h handlers) GetUser(ctx context.Context, request contract.GetUserRequestObject) (contract.GetUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getActor(ctx), request.UserID)
	return contract.GetUser200JSONResponse(user), err
}

func (h handlers) UpdateUser(ctx context.Context, request contract.UpdateUserRequestObject) (contract.UpdateUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, getActor(ctx), request.UserID, *request.Body)
	return contract.UpdateUser200JSONResponse(user), err
}

func (h handlers) ResendInvitation(ctx context.Context, request contract.ResendInvitationRequestObject) (contract.ResendInvitationResponseObject, error) {
	return contract.ResendInvitation204Response{}, h.Accounts.ResendInvitation(ctx, getActor(ctx), request.UserID)
}

func (h handlers) GetOpenWork(ctx context.Context, request contract.GetOpenWorkRequestObject) (contract.GetOpenWorkResponseObject, error) {
	openWork, err := h.Accounts.GetOpenWork(ctx, getActor(ctx), request.UserID)
	return contract.GetOpenWork200JSONResponse(openWork), err
}

func (h handlers) DeactivateUser(ctx context.Context, request contract.DeactivateUserRequestObject) (contract.DeactivateUserResponseObject, error) {
	user, err := h.Accounts.DeactivateUser(ctx, getActor(ctx), request.UserID, request.Body.SuccessorID)
	return contract.DeactivateUser200JSONResponse(user), err
}

func (h handlers) ReactivateUser(ctx context.Context, request contract.ReactivateUserRequestObject) (contract.ReactivateUserResponseObject, error) {
	user, err := h.Accounts.ReactivateUser(ctx, getActor(ctx), request.UserID)
	return contract.ReactivateUser200JSONResponse(user), err
}
