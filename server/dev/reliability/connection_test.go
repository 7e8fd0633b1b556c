package reliability_test

import (
	"errors"
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

// cutConnections ends the connections of the server's process, and no others.
func cutConnections(t *testing.T, server *testserver.ProcessServer) {
	require.NotEmpty(t, queryValues[bool](t, server.Server, `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'zeemplan-process'`))
}

func sendNewInvoice(company testserver.Company, email string) contract.Invoice {
	draft := company.CreateDraft(company.CreateCustomer(testserver.JSON{"email": email}, nil), 1)
	return testserver.Decode[contract.Invoice](company.Admin.Post("/invoices/"+draft.ID.String()+"/send", testserver.JSON{}))
}

func listInvoiceNumbers(count int) []string {
	numbers := make([]string, count)
	for index := range numbers {
		numbers[index] = fmt.Sprintf("F%04d", index+1)
	}
	return numbers
}

func TestCutConnections_SkipAndRepeatNoInvoiceNumber(t *testing.T) {
	server := testserver.StartProcess(t, binaryPath)
	company := server.CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	var drafts []contract.Invoice
	for range 12 {
		drafts = append(drafts, company.CreateDraft(customer, 1))
	}

	var group sync.WaitGroup
	for _, draft := range drafts {
		group.Go(func() {
			assert.Eventually(t, func() bool {
				return company.Admin.Post("/invoices/"+draft.ID.String()+"/issue", nil).Status == http.StatusOK
			}, recoveryTimeout, pollInterval)
		})
	}
	waitUntil(t, server.Server, "EXISTS (SELECT FROM invoice_documents)")
	cutConnections(t, server)
	group.Wait()

	assert.Equal(t, listInvoiceNumbers(len(drafts)), queryValues[string](t, server.Server, "SELECT number FROM invoices ORDER BY number"))
}

func TestCutConnections_DoNotStopDeliveries(t *testing.T) {
	server := testserver.StartProcess(t, binaryPath)
	company := server.CreateCompany()
	draft := company.CreateDraft(company.CreateCustomer(nil, nil), 1)

	cutConnections(t, server)

	require.Eventually(t, func() bool {
		return company.Admin.Post("/invoices/"+draft.ID.String()+"/send", testserver.JSON{}).Status == http.StatusOK
	}, recoveryTimeout, pollInterval)
	assert.Eventually(t, func() bool { return len(server.Inbox.ListMessages()) == 1 }, recoveryTimeout, pollInterval)
}

func TestHangingSMTP_DoesNotHoldUpOtherInvoices(t *testing.T) {
	server := testserver.StartProcess(t, binaryPath)
	company := server.CreateCompany()
	server.Inbox.SetInterceptor(func(message fakes.Message) error {
		if message.To == "slow@example.com" {
			<-t.Context().Done()
			return errors.New("connection closed")
		}
		return nil
	})
	sendNewInvoice(company, "slow@example.com")

	sendNewInvoice(company, "fast@example.com")

	assert.Eventually(t, func() bool { return len(server.Inbox.ListMessages()) == 1 }, recoveryTimeout, pollInterval)
}
