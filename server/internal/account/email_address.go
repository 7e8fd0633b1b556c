package account

import (
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/fieldcheck"
	"zeemplan/server/internal/model"
)

// findUserByEmail returns the user who confirmed email, or else the latest to sign up or be
// invited with it.
func findUserByEmail(tx *gorm.DB, email string) (model.User, error) {
	email, _ = businessid.NormalizeEmail(email)
	var user model.User
	err := tx.Where("email = ?", email).Order("email_confirmed_at NULLS LAST, active DESC, id DESC").Take(&user).Error
	return user, err
}

// setEmail gives user the normalized email, unless it is malformed or someone has confirmed it.
func setEmail(tx *gorm.DB, user *model.User, email string) error {
	var checker fieldcheck.Checker
	checker.CheckEmail("email", &email)
	if err := checker.Err(); err != nil {
		return err
	}
	var ownerCount int64
	if err := tx.Model(&model.User{}).Where("email = ? AND email_confirmed_at IS NOT NULL", email).Count(&ownerCount).Error; err != nil {
		return err
	}
	if ownerCount > 0 {
		return newEmailInUseError()
	}
	user.Email = email
	return nil
}

func convertDuplicateEmailError(err error) error {
	if database.IsUniqueViolation(err) {
		return newEmailInUseError()
	}
	return err
}

func newEmailInUseError() error {
	return apperror.Invalid("email", "email_in_use", "already belongs to an account")
}
