package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestCreateAbsence_ZeroesTheEmployeesCapacityThroughItsEndDate(t *testing.T) {
	fixture := startPlanningFixture(t)

	fixture.createAbsence(testserver.JSON{"employeeId": fixture.Seed.Employee.ID, "startDate": monday, "endDate": tuesday})

	assert.Equal(t, workdayMinutes, fixture.getDayOccupancy(tuesday, "").CapacityMinutes)
	assert.Equal(t, 2*workdayMinutes, fixture.getDayOccupancy(wednesday, "").CapacityMinutes)
}

func TestCreateAbsence_ClosesTheCompanyWithoutAnEmployee(t *testing.T) {
	fixture := startPlanningFixture(t)

	fixture.createAbsence(testserver.JSON{"startDate": monday, "endDate": monday})

	assert.Zero(t, fixture.getDayOccupancy(monday, "").CapacityMinutes)
}

func TestGetOccupancy_CountsWorkOnceUnderOverlappingAbsences(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.planVisit(monday, 30)
	fixture.createAbsence(testserver.JSON{"startDate": monday, "endDate": monday})
	fixture.createAbsence(testserver.JSON{"employeeId": fixture.Seed.Employee.ID, "startDate": monday, "endDate": friday})

	assert.Equal(t, 30, fixture.getDayOccupancy(monday, "").PlannedMinutes)
}

func TestCreateAbsence_CountsTheUnfinishedWorkInItsPeriod(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.planVisit(monday, 30)
	fixture.planVisit(tuesday, 30)
	fixture.setStatus(fixture.planVisit(monday, 30), "skipped")

	absence := fixture.createAbsence(testserver.JSON{"employeeId": fixture.Seed.Employee.ID, "startDate": monday, "endDate": monday})

	assert.Equal(t, 1, absence.UnfinishedCount)
}

func TestCreateAbsence_RejectsAnEndBeforeTheStart(t *testing.T) {
	startPlanningFixture(t).Admin.Post("/absences", testserver.JSON{"startDate": tuesday, "endDate": monday}).RequireFieldError("endDate", "before_start")
}

func TestUpdateAbsence_BecomesAClosureWhenTheEmployeeIsCleared(t *testing.T) {
	fixture := startPlanningFixture(t)
	absence := fixture.createAbsence(testserver.JSON{"employeeId": fixture.Seed.Employee.ID, "startDate": monday, "endDate": monday})

	fixture.Admin.Patch("/absences/"+absence.ID.String(), testserver.JSON{"employeeId": nil}).RequireSuccess()

	assert.Zero(t, fixture.getDayOccupancy(monday, "").CapacityMinutes)
}

func TestDeleteAbsence_RestoresTheCapacity(t *testing.T) {
	fixture := startPlanningFixture(t)
	absence := fixture.createAbsence(testserver.JSON{"startDate": monday, "endDate": monday})

	fixture.Admin.Delete("/absences/" + absence.ID.String()).RequireSuccess()

	assert.Equal(t, 2*workdayMinutes, fixture.getDayOccupancy(monday, "").CapacityMinutes)
}

func TestListAbsences_GivesAnEmployeesComingAbsencesAndTheClosures(t *testing.T) {
	fixture := startPlanningFixture(t)
	own := fixture.createAbsence(testserver.JSON{"employeeId": fixture.Seed.Employee.ID, "startDate": monday, "endDate": monday})
	closure := fixture.createAbsence(testserver.JSON{"startDate": friday, "endDate": friday})
	fixture.createAbsence(testserver.JSON{"employeeId": fixture.Seed.Admin.ID, "startDate": monday, "endDate": monday})
	fixture.createAbsence(testserver.JSON{"startDate": "2027-01-01", "endDate": "2027-01-01"})

	list := testserver.Decode[contract.AbsenceList](fixture.Admin.Get("/absences?employeeId=" + fixture.Seed.Employee.ID.String()))

	assert.Equal(t, []contract.Absence{own, closure}, list.Items)
}
