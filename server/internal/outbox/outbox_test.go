package outbox_test

import (
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/outbox"
)

func buildMessage(server *testserver.Server) outbox.Message {
	return outbox.Message{
		CompanyID: server.CreateCompany().Seed.ID, DeduplicationKey: "key-1", Channel: contract.ChannelEmail,
		Recipient: "mulder@example.com", SenderName: "Glashelder", Subject: "Subject", Body: "Body",
	}
}

func enqueueMessage(t *testing.T, server *testserver.Server, message outbox.Message) {
	_, err := outbox.Enqueue(server.Database.WithContext(t.Context()), message)
	require.NoError(t, err)
}

func TestEnqueue_StartsDeliveryAtOnce(t *testing.T) {
	server := testserver.Start(t)

	enqueueMessage(t, server, buildMessage(server))

	assert.Eventually(t, func() bool { return len(server.Inbox.ListMessages()) == 1 }, 10*time.Second, 10*time.Millisecond)
}

func TestEnqueue_DropsADuplicate(t *testing.T) {
	server := testserver.Start(t)
	message := buildMessage(server)
	enqueueMessage(t, server, message)

	enqueueMessage(t, server, message)

	assert.Len(t, server.DeliverMessages(), 1)
}

func TestDispatcher_StopsAfterFourAttempts(t *testing.T) {
	server := testserver.Start(t)
	var attemptCount atomic.Int32
	server.Inbox.SetInterceptor(func(fakes.Message) error {
		attemptCount.Add(1)
		return errors.New("mailbox unavailable")
	})
	enqueueMessage(t, server, buildMessage(server))

	for range 6 {
		server.DeliverMessages()
		server.AdvanceClock(time.Hour)
	}

	assert.EqualValues(t, 4, attemptCount.Load())
}
