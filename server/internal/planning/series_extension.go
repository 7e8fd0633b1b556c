package planning

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/recurrence"
)

const extensionBatchSize = 500

var skipLockedSeries = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: "series"}, Options: clause.LockingOptionsSkipLocked}

// generationRange is the inclusive range of dates to generate for a series.
type generationRange struct {
	SeriesID  uuid.UUID     `json:"series_id"`
	FirstDate calendar.Date `json:"-"`
	LastDate  calendar.Date `json:"last_date"`
	// PeriodStart is the start of the period that holds FirstDate.
	PeriodStart calendar.Date `json:"period_start"`
	rule        recurrence.Rule
}

// ExtendSeries generates the occurrences of all companies up to today's horizon. Each batch is one
// transaction that skips the series that another instance or an edit has locked.
func (s *Service) ExtendSeries(ctx context.Context) error {
	today := calendar.GetToday(s.clock)
	for lastID := uuid.Nil; ; {
		var batch []model.Series
		err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) (err error) {
			batch, err = database.FindAll[model.Series](joinSeriesObjects(tx).Clauses(skipLockedSeries).
				Joins("JOIN relations ON relations.id = objects.relation_id AND relations.active").
				Where("series.id > ? AND recurrence <> 'none' AND (end_date IS NULL OR end_date > generated_through)", lastID).
				Order("series.id").Limit(extensionBatchSize))
			if err != nil {
				return err
			}
			return generateToHorizon(tx, batch, today)
		})
		if err != nil || len(batch) < extensionBatchSize {
			return err
		}
		lastID = batch[len(batch)-1].ID
	}
}

func joinSeriesObjects(tx *gorm.DB) *gorm.DB {
	return tx.Model(&model.Series{}).Joins("JOIN objects ON objects.id = series.object_id AND NOT objects.archived")
}

// generateToHorizon creates the occurrences after GeneratedThrough, none before today, of locked series.
func generateToHorizon(tx *gorm.DB, batch []model.Series, today calendar.Date) error {
	ranges := buildGenerationRanges(batch, today)
	if len(ranges) == 0 {
		return nil
	}
	rangesJSON, err := json.Marshal(ranges)
	if err != nil {
		return err
	}
	occupiedDates, err := findOccupiedDates(tx, string(rangesJSON))
	if err != nil {
		return err
	}
	var occurrences []occurrence
	for _, item := range ranges {
		dates := recurrence.ExpandUnoccupied(item.rule, item.FirstDate, item.LastDate, occupiedDates[item.SeriesID])
		occurrences = append(occurrences, buildOccurrences(item.SeriesID, dates)...)
	}
	if err := insertOccurrences(tx, occurrences); err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE series SET generated_through = ranges.last_date
		FROM json_to_recordset(?) AS ranges (series_id uuid, last_date date)
		WHERE series.id = ranges.series_id`, string(rangesJSON)).Error
}

func buildGenerationRanges(batch []model.Series, today calendar.Date) []generationRange {
	var ranges []generationRange
	for _, series := range batch {
		rule := BuildRule(series)
		firstDate, lastDate := calendar.Max(today, series.GeneratedThrough.AddDays(1)), recurrence.CalculateHorizon(rule, today)
		if !firstDate.After(lastDate) {
			periodStart := recurrence.GetPeriodStart(rule.Kind, firstDate)
			ranges = append(ranges, generationRange{SeriesID: series.ID, FirstDate: firstDate, LastDate: lastDate, PeriodStart: periodStart, rule: rule})
		}
	}
	return ranges
}

// findOccupiedDates returns, by series, the original dates of the existing and the deleted
// occurrences from each range's PeriodStart onward.
func findOccupiedDates(tx *gorm.DB, rangesJSON string) (map[uuid.UUID][]calendar.Date, error) {
	var rows []occurrence
	err := tx.Raw(`
		SELECT ranges.series_id, occupied.original_date AS date
		FROM json_to_recordset(?) AS ranges (series_id uuid, period_start date)
		CROSS JOIN LATERAL (
			SELECT original_date FROM assignments WHERE series_id = ranges.series_id AND original_date >= period_start
			UNION ALL
			SELECT original_date FROM deleted_occurrences WHERE series_id = ranges.series_id AND original_date >= period_start
		) AS occupied`, rangesJSON).Scan(&rows).Error
	datesBySeries := map[uuid.UUID][]calendar.Date{}
	for _, row := range rows {
		datesBySeries[row.SeriesID] = append(datesBySeries[row.SeriesID], row.Date)
	}
	return datesBySeries, err
}
