package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/seed"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const newPassword = "a longer password"

var passwordChange = testserver.JSON{"currentPassword": seed.Password, "password": newPassword}

func signIn(server *testserver.Server, login seed.Login) testserver.Client {
	return newTokenClient(server, testserver.Decode[contract.TokenPair](server.PostLogin(login.Email, login.Password)))
}

func TestUpdateProfile_ChangesOnlyTheGivenPreference(t *testing.T) {
	admin := testserver.Start(t).CreateCompany().Admin
	admin.Patch("/me", testserver.JSON{"overdueEmail": false}).RequireSuccess()

	profile := testserver.Decode[contract.Profile](admin.Patch("/me", testserver.JSON{"language": "en"}))

	assert.Equal(t, contract.LanguageEN, profile.Language)
	assert.False(t, profile.OverdueEmail)
}

func TestChangePassword_ReplacesThePassword(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()

	company.Employee.Post("/me/password", passwordChange).RequireSuccess()

	server.PostLogin(company.Seed.Employee.Email, seed.Password).RequireError(http.StatusUnauthorized, "bad_credentials")
	server.PostLogin(company.Seed.Employee.Email, newPassword).RequireSuccess()
}

func TestChangePassword_SignsOutOnlyTheOtherDevices(t *testing.T) {
	server := testserver.Start(t)
	login := server.CreateCompany().Seed.Employee
	phone, tablet := signIn(server, login), signIn(server, login)

	phone.Post("/me/password", passwordChange).RequireSuccess()

	phone.Get("/me").RequireSuccess()
	tablet.Get("/me").RequireError(http.StatusUnauthorized, "invalid_token")
}

func TestChangePassword_RequiresTheCurrentPassword(t *testing.T) {
	employee := testserver.Start(t).CreateCompany().Employee

	response := employee.Post("/me/password", testserver.JSON{"currentPassword": "wrong", "password": newPassword})

	response.RequireFieldError("currentPassword", "wrong_password")
}
