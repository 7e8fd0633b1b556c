package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/textnorm"
)

// ListCategories returns the categories that are not archived.
func (s *Service) ListCategories(ctx context.Context, actor model.Actor) (contract.CategoryList, error) {
	categories, err := database.FindAll[contract.Category](s.selectCategories(ctx, actor).Order("lower(name)"))
	return contract.CategoryList{Items: categories}, err
}

// GetCategory returns one category that is not archived.
func (s *Service) GetCategory(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Category, error) {
	return database.FindOne[contract.Category](s.selectCategories(ctx, actor).Where("id = ?", id), "category")
}

// CreateCategory adds a category with a name that no other has.
func (s *Service) CreateCategory(ctx context.Context, actor model.Actor, input contract.CategoryInput) (contract.Category, error) {
	category := model.Category{ID: database.NewID(), CompanyID: actor.CompanyID, Name: textnorm.CollapseSpace(input.Name)}
	err := s.db.WithContext(ctx).Create(&category).Error
	return contract.Category{ID: category.ID, Name: category.Name}, convertDuplicateNameError(err)
}

// RenameCategory changes a category's name, on past work too.
func (s *Service) RenameCategory(ctx context.Context, actor model.Actor, id uuid.UUID, input contract.CategoryInput) (contract.Category, error) {
	err := s.db.WithContext(ctx).Model(&model.Category{}).Where("company_id = ? AND id = ? AND NOT archived", actor.CompanyID, id).
		Update("name", textnorm.CollapseSpace(input.Name)).Error
	if err != nil {
		return contract.Category{}, convertDuplicateNameError(err)
	}
	return s.GetCategory(ctx, actor, id)
}

// DeleteCategory takes a category off its orders and their unfinished work. It then deletes the
// category, or archives it when finished work or an invoice refers to it.
func (s *Service) DeleteCategory(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		category, err := database.FindByID[model.Category](tx.Clauses(database.ForUpdate).Where("NOT archived"), "category", actor.CompanyID, id)
		if err != nil {
			return err
		}
		if err := detachCategory(tx, category); err != nil {
			return err
		}
		deletion := tx.
			Where("NOT EXISTS (SELECT FROM assignment_lines WHERE category_id = categories.id)").
			Where("NOT EXISTS (SELECT FROM invoice_lines WHERE category_id = categories.id)").
			Delete(&category)
		if deletion.Error != nil || deletion.RowsAffected == 1 {
			return deletion.Error
		}
		return tx.Model(&category).Update("archived", true).Error
	})
}

// detachCategory finds the unfinished lines through their orders, whose category they copy.
func detachCategory(tx *gorm.DB, category model.Category) error {
	var orderIDs []uuid.UUID
	err := tx.Raw("UPDATE orders SET category_id = NULL WHERE company_id = ? AND category_id = ? RETURNING id", category.CompanyID, category.ID).
		Scan(&orderIDs).Error
	if err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE assignment_lines SET category_id = NULL FROM assignments
		WHERE assignments.id = assignment_id AND done_at IS NULL AND order_id = ANY(?)`, database.UUIDArray(orderIDs)).Error
}

func (s *Service) selectCategories(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.db.WithContext(ctx).Table("categories").
		Select("id, name, coalesce(order_count, 0) AS order_count").
		Joins(`LEFT JOIN (SELECT category_id, count(*) AS order_count FROM orders WHERE company_id = ? AND NOT archived GROUP BY category_id)
			AS order_counts ON category_id = id`, actor.CompanyID).
		Where("company_id = ? AND NOT archived", actor.CompanyID)
}

func convertDuplicateNameError(err error) error {
	if database.IsUniqueViolation(err) {
		return apperror.Invalid("name", "name_in_use", "is the name of another category")
	}
	return err
}
