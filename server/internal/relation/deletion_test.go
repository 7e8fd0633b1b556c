package relation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func listJanuaryAssignments(company testserver.Company) []contract.Assignment {
	return company.Admin.ListAssignments("2027-01-01", "2027-01-31")
}

func TestDeleteRelation_RemovesItWithItsWork(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateDoneAssignments(customer, 1)
	path := "/relations/" + customer.Relation.ID.String()

	company.Admin.Delete(path).RequireSuccess()

	company.Admin.Get(path).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, listJanuaryAssignments(company))
}

func TestDeleteRelation_DeactivatesACustomerOnAClientsInvoice(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	client := company.CreateRelation(testserver.JSON{"kind": "client"})
	customer := company.CreateCustomer(testserver.JSON{"parentClientId": client.ID}, nil)
	company.CreateIssuedInvoice(customer, 1)
	company.CreateSeries(customer, testserver.JSON{"recurrence": "week"})

	company.Admin.Delete("/relations/" + customer.Relation.ID.String()).RequireSuccess()

	assert.False(t, getRelation(company, customer.Relation).Active)
	assert.Len(t, listJanuaryAssignments(company), 1)
}

func TestDeleteRelation_KeepsTheCustomersOfAClient(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	client := company.CreateRelation(testserver.JSON{"kind": "client"})
	customer := company.CreateRelation(testserver.JSON{"parentClientId": client.ID})

	company.Admin.Delete("/relations/" + client.ID.String()).RequireSuccess()

	assert.Nil(t, getRelation(company, customer).ParentClientID)
}

func TestUpdateRelation_ResumesWorkFromTodayOnReactivation(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateSeries(customer, testserver.JSON{"recurrence": "week", "weekday": 2})
	path := "/relations/" + customer.Relation.ID.String()
	company.Admin.Patch(path, testserver.JSON{"active": false}).RequireSuccess()
	server.SetToday("2027-01-20")

	company.Admin.Patch(path, testserver.JSON{"active": true}).RequireSuccess()

	assignments := listJanuaryAssignments(company)
	require.Len(t, assignments, 1)
	assert.Equal(t, "2027-01-26", assignments[0].Date.String())
}

func TestDeleteOrder_RemovesItsLineFromUnfinishedWorkOnly(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	order := company.CreateOrder(customer.Object.ID, nil)
	first := company.CreateAssignment(customer, testserver.JSON{"recurrence": "week", "interval": 2, "orderIds": []uuid.UUID{customer.Order.ID, order.ID}})
	company.Admin.Patch("/assignments/"+first.ID.String(), testserver.JSON{"status": "done"}).RequireSuccess()

	company.Admin.Delete("/orders/" + order.ID.String()).RequireSuccess()

	assignments := listJanuaryAssignments(company)
	assert.Equal(t, []int{2, 1}, []int{len(assignments[0].Lines), len(assignments[1].Lines)})
}

func TestDeleteOrder_EndsASeriesThatHasNoOtherOrder(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	first := company.CreateAssignment(customer, testserver.JSON{"recurrence": "week", "startDate": "2027-01-05"})
	company.Admin.Patch("/assignments/"+first.ID.String(), testserver.JSON{"status": "done"}).RequireSuccess()

	company.Admin.Delete("/orders/" + customer.Order.ID.String()).RequireSuccess()

	assert.Len(t, listJanuaryAssignments(company), 1)
	assert.Equal(t, "2027-01-07", testserver.Decode[contract.Series](company.Admin.Get("/series/"+first.SeriesID.String())).EndDate.String())
}

func TestDeleteObject_KeepsFinishedWorkInvoiceable(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	doneIDs := company.CreateDoneAssignments(customer, 1)
	company.CreateSeries(customer, testserver.JSON{"recurrence": "week"})

	company.Admin.Delete("/objects/" + customer.Object.ID.String()).RequireSuccess()

	assert.Empty(t, listObjects(company, customer.Relation))
	assert.Len(t, listJanuaryAssignments(company), 1)
	assert.EqualValues(t, 4840, testserver.Decode[contract.Invoice](company.Admin.Post("/invoices", testserver.JSON{"assignmentIds": doneIDs})).TotalCents)
}

func TestDeleteObject_DeletesOneWithoutFinishedWork(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateSeries(customer, nil)
	path := "/objects/" + customer.Object.ID.String()

	company.Admin.Delete(path).RequireSuccess()

	company.Admin.Get(path).RequireError(http.StatusNotFound, "not_found")
}
