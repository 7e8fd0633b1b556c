package announcement_test

import (
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/app"
	"zeemplan/server/internal/config"
	"zeemplan/server/internal/contract"
)

func runJobConcurrently(t *testing.T, instances ...*testserver.Server) {
	var group errgroup.Group
	for _, instance := range instances {
		group.Go(func() error { return instance.RunJob(t.Context(), "send-announcements") })
	}
	require.NoError(t, group.Wait())
}

func TestJob_SendsEachMessageOnceOnTwoInstances(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.planVisit(smsRelation)
	}
	f.server.SetToday(dueDate)

	runJobConcurrently(t, f.server, f.server.StartSecondInstance())

	assert.Len(t, f.server.Inbox.ListMessages(), 20)
}

func TestJob_ReportsAFailedChannelAfterFourAttempts(t *testing.T) {
	f := newFixture(t)
	assignment := f.planVisit(smsRelation)
	var smsAttemptCount atomic.Int32
	f.server.Inbox.SetInterceptor(func(message fakes.Message) error {
		if message.Channel == "email" {
			return nil
		}
		smsAttemptCount.Add(1)
		return errors.New("gateway unavailable")
	})
	secondInstance := f.server.StartSecondInstance()
	f.server.SetToday(dueDate)

	for range 5 {
		runJobConcurrently(t, f.server, secondInstance)
		f.server.AdvanceClock(time.Hour)
	}

	assert.Len(t, f.server.Inbox.ListMessages(), 1)
	assert.EqualValues(t, 4, smsAttemptCount.Load())
	assert.Equal(t, &[]contract.Channel{contract.ChannelSMS}, f.reloadAssignment(assignment).FailedChannels)
}

func TestJob_DeliversTheRestWhileOneRecipientIsSlow(t *testing.T) {
	f := newFixture(t)
	f.planVisit(testserver.JSON{"email": "slow@example.com"})
	for range 10 {
		f.planVisit(nil)
	}
	releaseSignal := make(chan struct{})
	defer close(releaseSignal)
	f.server.Inbox.SetInterceptor(func(message fakes.Message) error {
		if message.To == "slow@example.com" {
			<-releaseSignal
		}
		return nil
	})
	f.server.SetToday(dueDate)

	require.NoError(t, f.server.Announcements.QueueDueMessages(t.Context()))

	assert.Eventually(t, func() bool { return len(f.server.Inbox.ListMessages()) == 10 }, 25*time.Second, 10*time.Millisecond)
}

func TestRetry_SendsToTheCorrectedNumber(t *testing.T) {
	f := newFixture(t)
	assignment := f.planVisit(smsRelation)
	f.server.Inbox.FailChannel("sms")
	f.exhaustAttempts()
	f.server.Inbox.SetInterceptor(nil)
	f.Admin.Patch("/relations/"+assignment.RelationID.String(), testserver.JSON{"phone": "0687654321"}).RequireSuccess()

	f.Admin.Post("/announcements/"+f.listLog("status=failed")[0].ID.String()+"/retry", nil).RequireSuccess()

	messages := f.server.DeliverMessages()
	require.Len(t, messages, 2)
	assert.Equal(t, "+31687654321", messages[1].To)
	assert.Empty(t, f.reloadAssignment(assignment).FailedChannels)
}

func TestRetry_RejectsAMessageAboutAFormerDate(t *testing.T) {
	f := newFixture(t)
	assignment := f.planVisit(nil)
	f.server.Inbox.FailChannel("email")
	f.exhaustAttempts()
	f.moveAssignment(assignment, "2027-06-01", true)
	failed := f.listLog("assignmentId=" + assignment.ID.String())[0]

	response := f.Admin.Post("/announcements/"+failed.ID.String()+"/retry", nil)

	response.RequireError(http.StatusConflict, "not_retryable")
	assert.False(t, failed.Retryable)
}

func newFixtureWithOneEmailPerDay(t *testing.T) fixture {
	return wrapServer(t, testserver.StartConfigured(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.Messages.DailyEmailLimit = 1
	}))
}

func TestDailyLimit_FailsTheExcessMessage(t *testing.T) {
	f := newFixtureWithOneEmailPerDay(t)
	f.planVisit(nil)
	f.planVisit(nil)

	assert.Len(t, append(f.runJobOn(dueDate), f.runJob()...), 1)

	failed := f.listLog("status=failed")
	require.Len(t, failed, 1)
	assert.Equal(t, new("daily_limit_reached"), failed[0].Error)
}

func TestDailyLimit_SendsTheExcessMessageTheNextDay(t *testing.T) {
	f := newFixtureWithOneEmailPerDay(t)
	f.planVisit(nil)
	f.planVisit(nil)
	f.runJobOn(dueDate)

	assert.Len(t, f.runJobOn("2027-03-15"), 1)
}

func TestDailyLimit_RefusesATestMessage(t *testing.T) {
	f := newFixtureWithOneEmailPerDay(t)
	f.announceVisit()

	response := f.Admin.Post("/message-settings/test", testserver.JSON{"channel": "email", "texts": f.getSettings().Templates.Moved})

	response.RequireError(http.StatusTooManyRequests, "daily_limit_reached")
}
