package reliability_test

import (
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/seed"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func runTool(t *testing.T, name string, arguments ...string) []byte {
	command := exec.CommandContext(t.Context(), name, arguments...)
	command.Stderr = t.Output()
	output, err := command.Output()
	require.NoError(t, err, name)
	return output
}

func signInAsFixtureOwner(server *testserver.Server) testserver.Client {
	client := server.NewAnonymousClient()
	tokens := testserver.Decode[contract.TokenPair](client.Post("/auth/login", testserver.JSON{"email": fixtureEmail, "password": seed.Password}))
	return client.WithHeader("Authorization", "Bearer "+tokens.AccessToken)
}

func readInvoice(client testserver.Client) (contract.Invoice, []byte) {
	path := "/invoices/" + testserver.Decode[contract.InvoiceList](client.Get("/invoices")).Items[0].ID.String()
	return testserver.Decode[contract.Invoice](client.Get(path)), client.Get(path + "/pdf").RequireSuccess().Body
}

// The two commands are those of docs/deployment.md.
func TestBackup_RestoresTheSameInvoiceAndPDF(t *testing.T) {
	server := testserver.Start(t)
	createStoredData(t, server)
	expectedInvoice, expectedPDF := readInvoice(signInAsFixtureOwner(server))
	dumpPath, restoredURL := filepath.Join(t.TempDir(), "zeemplan.dump"), testserver.CreateDatabase(t)

	runTool(t, "pg_dump", "--format=custom", "--file="+dumpPath, server.GetDatabaseURL())
	runTool(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname="+restoredURL, dumpPath)

	invoice, pdf := readInvoice(signInAsFixtureOwner(testserver.StartOnDatabase(t, restoredURL, nil)))
	assert.Equal(t, expectedInvoice, invoice)
	assert.Equal(t, expectedPDF, pdf)
}
