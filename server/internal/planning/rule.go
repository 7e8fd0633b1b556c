package planning

import (
	"slices"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/recurrence"
)

const maxBackdateMonths = 12

// BuildRule returns the recurrence rule that series stores.
func BuildRule(series model.Series) recurrence.Rule {
	return recurrence.Rule{
		Kind:             recurrence.Kind(series.Recurrence),
		Interval:         series.Interval,
		Weekday:          optional.GetOr(series.Weekday, series.StartDate.Weekday()),
		WeekNumbers:      series.WeekNumbers,
		ExcludedWeekdays: series.ExcludedWeekdays,
		StartDate:        series.StartDate,
		EndDate:          series.EndDate,
	}
}

// NormalizeRule clears the rule fields that the recurrence does not use, or returns their errors.
func NormalizeRule(series *model.Series, today calendar.Date) error {
	return normalizeRuleFrom(series, today.AddMonths(-maxBackdateMonths))
}

func normalizeRuleFrom(series *model.Series, earliestStartDate calendar.Date) error {
	var fieldErrors apperror.FieldErrors
	if series.StartDate.Before(earliestStartDate) {
		fieldErrors.Add("startDate", "too_far_in_past", "must not precede %s, got %s", earliestStartDate, series.StartDate)
	}
	if series.EndDate != nil && series.EndDate.Before(series.StartDate) {
		fieldErrors.Add("endDate", "before_start", "must not precede startDate %s, got %s", series.StartDate, series.EndDate)
	}
	if series.Recurrence == contract.RecurrenceWeekNumbers && len(series.WeekNumbers) == 0 {
		fieldErrors.Add("weekNumbers", "required", "is required when recurrence is weekNumbers")
	}

	if recurrence.Kind(series.Recurrence).HasWeekday() {
		series.Weekday = new(optional.GetOr(series.Weekday, series.StartDate.Weekday()))
	} else {
		series.Weekday = nil
	}
	series.WeekNumbers = buildSortedSet(series.WeekNumbers, series.Recurrence == contract.RecurrenceWeekNumbers)
	series.ExcludedWeekdays = buildSortedSet(series.ExcludedWeekdays, series.Recurrence == contract.RecurrenceDay)
	return fieldErrors.Err()
}

// buildSortedSet returns the distinct values in ascending order, or none when isUsed is false.
// The result is never nil.
func buildSortedSet(values []int, isUsed bool) []int {
	if !isUsed || len(values) == 0 {
		return []int{}
	}
	return slices.Compact(slices.Sorted(slices.Values(values)))
}
