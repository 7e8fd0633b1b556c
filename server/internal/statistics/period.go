package statistics

import (
	"time"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// period is a year, month, ISO week or day; to is inclusive. Its intervals are the months of a
// year, or else its days.
type period struct {
	unit     contract.StatisticsPeriod
	from, to calendar.Date
}

func newPeriod(unit contract.StatisticsPeriod, date calendar.Date) period {
	switch unit {
	case contract.StatisticsPeriodYear:
		year := date.Time().Year()
		return period{unit, calendar.NewDate(year, time.January, 1), calendar.NewDate(year, time.December, 31)}
	case contract.StatisticsPeriodMonth:
		return period{unit, date.StartOfMonth(), date.StartOfMonth().AddMonths(1).AddDays(-1)}
	case contract.StatisticsPeriodWeek:
		return period{unit, date.StartOfWeek(), date.StartOfWeek().AddDays(6)}
	default:
		return period{unit, date, date}
	}
}

// getYearEarlier returns the same period last year. Week 53 maps to last year's final week, and
// 29 February to 28 February.
func (p period) getYearEarlier() period {
	if p.unit == contract.StatisticsPeriodWeek {
		year, week := p.from.ISOWeek()
		finalWeek := calendar.FromISOWeek(year, 1, 1).AddDays(-7)
		return newPeriod(p.unit, calendar.Min(calendar.FromISOWeek(year-1, week, 1), finalWeek))
	}
	endOfMonth := p.from.StartOfMonth().AddMonths(-11).AddDays(-1)
	return newPeriod(p.unit, calendar.Min(p.from.AddMonths(-12), endOfMonth))
}

func (p period) getIntervalIndex(date calendar.Date) int {
	if p.unit == contract.StatisticsPeriodYear {
		return int(date.Time().Month()) - 1
	}
	return date.DaysSince(p.from)
}

func (p period) buildIntervals() []contract.TurnoverInterval {
	intervals := make([]contract.TurnoverInterval, p.getIntervalIndex(p.to)+1)
	for index := range intervals {
		intervals[index].From = p.from.AddDays(index)
		if p.unit == contract.StatisticsPeriodYear {
			intervals[index].From = p.from.AddMonths(index)
		}
	}
	return intervals
}
