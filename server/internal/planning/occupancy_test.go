package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

func TestGetOccupancy_CountsAllWorkExceptSkipped(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.planVisit(testserver.DefaultToday, 30)
	fixture.setStatus(fixture.planVisit(testserver.DefaultToday, 45), "done")
	fixture.setStatus(fixture.planVisit(testserver.DefaultToday, 60), "skipped")

	assert.Equal(t, contract.DayOccupancy{
		Date: calendar.MustParse(testserver.DefaultToday), PlannedMinutes: 75, CapacityMinutes: 2 * workdayMinutes,
		AssignmentCount: 2, DoneCount: 1, NetCents: 8000, Employees: []contract.EmployeeOccupancy{},
	}, fixture.getDayOccupancy(testserver.DefaultToday, ""))
}

func TestGetOccupancy_FiltersByEmployee(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.planVisit(monday, 30)

	day := fixture.getDayOccupancy(monday, "&employeeId="+fixture.Seed.Admin.ID.String())

	assert.Equal(t, []int{0, workdayMinutes}, []int{day.PlannedMinutes, day.CapacityMinutes})
}

func TestGetOccupancy_ListsEachEmployeeOnRequest(t *testing.T) {
	fixture := startPlanningFixture(t)
	visit := fixture.planVisit(saturday, 30)

	employees := fixture.getDayOccupancy(saturday, "&perEmployee=true").Employees

	assert.Len(t, employees, 2)
	assert.Contains(t, employees, contract.EmployeeOccupancy{EmployeeID: visit.EmployeeID, EmployeeName: visit.EmployeeName, PlannedMinutes: 30})
}

func TestGetOccupancy_ReturnsEveryDayOfAYear(t *testing.T) {
	fixture := startPlanningFixture(t)

	occupancy := testserver.Decode[contract.Occupancy](fixture.Admin.Get("/occupancy?from=2028-01-01&to=2028-12-31"))

	assert.Len(t, occupancy.Days, 366)
}

func TestGetOccupancy_RejectsARangeAboveTheLimit(t *testing.T) {
	startPlanningFixture(t).Admin.Get("/occupancy?from=2027-01-01&to=2028-02-05").RequireFieldError("to", "range_too_long")
}
