package announcement

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/outbox"
)

const maxLeadDays = 14

var lockAssignmentsForShare = clause.Locking{Strength: "SHARE", Table: clause.Table{Name: "assignments"}, Options: "SKIP LOCKED"}

// enabledChannelsJoin gives one row per channel that both the company and the active relation allow.
const enabledChannelsJoin = `
	JOIN companies ON companies.id = relations.company_id
	JOIN LATERAL (VALUES
		('email', relations.email, relations.announce_email AND companies.announce_email),
		('sms', relations.phone, relations.announce_sms AND companies.announce_sms)
	) channels (channel, recipient, is_enabled) ON channels.is_enabled AND relations.active`

// dueItem is an announcement to queue, with the relation's current details.
type dueItem struct {
	Announcement
	RelationName string
	Recipient    *string
	// LoggedSkipReason is the reason for which the previous run skipped the same item.
	LoggedSkipReason *string
}

// selectDueItems selects the first announcements and the "moved" messages that are due. It locks
// their assignments, so a concurrent change waits and then cancels the message; an assignment that
// is being changed is left to the next run.
func selectDueItems(tx *gorm.DB, settings companySettings, today calendar.Date) *gorm.DB {
	return tx.Table("assignments").
		Select(`assignments.id AS assignment_id, assignments.relation_id, assignments.date AS announced_date,
			CASE WHEN last_sent.announced_date IS NULL THEN 'announcement' ELSE 'moved' END AS kind,
			channels.channel, channels.recipient, relations.name AS relation_name, objects.label AS object_label,
			CASE WHEN latest.announced_date = assignments.date THEN latest.skip_reason END AS logged_skip_reason`).
		Joins("JOIN objects ON objects.company_id = assignments.company_id AND objects.id = assignments.object_id").
		Joins("JOIN relations ON relations.company_id = assignments.company_id AND relations.id = assignments.relation_id"+enabledChannelsJoin).
		Joins(`LEFT JOIN LATERAL (
			SELECT announced_date FROM sent_announcements
			WHERE assignment_id = assignments.id AND channel = channels.channel ORDER BY id DESC LIMIT 1) last_sent ON true`).
		Joins(`LEFT JOIN LATERAL (
			SELECT announced_date, skip_reason, outbox.status, outbox.error, outbox.created_at
			FROM announcements LEFT JOIN outbox ON outbox.id = message_id
			WHERE assignment_id = assignments.id AND announcements.channel = channels.channel
			ORDER BY announcements.id DESC LIMIT 1) latest ON true`).
		Where("assignments.company_id = ? AND assignments.status IN ?", settings.company.ID, model.UnfinishedStatuses).
		// The next two conditions leave the lateral joins only a few days' work to look at.
		Where("assignments.date >= ? AND (assignments.date <= ? OR assignments.status = 'announced')", today, today.AddDays(maxLeadDays)).
		Where("assignments.status = 'announced' OR assignments.date - coalesce(relations.lead_days, ?) <= ?", settings.leadDays, today).
		Where(`CASE WHEN last_sent.announced_date IS NULL
			THEN assignments.date > ? AND assignments.date - coalesce(relations.lead_days, ?) <= ?
			ELSE last_sent.announced_date <> assignments.date AND assignments.notify_on_change END`, today, settings.leadDays, today).
		// A queued or failed message for this date stands, unless an earlier day's limit stopped it.
		Where(`(NOT coalesce(latest.announced_date = assignments.date AND latest.status IN ('queued', 'failed'), false)
			OR (latest.error = ? AND (latest.created_at AT TIME ZONE ?)::date < ?))`,
			outbox.ReasonDailyLimitReached, calendar.Location.String(), today).
		Clauses(lockAssignmentsForShare)
}

// takeDueCancellations returns the "cancelled" messages that are due and clears their flag.
func takeDueCancellations(tx *gorm.DB, companyID uuid.UUID, today calendar.Date) ([]dueItem, error) {
	return database.FindAll[dueItem](tx.Raw(`
		WITH taken AS (
			UPDATE announcements SET cancellation_due = false WHERE company_id = ? AND cancellation_due RETURNING *)
		SELECT 'cancelled' AS kind, taken.relation_id, taken.announced_date, taken.object_label,
			channels.channel, channels.recipient, relations.name AS relation_name
		FROM taken JOIN relations ON relations.id = taken.relation_id`+enabledChannelsJoin+`
		WHERE channels.channel = taken.channel AND taken.announced_date >= ?`, companyID, today))
}
