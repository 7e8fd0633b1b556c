package announcement

import (
	"context"

	"github.com/google/uuid"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const (
	defaultPageSize = 50
	statusColumn    = "coalesce(outbox.status, 'skipped')"
)

// ListAnnouncements returns one page of the message log, newest first.
func (s *Service) ListAnnouncements(ctx context.Context, actor model.Actor, params contract.ListAnnouncementsParams) (contract.AnnouncementList, error) {
	query := s.db.WithContext(ctx).Table("announcements").
		Select(`announcements.id, assignment_id, relation_id, relations.name AS relation_name, object_label,
			announced_date AS date, announcements.kind, announcements.channel, announcements.created_at,
			recipient AS "to", nullif(subject, '') AS subject, body, `+statusColumn+` AS status,
			coalesce(skip_reason, error) AS error, coalesce(attempt_count, 0) AS attempt_count, sent_at,
			(SELECT count(*) > 0 FROM failed_announcements WHERE id = announcements.id AND announced_date >= ?) AS retryable`,
			calendar.GetToday(s.clock)).
		Joins("JOIN relations ON relations.id = relation_id").
		Joins("LEFT JOIN outbox ON outbox.id = message_id").
		Where("announcements.company_id = ?", actor.CompanyID).
		Order("announcements.id DESC")
	if params.AssignmentID != nil {
		query = query.Where("assignment_id = ?", *params.AssignmentID)
	}
	if params.RelationID != nil {
		query = query.Where("relation_id = ?", *params.RelationID)
	}
	if params.Status != nil {
		query = query.Where(statusColumn+" = ?", *params.Status)
	}
	if params.Cursor != nil {
		lastID, err := database.DecodeCursor[uuid.UUID](*params.Cursor)
		if err != nil {
			return contract.AnnouncementList{}, err
		}
		query = query.Where("announcements.id < ?", lastID)
	}
	items, nextCursor, err := database.FindPage(query, optional.GetOr(params.Limit, defaultPageSize),
		func(item contract.Announcement) uuid.UUID { return item.ID })
	return contract.AnnouncementList{Items: items, NextCursor: nextCursor}, err
}
