package api_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
)

// listInvalidValues returns JSON values that no request may accept for schema.
func (b *valueBuilder) listInvalidValues(schema *openapi3.Schema) []string {
	switch {
	case schema.Type.Is("array"):
		values := []string{`"text"`}
		for _, item := range b.listInvalidValues(schema.Items.Value) {
			values = append(values, "["+item+"]")
		}
		return values
	case schema.Type.Is("object"):
		values := []string{`"text"`}
		for name, property := range schema.Properties {
			for _, member := range b.listInvalidValues(property.Value) {
				object, err := json.Marshal(testserver.MergeJSON(b.buildValue("object", schema).(testserver.JSON), testserver.JSON{name: json.RawMessage(member)}))
				require.NoError(b.t, err)
				values = append(values, string(object))
			}
		}
		return values
	case schema.Format == "date", schema.Format == "date-time":
		return []string{`5`, `"2027-02-30"`, `"0000-00-00"`, `"99999-01-01"`}
	case schema.Format == "uuid", len(schema.Enum) > 0:
		return []string{`true`, `"a\u0000b"`, `"unknown"`}
	case schema.Type.Is("string"):
		return []string{`{}`, `"a\u0000b"`, `"` + strings.Repeat("a", 100_000) + `"`}
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		return []string{`"five"`, `1e400`, `9223372036854775807`, `-9223372036854775808`}
	default:
		return []string{`"text"`}
	}
}

// listInvalidParameterValues returns query values that no request may accept for schema.
func listInvalidParameterValues(schema *openapi3.Schema) []string {
	values := []string{"a\x00b", "\xff", strings.Repeat("9", 5000)}
	switch {
	case schema.Format == "date":
		return append(values, "2027-02-30", "0000-00-00", "99999-01-01")
	case schema.Type.Is("integer"):
		return append(values, "9223372036854775807", "-1")
	default:
		return values
	}
}

func getJSONSchema(operation operation) *openapi3.Schema {
	if operation.body == nil || operation.body.Value.Content.Get("application/json") == nil {
		return nil
	}
	return operation.body.Value.Content.Get("application/json").Schema.Value
}

func assertRefusalNames(t *testing.T, response testserver.Response, field, description string) {
	t.Helper()
	if assert.Equal(t, http.StatusUnprocessableEntity, response.Status, "%.120s: %.200s", description, response.Body) {
		assert.Contains(t, string(response.Body), `"field":"`+field, "%.120s", description)
	}
}

func TestOperations_NameAnInvalidBodyMember(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	ids := createResources(server, company)
	builder := valueBuilder{t: t, ids: ids}

	for _, operation := range listOperations() {
		schema := getJSONSchema(operation)
		if schema == nil {
			continue
		}
		for name, property := range schema.Properties {
			for _, value := range builder.listInvalidValues(property.Value) {
				request := operation.buildRequest(t, ids)
				request.body = testserver.MergeJSON(request.body.(testserver.JSON), testserver.JSON{name: json.RawMessage(value)})

				assertRefusalNames(t, request.send(company.Admin), name, fmt.Sprintf("%s %s=%s", operation.id, name, value))
			}
		}
	}
}

func TestOperations_NameAnInvalidQueryParameter(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	ids := createResources(server, company)

	for _, operation := range listOperations() {
		for _, parameter := range operation.parameters {
			if parameter.Value.In != openapi3.ParameterInQuery {
				continue
			}
			for _, value := range listInvalidParameterValues(parameter.Value.Schema.Value) {
				request := operation.buildRequest(t, ids).omitOptionalQuery()
				maps.Copy(request.query, url.Values{parameter.Value.Name: {value}})

				assertRefusalNames(t, request.send(company.Admin), parameter.Value.Name, fmt.Sprintf("%s ?%s=%q", operation.id, parameter.Value.Name, value))
			}
		}
	}
}

func TestOperations_RefuseAMalformedPathID(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	ids := createResources(server, company)

	for _, operation := range listOperations() {
		for _, parameter := range operation.parameters {
			if parameter.Value.In != openapi3.ParameterInPath {
				continue
			}
			request := operation.buildRequest(t, ids)
			request.path = strings.Replace(request.path, ids[parameter.Value.Name].String(), "a%00b", 1)

			assertRefusalNames(t, request.send(company.Admin), parameter.Value.Name, operation.id)
		}
	}
}

func TestOperations_RefuseAnUnreadableBody(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	ids := createResources(server, company)
	oversizedBody := `{"name":"` + strings.Repeat("a", 1<<20) + `"}`

	for _, operation := range listOperations() {
		if operation.body == nil {
			continue
		}
		for _, body := range []string{``, `{"name":`, `[]`, "\x00\xff", oversizedBody} {
			request := operation.buildRequest(t, ids)
			request.body = []byte(body)

			response := request.send(company.Admin)

			assert.Equal(t, 4, response.Status/100, "%s with body %.20q: %.200s", operation.id, body, response.Body)
		}
	}
}

func TestOperations_NeverFailOnAnEmptyObject(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	ids := createResources(server, company)

	for _, operation := range listOperations() {
		if getJSONSchema(operation) == nil {
			continue
		}
		request := operation.buildRequest(t, ids)
		request.body = testserver.JSON{}

		assert.Less(t, request.send(company.Admin).Status, http.StatusInternalServerError, operation.id)
	}
}
