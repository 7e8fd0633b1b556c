package reliability_test

import (
	"flag"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/pdftext"
	"zeemplan/server/dev/seed"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
)

var (
	shouldUpdate = flag.Bool("update", false, "write a dump of today's schema to testdata")
	// Comments name the host's versions, and older psql clients lack the meta-commands.
	dumpNoisePattern = regexp.MustCompile(`(?m)^(--|\\(un)?restrict |SET transaction_timeout).*\n|^\n`)
)

// readPathsByTable holds the routes that read a row of a table; {} stands for its id.
var readPathsByTable = map[string][]string{
	"absences":        {"/absences/{}"},
	"assignments":     {"/assignments/{}"},
	"import_jobs":     {"/imports/{}", "/imports/{}/rejected-rows"},
	"invoice_batches": {"/invoice-batches/{}", "/invoice-batches/{}/pdf"},
	"invoices":        {"/invoices/{}", "/invoices/{}/pdf", "/invoices/{}/email"},
	"objects":         {"/objects/{}", "/objects/{}/visits"},
	"payments":        {"/payments/{}"},
	"relations":       {"/relations/{}", "/relations/{}/summary"},
	"series":          {"/series/{}"},
	"users":           {"/users/{}"},

	"announcements":     {"/announcements"},
	"categories":        {"/categories"},
	"company_logos":     {"/company", "/company/logo"},
	"ledger_codes":      {"/accounting/journal?from=2027-01-01&to=2027-12-31", "/accounting/archive?from=2027-01-01&to=2027-12-31"},
	"message_templates": {"/message-settings", "/payment-reminder-template"},
	"refused_work":      {"/refused-work"},
}

// runOnEachRelease runs test on a restored, unmigrated database of each released schema.
func runOnEachRelease(t *testing.T, test func(t *testing.T, databaseURL string)) {
	fixturePaths, err := filepath.Glob("testdata/schema-*.sql")
	require.NoError(t, err)
	require.NotEmpty(t, fixturePaths)
	for _, fixturePath := range fixturePaths {
		t.Run(filepath.Base(fixturePath), func(t *testing.T) {
			databaseURL := testserver.CreateDatabase(t)
			runTool(t, "psql", "--quiet", "--set=ON_ERROR_STOP=1", "--file="+fixturePath, databaseURL)
			test(t, databaseURL)
		})
	}
}

func migrateDatabase(t *testing.T, databaseURL string) {
	db, err := database.Open(databaseURL, calendar.SystemClock{})
	require.NoError(t, err)
	require.NoError(t, db.Migrate(t.Context()))
	require.NoError(t, db.Close())
}

func dumpDatabase(t *testing.T, databaseURL string, options ...string) []byte {
	dump := runTool(t, "pg_dump", slices.Concat(options, []string{"--no-owner", "--no-privileges", databaseURL})...)
	return dumpNoisePattern.ReplaceAll(dump, nil)
}

func TestReleasedSchemas_OpenWhole(t *testing.T) {
	if *shouldUpdate {
		writeSchemaFixture(t)
	}
	runOnEachRelease(t, func(t *testing.T, databaseURL string) {
		client := signInAsFixtureOwner(testserver.StartOnDatabase(t, databaseURL, nil))

		invoice, pdf := readInvoice(client)
		assert.Equal(t, []int64{14520, 10000}, []int64{invoice.TotalCents, invoice.PaidCents})
		assert.Contains(t, pdftext.ExtractText(t, pdf), "Café De Zon")
		assert.Len(t, client.ListAssignments("2027-02-01", "2028-01-31"), 13)
	})
}

// This fails when a released migration is edited, since existing databases do not run it again.
func TestReleasedSchemas_MigrateToTheSchemaOfANewDatabase(t *testing.T) {
	newDatabaseURL := testserver.CreateDatabase(t)
	migrateDatabase(t, newDatabaseURL)
	expectedSchema := string(dumpDatabase(t, newDatabaseURL, "--schema-only"))

	runOnEachRelease(t, func(t *testing.T, databaseURL string) {
		migrateDatabase(t, databaseURL)

		assert.Equal(t, expectedSchema, string(dumpDatabase(t, databaseURL, "--schema-only")))
	})
}

func TestReleasedSchemas_KeepEveryValueWhenMigrated(t *testing.T) {
	runOnEachRelease(t, func(t *testing.T, databaseURL string) {
		releasedRows := testserver.ReadRows(t, databaseURL)

		migrateDatabase(t, databaseURL)

		migratedRows := testserver.ReadRows(t, databaseURL)
		for table, expectedRows := range releasedRows {
			require.NotEmpty(t, expectedRows, "fillEveryTable must store a row in %s", table)
			assert.Subset(t, selectColumns(migratedRows[table], expectedRows[0]), expectedRows, table)
		}
	})
}

// selectColumns returns rows without the columns that example lacks.
func selectColumns(rows []testserver.JSON, example testserver.JSON) []testserver.JSON {
	selected := make([]testserver.JSON, len(rows))
	for index, row := range rows {
		selected[index] = testserver.JSON{}
		for column := range example {
			selected[index][column] = row[column]
		}
	}
	return selected
}

// The client checks each response against openapi.yaml.
func TestReleasedSchemas_ServeEveryStoredResource(t *testing.T) {
	runOnEachRelease(t, func(t *testing.T, databaseURL string) {
		server, rowsByTable := testserver.StartOnDatabase(t, databaseURL, nil), testserver.ReadRows(t, databaseURL)
		adminsByCompanyID := map[any]testserver.Client{}
		for _, user := range rowsByTable["users"] {
			if user["role"] == "admin" {
				company := seed.Company{ID: uuid.MustParse(user["company_id"].(string))}
				adminsByCompanyID[user["company_id"]] = server.NewClient(company, seed.Login{ID: uuid.MustParse(user["id"].(string))})
			}
		}

		for table, paths := range readPathsByTable {
			for _, row := range rowsByTable[table] {
				for _, path := range paths {
					response := adminsByCompanyID[row["company_id"]].Get(strings.Replace(path, "{}", fmt.Sprint(row["id"]), 1))

					assert.Equal(t, http.StatusOK, response.Status, "%s: %.200s", path, response.Body)
				}
			}
		}
	})
}

func writeSchemaFixture(t *testing.T) {
	server := testserver.StartOnDatabase(t, testserver.CreateDatabase(t), nil)
	createStoredData(t, server)
	fillEveryTable(server)
	version := queryValues[int](t, server, "SELECT max(version_id) FROM goose_db_version")[0]
	require.NoError(t, os.MkdirAll("testdata", 0o750))
	require.NoError(t, os.WriteFile(fmt.Sprintf("testdata/schema-%d.sql", version), dumpDatabase(t, server.GetDatabaseURL()), 0o600))
}
