package billing_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func requestUBL(company testserver.Company, invoice contract.Invoice) testserver.Response {
	return company.Admin.Get("/invoices/" + invoice.ID.String() + "/ubl")
}

func createDutchBusiness(company testserver.Company) testserver.Customer {
	return company.CreateCustomer(testserver.JSON{"cocNumber": "68750110"}, nil)
}

func downloadJanuaryArchive(t *testing.T, company testserver.Company) *zip.Reader {
	content := company.Admin.Get("/accounting/archive?from=2027-01-01&to=2027-01-31").RequireSuccess().Body
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	return archive
}

func TestDownloadInvoiceUBL_RefusesADraft(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	requestUBL(company, company.CreateDraft(createDutchBusiness(company), 1)).RequireError(http.StatusConflict, "invoice_not_issued")
}

func TestDownloadInvoiceUBL_NamesAMissingIdentifier(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	requestUBL(company, company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)).RequireFieldError("cocNumber", "recipient_coc_number_required")
}

func TestDownloadInvoiceUBL_TakesOnlyAMissingIdentifierFromTheCurrentRelation(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(testserver.JSON{"vatNumber": "NL002455799B11"}, nil)
	invoice := company.CreateIssuedInvoice(customer, 1)
	company.Admin.Patch("/relations/"+customer.Relation.ID.String(), testserver.JSON{"cocNumber": "68750110", "vatNumber": "NL004495445B01"}).RequireSuccess()

	content := string(requestUBL(company, invoice).RequireSuccess().Body)

	assert.Contains(t, content, `<cbc:EndpointID schemeID="0106">68750110<`)
	assert.Contains(t, content, "NL002455799B11")
}

func TestDownloadInvoiceUBL_IsUnchangedByALaterPayment(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice := company.CreateIssuedInvoice(createDutchBusiness(company), 1)
	expectedContent := string(requestUBL(company, invoice).RequireSuccess().Body)

	company.CreatePayment(invoice, 1000)

	assert.Equal(t, expectedContent, string(requestUBL(company, invoice).Body))
}

func TestDownloadInvoiceUBL_KeepsThePrepaidAmountWhenThatPaymentIsDeleted(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignmentIDs := company.CreateDoneAssignments(createDutchBusiness(company), 1)
	company.Employee.Patch("/assignments/"+assignmentIDs[0].String(), testserver.JSON{"onSitePaymentMethod": "cash"}).RequireSuccess()
	invoice := issueNewInvoice(company, testserver.JSON{"assignmentIds": assignmentIDs})

	company.Admin.Delete("/payments/" + listPayments(company)[0].ID.String()).RequireSuccess()

	assert.Contains(t, string(requestUBL(company, invoice).Body), `<cbc:PrepaidAmount currencyID="EUR">48.40<`)
}

func TestDownloadInvoiceUBL_RefersACreditToItsOriginal(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice := company.CreateIssuedInvoice(createDutchBusiness(company), 1)
	credit := testserver.Decode[contract.Invoice](company.Admin.Post("/invoices/"+invoice.ID.String()+"/credit", testserver.JSON{}))

	assert.Regexp(t, `<cac:InvoiceDocumentReference>\s*<cbc:ID>F0001</cbc:ID>\s*<cbc:IssueDate>2027-01-08<`, string(requestUBL(company, credit).Body))
}

func TestSendInvoice_AttachesUBLOnlyForABelgianBusiness(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompanyIn(contract.CountryBE)
	for _, overrides := range []testserver.JSON{{"email": "business@example.com", "vatNumber": "BE0123456749"}, {"email": "consumer@example.com"}} {
		draft := company.CreateDraft(company.CreateCustomer(overrides, nil), 1)
		company.Admin.Post("/invoices/"+draft.ID.String()+"/send", testserver.JSON{}).RequireSuccess()
	}

	fileNamesByRecipient := map[string][]string{}
	for _, message := range server.DeliverMessages() {
		for _, attachment := range message.Attachments {
			fileNamesByRecipient[message.To] = append(fileNamesByRecipient[message.To], attachment.FileName)
		}
	}

	assert.Equal(t, map[string][]string{"business@example.com": {"F0001.pdf", "F0001.xml"}, "consumer@example.com": {"F0002.pdf"}}, fileNamesByRecipient)
}

func TestDownloadInvoiceArchive_HoldsThePeriodsPDFsAndBusinessUBLFiles(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	business := createDutchBusiness(company)
	company.CreateIssuedInvoice(business, 1)
	company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)
	company.CreateDraft(business, 1)
	server.SetToday("2027-02-01")
	company.CreateIssuedInvoice(business, 1)

	fileNames, err := fs.Glob(downloadJanuaryArchive(t, company), "*")

	require.NoError(t, err)
	assert.Equal(t, []string{"F0001.pdf", "F0001.xml", "F0002.pdf"}, fileNames)
}

func TestDownloadInvoiceArchive_HoldsTheStoredPDF(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)

	pdf, err := fs.ReadFile(downloadJanuaryArchive(t, company), "F0001.pdf")

	require.NoError(t, err)
	assert.Equal(t, downloadPDF(company, invoice), pdf)
}

func TestDownloadInvoiceArchive_ListsABusinessInvoiceWithoutUBL(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateIssuedInvoice(company.CreateCustomer(testserver.JSON{"vatNumber": "NL002455799B11"}, nil), 1)

	note, err := fs.ReadFile(downloadJanuaryArchive(t, company), "zonder-ubl.txt")

	require.NoError(t, err)
	assert.Contains(t, string(note), "\r\nF0001\r\n")
}
