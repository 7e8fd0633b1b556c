package billing

import (
	"cmp"
	"context"
	"regexp"
	"slices"

	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

var placeholderPattern = regexp.MustCompile(`\{\w+\}`)

// GetPaymentReminderTemplate returns the company's reminder text, or the default in its language.
func (s *Service) GetPaymentReminderTemplate(ctx context.Context, actor model.Actor) (contract.PaymentReminderTemplate, error) {
	tx := s.db.WithContext(ctx)
	company, err := model.FindCompany(tx, actor.CompanyID)
	if err != nil {
		return contract.PaymentReminderTemplate{}, err
	}
	return findReminderTemplate(tx, company)
}

// SavePaymentReminderTemplate stores the company's reminder text.
func (s *Service) SavePaymentReminderTemplate(ctx context.Context, actor model.Actor, input contract.PaymentReminderTemplateInput) (contract.PaymentReminderTemplate, error) {
	var fieldErrors apperror.FieldErrors
	checkPlaceholders(&fieldErrors, "subject", input.Subject)
	checkPlaceholders(&fieldErrors, "body", input.Body)
	if err := fieldErrors.Err(); err != nil {
		return contract.PaymentReminderTemplate{}, err
	}
	// lead_days applies to announcements only, but the column requires a value.
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO message_templates (id, company_id, kind, channel, subject, body, lead_days)
		VALUES (?, ?, 'paymentReminder', 'email', ?, ?, 1)
		ON CONFLICT (company_id, kind, channel) DO UPDATE SET subject = excluded.subject, body = excluded.body`,
		database.NewID(), actor.CompanyID, input.Subject, input.Body).Error
	if err != nil {
		return contract.PaymentReminderTemplate{}, err
	}
	return s.GetPaymentReminderTemplate(ctx, actor)
}

func findReminderTemplate(tx *gorm.DB, company model.Company) (contract.PaymentReminderTemplate, error) {
	var stored contract.PaymentReminderTemplateInput
	err := tx.Raw("SELECT subject, body FROM message_templates WHERE company_id = ? AND kind = 'paymentReminder' AND channel = 'email'",
		company.ID).Scan(&stored).Error
	text := reminderTextByLanguage[company.Language]
	return contract.PaymentReminderTemplate{
		Subject:        cmp.Or(stored.Subject, text.subject),
		Body:           cmp.Or(stored.Body, text.body),
		DefaultSubject: text.subject,
		DefaultBody:    text.body,
		StatutoryText:  text.statutory,
		Placeholders:   listReminderPlaceholders(),
	}, err
}

func checkPlaceholders(fieldErrors *apperror.FieldErrors, field, text string) {
	knownNames := listReminderPlaceholders()
	for _, name := range placeholderPattern.FindAllString(text, -1) {
		if !slices.Contains(knownNames, name) {
			fieldErrors.Add(field, "unknown_placeholder", "must use only the placeholders %v, got %s", knownNames, name)
			return
		}
	}
}
