package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func previewInvoice(company testserver.Company, body testserver.JSON) contract.InvoiceTotals {
	return testserver.Decode[contract.InvoiceTotals](company.Admin.Post("/invoices/preview", body))
}

func TestCreateInvoice_RoundsVATByTheRuleOfItsParties(t *testing.T) {
	server := testserver.Start(t)
	for country, expectedTotalCents := range map[contract.Country]int64{contract.CountryNL: 4539, contract.CountryBE: 4538} {
		company := server.CreateCompanyIn(country)
		customer := company.CreateCustomer(testserver.JSON{"vatNumber": "BE0428759497"}, testserver.JSON{"amountCents": 1250})

		assert.Equal(t, expectedTotalCents, company.CreateDraft(customer, 3).TotalCents, country)
	}
}

func TestIssueInvoice_AppliesTheRoundingRuleOfTheDayOfIssue(t *testing.T) {
	company := testserver.Start(t).CreateCompanyIn(contract.CountryBE)
	customer := company.CreateCustomer(nil, testserver.JSON{"amountCents": 1250})
	draft := company.CreateDraft(customer, 3)
	company.Admin.Patch("/relations/"+customer.Relation.ID.String(), testserver.JSON{"vatNumber": "BE0428759497"}).RequireSuccess()

	lines := *testserver.Decode[contract.Invoice](postInvoiceAction(company, draft, "issue", nil)).Lines

	assert.EqualValues(t, 788, lines[0].VATCents+lines[1].VATCents+lines[2].VATCents)
}

func TestCreateInvoice_AcceptsAManualLineAloneWithAFractionalQuantity(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	invoice := issueNewInvoice(company, testserver.JSON{
		"relationId": company.CreateRelation(nil).ID, "manualLines": buildManualLines(testserver.JSON{"qty": 0.35, "unitCents": 1350}),
	})

	assert.Equal(t, []int64{473, 99}, []int64{invoice.NetCents, invoice.VATCents})
}

func TestCreateInvoice_SubtractsADiscountLine(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignmentIDs := company.CreateDoneAssignments(company.CreateCustomer(nil, nil), 1)

	invoice := issueNewInvoice(company, testserver.JSON{"assignmentIds": assignmentIDs, "manualLines": buildManualLines(testserver.JSON{"unitCents": -1000})})

	assert.EqualValues(t, 3630, invoice.TotalCents)
}

func TestCreateInvoice_NamesAnInvalidManualLine(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	relationID := company.CreateRelation(nil).ID
	for _, testCase := range []struct {
		overrides                     testserver.JSON
		expectedField, expectedReason string
	}{
		{testserver.JSON{"qty": 0}, "manualLines[0].qty", "invalid"},
		{testserver.JSON{"qty": 0.0001}, "manualLines[0].qty", "invalid"},
		{testserver.JSON{"vatRate": 12}, "manualLines[0].vatRate", "invalid"},
		{testserver.JSON{"unitCents": -1}, "manualLines", "negative_total"},
	} {
		company.Admin.Post("/invoices", testserver.JSON{"relationId": relationID, "manualLines": buildManualLines(testCase.overrides)}).
			RequireFieldError(testCase.expectedField, testCase.expectedReason)
	}
}

func TestCreateInvoice_RequiresAChoiceBetweenMixedVATModes(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	assignmentIDs := company.CreateDoneAssignments(customer, 1)
	customer.Order = company.CreateOrder(customer.Object.ID, testserver.JSON{"vatMode": "reverseCharge"})

	response := company.Admin.Post("/invoices", testserver.JSON{"assignmentIds": append(assignmentIDs, company.CreateDoneAssignments(customer, 1)...)})

	response.RequireFieldError("vatMode", "mixed_vat_modes")
}

func TestPreviewInvoice_AppliesAGAccountShareWithoutAVATMode(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignmentIDs := company.CreateDoneAssignments(company.CreateCustomer(nil, testserver.JSON{"amountCents": 100000}), 1)

	totals := previewInvoice(company, testserver.JSON{"assignmentIds": assignmentIDs, "gAccountPercent": 30})

	assert.EqualValues(t, 36300, totals.GAccountCents)
}

func TestPreviewInvoice_TakesAGAccountShareOfAReverseCharge(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignmentIDs := company.CreateDoneAssignments(company.CreateCustomer(nil, nil), 1)

	totals := previewInvoice(company, testserver.JSON{"assignmentIds": assignmentIDs, "vatMode": "reverseCharge", "gAccountPercent": 25})

	assert.Equal(t, []int64{4000, 1000}, []int64{totals.TotalCents, totals.GAccountCents})
}

func TestPreviewInvoice_NamesEveryFieldThatIssuingLacks(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignmentIDs := company.CreateDoneAssignments(company.CreateCustomer(nil, testserver.JSON{"vatMode": "reverseCharge"}), 1)
	company.Admin.Patch("/company", testserver.JSON{"iban": ""}).RequireSuccess()

	totals := previewInvoice(company, testserver.JSON{"assignmentIds": assignmentIDs})

	assert.Equal(t, []contract.FieldError{
		{Field: "vatNumber", Reason: "recipient_vat_number_required"},
		{Field: "company.iban", Reason: "company_detail_required"},
	}, totals.MissingFields)
}

func TestPreviewInvoice_ReportsASelectionThatSpansMonths(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	assignmentIDs := append(company.CreateDoneAssignments(customer, 1), createDoneAssignmentOn(company, customer, "2026-12-31"))

	assert.True(t, previewInvoice(company, testserver.JSON{"assignmentIds": assignmentIDs}).SpansMultipleMonths)
}
