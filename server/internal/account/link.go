package account

import (
	"context"
	"crypto/rand"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/fieldcheck"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// Purpose is what an e-mailed, single-use link does.
type Purpose string

// The purposes of a link.
const (
	PurposeConfirmation  Purpose = "confirmation"
	PurposeInvitation    Purpose = "invitation"
	PurposePasswordReset Purpose = "passwordReset"
)

// ErrInvalidLink reports a token that is unknown, used, replaced or expired.
var ErrInvalidLink = apperror.New(http.StatusGone, "invalid_link", "token is unknown, used or expired")

type accountToken struct {
	TokenHash []byte
	CompanyID uuid.UUID
	UserID    uuid.UUID
	Purpose   Purpose
	ExpiresAt time.Time
}

// LinkOwner is the user to whom a link was sent.
type LinkOwner struct {
	UserID      uuid.UUID
	CompanyID   uuid.UUID
	Email       string
	CompanyName string
}

// FindLinkOwner returns the owner of a valid token without using the token up.
func (s *Service) FindLinkOwner(ctx context.Context, purpose Purpose, token string) (LinkOwner, error) {
	var owner LinkOwner
	err := s.db.WithContext(ctx).Table("account_tokens").
		Select("user_id, users.company_id, users.email, companies.name AS company_name").
		Joins("JOIN users ON users.id = user_id AND users.active").
		Joins("JOIN companies ON companies.id = users.company_id").
		Where("token_hash = ? AND purpose = ? AND expires_at > ?", hashToken(token), purpose, s.clock.Now()).Take(&owner).Error
	if database.IsNotFound(err) {
		return LinkOwner{}, ErrInvalidLink
	}
	return owner, err
}

// ConfirmEmail uses up a confirmation token.
func (s *Service) ConfirmEmail(ctx context.Context, token string) error {
	return s.redeemToken(ctx, PurposeConfirmation, token, func(*model.User) {})
}

// SetPassword uses up an invitation or password-reset token and signs out every device.
func (s *Service) SetPassword(ctx context.Context, purpose Purpose, token, password string) error {
	passwordHash, err := HashPassword(password)
	if err != nil {
		return err
	}
	return s.redeemToken(ctx, purpose, token, func(user *model.User) { user.PasswordHash = &passwordHash })
}

// RequestPasswordReset e-mails a reset link, or a new invitation to a user who has no password yet.
// For an unknown or deactivated account it succeeds and sends nothing.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	var checker fieldcheck.Checker
	checkRequiredEmail(&checker, &email)
	if err := checker.Err(); err != nil {
		return err
	}
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		user, err := findUserByEmail(tx.Clauses(database.ForUpdate), email)
		switch {
		case database.IsNotFound(err):
			return nil
		case err != nil || !user.Active:
			return err
		case isInvitationOpen(user):
			return s.sendLink(tx, user, PurposeInvitation)
		default:
			return s.sendLink(tx, user, PurposePasswordReset)
		}
	})
}

// redeemToken applies change to a token's user. Any link proves that the user reads the mailbox,
// so each confirms the address.
func (s *Service) redeemToken(ctx context.Context, purpose Purpose, token string, change func(*model.User)) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) error {
		owner, err := s.FindLinkOwner(ctx, purpose, token)
		if err != nil {
			return err
		}
		user, err := lockUser(tx, owner.CompanyID, owner.UserID)
		if err != nil {
			return err
		}
		// A concurrent request may have used or revoked the token before the lock was granted.
		if _, err := s.FindLinkOwner(ctx, purpose, token); err != nil {
			return err
		}
		change(&user)
		user.EmailConfirmedAt = new(optional.GetOr(user.EmailConfirmedAt, s.clock.Now()))
		if err := database.UpdateAll(tx, &user); err != nil {
			return convertDuplicateEmailError(err)
		}
		return revokeAccess(tx, user.ID, uuid.Nil)
	})
}

// sendLink e-mails user a new link, which replaces any earlier one with the same purpose.
func (s *Service) sendLink(tx *gorm.DB, user model.User, purpose Purpose) error {
	if err := tx.Where("user_id = ? AND purpose = ?", user.ID, purpose).Delete(&accountToken{}).Error; err != nil {
		return err
	}
	token := rand.Text()
	err := tx.Create(&accountToken{
		TokenHash: hashToken(token), CompanyID: user.CompanyID, UserID: user.ID, Purpose: purpose,
		ExpiresAt: s.clock.Now().Add(linkEmails[purpose].lifetime),
	}).Error
	if err != nil {
		return err
	}
	return s.enqueueLinkEmail(tx, user, purpose, token)
}
