package testserver

import (
	"io"
	"testing"

	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/devapp"
	"zeemplan/server/dev/process"
	"zeemplan/server/internal/app"
	"zeemplan/server/internal/config"
)

// ProcessServer is the production binary in a process of its own, on the real clock. Its clients
// call that process; the embedded services only arrange and inspect data, and run nothing in the
// background.
type ProcessServer struct {
	*Server
	processOptions process.Options
	process        *process.Server
}

// StartProcess starts binaryPath on a new database and marks the test as parallel.
func StartProcess(t *testing.T, binaryPath string) *ProcessServer {
	t.Helper()
	t.Parallel()
	server := &ProcessServer{processOptions: process.Options{BinaryPath: binaryPath, DatabaseURL: CreateDatabase(t), Log: io.Discard}}
	options := buildOptions(t, server.processOptions.DatabaseURL, func(settings *config.Config, _ *app.Dependencies) {
		settings.TokenSecret = process.TokenSecret
		server.processOptions.SMTP = settings.SMTP
	})
	application, err := devapp.New(t.Context(), options)
	require.NoError(t, err)
	server.Server = &Server{App: application, t: t, options: options}
	server.Restart()
	t.Cleanup(func() {
		server.Kill()
		require.NoError(t, application.SMTPCapture.Close())
		require.NoError(t, application.Database.Close())
	})
	return server
}

// Kill ends the process without a shutdown.
func (s *ProcessServer) Kill() { s.process.Kill() }

// Restart starts a new process on the same database.
func (s *ProcessServer) Restart() {
	var err error
	s.process, err = process.Start(s.t.Context(), s.processOptions)
	require.NoError(s.t, err)
	s.URL = s.process.URL
}
