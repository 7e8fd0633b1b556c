package billing_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/pdftext"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func downloadPDF(company testserver.Company, invoice contract.Invoice) []byte {
	return company.Admin.Get(buildInvoicePath(invoice) + "/pdf").RequireSuccess().Body
}

func changeInvoicedDetails(company testserver.Company, customer testserver.Customer) {
	company.Admin.Patch("/relations/"+customer.Relation.ID.String(), testserver.JSON{"street": "Nieuwstraat 1"}).RequireSuccess()
	company.Admin.Patch("/orders/"+customer.Order.ID.String(), testserver.JSON{"amountCents": 5500}).RequireSuccess()
	company.Admin.Patch("/company", testserver.JSON{"iban": "BE32123456789002"}).RequireSuccess()
}

func TestIssueInvoice_NumbersConcurrentInvoicesConsecutively(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	var drafts []contract.Invoice
	var expectedNumbers []string
	for index := range 20 {
		drafts = append(drafts, company.CreateDraft(customer, 1))
		expectedNumbers = append(expectedNumbers, fmt.Sprintf("F%04d", index+1))
	}
	numbers := make([]string, len(drafts))

	var group sync.WaitGroup
	for index, draft := range drafts {
		group.Go(func() {
			numbers[index] = *testserver.Decode[contract.Invoice](company.Admin.Post(buildInvoicePath(draft)+"/issue", nil)).Number
		})
	}
	group.Wait()

	assert.ElementsMatch(t, expectedNumbers, numbers)
}

func TestIssueInvoice_NamesAMissingCompanyDetail(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	draft := company.CreateDraft(company.CreateCustomer(nil, nil), 1)
	company.Admin.Patch("/company", testserver.JSON{"iban": ""}).RequireSuccess()

	company.Admin.Post(buildInvoicePath(draft)+"/issue", nil).RequireFieldError("company.iban", "company_detail_required")
}

func TestIssuedInvoice_KeepsItsPDFWhenDetailsChange(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	invoice := company.CreateDraft(customer, 1)
	company.Admin.Post(buildInvoicePath(invoice)+"/send", testserver.JSON{}).RequireSuccess()
	expectedPDF := downloadPDF(company, invoice)

	changeInvoicedDetails(company, customer)

	assert.Equal(t, expectedPDF, downloadPDF(company, invoice))
}

func TestNextInvoice_ShowsTheChangedDetails(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateIssuedInvoice(customer, 1)
	changeInvoicedDetails(company, customer)

	text := pdftext.ExtractText(t, downloadPDF(company, company.CreateIssuedInvoice(customer, 1)))

	for _, expectedText := range []string{"Nieuwstraat 1", "€ 55,00", "BE32 1234 5678 9002"} {
		assert.Contains(t, text, expectedText)
	}
}

func TestInvoicePDF_KeepsNonASCIITextExceptEmoji(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(
		testserver.JSON{"name": "Şükrü Yıldız & Łucja Wałęsa", "street": "’t Hoekje 3"},
		testserver.JSON{"description": "Ramen – € 12,50 😀"})

	text := pdftext.ExtractText(t, downloadPDF(company, company.CreateIssuedInvoice(customer, 1)))

	for _, expectedText := range []string{"Şükrü Yıldız & Łucja Wałęsa", "’t Hoekje 3", "Ramen – € 12,50"} {
		assert.Contains(t, text, expectedText)
	}
}

func TestSendInvoice_AttachesTheStoredPDF(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	invoice := company.CreateDraft(company.CreateCustomer(nil, nil), 1)

	company.Admin.Post(buildInvoicePath(invoice)+"/send", testserver.JSON{}).RequireSuccess()

	messages := server.DeliverMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, downloadPDF(company, invoice), messages[0].Attachments[0].Content)
}

func TestSendInvoice_LeavesADraftWhenTheRecipientHasNoEmailAddress(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	draft := company.CreateDraft(company.CreateCustomer(testserver.JSON{"email": nil}, nil), 1)

	company.Admin.Post(buildInvoicePath(draft)+"/send", testserver.JSON{}).RequireFieldError("email", "recipient_email_required")

	assert.Equal(t, contract.InvoiceStatusDraft, testserver.Decode[contract.Invoice](company.Admin.Get(buildInvoicePath(draft))).Status)
}
