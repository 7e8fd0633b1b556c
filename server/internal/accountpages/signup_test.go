package accountpages_test

import (
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const (
	email    = "noor@example.com"
	password = "a longer password"
)

func submitSignUp(server *testserver.Server, overrides url.Values) testserver.Response {
	form := url.Values{"companyName": {"Helder BV"}, "country": {"BE"}, "name": {"Noor Maes"}, "email": {email}, "password": {password}}
	maps.Copy(form, overrides)
	return server.SubmitForm("/signup?lang=en", form)
}

// signUp returns the path of the confirmation link.
func signUp(server *testserver.Server, overrides url.Values) string {
	submitSignUp(server, overrides).RequireSuccess()
	return server.GetEmailedPath(email)
}

func signIn(server *testserver.Server) testserver.Client {
	tokens := testserver.Decode[contract.TokenPair](server.PostLogin(email, password))
	return server.NewAnonymousClient().WithHeader("Authorization", "Bearer "+tokens.AccessToken)
}

func TestSignUp_CreatesAnAdminWithCategoriesInThePageLanguage(t *testing.T) {
	server := testserver.Start(t)

	server.SubmitForm(signUp(server, nil), nil).RequireSuccess()

	categories := testserver.Decode[contract.CategoryList](signIn(server).Get("/categories"))
	assert.Equal(t, "Cleaning", categories.Items[0].Name)
}

func TestSignUp_DirectsCustomersRepliesToTheOwner(t *testing.T) {
	server := testserver.Start(t)

	server.SubmitForm(signUp(server, nil), nil).RequireSuccess()

	assert.Equal(t, new(email), testserver.Decode[contract.Company](signIn(server).Get("/company")).ReplyToEmail)
}

func TestConfirmationLink_IsNeitherUsedNorAppliedByOpeningIt(t *testing.T) {
	server := testserver.Start(t)
	path := signUp(server, nil)

	server.NewAnonymousClient().Get(path).RequireSuccess()

	server.PostLogin(email, password).RequireError(http.StatusUnauthorized, "email_not_confirmed")
	server.SubmitForm(path, nil).RequireSuccess()
}

func TestSignUp_ReplacesAnUnconfirmedSignUp(t *testing.T) {
	server := testserver.Start(t)
	earlierPath := signUp(server, url.Values{"companyName": {"Typo BV"}, "password": {"a forgotten password"}})

	laterPath := signUp(server, nil)

	assert.Equal(t, http.StatusGone, server.SubmitForm(earlierPath, nil).Status)
	server.SubmitForm(laterPath, nil).RequireSuccess()
	assert.Equal(t, "Helder BV", testserver.Decode[contract.Profile](signIn(server).Get("/me")).CompanyName)
}

func TestSignUp_RejectsAConfirmedAddress(t *testing.T) {
	server := testserver.Start(t)

	response := submitSignUp(server, url.Values{"email": {server.CreateCompany().Seed.Admin.Email}})

	assert.Contains(t, string(response.Body), "already has an account")
	assert.Empty(t, server.DeliverMessages())
}

func TestSignUp_IsNotBlockedByAnotherCompanysInvitation(t *testing.T) {
	server := testserver.Start(t)
	invitationPath := invite(server)

	server.SubmitForm(signUp(server, nil), nil).RequireSuccess()

	assert.Contains(t, string(server.SubmitForm(invitationPath, passwordForm).Body), "Er is al een account")
	assert.Equal(t, "Helder BV", testserver.Decode[contract.Profile](signIn(server).Get("/me")).CompanyName)
}

func TestSignUp_NamesEachInvalidField(t *testing.T) {
	server := testserver.Start(t)

	for expectedText, overrides := range map[string]url.Values{
		"Fill in this field":           {"country": {"DE"}},
		"This text is too long":        {"companyName": {strings.Repeat("x", 201)}},
		"Enter a valid e-mail address": {"email": {"noor\x00\xff"}},
		"This password is too short":   {"password": {"short"}},
		"This password is too long":    {"password": {strings.Repeat("é", 37)}},
	} {
		response := submitSignUp(server, overrides)

		assert.Equal(t, http.StatusUnprocessableEntity, response.Status, expectedText)
		assert.Contains(t, string(response.Body), expectedText)
	}
}

func TestSignUp_KeepsTheTypedValuesExceptThePassword(t *testing.T) {
	html := string(submitSignUp(testserver.Start(t), url.Values{"email": {"noor"}}).Body)

	assert.Contains(t, html, `value="Helder BV"`)
	assert.Contains(t, html, `value="BE" required checked`)
	assert.NotContains(t, html, password)
}

func TestCleanup_DeletesOnlyAbandonedSignUps(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	signUp(server, nil)
	server.AdvanceClock(31 * 24 * time.Hour)

	require.NoError(t, server.RunJob(t.Context(), "delete-expired-records"))

	server.PostLogin(email, password).RequireError(http.StatusUnauthorized, "unknown_account")
	company.Admin.Get("/me").RequireSuccess()
}
