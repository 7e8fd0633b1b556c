package planning

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// UpdateAssignment applies patch to one occurrence.
func (s *Service) UpdateAssignment(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.AssignmentPatch) (contract.Assignment, error) {
	if hasPlanningFields(patch) && !actor.IsAdmin() {
		return contract.Assignment{}, apperror.Forbidden("date, employeeId, minutes, note and orderIds require the admin role")
	}
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		assignment, err := lockAssignment(tx, actor, id)
		if err != nil {
			return err
		}
		if err := checkUpdatedAt(patch.ExpectedUpdatedAt, assignment.UpdatedAt); err != nil {
			return err
		}
		if err := s.applyProgress(tx, &assignment, patch); err != nil {
			return err
		}
		if err := applyPlanningFields(tx, actor, &assignment, patch); err != nil {
			return err
		}
		return database.UpdateAll(tx, &assignment)
	})
	if err != nil {
		return contract.Assignment{}, err
	}
	return s.GetAssignment(ctx, actor, id)
}

func lockAssignment(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Assignment, error) {
	return database.FindOne[model.Assignment](filterVisibleAssignments(tx, actor).Clauses(database.ForUpdate).Where("id = ?", id), "assignment")
}

// checkUpdatedAt refuses a change that is based on an outdated read. A nil expected passes.
func checkUpdatedAt(expected *time.Time, actual time.Time) error {
	if expected == nil || expected.Equal(actual) {
		return nil
	}
	return apperror.Conflict("edit_conflict", "expectedUpdatedAt must be %s, got %s",
		actual.Format(time.RFC3339Nano), expected.Format(time.RFC3339Nano))
}

func checkNotInvoiced(assignment model.Assignment) error {
	if assignment.Status == contract.AssignmentStatusInvoiced {
		return apperror.Conflict("already_invoiced", "assignment %s is invoiced", assignment.ID)
	}
	return nil
}

func checkNotFinished(assignment model.Assignment) error {
	if assignment.Status == contract.AssignmentStatusDone {
		return apperror.Conflict("already_done", "assignment %s is done", assignment.ID)
	}
	return checkNotInvoiced(assignment)
}
