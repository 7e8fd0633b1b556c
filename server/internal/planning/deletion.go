package planning

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// DeleteAssignment deletes an occurrence that is not finished. Scope following also deletes the
// unfinished occurrences on or after its date, and ends the series on the day before.
func (s *Service) DeleteAssignment(ctx context.Context, actor model.Actor, id uuid.UUID, params contract.DeleteAssignmentParams) error {
	notifyCustomer := optional.GetOr(params.NotifyCustomer, true)
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		assignment, err := database.FindByID[model.Assignment](tx, "assignment", actor.CompanyID, id)
		if err != nil {
			return err
		}
		series, err := lockSeries(tx, actor, assignment.SeriesID)
		if err != nil {
			return err
		}
		if assignment, err = lockAssignment(tx, actor, id); err != nil {
			return err
		}
		if err := checkNotFinished(assignment); err != nil {
			return err
		}
		if optional.GetOr(params.Scope, contract.DeletionScopeOccurrence) == contract.DeletionScopeOccurrence {
			return deleteWithTombstones(tx, notifyCustomer, "id = ?", id)
		}
		if err := endSeries(tx, series, assignment.Date.AddDays(-1)); err != nil {
			return err
		}
		return deleteWithTombstones(tx, notifyCustomer, "series_id = ? AND done_at IS NULL AND date >= ?", series.ID, assignment.Date)
	})
}

// DeleteSeries deletes every occurrence that is not finished. A series that finished work refers to
// is ended; any other is removed.
func (s *Service) DeleteSeries(ctx context.Context, actor model.Actor, id uuid.UUID, params contract.DeleteSeriesParams) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		series, err := lockSeries(tx, actor, id)
		if err != nil {
			return err
		}
		if err := endSeries(tx, series, calendar.GetToday(s.clock).AddDays(-1)); err != nil {
			return err
		}
		if err := deleteWithTombstones(tx, optional.GetOr(params.NotifyCustomer, true), "series_id = ? AND done_at IS NULL", id); err != nil {
			return err
		}
		return tx.Exec("DELETE FROM series WHERE id = ? AND NOT EXISTS (SELECT FROM assignments WHERE series_id = series.id)", id).Error
	})
}

// endSeries keeps an end date that precedes endDate.
func endSeries(tx *gorm.DB, series model.Series, endDate calendar.Date) error {
	return tx.Model(&series).Update("end_date", calendar.Min(endDate, optional.GetOr(series.EndDate, endDate))).Error
}

// deleteWithTombstones is deleteAssignments for occurrences that must never be generated again.
func deleteWithTombstones(tx *gorm.DB, notifyCustomer bool, condition string, arguments ...any) error {
	err := tx.Exec(`
		INSERT INTO deleted_occurrences (company_id, series_id, original_date)
		SELECT company_id, series_id, original_date FROM assignments WHERE `+condition+` ORDER BY id FOR UPDATE
		ON CONFLICT DO NOTHING`, arguments...).Error
	if err != nil {
		return err
	}
	return deleteAssignments(tx, notifyCustomer, condition, arguments...)
}

// deleteAssignments deletes the assignments that match an SQL condition. It stores notifyCustomer
// first, because cancellation messages derive from the deleted row.
func deleteAssignments(tx *gorm.DB, notifyCustomer bool, condition string, arguments ...any) error {
	err := tx.Table("assignments").Where(condition, arguments...).Where("notify_on_change <> ?", notifyCustomer).
		Update("notify_on_change", notifyCustomer).Error
	if err != nil {
		return err
	}
	return tx.Where(condition, arguments...).Delete(&model.Assignment{}).Error
}
