// Package api serves the operations of openapi.yaml. A handler only passes the validated request
// to a service and wraps the result.
package api

import (
	"log/slog"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"zeemplan/server/internal/account"
	"zeemplan/server/internal/announcement"
	"zeemplan/server/internal/billing"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/events"
	"zeemplan/server/internal/importer"
	"zeemplan/server/internal/journal"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/ratelimit"
	"zeemplan/server/internal/relation"
	"zeemplan/server/internal/statistics"
)

// Services are the services behind the handlers.
type Services struct {
	Announcements *announcement.Service
	Statistics    *statistics.Service

	Database  *database.Database
	Events    *events.Hub
	Accounts  *account.Service
	Limiter   *ratelimit.Limiter
	Relations *relation.Service
	Imports   *importer.Service
	Planning  *planning.Service
	Billing   *billing.Service
	Journal   *journal.Service
}

type handlers struct{ Services }

// NewRouter returns the router with every API route.
func NewRouter(services Services, logger *slog.Logger) *echo.Echo {
	router := echo.New()
	router.Logger = logger
	router.Binder = jsonBodyBinder{}
	router.HTTPErrorHandler = handleError
	router.Use(
		logRequest,
		middleware.Recover(),
		newLoginLimitMiddleware(services.Limiter),
		newAuthenticationMiddleware(services.Accounts),
		authorizeRole,
		newIdempotencyMiddleware(services.Database),
	)
	router.GET("/events", echo.WrapHandler(services.Events))
	contract.RegisterHandlers(router, contract.NewStrictHandler(handlers{services}, []contract.StrictMiddlewareFunc{newValidationMiddleware(), moveRefreshTokenToCookie}))
	return router
}

// logRequest logs the route pattern and not the URL, whose query can hold personal data.
func logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		startTime := time.Now()
		err := next(c)
		_, status := echo.ResolveResponseStatus(c.Response(), err)
		if err != nil {
			status = convertError(err).Status
		}
		c.Logger().Info("request", "route", getRoute(c), "status", status, "durationMs", time.Since(startTime).Milliseconds())
		return err
	}
}

// getRoute returns the request's key in contract.AccessByRoute.
func getRoute(c *echo.Context) string { return c.Request().Method + " " + c.Path() }
