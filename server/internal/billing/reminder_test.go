package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// createOverdueInvoice returns an invoice of 4840 that was due on 2027-01-22. Today is 2027-03-01.
func createOverdueInvoice(server *testserver.Server, relationOverrides testserver.JSON) (testserver.Company, contract.Invoice) {
	company := server.CreateCompany()
	company.Admin.Patch("/company", testserver.JSON{"paymentTermDays": 14}).RequireSuccess()
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(relationOverrides, nil), 1)
	server.SetToday("2027-03-01")
	return company, invoice
}

func sendReminder(company testserver.Company, invoice contract.Invoice) contract.PaymentReminderResult {
	return testserver.Decode[contract.PaymentReminderResult](company.Admin.Post("/payment-reminders", testserver.JSON{"invoiceIds": []uuid.UUID{invoice.ID}}))
}

func saveReminderBody(company testserver.Company, body string) testserver.Response {
	return company.Admin.Send(http.MethodPut, "/payment-reminder-template", testserver.JSON{"subject": "Herinnering", "body": body})
}

func TestSendPaymentReminders_StatesWhatTheLawRequiresWhateverTheTemplate(t *testing.T) {
	server := testserver.Start(t)
	company, invoice := createOverdueInvoice(server, nil)
	company.CreatePayment(invoice, 840)
	saveReminderBody(company, "Graag betalen.").RequireSuccess()

	sendReminder(company, invoice)

	body := server.DeliverMessages()[0].Body
	for _, expectedText := range []string{"€ 40,00", "Glashelder Zwolle", "69599084", "Ramen buitenzijde", "22 januari 2027", "15 maart 2027", "kosteloos"} {
		assert.Contains(t, body, expectedText)
	}
}

func TestSendPaymentReminders_KeepsANameThatLooksLikeAPlaceholder(t *testing.T) {
	server := testserver.Start(t)
	company, invoice := createOverdueInvoice(server, testserver.JSON{"name": "{date}"})
	saveReminderBody(company, "Hallo {relation}, {number}").RequireSuccess()

	sendReminder(company, invoice)

	assert.Contains(t, server.DeliverMessages()[0].Body, "Hallo {date}, F0001")
}

func TestSendPaymentReminders_RecordsTheDate(t *testing.T) {
	company, invoice := createOverdueInvoice(testserver.Start(t), nil)

	sendReminder(company, invoice)

	assert.Equal(t, new(calendar.MustParse("2027-03-01")), getInvoice(company, invoice).LastReminderDate)
}

func TestSendPaymentReminders_SkipsAnInvoiceThatWasRemindedToday(t *testing.T) {
	company, invoice := createOverdueInvoice(testserver.Start(t), nil)
	sendReminder(company, invoice)

	assert.Equal(t, contract.ReminderSkipReasonRemindedToday, sendReminder(company, invoice).Skipped[0].Reason)
}

func TestSendPaymentReminders_SkipsAPaidInvoice(t *testing.T) {
	company, invoice := createOverdueInvoice(testserver.Start(t), nil)
	company.CreatePayment(invoice, 4840)

	assert.Equal(t, contract.ReminderSkipReasonNotOverdue, sendReminder(company, invoice).Skipped[0].Reason)
}

func TestSendPaymentReminders_SkipsARecipientWithoutAnEmailAddress(t *testing.T) {
	company, invoice := createOverdueInvoice(testserver.Start(t), testserver.JSON{"email": nil})

	assert.Equal(t, contract.ReminderSkipReasonNoEmailAddress, sendReminder(company, invoice).Skipped[0].Reason)
}

func TestSavePaymentReminderTemplate_RejectsAnUnknownPlaceholder(t *testing.T) {
	saveReminderBody(testserver.Start(t).CreateCompany(), "Beste {naam}").RequireFieldError("body", "unknown_placeholder")
}
