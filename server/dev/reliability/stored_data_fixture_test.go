package reliability_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/seed"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const fixtureEmail = "owner@fixture.example"

// createStoredData gives a company a weekly series and a sent, partly paid invoice of 14520 cents.
func createStoredData(t *testing.T, server *testserver.Server) {
	company := server.CreateCompany()
	_, err := seed.CreateUser(t.Context(), server.App, company.Seed.ID, contract.RoleAdmin, "Noor Smit", fixtureEmail)
	require.NoError(t, err)
	customer := company.CreateCustomer(testserver.JSON{"name": "Café De Zon"}, nil)
	company.CreateSeries(customer, testserver.JSON{"recurrence": "week", "interval": 4, "startDate": "2027-02-02"})
	invoice := company.CreateDraft(customer, 3)
	company.Admin.Post("/invoices/"+invoice.ID.String()+"/send", testserver.JSON{}).RequireSuccess()
	company.Admin.Post("/payments", testserver.JSON{"invoiceId": invoice.ID, "amountCents": 10000}).RequireSuccess()
	server.DeliverMessages()
	require.NoError(t, server.Database.WithContext(t.Context()).Exec("DELETE FROM sessions").Error)
}

// fillEveryTable creates a company that has a row in each table.
func fillEveryTable(server *testserver.Server) {
	company := server.CreateCompany()
	storeSettings(company)
	server.PostLogin(company.Seed.Admin.Email, "wrong password")
	company.Admin.WithHeader("Idempotency-Key", "key-1").Post("/categories", testserver.JSON{"name": "Zonnepanelen"}).RequireSuccess()
	company.Admin.Post("/users", testserver.JSON{"name": "Sam Bakker", "email": "sam@fixture.example", "role": "employee"}).RequireSuccess()
	company.Admin.SendFile(http.MethodPost, "/imports", "list.csv", []byte("name,street,postcode,city\nBakker,Dijk 2,,Urk")).RequireSuccess()
	company.Admin.Post("/absences", testserver.JSON{"startDate": "2027-06-01", "endDate": "2027-06-07"}).RequireSuccess()
	company.CreateAnnouncement()
	company.CreatePrintableBatch()

	customer := company.CreateCustomer(testserver.JSON{"cocNumber": "68750110", "paysOnSite": true}, nil)
	deletedAssignment := company.CreateAssignment(customer, nil)
	company.Admin.Delete("/assignments/" + deletedAssignment.ID.String()).RequireSuccess()
	company.CreateRefusedWork(deletedAssignment, testserver.JSON{"onSitePaymentMethod": "cash"})

	paidID := company.CreateAssignment(customer, nil).ID
	company.Employee.Patch("/assignments/"+paidID.String(), testserver.JSON{"status": "done", "onSitePaymentMethod": "cash"}).RequireSuccess()
	draft := testserver.Decode[contract.Invoice](company.Admin.Post("/invoices", testserver.JSON{"assignmentIds": []any{paidID}}))
	// An e-mail keeps its attachment until it is delivered.
	server.Inbox.SetInterceptor(func(fakes.Message) error { return errors.New("mailbox is full") })
	company.Admin.Post("/invoices/"+draft.ID.String()+"/send", testserver.JSON{}).RequireSuccess()
	server.DeliverMessages()

	company.Admin.Post("/invoices/"+company.CreateIssuedInvoice(customer, 1).ID.String()+"/credit", testserver.JSON{}).RequireSuccess()
}

func storeSettings(company testserver.Company) {
	company.UploadLogo()
	company.Admin.Patch("/company", testserver.JSON{"accountingLink": true}).RequireSuccess()
	ledgerCodes := testserver.Decode[contract.LedgerCodes](company.Admin.Get("/accounting/ledger-codes"))
	company.Admin.Send(http.MethodPut, "/accounting/ledger-codes", ledgerCodes).RequireSuccess()
	company.Admin.Send(http.MethodPut, "/payment-reminder-template", testserver.JSON{"subject": "Herinnering", "body": "Wilt u betalen?"}).RequireSuccess()
}
