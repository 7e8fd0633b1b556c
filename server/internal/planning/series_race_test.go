package planning_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
)

// runDuringUpdate calls action while statement is uncommitted, and commits once action waits for a lock.
func runDuringUpdate[T any](t *testing.T, server *testserver.Server, statement string, action func() T) T {
	db := server.Database.WithContext(t.Context())
	update := db.Begin()
	require.NoError(t, update.Exec(statement).Error)
	results := make(chan T, 1)
	go func() { results <- action() }()
	require.Eventually(t, func() bool {
		return db.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
	}, 20*time.Second, 10*time.Millisecond)
	require.NoError(t, update.Commit().Error)
	return <-results
}

func TestCreateSeries_WaitsForAConcurrentDeactivation(t *testing.T) {
	for _, testCase := range []struct{ statement, field, reason string }{
		{"UPDATE relations SET active = false", "objectId", "relation_inactive"},
		{"UPDATE users SET active = false WHERE role = 'employee'", "employeeId", "employee_inactive"},
	} {
		t.Run(testCase.reason, func(t *testing.T) {
			server := testserver.Start(t)
			company := server.CreateCompany()
			body := company.BuildSeriesBody(company.CreateCustomer(nil, nil), nil)

			response := runDuringUpdate(t, server, testCase.statement, func() testserver.Response { return company.Admin.Post("/series", body) })

			response.RequireFieldError(testCase.field, testCase.reason)
		})
	}
}

func TestExtendSeries_WaitsForAConcurrentPriceEdit(t *testing.T) {
	fixture := startSeriesFixture(t, "2027-01-06", nil)
	fixture.server.SetToday("2027-01-13")

	err := runDuringUpdate(t, fixture.server, "UPDATE orders SET amount_cents = 5000, net_cents = 5000", func() error {
		return fixture.server.RunJob(t.Context(), "extend-series")
	})

	require.NoError(t, err)
	assert.Equal(t, new(int64(5000)), fixture.findAssignment("2028-01-11").Lines[0].AmountCents)
}
