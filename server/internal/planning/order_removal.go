package planning

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
)

const (
	selectObjectSeries   = "(SELECT id FROM series WHERE object_id = @objectID)"
	selectArchivedOrders = "(SELECT id FROM orders WHERE object_id = @objectID AND archived)"
	isSeriesWithoutOrder = "object_id = @objectID AND NOT EXISTS (SELECT FROM series_orders WHERE series_id = series.id)"
)

// RemoveArchivedOrders removes an object's archived orders from its series and unfinished
// assignments. An assignment without lines is deleted, and a series without orders ends.
func RemoveArchivedOrders(tx *gorm.DB, objectID uuid.UUID, today calendar.Date) error {
	arguments := map[string]any{"objectID": objectID, "yesterday": today.AddDays(-1)}
	for _, statement := range []string{
		// The locks keep a concurrent Done or extension from using the lines that are being removed.
		"SELECT FROM series WHERE object_id = @objectID ORDER BY id FOR NO KEY UPDATE",
		"SELECT FROM assignments WHERE series_id IN " + selectObjectSeries + " AND done_at IS NULL ORDER BY id FOR NO KEY UPDATE",
		"DELETE FROM series_orders WHERE order_id IN " + selectArchivedOrders,
		`DELETE FROM assignment_lines USING assignments
			WHERE assignments.id = assignment_id AND done_at IS NULL AND order_id IN ` + selectArchivedOrders,
		`WITH deleted AS (
			DELETE FROM assignments WHERE series_id IN ` + selectObjectSeries + ` AND done_at IS NULL
				AND NOT EXISTS (SELECT FROM assignment_lines WHERE assignment_id = assignments.id)
			RETURNING company_id, series_id, original_date)
		INSERT INTO deleted_occurrences (company_id, series_id, original_date) SELECT * FROM deleted ON CONFLICT DO NOTHING`,
		"DELETE FROM series WHERE " + isSeriesWithoutOrder + " AND NOT EXISTS (SELECT FROM assignments WHERE series_id = series.id)",
		"UPDATE series SET end_date = least(end_date, @yesterday) WHERE " + isSeriesWithoutOrder,
	} {
		if err := tx.Exec(statement, arguments).Error; err != nil {
			return err
		}
	}
	return nil
}
