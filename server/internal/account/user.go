package account

import (
	"context"

	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/fieldcheck"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/textnorm"
)

// defaultCapacityMinutes is a new user's capacity from Monday to Sunday.
var defaultCapacityMinutes = [7]int{480, 480, 480, 480, 480, 0, 0}

// CreateUser stores user as an active user with the default capacity, and returns it with its id.
func (s *Service) CreateUser(ctx context.Context, user model.User) (model.User, error) {
	user.ID = database.NewID()
	user.Name = textnorm.CollapseSpace(user.Name)
	user.Active = true
	user.OverdueEmail = true
	var checker fieldcheck.Checker
	checker.CheckEmail("email", &user.Email)
	if err := checker.Err(); err != nil {
		return model.User{}, err
	}
	var capacities []model.EmployeeCapacity
	for index, minutes := range defaultCapacityMinutes {
		capacities = append(capacities, model.EmployeeCapacity{CompanyID: user.CompanyID, UserID: user.ID, Weekday: index + 1, Minutes: minutes})
	}
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		return tx.Create(&capacities).Error
	})
	if database.IsUniqueViolation(err) {
		return model.User{}, apperror.Invalid("email", "email_in_use", "already belongs to an account")
	}
	return user, err
}

// GetProfile returns the actor's own profile.
func (s *Service) GetProfile(ctx context.Context, actor model.Actor) (contract.Profile, error) {
	return database.FindOne[contract.Profile](s.db.WithContext(ctx).Table("users").
		Select("users.*, companies.name AS company_name, companies.country").
		Joins("JOIN companies ON companies.id = users.company_id").
		Where("users.id = ?", actor.UserID), "user")
}

// ListUsers returns the company's admins and employees.
func (s *Service) ListUsers(ctx context.Context, actor model.Actor) (contract.UserList, error) {
	users, err := database.FindAll[contract.User](s.db.WithContext(ctx).Table("users").
		Where("company_id = ?", actor.CompanyID).Order("lower(name), id"))
	return contract.UserList{Items: users}, err
}
