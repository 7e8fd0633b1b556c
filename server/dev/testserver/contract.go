package testserver

import (
	"bytes"
	"io"
	"net/http"
	"path/filepath"
	"runtime"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"
)

// LoadSpec returns the parsed openapi.yaml. It panics when the file is invalid.
var LoadSpec = sync.OnceValue(func() *openapi3.T {
	_, sourcePath, _, _ := runtime.Caller(0)
	spec, err := openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "..", "..", "openapi.yaml"))
	if err != nil {
		panic(err)
	}
	return spec
})

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) { return gorillamux.NewRouter(LoadSpec()) })

// checkAgainstContract fails the test when the response of an API operation breaks openapi.yaml.
func checkAgainstContract(request *http.Request, response Response) {
	response.t.Helper()
	router, err := getSpecRouter()
	require.NoError(response.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		// Pages and unknown paths are not in the contract.
		return
	}
	require.NoError(response.t, openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParams},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(response.Header.Get("Content-Type"), "json")},
	}))
}
