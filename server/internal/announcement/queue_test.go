package announcement_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/app"
	"zeemplan/server/internal/config"
	"zeemplan/server/internal/contract"
)

func TestJob_FillsTheEditedTemplate(t *testing.T) {
	f := newFixture(t)
	f.updateSettings(func(settings *contract.MessageSettings) {
		settings.Templates.Announcement.EmailBody = "{relation}|{date}|{week}|{object}"
	}).RequireSuccess()
	f.planVisit(nil)

	messages := f.runJobOn(dueDate)

	require.Len(t, messages, 1)
	assert.Equal(t, "Fam. Mulder|dinsdag 16 maart 2027|11|Woning", messages[0].Body)
	assert.Contains(t, messages[0].ReplyTo, "info@glashelder.example")
}

func TestJob_SendsOnlyWithinTheLeadDays(t *testing.T) {
	for _, testCase := range []struct {
		name, today   string
		relation      testserver.JSON
		expectedCount int
	}{
		{"before the lead days", "2027-03-13", nil, 0},
		{"after a missed run", "2027-03-15", nil, 1},
		{"on the day itself", visitDate, nil, 0},
		{"with the relation's own lead days", "2027-03-02", testserver.JSON{"leadDays": 14}, 1},
		{"with the relation's channel off", dueDate, testserver.JSON{"announceEmail": false}, 0},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t)
			f.planVisit(testCase.relation)

			assert.Len(t, f.runJobOn(testCase.today), testCase.expectedCount)
		})
	}
}

func TestJob_UsesTheCompanysLeadDaysAndChannels(t *testing.T) {
	f := newFixture(t)
	f.updateSettings(func(settings *contract.MessageSettings) { settings.LeadDays, settings.AnnounceEmail = 7, false }).RequireSuccess()
	f.planVisit(smsRelation)

	messages := f.runJobOn("2027-03-09")

	require.Len(t, messages, 1)
	assert.Equal(t, "+31612345678", messages[0].To)
}

func TestJob_AnnouncesOnce(t *testing.T) {
	f := newFixture(t)
	assignment := f.announceVisit()

	assert.Empty(t, f.runJobOn("2027-03-15"))
	assert.Equal(t, contract.AssignmentStatusAnnounced, f.reloadAssignment(assignment).Status)
}

func TestJob_ListsARelationsObjectsInOneMessage(t *testing.T) {
	f := newFixture(t)
	relationID := f.planVisit(nil).RelationID
	garage := testserver.Decode[contract.WorkObject](f.Admin.Post("/objects", testserver.JSON{"relationId": relationID, "label": "Garage"}))
	f.CreateSeries(testserver.Customer{Object: garage, Order: f.CreateOrder(garage.ID, nil)}, testserver.JSON{"startDate": visitDate})

	messages := f.runJobOn(dueDate)

	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "Garage, Woning")
}

func TestJob_KeepsARelationsNameAsText(t *testing.T) {
	f := newFixture(t)
	f.updateSettings(func(settings *contract.MessageSettings) { settings.Templates.Announcement.EmailSubject = "{relation}" }).RequireSuccess()
	f.planVisit(testserver.JSON{"name": "=SUM(A1) <b>x</b> 100% {date}\r\nBcc: other@example.com"})

	messages := f.runJobOn(dueDate)

	require.Len(t, messages, 1)
	assert.Equal(t, "=SUM(A1) <b>x</b> 100% {date} Bcc: other@example.com", messages[0].Subject)
	assert.Contains(t, messages[0].Body, messages[0].Subject)
	assert.Equal(t, "mulder@example.com", messages[0].To)
}

func TestJob_LogsASkippedChannelOnceAndSendsTheOther(t *testing.T) {
	for expectedReason, testCase := range map[string]struct {
		relation  testserver.JSON
		configure func(*config.Config, *app.Dependencies)
	}{
		"no_phone_number":    {relation: testserver.JSON{"phone": nil}},
		"no_email_address":   {relation: testserver.JSON{"email": nil}},
		"unsupported_number": {relation: testserver.JSON{"phone": "+4915123456789"}},
		"sms_not_configured": {configure: func(_ *config.Config, dependencies *app.Dependencies) { dependencies.SmsSender = nil }},
	} {
		t.Run(expectedReason, func(t *testing.T) {
			f := wrapServer(t, testserver.StartConfigured(t, testCase.configure))
			f.planVisit(testserver.MergeJSON(smsRelation, testCase.relation))

			messages := append(f.runJobOn(dueDate), f.runJob()...)

			assert.Len(t, messages, 1)
			skipped := f.listLog("status=skipped")
			require.Len(t, skipped, 1)
			assert.Equal(t, &expectedReason, skipped[0].Error)
		})
	}
}

func TestJob_SendsASkippedMessageOnceTheContactIsAdded(t *testing.T) {
	f := newFixture(t)
	assignment := f.planVisit(testserver.JSON{"email": nil})
	f.runJobOn(dueDate)

	f.Admin.Patch("/relations/"+assignment.RelationID.String(), testserver.JSON{"email": "new@example.com"}).RequireSuccess()

	assert.Len(t, f.runJob(), 1)
}

func TestCreateSeries_QueuesADueAnnouncement(t *testing.T) {
	f := newFixture(t)
	f.server.SetToday(dueDate)

	f.planVisit(nil)

	assert.Len(t, f.server.DeliverMessages(), 1)
}

func TestCreateSeries_QueuesNothingAtNight(t *testing.T) {
	f := newFixture(t)
	f.server.SetToday(dueDate)
	f.server.AdvanceClock(12 * time.Hour)

	f.planVisit(nil)

	assert.Empty(t, f.listLog(""))
}
