package account

import (
	"context"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/fieldcheck"
	"zeemplan/server/internal/model"
)

const (
	maxNameLength             = 200
	unconfirmedSignUpLifetime = 30 * 24 * time.Hour
)

// SignUpInput is a new company and its owner.
type SignUpInput struct {
	CompanyName string
	Country     contract.Country
	Language    contract.Language
	Name        string
	Email       string
	Password    string
}

// SignUp creates a company with its first admin and e-mails the confirmation link. It replaces an
// unconfirmed sign-up with the same address.
func (s *Service) SignUp(ctx context.Context, input SignUpInput) error {
	if err := checkSignUp(&input); err != nil {
		return err
	}
	passwordHash, err := HashPassword(input.Password)
	if err != nil {
		return err
	}
	return s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) error {
		if err := s.deleteUnconfirmedSignUps(ctx, "email = ?", input.Email); err != nil {
			return err
		}
		company, err := s.CreateCompany(ctx, input.CompanyName, input.Country, input.Language)
		if err != nil {
			return err
		}
		// Without it, customers' replies would go to the server's sender address.
		if err := tx.Model(&company).Update("reply_to_email", input.Email).Error; err != nil {
			return err
		}
		owner, err := s.CreateUser(ctx, model.User{
			CompanyID: company.ID, Role: contract.RoleAdmin, Name: input.Name, Email: input.Email, Language: input.Language, PasswordHash: &passwordHash,
		})
		if err != nil {
			return err
		}
		return s.sendLink(tx, owner, PurposeConfirmation)
	})
}

func checkSignUp(input *SignUpInput) error {
	var checker fieldcheck.Checker
	checkName(&checker, "companyName", input.CompanyName)
	checkName(&checker, "name", input.Name)
	if !slices.Contains([]contract.Country{contract.CountryNL, contract.CountryBE}, input.Country) {
		checker.Add("country", "required", "must be NL or BE")
	}
	checkRequiredEmail(&checker, &input.Email)
	checkPassword(&checker.FieldErrors, input.Password)
	return checker.Err()
}

func checkName(checker *fieldcheck.Checker, field, name string) {
	if strings.TrimSpace(name) == "" {
		checker.Add(field, "required", "must not be blank")
	} else if length := utf8.RuneCountInString(name); length > maxNameLength {
		checker.Add(field, "too_long", "must have at most %d characters, got %d", maxNameLength, length)
	}
}

func checkRequiredEmail(checker *fieldcheck.Checker, email *string) {
	if *email == "" {
		checker.Add("email", "required", "must not be empty")
	}
	checker.CheckEmail("email", email)
}

// deleteUnconfirmedSignUps deletes the companies whose owner meets userCondition and never confirmed.
// Nobody has signed in to such a company, so it holds only what SignUp created.
func (s *Service) deleteUnconfirmedSignUps(ctx context.Context, userCondition string, argument any) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		var companyIDs []uuid.UUID
		err := tx.Model(&model.User{}).Clauses(database.ForUpdate).Where(userCondition, argument).
			Where("email_confirmed_at IS NULL AND password_hash IS NOT NULL").Pluck("company_id", &companyIDs).Error
		if err != nil || len(companyIDs) == 0 {
			return err
		}
		for _, table := range []string{"outbox", "daily_message_counts", "categories", "employee_capacities", "users"} {
			if err := tx.Exec("DELETE FROM "+table+" WHERE company_id = ANY(?)", database.UUIDArray(companyIDs)).Error; err != nil {
				return err
			}
		}
		return tx.Exec("DELETE FROM companies WHERE id = ANY(?)", database.UUIDArray(companyIDs)).Error
	})
}
