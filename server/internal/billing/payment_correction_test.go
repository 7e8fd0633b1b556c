package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func updatePayment(company testserver.Company, payment contract.Payment, patch testserver.JSON) testserver.Response {
	return company.Admin.Patch("/payments/"+payment.ID.String(), patch)
}

func TestUpdatePayment_ReopensTheInvoiceWhenTheAmountShrinks(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)
	payment := company.CreatePayment(invoice, 4840)

	updatePayment(company, payment, testserver.JSON{"amountCents": 4000}).RequireSuccess()

	invoice = getInvoice(company, invoice)
	assert.Equal(t, contract.InvoiceStatusSent, invoice.Status)
	assert.EqualValues(t, 840, invoice.OutstandingCents)
}

func TestUpdatePayment_KeepsTheFieldsThatThePatchOmits(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	expected := company.CreatePayment(company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1), 4840)

	actual := testserver.Decode[contract.Payment](updatePayment(company, expected, testserver.JSON{"method": "cash"}))

	expected.Method = "cash"
	assert.Equal(t, expected, actual)
}

func TestUpdatePayment_RefusesLessThanWasRefunded(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice, payment := createCreditBalance(company, company.CreateCustomer(nil, nil))
	postInvoiceAction(company, invoice, "refund", nil).RequireSuccess()

	updatePayment(company, payment, testserver.JSON{"amountCents": 4839}).RequireError(http.StatusConflict, "payment_refunded")
}

func TestUpdatePayment_RefusesARefund(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice, _ := createCreditBalance(company, company.CreateCustomer(nil, nil))
	refund := testserver.Decode[contract.Payment](postInvoiceAction(company, invoice, "refund", nil))

	updatePayment(company, refund, testserver.JSON{"amountCents": 1}).RequireError(http.StatusConflict, "not_payable")
}
