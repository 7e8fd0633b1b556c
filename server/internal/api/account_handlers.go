package api

import (
	"context"

	"zeemplan/server/internal/account"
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

func (h handlers) ListCategories(ctx context.Context, _ contract.ListCategoriesRequestObject) (contract.ListCategoriesResponseObject, error) {
	categories, err := h.Accounts.ListCategories(ctx, getActor(ctx))
	return contract.ListCategories200JSONResponse(categories), err
}

func (h handlers) GetCategory(ctx context.Context, request contract.GetCategoryRequestObject) (contract.GetCategoryResponseObject, error) {
	category, err := h.Accounts.GetCategory(ctx, getActor(ctx), request.CategoryID)
	return contract.GetCategory200JSONResponse(category), err
}

func (h handlers) CreateCategory(ctx context.Context, request contract.CreateCategoryRequestObject) (contract.CreateCategoryResponseObject, error) {
	category, err := h.Accounts.CreateCategory(ctx, getActor(ctx), *request.Body)
	return contract.CreateCategory201JSONResponse(category), err
}

func (h handlers) RenameCategory(ctx context.Context, request contract.RenameCategoryRequestObject) (contract.RenameCategoryResponseObject, error) {
	category, err := h.Accounts.RenameCategory(ctx, getActor(ctx), request.CategoryID, *request.Body)
	return contract.RenameCategory200JSONResponse(category), err
}

func (h handlers) DeleteCategory(ctx context.Context, request contract.DeleteCategoryRequestObject) (contract.DeleteCategoryResponseObject, error) {
	category, err := h.Accounts.GetCategory(ctx, getActor(ctx), request.CategoryID)
	if err != nil {
		return nil, err
	}
	return contract.DeleteCategory200JSONResponse(category), h.Accounts.DeleteCategory(ctx, getActor(ctx), request.CategoryID)
}

func (h handlers) UpdateProfile(ctx context.Context, request contract.UpdateProfileRequestObject) (contract.UpdateProfileResponseObject, error) {
	profile, err := h.Accounts.UpdateProfile(ctx, getActor(ctx), *request.Body)
	return contract.UpdateProfile200JSONResponse(profile), err
}

func (h handlers) ChangePassword(ctx context.Context, request contract.ChangePasswordRequestObject) (contract.ChangePasswordResponseObject, error) {
	return contract.ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getActor(ctx), *request.Body)
}

func (h handlers) GetLogo(ctx context.Context, _ contract.GetLogoRequestObject) (contract.GetLogoResponseObject, error) {
	logo, err := h.Accounts.GetLogo(ctx, getActor(ctx))
	return contract.GetLogo200JSONResponse(logo), err
}

func (h handlers) UploadLogo(ctx context.Context, request contract.UploadLogoRequestObject) (contract.UploadLogoResponseObject, error) {
	file, err := readUploadedFile(request.Body, account.MaxLogoByteCount)
	if err != nil {
		return nil, err
	}
	logo, err := h.Accounts.SetLogo(ctx, getActor(ctx), file.content)
	return contract.UploadLogo200JSONResponse(logo), err
}

func (h handlers) DeleteLogo(ctx context.Context, _ contract.DeleteLogoRequestObject) (contract.DeleteLogoResponseObject, error) {
	return contract.DeleteLogo204Response{}, h.Accounts.DeleteLogo(ctx, getActor(ctx))
}
