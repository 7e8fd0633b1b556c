// Package devapp builds the server with the fake clock, the fake SmsSender and the SMTP capture.
package devapp

import (
	"context"
	"io"
	"log/slog"
	"slices"

	"zeemplan/server/dev/fakes"
	"zeemplan/server/internal/app"
	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/config"
	"zeemplan/server/internal/scheduler"
)

const tokenSecret = "development-token-secret-not-for-production"

// App is a server instance with its stand-ins.
type App struct {
	*app.App
	Clock *fakes.Clock
	Inbox *fakes.Inbox
	// SMTPCapture stops the capture when closed.
	SMTPCapture io.Closer
}

// Options configure New. Instances that share a database share Clock and Inbox too.
type Options struct {
	DatabaseURL string
	PublicURL   string
	Clock       *fakes.Clock
	Inbox       *fakes.Inbox
	Logger      *slog.Logger
	// Configure, when set, adjusts the settings and dependencies before the server is built.
	Configure func(settings *config.Config, dependencies *app.Dependencies)
}

// New builds an instance on an existing database.
func New(ctx context.Context, options Options) (*App, error) {
	smtpSettings, smtpCapture, err := fakes.StartSMTPCapture(options.Inbox)
	if err != nil {
		return nil, err
	}
	settings := config.Config{
		DatabaseURL: options.DatabaseURL,
		Messages:    config.Messages{DailyEmailLimit: 5000, DailySMSLimit: 1000},
		PublicURL:   options.PublicURL,
		TokenSecret: tokenSecret,
		SMTP:        smtpSettings,
		RateLimit:   config.RateLimit{PerAccount: 100_000, PerAddress: 100_000},

		SupportEmail: "support@zeemplan.example",
	}
	dependencies := app.Dependencies{Clock: options.Clock, Logger: options.Logger, SmsSender: fakes.FakeSmsSender{Inbox: options.Inbox}}
	if options.Configure != nil {
		options.Configure(&settings, &dependencies)
	}
	application, err := app.New(ctx, settings, dependencies)
	return &App{App: application, Clock: options.Clock, Inbox: options.Inbox, SMTPCapture: smtpCapture}, err
}

// RunJob runs a scheduled job to completion, due deliveries included.
func (a *App) RunJob(ctx context.Context, name string) error {
	if err := a.RunJobWithoutDeliveries(ctx, name); err != nil {
		return err
	}
	return a.Outbox.Drain(ctx)
}

// RunJobWithoutDeliveries runs a scheduled job and leaves the messages that it queues to a dispatcher.
func (a *App) RunJobWithoutDeliveries(ctx context.Context, name string) error {
	index := slices.IndexFunc(a.Jobs, func(job scheduler.Job) bool { return job.Name == name })
	if index < 0 {
		return apperror.NotFound("job " + name)
	}
	return a.Jobs[index].Run(ctx)
}
