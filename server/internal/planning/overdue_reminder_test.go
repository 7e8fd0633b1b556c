package planning_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const overdueJobName = "count-overdue-assignments"

func TestListOverdueCounts_CountsAheadAtEightLocalTimeAcrossAClockChange(t *testing.T) {
	server := testserver.Start(t)
	server.SetToday("2027-03-25")
	company := server.CreateCompany()
	company.CreateSeries(company.CreateCustomer(nil, nil), testserver.JSON{"recurrence": "day", "interval": 3, "startDate": "2027-03-26"})

	var counts []string
	for _, item := range testserver.Decode[contract.OverdueCountList](company.Admin.Get("/overdue-counts")).Items {
		counts = append(counts, fmt.Sprint(item.RemindAt.UTC().Format("01-02 15:04 "), item.Count))
	}

	assert.Equal(t, []string{"03-26 07:00 0", "03-27 07:00 1", "03-28 06:00 1", "03-29 06:00 1", "03-30 06:00 2", "03-31 06:00 2", "04-01 06:00 2"}, counts)
}

func TestOverdueJob_EmailsTheAdminOnceADay(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	company.CreateSeries(company.CreateCustomer(nil, nil), testserver.JSON{"recurrence": "day", "startDate": "2027-01-06", "endDate": testserver.DefaultToday})

	require.NoError(t, server.RunJob(t.Context(), overdueJobName))
	require.NoError(t, server.RunJob(t.Context(), overdueJobName))

	messages := server.DeliverMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, company.Seed.Admin.Email, messages[0].To)
	assert.Regexp(t, "^2 ", messages[0].Subject)
}

func TestOverdueJob_SendsNothingAtZero(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	company.CreateAssignment(company.CreateCustomer(nil, nil), nil)

	require.NoError(t, server.RunJob(t.Context(), overdueJobName))

	assert.Empty(t, server.DeliverMessages())
}

func TestOverdueJob_SkipsAnAdminWhoTurnedTheEmailOff(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	company.CreateAssignment(company.CreateCustomer(nil, nil), testserver.JSON{"startDate": "2027-01-07"})
	require.NoError(t, server.Database.WithContext(t.Context()).Exec("UPDATE users SET overdue_email = false").Error)

	require.NoError(t, server.RunJob(t.Context(), overdueJobName))

	assert.Empty(t, server.DeliverMessages())
}
