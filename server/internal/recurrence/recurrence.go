// Package recurrence expands a recurrence rule into dates.
package recurrence

import (
	"iter"
	"slices"

	"zeemplan/server/internal/calendar"
)

// Kind is the unit by which a rule repeats.
type Kind string

// The kinds of rule.
const (
	None        Kind = "none"
	Day         Kind = "day"
	Week        Kind = "week"
	Month       Kind = "month"
	WeekNumbers Kind = "weekNumbers"
)

// HasWeekday reports whether rules of this kind use their Weekday.
func (k Kind) HasWeekday() bool { return k == Week || k == WeekNumbers }

const (
	horizonMonths = 12
	leapWeek      = 53
)

// Rule describes the dates of a series. Interval is at least 1, Weekday is 1 (Monday) to 7, and
// WeekNumbers are 1 to 53.
type Rule struct {
	Kind             Kind
	Interval         int
	Weekday          int
	WeekNumbers      []int
	ExcludedWeekdays []int
	StartDate        calendar.Date
	// EndDate is inclusive, and nil for an endless rule.
	EndDate *calendar.Date
}

// CalculateHorizon returns the last date, inclusive, through which rule is generated as of today.
func CalculateHorizon(rule Rule, today calendar.Date) calendar.Date {
	base := calendar.Max(today, rule.StartDate)
	if rule.Kind != WeekNumbers {
		return base.AddMonths(horizonMonths).AddDays(-1)
	}
	// The horizon is the latest next occurrence of a listed week, so that each appears once.
	horizon := base
	for _, week := range rule.WeekNumbers {
		if date := findNextISOWeekDate(base, week, rule.Weekday); date.DaysSince(base) < leapWeek*7 {
			horizon = calendar.Max(horizon, date)
		}
	}
	return horizon
}

// FindDeferredLeapWeekDate returns the next date of rule in week 53 when that lies beyond the
// horizon, or else nil.
func FindDeferredLeapWeekDate(rule Rule, today calendar.Date) *calendar.Date {
	if rule.Kind != WeekNumbers || !slices.Contains(rule.WeekNumbers, leapWeek) {
		return nil
	}
	date := findNextISOWeekDate(calendar.Max(today, rule.StartDate), leapWeek, rule.Weekday)
	if !date.After(CalculateHorizon(rule, today)) {
		return nil
	}
	return &date
}

// ExpandOccurrences returns the dates of rule from firstDate through lastDate, in ascending order.
func ExpandOccurrences(rule Rule, firstDate, lastDate calendar.Date) []calendar.Date {
	firstDate = calendar.Max(firstDate, rule.StartDate)
	if rule.EndDate != nil {
		lastDate = calendar.Min(lastDate, *rule.EndDate)
	}
	dates := []calendar.Date{}
	for date := range iterateCandidates(rule, lastDate) {
		if date.After(lastDate) {
			break
		}
		if !date.Before(firstDate) && !slices.Contains(rule.ExcludedWeekdays, date.Weekday()) {
			dates = append(dates, date)
		}
	}
	return dates
}

// iterateCandidates yields ascending dates. They may precede StartDate and exceed lastDate.
func iterateCandidates(rule Rule, lastDate calendar.Date) iter.Seq[calendar.Date] {
	switch rule.Kind {
	case Day:
		return iterateSteps(func(index int) calendar.Date { return rule.StartDate.AddDays(index * rule.Interval) })
	case Week:
		firstDate := rule.StartDate.NextWeekday(rule.Weekday)
		return iterateSteps(func(index int) calendar.Date { return firstDate.AddDays(index * rule.Interval * 7) })
	case Month:
		return iterateSteps(func(index int) calendar.Date { return findWeekdayOfMonth(rule.StartDate, index*rule.Interval) })
	case WeekNumbers:
		return slices.Values(listWeekNumberDates(rule, lastDate))
	default:
		return slices.Values([]calendar.Date{rule.StartDate})
	}
}

func iterateSteps(getDate func(index int) calendar.Date) iter.Seq[calendar.Date] {
	return func(yield func(calendar.Date) bool) {
		for index := 0; ; index++ {
			if !yield(getDate(index)) {
				return
			}
		}
	}
}

// findWeekdayOfMonth returns the weekday-of-month of startDate, monthOffset months later.
// A fifth weekday means the last of the month.
func findWeekdayOfMonth(startDate calendar.Date, monthOffset int) calendar.Date {
	firstOfMonth := startDate.StartOfMonth().AddMonths(monthOffset)
	weekIndex := (startDate.Time().Day() - 1) / 7
	date := firstOfMonth.NextWeekday(startDate.Weekday()).AddDays(weekIndex * 7)
	if date.StartOfMonth() != firstOfMonth {
		return date.AddDays(-7)
	}
	return date
}

func listWeekNumberDates(rule Rule, lastDate calendar.Date) []calendar.Date {
	weeks := slices.Compact(slices.Sorted(slices.Values(rule.WeekNumbers)))
	firstYear, _ := rule.StartDate.ISOWeek()
	lastYear, _ := lastDate.ISOWeek()
	var dates []calendar.Date
	for year := firstYear; year <= lastYear; year++ {
		for _, week := range weeks {
			if date, exists := findISOWeekDate(year, week, rule.Weekday); exists {
				dates = append(dates, date)
			}
		}
	}
	return dates
}

// findNextISOWeekDate returns the first date on or after firstDate in week, which is 1 to 53.
func findNextISOWeekDate(firstDate calendar.Date, week, weekday int) calendar.Date {
	for year, _ := firstDate.ISOWeek(); ; year++ {
		if date, exists := findISOWeekDate(year, week, weekday); exists && !date.Before(firstDate) {
			return date
		}
	}
}

// findISOWeekDate reports false for week 53 of a year that has 52 weeks.
func findISOWeekDate(year, week, weekday int) (calendar.Date, bool) {
	date := calendar.FromISOWeek(year, week, weekday)
	_, actualWeek := date.ISOWeek()
	return date, actualWeek == week
}
