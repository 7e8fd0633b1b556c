package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/pdftext"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestDownloadSampleInvoice_PrintsTheCompanyOnADraft(t *testing.T) {
	admin := testserver.Start(t).CreateCompany().Admin
	company := testserver.Decode[contract.Company](admin.Get("/company"))

	text := pdftext.ExtractText(t, admin.Get("/company/sample-invoice").RequireSuccess().Body)

	assert.Contains(t, text, company.Name)
	assert.Contains(t, text, "Concept")
}

func TestDownloadSampleInvoice_RejectsAnUnknownLayout(t *testing.T) {
	admin := testserver.Start(t).CreateCompany().Admin

	admin.Get("/company/sample-invoice?layout=poster").RequireError(422, "validation_failed")
}
