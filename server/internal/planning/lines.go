package planning

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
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
