package billing_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

func TestListInvoices_SearchesNamesAndNumbersLiterally(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateIssuedInvoice(company.CreateCustomer(testserver.JSON{"name": "Café De Zon"}, nil), 1)
	company.CreateIssuedInvoice(company.CreateCustomer(testserver.JSON{"name": "100% Fit"}, nil), 1)

	for search, expectedName := range map[string]string{"CAFE": "Café De Zon", "f0002": "100% Fit", "%": "100% Fit"} {
		invoices := listInvoices(company, "search="+url.QueryEscape(search))

		require.Len(t, invoices, 1, search)
		assert.Equal(t, expectedName, invoices[0].RelationName)
	}
}

func TestGetInvoiceSummary_SumsBalancesAndUninvoicedWork(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreatePayment(company.CreateIssuedInvoice(customer, 1), 840)
	server.SetToday("2027-03-01")
	company.CreateIssuedInvoice(customer, 1)
	company.CreateDoneAssignments(customer, 2)

	assert.Equal(t, contract.InvoiceSummary{
		OutstandingCents: 8840, OverdueCents: 4000, OverdueCount: 1,
		UninvoicedMonths: []contract.UninvoicedMonth{{FirstDate: calendar.MustParse("2027-03-01"), CustomerCount: 1, NetCents: 8000}},
	}, getSummary(company))
}

func TestGetInvoiceSummary_ReturnsTheDeductedCredit(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	createCreditBalance(company, customer)
	company.CreateIssuedInvoice(customer, 2)

	summary := getSummary(company)

	assert.EqualValues(t, 4840, summary.CreditCents)
	assert.EqualValues(t, 9680-4840, summary.OutstandingCents)
}

func TestListUninvoicedRelations_ListsAClientWithTheWorkOfItsCustomers(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	client := company.CreateRelation(testserver.JSON{"kind": "client", "name": "Beheer"})
	for range 2 {
		company.CreateDoneAssignments(company.CreateCustomer(testserver.JSON{"parentClientId": client.ID}, nil), 1)
	}

	relations := testserver.Decode[contract.UninvoicedRelationList](company.Admin.Get("/uninvoiced-relations")).Items

	assert.Contains(t, relations, contract.UninvoicedRelation{
		RelationID: client.ID, RelationName: "Beheer", Kind: contract.RelationKindClient, CustomerCount: 2, AssignmentCount: 2, NetCents: 8000,
	})
}

func TestListUninvoicedWork_NamesAnUntickedLineWithoutBillingIt(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	untickedOrder := company.CreateOrder(customer.Object.ID, testserver.JSON{"description": "Dakkapel"})
	assignment := company.CreateAssignment(customer, testserver.JSON{"orderIds": []uuid.UUID{customer.Order.ID, untickedOrder.ID}})
	company.Employee.Patch("/assignments/"+assignment.ID.String(), testserver.JSON{"status": "done"}).RequireSuccess()
	require.NoError(t, server.Database.WithContext(t.Context()).Exec("UPDATE assignment_lines SET performed = false WHERE order_id = ?", untickedOrder.ID).Error)

	work := testserver.Decode[contract.UninvoicedWorkList](company.Admin.Get("/uninvoiced-work?relationId=" + customer.Relation.ID.String())).Items

	assert.Equal(t, new("Dakkapel"), work[0].OmittedDescription)
	assert.EqualValues(t, 4000, work[0].NetCents)
}

// issueCollectiveInvoice invoices a client for two customers and returns the list query of one of them.
func issueCollectiveInvoice(t *testing.T) (testserver.Company, string) {
	company := testserver.Start(t).CreateCompany()
	paidByClient := testserver.JSON{"parentClientId": company.CreateRelation(testserver.JSON{"kind": "client"}).ID}
	customer, otherCustomer := company.CreateCustomer(paidByClient, nil), company.CreateCustomer(paidByClient, nil)
	assignmentIDs := append(company.CreateDoneAssignments(customer, 1), company.CreateDoneAssignments(otherCustomer, 1)...)
	issueNewInvoice(company, testserver.JSON{"assignmentIds": assignmentIDs})
	return company, "relationId=" + customer.Relation.ID.String()
}

func TestListInvoices_GivesACustomerTheCollectiveInvoiceOfItsClient(t *testing.T) {
	company, query := issueCollectiveInvoice(t)

	assert.Len(t, listInvoices(company, query), 1)
}

func TestListInvoices_OmitsACollectiveInvoiceFromACustomersUnpaidOnes(t *testing.T) {
	company, query := issueCollectiveInvoice(t)

	assert.Empty(t, listInvoices(company, query+"&unpaid=true"))
}

func TestGetInvoice_DoesNotTakeARefundForTheLastPayment(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)
	company.CreatePayment(invoice, 5000)
	server.SetToday("2027-01-20")

	postInvoiceAction(company, invoice, "refund", nil).RequireSuccess()

	assert.Equal(t, testserver.DefaultToday, getInvoice(company, invoice).LastPaymentDate.String())
}
