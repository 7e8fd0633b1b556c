package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

// PreviewReschedule returns the outcome that RescheduleAssignments would have.
func (s *Service) PreviewReschedule(ctx context.Context, actor model.Actor, input contract.RescheduleInput) (contract.ReschedulePreview, error) {
	plan, err := s.buildReschedulePlan(ctx, actor, input)
	if err != nil {
		return contract.ReschedulePreview{}, err
	}
	occupancy, err := s.findEmployeeOccupancy(ctx, actor, plan.firstDate, plan.lastDate)
	if err != nil {
		return contract.ReschedulePreview{}, err
	}
	preview := contract.ReschedulePreview{
		MovedCount:              len(plan.moves),
		AnnouncedCustomerCount:  countAnnouncedCustomers(plan.moves),
		OverbookedEmployeeNames: []string{},
		UnplacedRelationNames:   []string{},
	}
	for day, addedMinutes := range sumAddedMinutes(plan.moves) {
		employee := occupancy[day]
		preview.CapacityMinutes += employee.CapacityMinutes
		preview.PlannedMinutesBefore += employee.PlannedMinutes
		preview.PlannedMinutesAfter += employee.PlannedMinutes + addedMinutes
		// A deactivated employee has no occupancy entry, and so no name.
		if employee.PlannedMinutes+addedMinutes > employee.CapacityMinutes && employee.EmployeeName != "" {
			preview.OverbookedEmployeeNames = append(preview.OverbookedEmployeeNames, employee.EmployeeName)
		}
	}
	slices.Sort(preview.OverbookedEmployeeNames)
	preview.OverbookedEmployeeNames = slices.Compact(preview.OverbookedEmployeeNames)
	for _, assignment := range plan.unplaced {
		preview.UnplacedRelationNames = append(preview.UnplacedRelationNames, assignment.RelationName)
	}
	return preview, nil
}

func sumAddedMinutes(moves []assignmentMove) map[employeeDay]int {
	addedMinutes := map[employeeDay]int{}
	for _, move := range moves {
		addedMinutes[move.target] += move.assignment.Minutes
	}
	return addedMinutes
}

// countAnnouncedCustomers counts the customers who were told a date that the moves change.
func countAnnouncedCustomers(moves []assignmentMove) int {
	relationIDs := map[uuid.UUID]bool{}
	for _, move := range moves {
		if move.assignment.Status == contract.AssignmentStatusAnnounced && move.target.date != move.assignment.Date {
			relationIDs[move.assignment.RelationID] = true
		}
	}
	return len(relationIDs)
}
