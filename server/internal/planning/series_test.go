package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

func listDates(assignments []contract.Assignment) []string {
	dates := []string{}
	for _, assignment := range assignments {
		dates = append(dates, assignment.Date.String())
	}
	return dates
}

func TestCreateSeries_StartsOnTheFirstWeekdayAfterTheStartDate(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	company.CreateSeries(company.CreateCustomer(nil, nil), testserver.JSON{"recurrence": "week", "weekday": 2, "startDate": "2027-01-08"})

	assert.Equal(t, []string{"2027-01-12"}, listDates(company.Admin.ListAssignments("2027-01-01", "2027-01-17")))
}

func TestCreateSeries_GeneratesEveryTuesdayForTwelveMonths(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	var expectedDates []string
	for weekIndex := range 52 {
		expectedDates = append(expectedDates, calendar.MustParse("2027-01-12").AddDays(weekIndex*7).String())
	}

	company.CreateSeries(company.CreateCustomer(nil, nil), testserver.JSON{"recurrence": "week", "weekday": 2})

	assert.Equal(t, expectedDates, listDates(company.Admin.ListAssignments("2027-01-08", "2028-02-01")))
}

func TestCreateSeries_NamesTheInvalidField(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer, otherCustomer := company.CreateCustomer(nil, nil), company.CreateCustomer(nil, nil)

	for _, row := range []struct {
		field  string
		value  any
		reason string
	}{
		{"interval", 0, "too_small"},
		{"weekNumbers", []int{54}, "too_large"},
		{"endDate", "2027-01-07", "before_start"},
		{"startDate", "2025-01-01", "too_far_in_past"},
		{"orderIds", []any{otherCustomer.Order.ID}, "order_of_other_object"},
	} {
		body := company.BuildSeriesBody(customer, testserver.JSON{row.field: row.value})

		company.Admin.Post("/series", body).RequireFieldError(row.field, row.reason)
	}
}
