package planning_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
)

func TestCreateSeries_WaitsForAConcurrentDeactivation(t *testing.T) {
	for _, testCase := range []struct{ statement, field, reason string }{
		{"UPDATE relations SET active = false", "objectId", "relation_inactive"},
		{"UPDATE users SET active = false WHERE role = 'employee'", "employeeId", "employee_inactive"},
	} {
		t.Run(testCase.reason, func(t *testing.T) {
			server := testserver.Start(t)
			company, db := server.CreateCompany(), server.Database.WithContext(t.Context())
			body := company.BuildSeriesBody(company.CreateCustomer(nil, nil), nil)
			deactivation := db.Begin()
			require.NoError(t, deactivation.Exec(testCase.statement).Error)
			responses := make(chan testserver.Response, 1)

			go func() { responses <- company.Admin.Post("/series", body) }()
			require.Eventually(t, func() bool {
				return db.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
			}, 20*time.Second, 10*time.Millisecond)
			require.NoError(t, deactivation.Commit().Error)

			(<-responses).RequireFieldError(testCase.field, testCase.reason)
		})
	}
}
