// Package process builds the production binary and runs it on loopback, for the benchmarks and
// the fault tests.
package process

import (
	"context"
	"crypto/rand"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"time"

	"zeemplan/server/internal/config"
)

const (
	startTimeout      = time.Minute
	startPollInterval = 50 * time.Millisecond
)

// TokenSecret is shared by the processes of one run, so that a token survives a restart.
var TokenSecret = rand.Text() + rand.Text()

// Options configure Start.
type Options struct {
	BinaryPath  string
	DatabaseURL string
	// Port defaults to a free one.
	Port string
	SMTP config.SMTP
	// Environment holds further NAME=value settings.
	Environment []string
	Log         io.Writer
}

// Server is a running production binary.
type Server struct {
	URL     string
	command *exec.Cmd
}

// BuildBinary compiles cmd/zeemplan into outputDirectory and returns the binary's path.
func BuildBinary(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "zeemplan")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "zeemplan/server/cmd/zeemplan").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build the server: %w: %s", err, output)
	}
	return binaryPath, nil
}

// Start runs the binary and waits until it is healthy.
func Start(ctx context.Context, options Options) (*Server, error) {
	port := options.Port
	if port == "" {
		var err error
		if port, err = findFreePort(); err != nil {
			return nil, err
		}
	}
	server := &Server{URL: "http://localhost:" + port, command: exec.CommandContext(ctx, options.BinaryPath, "serve")}
	server.command.Stderr = options.Log
	server.command.Env = append(os.Environ(),
		"PGAPPNAME=zeemplan-process", "PORT="+port, "PUBLIC_URL="+server.URL, "DATABASE_URL="+options.DatabaseURL, "TOKEN_SECRET="+TokenSecret,
		"SMTP_HOST="+options.SMTP.Host, "SMTP_PORT="+strconv.Itoa(options.SMTP.Port),
		"SMTP_SECURITY="+options.SMTP.Security, "SMTP_FROM="+options.SMTP.From)
	server.command.Env = append(server.command.Env, options.Environment...)
	if err := server.command.Start(); err != nil {
		return nil, err
	}
	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline); time.Sleep(startPollInterval) {
		if response, err := http.Get(server.URL + "/healthz"); err == nil {
			return server, response.Body.Close()
		}
	}
	server.Kill()
	return nil, fmt.Errorf("server did not answer on port %s within %s", port, startTimeout)
}

// Kill ends the process at once, as a power cut would.
func (s *Server) Kill() {
	_ = s.command.Process.Kill()
	_ = s.command.Wait()
}

// ReadResidentKiB returns the process's resident memory.
func (s *Server) ReadResidentKiB(ctx context.Context) (int, error) {
	output, err := exec.CommandContext(ctx, "ps", "-o", "rss=", "-p", strconv.Itoa(s.command.Process.Pid)).Output()
	if err != nil {
		return 0, err
	}
	return strconv.Atoi(strings.TrimSpace(string(output)))
}

func findFreePort() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port), listener.Close()
}
