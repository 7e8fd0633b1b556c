package planning

import (
	"github.com/google/uuid"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/optional"
)

// spreadAssignments fits assignments, which are in route order, into the free capacity between from
// and to. Each goes to the day of its predecessor on the route or, when that is full, to the next
// day with room. The days that the work leaves receive none of it.
func spreadAssignments(
	assignments []movableAssignment, newEmployeeID *uuid.UUID, from, to calendar.Date, occupancy map[employeeDay]contract.EmployeeOccupancy,
) (moves []assignmentMove, unplaced []movableAssignment) {
	freeMinutes := map[employeeDay]int{}
	for day, employee := range occupancy {
		freeMinutes[day] = employee.CapacityMinutes - employee.PlannedMinutes
	}
	for _, assignment := range assignments {
		delete(freeMinutes, assignment.getEmployeeDay())
	}

	dayCount := to.DaysSince(from) + 1
	currentDayIndexes := map[uuid.UUID]int{}
	findTarget := func(employeeID uuid.UUID, minutes int) (employeeDay, bool) {
		for offset := range dayCount {
			// The search wraps around, so a long assignment does not waste the days that it passed over.
			target := employeeDay{employeeID, from.AddDays((currentDayIndexes[employeeID] + offset) % dayCount)}
			if freeMinutes[target] >= minutes {
				return target, true
			}
		}
		return employeeDay{}, false
	}

	for _, assignment := range assignments {
		target, isFound := findTarget(optional.GetOr(newEmployeeID, assignment.EmployeeID), assignment.Minutes)
		if !isFound {
			unplaced = append(unplaced, assignment)
			continue
		}
		freeMinutes[target] -= assignment.Minutes
		currentDayIndexes[target.employeeID] = target.date.DaysSince(from)
		moves = append(moves, assignmentMove{assignment, target})
	}
	return moves, unplaced
}
