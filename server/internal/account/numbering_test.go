package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func issueInvoice(company testserver.Company) string {
	return *company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1).Number
}

func TestNumbering_NextNumberIsEditableBeforeTheFirstIssue(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	company.Admin.Patch("/company", testserver.JSON{"nextInvoiceNo": 250}).RequireSuccess()

	assert.Equal(t, "F0250", issueInvoice(company))
}

func TestNumbering_NextNumberIsLockedAfterTheFirstIssue(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	issueInvoice(company)

	company.Admin.Patch("/company", testserver.JSON{"nextInvoiceNo": 250}).RequireFieldError("nextInvoiceNo", "number_locked")

	assert.True(t, testserver.Decode[contract.Company](company.Admin.Get("/company")).InvoicePrefixInUse)
}

func TestNumbering_RestartsWithAnUnusedPrefix(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	issueInvoice(company)

	company.Admin.Patch("/company", testserver.JSON{"invoicePrefix": "2027-", "nextInvoiceNo": 1}).RequireSuccess()

	assert.Equal(t, "2027-0001", issueInvoice(company))
}

func TestNumbering_RejectsAPrefixThatCouldRepeatAnIssuedNumber(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.Admin.Patch("/company", testserver.JSON{"invoicePrefix": "F2027"}).RequireSuccess()
	issueInvoice(company)
	company.Admin.Patch("/company", testserver.JSON{"invoicePrefix": "G"}).RequireSuccess()

	for _, prefix := range []string{"F2027", "f2027", "F"} {
		company.Admin.Patch("/company", testserver.JSON{"invoicePrefix": prefix}).RequireFieldError("invoicePrefix", "prefix_in_use")
	}
}

func TestNumbering_RejectsAPrefixWithASlash(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	company.Admin.Patch("/company", testserver.JSON{"invoicePrefix": "F/"}).RequireFieldError("invoicePrefix", "invalid_prefix")
}
