package statistics

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

func TestGetYearEarlier(t *testing.T) {
	for _, testCase := range []struct {
		unit                           contract.StatisticsPeriod
		date, expectedFrom, expectedTo string
	}{
		{contract.StatisticsPeriodYear, "2027-06-15", "2026-01-01", "2026-12-31"},
		{contract.StatisticsPeriodMonth, "2029-02-10", "2028-02-01", "2028-02-29"},
		{contract.StatisticsPeriodWeek, "2027-01-08", "2025-12-29", "2026-01-04"},
		{contract.StatisticsPeriodWeek, "2027-01-01", "2025-12-22", "2025-12-28"},
		{contract.StatisticsPeriodDay, "2028-02-29", "2027-02-28", "2027-02-28"},
	} {
		expected := period{testCase.unit, calendar.MustParse(testCase.expectedFrom), calendar.MustParse(testCase.expectedTo)}

		assert.Equal(t, expected, newPeriod(testCase.unit, calendar.MustParse(testCase.date)).getYearEarlier(), testCase.date)
	}
}
