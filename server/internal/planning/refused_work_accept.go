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
			assignment, err = s.restoreAssignment(tx, report)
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
	}
	if report.CompletionNote != nil {
		patch.CompletionNote.Set(*report.CompletionNote)
	}
	return patch
}

// restoreAssignment recreates deleted work as a one-off series, which leaves the original series
// and its tombstones as they are.
func (s *Service) restoreAssignment(tx *gorm.DB, report refusedWork) (model.Assignment, error) {
	input, err := database.FindOne[contract.SeriesInput](tx.Table("former_assignments AS former").
		Select(`object_id, employee_id, minutes, (
			SELECT json_agg(id ORDER BY array_position(former.order_ids, id)) FROM orders WHERE id = ANY(former.order_ids)) AS order_ids`).
		Where("assignment_id = ? AND employee_id = ?", report.AssignmentID, report.EmployeeID), "assignment")
	if err != nil {
		return model.Assignment{}, err
	}
	if len(input.OrderIds) == 0 {
		return model.Assignment{}, apperror.Conflict("orders_deleted", "the orders of assignment %s no longer exist", report.AssignmentID)
	}
	input.Recurrence, input.StartDate = contract.RecurrenceNone, calendar.GetLocalDate(report.DoneAt)
	series, err := s.buildSeries(input)
	if err != nil {
		return model.Assignment{}, err
	}
	series.CompanyID = report.CompanyID
	err = InsertSeries(tx, []NewSeries{{Series: series, OrderIDs: input.OrderIds, FirstDate: series.StartDate}}, calendar.GetToday(s.clock))
	if err != nil {
		return model.Assignment{}, err
	}
	return database.FindOne[model.Assignment](tx.Where("series_id = ?", series.ID), "assignment")
}
