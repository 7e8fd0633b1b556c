package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/pdftext"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

// createWorkPaidOnSite returns the body of an invoice for one assignment of 2250 that was paid in cash.
func createWorkPaidOnSite(t *testing.T) (testserver.Company, testserver.JSON) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	customer := company.CreateCustomer(testserver.JSON{"paysOnSite": true}, testserver.JSON{"amountCents": 2250, "priceIncludesVat": true})
	assignmentIDs := company.CreateDoneAssignments(customer, 1)
	require.NoError(t, server.Database.WithContext(t.Context()).Exec("UPDATE assignments SET on_site_payment_method = 'cash'").Error)
	return company, testserver.JSON{"assignmentIds": assignmentIDs}
}

func TestIssueInvoice_BooksThePaymentOnSite(t *testing.T) {
	company, body := createWorkPaidOnSite(t)

	invoice := issueNewInvoice(company, body)

	assert.Equal(t, contract.InvoiceStatusPaid, invoice.Status)
	assert.EqualValues(t, 2250, invoice.PaidCents)
}

func TestIssueInvoice_PrintsThePaymentOnSite(t *testing.T) {
	company, body := createWorkPaidOnSite(t)

	text := pdftext.ExtractText(t, downloadPDF(company, issueNewInvoice(company, body)))

	assert.Regexp(t, "(?i)betaald|voldaan", text)
}

func TestIssueInvoice_MovesThePaymentOnSiteWhenWorkIsBilledAgain(t *testing.T) {
	company, body := createWorkPaidOnSite(t)
	creditInvoice(company, issueNewInvoice(company, body), true)

	invoice := issueNewInvoice(company, body)

	payments := listPayments(company)
	require.Len(t, payments, 1)
	assert.Equal(t, invoice.ID, payments[0].InvoiceID)
	assert.Zero(t, getSummary(company).OutstandingCents)
}

func TestIssueInvoice_DoesNotRebookARefundedPaymentOnSite(t *testing.T) {
	company, body := createWorkPaidOnSite(t)
	original := issueNewInvoice(company, body)
	creditInvoice(company, original, true)
	postInvoiceAction(company, original, "refund", nil).RequireSuccess()

	assert.Zero(t, issueNewInvoice(company, body).PaidCents)
}
