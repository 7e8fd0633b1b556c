package planning

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// RescheduleAssignments applies input in one transaction. UndoReschedule takes its result.
func (s *Service) RescheduleAssignments(ctx context.Context, actor model.Actor, input contract.RescheduleInput) (contract.Reschedule, error) {
	result := contract.Reschedule{Changes: []contract.RescheduleChange{}}
	err := s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) error {
		if _, err := lockAssignmentsByID(tx, actor, input.AssignmentIds); err != nil {
			return err
		}
		plan, err := s.buildReschedulePlan(ctx, actor, input)
		if err != nil {
			return err
		}
		var assignments []model.Assignment
		for _, move := range plan.moves {
			assignment := move.assignment.Assignment
			result.Changes = append(result.Changes, contract.RescheduleChange{
				AssignmentID: assignment.ID, Date: move.target.date, EmployeeID: move.target.employeeID, Previous: getSchedule(assignment),
			})
			if move.target.date != assignment.Date {
				assignment.NotifyOnChange = optional.GetOr(input.NotifyCustomer, true)
			}
			setSchedule(&assignment, contract.AssignmentSchedule{Date: move.target.date, EmployeeID: move.target.employeeID, EditedIndividually: true})
			assignments = append(assignments, assignment)
		}
		return saveSchedules(tx, assignments)
	})
	return result, err
}

// UndoReschedule restores every assignment of reschedule, or none when one has changed since.
func (s *Service) UndoReschedule(ctx context.Context, actor model.Actor, reschedule contract.Reschedule) error {
	changes := map[uuid.UUID]contract.RescheduleChange{}
	var assignmentIDs []uuid.UUID
	for _, change := range reschedule.Changes {
		changes[change.AssignmentID] = change
		assignmentIDs = append(assignmentIDs, change.AssignmentID)
	}
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if err := checkPreviousEmployees(tx, actor, reschedule); err != nil {
			return err
		}
		assignments, err := lockAssignmentsByID(tx, actor, assignmentIDs)
		if err != nil {
			return err
		}
		for index, assignment := range assignments {
			change := changes[assignment.ID]
			isUnfinished := assignment.DoneAt == nil && assignment.Status != contract.AssignmentStatusSkipped
			if !isUnfinished || assignment.Date != change.Date || assignment.EmployeeID != change.EmployeeID {
				return apperror.Conflict("changed_since_reschedule", "assignment %s has changed since it was moved to %s", assignment.ID, change.Date)
			}
			setSchedule(&assignments[index], change.Previous)
		}
		return saveSchedules(tx, assignments)
	})
}

// checkPreviousEmployees keeps an undo from returning work to a user who was deactivated since.
func checkPreviousEmployees(tx *gorm.DB, actor model.Actor, reschedule contract.Reschedule) error {
	isChecked := map[uuid.UUID]bool{}
	for _, change := range reschedule.Changes {
		id := change.Previous.EmployeeID
		if isChecked[id] {
			continue
		}
		isChecked[id] = true
		employee, err := database.FindByID[model.User](tx, "employee", actor.CompanyID, id)
		if err != nil {
			return err
		}
		if !employee.Active {
			return apperror.Conflict("changed_since_reschedule", "previous employee %s is deactivated", id)
		}
	}
	return nil
}

// lockAssignmentsByID locks in id order, so that concurrent bulk writes cannot deadlock.
func lockAssignmentsByID(tx *gorm.DB, actor model.Actor, ids []uuid.UUID) ([]model.Assignment, error) {
	assignments, err := database.FindAll[model.Assignment](tx.Clauses(database.ForUpdate).
		Where("company_id = ? AND id = ANY(?)", actor.CompanyID, database.UUIDArray(ids)).Order("id"))
	if err == nil && len(assignments) != len(ids) {
		return nil, apperror.NotFound("assignment")
	}
	return assignments, err
}

func getSchedule(assignment model.Assignment) contract.AssignmentSchedule {
	return contract.AssignmentSchedule{
		Date:               assignment.Date,
		EmployeeID:         assignment.EmployeeID,
		Skipped:            assignment.Status == contract.AssignmentStatusSkipped,
		SkipReason:         assignment.SkipReason,
		EditedIndividually: assignment.EditedIndividually,
		ReplanDismissed:    assignment.ReplanDismissed,
	}
}

func setSchedule(assignment *model.Assignment, schedule contract.AssignmentSchedule) {
	assignment.Date, assignment.EmployeeID, assignment.SkipReason = schedule.Date, schedule.EmployeeID, schedule.SkipReason
	assignment.EditedIndividually, assignment.ReplanDismissed = schedule.EditedIndividually, schedule.ReplanDismissed
	switch {
	case schedule.Skipped:
		assignment.Status = contract.AssignmentStatusSkipped
	case assignment.Status == contract.AssignmentStatusSkipped:
		assignment.Status = contract.AssignmentStatusPlanned
	}
}

// saveSchedules writes the columns that a reschedule changes, in one statement.
func saveSchedules(tx *gorm.DB, assignments []model.Assignment) error {
	if len(assignments) == 0 {
		return nil
	}
	assignmentsJSON, err := json.Marshal(assignments)
	if err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE assignments SET date = "Date", employee_id = "EmployeeID", status = "Status", skip_reason = "SkipReason",
			edited_individually = "EditedIndividually", replan_dismissed = "ReplanDismissed", notify_on_change = "NotifyOnChange", updated_at = ?
		FROM json_to_recordset(?) AS changed ("ID" uuid, "Date" date, "EmployeeID" uuid, "Status" text, "SkipReason" text,
			"EditedIndividually" boolean, "ReplanDismissed" boolean, "NotifyOnChange" boolean)
		WHERE id = "ID"`, tx.NowFunc(), string(assignmentsJSON)).Error
}
