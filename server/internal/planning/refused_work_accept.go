package planning

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// AcceptRefusedWork records a report as finished work. An assignment that someone else has finished
// keeps its employee and time, so the work is billed once.
func (s *Service) AcceptRefusedWork(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Assignment, error) {
	var assignment model.Assignment
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		report, err := database.FindByID[refusedWork](tx.Clauses(database.ForUpdate), "refused work", actor.CompanyID, id)
		if err != nil {
			return err
		}
		err = tx.Clauses(database.ForUpdate).Where("id = ?", report.AssignmentID).Take(&assignment).Error
		if database.IsNotFound(err) {
			assignment, err = restoreAssignment(tx, report)
		}
		if err != nil {
			return err
		}
		if assignment.DoneAt == nil {
			assignment.EmployeeID = report.EmployeeID
		}
		if err := s.applyProgress(tx, &assignment, buildDonePatch(report)); err != nil {
			return err
		}
		if err := database.UpdateAll(tx, &assignment); err != nil {
			return err
		}
		return tx.Delete(&report).Error
	})
	if err != nil {
		return contract.Assignment{}, err
	}
	return s.GetAssignment(ctx, actor, assignment.ID)
}

func buildDonePatch(report refusedWork) contract.AssignmentPatch {
	patch := contract.AssignmentPatch{
		Status:              new(contract.AssignmentPatchStatusDone),
		DoneAt:              &report.DoneAt,
		UnperformedOrderIds: report.UnperformedOrderIDs,
		OnSitePaymentMethod: report.OnSitePaymentMethod,
		OnSitePaymentCents:  report.OnSitePaymentCents,
	}
	if report.CompletionNote != nil {
		patch.CompletionNote.Set(*report.CompletionNote)
	}
	return patch
}

// formerAssignment is what is known of a deleted assignment. OrderIDs omits the deleted orders.
type formerAssignment struct {
	ObjectID   uuid.UUID
	RelationID uuid.UUID
	Minutes    int
	OrderIDs   []uuid.UUID `gorm:"column:order_ids;serializer:json"`
}

// restoreAssignment recreates deleted work in a one-off series, which leaves the original series
// and its tombstones as they are. The assignment keeps its id, so a later report of it finds it.
// Unlike InsertSeries, it accepts a deactivated relation and archived orders.
func restoreAssignment(tx *gorm.DB, report refusedWork) (model.Assignment, error) {
	var former formerAssignment
	err := tx.Table("former_assignments AS former").
		Select(`object_id, relation_id, minutes, (
			SELECT json_agg(id ORDER BY array_position(former.order_ids, id)) FROM orders WHERE id = ANY(former.order_ids)) AS order_ids`).
		Joins("JOIN objects ON objects.id = object_id").
		Where("assignment_id = ? AND employee_id = ?", report.AssignmentID, report.EmployeeID).Scan(&former).Error
	if err != nil {
		return model.Assignment{}, err
	}
	if len(former.OrderIDs) == 0 {
		return model.Assignment{}, apperror.Conflict("orders_deleted", "the orders of assignment %s no longer exist", report.AssignmentID)
	}
	date := calendar.GetLocalDate(report.DoneAt)
	series := model.Series{
		ID: database.NewID(), CompanyID: report.CompanyID, ObjectID: former.ObjectID, EmployeeID: report.EmployeeID, Minutes: former.Minutes,
		Recurrence: contract.RecurrenceNone, Interval: 1, StartDate: date, GeneratedThrough: date, WeekNumbers: []int{}, ExcludedWeekdays: []int{},
	}
	assignment := model.Assignment{
		ID: report.AssignmentID, CompanyID: report.CompanyID, SeriesID: series.ID, ObjectID: former.ObjectID, RelationID: former.RelationID,
		EmployeeID: report.EmployeeID, Date: date, OriginalDate: date, Minutes: former.Minutes, Status: contract.AssignmentStatusPlanned, NotifyOnChange: true,
	}
	for _, rows := range []any{&series, buildSeriesOrders(series, former.OrderIDs), &assignment} {
		if err := tx.Create(rows).Error; err != nil {
			return model.Assignment{}, err
		}
	}
	return assignment, replaceLines(tx, []uuid.UUID{assignment.ID}, former.OrderIDs)
}
