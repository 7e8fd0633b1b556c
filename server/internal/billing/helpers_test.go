package billing_test

import (
	"github.com/google/uuid"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func getInvoice(company testserver.Company, invoice contract.Invoice) contract.Invoice {
	return testserver.Decode[contract.Invoice](company.Admin.Get(buildInvoicePath(invoice)))
}

func listInvoices(company testserver.Company, query string) []contract.Invoice {
	return testserver.Decode[contract.InvoiceList](company.Admin.Get("/invoices?" + query)).Items
}

func listPayments(company testserver.Company) []contract.Payment {
	return testserver.Decode[contract.PaymentList](company.Admin.Get("/payments")).Items
}

func getSummary(company testserver.Company) contract.InvoiceSummary {
	return testserver.Decode[contract.InvoiceSummary](company.Admin.Get("/invoice-summary"))
}

func postInvoiceAction(company testserver.Company, invoice contract.Invoice, action string, body testserver.JSON) testserver.Response {
	return company.Admin.Post(buildInvoicePath(invoice)+"/"+action, testserver.MergeJSON(testserver.JSON{}, body))
}

func creditInvoice(company testserver.Company, invoice contract.Invoice, rebill bool) contract.Invoice {
	return testserver.Decode[contract.Invoice](postInvoiceAction(company, invoice, "credit", testserver.JSON{"rebill": rebill}))
}

func issueNewInvoice(company testserver.Company, body testserver.JSON) contract.Invoice {
	draft := testserver.Decode[contract.Invoice](company.Admin.Post("/invoices", body))
	return testserver.Decode[contract.Invoice](postInvoiceAction(company, draft, "issue", nil))
}

func createDoneAssignmentOn(company testserver.Company, customer testserver.Customer, date string) uuid.UUID {
	id := company.CreateAssignment(customer, testserver.JSON{"startDate": date}).ID
	company.Admin.Patch("/assignments/"+id.String(), testserver.JSON{"status": "done"}).RequireSuccess()
	return id
}

func buildManualLines(overrides testserver.JSON) []testserver.JSON {
	return []testserver.JSON{testserver.MergeJSON(testserver.JSON{"description": "Hoogwerker", "qty": 1, "unitCents": 1000, "vatRate": 21}, overrides)}
}
