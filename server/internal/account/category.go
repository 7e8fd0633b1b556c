package account

import (
	"context"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// ListCategories returns the categories that are not archived.
func (s *Service) ListCategories(ctx context.Context, actor model.Actor) (contract.CategoryList, error) {
	categories, err := database.FindAll[contract.Category](s.db.WithContext(ctx).Table("categories").
		Where("company_id = ? AND NOT archived", actor.CompanyID).Order("lower(name)"))
	return contract.CategoryList{Items: categories}, err
}
