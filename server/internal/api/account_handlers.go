package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) GetProfile(ctx context.Context, _ contract.GetProfileRequestObject) (contract.GetProfileResponseObject, error) {
	profile, err := h.Accounts.GetProfile(ctx, getActor(ctx))
	return contract.GetProfile200JSONResponse(profile), err
}

func (h handlers) GetCompany(ctx context.Context, _ contract.GetCompanyRequestObject) (contract.GetCompanyResponseObject, error) {
	company, err := h.Accounts.GetCompany(ctx, getActor(ctx))
	return contract.GetCompany200JSONResponse(company), err
}

func (h handlers) UpdateCompany(ctx context.Context, request contract.UpdateCompanyRequestObject) (contract.UpdateCompanyResponseObject, error) {
	company, err := h.Accounts.UpdateCompany(ctx, getActor(ctx), *request.Body)
	return contract.UpdateCompany200JSONResponse(company), err
}

func (h handlers) ListUsers(ctx context.Context, _ contract.ListUsersRequestObject) (contract.ListUsersResponseObject, error) {
	users, err := h.Accounts.ListUsers(ctx, getActor(ctx))
	return contract.ListUsers200JSONResponse(users), err
}

func (h handlers) ListCategories(ctx context.Context, _ contract.ListCategoriesRequestObject) (contract.ListCategoriesResponseObject, error) {
	categories, err := h.Accounts.ListCategories(ctx, getActor(ctx))
	return contract.ListCategories200JSONResponse(categories), err
}
