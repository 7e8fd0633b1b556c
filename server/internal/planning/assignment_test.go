package planning_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestListAssignments_GivesAnEmployeeOnlyTheirOwn(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateSeries(customer, testserver.JSON{"startDate": "2027-01-11"})
	company.CreateSeries(customer, testserver.JSON{"startDate": "2027-01-12", "employeeId": company.Seed.Admin.ID})

	assert.Equal(t, []string{"2027-01-11"}, listDates(company.Employee.ListAssignments("2027-01-11", "2027-01-17")))
}

func TestListAssignments_GivesAnEmployeeNoAmountOrInvoice(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)

	response := company.Employee.Get("/assignments?from=2027-01-08&to=2027-01-08").RequireSuccess()

	assert.NotRegexp(t, `Cents|invoice`, string(response.Body))
}

func TestUpdateAssignment_HidesAColleaguesAssignment(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignment := company.CreateAssignment(company.CreateCustomer(nil, nil), testserver.JSON{"employeeId": company.Seed.Admin.ID})

	company.Employee.Patch("/assignments/"+assignment.ID.String(), testserver.JSON{"status": "done"}).RequireError(http.StatusNotFound, "not_found")
}

func TestUpdateAssignment_MovesFutureWorkToTheDayItWasDone(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignment := company.CreateAssignment(company.CreateCustomer(nil, nil), testserver.JSON{"startDate": "2027-01-20"})

	updated := testserver.Decode[contract.Assignment](company.Employee.Patch("/assignments/"+assignment.ID.String(), testserver.JSON{"status": "done"}))

	assert.Equal(t, testserver.DefaultToday, updated.Date.String())
}

func TestUpdateAssignment_RefusesToUndoInvoicedWork(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignmentID := (*company.CreateDraft(company.CreateCustomer(nil, nil), 1).Lines)[0].AssignmentID

	company.Admin.Patch("/assignments/"+assignmentID.String(), testserver.JSON{"status": "planned"}).RequireError(http.StatusConflict, "already_invoiced")
}

func TestPriceEdit_ChangesOnlyUnfinishedWork(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateDoneAssignments(customer, 1)
	company.CreateSeries(customer, testserver.JSON{"startDate": "2027-01-09"})

	company.Admin.Patch("/orders/"+customer.Order.ID.String(), testserver.JSON{"amountCents": 5000}).RequireSuccess()

	assignments := company.Admin.ListAssignments("2027-01-08", "2027-01-09")
	assert.Equal(t, []int64{4000, 5000}, []int64{*assignments[0].Lines[0].AmountCents, *assignments[1].Lines[0].AmountCents})
}
