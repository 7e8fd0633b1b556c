package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
)

func TestSocket_ReportsAnImport(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	connection := openReadySocket(t, server.URL, company.Admin.IssueAccessToken())

	company.Admin.SendFile(http.MethodPost, "/imports", "klanten.csv", []byte("Naam;Straat;Postcode;Plaats\nA;Dijk 1;8321AA;Urk")).RequireSuccess()

	assert.Contains(t, readResourcesUntil(t, connection, "imports"), "imports")
}
