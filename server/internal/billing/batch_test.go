package billing_test

import (
	"cmp"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/pdftext"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const batchTimeout = 2 * time.Minute

func listProposals(company testserver.Company, query string) []contract.InvoiceProposal {
	return testserver.Decode[contract.InvoiceProposalList](company.Admin.Get("/invoice-proposals?" + query)).Items
}

func waitForBatch(t *testing.T, company testserver.Company, batchID uuid.UUID) []contract.InvoiceBatchItem {
	var items []contract.InvoiceBatchItem
	require.Eventually(t, func() bool {
		items = testserver.Decode[contract.InvoiceBatch](company.Admin.Get("/invoice-batches/" + batchID.String())).Items
		return !slices.ContainsFunc(items, func(item contract.InvoiceBatchItem) bool { return item.Status == contract.BatchItemStatusPending })
	}, batchTimeout, 50*time.Millisecond)
	return items
}

// createWorkPerCustomer creates one customer with one done assignment for each element of overrides.
func createWorkPerCustomer(company testserver.Company, overrides ...testserver.JSON) []uuid.UUID {
	var assignmentIDs []uuid.UUID
	for _, relationOverrides := range overrides {
		assignmentIDs = append(assignmentIDs, company.CreateDoneAssignments(company.CreateCustomer(relationOverrides, nil), 1)...)
	}
	return assignmentIDs
}

// lockNumberSequence stalls every batch of the server's companies until the returned function is called.
func lockNumberSequence(t *testing.T, server *testserver.Server) (unlock func()) {
	tx := server.Database.WithContext(t.Context()).Begin()
	require.NoError(t, tx.Exec("SELECT FROM companies FOR NO KEY UPDATE").Error)
	return func() { require.NoError(t, tx.Rollback().Error) }
}

func TestListInvoiceProposals_GroupsCustomersAsTheirClientWants(t *testing.T) {
	server := testserver.Start(t)
	for invoicePerCustomer, expectedCount := range map[bool]int{false: 1, true: 2} {
		company := server.CreateCompany()
		client := company.CreateRelation(testserver.JSON{"kind": "client", "invoicePerCustomer": invoicePerCustomer})
		createWorkPerCustomer(company, testserver.JSON{"parentClientId": client.ID}, testserver.JSON{"parentClientId": client.ID})

		assert.Len(t, listProposals(company, ""), expectedCount)
	}
}

func TestListInvoiceProposals_SplitsByVATMode(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateDoneAssignments(customer, 2)
	customer.Order = company.CreateOrder(customer.Object.ID, testserver.JSON{"vatMode": "reverseCharge"})
	company.CreateDoneAssignments(customer, 1)

	proposals := listProposals(company, "")

	require.Len(t, proposals, 2)
	assert.ElementsMatch(t, []int64{9680, 4000}, []int64{proposals[0].TotalCents, proposals[1].TotalCents})
}

func TestListInvoiceProposals_SplitsThePeriodByCalendarMonth(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	for _, date := range []string{"2026-10-30", "2026-11-02", "2026-11-30", "2026-12-01", "2027-01-01"} {
		createDoneAssignmentOn(company, customer, date)
	}

	assert.Len(t, listProposals(company, "from=2026-11-01&to=2026-12-31"), 2)
}

func TestInvoiceBatch_ReportsAResultPerRecipient(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	blockedIDs := company.CreateDoneAssignments(company.CreateCustomer(testserver.JSON{"name": "B"}, testserver.JSON{"vatMode": "reverseCharge"}), 1)
	assignmentIDs := slices.Concat(blockedIDs, createWorkPerCustomer(company, testserver.JSON{"name": "A"}, testserver.JSON{"name": "C", "email": nil}))

	var results []string
	for _, item := range waitForBatch(t, company, company.CreateInvoiceBatch(assignmentIDs).ID) {
		results = append(results, fmt.Sprintf("%s %s %s", item.RelationName, item.Status, *cmp.Or(item.Number, item.Reason)))
	}

	assert.Equal(t, []string{"A emailed F0001", "B rejected recipient_vat_number_required", "C printable F0002"}, results)
}

func TestInvoiceBatch_PrintsOnlyTheInvoicesWithoutAnEmailAddress(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	batch := company.CreateInvoiceBatch(createWorkPerCustomer(company,
		testserver.JSON{"name": "Fam. Aarts", "email": nil}, testserver.JSON{"name": "Fam. Bos"}, testserver.JSON{"name": "Fam. Claes", "email": nil}))
	waitForBatch(t, company, batch.ID)

	text := pdftext.ExtractText(t, company.Admin.Get("/invoice-batches/"+batch.ID.String()+"/pdf").RequireSuccess().Body)

	assert.Regexp(t, "(?s)Fam. Aarts.*Fam. Claes", text)
	assert.NotContains(t, text, "Fam. Bos")
}

func TestInvoiceBatch_RepeatedOnTwoInstancesSendsEachInvoiceOnceWithoutNumberGaps(t *testing.T) {
	const customerCount = 30
	server := testserver.Start(t)
	server.StartSecondInstance()
	company := server.CreateCompany()
	assignmentIDs := createWorkPerCustomer(company, make([]testserver.JSON, customerCount)...)
	unlock := lockNumberSequence(t, server)
	batches := []contract.InvoiceBatch{company.CreateInvoiceBatch(assignmentIDs), company.CreateInvoiceBatch(assignmentIDs)}

	unlock()

	for _, batch := range batches {
		waitForBatch(t, company, batch.ID)
	}
	var subjects, expectedSubjects []string
	for _, message := range server.DeliverMessages() {
		subjects = append(subjects, message.Subject)
	}
	for index := range customerCount {
		expectedSubjects = append(expectedSubjects, fmt.Sprintf("Factuur F%04d van Glashelder Zwolle", index+1))
	}
	assert.ElementsMatch(t, expectedSubjects, subjects)
}

func TestInvoiceBatch_ResumesOnANewInstanceAfterItsWorkerLosesTheConnection(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	assignmentIDs := createWorkPerCustomer(company, nil)
	unlock := lockNumberSequence(t, server)
	batch := company.CreateInvoiceBatch(assignmentIDs)
	require.Eventually(t, func() bool {
		return server.Database.WithContext(t.Context()).Exec(`
			SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock'`).RowsAffected == 1
	}, batchTimeout, 50*time.Millisecond)
	unlock()

	server.StartSecondInstance()

	assert.Equal(t, new("F0001"), waitForBatch(t, company, batch.ID)[0].Number)
}
