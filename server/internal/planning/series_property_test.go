package planning_test

import (
	"errors"
	"flag"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/recurrence"
)

// These defaults make the run repeatable and short. The command line overrides them.
func init() {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "25", "rapid.steps": "15", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
}

// seriesModel drives one random series through the service and records what must stay true.
type seriesModel struct {
	seriesFixture
	actor        model.Actor
	assignments  []model.Assignment
	deletedDates []calendar.Date
	finishedIDs  []uuid.UUID
}

func drawRuleFields(t *rapid.T) testserver.JSON {
	return testserver.JSON{
		"recurrence":       rapid.SampledFrom([]string{"week", "month", "weekNumbers", "day"}).Draw(t, "recurrence"),
		"interval":         rapid.IntRange(1, 6).Draw(t, "interval"),
		"weekday":          rapid.IntRange(1, 7).Draw(t, "weekday"),
		"weekNumbers":      rapid.SliceOfN(rapid.IntRange(1, 53), 1, 20).Draw(t, "weekNumbers"),
		"excludedWeekdays": rapid.SliceOfN(rapid.IntRange(1, 7), 0, 3).Draw(t, "excludedWeekdays"),
	}
}

func drawSeriesModel(t *rapid.T, fixture seriesFixture) *seriesModel {
	fixture.executeSQL("DELETE FROM series")
	today := calendar.MustParse("2025-12-01").AddDays(rapid.IntRange(0, 800).Draw(t, "todayOffset"))
	fixture.server.SetToday(today.String())
	fields := drawRuleFields(t)
	fields["startDate"] = today.AddDays(rapid.IntRange(-40, 20).Draw(t, "startOffset"))
	fixture.series = fixture.CreateSeries(fixture.customer, fields)
	state := &seriesModel{
		seriesFixture: fixture,
		actor:         model.Actor{UserID: fixture.Seed.Admin.ID, CompanyID: fixture.Seed.ID, Role: contract.RoleAdmin},
	}
	state.assignments = state.loadAssignments(t)
	return state
}

func (m *seriesModel) getToday() calendar.Date { return calendar.GetToday(m.server.Clock) }

func (m *seriesModel) loadAssignments(t *rapid.T) []model.Assignment {
	assignments, err := database.FindAll[model.Assignment](m.server.Database.WithContext(t.Context()).Order("original_date"))
	require.NoError(t, err)
	return assignments
}

func (m *seriesModel) loadRule(t *rapid.T) recurrence.Rule {
	series, err := database.FindOne[model.Series](m.server.Database.WithContext(t.Context()), "series")
	require.NoError(t, err)
	return planning.BuildRule(series)
}

func (m *seriesModel) advanceAndExtend(dayCount int) {
	m.server.SetToday(m.getToday().AddDays(dayCount).String())
	m.extendSeries()
}

func (m *seriesModel) drawUnfinishedAssignment(t *rapid.T) model.Assignment {
	candidates := slices.DeleteFunc(slices.Clone(m.assignments), func(assignment model.Assignment) bool { return assignment.DoneAt != nil })
	if len(candidates) == 0 {
		t.Skip("no unfinished assignment")
	}
	return candidates[rapid.IntRange(0, len(candidates)-1).Draw(t, "assignmentIndex")]
}

func (m *seriesModel) editRule(t *rapid.T) {
	fields := drawRuleFields(t)
	if rapid.Bool().Draw(t, "weekdayOnly") {
		fields = testserver.JSON{"weekday": fields["weekday"]}
	}
	if rapid.Bool().Draw(t, "clearEndDate") {
		fields["endDate"] = nil
	}
	var patch contract.SeriesPatch
	require.NoError(t, model.MergeFields(&patch, fields))
	_, err := m.server.Planning.UpdateSeries(t.Context(), m.actor, m.series.ID, patch)
	if appError, ok := errors.AsType[*apperror.Error](err); ok && slices.Contains(appError.Fields, apperror.Field{Field: "endDate", Reason: "before_start"}) {
		t.Skip("the series was ended before its start")
	}
	require.NoError(t, err)
}

func (m *seriesModel) moveAssignment(t *rapid.T) {
	assignment := m.drawUnfinishedAssignment(t)
	patch := contract.AssignmentPatch{Date: new(assignment.Date.AddDays(rapid.IntRange(-10, 10).Draw(t, "dayOffset")))}
	_, err := m.server.Planning.UpdateAssignment(t.Context(), m.actor, assignment.ID, patch)
	require.NoError(t, err)
}

func (m *seriesModel) finishAssignment(t *rapid.T) {
	id := m.drawUnfinishedAssignment(t).ID
	_, err := m.server.Planning.UpdateAssignment(t.Context(), m.actor, id, contract.AssignmentPatch{Status: new(contract.AssignmentPatchStatusDone)})
	require.NoError(t, err)
	m.finishedIDs = append(m.finishedIDs, id)
}

func (m *seriesModel) deleteAssignment(t *rapid.T) {
	id := m.drawUnfinishedAssignment(t).ID
	scope := rapid.SampledFrom([]contract.DeletionScope{contract.DeletionScopeOccurrence, contract.DeletionScopeFollowing}).Draw(t, "scope")
	require.NoError(t, m.server.Planning.DeleteAssignment(t.Context(), m.actor, id, contract.DeleteAssignmentParams{Scope: &scope}))
	remaining := m.loadAssignments(t)
	for _, assignment := range m.assignments {
		if !containsAssignment(remaining, assignment.ID) {
			m.deletedDates = append(m.deletedDates, assignment.OriginalDate)
		}
	}
}

func (m *seriesModel) checkInvariants(t *rapid.T) {
	assignments, kind := m.loadAssignments(t), m.loadRule(t).Kind
	visitCounts, isDeleted := map[calendar.Date]int{}, map[calendar.Date]bool{}
	for _, assignment := range assignments {
		visitCounts[recurrence.GetPeriodStart(kind, assignment.OriginalDate)]++
	}
	for _, date := range m.deletedDates {
		isDeleted[recurrence.GetPeriodStart(kind, date)] = true
	}
	for _, assignment := range assignments {
		if !containsAssignment(m.assignments, assignment.ID) {
			periodStart := recurrence.GetPeriodStart(kind, assignment.OriginalDate)
			require.Equal(t, 1, visitCounts[periodStart], "%s doubles a visit", assignment.Date)
			require.False(t, isDeleted[periodStart], "%s revives a deleted visit", assignment.Date)
			require.False(t, assignment.Date.Before(m.getToday()), "%s was created in the past", assignment.Date)
		}
	}
	for _, id := range m.finishedIDs {
		require.True(t, containsAssignment(assignments, id), "finished assignment %s is lost", id)
	}
	m.assignments = assignments
}

func containsAssignment(assignments []model.Assignment, id uuid.UUID) bool {
	return slices.ContainsFunc(assignments, func(assignment model.Assignment) bool { return assignment.ID == id })
}

func TestExtendSeries_NightByNightEqualsGeneratingAtOnce(t *testing.T) {
	fixture := startSeriesFixture(t, testserver.DefaultToday, nil)

	rapid.Check(t, func(t *rapid.T) {
		state := drawSeriesModel(t, fixture)

		for range rapid.IntRange(7, 45).Draw(t, "nightCount") {
			state.advanceAndExtend(1)
		}

		dates := []calendar.Date{}
		for _, assignment := range state.loadAssignments(t) {
			dates = append(dates, assignment.Date)
		}
		rule := state.loadRule(t)
		require.Equal(t, recurrence.ExpandOccurrences(rule, rule.StartDate, recurrence.CalculateHorizon(rule, state.getToday())), dates)
	})
}

func TestSeriesEdits_NeverDoubleReviveOrLoseAVisit(t *testing.T) {
	fixture := startSeriesFixture(t, testserver.DefaultToday, nil)

	rapid.Check(t, func(t *rapid.T) {
		state := drawSeriesModel(t, fixture)

		t.Repeat(map[string]func(*rapid.T){
			"editRule": state.editRule,
			"move":     state.moveAssignment,
			"finish":   state.finishAssignment,
			"delete":   state.deleteAssignment,
			"extend":   func(t *rapid.T) { state.advanceAndExtend(rapid.IntRange(0, 30).Draw(t, "dayCount")) },
			"":         state.checkInvariants,
		})
	})
}
