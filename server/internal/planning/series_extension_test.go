package planning_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/planning"
)

func TestExtendSeries_IsSafeToRepeatOnTwoInstances(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-06", nil)
	fixture.server.SetToday("2027-01-13")

	var group sync.WaitGroup
	for _, instance := range []*testserver.Server{fixture.server, fixture.server.StartSecondInstance()} {
		group.Go(func() { assert.NoError(t, instance.RunJob(t.Context(), "extend-series")) })
	}
	group.Wait()
	fixture.extendSeries()

	dates := fixture.listDates("2027-01-06", "2028-02-01")
	require.Len(t, dates, 53)
	assert.Equal(t, "2028-01-11", dates[52])
}

func TestExtendSeries_ReachesEveryBatch(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-06", nil)
	fixture.executeSQL(`
		WITH copies AS (
			INSERT INTO series (id, company_id, object_id, employee_id, recurrence, "interval", weekday, start_date, generated_through, minutes, created_at)
			SELECT gen_random_uuid(), company_id, object_id, employee_id, recurrence, "interval", weekday, start_date, generated_through, minutes, created_at
			FROM series, generate_series(1, 600) RETURNING id, company_id)
		INSERT INTO series_orders SELECT company_id, id, ?, 0 FROM copies`, fixture.customer.Order.ID)
	fixture.server.SetToday("2027-01-13")

	fixture.extendSeries()

	assert.Len(t, fixture.listDates("2028-01-11", "2028-01-11"), 601)
}

func TestExtendSeries_GeneratesNothingWhenAllOrdersAreArchived(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-06", nil)
	fixture.executeSQL("UPDATE orders SET archived = true")
	fixture.server.SetToday("2027-01-13")

	fixture.extendSeries()

	assert.Empty(t, fixture.listDates("2028-01-06", "2028-02-01"))
}

func (f seriesFixture) deactivateRelation() {
	f.executeSQL("UPDATE relations SET active = false")
	db := f.server.Database.WithContext(f.t.Context())
	require.NoError(f.t, planning.StopRelationWork(db, f.customer.Relation.ID, calendar.GetToday(f.server.Clock)))
}

func TestStopRelationWork_LeavesOnlyPastWorkAfterAnExtension(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-08", testserver.JSON{"startDate": "2027-01-05"})

	fixture.deactivateRelation()
	fixture.server.SetToday("2027-01-20")
	fixture.extendSeries()

	assert.Equal(t, []string{"2027-01-05"}, fixture.listDates("2027-01-01", "2028-02-01"))
}

func TestResumeRelationWork_GeneratesFromTodayExceptDeletedOccurrences(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-08", nil)
	fixture.Admin.Delete(fixture.findAssignmentPath("2027-02-02")).RequireSuccess()
	fixture.deactivateRelation()
	fixture.executeSQL("UPDATE relations SET active = true")

	err := planning.ResumeRelationWork(fixture.server.Database.WithContext(t.Context()), fixture.customer.Relation.ID, calendar.MustParse("2027-01-20"))

	require.NoError(t, err)
	assert.Equal(t, []string{"2027-01-26", "2027-02-09"}, fixture.listDates("2027-01-01", "2027-02-14"))
}
