package api_test

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
)

// operation is one operation of openapi.yaml.
type operation struct {
	id, method, path, access string
	parameters               openapi3.Parameters
	body                     *openapi3.RequestBodyRef
}

// sampleRequest is a request built from an operation's schemas: its required values and every id.
// A schema's example, where present, replaces the generated value.
type sampleRequest struct {
	method, path         string
	query, optionalQuery url.Values
	body                 any
	pathAndBodyIDNames   []string
	queryIDNames         []string
	isUpload             bool
}

// listOperations returns the operations with one of the access rules, or all of them.
func listOperations(accessRules ...string) []operation {
	var operations []operation
	for path, item := range testserver.LoadSpec().Paths.Map() {
		for method, definition := range item.Operations() {
			access, _ := definition.Extensions["x-access"].(string)
			if len(accessRules) == 0 || slices.Contains(accessRules, access) {
				parameters := slices.Concat(item.Parameters, definition.Parameters)
				operations = append(operations, operation{definition.OperationID, method, path, access, parameters, definition.RequestBody})
			}
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.id, b.id) })
	return operations
}

func (o operation) buildRequest(t *testing.T, ids resourceIDs) sampleRequest {
	request := sampleRequest{method: o.method, path: o.path, query: url.Values{}, optionalQuery: url.Values{}}
	builder := valueBuilder{t: t, ids: ids}
	queryBuilder := valueBuilder{t: t, ids: ids}
	for _, reference := range o.parameters {
		parameter, schema := reference.Value, reference.Value.Schema.Value
		switch {
		case parameter.In == openapi3.ParameterInPath:
			request.path = strings.Replace(request.path, "{"+parameter.Name+"}", fmt.Sprint(builder.buildValue(parameter.Name, schema)), 1)
		case parameter.Required:
			request.query.Set(parameter.Name, fmt.Sprint(queryBuilder.buildValue(parameter.Name, schema)))
		case schema.Format == "uuid":
			request.optionalQuery.Set(parameter.Name, fmt.Sprint(queryBuilder.buildValue(parameter.Name, schema)))
		}
	}
	if o.body != nil {
		request.isUpload = o.body.Value.Content.Get("multipart/form-data") != nil
		if content := o.body.Value.Content.Get("application/json"); content != nil {
			request.body = builder.buildValue("body", content.Schema.Value)
		}
	}
	request.pathAndBodyIDNames, request.queryIDNames = builder.idNames, queryBuilder.idNames
	return request
}

func (r sampleRequest) omitOptionalQuery() sampleRequest {
	r.optionalQuery = nil
	return r
}

func (r sampleRequest) send(client testserver.Client) testserver.Response {
	query := maps.Clone(r.query)
	maps.Copy(query, r.optionalQuery)
	if r.isUpload && r.body == nil {
		return client.SendFile(r.method, r.path+"?"+query.Encode(), "sample.txt", []byte("text"))
	}
	return client.Send(r.method, r.path+"?"+query.Encode(), r.body)
}

type valueBuilder struct {
	t       *testing.T
	ids     resourceIDs
	idNames []string
}

func (b *valueBuilder) buildValue(name string, schema *openapi3.Schema) any {
	switch {
	case schema.Example != nil:
		return schema.Example
	case schema.Format == "uuid":
		require.Contains(b.t, b.ids, name, "createResources must create a resource for %s", name)
		b.idNames = append(b.idNames, name)
		return b.ids[name]
	case schema.Format == "date":
		return testserver.DefaultToday
	case schema.Format == "date-time":
		return testserver.DefaultToday + "T08:00:00Z"
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("array"):
		return []any{b.buildValue(name, schema.Items.Value)}
	case schema.Type.Is("object"):
		object := testserver.JSON{}
		for propertyName, property := range schema.Properties {
			if slices.Contains(schema.Required, propertyName) || property.Value.Example != nil || containsID(property.Value) {
				object[propertyName] = b.buildValue(propertyName, property.Value)
			}
		}
		return object
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		return 1
	case schema.Type.Is("boolean"):
		return false
	default:
		return "text"
	}
}

func containsID(schema *openapi3.Schema) bool {
	for _, property := range schema.Properties {
		if containsID(property.Value) {
			return true
		}
	}
	return schema.Format == "uuid" || (schema.Items != nil && containsID(schema.Items.Value))
}
