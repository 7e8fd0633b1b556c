// Package app wires the services together. The production and dev entries both call New and
// differ only in the dependencies that they pass.
package app

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"golang.org/x/sync/errgroup"

	"zeemplan/server/internal/account"
	"zeemplan/server/internal/accountpages"
	"zeemplan/server/internal/announcement"
	"zeemplan/server/internal/api"
	"zeemplan/server/internal/billing"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/config"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/desktop"
	"zeemplan/server/internal/events"
	"zeemplan/server/internal/importer"
	"zeemplan/server/internal/journal"
	"zeemplan/server/internal/mail"
	"zeemplan/server/internal/outbox"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/ratelimit"
	"zeemplan/server/internal/relation"
	"zeemplan/server/internal/scheduler"
	"zeemplan/server/internal/sms"
	"zeemplan/server/internal/statistics"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 2 * time.Minute
)

// Dependencies are the parts that an entry point chooses.
type Dependencies struct {
	Clock  calendar.Clock
	Logger *slog.Logger
	// SmsSender is nil when SMS is not configured.
	SmsSender sms.SmsSender
}

// App is one server instance.
type App struct {
	api.Services
	Router *echo.Echo
	Outbox *outbox.Dispatcher
	Jobs   []scheduler.Job
}

// New connects to the database, applies pending migrations and builds the services.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	clock := dependencies.Clock
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(settings.DatabaseURL, clock)
	if err != nil {
		return nil, err
	}
	if err := db.Migrate(ctx); err != nil {
		return nil, err
	}
	dispatcher := outbox.NewDispatcher(db, clock, outbox.Options{
		MailSender: mailSender, SmsSender: dependencies.SmsSender, Settings: settings.Messages, OnSent: announcement.MarkAnnounced,
	})
	services := api.Services{
		Announcements: announcement.NewService(db, clock, dispatcher),
		Statistics:    statistics.NewService(db),

		Database:  db,
		Accounts:  account.NewService(db, clock, settings.TokenSecret, settings.PublicURL),
		Limiter:   ratelimit.NewLimiter(db, clock, settings.RateLimit),
		Relations: relation.NewService(db, clock),
		Imports:   importer.NewService(db, clock, settings.SupportEmail),
		Planning:  planning.NewService(db, clock),
		Billing:   billing.NewService(db, clock),
		Journal:   journal.NewService(db),
	}
	services.Events = events.NewHub(db, services.Accounts.Authenticate)
	router := api.NewRouter(services, dependencies.Logger)
	if err := desktop.RegisterRoutes(router, settings.WebDirectory); err != nil {
		return nil, err
	}
	accountpages.Register(router, services.Accounts, services.Limiter, settings.PublicURL)
	return &App{
		Services: services,
		Router:   router,
		Outbox:   dispatcher,
		Jobs:     listJobs(services),
	}, nil
}

// Serve serves HTTP on listener and runs the background work. When ctx ends it finishes the
// requests and deliveries in progress, and closes the database.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer func() { _ = a.Database.Close() }()
	handler, err := api.CompressResponses(a.Router)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		server := echo.StartConfig{Listener: listener, HideBanner: true, HidePort: true, BeforeServeFunc: setTimeouts}
		return server.Start(ctx, handler)
	})
	group.Go(func() error {
		a.Events.Run(ctx)
		return nil
	})
	group.Go(func() error { return scheduler.Run(ctx, a.Jobs) })
	group.Go(func() error {
		a.Outbox.Run(ctx)
		return nil
	})
	group.Go(func() error {
		a.Billing.RunBatchWorker(ctx)
		return nil
	})
	return group.Wait()
}

func setTimeouts(server *http.Server) error {
	server.ReadHeaderTimeout, server.ReadTimeout = readHeaderTimeout, readTimeout
	return nil
}
