package reliability_test

import (
	"bytes"
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// killWhileBlocked takes a lock, runs startWork, and kills the server once it waits for that lock
// in the middle of a transaction. It then starts a new process.
func killWhileBlocked(t *testing.T, server *testserver.ProcessServer, lockStatement string, startWork func()) {
	lock := server.Database.WithContext(t.Context()).Begin()
	require.NoError(t, lock.Exec(lockStatement).Error)
	startWork()
	waitUntil(t, server.Server, "EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')")
	server.Kill()
	require.NoError(t, lock.Rollback().Error)
	server.Restart()
}

func TestKillDuringBatchInvoicing_BillsEverythingOnceWithoutGaps(t *testing.T) {
	const invoiceCount = 30
	server := testserver.StartProcess(t, binaryPath)
	company := server.CreateCompany()
	var assignmentIDs []uuid.UUID
	for range invoiceCount {
		assignmentIDs = append(assignmentIDs, company.CreateDoneAssignments(company.CreateCustomer(nil, nil), 1)...)
	}

	killWhileBlocked(t, server, "LOCK invoice_documents IN SHARE MODE", func() { company.CreateInvoiceBatch(assignmentIDs) })

	waitUntil(t, server.Server, "NOT EXISTS (SELECT FROM invoice_batch_items WHERE status = 'pending')")
	assert.Equal(t, listInvoiceNumbers(invoiceCount), queryValues[string](t, server.Server, "SELECT number FROM invoices ORDER BY number"))
	assert.ElementsMatch(t, uuid.UUIDs(assignmentIDs).Strings(), queryValues[string](t, server.Server, "SELECT assignment_id::text FROM invoice_lines"))
}

func TestKillAfterAnAcknowledgedWrite_KeepsItAndIgnoresItsRepeat(t *testing.T) {
	server := testserver.StartProcess(t, binaryPath)
	company := server.CreateCompany()
	body := testserver.JSON{"invoiceId": company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1).ID, "amountCents": 100}
	client := company.Admin.WithHeader("Idempotency-Key", "key-1")
	payment := testserver.Decode[contract.Payment](client.Post("/payments", body))

	server.Kill()
	server.Restart()
	client.Post("/payments", body).RequireSuccess()

	assert.Equal(t, []string{payment.ID.String()}, queryValues[string](t, server.Server, "SELECT id::text FROM payments"))
}

func TestKillDuringImport_LeavesNothingBehind(t *testing.T) {
	server := testserver.StartProcess(t, binaryPath)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "customers.csv")
	require.NoError(t, err)
	_, err = fmt.Fprint(file, "name,street,postcode,city\nFam. Smit,Kerkstraat 7,8011 AB,Zwolle\n")
	require.NoError(t, errors.Join(err, form.Close()))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+"/imports", &body)
	require.NoError(t, err)
	request.Header.Set("Content-Type", form.FormDataContentType())
	request.Header.Set("Authorization", "Bearer "+server.CreateCompany().Admin.IssueAccessToken())

	// Objects are inserted after their relations.
	killWhileBlocked(t, server, "LOCK objects IN SHARE MODE", func() {
		go func() {
			if response, err := http.DefaultClient.Do(request); err == nil {
				_ = response.Body.Close()
			}
		}()
	})

	assert.Empty(t, queryValues[string](t, server.Server, "SELECT name FROM relations"))
}

func TestKillDuringAnnouncementRun_AnnouncesEveryCustomerOnce(t *testing.T) {
	const customerCount, deliveredCountBeforeKill = 12, 3
	server := testserver.StartProcess(t, binaryPath)
	var attemptCount atomic.Int32
	killSignal := make(chan struct{})
	server.Inbox.SetInterceptor(func(fakes.Message) error {
		if attemptCount.Add(1) <= deliveredCountBeforeKill {
			return nil
		}
		<-killSignal
		return errors.New("connection closed")
	})
	company, today := server.CreateCompany(), calendar.GetToday(server.Clock)
	var expectedRecipients []string
	for index := range customerCount {
		expectedRecipients = append(expectedRecipients, fmt.Sprintf("klant%d@example.com", index))
		company.CreateSeries(company.CreateCustomer(testserver.JSON{"email": expectedRecipients[index]}, nil), testserver.JSON{"startDate": today.AddDays(1)})
	}
	// Saving queues nothing at night, so the job runs too, as at yesterday's noon.
	server.Clock.Set(new(today.AddDays(-1).Time().Add(11 * time.Hour)))
	require.NoError(t, server.RunJobWithoutDeliveries(t.Context(), "send-announcements"))
	waitUntil(t, server.Server, fmt.Sprintf("(SELECT count(*) FROM outbox WHERE status = 'sent') = %d", deliveredCountBeforeKill))
	// Every worker is now inside an SMTP call.
	require.Eventually(t, func() bool { return attemptCount.Load() >= deliveredCountBeforeKill+8 }, recoveryTimeout, pollInterval)

	server.Kill()
	close(killSignal)
	server.Inbox.SetInterceptor(nil)
	// This stands for the two minutes after which the dead process's leases expire.
	require.NoError(t, server.Database.WithContext(t.Context()).Exec("UPDATE outbox SET leased_until = now() WHERE leased_until IS NOT NULL").Error)
	server.Restart()

	waitUntil(t, server.Server, "NOT EXISTS (SELECT FROM assignments WHERE status <> 'announced')")
	var recipients []string
	for _, message := range server.Inbox.ListMessages() {
		recipients = append(recipients, message.To)
	}
	assert.ElementsMatch(t, expectedRecipients, recipients)
}
