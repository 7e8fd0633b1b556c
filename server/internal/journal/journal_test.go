package journal_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const (
	januaryQuery    = "?from=2027-01-01&to=2027-01-31"
	ledgerCodesPath = "/accounting/ledger-codes"
)

const (
	journalColumn = iota
	entryColumn
	dateColumn
	ledgerColumn
	debitColumn
	creditColumn
	descriptionColumn
	relationCodeColumn
	relationNameColumn
	invoiceNumberColumn
	vatCodeColumn
)

func createLinkedCompany(server *testserver.Server) testserver.Company {
	company := server.CreateCompany()
	company.Admin.Patch("/company", testserver.JSON{"accountingLink": true}).RequireSuccess()
	return company
}

// exportRows returns the journal without its header.
func exportRows(t *testing.T, company testserver.Company, query string) [][]string {
	reader := csv.NewReader(bytes.NewReader(company.Admin.Get("/accounting/journal" + query).RequireSuccess().Body))
	reader.Comma = ';'
	rows, err := reader.ReadAll()
	require.NoError(t, err)
	return rows[1:]
}

// exportPostings returns January's rows as "journal ledger debit credit vatCode".
func exportPostings(t *testing.T, company testserver.Company) []string {
	var postings []string
	for _, row := range exportRows(t, company, januaryQuery) {
		postings = append(postings, strings.TrimSpace(strings.Join(
			[]string{row[journalColumn], row[ledgerColumn], row[debitColumn], row[creditColumn], row[vatCodeColumn]}, " ")))
	}
	return postings
}

func TestDownloadJournal_IsRefusedWhileTheLinkIsOff(t *testing.T) {
	admin := testserver.Start(t).CreateCompany().Admin
	admin.Patch("/company", testserver.JSON{"accountingLink": false}).RequireSuccess()

	admin.Get("/accounting/journal"+januaryQuery).RequireError(http.StatusConflict, "accounting_link_off")
}

func TestDownloadJournal_RejectsAPeriodThatEndsBeforeItStarts(t *testing.T) {
	admin := createLinkedCompany(testserver.Start(t)).Admin

	admin.Get("/accounting/journal?from=2027-02-01&to=2027-01-31").RequireFieldError("to", "before_start")
}

func TestDownloadJournal_IsFormattedForDutchExcel(t *testing.T) {
	company := createLinkedCompany(testserver.Start(t))
	company.CreateIssuedInvoice(company.CreateCustomer(testserver.JSON{"name": "Café; De Zon"}, nil), 3)

	content := company.Admin.Get("/accounting/journal" + januaryQuery).RequireSuccess().Body

	assert.Regexp(t, "^\uFEFFDagboek;Boekstuk;.*\r\n"+`VERKOOP;1;08-01-2027;1300;145,20;0,00;Factuur F0001;R[0-9A-F]{10};"Café; De Zon";F0001;`+"\r\n", string(content))
}

func TestDownloadJournal_BooksRevenueAndVATPerRate(t *testing.T) {
	company := createLinkedCompany(testserver.Start(t))
	customer := company.CreateCustomer(nil, nil)
	assignmentIDs := company.CreateDoneAssignments(customer, 1)
	customer.Order = company.CreateOrder(customer.Object.ID, testserver.JSON{"amountCents": 3000, "vatRate": 9})
	draft := testserver.Decode[contract.Invoice](company.Admin.Post("/invoices",
		testserver.JSON{"assignmentIds": append(assignmentIDs, company.CreateDoneAssignments(customer, 1)...)}))
	company.Admin.Post("/invoices/"+draft.ID.String()+"/issue", testserver.JSON{}).RequireSuccess()

	assert.Equal(t, []string{
		"VERKOOP 1300 81,10 0,00",
		"VERKOOP 8000 0,00 40,00 BTW21", "VERKOOP 1500 0,00 8,40 BTW21",
		"VERKOOP 8000 0,00 30,00 BTW9", "VERKOOP 1500 0,00 2,70 BTW9",
	}, exportPostings(t, company))
}

func TestDownloadJournal_BooksReverseChargeOnItsOwnAccount(t *testing.T) {
	company := createLinkedCompany(testserver.Start(t))
	company.CreateIssuedInvoice(company.CreateCustomer(testserver.JSON{"vatNumber": "NL002455799B11"}, testserver.JSON{"vatMode": "reverseCharge"}), 1)

	assert.Equal(t, []string{"VERKOOP 1300 40,00 0,00", "VERKOOP 8010 0,00 40,00 VERLEGD"}, exportPostings(t, company))
}

func TestDownloadJournal_ReversesTheSidesOfACredit(t *testing.T) {
	company := createLinkedCompany(testserver.Start(t))
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)
	company.Admin.Post("/invoices/"+invoice.ID.String()+"/credit", testserver.JSON{}).RequireSuccess()

	assert.Equal(t, []string{"VERKOOP 1300 0,00 48,40", "VERKOOP 8000 40,00 0,00 BTW21", "VERKOOP 1500 8,40 0,00 BTW21"}, exportPostings(t, company)[3:])
}

func TestDownloadJournal_BooksAPaymentOnTheAccountOfItsMethod(t *testing.T) {
	company := createLinkedCompany(testserver.Start(t))
	invoice := company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)
	for method, expectedAccount := range map[string]string{
		"bankTransfer": "BANK 1100", "cash": "KAS 1000", "card": "BANK 1200", "gAccount": "BANK 1110", "withholding": "MEMORIAAL 1390",
	} {
		company.Admin.Post("/payments", testserver.JSON{"invoiceId": invoice.ID, "amountCents": 105, "method": method}).RequireSuccess()

		postings := exportPostings(t, company)

		assert.Equal(t, expectedAccount+" 1,05 0,00", postings[len(postings)-2])
	}
}

func TestDownloadJournal_OmitsDraftsAndOtherPeriods(t *testing.T) {
	server := testserver.Start(t)
	company := createLinkedCompany(server)
	customer := company.CreateCustomer(nil, nil)
	company.CreateDraft(customer, 1)
	server.SetToday("2027-02-01")
	company.CreatePayment(company.CreateIssuedInvoice(customer, 1), 4840)

	assert.Empty(t, exportPostings(t, company))
}

func TestDownloadJournal_KeepsARelationNameAsPlainText(t *testing.T) {
	company := createLinkedCompany(testserver.Start(t))
	for name, expectedCell := range map[string]string{
		"=SUM(A1)": "'=SUM(A1)", "+31 Glas": "'+31 Glas", "-2+3": "'-2+3", "@home": "'@home",
		"<b>x</b>": "<b>x</b>", "100%": "100%", "{date}": "{date}", "Fam.\n=Smit": "Fam. =Smit",
	} {
		company.CreateIssuedInvoice(company.CreateCustomer(testserver.JSON{"name": name}, nil), 1)

		rows := exportRows(t, company, januaryQuery)

		assert.Equal(t, expectedCell, rows[len(rows)-1][relationNameColumn])
	}
}

func TestSaveLedgerCodes_ChangesTheJournal(t *testing.T) {
	company := createLinkedCompany(testserver.Start(t))
	company.CreateIssuedInvoice(company.CreateCustomer(nil, nil), 1)
	codes := testserver.Decode[contract.LedgerCodes](company.Admin.Get(ledgerCodesPath))
	for _, code := range []string{"8100", "WOmzNod.1"} {
		codes.Revenue = " " + code

		company.Admin.Send(http.MethodPut, ledgerCodesPath, codes).RequireSuccess()

		assert.Contains(t, exportPostings(t, company), "VERKOOP "+code+" 0,00 40,00 BTW21")
	}
}

func TestSaveLedgerCodes_RejectsAFormula(t *testing.T) {
	admin := testserver.Start(t).CreateCompany().Admin
	codes := testserver.Decode[contract.LedgerCodes](admin.Get(ledgerCodesPath))
	codes.Bank = "=A1"

	admin.Send(http.MethodPut, ledgerCodesPath, codes).RequireFieldError("bank", "invalid_ledger_code")
}

func TestGetLedgerCodes_DefaultsToTheBelgianChartInBelgium(t *testing.T) {
	admin := testserver.Start(t).CreateCompanyIn(contract.CountryBE).Admin

	assert.Equal(t, "400000", testserver.Decode[contract.LedgerCodes](admin.Get(ledgerCodesPath)).Receivables)
}

func TestGetAccountingSummary_SumsIssuedInvoicesAndPayments(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	company.CreateDraft(customer, 1)
	company.CreatePayment(company.CreateIssuedInvoice(customer, 3), 10000)

	summary := testserver.Decode[contract.AccountingSummary](company.Admin.Get("/accounting/summary" + januaryQuery))

	assert.Equal(t, contract.AccountingSummary{InvoiceCount: 1, PaymentCount: 1, NetCents: 12000, VATCents: 2520, PaidCents: 10000}, summary)
}
