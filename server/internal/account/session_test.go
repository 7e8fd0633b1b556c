package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/seed"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func postRefresh(server *testserver.Server, tokens contract.TokenPair) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/refresh", testserver.JSON{"refreshToken": tokens.RefreshToken})
}

func signInAsEmployee(server *testserver.Server) contract.TokenPair {
	return testserver.Decode[contract.TokenPair](server.PostLogin(server.CreateCompany().Seed.Employee.Email, seed.Password))
}

func newTokenClient(server *testserver.Server, tokens contract.TokenPair) testserver.Client {
	return server.NewAnonymousClient().WithHeader("Authorization", "Bearer "+tokens.AccessToken)
}

func TestLogin_RejectsAnUnknownAccount(t *testing.T) {
	testserver.Start(t).PostLogin("nobody@example.com", seed.Password).RequireError(http.StatusUnauthorized, "unknown_account")
}

func TestLogin_RejectsAWrongPassword(t *testing.T) {
	server := testserver.Start(t)

	server.PostLogin(server.CreateCompany().Seed.Admin.Email, "wrong password").RequireError(http.StatusUnauthorized, "bad_credentials")
}

func TestLogin_IgnoresCaseAndSpacesInTheEmailAddress(t *testing.T) {
	server := testserver.Start(t)

	response := server.PostLogin(" "+strings.ToUpper(server.CreateCompany().Seed.Admin.Email)+" ", seed.Password)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestGetProfile_ReturnsTheRole(t *testing.T) {
	server := testserver.Start(t)

	profile := testserver.Decode[contract.Profile](newTokenClient(server, signInAsEmployee(server)).Get("/me"))

	assert.Equal(t, contract.RoleEmployee, profile.Role)
}

func TestAccessToken_Expires(t *testing.T) {
	server := testserver.Start(t)
	tokens := signInAsEmployee(server)

	server.AdvanceClock(16 * time.Minute)

	newTokenClient(server, tokens).Get("/me").RequireError(http.StatusUnauthorized, "invalid_token")
}

func TestRefresh_CanBeRepeated(t *testing.T) {
	server := testserver.Start(t)
	tokens := signInAsEmployee(server)
	server.AdvanceClock(time.Hour)
	postRefresh(server, tokens).RequireSuccess()

	refreshedTokens := testserver.Decode[contract.TokenPair](postRefresh(server, tokens))

	assert.Equal(t, http.StatusOK, newTokenClient(server, refreshedTokens).Get("/me").Status)
}

func TestRefresh_RejectsAnIdleSession(t *testing.T) {
	server := testserver.Start(t)
	tokens := signInAsEmployee(server)

	server.AdvanceClock(91 * 24 * time.Hour)

	postRefresh(server, tokens).RequireError(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestLogout_RevokesTheAccessToken(t *testing.T) {
	server := testserver.Start(t)
	client := newTokenClient(server, signInAsEmployee(server))

	client.Post("/auth/logout", nil).RequireSuccess()

	client.Get("/me").RequireError(http.StatusUnauthorized, "invalid_token")
}
