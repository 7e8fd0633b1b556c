package relation

import (
	"context"

	"github.com/google/uuid"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

type visitSortKey struct {
	Date calendar.Date
	ID   uuid.UUID
}

// ListObjectVisits returns one page of an object's finished, skipped and overdue assignments, latest first.
func (s *Service) ListObjectVisits(ctx context.Context, actor model.Actor, objectID uuid.UUID, params contract.ListObjectVisitsParams) (contract.ObjectVisitList, error) {
	tx := s.db.WithContext(ctx)
	object, err := database.FindByID[model.Object](tx, "object", actor.CompanyID, objectID)
	if err != nil {
		return contract.ObjectVisitList{}, err
	}
	query := tx.Table("assignments").
		Select(`assignments.id AS assignment_id, date, status, users.name AS employee_name,
			coalesce(skip_reason, completion_note) AS remark,
			(SELECT coalesce(sum(net_cents), 0) FROM assignment_lines WHERE assignment_id = assignments.id AND billable) AS net_cents`).
		Joins("JOIN users ON users.id = assignments.employee_id").
		Where("relation_id = ? AND object_id = ?", object.RelationID, object.ID).
		Where("date < ? OR status NOT IN ?", calendar.GetToday(s.clock), model.UnfinishedStatuses).
		Order("date DESC, assignments.id DESC")
	if params.Cursor != nil {
		key, err := database.DecodeCursor[visitSortKey](*params.Cursor)
		if err != nil {
			return contract.ObjectVisitList{}, err
		}
		query = query.Where("(date, assignments.id) < (?, ?)", key.Date, key.ID)
	}
	visits, nextCursor, err := database.FindPage(query, optional.GetOr(params.Limit, defaultPageSize),
		func(visit contract.ObjectVisit) visitSortKey { return visitSortKey{visit.Date, visit.AssignmentID} })
	return contract.ObjectVisitList{Items: visits, NextCursor: nextCursor}, err
}
