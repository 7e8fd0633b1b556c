package recurrence

import (
	"reflect"
	"slices"

	"zeemplan/server/internal/calendar"
)

// Edit is a change of a series. Its dates are original dates.
type Edit struct {
	PreviousRule Rule
	Rule         Rule
	Today        calendar.Date
	// EditableDates are the occurrences that the edit may change, in ascending order.
	EditableDates []calendar.Date
	// FixedDates are all other occurrences, the deleted ones included.
	FixedDates []calendar.Date
}

// EditPlan divides an Edit's EditableDates over UpdatedDates, RetainedDates and RemovedDates.
type EditPlan struct {
	UpdatedDates  []calendar.Date
	RetainedDates []calendar.Date
	RemovedDates  []calendar.Date
	AddedDates    []calendar.Date
}

// PlanEdit returns what edit does to the occurrences from Today through the horizon.
func PlanEdit(edit Edit) EditPlan {
	if edit.Rule.Kind == None && len(edit.EditableDates) > 0 {
		// The one date replaces the editable ones, so the history of a series that used to repeat
		// must not occupy the single period.
		edit.FixedDates = slices.DeleteFunc(slices.Clone(edit.FixedDates), func(date calendar.Date) bool { return date != edit.Rule.StartDate })
	}
	var plan EditPlan
	horizon := CalculateHorizon(edit.Rule, edit.Today)
	isRuleUnchanged := reflect.DeepEqual(edit.PreviousRule, edit.Rule)
	ruleDates := ExpandUnoccupied(edit.Rule, edit.Today, horizon, edit.FixedDates)
	for _, date := range edit.EditableDates {
		switch {
		case isRuleUnchanged || slices.Contains(ruleDates, date):
			plan.UpdatedDates = append(plan.UpdatedDates, date)
		case len(plan.RetainedDates) == 0 && isReplacementInPast(edit, date):
			plan.RetainedDates = append(plan.RetainedDates, date)
		default:
			plan.RemovedDates = append(plan.RemovedDates, date)
		}
	}
	plan.AddedDates = ExpandUnoccupied(edit.Rule, edit.Today, horizon, slices.Concat(edit.FixedDates, plan.UpdatedDates, plan.RetainedDates))
	return plan
}

// isReplacementInPast reports whether the rule's date in the period of date precedes Today, so that
// removing date would leave the period without a visit.
func isReplacementInPast(edit Edit, date calendar.Date) bool {
	if edit.Rule.EndDate != nil && date.After(*edit.Rule.EndDate) {
		return false
	}
	return len(ExpandUnoccupied(edit.Rule, GetPeriodStart(edit.Rule.Kind, date), edit.Today.AddDays(-1), edit.FixedDates)) > 0
}

// AlignStartDate returns the start date with which rule keeps the ISO weeks of previousRule when
// its weekday differs. A start date that was changed itself is returned as it is.
func AlignStartDate(previousRule, rule Rule) calendar.Date {
	if !previousRule.Kind.HasWeekday() || !rule.Kind.HasWeekday() || rule.StartDate != previousRule.StartDate {
		return rule.StartDate
	}
	firstMonday := previousRule.StartDate.NextWeekday(previousRule.Weekday).StartOfWeek()
	firstDate := firstMonday.NextWeekday(rule.Weekday)
	if rule.StartDate.NextWeekday(rule.Weekday) == firstDate {
		return rule.StartDate
	}
	return calendar.Min(firstDate, calendar.Max(rule.StartDate, firstMonday))
}
