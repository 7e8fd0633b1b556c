package planning

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/recurrence"
)

// NewSeries is a validated series that is not stored yet.
type NewSeries struct {
	Series   model.Series
	OrderIDs []uuid.UUID
	// FirstDate is the earliest date to generate. Earlier dates only set the rhythm.
	FirstDate calendar.Date
}

type occurrence struct {
	ID       uuid.UUID     `json:"id"`
	SeriesID uuid.UUID     `json:"series_id"`
	Date     calendar.Date `json:"date"`
}

// InsertSeries stores series with their occurrences up to the horizon, in batched statements.
func InsertSeries(tx *gorm.DB, newSeries []NewSeries, today calendar.Date) error {
	var (
		seriesRows  []model.Series
		orderRows   []model.SeriesOrder
		occurrences []occurrence
	)
	for _, item := range newSeries {
		series, rule := item.Series, BuildRule(item.Series)
		series.GeneratedThrough = recurrence.CalculateHorizon(rule, today)
		seriesRows = append(seriesRows, series)
		orderRows = append(orderRows, buildSeriesOrders(series, item.OrderIDs)...)
		occurrences = append(occurrences, buildOccurrences(series.ID, recurrence.ExpandOccurrences(rule, item.FirstDate, series.GeneratedThrough))...)
	}
	if err := tx.Create(&seriesRows).Error; err != nil {
		return err
	}
	if err := tx.Create(&orderRows).Error; err != nil {
		return err
	}
	return insertOccurrences(tx, occurrences)
}

func buildSeriesOrders(series model.Series, orderIDs []uuid.UUID) []model.SeriesOrder {
	rows := make([]model.SeriesOrder, len(orderIDs))
	for position, orderID := range orderIDs {
		rows[position] = model.SeriesOrder{CompanyID: series.CompanyID, SeriesID: series.ID, OrderID: orderID, Position: position}
	}
	return rows
}

func buildOccurrences(seriesID uuid.UUID, dates []calendar.Date) []occurrence {
	occurrences := make([]occurrence, len(dates))
	for index, date := range dates {
		occurrences[index] = occurrence{ID: database.NewID(), SeriesID: seriesID, Date: date}
	}
	return occurrences
}

// insertOccurrences creates planned assignments and their lines from the stored series. It creates
// none for a deactivated relation or for a series whose orders are all archived.
func insertOccurrences(tx *gorm.DB, occurrences []occurrence) error {
	if len(occurrences) == 0 {
		return nil
	}
	occurrencesJSON, err := json.Marshal(occurrences)
	if err != nil {
		return err
	}
	return tx.Exec(`
		WITH inserted AS (
			INSERT INTO assignments (id, company_id, series_id, object_id, relation_id, employee_id, date, original_date,
				minutes, status, note, edited_individually, replan_dismissed, updated_at)
			SELECT occurrence.id, series.company_id, series.id, series.object_id, objects.relation_id, series.employee_id,
				occurrence.date, occurrence.date, series.minutes, 'planned', series.note, false, false, ?
			FROM json_to_recordset(?) AS occurrence (id uuid, series_id uuid, date date)
			JOIN series ON series.id = occurrence.series_id
			JOIN objects ON objects.id = series.object_id
			JOIN relations ON relations.id = objects.relation_id AND relations.active
			WHERE EXISTS (
				SELECT FROM series_orders JOIN orders ON orders.id = order_id AND NOT orders.archived WHERE series_id = series.id)
			ON CONFLICT (series_id, original_date) DO NOTHING
			RETURNING id, series_id
		)
		INSERT INTO assignment_lines (company_id, assignment_id, order_id, position, `+copiedOrderColumns+`)
		SELECT orders.company_id, inserted.id, orders.id, series_orders.position, `+copiedOrderColumns+`
		FROM inserted
		JOIN series_orders USING (series_id)
		JOIN orders ON orders.id = series_orders.order_id AND NOT orders.archived
		-- Waits for a price edit in progress, which cannot see these new lines.
		FOR SHARE OF orders`, tx.NowFunc(), string(occurrencesJSON)).Error
}
