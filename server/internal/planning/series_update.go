package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/recurrence"
)

// seriesEdit is a validated change of a series that is not stored yet.
type seriesEdit struct {
	series model.Series
	plan   recurrence.EditPlan
	// retainedCount counts the occurrences from today onward that stay as they are.
	retainedCount int
}

// UpdateSeries changes a series and its future planned occurrences that were not edited individually.
func (s *Service) UpdateSeries(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.SeriesPatch) (contract.Series, error) {
	var edit seriesEdit
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		stored, err := lockSeries(tx, actor, id)
		if err != nil {
			return err
		}
		if err := checkSeriesPatch(tx, actor, stored, patch); err != nil {
			return err
		}
		// The lock keeps an occurrence from being finished between the plan and its execution.
		if err := tx.Exec("SELECT FROM assignments WHERE series_id = ? ORDER BY id FOR UPDATE", id).Error; err != nil {
			return err
		}
		if edit, err = planSeriesEdit(tx, stored, patch, calendar.GetToday(s.clock)); err != nil {
			return err
		}
		return storeSeriesEdit(tx, edit, patch.OrderIds)
	})
	if err != nil {
		return contract.Series{}, err
	}
	series, err := s.GetSeries(ctx, actor, id)
	series.RetainedCount = &edit.retainedCount
	return series, err
}

// PreviewSeriesUpdate returns the dates that would follow the series after UpdateSeries.
func (s *Service) PreviewSeriesUpdate(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.SeriesPatch) (contract.SeriesPreview, error) {
	db, today := s.db.WithContext(ctx), calendar.GetToday(s.clock)
	stored, err := database.FindByID[model.Series](db, "series", actor.CompanyID, id)
	if err != nil {
		return contract.SeriesPreview{}, err
	}
	if err := checkSeriesPatch(db, actor, stored, patch); err != nil {
		return contract.SeriesPreview{}, err
	}
	edit, err := planSeriesEdit(db, stored, patch, today)
	if err != nil {
		return contract.SeriesPreview{}, err
	}
	dates := slices.Concat(edit.plan.UpdatedDates, edit.plan.AddedDates)
	slices.SortFunc(dates, calendar.Date.DaysSince)
	return contract.SeriesPreview{
		Dates:              append([]calendar.Date{}, dates...),
		RetainedCount:      edit.retainedCount,
		DeferredWeek53Date: recurrence.FindDeferredLeapWeekDate(BuildRule(edit.series), today),
	}, nil
}

func checkSeriesPatch(tx *gorm.DB, actor model.Actor, stored model.Series, patch contract.SeriesPatch) error {
	if err := checkUpdatedAt(patch.ExpectedUpdatedAt, stored.UpdatedAt); err != nil {
		return err
	}
	if err := checkObject(tx, actor, stored.ObjectID); err != nil {
		return err
	}
	if err := checkEmployee(tx, actor, optional.GetOr(patch.EmployeeID, stored.EmployeeID)); err != nil {
		return err
	}
	if patch.OrderIds == nil {
		return nil
	}
	return checkOrders(tx, actor, stored.ObjectID, *patch.OrderIds)
}

// planSeriesEdit writes nothing.
func planSeriesEdit(tx *gorm.DB, stored model.Series, patch contract.SeriesPatch, today calendar.Date) (seriesEdit, error) {
	series, err := mergeSeriesPatch(stored, patch, today)
	if err != nil {
		return seriesEdit{}, err
	}
	assignments, err := database.FindAll[model.Assignment](tx.Where("series_id = ?", series.ID).Order("original_date"))
	if err != nil {
		return seriesEdit{}, err
	}
	edit := recurrence.Edit{PreviousRule: BuildRule(stored), Rule: BuildRule(series), Today: today}
	if err := tx.Table("deleted_occurrences").Where("series_id = ?", series.ID).Pluck("original_date", &edit.FixedDates).Error; err != nil {
		return seriesEdit{}, err
	}
	futureFixedCount := 0
	for _, assignment := range assignments {
		if followsSeries(assignment, today) {
			edit.EditableDates = append(edit.EditableDates, assignment.OriginalDate)
			continue
		}
		edit.FixedDates = append(edit.FixedDates, assignment.OriginalDate)
		if !assignment.Date.Before(today) {
			futureFixedCount++
		}
	}
	plan := recurrence.PlanEdit(edit)
	return seriesEdit{series: series, plan: plan, retainedCount: futureFixedCount + len(plan.RetainedDates)}, nil
}

// followsSeries reports whether a series edit may change assignment.
func followsSeries(assignment model.Assignment, today calendar.Date) bool {
	return assignment.Status == contract.AssignmentStatusPlanned && !assignment.EditedIndividually &&
		assignment.Date == assignment.OriginalDate && !assignment.Date.Before(today)
}

func mergeSeriesPatch(stored model.Series, patch contract.SeriesPatch, today calendar.Date) (model.Series, error) {
	// Merging stored into a zero value makes a deep copy.
	var series model.Series
	for _, source := range []any{stored, patch} {
		if err := model.MergeFields(&series, source); err != nil {
			return series, err
		}
	}
	series.Note = optional.TrimText(series.Note)
	if err := normalizeRuleFrom(&series, calendar.Min(stored.StartDate, today.AddMonths(-maxBackdateMonths))); err != nil {
		return series, err
	}
	isNewOneOffDate := series.Recurrence == contract.RecurrenceNone &&
		(stored.Recurrence != contract.RecurrenceNone || series.StartDate != stored.StartDate)
	if isNewOneOffDate && series.StartDate.Before(today) {
		return series, apperror.Invalid("startDate", "before_today", "must not precede today, %s, got %s", today, series.StartDate)
	}
	series.StartDate = recurrence.AlignStartDate(BuildRule(stored), BuildRule(series))
	series.GeneratedThrough = recurrence.CalculateHorizon(BuildRule(series), today)
	return series, nil
}

// storeSeriesEdit leaves the series' orders as they are when orderIDs is nil.
func storeSeriesEdit(tx *gorm.DB, edit seriesEdit, orderIDs *[]uuid.UUID) error {
	series := edit.series
	if err := database.UpdateAll(tx, &series); err != nil {
		return err
	}
	err := deleteAssignments(tx, true, "series_id = ? AND original_date IN ?", series.ID, edit.plan.RemovedDates)
	if err != nil {
		return err
	}
	var updatedIDs []uuid.UUID
	err = tx.Raw(`
		UPDATE assignments SET employee_id = ?, minutes = ?, note = ?, updated_at = ?
		WHERE series_id = ? AND original_date IN ? RETURNING id`,
		series.EmployeeID, series.Minutes, series.Note, series.UpdatedAt, series.ID, edit.plan.UpdatedDates).Scan(&updatedIDs).Error
	if err != nil {
		return err
	}
	if orderIDs != nil {
		if err := replaceSeriesOrders(tx, series, *orderIDs); err != nil {
			return err
		}
		if err := replaceLines(tx, updatedIDs, *orderIDs); err != nil {
			return err
		}
	}
	return insertOccurrences(tx, buildOccurrences(series.ID, edit.plan.AddedDates))
}

func replaceSeriesOrders(tx *gorm.DB, series model.Series, orderIDs []uuid.UUID) error {
	if err := tx.Where("series_id = ?", series.ID).Delete(&model.SeriesOrder{}).Error; err != nil {
		return err
	}
	return tx.Create(buildSeriesOrders(series, orderIDs)).Error
}
