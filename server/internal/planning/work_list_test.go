package planning_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func listOwnWork(client testserver.Client) []contract.Assignment {
	return testserver.Decode[contract.AssignmentList](client.Get("/work-list")).Items
}

func reportProgress(client testserver.Client, assignment contract.Assignment, body testserver.JSON) contract.Assignment {
	return testserver.Decode[contract.Assignment](client.Patch("/assignments/"+assignment.ID.String(), body))
}

// createOnSiteAssignment has a line of € 40 plus 21% VAT and one of € 22.50 including VAT.
func createOnSiteAssignment(company testserver.Company) contract.Assignment {
	customer := company.CreateCustomer(testserver.JSON{"paysOnSite": true}, nil)
	secondOrder := company.CreateOrder(customer.Object.ID, testserver.JSON{"amountCents": 2250, "priceIncludesVat": true})
	return company.CreateAssignment(customer, testserver.JSON{"orderIds": []uuid.UUID{customer.Order.ID, secondOrder.ID}})
}

func TestListOwnWork_HoldsOverdueWorkAndTwoWeeks(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateSeries(company.CreateCustomer(nil, nil), testserver.JSON{"recurrence": "week", "startDate": "2026-12-28"})

	assert.Equal(t, []string{"2026-12-28", "2027-01-04", "2027-01-11"}, listDates(listOwnWork(company.Employee)))
}

func TestListOwnWork_KeepsFinishedOverdueWorkForOneDay(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	assignment := company.CreateAssignment(company.CreateCustomer(nil, nil), testserver.JSON{"startDate": "2026-12-28"})
	reportProgress(company.Employee, assignment, testserver.JSON{"status": "done"})
	require.Len(t, listOwnWork(company.Employee), 1)

	server.AdvanceClock(25 * time.Hour)

	assert.Empty(t, listOwnWork(company.Employee))
}

func TestListOwnWork_GivesAnAdminOnlyTheirOwn(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateAssignment(company.CreateCustomer(nil, nil), nil)

	assert.Empty(t, listOwnWork(company.Admin))
}

func TestEmployeeResponses_HoldNoAmountAndNothingOfAColleague(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateIssuedInvoice(customer, 1)
	own := company.CreateAssignment(customer, testserver.JSON{"startDate": "2027-01-07"})
	colleagues := company.CreateAssignment(customer, testserver.JSON{"startDate": "2027-01-07", "employeeId": company.Seed.Admin.ID})

	for _, path := range []string{"/me", "/work-list", "/overdue-assignments", "/assignments?from=2027-01-04&to=2027-01-10", "/assignments/" + own.ID.String()} {
		assert.NotRegexp(t, "Cents|invoice|"+colleagues.ID.String(), string(company.Employee.Get(path).RequireSuccess().Body), path)
	}
}

func TestListOwnWork_GivesTheGrossAmountToCollect(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	createOnSiteAssignment(company)

	assert.Equal(t, new(int64(4840+2250)), listOwnWork(company.Employee)[0].AmountToCollectCents)
}

func TestUpdateAssignment_LeavesAnUntickedLineOutOfTheAmountToCollect(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignment := createOnSiteAssignment(company)

	updated := reportProgress(company.Employee, assignment, testserver.JSON{"unperformedOrderIds": []uuid.UUID{assignment.Lines[0].OrderID, uuid.New()}})

	assert.Equal(t, new(int64(2250)), updated.AmountToCollectCents)
}

func TestUpdateAssignment_RecordsAPaymentOnSite(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	updated := reportProgress(company.Employee, createOnSiteAssignment(company), testserver.JSON{"status": "done", "onSitePaymentMethod": "cash"})

	assert.Equal(t, new(contract.OnSitePaymentMethodCash), updated.OnSitePaymentMethod)
}

func TestUpdateAssignment_UndoRestoresTheDateAndClearsThePayment(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignment := company.CreateAssignment(company.CreateCustomer(nil, nil), testserver.JSON{"startDate": "2027-01-13"})
	reportProgress(company.Employee, assignment, testserver.JSON{"status": "done", "onSitePaymentMethod": "card"})

	updated := reportProgress(company.Employee, assignment, testserver.JSON{"status": "planned"})

	assert.Equal(t, "2027-01-13", updated.Date.String())
	assert.Nil(t, updated.OnSitePaymentMethod)
}

func TestUpdateAssignment_RefusesToChangeTheBillingOfInvoicedWork(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	path := "/assignments/" + (*company.CreateDraft(customer, 1).Lines)[0].AssignmentID.String()

	for _, body := range []testserver.JSON{{"onSitePaymentMethod": "cash"}, {"unperformedOrderIds": []uuid.UUID{customer.Order.ID}}} {
		company.Employee.Patch(path, body).RequireError(http.StatusConflict, "already_invoiced")
	}
}

func TestUpdateAssignment_ReplayAfterInvoicingChangesNothing(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	assignment := company.CreateAssignment(company.CreateCustomer(nil, nil), nil)
	phone, done := company.Employee.WithHeader("Idempotency-Key", "tap-1"), testserver.JSON{"status": "done", "doneAt": "2027-01-08T08:10:00Z"}
	company.Admin.Patch("/assignments/"+assignment.ID.String(), testserver.JSON{"note": "Ring twice"}).RequireSuccess()
	reportProgress(phone, assignment, done)
	company.Admin.Post("/invoices", testserver.JSON{"assignmentIds": []uuid.UUID{assignment.ID}}).RequireSuccess()

	reportProgress(phone, assignment, done)

	stored := testserver.Decode[contract.Assignment](company.Admin.Get("/assignments/" + assignment.ID.String()))
	assert.Equal(t, new("Ring twice"), stored.Note)
	assert.Equal(t, "2027-01-08T08:10:00Z", stored.DoneAt.UTC().Format(time.RFC3339))
	assert.Equal(t, contract.AssignmentStatusInvoiced, stored.Status)
}

func TestUpdateAssignment_IgnoresTheDoneAtOfAPhoneWhoseClockWasReset(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignment := company.CreateAssignment(company.CreateCustomer(nil, nil), nil)

	done := reportProgress(company.Employee, assignment, testserver.JSON{"status": "done", "doneAt": "2000-01-01T00:00:00Z"})

	assert.Equal(t, testserver.DefaultToday, done.Date.String())
}
