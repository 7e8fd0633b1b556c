package statistics_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const (
	januaryQuery  = "period=month&date=2027-01-15"
	februaryQuery = "period=month&date=2027-02-15"
)

func getStatistics(company testserver.Company, query string) contract.Statistics {
	return testserver.Decode[contract.Statistics](company.Admin.Get("/stats?" + query))
}

func TestStatistics_SeparatesRealizedFromExpected(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, testserver.JSON{"amountCents": 10000})
	company.CreateIssuedInvoice(customer, 2)
	company.CreateDraft(customer, 1)
	company.CreateDoneAssignments(customer, 1)
	company.CreateAssignment(customer, testserver.JSON{"startDate": "2027-01-31"})
	company.CreateAssignment(customer, testserver.JSON{"startDate": "2027-02-01"})
	skipped := company.CreateAssignment(customer, nil)
	company.Admin.Patch("/assignments/"+skipped.ID.String(), testserver.JSON{"status": "skipped", "skipReason": "Regen"}).RequireSuccess()

	statistics := getStatistics(company, januaryQuery)

	assert.EqualValues(t, 20000, statistics.RealizedCents)
	assert.EqualValues(t, 30000, statistics.ExpectedCents)
	require.Len(t, statistics.Intervals, 31)
	assert.EqualValues(t, 20000, statistics.Intervals[7].RealizedCents)
	assert.EqualValues(t, 10000, statistics.Intervals[30].ExpectedCents)
}

func TestStatistics_ACreditMakesItsPeriodNegative(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)
	server.SetToday("2027-02-01")

	company.Admin.Post("/invoices/"+invoice.ID.String()+"/credit", testserver.JSON{"rebill": false}).RequireSuccess()

	assert.EqualValues(t, -4000, getStatistics(company, februaryQuery).RealizedCents)
}

func TestStatistics_DatesRealizedTurnoverByTheChosenBasis(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	draft := company.CreateDraft(company.CreateCustomer(nil, nil), 1)
	server.SetToday("2027-02-01")

	company.Admin.Post("/invoices/"+draft.ID.String()+"/issue", testserver.JSON{}).RequireSuccess()

	assert.EqualValues(t, 0, getStatistics(company, januaryQuery).RealizedCents)
	assert.EqualValues(t, 4000, getStatistics(company, januaryQuery+"&basis=workDate").RealizedCents)
}

func TestStatistics_AttributesTurnoverToTheCustomerAndNotThePayer(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	client := company.CreateRelation(testserver.JSON{"kind": "client", "name": "Beheer IJsselstad"})
	customer := company.CreateCustomer(testserver.JSON{"parentClientId": client.ID}, nil)
	company.CreateIssuedInvoice(customer, 1)

	relations := getStatistics(company, januaryQuery).Relations

	assert.Equal(t, []contract.TurnoverGroup{{ID: &customer.Relation.ID, Name: new("Fam. Mulder"), RealizedCents: 4000}}, relations)
}

func TestStatistics_SumsTheRelationsBeyondTheLimitInOneRow(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	for _, amountCents := range []int{1000, 5000, 2000} {
		company.CreateAssignment(company.CreateCustomer(nil, testserver.JSON{"amountCents": amountCents}), nil)
	}

	statistics := getStatistics(company, januaryQuery+"&relationLimit=1")

	assert.Equal(t, 3, statistics.RelationCount)
	require.Len(t, statistics.Relations, 2)
	assert.EqualValues(t, 5000, statistics.Relations[0].ExpectedCents)
	assert.Equal(t, contract.TurnoverGroup{ExpectedCents: 3000}, statistics.Relations[1])
}

func TestStatistics_GroupsLinesByCategory(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	category := testserver.Decode[contract.CategoryList](company.Admin.Get("/categories")).Items[0]
	company.CreateIssuedInvoice(company.CreateCustomer(nil, testserver.JSON{"categoryId": category.ID}), 2)
	company.CreateAssignment(company.CreateCustomer(nil, nil), nil)

	categories := getStatistics(company, januaryQuery).Categories

	assert.Equal(t, []contract.TurnoverGroup{{ID: &category.ID, Name: &category.Name, RealizedCents: 8000}, {ExpectedCents: 4000}}, categories)
}

func TestStatistics_FiltersByRelation(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customers := []testserver.Customer{company.CreateCustomer(nil, nil), company.CreateCustomer(nil, nil)}
	for _, customer := range customers {
		company.CreateIssuedInvoice(customer, 1)
		company.CreateAssignment(customer, nil)
	}

	statistics := getStatistics(company, januaryQuery+"&relationId="+customers[0].Relation.ID.String())

	assert.EqualValues(t, 4000, statistics.RealizedCents)
	assert.EqualValues(t, 4000, statistics.ExpectedCents)
}

func TestStatistics_ComparesWithLastYear(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)

	statistics := getStatistics(company, "period=year&date=2028-06-01")

	assert.EqualValues(t, 4000, statistics.LastYearRealizedCents)
	assert.EqualValues(t, 4000, statistics.Intervals[0].LastYearRealizedCents)
}
