package recurrence

import (
	"slices"

	"zeemplan/server/internal/calendar"
)

// GetPeriodStart returns the first day of the day, ISO week or month that holds date. A series has
// at most one occurrence per period. Kind None has a single period, which starts on the zero date.
func GetPeriodStart(kind Kind, date calendar.Date) calendar.Date {
	switch kind {
	case Day:
		return date
	case Week, WeekNumbers:
		return date.StartOfWeek()
	case Month:
		return date.StartOfMonth()
	default:
		return calendar.Date{}
	}
}

// ExpandUnoccupied is ExpandOccurrences without the periods that hold one of occupiedDates.
func ExpandUnoccupied(rule Rule, firstDate, lastDate calendar.Date, occupiedDates []calendar.Date) []calendar.Date {
	isOccupied := make(map[calendar.Date]bool, len(occupiedDates))
	for _, date := range occupiedDates {
		isOccupied[GetPeriodStart(rule.Kind, date)] = true
	}
	return slices.DeleteFunc(ExpandOccurrences(rule, firstDate, lastDate), func(date calendar.Date) bool {
		return isOccupied[GetPeriodStart(rule.Kind, date)]
	})
}
