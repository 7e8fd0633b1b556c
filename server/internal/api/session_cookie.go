package api

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/contract"
)

const (
	tokenTransportHeader = "X-Token-Transport"
	cookieTransport      = "cookie"
	refreshCookieName    = "__Secure-refresh-token"
	// The session's idle timeout decides when the token expires; the cookie only has to outlive it.
	refreshCookieMaxAgeSeconds = 365 * 24 * 60 * 60
)

// moveRefreshTokenToCookie keeps a browser's refresh token away from scripts. The cookie is read
// only together with the custom header, which another site cannot send.
func moveRefreshTokenToCookie(next contract.StrictHandlerFunc, _ string) contract.StrictHandlerFunc {
	return func(c *echo.Context, request any) (any, error) {
		if c.Request().Header.Get(tokenTransportHeader) != cookieTransport {
			return next(c, request)
		}
		if refresh, isRefresh := request.(contract.RefreshSessionRequestObject); isRefresh {
			if cookie, err := c.Cookie(refreshCookieName); err == nil {
				refresh.Body.RefreshToken = cookie.Value
			}
		}
		response, err := next(c, request)
		if err != nil {
			return response, err
		}
		switch tokens := response.(type) {
		case contract.Login200JSONResponse:
			return contract.Login200JSONResponse(storeRefreshToken(c, contract.TokenPair(tokens))), nil
		case contract.RefreshSession200JSONResponse:
			return contract.RefreshSession200JSONResponse(storeRefreshToken(c, contract.TokenPair(tokens))), nil
		case contract.Logout204Response:
			setRefreshCookie(c, "", -1)
		}
		return response, nil
	}
}

// storeRefreshToken sets the cookie and returns tokens without the refresh token.
func storeRefreshToken(c *echo.Context, tokens contract.TokenPair) contract.TokenPair {
	setRefreshCookie(c, tokens.RefreshToken, refreshCookieMaxAgeSeconds)
	return contract.TokenPair{AccessToken: tokens.AccessToken, RefreshToken: cookieTransport}
}

func setRefreshCookie(c *echo.Context, value string, maxAgeSeconds int) {
	c.SetCookie(&http.Cookie{
		Name: refreshCookieName, Value: value, Path: "/auth", MaxAge: maxAgeSeconds,
		HttpOnly: true, Secure: true, SameSite: http.SameSiteStrictMode,
	})
}
