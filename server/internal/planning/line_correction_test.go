package planning_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func buildLinePath(assignmentID uuid.UUID, customer testserver.Customer) string {
	return "/assignments/" + assignmentID.String() + "/lines/" + customer.Order.ID.String()
}

func TestUpdateAssignmentLine_InvoicesTheCorrectedAmount(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, testserver.JSON{"priceIncludesVat": true})
	assignmentIDs := company.CreateDoneAssignments(customer, 1)

	updated := testserver.Decode[contract.Assignment](company.Admin.Patch(buildLinePath(assignmentIDs[0], customer), testserver.JSON{"amountCents": 2420}))

	invoice := testserver.Decode[contract.Invoice](company.Admin.Post("/invoices", testserver.JSON{"assignmentIds": assignmentIDs}))
	assert.Equal(t, []int64{2000, 2000, 2420}, []int64{*updated.Lines[0].NetCents, invoice.NetCents, invoice.TotalCents})
}

func TestUpdateAssignmentLine_LeavesNothingToInvoiceOfWaivedWork(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	assignmentIDs := company.CreateDoneAssignments(customer, 1)

	company.Admin.Patch(buildLinePath(assignmentIDs[0], customer), testserver.JSON{"waived": true}).RequireSuccess()

	assert.Empty(t, testserver.Decode[contract.UninvoicedRelationList](company.Admin.Get("/uninvoiced-relations")).Items)
}

func TestUpdateAssignmentLine_RefusesUnfinishedWork(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)

	response := company.Admin.Patch(buildLinePath(company.CreateAssignment(customer, nil).ID, customer), testserver.JSON{"waived": true})

	response.RequireError(http.StatusConflict, "not_done")
}

func TestUpdateAssignmentLine_RefusesInvoicedWork(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	assignmentID := *(*company.CreateDraft(customer, 1).Lines)[0].AssignmentID

	response := company.Admin.Patch(buildLinePath(assignmentID, customer), testserver.JSON{"waived": true})

	response.RequireError(http.StatusConflict, "already_invoiced")
}
