package planning

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/database"
)

// copiedOrderColumns are the columns that an assignment line copies from its order.
const copiedOrderColumns = "category_id, description, amount_cents, price_includes_vat, net_cents, vat_rate, vat_mode, g_account_percent"

const copyOrderToLines = `
	UPDATE assignment_lines SET (` + copiedOrderColumns + `) =
		(SELECT ` + copiedOrderColumns + ` FROM orders WHERE orders.id = assignment_lines.order_id)`

// RefreshOrderLines copies an edited order to its assignments that are not done or invoiced.
func RefreshOrderLines(tx *gorm.DB, orderID uuid.UUID) error {
	return tx.Exec(copyOrderToLines+`
		FROM assignments
		WHERE assignments.id = assignment_id AND assignments.done_at IS NULL AND order_id = ?`, orderID).Error
}

// resetAssignmentLines unfreezes the lines of an assignment that is no longer done.
func resetAssignmentLines(tx *gorm.DB, assignmentID uuid.UUID) error {
	return tx.Exec(copyOrderToLines+", performed = true, waived = false WHERE assignment_id = ?", assignmentID).Error
}

// replaceLines gives the assignments one line for each of orderIDs, in that order. A line that
// exists already keeps its values.
func replaceLines(tx *gorm.DB, assignmentIDs, orderIDs database.UUIDArray) error {
	err := tx.Exec("DELETE FROM assignment_lines WHERE assignment_id = ANY(?) AND order_id <> ALL(?)", assignmentIDs, orderIDs).Error
	if err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO assignment_lines (company_id, assignment_id, order_id, position, `+copiedOrderColumns+`)
		SELECT orders.company_id, assignment_id, orders.id, selected.ordinal - 1, `+copiedOrderColumns+`
		FROM unnest(?::uuid[]) AS assignment_id
		CROSS JOIN unnest(?::uuid[]) WITH ORDINALITY AS selected (order_id, ordinal)
		JOIN orders ON orders.id = selected.order_id
		ON CONFLICT (assignment_id, order_id) DO UPDATE SET position = excluded.position`, assignmentIDs, orderIDs).Error
}
