// Command zeemplan is the production server. Its settings come from the environment.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"zeemplan/server/internal/app"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/config"
	"zeemplan/server/internal/sms"
)

const usage = "usage: zeemplan serve | migrate | import"

// gcPercent trades a little memory for fewer collections: the live heap is smaller than what one
// PDF allocates.
const gcPercent = 150

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "zeemplan:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	switch arguments[0] {
	case "serve":
		return runServer(ctx)
	case "migrate":
		return runMigrations(ctx)
	case "import":
		return runImport(ctx, arguments[1:])
	default:
		return errors.New(usage)
	}
}

func buildApp(ctx context.Context) (*app.App, config.Config, error) {
	settings, err := config.Load()
	if err != nil {
		return nil, settings, err
	}
	smsSender, err := sms.NewSender(settings.Messages)
	if err != nil {
		return nil, settings, err
	}
	application, err := app.New(ctx, settings, app.Dependencies{Clock: calendar.SystemClock{}, Logger: slog.Default(), SmsSender: smsSender})
	return application, settings, err
}

func runServer(ctx context.Context) error {
	application, settings, err := buildApp(ctx)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", settings.Port, err)
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
	slog.Info("listening", "port", settings.Port)
	return application.Serve(ctx, listener)
}

// runMigrations relies on app.New, which applies the pending migrations.
func runMigrations(ctx context.Context) error {
	application, _, err := buildApp(ctx)
	if err != nil {
		return err
	}
	return application.Database.Close()
}
