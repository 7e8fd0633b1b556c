// Package events tells connected apps which resources changed. Database triggers report every
// write through LISTEN/NOTIFY, so each instance hears the writes of all. An event names resources
// only; the app refetches them through the authorized routes.
package events

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

const notificationChannel = "changes"

// change is the payload of a notification.
type change struct {
	CompanyID uuid.UUID `json:"companyId"`
	Table     string    `json:"table"`
	// EmployeeID limits a change of assignments to one employee. Admins receive it regardless.
	EmployeeID       uuid.UUID `json:"employeeId"`
	RevokedSessionID uuid.UUID `json:"revokedSessionId"`
	RevokedUserID    uuid.UUID `json:"revokedUserId"`
	OverdueCount     int       `json:"overdueCount"`
}

// PublishOverdueCount sends count to a company's connected admins when tx commits.
func PublishOverdueCount(tx *gorm.DB, companyID uuid.UUID, count int) error {
	payload, err := json.Marshal(change{CompanyID: companyID, Table: "assignments", OverdueCount: count})
	if err != nil {
		return err
	}
	return database.Notify(tx, notificationChannel, string(payload))
}

func (c change) revokesAccess(actor model.Actor) bool {
	return c.RevokedSessionID == actor.SessionID || c.RevokedUserID == actor.UserID
}

// buildEvent returns what actor may learn of the change. Its Resources are empty when that is nothing.
func (c change) buildEvent(actor model.Actor) Event {
	switch {
	case c.Table == "":
		return Event{}
	case actor.IsAdmin():
		return Event{Resources: getAdminResources(c.Table), OverdueCount: c.OverdueCount}
	case c.Table == "assignments" && c.EmployeeID != actor.UserID:
		return Event{}
	default:
		return Event{Resources: employeeResourcesByTable[c.Table]}
	}
}
