package planning_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

// seriesFixture is a company with one series.
type seriesFixture struct {
	testserver.Company
	t        *testing.T
	server   *testserver.Server
	customer testserver.Customer
	series   contract.Series
}

// startSeriesFixture creates, on today, a weekly Tuesday series that starts that day.
func startSeriesFixture(t *testing.T, today string, overrides testserver.JSON) seriesFixture {
	server := testserver.Start(t)
	server.SetToday(today)
	company := server.CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	series := company.CreateSeries(customer, testserver.MergeJSON(testserver.JSON{"recurrence": "week", "weekday": 2}, overrides))
	return seriesFixture{Company: company, t: t, server: server, customer: customer, series: series}
}

func (f seriesFixture) getSeriesPath() string { return "/series/" + f.series.ID.String() }

func (f seriesFixture) updateSeries(patch testserver.JSON) contract.Series {
	return testserver.Decode[contract.Series](f.Admin.Patch(f.getSeriesPath(), patch))
}

func (f seriesFixture) findAssignment(date string) contract.Assignment {
	assignments := f.Admin.ListAssignments(date, date)
	require.Len(f.t, assignments, 1, "assignments on %s", date)
	return assignments[0]
}

func (f seriesFixture) findAssignmentPath(date string) string {
	return "/assignments/" + f.findAssignment(date).ID.String()
}

func (f seriesFixture) updateAssignment(date string, patch testserver.JSON) contract.Assignment {
	return testserver.Decode[contract.Assignment](f.Admin.Patch(f.findAssignmentPath(date), patch))
}

func (f seriesFixture) listDates(from, to string) []string {
	return listDates(f.Admin.ListAssignments(from, to))
}

func (f seriesFixture) extendSeries() {
	require.NoError(f.t, f.server.RunJob(f.t.Context(), "extend-series"))
}

func (f seriesFixture) executeSQL(statement string, arguments ...any) {
	require.NoError(f.t, f.server.Database.WithContext(f.t.Context()).Exec(statement, arguments...).Error)
}
