// Package testserver runs the real server for a test: its own database, a loopback HTTP listener,
// a fixed clock and captured messages. Every response is checked against openapi.yaml.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/devapp"
	"zeemplan/server/dev/devdb"
	"zeemplan/server/dev/fakes"
	"zeemplan/server/internal/app"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/config"
)

// DefaultToday is the date on which every test starts, a Friday, at 10:00.
const DefaultToday = "2027-01-08"

// Server is a running instance.
type Server struct {
	*devapp.App
	URL     string
	t       testing.TB
	options devapp.Options
}

// Start starts a server on a new database and marks the test as parallel.
func Start(t *testing.T) *Server {
	t.Helper()
	return StartConfigured(t, nil)
}

// StartConfigured is Start with a function that adjusts the settings and dependencies.
func StartConfigured(t *testing.T, configure func(*config.Config, *app.Dependencies)) *Server {
	t.Helper()
	t.Parallel()
	return StartOnDatabase(t, CreateDatabase(t), configure)
}

// CreateDatabase creates an empty database that is dropped when the test ends, and returns its address.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, err := devdb.NewTemporaryURL()
	require.NoError(t, err)
	require.NoError(t, devdb.CreateIfMissing(t.Context(), databaseURL))
	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// StartOnDatabase starts a server on an existing database. configure may be nil.
func StartOnDatabase(t *testing.T, databaseURL string, configure func(*config.Config, *app.Dependencies)) *Server {
	t.Helper()
	server := startInstance(t, buildOptions(t, databaseURL, configure))
	server.SetToday(DefaultToday)
	return server
}

// StartSecondInstance starts another instance on the same database, clock and inbox.
func (s *Server) StartSecondInstance() *Server { return startInstance(s.t, s.options) }

// SetToday sets the clock to 10:00 local time on date.
func (s *Server) SetToday(date string) {
	year, month, day := calendar.MustParse(date).Time().Date()
	s.Clock.Set(new(time.Date(year, month, day, 10, 0, 0, 0, calendar.Location)))
}

// AdvanceClock moves the clock forward.
func (s *Server) AdvanceClock(duration time.Duration) { s.Clock.Set(new(s.Clock.Now().Add(duration))) }

// DeliverMessages attempts every due message and returns all captured messages.
func (s *Server) DeliverMessages() []fakes.Message {
	require.NoError(s.t, s.Outbox.Drain(s.t.Context()))
	return s.Inbox.ListMessages()
}

func startInstance(t testing.TB, options devapp.Options) *Server {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	options.PublicURL = "http://" + listener.Addr().String()
	application, err := devapp.New(t.Context(), options)
	require.NoError(t, err)
	// Tests run jobs themselves; the cron schedule follows the real time.
	instance := *application.App
	instance.Jobs = nil
	serveResult := make(chan error)
	go func() { serveResult <- instance.Serve(t.Context(), listener) }()
	t.Cleanup(func() {
		require.NoError(t, <-serveResult)
		require.NoError(t, application.SMTPCapture.Close())
	})
	return &Server{App: application, URL: options.PublicURL, t: t, options: options}
}

func buildOptions(t *testing.T, databaseURL string, configure func(*config.Config, *app.Dependencies)) devapp.Options {
	return devapp.Options{
		DatabaseURL: databaseURL,
		Clock:       &fakes.Clock{},
		Inbox:       &fakes.Inbox{},
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Configure:   configure,
	}
}

// GetDatabaseURL returns the address of the server's database.
func (s *Server) GetDatabaseURL() string { return s.options.DatabaseURL }
