package api

import (
	"context"
	"errors"

	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/account"
	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

type actorKey struct{}

// getActor returns the signed-in user of a request to a member or admin operation.
func getActor(ctx context.Context) model.Actor { return ctx.Value(actorKey{}).(model.Actor) }

func requiresToken(c *echo.Context) bool {
	access, isOperation := contract.AccessByRoute[getRoute(c)]
	return isOperation && access != "public"
}

func newAuthenticationMiddleware(accounts *account.Service) echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		Skipper: func(c *echo.Context) bool { return !requiresToken(c) },
		ParseTokenFunc: func(c *echo.Context, accessToken string) (any, error) {
			request := c.Request()
			actor, err := accounts.Authenticate(request.Context(), accessToken)
			if err == nil {
				c.SetRequest(request.WithContext(context.WithValue(request.Context(), actorKey{}, actor)))
			}
			return actor, err
		},
		ErrorHandler: func(_ *echo.Context, err error) error {
			// A database failure must stay a 500: on a 401 the app would try to refresh.
			if parsingError, ok := errors.AsType[*echojwt.TokenParsingError](err); ok {
				return parsingError.Err
			}
			return apperror.Unauthorized("invalid_token", "Authorization header must hold a bearer token")
		},
	})
}

func authorizeRole(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		if contract.AccessByRoute[getRoute(c)] == "admin" && !getActor(c.Request().Context()).IsAdmin() {
			return apperror.Forbidden("%s requires role admin", getRoute(c))
		}
		return next(c)
	}
}
