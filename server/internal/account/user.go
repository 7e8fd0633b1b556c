package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/textnorm"
)

// defaultCapacityMinutes is a new user's capacity from Monday to Sunday.
var defaultCapacityMinutes = []int{480, 480, 480, 480, 480, 0, 0}

// CreateUser stores user as an active user with the default capacity, and returns it with its id.
func (s *Service) CreateUser(ctx context.Context, user model.User) (model.User, error) {
	user.ID = database.NewID()
	user.Name = textnorm.CollapseSpace(user.Name)
	user.Active = true
	user.OverdueEmail = true
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if err := setEmail(tx, &user, user.Email); err != nil {
			return err
		}
		if err := tx.Create(&user).Error; err != nil {
			return convertDuplicateEmailError(err)
		}
		return storeCapacity(tx, user, defaultCapacityMinutes)
	})
	return user, err
}

// ListUsers returns the company's admins and employees.
func (s *Service) ListUsers(ctx context.Context, actor model.Actor) (contract.UserList, error) {
	users, err := database.FindAll[contract.User](s.selectUsers(ctx).Where("company_id = ?", actor.CompanyID).Order("lower(name), id"))
	return contract.UserList{Items: users}, err
}

// GetUser returns one of the company's users.
func (s *Service) GetUser(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.User, error) {
	return database.FindByID[contract.User](s.selectUsers(ctx), "user", actor.CompanyID, id)
}

// UpdateUser applies patch to a user.
func (s *Service) UpdateUser(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.UserPatch) (contract.User, error) {
	return s.changeUser(ctx, actor, id, func(tx *gorm.DB, user *model.User) error {
		user.Name = textnorm.CollapseSpace(optional.GetOr(patch.Name, user.Name))
		user.Role = optional.GetOr(patch.Role, user.Role)
		if patch.CapacityMinutes != nil {
			if err := storeCapacity(tx, *user, *patch.CapacityMinutes); err != nil {
				return err
			}
		}
		return s.correctInvitedEmail(tx, user, optional.GetOr(patch.Email, user.Email))
	})
}

// changeUser stores what change does to a user, unless it leaves the company without an admin who
// can sign in. The company's lock keeps two admins from removing each other at the same time.
func (s *Service) changeUser(ctx context.Context, actor model.Actor, id uuid.UUID, change func(*gorm.DB, *model.User) error) (contract.User, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if _, err := model.LockCompany(tx, actor.CompanyID); err != nil {
			return err
		}
		user, err := lockUser(tx, actor.CompanyID, id)
		if err != nil {
			return err
		}
		if err := change(tx, &user); err != nil {
			return err
		}
		if err := database.UpdateAll(tx, &user); err != nil {
			return convertDuplicateEmailError(err)
		}
		return checkAdminRemains(tx, actor.CompanyID)
	})
	if err != nil {
		return contract.User{}, err
	}
	return s.GetUser(ctx, actor, id)
}

func checkAdminRemains(tx *gorm.DB, companyID uuid.UUID) error {
	var adminCount int64
	err := tx.Model(&model.User{}).
		Where("company_id = ? AND role = ? AND active AND email_confirmed_at IS NOT NULL", companyID, contract.RoleAdmin).
		Count(&adminCount).Error
	if err == nil && adminCount == 0 {
		return apperror.Conflict("last_admin", "the company must keep one active admin")
	}
	return err
}

func lockUser(tx *gorm.DB, companyID, id uuid.UUID) (model.User, error) {
	return database.FindByID[model.User](tx.Clauses(database.ForUpdate), "user", companyID, id)
}

func storeCapacity(tx *gorm.DB, user model.User, minutesFromMonday []int) error {
	var capacities []model.EmployeeCapacity
	for index, minutes := range minutesFromMonday {
		capacities = append(capacities, model.EmployeeCapacity{CompanyID: user.CompanyID, UserID: user.ID, Weekday: index + 1, Minutes: minutes})
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "company_id"}, {Name: "user_id"}, {Name: "weekday"}},
		DoUpdates: clause.AssignmentColumns([]string{"minutes"}),
	}).Create(&capacities).Error
}

func (s *Service) selectUsers(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("users").Select(`id, role, name, email, active, password_hash IS NULL AS invitation_pending,
		(SELECT json_agg(minutes ORDER BY weekday) FROM employee_capacities AS capacities
			WHERE capacities.company_id = users.company_id AND user_id = users.id) AS capacity_minutes`)
}
