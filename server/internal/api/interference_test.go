package api_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/pdftext"
	"zeemplan/server/dev/testserver"
)

// The tests in this file compare whole responses and rows, so they also cover totals and files, in
// which no id shows.

func listReadOperations() []operation {
	return slices.DeleteFunc(listOperations("member", "admin"), func(candidate operation) bool { return candidate.method != http.MethodGet })
}

// summarizeResponse describes the content of a response. The bytes of a PDF or ZIP file vary
// between requests, so those are unpacked.
func summarizeResponse(t *testing.T, response testserver.Response) string {
	content := string(response.Body)
	switch http.DetectContentType(response.Body) {
	case "application/pdf":
		content = fmt.Sprint(pdftext.ExtractText(t, response.Body), strings.Count(content, "/Subtype /Image"))
	case "application/zip":
		content = hashZipEntries(t, response.Body)
	}
	return fmt.Sprintf("%d %s", response.Status, content)
}

func hashZipEntries(t *testing.T, content []byte) string {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	checksumsByName := map[string]uint32{}
	for _, entry := range archive.File {
		checksumsByName[entry.Name] = entry.CRC32
	}
	return fmt.Sprint(checksumsByName)
}

// readAllOperations returns a summary of the response to each read, by operation id.
func readAllOperations(t *testing.T, company testserver.Company, ids resourceIDs) map[string]string {
	summaries := map[string]string{}
	for _, operation := range listReadOperations() {
		summaries[operation.id] = summarizeResponse(t, operation.buildRequest(t, ids).omitOptionalQuery().send(company.Admin))
	}
	return summaries
}

// sendWrites creates resources and sends each operation with one of methods, in that order.
func sendWrites(t *testing.T, server *testserver.Server, company testserver.Company, methods ...string) {
	ids := createResources(server, company)
	for _, method := range methods {
		for _, operation := range listOperations("member", "admin") {
			if operation.method == method {
				operation.buildRequest(t, ids).send(company.Admin)
			}
		}
	}
}

func readCompanyRows(t *testing.T, server *testserver.Server, company testserver.Company) map[string][]testserver.JSON {
	rowsByTable := testserver.ReadRows(t, server.GetDatabaseURL())
	for table, rows := range rowsByTable {
		rowsByTable[table] = slices.DeleteFunc(rows, func(row testserver.JSON) bool {
			return row["company_id"] != company.Seed.ID.String() && row["id"] != company.Seed.ID.String()
		})
	}
	return rowsByTable
}

// Without this, a 404 or an unchanged response in the other tests would prove nothing.
func TestReadOperations_SucceedWithOwnIDs(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	ids := createResources(server, company)

	for _, operation := range listReadOperations() {
		response := operation.buildRequest(t, ids).send(company.Admin)

		assert.Equal(t, http.StatusOK, response.Status, "%s: %.200s", operation.id, response.Body)
	}
}

func TestReadOperations_DoNotChangeWithTheDataOfAnotherCompany(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	ids := createResources(server, company)
	// A query that forgets the company finds another's logo only when there is no own one.
	company.Admin.Delete("/company/logo").RequireSuccess()
	expectedSummaries := readAllOperations(t, company, ids)

	sendWrites(t, server, server.CreateCompany(), http.MethodPut, http.MethodPatch, http.MethodPost)

	assert.Equal(t, expectedSummaries, readAllOperations(t, company, ids))
}

func TestReadOperations_TreatAForeignQueryIDAsUnknown(t *testing.T) {
	server := testserver.Start(t)
	foreignIDs := createResources(server, server.CreateCompany())
	company := server.CreateCompany()
	ownIDs := createResources(server, company)

	for _, operation := range listReadOperations() {
		for _, idName := range operation.buildRequest(t, ownIDs).queryIDNames {
			sendWithID := func(id uuid.UUID) string {
				request := operation.buildRequest(t, ownIDs).omitOptionalQuery()
				request.query.Set(idName, id.String())
				return summarizeResponse(t, request.send(company.Admin))
			}

			assert.Equal(t, sendWithID(uuid.New()), sendWithID(foreignIDs[idName]), "%s with a foreign %s", operation.id, idName)
		}
	}
}

func TestWriteOperations_LeaveTheRowsOfAnotherCompany(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	sendWrites(t, server, company, http.MethodPut)
	expectedRows := readCompanyRows(t, server, company)

	sendWrites(t, server, server.CreateCompany(), http.MethodPut, http.MethodPatch, http.MethodPost, http.MethodDelete)

	assert.Equal(t, expectedRows, readCompanyRows(t, server, company))
}
