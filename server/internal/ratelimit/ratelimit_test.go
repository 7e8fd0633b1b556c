package ratelimit_test

import (
	"net/http"
	"net/netip"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/app"
	"zeemplan/server/internal/config"
)

var onePerAccount = config.RateLimit{PerAccount: 1, PerAddress: 100}

func startWithLimit(t *testing.T, limit config.RateLimit) *testserver.Server {
	return testserver.StartConfigured(t, func(settings *config.Config, _ *app.Dependencies) { settings.RateLimit = limit })
}

func postForwardedLogin(server *testserver.Server, clientAddress string) int {
	client := server.NewAnonymousClient().WithHeader("X-Forwarded-For", clientAddress)
	return client.Post("/auth/login", testserver.JSON{"email": "a@example.com", "password": "x"}).Status
}

func TestLogin_IsLimitedPerAccountAcrossInstances(t *testing.T) {
	server := startWithLimit(t, onePerAccount)
	server.PostLogin("a@example.com", "x")

	server.StartSecondInstance().PostLogin(" A@example.com", "x").RequireError(http.StatusTooManyRequests, "too_many_attempts")

	assert.Equal(t, http.StatusUnauthorized, server.PostLogin("b@example.com", "x").Status)
}

func TestLogin_IsAllowedAgainAfterTheWindow(t *testing.T) {
	server := startWithLimit(t, onePerAccount)
	server.PostLogin("a@example.com", "x")

	server.AdvanceClock(15 * time.Minute)

	assert.Equal(t, http.StatusUnauthorized, server.PostLogin("a@example.com", "x").Status)
}

func TestAddressLimit_IgnoresTheHeaderOfAnUntrustedProxy(t *testing.T) {
	server := startWithLimit(t, config.RateLimit{PerAccount: 100, PerAddress: 1})
	postForwardedLogin(server, "203.0.113.1")

	assert.Equal(t, http.StatusTooManyRequests, postForwardedLogin(server, "203.0.113.2"))
}

func TestAddressLimit_CountsEachClientNetworkBehindATrustedProxy(t *testing.T) {
	server := startWithLimit(t, config.RateLimit{PerAccount: 100, PerAddress: 1, TrustedProxies: []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}})
	postForwardedLogin(server, "2001:db8:0:1::1")

	assert.Equal(t, http.StatusTooManyRequests, postForwardedLogin(server, "2001:db8:0:1::2"))
	assert.Equal(t, http.StatusUnauthorized, postForwardedLogin(server, "2001:db8:0:2::1"))
}

func TestPages_AreLimitedSeparately(t *testing.T) {
	server := startWithLimit(t, onePerAccount)
	form := url.Values{"email": {"a@example.com"}}

	for _, path := range []string{"/signup", "/forgot-password"} {
		assert.NotEqual(t, http.StatusTooManyRequests, server.SubmitForm(path, form).Status, path)
		assert.Contains(t, string(server.SubmitForm(path, form).Body), "Te veel pogingen", path)
	}
}
