package announcement

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/collection"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/outbox"
)

// Customers get messages from 08:00 until 20:00. Schedule is the cron schedule of QueueDueMessages.
const (
	firstSendingHour = 8
	lastSendingHour  = 19
	Schedule         = "*/5 8-19 * * *"
)

var missingRecipientReasons = map[contract.Channel]string{
	contract.ChannelEmail: "no_email_address",
	contract.ChannelSMS:   "no_phone_number",
}

// QueueDueMessages queues every company's due messages. One company's failure does not stop the others.
func (s *Service) QueueDueMessages(ctx context.Context) error {
	var companyIDs []uuid.UUID
	if err := s.db.WithContext(ctx).Model(&model.Company{}).Pluck("id", &companyIDs).Error; err != nil {
		return err
	}
	today := calendar.GetToday(s.clock)
	var errs []error
	for _, companyID := range companyIDs {
		err := s.queueItems(ctx, companyID, func(tx *gorm.DB, settings companySettings) ([]dueItem, error) {
			items, err := database.FindAll[dueItem](selectDueItems(tx, settings, today))
			if err != nil {
				return nil, err
			}
			cancellations, err := takeDueCancellations(tx, companyID, today)
			return append(items, cancellations...), err
		})
		if err != nil {
			errs = append(errs, fmt.Errorf("company %s: %w", companyID, err))
		}
	}
	return errors.Join(errs...)
}

// QueueAfterSave queues the first announcements that are due for the relation of a saved series.
// "Moved" messages wait for the job, which leaves time to undo. An error is only logged: the save
// has succeeded and the job catches up.
func (s *Service) QueueAfterSave(ctx context.Context, actor model.Actor, seriesID uuid.UUID) {
	hour := s.clock.Now().In(calendar.Location).Hour()
	if !actor.IsAdmin() || hour < firstSendingHour || hour > lastSendingHour {
		return
	}
	err := s.queueItems(ctx, actor.CompanyID, func(tx *gorm.DB, settings companySettings) ([]dueItem, error) {
		return database.FindAll[dueItem](selectDueItems(tx, settings, calendar.GetToday(s.clock)).
			Where("assignments.relation_id = (SELECT relation_id FROM assignments WHERE series_id = ? LIMIT 1)", seriesID).
			Where("last_sent.announced_date IS NULL"))
	})
	if err != nil {
		slog.Error("queueing announcements failed", "seriesId", seriesID, "error", err)
	}
}

// queueItems logs the items that findItems returns and queues those that can be delivered.
func (s *Service) queueItems(ctx context.Context, companyID uuid.UUID, findItems func(*gorm.DB, companySettings) ([]dueItem, error)) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if err := lockCompanyMessages(tx, companyID); err != nil {
			return err
		}
		settings, err := findSettings(tx, companyID)
		if err != nil {
			return err
		}
		items, err := findItems(tx, settings)
		if err != nil {
			return err
		}
		return s.insertAnnouncements(tx, settings, items)
	})
}

func (s *Service) insertAnnouncements(tx *gorm.DB, settings companySettings, items []dueItem) error {
	var rows []Announcement
	var deliverableItems []dueItem
	for _, item := range items {
		item.ID, item.CompanyID = database.NewID(), settings.company.ID
		if reason := s.getSkipReason(item); reason == "" {
			deliverableItems = append(deliverableItems, item)
		} else if reason != optional.GetOr(item.LoggedSkipReason, "") {
			item.SkipReason = &reason
			rows = append(rows, item.Announcement)
		}
	}
	groups := groupByMessage(deliverableItems)
	messages := make([]outbox.Message, len(groups))
	for index, group := range groups {
		messages[index] = composeMessage(settings, group)
	}
	messageIDs, err := outbox.EnqueueAll(tx, messages)
	if err != nil {
		return err
	}
	for index, group := range groups {
		for _, item := range group {
			item.MessageID = &messageIDs[index]
			rows = append(rows, item.Announcement)
		}
	}
	if len(rows) == 0 {
		return nil
	}
	return tx.Create(&rows).Error
}

// getSkipReason returns why item cannot be delivered, or "" when it can.
func (s *Service) getSkipReason(item dueItem) string {
	if item.Recipient == nil {
		return missingRecipientReasons[item.Channel]
	}
	return s.dispatcher.GetRejectionReason(item.Channel, *item.Recipient)
}

// groupByMessage groups the items that share a relation, date, kind and channel.
func groupByMessage(items []dueItem) [][]dueItem {
	type groupKey struct {
		relationID uuid.UUID
		date       calendar.Date
		kind       contract.AnnouncementKind
		channel    contract.Channel
	}
	return collection.GroupBy(items, func(item dueItem) groupKey {
		return groupKey{item.RelationID, item.AnnouncedDate, item.Kind, item.Channel}
	})
}

func composeMessage(settings companySettings, group []dueItem) outbox.Message {
	labels := make([]string, len(group))
	for index, item := range group {
		labels[index] = item.ObjectLabel
	}
	slices.Sort(labels)
	first := group[0]
	values := placeholderValues{relationName: first.RelationName, date: first.AnnouncedDate, objectLabels: slices.Compact(labels)}
	texts := renderTexts(*getTexts(&settings.templates, first.Kind), values, settings.company.Language)
	return buildMessage(settings.company, first.Channel, *first.Recipient, texts)
}
