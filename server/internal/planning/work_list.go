package planning

import (
	"context"
	"time"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

const (
	workListDayCount = 14
	// maxEarlierWorkCount keeps the work list small enough for a phone to store as one value.
	maxEarlierWorkCount = 500
)

// ListOwnWork returns everything that the actor's phone needs offline, in route order. Work from
// before this week is included while it is overdue, and for a day after it was closed, for Undo.
func (s *Service) ListOwnWork(ctx context.Context, actor model.Actor) (contract.AssignmentList, error) {
	weekStart := calendar.GetToday(s.clock).StartOfWeek()
	closedSince := s.clock.Now().Add(-24 * time.Hour)
	earlierIDs := s.db.WithContext(ctx).Table("assignments").Select("id").
		Where("company_id = ? AND employee_id = ? AND date < ?", actor.CompanyID, actor.UserID, weekStart).
		Where("status IN ? OR done_at > ? OR (status = 'skipped' AND updated_at > ?)", model.UnfinishedStatuses, closedSince, closedSince).
		Order("date DESC").Limit(maxEarlierWorkCount)
	currentIDs := s.db.WithContext(ctx).Table("assignments").Select("id").
		Where("company_id = ? AND employee_id = ? AND date >= ? AND date < ?", actor.CompanyID, actor.UserID, weekStart, weekStart.AddDays(workListDayCount))
	assignments, err := database.FindAll[contract.Assignment](
		s.selectAssignments(ctx, actor).Where("assignments.id IN ((?) UNION ALL (?))", earlierIDs, currentIDs).Order(routeOrderColumns))
	if err != nil {
		return contract.AssignmentList{}, err
	}
	assignments, err = s.addAmountsToCollect(ctx, assignments)
	return contract.AssignmentList{Items: assignments}, err
}
