// Package accountpages serves the web pages for sign-up, e-mail confirmation, invitations and
// password resets.
package accountpages

import (
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"zeemplan/server/internal/account"
	"zeemplan/server/internal/ratelimit"
)

const (
	signUpPath         = "/signup"
	forgotPasswordPath = "/forgot-password"
	appPath            = "/app/"

	maxFormByteCount  = 16 << 10
	hstsMaxAgeSeconds = 365 * 24 * 60 * 60
)

type handlers struct{ accounts *account.Service }

// Register adds the pages to router. Their middleware applies to no other route.
func Register(router *echo.Echo, accounts *account.Service, limiter *ratelimit.Limiter, publicURL string) {
	h := handlers{accounts: accounts}
	pageMiddleware := []echo.MiddlewareFunc{
		newSecurityHeadersMiddleware(), renderErrors, middleware.BodyLimit(maxFormByteCount), newCSRFMiddleware(publicURL),
	}
	addPage := func(path string, show, submit echo.HandlerFunc, limit echo.MiddlewareFunc) {
		router.Match([]string{http.MethodGet, http.MethodHead}, path, show, pageMiddleware...)
		router.POST(path, limit(submit), pageMiddleware...)
	}
	limitByEmail := limiter.NewMiddleware(func(c *echo.Context) string { return readField(c, "email") })
	addPage(signUpPath, h.showSignUp, h.submitSignUp, limitByEmail)
	addPage(forgotPasswordPath, h.showForgotPassword, h.submitForgotPassword, limitByEmail)
	for _, page := range listLinkPages(accounts) {
		addPage(page.purpose.GetPath(), page.show, page.submit, limiter.NewAddressMiddleware())
	}
	registerAssets(router)
}

func newSecurityHeadersMiddleware() echo.MiddlewareFunc {
	return middleware.SecureWithConfig(middleware.SecureConfig{
		ContentTypeNosniff:    "nosniff",
		XFrameOptions:         "DENY",
		HSTSMaxAge:            hstsMaxAgeSeconds,
		HSTSExcludeSubdomains: true,
		ContentSecurityPolicy: "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
			"form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
		// The URL of a link page holds its token.
		ReferrerPolicy: "no-referrer",
	})
}

func newCSRFMiddleware(publicURL string) echo.MiddlewareFunc {
	return middleware.CSRFWithConfig(middleware.CSRFConfig{
		TokenLookup:    "form:csrf",
		CookiePath:     "/",
		CookieHTTPOnly: true,
		CookieSecure:   strings.HasPrefix(publicURL, "https://"),
		CookieSameSite: http.SameSiteLaxMode,
		ErrorHandler:   func(*echo.Context, error) error { return middleware.ErrCSRFInvalid },
	})
}

// readField returns a form or query value without the bytes that PostgreSQL cannot store as text.
func readField(c *echo.Context, name string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(c.FormValue(name), "\uFFFD"), "\x00", "")
}
