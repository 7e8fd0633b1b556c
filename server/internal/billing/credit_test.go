package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestCreditInvoice_WithRebillLetsTheRightPayerBeInvoiced(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignmentIDs := company.CreateDoneAssignments(company.CreateCustomer(nil, nil), 3)
	wrongInvoice := issueNewInvoice(company, testserver.JSON{"assignmentIds": assignmentIDs})

	credit := creditInvoice(company, wrongInvoice, true)
	rightInvoice := issueNewInvoice(company, testserver.JSON{"assignmentIds": assignmentIDs, "relationId": company.CreateRelation(nil).ID})

	assert.Equal(t, []string{"F0001", "F0002", "F0003"}, []string{*wrongInvoice.Number, *credit.Number, *rightInvoice.Number})
	assert.EqualValues(t, 12000, wrongInvoice.NetCents+credit.NetCents+rightInvoice.NetCents)
}

func TestCreditInvoice_KeepsWaivedWorkInvoiced(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	creditInvoice(company, company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1), false)

	assert.Equal(t, []string{"invoiced"}, listAssignmentStatuses(company))
}

func TestCreditInvoice_RefusesACreditedInvoiceAndItsCredit(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)

	for _, settled := range []contract.Invoice{invoice, creditInvoice(company, invoice, false)} {
		postInvoiceAction(company, settled, "credit", nil).RequireError(http.StatusConflict, "not_creditable")
	}
}
