package billing_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func listAssignmentStatuses(company testserver.Company) []string {
	var statuses []string
	for _, assignment := range company.Admin.ListAssignments(testserver.DefaultToday, testserver.DefaultToday) {
		statuses = append(statuses, string(assignment.Status))
	}
	return statuses
}

func buildInvoicePath(invoice contract.Invoice) string { return "/invoices/" + invoice.ID.String() }

func TestCreateInvoice_SumsACollectiveInvoice(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	draft := company.CreateDraft(company.CreateCustomer(nil, nil), 3)

	assert.EqualValues(t, 14520, draft.TotalCents)
}

func TestCreateInvoice_MovesTheAssignmentsToInvoiced(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	company.CreateDraft(company.CreateCustomer(nil, nil), 2)

	assert.Equal(t, []string{"invoiced", "invoiced"}, listAssignmentStatuses(company))
}

func TestCreateInvoice_DefaultsToThePayingClient(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	client := company.CreateRelation(testserver.JSON{"kind": "client"})

	draft := company.CreateDraft(company.CreateCustomer(testserver.JSON{"parentClientId": client.ID}, nil), 1)

	assert.Equal(t, client.ID, draft.RelationID)
}

func TestCreateInvoice_RejectsReverseChargeWithoutVATNumber(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignmentIDs := company.CreateDoneAssignments(company.CreateCustomer(nil, testserver.JSON{"vatMode": "reverseCharge"}), 1)

	company.Admin.Post("/invoices", testserver.JSON{"assignmentIds": assignmentIDs}).RequireFieldError("vatNumber", "recipient_vat_number_required")
}

func TestCreateInvoice_LetsOneOfTwoConcurrentDraftsTakeAnAssignment(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	body := testserver.JSON{"assignmentIds": company.CreateDoneAssignments(company.CreateCustomer(nil, nil), 1)}
	statuses := make([]int, 2)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = company.Admin.Post("/invoices", body).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
}

func TestDeleteInvoice_ReturnsTheAssignmentsToDone(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	draft := company.CreateDraft(company.CreateCustomer(nil, nil), 1)

	company.Admin.Delete(buildInvoicePath(draft)).RequireSuccess()

	assert.Equal(t, []string{"done"}, listAssignmentStatuses(company))
}

func TestDeleteInvoice_RefusesAnIssuedInvoice(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)

	company.Admin.Delete(buildInvoicePath(invoice)).RequireError(http.StatusConflict, "invoice_issued")
}

func TestUpdateInvoice_ChangesTheReferenceOfADraft(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	draft := company.CreateDraft(company.CreateCustomer(nil, nil), 1)

	company.Admin.Patch(buildInvoicePath(draft), testserver.JSON{"reference": "PO-7"}).RequireSuccess()

	assert.Equal(t, new("PO-7"), getInvoice(company, draft).Reference)
}

func TestUpdateInvoice_RefusesAnIssuedInvoice(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)

	company.Admin.Patch(buildInvoicePath(invoice), testserver.JSON{"reference": "PO-7"}).RequireError(http.StatusConflict, "invoice_issued")
}
