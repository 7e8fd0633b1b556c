package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func getCountedList(client testserver.Client, path string) contract.CountedAssignmentList {
	return testserver.Decode[contract.CountedAssignmentList](client.Get(path))
}

func TestListOverdueAssignments_HoldsOnlyUnfinishedWorkBeforeToday(t *testing.T) {
	fixture := startPlanningFixture(t)
	overdue := fixture.planVisit("2027-01-07", 30)
	fixture.planVisit(testserver.DefaultToday, 30)
	fixture.setStatus(fixture.planVisit("2027-01-07", 30), "done")
	fixture.setStatus(fixture.planVisit("2027-01-07", 30), "skipped")

	assert.Equal(t, []contract.Assignment{overdue}, getCountedList(fixture.Admin, "/overdue-assignments").Items)
}

func TestListOverdueAssignments_CountsBeyondThePage(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.planVisit("2027-01-06", 30)
	fixture.planVisit("2027-01-07", 30)

	list := getCountedList(fixture.Admin, "/overdue-assignments?limit=1")

	assert.Len(t, list.Items, 1)
	assert.EqualValues(t, 2, list.TotalCount)
}

func TestListOverdueAssignments_GivesAnEmployeeOnlyTheirOwn(t *testing.T) {
	fixture := startPlanningFixture(t)
	own := fixture.planVisit("2027-01-07", 30)
	fixture.CreateSeries(fixture.CreateCustomer(nil, nil), testserver.JSON{"startDate": "2027-01-07", "employeeId": fixture.Seed.Admin.ID})

	list := getCountedList(fixture.Employee, "/overdue-assignments")

	assert.Equal(t, collectAssignmentIDs(own), collectAssignmentIDs(list.Items...))
	assert.EqualValues(t, 1, list.TotalCount)
}

func TestListReplanAssignments_HoldsSkippedWorkUntilItIsDismissed(t *testing.T) {
	fixture := startPlanningFixture(t)
	kept, dismissed := fixture.planVisit(monday, 30), fixture.planVisit(monday, 30)
	fixture.planVisit(monday, 30)
	fixture.setStatus(kept, "skipped")
	fixture.setStatus(dismissed, "skipped")

	fixture.Admin.Post("/replan-assignments/dismiss", testserver.JSON{"assignmentIds": collectAssignmentIDs(dismissed), "dismissed": true}).RequireSuccess()

	assert.Equal(t, collectAssignmentIDs(kept), collectAssignmentIDs(getCountedList(fixture.Admin, "/replan-assignments").Items...))
}

func TestGetPlanningStatus_ReportsTheStepsTaken(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.CreateRelation(nil)

	status := testserver.Decode[contract.PlanningStatus](fixture.Admin.Get("/planning-status"))

	assert.Equal(t, contract.PlanningStatus{HasCompanyDetails: true, HasRelations: true}, status)
}

func TestGetPlanningStatus_CountsOverdueAndSkippedWork(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.planVisit("2027-01-06", 30)
	fixture.planVisit("2027-01-07", 30)
	fixture.setStatus(fixture.planVisit("2027-01-07", 30), "skipped")

	status := testserver.Decode[contract.PlanningStatus](fixture.Admin.Get("/planning-status"))

	assert.Equal(t, []int{2, 1}, []int{status.OverdueCount, status.ReplanCount})
}
