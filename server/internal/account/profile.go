package account

import (
	"context"

	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// GetProfile returns the actor's own profile.
func (s *Service) GetProfile(ctx context.Context, actor model.Actor) (contract.Profile, error) {
	return database.FindOne[contract.Profile](s.db.WithContext(ctx).Table("users").
		Select("users.*, companies.name AS company_name, companies.country").
		Joins("JOIN companies ON companies.id = users.company_id").
		Where("users.id = ?", actor.UserID), "user")
}

// UpdateProfile applies patch to the actor's own preferences.
func (s *Service) UpdateProfile(ctx context.Context, actor model.Actor, patch contract.ProfilePatch) (contract.Profile, error) {
	err := s.db.WithContext(ctx).Exec(
		"UPDATE users SET language = coalesce(?, language), overdue_email = coalesce(?, overdue_email) WHERE id = ?",
		patch.Language, patch.OverdueEmail, actor.UserID).Error
	if err != nil {
		return contract.Profile{}, err
	}
	return s.GetProfile(ctx, actor)
}

// ChangePassword replaces the actor's password and signs out every other device.
func (s *Service) ChangePassword(ctx context.Context, actor model.Actor, input contract.PasswordChangeInput) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		user, err := lockUser(tx, actor.CompanyID, actor.UserID)
		if err != nil {
			return err
		}
		if !verifyPassword(user.PasswordHash, input.CurrentPassword) {
			return apperror.Invalid("currentPassword", "wrong_password", "does not match")
		}
		passwordHash, err := HashPassword(input.Password)
		if err != nil {
			return err
		}
		if err := tx.Model(&user).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
		return revokeAccess(tx, user.ID, actor.SessionID)
	})
}
