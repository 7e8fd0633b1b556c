package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) Login(ctx context.Context, request contract.LoginRequestObject) (contract.LoginResponseObject, error) {
	tokens, err := h.Accounts.Login(ctx, *request.Body)
	return contract.Login200JSONResponse(tokens), err
}

func (h handlers) RefreshSession(ctx context.Context, request contract.RefreshSessionRequestObject) (contract.RefreshSessionResponseObject, error) {
	tokens, err := h.Accounts.RefreshSession(ctx, request.Body.RefreshToken)
	return contract.RefreshSession200JSONResponse(tokens), err
}

func (h handlers) Logout(ctx context.Context, _ contract.LogoutRequestObject) (contract.LogoutResponseObject, error) {
	return contract.Logout204Response{}, h.Accounts.Logout(ctx, getActor(ctx))
}
