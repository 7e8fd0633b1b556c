package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func sendWithFailingEmail(server *testserver.Server) (testserver.Company, contract.Invoice) {
	company := server.CreateCompany()
	invoice := company.CreateDraft(company.CreateCustomer(nil, nil), 1)
	server.Inbox.FailChannel("email")
	postInvoiceAction(company, invoice, "send", testserver.JSON{"message": "Eigen tekst"}).RequireSuccess()
	server.DeliverMessages()
	return company, invoice
}

func TestSendInvoice_FillsTheNumberInAnEditedSubject(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	draft := company.CreateDraft(company.CreateCustomer(nil, nil), 1)

	postInvoiceAction(company, draft, "send", testserver.JSON{"subject": "Uw factuur {number}"}).RequireSuccess()

	assert.Equal(t, "Uw factuur F0001", server.DeliverMessages()[0].Subject)
}

func TestSendInvoice_KeepsTheNumberAndReportsAFailedDelivery(t *testing.T) {
	company, invoice := sendWithFailingEmail(testserver.Start(t))

	invoice = getInvoice(company, invoice)

	assert.Equal(t, new("F0001"), invoice.Number)
	assert.NotNil(t, invoice.DeliveryError)
}

func TestRetryInvoiceDelivery_DeliversTheSameMessageOnce(t *testing.T) {
	server := testserver.Start(t)
	company, invoice := sendWithFailingEmail(server)
	server.Inbox.SetInterceptor(nil)

	for range 2 {
		postInvoiceAction(company, invoice, "retry-delivery", nil).RequireSuccess()
		server.DeliverMessages()
	}

	messages := server.Inbox.ListMessages()
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "Eigen tekst")
}
