// Package ratelimit limits the attempts at a route per client address and per account, with Echo's
// rate limiter. The counts are in PostgreSQL, so all instances share them.
package ratelimit

import (
	"net"
	"net/netip"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/config"
	"zeemplan/server/internal/database"
)

// ipv6SubscriberBitCount is the prefix length that one IPv6 subscriber controls.
const ipv6SubscriberBitCount = 64

// Limiter builds rate-limiting middleware.
type Limiter struct {
	accountStore store
	addressStore store
	extractIP    echo.IPExtractor
}

// NewLimiter returns a Limiter with the limits and trusted proxies of settings.
func NewLimiter(db *database.Database, clock calendar.Clock, settings config.RateLimit) *Limiter {
	return &Limiter{
		accountStore: store{db: db, clock: clock, scope: "account", maxAttemptCount: settings.PerAccount},
		addressStore: store{db: db, clock: clock, scope: "client address", maxAttemptCount: settings.PerAddress},
		extractIP:    newIPExtractor(settings.TrustedProxies),
	}
}

// NewAddressMiddleware limits a route per client address.
func (l *Limiter) NewAddressMiddleware() echo.MiddlewareFunc {
	return newMiddleware(l.addressStore, l.getClientNetwork)
}

// NewMiddleware limits a route per client address, and per account as named by getEmail.
func (l *Limiter) NewMiddleware(getEmail func(*echo.Context) string) echo.MiddlewareFunc {
	limitAddress := l.NewAddressMiddleware()
	limitAccount := newMiddleware(l.accountStore, func(c *echo.Context) string {
		email, _ := businessid.NormalizeEmail(getEmail(c))
		return email
	})
	return func(next echo.HandlerFunc) echo.HandlerFunc { return limitAddress(limitAccount(next)) }
}

func (l *Limiter) getClientNetwork(c *echo.Context) string {
	text := l.extractIP(c.Request())
	if address, err := netip.ParseAddr(text); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBitCount).Masked().String()
	}
	return text
}

func newMiddleware(attempts store, getIdentifier func(*echo.Context) string) echo.MiddlewareFunc {
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Store:               attempts,
		IdentifierExtractor: func(c *echo.Context) (string, error) { return c.Path() + " " + getIdentifier(c), nil },
		DenyHandler: func(_ *echo.Context, _ string, storeError error) error {
			if storeError != nil {
				return storeError
			}
			return attempts.newLimitError()
		},
	})
}

// newIPExtractor reads X-Forwarded-For only as far back as trustedProxies appended to it.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		mask := net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen())
		options = append(options, echo.TrustIPRange(&net.IPNet{IP: prefix.Addr().AsSlice(), Mask: mask}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
