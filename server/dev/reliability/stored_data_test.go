package reliability_test

import (
	"flag"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/pdftext"
	"zeemplan/server/dev/seed"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const fixtureEmail = "owner@fixture.example"

var (
	shouldUpdate = flag.Bool("update", false, "write a dump of today's schema to testdata")
	// Comments name the host's versions, and older psql clients lack the meta-commands.
	dumpNoisePattern = regexp.MustCompile(`(?m)^(--|\\(un)?restrict |SET transaction_timeout).*\n|^\n`)
)

func runTool(t *testing.T, name string, arguments ...string) []byte {
	command := exec.CommandContext(t.Context(), name, arguments...)
	command.Stderr = t.Output()
	output, err := command.Output()
	require.NoError(t, err, name)
	return output
}

// createStoredData gives a company a weekly series and a sent, partly paid invoice of 14520 cents.
func createStoredData(t *testing.T, server *testserver.Server) {
	company := server.CreateCompany()
	_, err := seed.CreateUser(t.Context(), server.App, company.Seed.ID, contract.RoleAdmin, "Noor Smit", fixtureEmail)
	require.NoError(t, err)
	customer := company.CreateCustomer(testserver.JSON{"name": "Café De Zon"}, nil)
	company.CreateSeries(customer, testserver.JSON{"recurrence": "week", "interval": 4, "startDate": "2027-02-02"})
	invoice := company.CreateDraft(customer, 3)
	company.Admin.Post("/invoices/"+invoice.ID.String()+"/send", testserver.JSON{}).RequireSuccess()
	company.Admin.Post("/payments", testserver.JSON{"invoiceId": invoice.ID, "amountCents": 10000}).RequireSuccess()
	server.DeliverMessages()
	require.NoError(t, server.Database.WithContext(t.Context()).Exec("DELETE FROM sessions").Error)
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

func TestReleasedSchemas_OpenWhole(t *testing.T) {
	if *shouldUpdate {
		writeSchemaFixture(t)
	}
	fixturePaths, err := filepath.Glob("testdata/schema-*.sql")
	require.NoError(t, err)
	require.NotEmpty(t, fixturePaths)

	for _, fixturePath := range fixturePaths {
		databaseURL := testserver.CreateDatabase(t)
		runTool(t, "psql", "--quiet", "--set=ON_ERROR_STOP=1", "--file="+fixturePath, databaseURL)

		client := signInAsFixtureOwner(testserver.StartOnDatabase(t, databaseURL, nil))

		invoice, pdf := readInvoice(client)
		assert.Equal(t, []int64{14520, 10000}, []int64{invoice.TotalCents, invoice.PaidCents}, fixturePath)
		assert.Contains(t, pdftext.ExtractText(t, pdf), "Café De Zon", fixturePath)
		assert.Len(t, client.ListAssignments("2027-02-01", "2028-01-31"), 13, fixturePath)
	}
}

func writeSchemaFixture(t *testing.T) {
	server := testserver.StartOnDatabase(t, testserver.CreateDatabase(t), nil)
	createStoredData(t, server)
	version := queryValues[int](t, server, "SELECT max(version_id) FROM goose_db_version")[0]
	dump := runTool(t, "pg_dump", "--no-owner", "--no-privileges", server.GetDatabaseURL())
	require.NoError(t, os.MkdirAll("testdata", 0o750))
	require.NoError(t, os.WriteFile(fmt.Sprintf("testdata/schema-%d.sql", version), dumpNoisePattern.ReplaceAll(dump, nil), 0o600))
}
