package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// employeeDay identifies one employee's work on one date.
type employeeDay struct {
	employeeID uuid.UUID
	date       calendar.Date
}

type movableAssignment struct {
	model.Assignment
	RelationName string
}

func (a movableAssignment) getEmployeeDay() employeeDay { return employeeDay{a.EmployeeID, a.Date} }

type assignmentMove struct {
	assignment movableAssignment
	target     employeeDay
}

// reschedulePlan is what a reschedule would do. The preview and the write share it.
type reschedulePlan struct {
	moves    []assignmentMove
	unplaced []movableAssignment
	// firstDate and lastDate enclose the targets of the moves.
	firstDate, lastDate calendar.Date
}

func (s *Service) buildReschedulePlan(ctx context.Context, actor model.Actor, input contract.RescheduleInput) (reschedulePlan, error) {
	assignments, err := s.findMovableAssignments(ctx, actor, input.AssignmentIds)
	if err != nil {
		return reschedulePlan{}, err
	}
	if err := s.checkRescheduleTarget(ctx, actor, input); err != nil {
		return reschedulePlan{}, err
	}
	if len(assignments) == 0 {
		return reschedulePlan{}, apperror.Conflict("all_finished", "every assignment in assignmentIds is done or invoiced")
	}

	plan := reschedulePlan{
		firstDate: optional.GetOr(input.Date, assignments[0].Date),
		lastDate:  optional.GetOr(input.Date, assignments[len(assignments)-1].Date),
	}
	if optional.GetOr(input.Spread, false) {
		plan.lastDate = plan.firstDate.NextWeekday(7)
		occupancy, err := s.findEmployeeOccupancy(ctx, actor, plan.firstDate, plan.lastDate)
		if err != nil {
			return reschedulePlan{}, err
		}
		plan.moves, plan.unplaced = spreadAssignments(assignments, input.EmployeeID, plan.firstDate, plan.lastDate, occupancy)
		return plan, nil
	}
	for _, assignment := range assignments {
		target := employeeDay{optional.GetOr(input.EmployeeID, assignment.EmployeeID), optional.GetOr(input.Date, assignment.Date)}
		if target != assignment.getEmployeeDay() || assignment.Status == contract.AssignmentStatusSkipped {
			plan.moves = append(plan.moves, assignmentMove{assignment, target})
		}
	}
	return plan, nil
}

func (s *Service) checkRescheduleTarget(ctx context.Context, actor model.Actor, input contract.RescheduleInput) error {
	if input.EmployeeID != nil {
		if err := checkEmployee(s.db.WithContext(ctx), actor, *input.EmployeeID); err != nil {
			return err
		}
	}
	today := calendar.GetToday(s.clock)
	switch {
	case input.Date == nil && (input.EmployeeID == nil || optional.GetOr(input.Spread, false)):
		return apperror.Invalid("date", "required", "is required with spread, and without employeeId")
	case input.Date != nil && input.Date.Before(today):
		return apperror.Invalid("date", "before_today", "must not precede %s, got %s", today, input.Date)
	}
	return nil
}

// findMovableAssignments returns the assignments that are not finished, by date and route order.
func (s *Service) findMovableAssignments(ctx context.Context, actor model.Actor, ids []uuid.UUID) ([]movableAssignment, error) {
	assignments, err := database.FindAll[movableAssignment](filterVisibleAssignments(s.db.WithContext(ctx).Table("assignments"), actor).
		Select("assignments.*, relations.name AS relation_name").
		Joins("JOIN objects ON objects.company_id = assignments.company_id AND objects.id = assignments.object_id").
		Joins("JOIN relations ON relations.company_id = assignments.company_id AND relations.id = assignments.relation_id").
		Where("assignments.id = ANY(?)", database.UUIDArray(ids)).
		Order(routeOrderColumns))
	if err == nil && len(assignments) != len(ids) {
		return nil, apperror.NotFound("assignment")
	}
	return slices.DeleteFunc(assignments, func(assignment movableAssignment) bool { return assignment.DoneAt != nil }), err
}

func (s *Service) findEmployeeOccupancy(ctx context.Context, actor model.Actor, from, to calendar.Date) (map[employeeDay]contract.EmployeeOccupancy, error) {
	occupancy, err := s.findOccupancy(ctx, actor, " SELECT * FROM days"+joinEmployees, contract.GetOccupancyParams{From: from, To: to})
	byEmployeeDay := map[employeeDay]contract.EmployeeOccupancy{}
	for _, day := range occupancy.Days {
		for _, employee := range day.Employees {
			byEmployeeDay[employeeDay{employee.EmployeeID, day.Date}] = employee
		}
	}
	return byEmployeeDay, err
}
