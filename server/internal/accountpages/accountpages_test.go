package accountpages_test

import (
	"log/slog"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/app"
	"zeemplan/server/internal/config"
)

func TestR21_PagesShowNamesAsPlainText(t *testing.T) {
	server := testserver.Start(t)

	for name, expectedHTML := range map[string]string{
		"=SUM(A1)": "=SUM(A1)", "<b>x</b>": "&lt;b&gt;x&lt;/b&gt;", "100%": "100%", "{date}": "{date}", "Glas\nBV": "Glas BV",
	} {
		response := server.NewAnonymousClient().Get(signUp(server, url.Values{"companyName": {name}}))

		assert.Contains(t, string(response.Body), `<p class="subject">`+expectedHTML+"</p>")
	}
}

func TestR21_InvitationKeepsAPlaceholderInANameAsText(t *testing.T) {
	server := testserver.Start(t)

	server.CreateCompany().Admin.Post("/users", testserver.JSON{"name": "{link}", "email": email, "role": "employee"}).RequireSuccess()

	assert.Contains(t, server.DeliverMessages()[0].Body, "Hallo {link},")
}

func TestPages_FollowTheLanguageParameterBeforeTheBrowser(t *testing.T) {
	client := testserver.Start(t).NewAnonymousClient()

	for _, testCase := range []struct{ path, acceptLanguage, expectedLanguage string }{
		{"/signup", "en-GB,en;q=0.9", "en"}, {"/signup", "nl-BE", "nl"}, {"/signup", "", "nl"}, {"/signup?lang=nl", "en", "nl"},
	} {
		response := client.WithHeader("Accept-Language", testCase.acceptLanguage).Get(testCase.path)

		assert.Contains(t, string(response.Body), `<html lang="`+testCase.expectedLanguage+`">`, testCase)
	}
}

func TestForms_RejectACrossSiteOrTokenlessPost(t *testing.T) {
	client := testserver.Start(t).NewAnonymousClient()
	form := url.Values{"email": {email}}

	assert.Equal(t, http.StatusForbidden, client.PostForm("/forgot-password", form).Status)
	assert.Equal(t, http.StatusForbidden, client.WithHeader("Sec-Fetch-Site", "cross-site").PostForm("/forgot-password", form).Status)
}

func TestForms_AcceptTheCSRFTokenOfABrowserWithoutFetchMetadata(t *testing.T) {
	client := testserver.Start(t).NewAnonymousClient()
	formPage := client.Get("/forgot-password")
	token := regexp.MustCompile(`name="csrf" value="(\w+)"`).FindStringSubmatch(string(formPage.Body))[1]
	cookie, _, _ := strings.Cut(formPage.Header.Get("Set-Cookie"), ";")

	response := client.WithHeader("Cookie", cookie).PostForm("/forgot-password", url.Values{"email": {email}, "csrf": {token}})

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestPages_KeepTheirURLOutOfCachesAndReferrers(t *testing.T) {
	header := testserver.Start(t).NewAnonymousClient().Get("/reset-password?token=x").Header

	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
}

func TestLog_HoldsNoToken(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })
	server := testserver.StartConfigured(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(logFile, nil))
	})
	path := signUp(server, nil)

	server.SubmitForm(path, nil).RequireSuccess()

	logContent, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, string(logContent), "POST /confirm-email")
	_, token, _ := strings.Cut(path, "token=")
	assert.NotContains(t, string(logContent), token)
}
