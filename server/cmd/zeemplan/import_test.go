package main

import (
	"bytes"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestImportFile_ImportsForTheAdminsCompany(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	path := filepath.Join(t.TempDir(), "klanten.csv")
	require.NoError(t, os.WriteFile(path, []byte("Naam;Straat;Postcode;Plaats\nZo\xeb;Dijk 1;8321AA;Urk"), 0o600))
	var output bytes.Buffer

	err := importFile(t.Context(), server.Imports, []string{"--admin", company.Seed.Admin.Email, "--charset", "windows-1252", path}, &output)

	require.NoError(t, err)
	assert.Contains(t, output.String(), `"created": 1`)
	assert.Equal(t, "Zoë", testserver.Decode[contract.RelationList](company.Admin.Get("/relations")).Items[0].Name)
}

func TestImportFile_RefusesAnEmployeesAddress(t *testing.T) {
	server := testserver.Start(t)

	err := importFile(t.Context(), server.Imports, []string{"--admin", server.CreateCompany().Seed.Employee.Email, "klanten.csv"}, io.Discard)

	assert.ErrorContains(t, err, "active admin")
}

func TestImportFile_RefusesAnAddressThatIsOnlyInvited(t *testing.T) {
	server := testserver.Start(t)
	server.CreateCompany().Admin.Post("/users", testserver.JSON{"name": "Anna", "email": "anna@example.com", "role": "admin"}).RequireSuccess()

	err := importFile(t.Context(), server.Imports, []string{"--admin", "anna@example.com", "klanten.csv"}, io.Discard)

	assert.ErrorContains(t, err, "active admin")
}
