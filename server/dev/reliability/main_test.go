// Package reliability_test checks what survives faults: a killed server, lost database
// connections, a failing mail server, a restore and an upgrade.
package reliability_test

import (
	"context"
	"log"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/process"
	"zeemplan/server/dev/testserver"
)

const (
	recoveryTimeout = 90 * time.Second
	pollInterval    = 20 * time.Millisecond
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "zeemplan-reliability")
	if err != nil {
		log.Fatal(err)
	}
	if binaryPath, err = process.BuildBinary(context.Background(), outputDirectory); err != nil {
		log.Fatal(err)
	}
	m.Run()
	_ = os.RemoveAll(outputDirectory)
}

func queryValues[T any](t *testing.T, server *testserver.Server, query string) []T {
	values := []T{}
	require.NoError(t, server.Database.WithContext(t.Context()).Raw(query).Scan(&values).Error)
	return values
}

func waitUntil(t *testing.T, server *testserver.Server, condition string) {
	t.Helper()
	require.Eventually(t, func() bool { return queryValues[bool](t, server, "SELECT "+condition)[0] }, recoveryTimeout, pollInterval, condition)
}
