package planning

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

var replanCondition = gorm.Expr("assignments.status = 'skipped' AND NOT assignments.replan_dismissed")

func buildOverdueCondition(today calendar.Date) clause.Expr {
	return gorm.Expr("assignments.status IN ? AND assignments.date < ?", model.UnfinishedStatuses, today)
}

// ListOverdueAssignments returns one page of the unfinished assignments dated before today.
func (s *Service) ListOverdueAssignments(ctx context.Context, actor model.Actor, params contract.ListOverdueAssignmentsParams) (contract.CountedAssignmentList, error) {
	return s.findCountedPage(ctx, actor, buildOverdueCondition(calendar.GetToday(s.clock)), params.Cursor, params.Limit)
}

// ListReplanAssignments returns one page of the skipped assignments that were not dismissed.
func (s *Service) ListReplanAssignments(ctx context.Context, actor model.Actor, params contract.ListReplanAssignmentsParams) (contract.CountedAssignmentList, error) {
	return s.findCountedPage(ctx, actor, replanCondition, params.Cursor, params.Limit)
}

// DismissReplanAssignments sets whether skipped assignments are left out of the replan list. It
// passes over those that are no longer skipped.
func (s *Service) DismissReplanAssignments(ctx context.Context, actor model.Actor, input contract.ReplanDismissal) error {
	db := s.db.WithContext(ctx)
	if err := checkRowsExist(db.Model(&model.Assignment{}), "assignment", actor, input.AssignmentIds); err != nil {
		return err
	}
	return db.Model(&model.Assignment{}).
		Where("company_id = ? AND id = ANY(?) AND status = 'skipped'", actor.CompanyID, database.UUIDArray(input.AssignmentIds)).
		Update("replan_dismissed", input.Dismissed).Error
}

func (s *Service) findCountedPage(ctx context.Context, actor model.Actor, condition clause.Expr, cursor *string, limit *int) (contract.CountedAssignmentList, error) {
	page, err := findAssignmentPage(s.selectAssignments(ctx, actor).Where(condition), cursor, limit)
	if err != nil {
		return contract.CountedAssignmentList{}, err
	}
	list := contract.CountedAssignmentList{Items: page.Items, NextCursor: page.NextCursor, TotalCount: int64(len(page.Items))}
	if isOnlyPage := cursor == nil && page.NextCursor == nil; isOnlyPage {
		return list, nil
	}
	err = filterVisibleAssignments(s.db.WithContext(ctx).Table("assignments"), actor).Where(condition).Count(&list.TotalCount).Error
	return list, err
}

// checkRowsExist returns a 404 error that names resource unless the company has a row in table for
// each of the distinct ids.
func checkRowsExist(table *gorm.DB, resource string, actor model.Actor, ids []uuid.UUID) error {
	var rowCount int64
	err := table.Where("company_id = ? AND id = ANY(?)", actor.CompanyID, database.UUIDArray(ids)).Count(&rowCount).Error
	if err == nil && int(rowCount) != len(ids) {
		return apperror.NotFound(resource)
	}
	return err
}
