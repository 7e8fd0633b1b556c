package journal_test

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// Each round performs every action once, so that none is left to chance.
const roundCount = 10

// simulation runs a company through the API with seeded random choices.
type simulation struct {
	testserver.Company
	random    *rand.Rand
	today     calendar.Date
	customers []testserver.Customer
}

// simulateActivity returns a company after some months of planning, invoicing and payment in 2027.
func simulateActivity(t *testing.T, seed uint64) testserver.Company {
	server := testserver.Start(t)
	s := &simulation{Company: createLinkedCompany(server), random: rand.New(rand.NewPCG(seed, 0)), today: calendar.MustParse(testserver.DefaultToday)}
	s.createCustomers()
	actions := []func(){
		s.planWork, s.invoiceWork, s.invoiceWork, s.invoiceWork, s.creditInvoice, s.recordPayment, s.recordPayment,
		s.settleCreditBalance, s.issueDraft, s.issueDraft,
	}
	for range roundCount {
		for _, index := range s.random.Perm(len(actions)) {
			s.today = s.today.AddDays(s.random.IntN(3))
			server.SetToday(s.today.String())
			actions[index]()
		}
	}
	require.NotEmpty(t, s.listInvoices(func(invoice contract.Invoice) bool { return invoice.CreditedInvoiceID != nil }))
	return s.Company
}

func chooseItem[Item any](s *simulation, items ...Item) Item { return items[s.random.IntN(len(items))] }

func (s *simulation) createCustomers() {
	categories := testserver.Decode[contract.CategoryList](s.Admin.Get("/categories")).Items
	client := s.CreateRelation(testserver.JSON{"kind": "client", "vatNumber": "NL004495445B01"})
	for _, parentClientID := range []*uuid.UUID{nil, nil, &client.ID, &client.ID} {
		s.customers = append(s.customers, s.CreateCustomer(
			testserver.JSON{"parentClientId": parentClientID, "vatNumber": "NL002455799B11"},
			testserver.JSON{
				"amountCents": 1 + s.random.IntN(20000), "vatRate": chooseItem(s, 0, 9, 21),
				"priceIncludesVat": chooseItem(s, true, false), "categoryId": chooseItem(s, categories...).ID,
			}))
	}
}

func (s *simulation) planWork() {
	s.CreateSeries(chooseItem(s, s.customers...), testserver.JSON{
		"recurrence": "week", "interval": 1 + s.random.IntN(3), "weekday": 1 + s.random.IntN(7), "endDate": s.today.AddDays(30),
	})
}

// invoiceWork finishes a visit, and builds a draft from the customer's finished work and a manual line.
func (s *simulation) invoiceWork() {
	customer := chooseItem(s, s.customers...)
	s.CreateDoneAssignments(customer, 1)
	var assignmentIDs []uuid.UUID
	for _, assignment := range s.Admin.ListAssignments("2027-01-01", s.today.String()) {
		if assignment.RelationID == customer.Relation.ID && assignment.Status == contract.AssignmentStatusDone {
			assignmentIDs = append(assignmentIDs, assignment.ID)
		}
	}
	s.Admin.Post("/invoices", testserver.JSON{
		"assignmentIds": assignmentIDs, "vatMode": chooseItem(s, "normal", "reverseCharge", "gAccount"), "gAccountPercent": 30,
		"manualLines": []testserver.JSON{{"description": "Hoogwerker", "qty": 0.35, "unitCents": s.random.IntN(5000), "vatRate": chooseItem(s, 9, 21)}},
	}).RequireSuccess()
}

func (s *simulation) issueDraft() {
	if draft, found := s.chooseInvoice(func(invoice contract.Invoice) bool { return invoice.Number == nil }); found {
		s.postToInvoice(draft, "issue", testserver.JSON{})
	}
}

func (s *simulation) creditInvoice() {
	if invoice, found := s.chooseInvoice(isIssuedAndNotCredited); found {
		s.postToInvoice(invoice, "credit", testserver.JSON{"rebill": chooseItem(s, true, false)})
	}
}

// recordPayment pays part of an invoice, or too much.
func (s *simulation) recordPayment() {
	if invoice, found := s.chooseInvoice(isIssuedAndNotCredited); found {
		s.Admin.Post("/payments", testserver.JSON{
			"invoiceId": invoice.ID, "amountCents": 1 + s.random.Int64N(2*invoice.TotalCents), "method": chooseItem(s, "bankTransfer", "cash", "card"),
		}).RequireSuccess()
	}
}

// settleCreditBalance moves a credit balance to the relation's unpaid invoice, or else refunds it.
func (s *simulation) settleCreditBalance() {
	source, found := s.chooseInvoice(func(invoice contract.Invoice) bool { return invoice.OutstandingCents < 0 })
	if !found {
		return
	}
	target, found := s.chooseInvoice(func(invoice contract.Invoice) bool {
		return invoice.RelationID == source.RelationID && invoice.OutstandingCents > 0
	})
	if found {
		s.postToInvoice(source, "transfer-balance", testserver.JSON{"targetInvoiceId": target.ID})
	} else {
		s.postToInvoice(source, "refund", testserver.JSON{})
	}
}

func isIssuedAndNotCredited(invoice contract.Invoice) bool {
	return invoice.Number != nil && invoice.Status != contract.InvoiceStatusCredited
}

func (s *simulation) listInvoices(matches func(contract.Invoice) bool) []contract.Invoice {
	invoices := testserver.Decode[contract.InvoiceList](s.Admin.Get("/invoices?limit=500")).Items
	return slices.DeleteFunc(invoices, func(invoice contract.Invoice) bool { return !matches(invoice) })
}

func (s *simulation) chooseInvoice(matches func(contract.Invoice) bool) (contract.Invoice, bool) {
	invoices := s.listInvoices(matches)
	if len(invoices) == 0 {
		return contract.Invoice{}, false
	}
	return chooseItem(s, invoices...), true
}

func (s *simulation) postToInvoice(invoice contract.Invoice, action string, body testserver.JSON) {
	s.Admin.Post("/invoices/"+invoice.ID.String()+"/"+action, body).RequireSuccess()
}
