package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
)

func newBrowserClient(server *testserver.Server) testserver.Client {
	return server.NewAnonymousClient().WithHeader("X-Token-Transport", "cookie")
}

func signInWithCookie(t *testing.T, server *testserver.Server) (testserver.Response, *http.Cookie) {
	response := newBrowserClient(server).Post("/auth/login", server.CreateCompany().Seed.Admin).RequireSuccess()
	cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
	require.NoError(t, err)
	return response, cookie
}

func TestCookieTransport_HidesTheRefreshTokenFromScripts(t *testing.T) {
	response, cookie := signInWithCookie(t, testserver.Start(t))

	assert.True(t, cookie.HttpOnly)
	assert.NotContains(t, string(response.Body), cookie.Value)
}

func TestCookieTransport_RefreshesFromTheCookie(t *testing.T) {
	server := testserver.Start(t)
	_, cookie := signInWithCookie(t, server)

	response := newBrowserClient(server).WithHeader("Cookie", cookie.Name+"="+cookie.Value).Post("/auth/refresh", testserver.JSON{"refreshToken": "cookie"})

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestRefresh_IgnoresTheCookieWithoutTheTransportHeader(t *testing.T) {
	server := testserver.Start(t)
	_, cookie := signInWithCookie(t, server)

	response := server.NewAnonymousClient().WithHeader("Cookie", cookie.Name+"="+cookie.Value).Post("/auth/refresh", testserver.JSON{"refreshToken": "cookie"})

	response.RequireError(http.StatusUnauthorized, "invalid_refresh_token")
}
