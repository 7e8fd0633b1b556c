package relation_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func getRelation(company testserver.Company, relation contract.Relation) contract.Relation {
	return testserver.Decode[contract.Relation](company.Admin.Get("/relations/" + relation.ID.String()))
}

func TestListRelations_FindsContactDetailsAsPeopleTypeThem(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateRelation(testserver.JSON{"phone": "+31612345678", "contactPerson": "Anouk"})
	company.CreateRelation(testserver.JSON{"name": "Fam. Smit", "street": "Kerkstraat 7", "postcode": "8012 WG", "phone": "0655555555"})

	for _, search := range []string{
		"06-1234", "06 12 34 56 78", "+31 (0)6 1234", "0031612", "5678", "8011ab", "8011 AB", "kerkstraat 5", "zwolle mulder", "anouk",
	} {
		assert.Equal(t, []string{"Fam. Mulder"}, listRelationNames(company, "search="+url.QueryEscape(search)), search)
	}
}

func TestListRelations_FiltersAndCountsByStatus(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	client := company.CreateRelation(testserver.JSON{"name": "Client", "kind": "client"})
	company.CreateCustomer(testserver.JSON{"name": "Unplanned", "parentClientId": client.ID}, nil)
	debtor := company.CreateCustomer(testserver.JSON{"name": "Debtor"}, nil)
	company.CreateIssuedInvoice(debtor, 1)
	company.CreateSeries(debtor, testserver.JSON{"recurrence": "week"})
	inactive := company.CreateCustomer(testserver.JSON{"name": "Inactive"}, nil)
	company.Admin.Patch("/relations/"+inactive.Relation.ID.String(), testserver.JSON{"active": false}).RequireSuccess()
	server.SetToday("2027-06-01")

	for query, expectedNames := range map[string][]string{
		"":                                     {"Client", "Debtor", "Unplanned"},
		"kind=client":                          {"Client"},
		"status=inactive":                      {"Inactive"},
		"status=nothingPlanned":                {"Unplanned"},
		"status=paymentOverdue":                {"Debtor"},
		"parentClientId=" + client.ID.String(): {"Unplanned"},
	} {
		assert.Equal(t, expectedNames, listRelationNames(company, query), query)
	}
	assert.Equal(t,
		contract.RelationCounts{CustomerCount: 2, ClientCount: 1, InactiveCount: 1, NothingPlannedCount: 1, PaymentOverdueCount: 1},
		testserver.Decode[contract.RelationCounts](company.Admin.Get("/relations/counts")))
}

func TestGetRelation_GivesTheFirstUnfinishedVisitFromToday(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateDoneAssignments(customer, 1)
	company.CreateSeries(customer, testserver.JSON{"recurrence": "week", "startDate": "2027-01-05"})

	assert.Equal(t, "2027-01-12", getRelation(company, customer.Relation).NextVisitDate.String())
}

func TestGetRelation_CountsAnInvoiceAsOverdueAfterItsDueDate(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	invoice := company.CreateIssuedInvoice(customer, 1)

	for date, expectedCents := range map[string]int64{invoice.DueDate.String(): 0, invoice.DueDate.AddDays(1).String(): 4840} {
		server.SetToday(date)
		assert.Equal(t, expectedCents, getRelation(company, customer.Relation).OverdueCents, date)
	}
}

func TestGetRelationSummary_IncludesTheWorkOfAClientsCustomers(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	client := company.CreateRelation(testserver.JSON{"kind": "client"})
	customer := company.CreateCustomer(testserver.JSON{"parentClientId": client.ID}, nil)
	company.CreateIssuedInvoice(customer, 1)
	company.CreateDoneAssignments(customer, 2)

	summary := testserver.Decode[contract.RelationSummary](company.Admin.Get("/relations/" + client.ID.String() + "/summary"))

	assert.Equal(t, contract.RelationSummary{ToInvoiceCents: 8000, OutstandingCents: 4840, HasInvoices: true}, summary)
}

func TestListObjectVisits_PagesThroughPastWorkLatestFirst(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateSeries(customer, testserver.JSON{"recurrence": "week", "startDate": "2026-12-22"})
	path := "/objects/" + customer.Object.ID.String() + "/visits"

	firstPage := testserver.Decode[contract.ObjectVisitList](company.Admin.Get(path + "?limit=2"))
	secondPage := testserver.Decode[contract.ObjectVisitList](company.Admin.Get(path + "?cursor=" + *firstPage.NextCursor))

	var dates []string
	for _, visit := range append(firstPage.Items, secondPage.Items...) {
		dates = append(dates, visit.Date.String())
	}
	assert.Equal(t, []string{"2027-01-05", "2026-12-29", "2026-12-22"}, dates)
}
