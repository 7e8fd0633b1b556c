package accountpages_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

var passwordForm = url.Values{"password": {password}}

// invite returns the path of the invitation link.
func invite(server *testserver.Server) string {
	server.CreateCompany().Admin.Post("/users", testserver.JSON{"name": "Noor Maes", "email": email, "role": "employee"}).RequireSuccess()
	return server.GetEmailedPath(email)
}

// requestReset returns the path of the e-mailed link.
func requestReset(server *testserver.Server, address string) string {
	server.SubmitForm("/forgot-password", url.Values{"email": {address}}).RequireSuccess()
	return server.GetEmailedPath(address)
}

func TestInvitation_LetsTheEmployeeSignIn(t *testing.T) {
	server := testserver.Start(t)

	server.SubmitForm(invite(server), passwordForm).RequireSuccess()

	assert.Equal(t, contract.RoleEmployee, testserver.Decode[contract.Profile](signIn(server).Get("/me")).Role)
}

func TestLink_WorksOnce(t *testing.T) {
	server := testserver.Start(t)
	path := invite(server)
	server.SubmitForm(path, passwordForm).RequireSuccess()

	assert.Equal(t, http.StatusGone, server.SubmitForm(path, passwordForm).Status)
}

func TestLink_SurvivesARejectedPassword(t *testing.T) {
	server := testserver.Start(t)
	path := invite(server)

	response := server.SubmitForm(path, url.Values{"password": {"short"}})

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	server.SubmitForm(path, passwordForm).RequireSuccess()
}

func TestLink_WorksOnlyForItsPurpose(t *testing.T) {
	server := testserver.Start(t)

	path := strings.Replace(invite(server), "/invitation", "/confirm-email", 1)

	assert.Equal(t, http.StatusGone, server.SubmitForm(path, nil).Status)
}

func TestReset_ExpiresAfterAnHour(t *testing.T) {
	server := testserver.Start(t)
	path := requestReset(server, server.CreateCompany().Seed.Admin.Email)

	server.AdvanceClock(time.Hour)

	assert.Equal(t, http.StatusGone, server.SubmitForm(path, passwordForm).Status)
}

func TestReset_ReplacesThePasswordAndSignsOutEveryDevice(t *testing.T) {
	server := testserver.Start(t)
	server.SubmitForm(invite(server), passwordForm).RequireSuccess()
	phone := signIn(server)

	server.SubmitForm(requestReset(server, email), url.Values{"password": {"another password"}}).RequireSuccess()

	phone.Get("/me").RequireError(http.StatusUnauthorized, "invalid_token")
	server.PostLogin(email, "another password").RequireSuccess()
}

func TestForgotPassword_RenewsAnExpiredInvitation(t *testing.T) {
	server := testserver.Start(t)
	invite(server)
	server.AdvanceClock(8 * 24 * time.Hour)

	response := server.NewAnonymousClient().Get(requestReset(server, email))

	assert.Contains(t, string(response.Body), "Uitnodiging accepteren")
}

func TestForgotPassword_SendsNothingToAnUnknownAddress(t *testing.T) {
	server := testserver.Start(t)

	server.SubmitForm("/forgot-password", url.Values{"email": {email}}).RequireSuccess()

	assert.Empty(t, server.DeliverMessages())
}
