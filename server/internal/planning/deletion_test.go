package planning_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestDeleteAssignment_EndsTheSeriesWithScopeFollowing(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)

	fixture.Admin.Delete(fixture.findAssignmentPath("2027-02-02") + "?scope=following").RequireSuccess()
	fixture.server.SetToday("2027-01-12")
	fixture.extendSeries()

	assert.Equal(t, []string{"2027-01-05", "2027-01-12", "2027-01-19", "2027-01-26"}, fixture.listDates("2027-01-01", "2028-02-01"))
}

func TestDeleteAssignment_KeepsLaterFinishedWork(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-20", testserver.JSON{"startDate": "2027-01-05"})
	fixture.updateAssignment("2027-01-19", testserver.JSON{"status": "done"})

	fixture.Admin.Delete(fixture.findAssignmentPath("2027-01-12") + "?scope=following").RequireSuccess()

	assert.Equal(t, []string{"2027-01-05", "2027-01-19"}, fixture.listDates("2027-01-01", "2028-02-01"))
}

func TestDeleteAssignment_RefusesFinishedWork(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	fixture.updateAssignment("2027-01-05", testserver.JSON{"status": "done"})

	fixture.Admin.Delete(fixture.findAssignmentPath("2027-01-05")).RequireError(http.StatusConflict, "already_done")
}

func TestDeleteSeries_KeepsOnlyFinishedWork(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-13", testserver.JSON{"startDate": "2027-01-05"})
	fixture.updateAssignment("2027-01-05", testserver.JSON{"status": "done"})

	fixture.Admin.Delete(fixture.getSeriesPath()).RequireSuccess()
	fixture.server.SetToday("2027-01-27")
	fixture.extendSeries()

	assert.Equal(t, []string{"2027-01-05"}, fixture.listDates("2027-01-01", "2028-02-01"))
}

func TestDeleteSeries_RemovesASeriesWithoutFinishedWork(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)

	fixture.Admin.Delete(fixture.getSeriesPath()).RequireSuccess()

	fixture.Admin.Get(fixture.getSeriesPath()).RequireError(http.StatusNotFound, "not_found")
}

func TestDeleteAssignment_ReturnsTheDeletedAssignment(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-05", nil)
	assignment := fixture.findAssignment("2027-01-12")

	deleted := testserver.Decode[contract.Assignment](fixture.Admin.Delete("/assignments/" + assignment.ID.String()))

	assert.Equal(t, assignment, deleted)
}
