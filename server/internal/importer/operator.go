package importer

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/mail"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/outbox"
)

const helpRequestBody = `%s of %s asks for help with importing the attached file.
Replies go to %s.

Once the file follows the template, check and import it with:

  zeemplan import --admin ADMIN_EMAIL --dry-run FILE
  zeemplan import --admin ADMIN_EMAIL FILE
`

// RequestHelp e-mails a file to the provider's support address. The same file is sent once a day.
func (s *Service) RequestHelp(ctx context.Context, actor model.Actor, file File) error {
	if s.supportEmail == "" {
		return apperror.Conflict("support_not_configured", "SUPPORT_EMAIL is not set")
	}
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		admin, err := database.FindByID[model.User](tx, "user", actor.CompanyID, actor.UserID)
		if err != nil {
			return err
		}
		company, err := model.FindCompany(tx, actor.CompanyID)
		if err != nil {
			return err
		}
		_, err = outbox.Enqueue(tx, outbox.Message{
			CompanyID:        actor.CompanyID,
			DeduplicationKey: fmt.Sprintf("import-help:%s:%x", calendar.GetToday(s.clock), sha256.Sum256(file.Content)),
			Channel:          contract.ChannelEmail,
			Recipient:        s.supportEmail,
			SenderName:       company.Name,
			ReplyTo:          &admin.Email,
			Subject:          "Import help: " + company.Name,
			Body:             fmt.Sprintf(helpRequestBody, admin.Name, company.Name, admin.Email),
			Attachments:      []mail.Attachment{{FileName: file.getStoredName(), ContentType: "application/octet-stream", Content: file.Content}},
		})
		return err
	})
}

// FindAdminActor returns the actor with which an operator imports on behalf of an active admin.
// Any company can invite any address, so only a confirmed one identifies the company.
func (s *Service) FindAdminActor(ctx context.Context, email string) (model.Actor, error) {
	return database.FindOne[model.Actor](s.db.WithContext(ctx).Table("users").
		Select("users.id AS user_id, users.company_id, users.role, companies.country").
		Joins("JOIN companies ON companies.id = users.company_id").
		Where("users.email = ? AND users.role = ? AND users.active AND users.email_confirmed_at IS NOT NULL", strings.ToLower(email), contract.RoleAdmin), "active admin "+email)
}
