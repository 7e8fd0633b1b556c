package api

import (
	"bytes"
	"encoding/json"
	"io"

	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/ratelimit"
)

func newLoginLimitMiddleware(limiter *ratelimit.Limiter) echo.MiddlewareFunc {
	limit := limiter.NewMiddleware(peekLoginEmail)
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		limitedNext := limit(next)
		return func(c *echo.Context) error {
			if getRoute(c) == "POST /auth/login" {
				return limitedNext(c)
			}
			return next(c)
		}
	}
}

// peekLoginEmail returns the body's email and leaves the body readable. The binder reports a body
// that is too large or malformed.
func peekLoginEmail(c *echo.Context) string {
	request := c.Request()
	body, _ := io.ReadAll(io.LimitReader(request.Body, maxJSONByteCount+1))
	request.Body = io.NopCloser(bytes.NewReader(body))
	var input contract.LoginInput
	_ = json.Unmarshal(body, &input)
	return input.Email
}
