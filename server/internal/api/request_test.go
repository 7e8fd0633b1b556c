package api_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

var relationBody = testserver.JSON{"name": "Fam. Smit", "street": "Kerkstraat 7", "postcode": "8011 AB", "city": "Zwolle"}

func TestHealth_AnswersWithoutAToken(t *testing.T) {
	response := testserver.Start(t).NewAnonymousClient().Get("/healthz")

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestUnknownPath_UsesTheErrorFormat(t *testing.T) {
	testserver.Start(t).NewAnonymousClient().Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestInvalidBodyMember_IsNamed(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	for _, row := range []struct {
		field  string
		value  any
		reason string
	}{
		{"name", " ", "required"},
		{"name", 5, "invalid"},
		{"name", "a\x00b", "invalid"},
		{"name", strings.Repeat("a", 201), "too_long"},
		{"kind", "supplier", "invalid"},
		{"leadDays", 15, "too_large"},
		{"parentClientId", "1234", "invalid"},
	} {
		body := testserver.MergeJSON(relationBody, testserver.JSON{row.field: row.value})

		company.Admin.Post("/relations", body).RequireFieldError(row.field, row.reason)
	}
}

func TestNullablePatchMember_IsValidated(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	relation := company.CreateRelation(nil)

	company.Admin.Patch("/relations/"+relation.ID.String(), testserver.JSON{"leadDays": 0}).RequireFieldError("leadDays", "too_small")
}

func TestInvalidQueryParameter_IsNamed(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	for _, query := range []string{"from=2027-02-30&to=2027-03-01", "to=2027-03-01"} {
		company.Admin.Get("/assignments?"+query).RequireFieldError("from", "invalid")
	}
}

func TestMalformedJSON_IsRejected(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	company.Admin.Post("/relations", []byte(`{"name":`)).RequireError(http.StatusBadRequest, "malformed_json")
}

func TestIdempotencyKey_AppliesConcurrentRepeatsOnce(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	client := company.Admin.WithHeader("Idempotency-Key", "key-1")

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { client.Post("/relations", relationBody).RequireSuccess() })
	}
	group.Wait()

	assert.Len(t, testserver.Decode[contract.RelationList](company.Admin.Get("/relations")).Items, 1)
}

func TestIdempotencyKey_IsReusableAfterAFailedWrite(t *testing.T) {
	client := testserver.Start(t).CreateCompany().Admin.WithHeader("Idempotency-Key", "key-1")
	client.Post("/relations", testserver.JSON{}).RequireFieldError("name", "required")

	response := client.Post("/relations", relationBody)

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestAbsentPrice_IsNotReadAsZero(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	body := testserver.JSON{"objectId": company.CreateCustomer(nil, nil).Object.ID, "description": "Dakgoten"}

	company.Admin.Post("/orders", body).RequireFieldError("amountCents", "required")
}
