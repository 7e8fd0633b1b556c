package announcement

import (
	"context"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/outbox"
	"zeemplan/server/internal/sms"
)

const exampleRelationName = "Fam. Jansen"

var exampleObjectLabels = map[contract.Language]string{contract.LanguageNL: "Woning", contract.LanguageEN: "House"}

// PreviewMessage fills texts with example values.
func (s *Service) PreviewMessage(ctx context.Context, actor model.Actor, texts contract.MessageTexts) (contract.MessagePreview, error) {
	settings, err := findSettings(s.db.WithContext(ctx), actor.CompanyID)
	if err != nil {
		return contract.MessagePreview{}, err
	}
	rendered := s.renderExample(settings, texts)
	size := sms.MeasureText(rendered.SMSBody)
	return contract.MessagePreview{
		Texts:                rendered,
		UnknownPlaceholders:  listUnknownPlaceholders(texts.EmailSubject, texts.EmailBody, texts.SMSBody),
		SMSLength:            size.UnitCount,
		SMSPartCount:         size.PartCount,
		SMSUnicodeCharacters: size.UnicodeCharacters,
	}, nil
}

// SendTestMessage queues the preview for the actor's e-mail address, or for input.Phone.
func (s *Service) SendTestMessage(ctx context.Context, actor model.Actor, input contract.TestMessageInput) error {
	var fieldErrors apperror.FieldErrors
	checkTexts(&fieldErrors, "texts", input.Texts, input.Channel)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	recipient, err := s.findTestRecipient(ctx, actor, input)
	if err != nil {
		return err
	}
	if err := s.dispatcher.CheckDailyLimit(ctx, actor.CompanyID, input.Channel); err != nil {
		return err
	}
	tx := s.db.WithContext(ctx)
	settings, err := findSettings(tx, actor.CompanyID)
	if err != nil {
		return err
	}
	_, err = outbox.Enqueue(tx, buildMessage(settings.company, input.Channel, recipient, s.renderExample(settings, input.Texts)))
	return err
}

func (s *Service) findTestRecipient(ctx context.Context, actor model.Actor, input contract.TestMessageInput) (string, error) {
	if input.Channel == contract.ChannelEmail {
		user, err := database.FindByID[model.User](s.db.WithContext(ctx), "user", actor.CompanyID, actor.UserID)
		return user.Email, err
	}
	phone, isValid := businessid.NormalizePhone(optional.GetOr(input.Phone, ""), string(actor.Country))
	if !isValid {
		return "", apperror.Invalid("phone", "invalid_phone", "must be a phone number")
	}
	if reason := s.dispatcher.GetRejectionReason(input.Channel, phone); reason != "" {
		return "", apperror.Invalid("phone", reason, "cannot receive an SMS: %s", reason)
	}
	return phone, nil
}

func (s *Service) renderExample(settings companySettings, texts contract.MessageTexts) contract.MessageTexts {
	language := settings.company.Language
	return renderTexts(texts, placeholderValues{
		relationName: exampleRelationName,
		date:         calendar.GetToday(s.clock).AddDays(settings.leadDays),
		objectLabels: []string{exampleObjectLabels[language]},
	}, language)
}
