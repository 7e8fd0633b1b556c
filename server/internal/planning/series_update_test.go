package planning_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestUpdateSeries_LeavesFinishedMovedAndDeletedOccurrences(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-05-05", testserver.JSON{"startDate": "2027-05-04"})
	fixture.updateAssignment("2027-05-04", testserver.JSON{"status": "done"})
	fixture.updateAssignment("2027-05-11", testserver.JSON{"date": "2027-05-13"})
	fixture.Admin.Delete(fixture.findAssignmentPath("2027-05-18")).RequireSuccess()

	series := fixture.updateSeries(testserver.JSON{"minutes": 45})
	fixture.extendSeries()

	minutesByDate := map[string]int{}
	for _, assignment := range fixture.Admin.ListAssignments("2027-05-01", "2027-05-31") {
		minutesByDate[assignment.Date.String()] = assignment.Minutes
	}
	assert.Equal(t, map[string]int{"2027-05-04": 30, "2027-05-13": 30, "2027-05-25": 45}, minutesByDate)
	assert.Equal(t, new(1), series.RetainedCount)
}

func TestUpdateSeries_AppliesANewWeekdayFromTheFirstFreeWeek(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.server.SetToday("2027-05-05")

	fixture.updateSeries(testserver.JSON{"weekday": 4})
	fixture.extendSeries()

	assert.Equal(t, []string{"2027-04-27", "2027-05-04", "2027-05-13", "2027-05-20"}, fixture.listDates("2027-04-26", "2027-05-23"))
}

func TestUpdateSeries_KeepsTheISOWeeksAndAnAnnouncedOccurrence(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", testserver.JSON{"interval": 4})
	fixture.server.SetToday("2027-03-01")
	fixture.executeSQL("UPDATE assignments SET status = 'announced' WHERE date = '2027-03-02'")

	fixture.updateSeries(testserver.JSON{"weekday": 1})

	assert.Equal(t, []string{"2027-03-02", "2027-03-29"}, fixture.listDates("2027-03-01", "2027-04-18"))
}

func TestUpdateSeries_RetainsAnOccurrenceWhoseReplacementIsInThePast(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-06", testserver.JSON{"weekday": 4})

	series := fixture.updateSeries(testserver.JSON{"weekday": 1})

	assert.Equal(t, []string{"2027-01-07", "2027-01-11"}, fixture.listDates("2027-01-04", "2027-01-17"))
	assert.Equal(t, new(1), series.RetainedCount)
}

func TestUpdateSeries_KeepsOneVisitWhenASeriesWithHistoryBecomesOneOff(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.updateAssignment("2027-01-05", testserver.JSON{"status": "done"})

	fixture.updateSeries(testserver.JSON{"recurrence": "none", "startDate": "2027-01-21"})

	assert.Equal(t, []string{"2027-01-05", "2027-01-21"}, fixture.listDates("2027-01-01", "2027-12-31"))
}

func TestUpdateSeries_LeavesNoTombstoneOfAReplacedOccurrence(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.updateSeries(testserver.JSON{"interval": 2})

	fixture.updateSeries(testserver.JSON{"interval": 1})

	assert.Equal(t, []string{"2027-01-05", "2027-01-12", "2027-01-19"}, fixture.listDates("2027-01-04", "2027-01-24"))
}

func TestUpdateSeries_ReplacesTheLinesOfFutureOccurrences(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-08", testserver.JSON{"startDate": "2027-01-05"})
	order := fixture.CreateOrder(fixture.customer.Object.ID, nil)

	fixture.updateSeries(testserver.JSON{"orderIds": []uuid.UUID{order.ID}})

	assert.Equal(t, []uuid.UUID{fixture.customer.Order.ID}, listLineOrderIDs(fixture.findAssignment("2027-01-05")))
	assert.Equal(t, []uuid.UUID{order.ID}, listLineOrderIDs(fixture.findAssignment("2027-01-12")))
}

func TestUpdateSeries_AcceptsASeriesThatStartedYearsAgo(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.server.SetToday("2029-01-05")

	assert.Equal(t, 45, fixture.updateSeries(testserver.JSON{"minutes": 45}).Minutes)
}

func TestUpdateSeries_RefusesAnOutdatedChange(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.server.AdvanceClock(time.Minute)
	fixture.updateSeries(testserver.JSON{"minutes": 45, "expectedUpdatedAt": fixture.series.UpdatedAt})

	response := fixture.Admin.Patch(fixture.getSeriesPath(), testserver.JSON{"minutes": 60, "expectedUpdatedAt": fixture.series.UpdatedAt})

	response.RequireError(http.StatusConflict, "edit_conflict")
}

func TestUpdateSeries_NamesTheInvalidField(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.executeSQL("UPDATE users SET active = false WHERE id = ?", fixture.Seed.Employee.ID)
	adminPatch := testserver.JSON{"employeeId": fixture.Seed.Admin.ID}

	for _, row := range []struct {
		patch         testserver.JSON
		field, reason string
	}{
		{testserver.JSON{"interval": 0}, "interval", "too_small"},
		{testserver.JSON{"weekNumbers": []int{54}}, "weekNumbers", "too_large"},
		{testserver.JSON{"endDate": "2027-01-04"}, "endDate", "before_start"},
		{testserver.JSON{"recurrence": "none", "startDate": "2027-01-04"}, "startDate", "before_today"},
		{testserver.JSON{"employeeId": fixture.Seed.Employee.ID}, "employeeId", "employee_inactive"},
	} {
		fixture.Admin.Patch(fixture.getSeriesPath(), testserver.MergeJSON(adminPatch, row.patch)).RequireFieldError(row.field, row.reason)
	}
}

func TestPreviewSeriesUpdate_ReturnsTheResultWithoutStoringIt(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", testserver.JSON{"endDate": "2027-01-17"})
	fixture.updateAssignment("2027-01-05", testserver.JSON{"minutes": 60})

	response := fixture.Admin.Post(fixture.getSeriesPath()+"/preview", testserver.JSON{"weekday": 4})

	assert.JSONEq(t, `{"dates": ["2027-01-14"], "retainedCount": 1, "deferredWeek53Date": null}`, string(response.Body))
	assert.Equal(t, []string{"2027-01-05", "2027-01-12"}, fixture.listDates("2027-01-04", "2027-01-17"))
}

func TestListSeries_OmitsFinishedOneOffWork(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-08", nil)
	fixture.CreateDoneAssignments(fixture.customer, 1)

	list := testserver.Decode[contract.SeriesList](fixture.Admin.Get("/series?relationId=" + fixture.customer.Relation.ID.String()))

	assert.Equal(t, []contract.Series{fixture.series}, list.Items)
}

func listLineOrderIDs(assignment contract.Assignment) []uuid.UUID {
	var orderIDs []uuid.UUID
	for _, line := range assignment.Lines {
		orderIDs = append(orderIDs, line.OrderID)
	}
	return orderIDs
}
