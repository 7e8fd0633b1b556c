// Package announcement tells customers about planned, moved and cancelled work. It derives what is
// due from the state of the assignments; triggers in the messages migration cancel what is not.
package announcement

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/outbox"
)

// Service implements the message settings, the scheduler's job and the message log.
type Service struct {
	db         *database.Database
	clock      calendar.Clock
	dispatcher *outbox.Dispatcher
}

// NewService returns a Service.
func NewService(db *database.Database, clock calendar.Clock, dispatcher *outbox.Dispatcher) *Service {
	return &Service{db: db, clock: clock, dispatcher: dispatcher}
}

// Announcement is one entry of the log. It has either a MessageID or a SkipReason.
type Announcement struct {
	ID            uuid.UUID
	CompanyID     uuid.UUID
	AssignmentID  *uuid.UUID
	RelationID    uuid.UUID
	Kind          contract.AnnouncementKind
	Channel       contract.Channel
	AnnouncedDate calendar.Date
	ObjectLabel   string
	MessageID     *uuid.UUID
	SkipReason    *string
	CreatedAt     time.Time
}

// MarkAnnounced moves the planned assignments of a sent message to announced.
func MarkAnnounced(tx *gorm.DB, messageID uuid.UUID) error {
	return tx.Exec(`
		UPDATE assignments SET status = 'announced', updated_at = ? WHERE id IN (
			SELECT assignments.id FROM announcements JOIN assignments ON assignments.id = assignment_id
			WHERE message_id = ? AND status = 'planned' ORDER BY assignments.id FOR NO KEY UPDATE OF assignments)`,
		tx.NowFunc(), messageID).Error
}

// lockCompanyMessages serializes a company's queueing across instances until tx ends.
func lockCompanyMessages(tx *gorm.DB, companyID uuid.UUID) error {
	return database.LockName(tx, "announcements:"+companyID.String())
}
