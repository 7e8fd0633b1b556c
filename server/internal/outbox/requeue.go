package outbox

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/database"
)

// RequeueInvoiceMessage restarts the attempts of an invoice's latest message, addressed to
// recipient. It changes nothing unless that message is failing and no attempt is in progress.
func RequeueInvoiceMessage(tx *gorm.DB, invoiceID uuid.UUID, recipient string) error {
	err := tx.Exec(`
		UPDATE outbox SET status = 'queued', attempt_count = 0, next_attempt_at = ?, error = NULL, recipient = ?
		WHERE id = (SELECT id FROM outbox WHERE invoice_id = ? ORDER BY id DESC LIMIT 1)
			AND status IN ('queued', 'failed') AND error IS NOT NULL AND (leased_until IS NULL OR leased_until < now())`,
		tx.NowFunc(), recipient, invoiceID).Error
	if err != nil {
		return err
	}
	return database.Notify(tx, notificationChannel, "")
}
