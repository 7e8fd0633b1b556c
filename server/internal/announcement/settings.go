package announcement

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

var kinds = []contract.AnnouncementKind{
	contract.AnnouncementKindAnnouncement, contract.AnnouncementKindMoved, contract.AnnouncementKindCancelled,
}

type messageTemplate struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	Kind      contract.AnnouncementKind
	Channel   contract.Channel
	Subject   *string
	Body      string
	LeadDays  int
}

// companySettings is a company with its effective lead days and templates.
type companySettings struct {
	company   model.Company
	leadDays  int
	templates contract.MessageTemplates
}

// GetSettings returns the message settings of the actor's company.
func (s *Service) GetSettings(ctx context.Context, actor model.Actor) (contract.MessageSettings, error) {
	settings, err := findSettings(s.db.WithContext(ctx), actor.CompanyID)
	return contract.MessageSettings{
		AnnounceEmail:    settings.company.AnnounceEmail,
		AnnounceSMS:      settings.company.AnnounceSMS,
		LeadDays:         settings.leadDays,
		Templates:        settings.templates,
		DefaultTemplates: getDefaultTemplates(settings.company),
		SMSConfigured:    s.dispatcher.IsSMSConfigured(),
	}, err
}

// UpdateSettings replaces the message settings of the actor's company.
func (s *Service) UpdateSettings(ctx context.Context, actor model.Actor, input contract.MessageSettingsInput) (contract.MessageSettings, error) {
	var fieldErrors apperror.FieldErrors
	for _, kind := range kinds {
		for _, channel := range []contract.Channel{contract.ChannelEmail, contract.ChannelSMS} {
			checkTexts(&fieldErrors, "templates."+string(kind), *getTexts(&input.Templates, kind), channel)
		}
	}
	if err := fieldErrors.Err(); err != nil {
		return contract.MessageSettings{}, err
	}
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		company, err := model.LockCompany(tx, actor.CompanyID)
		if err != nil {
			return err
		}
		if err := replaceTemplates(tx, company, input); err != nil {
			return err
		}
		return tx.Model(&company).Updates(map[string]any{"announce_email": input.AnnounceEmail, "announce_sms": input.AnnounceSMS}).Error
	})
	if err != nil {
		return contract.MessageSettings{}, err
	}
	return s.GetSettings(ctx, actor)
}

// replaceTemplates stores only what differs from the defaults, so that unedited texts follow the
// company's name and language.
func replaceTemplates(tx *gorm.DB, company model.Company, input contract.MessageSettingsInput) error {
	if err := tx.Where("company_id = ? AND kind IN ?", company.ID, kinds).Delete(&messageTemplate{}).Error; err != nil {
		return err
	}
	defaults := getDefaultTemplates(company)
	var rows []messageTemplate
	for _, kind := range kinds {
		texts := getTexts(&input.Templates, kind)
		hasCustomLeadDays := kind == contract.AnnouncementKindAnnouncement && input.LeadDays != defaultLeadDays
		if *texts == *getTexts(&defaults, kind) && !hasCustomLeadDays {
			continue
		}
		rows = append(rows,
			messageTemplate{database.NewID(), company.ID, kind, contract.ChannelEmail, &texts.EmailSubject, texts.EmailBody, input.LeadDays},
			messageTemplate{database.NewID(), company.ID, kind, contract.ChannelSMS, nil, texts.SMSBody, input.LeadDays})
	}
	if len(rows) == 0 {
		return nil
	}
	return tx.Create(&rows).Error
}

func findSettings(tx *gorm.DB, companyID uuid.UUID) (companySettings, error) {
	company, err := model.FindCompany(tx, companyID)
	if err != nil {
		return companySettings{}, err
	}
	settings := companySettings{company: company, leadDays: defaultLeadDays, templates: getDefaultTemplates(company)}
	rows, err := database.FindAll[messageTemplate](tx.Where("company_id = ? AND kind IN ?", companyID, kinds))
	for _, row := range rows {
		settings.leadDays = row.LeadDays
		texts := getTexts(&settings.templates, row.Kind)
		if row.Channel == contract.ChannelSMS {
			texts.SMSBody = row.Body
		} else {
			texts.EmailSubject, texts.EmailBody = optional.GetOr(row.Subject, ""), row.Body
		}
	}
	return settings, err
}

func getTexts(templates *contract.MessageTemplates, kind contract.AnnouncementKind) *contract.MessageTexts {
	switch kind {
	case contract.AnnouncementKindMoved:
		return &templates.Moved
	case contract.AnnouncementKindCancelled:
		return &templates.Cancelled
	default:
		return &templates.Announcement
	}
}
