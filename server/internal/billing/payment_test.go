package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func deletePayment(company testserver.Company, payment contract.Payment) testserver.Response {
	return company.Admin.Delete("/payments/" + payment.ID.String())
}

// createPartlyPaidInvoice returns an invoice of 14520 that is due on 2027-03-16, with 10000 paid.
func createPartlyPaidInvoice(server *testserver.Server) (testserver.Company, contract.Invoice) {
	server.SetToday("2027-03-02")
	company := server.CreateCompany()
	company.Admin.Patch("/company", testserver.JSON{"paymentTermDays": 14}).RequireSuccess()
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 3)
	company.CreatePayment(invoice, 10000)
	return company, invoice
}

// createCreditBalance returns a credited invoice on which 4840 had been paid.
func createCreditBalance(company testserver.Company, customer testserver.Customer) (contract.Invoice, contract.Payment) {
	invoice := company.CreateIssuedInvoice(customer, 1)
	payment := company.CreatePayment(invoice, 4840)
	creditInvoice(company, invoice, false)
	return invoice, payment
}

func TestPartlyPaidInvoice_BecomesOverdueAfterItsDueDate(t *testing.T) {
	server := testserver.Start(t)
	company, invoice := createPartlyPaidInvoice(server)

	for today, expectedStatus := range map[string]contract.InvoiceStatus{"2027-03-16": "sent", "2027-03-17": "overdue"} {
		server.SetToday(today)

		assert.Equal(t, expectedStatus, getInvoice(company, invoice).Status, today)
	}
}

func TestCreatePayment_OfTheRemainderMarksTheInvoicePaid(t *testing.T) {
	company, invoice := createPartlyPaidInvoice(testserver.Start(t))

	company.CreatePayment(invoice, 4520)

	assert.Equal(t, contract.InvoiceStatusPaid, getInvoice(company, invoice).Status)
}

func TestDeletePayment_MakesTheInvoiceOverdueAgain(t *testing.T) {
	server := testserver.Start(t)
	company, invoice := createPartlyPaidInvoice(server)
	server.SetToday("2027-03-17")

	deletePayment(company, company.CreatePayment(invoice, 4520)).RequireSuccess()

	invoice = getInvoice(company, invoice)
	assert.Equal(t, contract.InvoiceStatusOverdue, invoice.Status)
	assert.EqualValues(t, 4520, invoice.OutstandingCents)
}

func TestMarkInvoicesPaid_RecordsTheRemainingBalanceOnce(t *testing.T) {
	company, invoice := createPartlyPaidInvoice(testserver.Start(t))

	for range 2 {
		company.Admin.Post("/invoices/mark-paid", testserver.JSON{"invoiceIds": []uuid.UUID{invoice.ID}}).RequireSuccess()
	}

	assert.EqualValues(t, 14520, getInvoice(company, invoice).PaidCents)
}

func TestCreditInvoice_TurnsAPaymentIntoACreditBalance(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	createCreditBalance(company, company.CreateCustomer(nil, nil))

	assert.EqualValues(t, -4840, getSummary(company).OutstandingCents)
}

func TestRefundInvoice_ClearsTheCreditBalance(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice, _ := createCreditBalance(company, company.CreateCustomer(nil, nil))

	postInvoiceAction(company, invoice, "refund", nil).RequireSuccess()

	assert.Zero(t, getInvoice(company, invoice).OutstandingCents)
}

func TestRefundInvoice_RejectsMoreThanTheCreditBalance(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice, _ := createCreditBalance(company, company.CreateCustomer(nil, nil))

	postInvoiceAction(company, invoice, "refund", testserver.JSON{"amountCents": 4841}).RequireFieldError("amountCents", "exceeds_credit_balance")
}

func TestDeletePayment_RefusesAPaymentThatWasRefunded(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice, payment := createCreditBalance(company, company.CreateCustomer(nil, nil))
	postInvoiceAction(company, invoice, "refund", nil).RequireSuccess()

	deletePayment(company, payment).RequireError(http.StatusConflict, "payment_refunded")
}

func TestTransferInvoiceBalance_MovesNoMoreThanTheTargetNeeds(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	source, _ := createCreditBalance(company, customer)
	target := company.CreateIssuedInvoice(customer, 1)
	company.CreatePayment(target, 840)

	postInvoiceAction(company, source, "transfer-balance", testserver.JSON{"targetInvoiceId": target.ID}).RequireSuccess()

	assert.Equal(t, []int64{-840, 0}, []int64{getInvoice(company, source).OutstandingCents, getInvoice(company, target).OutstandingCents})
}

func TestDeletePayment_DeletesBothSidesOfATransfer(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	source, originalPayment := createCreditBalance(company, customer)
	body := testserver.JSON{"targetInvoiceId": company.CreateIssuedInvoice(customer, 1).ID}
	deposit := testserver.Decode[contract.Payment](postInvoiceAction(company, source, "transfer-balance", body))

	deletePayment(company, deposit).RequireSuccess()

	assert.Equal(t, []contract.Payment{originalPayment}, listPayments(company))
}
