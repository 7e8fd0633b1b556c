package announcement_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

// visitDate is a Tuesday in week 11; dueDate is two lead days earlier.
const (
	visitDate = "2027-03-16"
	dueDate   = "2027-03-14"
)

var smsRelation = testserver.JSON{"phone": "0612345678", "announceSms": true}

type fixture struct {
	testserver.Company
	t      *testing.T
	server *testserver.Server
}

func newFixture(t *testing.T) fixture { return wrapServer(t, testserver.Start(t)) }

func wrapServer(t *testing.T, server *testserver.Server) fixture {
	return fixture{Company: server.CreateCompany(), t: t, server: server}
}

// planVisit plans work on visitDate for a new customer.
func (f fixture) planVisit(relation testserver.JSON) contract.Assignment {
	return f.CreateAssignment(f.CreateCustomer(relation, nil), testserver.JSON{"startDate": visitDate})
}

// announceVisit plans work on visitDate and sends its announcement on dueDate.
func (f fixture) announceVisit() contract.Assignment {
	assignment := f.planVisit(nil)
	require.Len(f.t, f.runJobOn(dueDate), 1)
	return assignment
}

// runJob runs the scheduler and returns the messages that the run delivered.
func (f fixture) runJob() []fakes.Message {
	previousCount := len(f.server.Inbox.ListMessages())
	require.NoError(f.t, f.server.RunJob(f.t.Context(), "send-announcements"))
	return f.server.Inbox.ListMessages()[previousCount:]
}

func (f fixture) runJobOn(date string) []fakes.Message {
	f.server.SetToday(date)
	return f.runJob()
}

// exhaustAttempts runs the scheduler on dueDate, past every backoff.
func (f fixture) exhaustAttempts() {
	f.server.SetToday(dueDate)
	for range 4 {
		f.runJob()
		f.server.AdvanceClock(time.Hour)
	}
}

// moveAssignment and deleteAssignment write the rows, as every planning operation does in the end.
func (f fixture) moveAssignment(assignment contract.Assignment, date string, notify bool) {
	f.executeSQL("UPDATE assignments SET date = ?, notify_on_change = ? WHERE id = ?", date, notify, assignment.ID)
}

func (f fixture) deleteAssignment(assignment contract.Assignment, notify bool) {
	f.executeSQL("UPDATE assignments SET notify_on_change = ? WHERE id = ?", notify, assignment.ID)
	f.executeSQL("DELETE FROM assignments WHERE id = ?", assignment.ID)
}

func (f fixture) executeSQL(statement string, arguments ...any) {
	require.NoError(f.t, f.server.Database.WithContext(f.t.Context()).Exec(statement, arguments...).Error)
}

func (f fixture) setStatus(assignment contract.Assignment, status string) {
	f.Admin.Patch("/assignments/"+assignment.ID.String(), testserver.JSON{"status": status, "skipReason": "Regen"}).RequireSuccess()
}

func (f fixture) reloadAssignment(assignment contract.Assignment) contract.Assignment {
	return testserver.Decode[contract.Assignment](f.Admin.Get("/assignments/" + assignment.ID.String()))
}

func (f fixture) listLog(query string) []contract.Announcement {
	return testserver.Decode[contract.AnnouncementList](f.Admin.Get("/announcements?" + query)).Items
}

func (f fixture) getSettings() contract.MessageSettings {
	return testserver.Decode[contract.MessageSettings](f.Admin.Get("/message-settings"))
}

func (f fixture) updateSettings(edit func(*contract.MessageSettings)) testserver.Response {
	settings := f.getSettings()
	edit(&settings)
	return f.Admin.Send(http.MethodPut, "/message-settings", contract.MessageSettingsInput{
		AnnounceEmail: settings.AnnounceEmail, AnnounceSMS: settings.AnnounceSMS, LeadDays: settings.LeadDays, Templates: settings.Templates,
	})
}
