package billing_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/pdftext"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

// createWorkPaidOnSite returns the body of an invoice for one assignment of 2250 that was paid in cash.
func createWorkPaidOnSite(t *testing.T) (testserver.Company, testserver.JSON) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(testserver.JSON{"paysOnSite": true}, testserver.JSON{"amountCents": 2250, "priceIncludesVat": true})
	assignmentIDs := company.CreateDoneAssignments(customer, 1)
	company.Employee.Patch("/assignments/"+assignmentIDs[0].String(), testserver.JSON{"onSitePaymentMethod": "cash"}).RequireSuccess()
	return company, testserver.JSON{"assignmentIds": assignmentIDs}
}

func correctOnlyLine(company testserver.Company, patch testserver.JSON) {
	work := company.Admin.ListAssignments(testserver.DefaultToday, testserver.DefaultToday)[0]
	company.Admin.Patch("/assignments/"+work.ID.String()+"/lines/"+work.Lines[0].OrderID.String(), patch).RequireSuccess()
}

func TestIssueInvoice_BooksThePaymentOnSite(t *testing.T) {
	company, body := createWorkPaidOnSite(t)

	invoice := issueNewInvoice(company, body)

	assert.Equal(t, contract.InvoiceStatusPaid, invoice.Status)
	assert.EqualValues(t, 2250, invoice.PaidCents)
}

func TestIssueInvoice_BooksTheCollectedAmountAfterAPriceCorrection(t *testing.T) {
	for name, amountCents := range map[string]int64{"raised": 3000, "lowered": 2000} {
		t.Run(name, func(t *testing.T) {
			company, body := createWorkPaidOnSite(t)
			correctOnlyLine(company, testserver.JSON{"amountCents": amountCents})

			assert.Equal(t, amountCents-2250, issueNewInvoice(company, body).OutstandingCents)
		})
	}
}

func TestIssueInvoice_BooksTheAmountThatTheCleanerSawBeforeAPriceEdit(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(testserver.JSON{"paysOnSite": true}, nil)
	assignment := company.CreateAssignment(customer, nil)
	company.Admin.Patch("/orders/"+customer.Order.ID.String(), testserver.JSON{"amountCents": 5000}).RequireSuccess()
	company.Employee.Patch("/assignments/"+assignment.ID.String(),
		testserver.JSON{"status": "done", "onSitePaymentMethod": "cash", "onSitePaymentCents": 4840}).RequireSuccess()

	invoice := issueNewInvoice(company, testserver.JSON{"assignmentIds": []uuid.UUID{assignment.ID}})

	assert.EqualValues(t, 4840, invoice.PaidCents)
}

func TestIssueInvoice_BooksThePaymentForWaivedWorkAsACreditBalance(t *testing.T) {
	company, body := createWorkPaidOnSite(t)
	correctOnlyLine(company, testserver.JSON{"waived": true})

	invoice := issueNewInvoice(company, body)

	assert.Zero(t, invoice.TotalCents)
	assert.EqualValues(t, -2250, invoice.OutstandingCents)
}

func TestInvoiceEmail_NamesWhatWasOverpaidOnSite(t *testing.T) {
	company, body := createWorkPaidOnSite(t)
	correctOnlyLine(company, testserver.JSON{"amountCents": 2000})

	email := testserver.Decode[contract.InvoiceEmail](company.Admin.Get(buildInvoicePath(issueNewInvoice(company, body)) + "/email"))

	assert.Contains(t, email.Message, "2,50 te veel betaald")
}

func TestWaivedWork_IsOfferedForInvoicingWhileItsPaymentIsNotBooked(t *testing.T) {
	company, _ := createWorkPaidOnSite(t)

	correctOnlyLine(company, testserver.JSON{"waived": true})

	assert.Len(t, getSummary(company).UninvoicedMonths, 1)
	relations := testserver.Decode[contract.UninvoicedRelationList](company.Admin.Get("/uninvoiced-relations")).Items
	require.Len(t, relations, 1)
	assert.Len(t, testserver.Decode[contract.UninvoicedWorkList](company.Admin.Get("/uninvoiced-work?relationId="+relations[0].RelationID.String())).Items, 1)
}

func TestWaivedWork_IsNotOfferedWhenACreditedInvoiceHoldsItsPayment(t *testing.T) {
	company, body := createWorkPaidOnSite(t)
	creditInvoice(company, issueNewInvoice(company, body), true)

	correctOnlyLine(company, testserver.JSON{"waived": true})

	assert.Empty(t, getSummary(company).UninvoicedMonths)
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

func TestUpdatePayment_CorrectsTheMethodOnItsAssignment(t *testing.T) {
	for method, expectedMethod := range map[string]*contract.OnSitePaymentMethod{"card": new(contract.OnSitePaymentMethodCard), "bank": nil} {
		t.Run(method, func(t *testing.T) {
			company, body := createWorkPaidOnSite(t)
			issueNewInvoice(company, body)

			updatePayment(company, listPayments(company)[0], testserver.JSON{"method": method}).RequireSuccess()

			assert.Equal(t, expectedMethod, company.Admin.ListAssignments(testserver.DefaultToday, testserver.DefaultToday)[0].OnSitePaymentMethod)
		})
	}
}

func TestIssueInvoice_MovesAPaymentOnSiteWhoseMethodWasCorrected(t *testing.T) {
	company, body := createWorkPaidOnSite(t)
	original := issueNewInvoice(company, body)
	updatePayment(company, listPayments(company)[0], testserver.JSON{"method": "bank"}).RequireSuccess()
	creditInvoice(company, original, true)

	assert.EqualValues(t, 2250, issueNewInvoice(company, body).PaidCents)
}

func TestListUninvoicedWork_MarksReopenedWorkAsPaidAfterItsMethodWasCorrected(t *testing.T) {
	company, body := createWorkPaidOnSite(t)
	original := issueNewInvoice(company, body)
	updatePayment(company, listPayments(company)[0], testserver.JSON{"method": "bank"}).RequireSuccess()
	creditInvoice(company, original, true)

	work := testserver.Decode[contract.UninvoicedWorkList](company.Admin.Get("/uninvoiced-work?relationId=" + original.RelationID.String())).Items

	assert.True(t, work[0].IsPaidOnSite)
}
