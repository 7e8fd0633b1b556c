package recurrence_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/recurrence"
)

const (
	monday   = 1
	tuesday  = 2
	thursday = 4
	friday   = 5
)

var parseDate = calendar.MustParse

func formatDates(dates []calendar.Date) []string {
	texts := []string{}
	for _, date := range dates {
		texts = append(texts, date.String())
	}
	return texts
}

func expandToHorizon(rule recurrence.Rule, today calendar.Date) []calendar.Date {
	return recurrence.ExpandOccurrences(rule, rule.StartDate, recurrence.CalculateHorizon(rule, today))
}

func TestExpandOccurrences_FollowsTheRule(t *testing.T) {
	for _, row := range []struct {
		name               string
		rule               recurrence.Rule
		startDate, endDate string
		expectedDates      []string
	}{
		{
			"one-off", recurrence.Rule{Kind: recurrence.None, Interval: 1},
			"2027-01-08", "2027-12-31", []string{"2027-01-08"},
		},
		{
			"an excluded weekday is left out", recurrence.Rule{Kind: recurrence.Day, Interval: 2, ExcludedWeekdays: []int{6, 7}},
			"2027-01-08", "2027-01-18", []string{"2027-01-08", "2027-01-12", "2027-01-14", "2027-01-18"},
		},
		{
			"weeks step straight through week 53", recurrence.Rule{Kind: recurrence.Week, Interval: 2, Weekday: tuesday},
			"2026-12-15", "2027-01-12", []string{"2026-12-15", "2026-12-29", "2027-01-12"},
		},
		{
			"the weekday survives the end of summer time", recurrence.Rule{Kind: recurrence.Week, Interval: 1, Weekday: tuesday},
			"2027-10-26", "2027-11-09", []string{"2027-10-26", "2027-11-02", "2027-11-09"},
		},
		{
			"a fifth weekday means the last", recurrence.Rule{Kind: recurrence.Month, Interval: 1},
			"2027-03-30", "2027-06-30", []string{"2027-03-30", "2027-04-27", "2027-05-25", "2027-06-29"},
		},
		{
			"a fourth weekday stays the fourth", recurrence.Rule{Kind: recurrence.Month, Interval: 1},
			"2027-02-23", "2027-03-31", []string{"2027-02-23", "2027-03-23"},
		},
		{
			"months step by the interval", recurrence.Rule{Kind: recurrence.Month, Interval: 3},
			"2027-01-05", "2027-07-31", []string{"2027-01-05", "2027-04-06", "2027-07-06"},
		},
	} {
		row.rule.StartDate, row.rule.EndDate = parseDate(row.startDate), new(parseDate(row.endDate))

		assert.Equal(t, row.expectedDates, formatDates(expandToHorizon(row.rule, row.rule.StartDate)), row.name)
	}
}

func TestCalculateHorizon_CountsFromAFutureStartDate(t *testing.T) {
	rule := recurrence.Rule{Kind: recurrence.Day, Interval: 1, StartDate: parseDate("2027-06-01")}

	assert.Equal(t, "2028-05-31", recurrence.CalculateHorizon(rule, parseDate("2027-01-08")).String())
}

func TestWeekNumbers_GiveExactlyThreeOccurrencesOnEveryCreationDate(t *testing.T) {
	for today := parseDate("2026-01-01"); today.Before(parseDate("2028-01-01")); today = today.AddDays(1) {
		for weekday := 1; weekday <= 7; weekday++ {
			rule := recurrence.Rule{Kind: recurrence.WeekNumbers, Weekday: weekday, WeekNumbers: []int{10, 20, 30}, StartDate: today}

			var weeks []int
			for _, date := range expandToHorizon(rule, today) {
				_, week := date.ISOWeek()
				weeks = append(weeks, week)
			}

			require.ElementsMatch(t, rule.WeekNumbers, weeks, "today %s, weekday %d", today, weekday)
		}
	}
}

func buildLeapWeekRule(startDate string) recurrence.Rule {
	return recurrence.Rule{Kind: recurrence.WeekNumbers, Weekday: friday, WeekNumbers: []int{53}, StartDate: parseDate(startDate)}
}

func TestLeapWeek_IsGeneratedWhenLessThan53WeeksAway(t *testing.T) {
	rule := buildLeapWeekRule("2026-10-01")

	assert.Equal(t, []string{"2027-01-01"}, formatDates(expandToHorizon(rule, rule.StartDate)))
	assert.Nil(t, recurrence.FindDeferredLeapWeekDate(rule, rule.StartDate))
}

func TestLeapWeek_IsDeferredWhenFurtherAway(t *testing.T) {
	rule := buildLeapWeekRule("2027-01-04")

	assert.Empty(t, expandToHorizon(rule, rule.StartDate))
	assert.Equal(t, new(parseDate("2032-12-31")), recurrence.FindDeferredLeapWeekDate(rule, rule.StartDate))
}

func TestAlignStartDate_KeepsTheISOWeeks(t *testing.T) {
	for _, row := range []struct {
		startDate                string
		previousWeekday, weekday int
		expectedFirstDate        string
	}{
		{"2027-01-05", tuesday, thursday, "2027-01-07"},
		{"2027-01-05", tuesday, monday, "2027-01-04"},
		{"2027-01-06", tuesday, friday, "2027-01-15"},
	} {
		previousRule := recurrence.Rule{Kind: recurrence.Week, Interval: 4, Weekday: row.previousWeekday, StartDate: parseDate(row.startDate)}
		rule := previousRule
		rule.Weekday = row.weekday

		rule.StartDate = recurrence.AlignStartDate(previousRule, rule)

		assert.Equal(t, row.expectedFirstDate, expandToHorizon(rule, rule.StartDate)[0].String())
	}
}
