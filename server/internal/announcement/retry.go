package announcement

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/outbox"
)

// RetryAnnouncement replaces a failed message by a new one, composed from the current template and
// contact details, for all the announcements that share it.
func (s *Service) RetryAnnouncement(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) error {
		if err := lockCompanyMessages(tx, actor.CompanyID); err != nil {
			return err
		}
		items, err := s.findRetryableItems(tx, actor, id)
		if err != nil {
			return err
		}
		if reason := s.getSkipReason(items[0]); reason != "" {
			return apperror.Conflict(reason, "announcement %s cannot be delivered: %s", id, reason)
		}
		if err := s.dispatcher.CheckDailyLimit(ctx, actor.CompanyID, items[0].Channel); err != nil {
			return err
		}
		settings, err := findSettings(tx, actor.CompanyID)
		if err != nil {
			return err
		}
		messageID, err := outbox.Enqueue(tx, composeMessage(settings, items))
		if err != nil {
			return err
		}
		ids := make(database.UUIDArray, len(items))
		for index, item := range items {
			ids[index] = item.ID
		}
		return tx.Model(&Announcement{}).Where("id = ANY(?)", ids).Update("message_id", messageID).Error
	})
}

// findRetryableItems returns at least one item, or an error.
func (s *Service) findRetryableItems(tx *gorm.DB, actor model.Actor, id uuid.UUID) ([]dueItem, error) {
	announcement, err := database.FindByID[Announcement](tx, "announcement", actor.CompanyID, id)
	if err != nil {
		return nil, err
	}
	items, err := database.FindAll[dueItem](tx.Table("failed_announcements AS failed").
		Select("failed.*, relations.name AS relation_name, channels.recipient").
		Joins("JOIN relations ON relations.id = failed.relation_id"+enabledChannelsJoin).
		Where("channels.channel = failed.channel AND message_id = ? AND announced_date >= ?", announcement.MessageID, calendar.GetToday(s.clock)))
	if err == nil && len(items) == 0 {
		return nil, apperror.Conflict("not_retryable", "announcement %s has not failed, no longer applies, or its channel is off", id)
	}
	return items, err
}
