package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/seed"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

// Without keep-alive no idle connection delays a server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// JSON is a request body.
type JSON = map[string]any

// Client calls the API as one user, or anonymously.
type Client struct {
	server *Server
	user   *model.User
	header http.Header
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() Client { return Client{server: s, header: http.Header{}} }

// NewClient returns a client of a seeded user. It starts a session for each request, so it keeps
// working when the test moves the clock.
func (s *Server) NewClient(company seed.Company, login seed.Login) Client {
	return Client{server: s, user: &model.User{ID: login.ID, CompanyID: company.ID}, header: http.Header{}}
}

// WithHeader returns a client that also sends a header.
func (c Client) WithHeader(name, value string) Client {
	c.header = maps.Clone(c.header)
	c.header.Set(name, value)
	return c
}

// IssueAccessToken starts a session for the client's user.
func (c Client) IssueAccessToken() string {
	tokens, err := c.server.Accounts.StartSession(c.server.t.Context(), *c.user)
	require.NoError(c.server.t, err)
	return tokens.AccessToken
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request. A []byte body is sent as it is; any other is encoded as JSON.
func (c Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.user != nil {
		request.Header.Set("Authorization", "Bearer "+c.IssueAccessToken())
	}
	maps.Copy(request.Header, c.header)
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = httpResponse.Body.Close() }()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	checkAgainstContract(request, response)
	return response
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with status and code.
func (r Response) RequireError(status int, code string) contract.ErrorResponse {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	var apiError contract.ErrorResponse
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, code, apiError.Code, "body: %s", r.Body)
	return apiError
}

// RequireFieldError fails the test unless the response is a 422 that names field and reason.
func (r Response) RequireFieldError(field, reason string) {
	r.t.Helper()
	apiError := r.RequireError(http.StatusUnprocessableEntity, "validation_failed")
	require.Contains(r.t, apiError.Fields, contract.FieldError{Field: field, Reason: reason})
}

// Decode returns the body of a successful response.
func Decode[T any](response Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &value))
	return value
}
