package planning_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

func (f *planningFixture) postReschedule(path string, target testserver.JSON, assignments ...contract.Assignment) testserver.Response {
	return f.Admin.Post(path, testserver.MergeJSON(target, testserver.JSON{"assignmentIds": collectAssignmentIDs(assignments...)}))
}

func (f *planningFixture) rescheduleVisits(target testserver.JSON, assignments ...contract.Assignment) contract.Reschedule {
	return testserver.Decode[contract.Reschedule](f.postReschedule("/reschedules", target, assignments...))
}

func (f *planningFixture) previewReschedule(target testserver.JSON, assignments ...contract.Assignment) contract.ReschedulePreview {
	return testserver.Decode[contract.ReschedulePreview](f.postReschedule("/reschedules/preview", target, assignments...))
}

func (f *planningFixture) reloadDates(assignments ...contract.Assignment) []string {
	var dates []string
	for _, assignment := range assignments {
		dates = append(dates, f.reloadAssignment(assignment).Date.String())
	}
	return dates
}

func (f *planningFixture) loadRow(t *testing.T, assignment contract.Assignment) model.Assignment {
	var row model.Assignment
	require.NoError(t, f.server.Database.WithContext(t.Context()).Take(&row, "id = ?", assignment.ID).Error)
	return row
}

func TestReschedule_MovesUnfinishedWorkAndLeavesFinishedWork(t *testing.T) {
	fixture := startPlanningFixture(t)
	unfinished, finished := fixture.planVisit(testserver.DefaultToday, 30), fixture.planVisit(testserver.DefaultToday, 30)
	fixture.setStatus(finished, "done")

	fixture.rescheduleVisits(testserver.JSON{"date": monday}, unfinished, finished)

	assert.Equal(t, []string{monday, testserver.DefaultToday}, fixture.reloadDates(unfinished, finished))
}

func TestReschedule_RefusesWhenAllWorkIsFinished(t *testing.T) {
	fixture := startPlanningFixture(t)
	visit := fixture.planVisit(monday, 30)
	fixture.setStatus(visit, "done")

	fixture.postReschedule("/reschedules", testserver.JSON{"date": tuesday}, visit).RequireError(http.StatusConflict, "all_finished")
}

func TestReschedule_ReassignsWithoutChangingDates(t *testing.T) {
	fixture := startPlanningFixture(t)
	first, second := fixture.planVisit(monday, 30), fixture.planVisit(thursday, 30)

	fixture.rescheduleVisits(testserver.JSON{"employeeId": fixture.Seed.Admin.ID}, first, second)

	assert.Equal(t, []string{monday, thursday}, fixture.reloadDates(first, second))
	assert.Empty(t, fixture.Employee.ListAssignments(monday, friday))
}

func TestReschedule_PlansSkippedWorkAgain(t *testing.T) {
	fixture := startPlanningFixture(t)
	visit := fixture.planVisit(monday, 30)
	fixture.setStatus(visit, "skipped")

	fixture.rescheduleVisits(testserver.JSON{"date": monday}, visit)

	assert.Equal(t, contract.AssignmentStatusPlanned, fixture.reloadAssignment(visit).Status)
}

func TestReschedule_MarksWorkAsEditedIndividually(t *testing.T) {
	fixture := startPlanningFixture(t)
	visit := fixture.planVisit(monday, 30)

	fixture.rescheduleVisits(testserver.JSON{"date": tuesday}, visit)

	assert.True(t, fixture.loadRow(t, visit).EditedIndividually)
}

func TestReschedule_StoresTheLatestChoiceToNotify(t *testing.T) {
	fixture := startPlanningFixture(t)
	silent, notified := fixture.planVisit(monday, 30), fixture.planVisit(monday, 30)
	fixture.rescheduleVisits(testserver.JSON{"date": tuesday, "notifyCustomer": false}, silent, notified)

	fixture.rescheduleVisits(testserver.JSON{"date": wednesday}, notified)

	assert.False(t, fixture.loadRow(t, silent).NotifyOnChange)
	assert.True(t, fixture.loadRow(t, notified).NotifyOnChange)
}

func TestReschedule_RejectsAnInvalidDate(t *testing.T) {
	fixture := startPlanningFixture(t)
	visit := fixture.planVisit(monday, 30)

	for _, testCase := range []struct {
		target         testserver.JSON
		expectedReason string
	}{
		{testserver.JSON{}, "required"},
		{testserver.JSON{"spread": true, "employeeId": fixture.Seed.Admin.ID}, "required"},
		{testserver.JSON{"date": "2027-01-07"}, "before_today"},
	} {
		fixture.postReschedule("/reschedules", testCase.target, visit).RequireFieldError("date", testCase.expectedReason)
	}
}

func TestSpread_FillsFreeCapacityInRouteOrder(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.planVisit(tuesday, 300)
	visits := []contract.Assignment{fixture.planVisit(monday, 100), fixture.planVisit(monday, 100), fixture.planVisit(monday, 50)}

	fixture.rescheduleVisits(testserver.JSON{"date": monday, "spread": true}, visits...)

	// The third would still fit on Tuesday, but stays with its neighbour.
	assert.Equal(t, []string{tuesday, wednesday, wednesday}, fixture.reloadDates(visits...))
}

func TestSpread_ReturnsToAnEarlierDayWhenTheLaterOnesAreFull(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.planVisit(thursday, 400)
	long, short := fixture.planVisit(monday, workdayMinutes), fixture.planVisit(monday, 60)

	fixture.rescheduleVisits(testserver.JSON{"date": thursday, "spread": true}, long, short)

	assert.Equal(t, []string{friday, thursday}, fixture.reloadDates(long, short))
}

func TestSpread_PassesOverAnAbsence(t *testing.T) {
	fixture := startPlanningFixture(t)
	visit := fixture.planVisit(monday, 30)
	fixture.createAbsence(testserver.JSON{"startDate": tuesday, "endDate": wednesday})

	fixture.rescheduleVisits(testserver.JSON{"date": tuesday, "spread": true}, visit)

	assert.Equal(t, []string{thursday}, fixture.reloadDates(visit))
}

func TestPreviewReschedule_NamesWhatDoesNotFit(t *testing.T) {
	fixture := startPlanningFixture(t)
	first, second := fixture.planVisit(monday, 300), fixture.planVisit(monday, 300)

	preview := fixture.previewReschedule(testserver.JSON{"date": friday, "spread": true}, first, second)

	assert.Equal(t, []string{second.RelationName}, preview.UnplacedRelationNames)
}

func TestPreviewReschedule_ReportsTheOccupancyWithoutMovingWork(t *testing.T) {
	fixture := startPlanningFixture(t)
	fixture.planVisit(tuesday, 400)
	visit := fixture.planVisit(monday, 100)

	preview := fixture.previewReschedule(testserver.JSON{"date": tuesday}, visit)

	assert.Equal(t, contract.ReschedulePreview{
		MovedCount: 1, CapacityMinutes: workdayMinutes, PlannedMinutesBefore: 400, PlannedMinutesAfter: 500,
		OverbookedEmployeeNames: []string{visit.EmployeeName}, UnplacedRelationNames: []string{},
	}, preview)
	assert.Equal(t, []string{monday}, fixture.reloadDates(visit))
}

func TestPreviewReschedule_CountsAnnouncedCustomersOnlyWhenTheDateChanges(t *testing.T) {
	fixture := startPlanningFixture(t)
	announced, planned := fixture.planVisit(monday, 30), fixture.planVisit(monday, 30)
	require.NoError(t, fixture.server.Database.WithContext(t.Context()).Exec("UPDATE assignments SET status = 'announced' WHERE id = ?", announced.ID).Error)

	moved := fixture.previewReschedule(testserver.JSON{"date": tuesday}, announced, planned)
	reassigned := fixture.previewReschedule(testserver.JSON{"employeeId": fixture.Seed.Admin.ID}, announced, planned)

	assert.Equal(t, []int{1, 0}, []int{moved.AnnouncedCustomerCount, reassigned.AnnouncedCustomerCount})
}

func TestUndoReschedule_RestoresPlannedAndSkippedWork(t *testing.T) {
	fixture := startPlanningFixture(t)
	planned, skipped := fixture.planVisit(monday, 30), fixture.planVisit(monday, 30)
	fixture.Admin.Patch("/assignments/"+skipped.ID.String(), testserver.JSON{"status": "skipped", "skipReason": "Gate locked"}).RequireSuccess()
	expectedRows := []model.Assignment{fixture.loadRow(t, planned), fixture.loadRow(t, skipped)}
	reschedule := fixture.rescheduleVisits(testserver.JSON{"date": tuesday, "employeeId": fixture.Seed.Admin.ID}, planned, skipped)

	fixture.Admin.Post("/reschedules/undo", reschedule).RequireSuccess()

	assert.Equal(t, expectedRows, []model.Assignment{fixture.loadRow(t, planned), fixture.loadRow(t, skipped)})
}

func TestUndoReschedule_RestoresNothingWhenOneAssignmentHasChanged(t *testing.T) {
	fixture := startPlanningFixture(t)
	unchanged, changed := fixture.planVisit(monday, 30), fixture.planVisit(monday, 30)
	reschedule := fixture.rescheduleVisits(testserver.JSON{"date": tuesday}, unchanged, changed)
	fixture.setStatus(changed, "done")

	fixture.Admin.Post("/reschedules/undo", reschedule).RequireError(http.StatusConflict, "changed_since_reschedule")

	assert.Equal(t, []string{tuesday}, fixture.reloadDates(unchanged))
}

func TestUndoReschedule_RefusesToReturnWorkToADeactivatedEmployee(t *testing.T) {
	fixture := startPlanningFixture(t)
	reschedule := fixture.rescheduleVisits(testserver.JSON{"employeeId": fixture.Seed.Admin.ID}, fixture.planVisit(monday, 30))
	fixture.Admin.Post("/users/"+fixture.Seed.Employee.ID.String()+"/deactivate", testserver.JSON{}).RequireSuccess()

	fixture.Admin.Post("/reschedules/undo", reschedule).RequireError(http.StatusConflict, "changed_since_reschedule")
}
