package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

// InviteUser adds a user, who can be planned at once, and e-mails the invitation.
func (s *Service) InviteUser(ctx context.Context, actor model.Actor, input contract.UserInput) (contract.User, error) {
	var user model.User
	err := s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) error {
		company, err := model.LockCompany(tx, actor.CompanyID)
		if err != nil {
			return err
		}
		user, err = s.CreateUser(ctx, model.User{CompanyID: company.ID, Role: input.Role, Name: input.Name, Email: input.Email, Language: company.Language})
		if err != nil {
			return err
		}
		if input.CapacityMinutes != nil {
			if err := storeCapacity(tx, user, *input.CapacityMinutes); err != nil {
				return err
			}
		}
		return s.sendLink(tx, user, PurposeInvitation)
	})
	if err != nil {
		return contract.User{}, err
	}
	return s.GetUser(ctx, actor, user.ID)
}

// ResendInvitation e-mails a new invitation, which replaces the previous one.
func (s *Service) ResendInvitation(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		user, err := lockUser(tx, actor.CompanyID, id)
		if err != nil {
			return err
		}
		if !isInvitationOpen(user) {
			return apperror.Conflict("invitation_closed", "user is deactivated or has accepted the invitation")
		}
		return s.sendLink(tx, user, PurposeInvitation)
	})
}

// correctInvitedEmail moves an open invitation to email, if that differs from the user's address.
func (s *Service) correctInvitedEmail(tx *gorm.DB, user *model.User, email string) error {
	if normalized, _ := businessid.NormalizeEmail(email); normalized == user.Email {
		return nil
	}
	if !isInvitationOpen(*user) {
		return apperror.Conflict("invitation_closed", "email can change only while the invitation is pending")
	}
	if err := setEmail(tx, user, email); err != nil {
		return err
	}
	return s.sendLink(tx, *user, PurposeInvitation)
}

func isInvitationOpen(user model.User) bool { return user.Active && user.PasswordHash == nil }
