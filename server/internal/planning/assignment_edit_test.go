package planning_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

func TestEditOccurrence_ChangesThatOccurrenceOnly(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	orderIDs := []uuid.UUID{fixture.CreateOrder(fixture.customer.Object.ID, nil).ID, fixture.customer.Order.ID}
	nextAssignment := fixture.findAssignment("2027-01-12")

	updated := fixture.updateAssignment("2027-01-05", testserver.JSON{
		"date": "2027-01-06", "employeeId": fixture.Seed.Admin.ID, "minutes": 50, "note": "Ladder", "orderIds": orderIDs,
	})

	assert.Equal(t,
		[]any{"2027-01-06", fixture.Seed.Admin.ID, 50, new("Ladder"), orderIDs},
		[]any{updated.Date.String(), updated.EmployeeID, updated.Minutes, updated.Note, listLineOrderIDs(updated)})
	assert.Equal(t, nextAssignment, fixture.findAssignment("2027-01-12"))
}

func TestEditOccurrence_WithUnchangedValuesStillFollowsTheSeries(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.updateAssignment("2027-01-12", testserver.JSON{"date": "2027-01-12", "minutes": 30, "note": nil, "orderIds": fixture.series.OrderIds})

	fixture.updateSeries(testserver.JSON{"minutes": 45})

	assert.Equal(t, 45, fixture.findAssignment("2027-01-12").Minutes)
}

func TestEditOccurrence_RejectsAnEmployee(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)

	for field, value := range (testserver.JSON{
		"date": "2027-01-06", "employeeId": fixture.Seed.Admin.ID, "minutes": 5, "note": nil, "orderIds": fixture.series.OrderIds,
	}) {
		fixture.Employee.Patch(fixture.findAssignmentPath("2027-01-05"), testserver.JSON{field: value}).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestEditOccurrence_RefusesAnOutdatedChange(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	readAt := fixture.findAssignment("2027-01-05").UpdatedAt
	fixture.server.AdvanceClock(time.Minute)
	fixture.updateAssignment("2027-01-05", testserver.JSON{"minutes": 45, "expectedUpdatedAt": readAt})

	response := fixture.Admin.Patch(fixture.findAssignmentPath("2027-01-05"), testserver.JSON{"minutes": 60, "expectedUpdatedAt": readAt})

	response.RequireError(http.StatusConflict, "edit_conflict")
}

func TestReschedule_MakesSkippedWorkPlanned(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.updateAssignment("2027-01-05", testserver.JSON{"status": "skipped", "skipReason": "Rain"})

	updated := fixture.updateAssignment("2027-01-05", testserver.JSON{"date": "2027-01-07"})

	assert.Equal(t, contract.AssignmentStatusPlanned, updated.Status)
	assert.Nil(t, updated.SkipReason)
}

func TestReschedule_StoresTheChoiceNotToNotify(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)

	updated := fixture.updateAssignment("2027-01-05", testserver.JSON{"date": "2027-01-07", "notifyCustomer": false})

	var stored model.Assignment
	require.NoError(t, fixture.server.Database.WithContext(t.Context()).Take(&stored, "id = ?", updated.ID).Error)
	assert.False(t, stored.NotifyOnChange)
}

func TestReschedule_RefusesFinishedWork(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.updateAssignment("2027-01-05", testserver.JSON{"status": "done"})

	fixture.Admin.Patch(fixture.findAssignmentPath("2027-01-05"), testserver.JSON{"date": "2027-01-07"}).RequireError(http.StatusConflict, "already_done")
}
