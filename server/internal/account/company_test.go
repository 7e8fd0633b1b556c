package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestUpdateCompany_StoresTheNormalizedIBAN(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	updated := testserver.Decode[contract.Company](company.Admin.Patch("/company", testserver.JSON{"iban": "be32 1234 5678 9002"}))

	assert.Equal(t, "BE32123456789002", updated.IBAN)
}

func TestUpdateCompany_RejectsAWrongIBANChecksum(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	company.Admin.Patch("/company", testserver.JSON{"iban": "NL91ABNA0417164301"}).RequireFieldError("iban", "invalid_iban")
}
