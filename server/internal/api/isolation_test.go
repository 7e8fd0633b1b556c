package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
)

func TestEveryOperation_DeclaresAnAccessRule(t *testing.T) {
	for _, operation := range listOperations() {
		assert.Contains(t, []string{"public", "member", "admin"}, operation.access, operation.id)
	}
}

func TestProtectedOperations_RejectARequestWithoutAToken(t *testing.T) {
	server := testserver.Start(t)
	ids := createResources(server, server.CreateCompany())

	for _, operation := range listOperations("member", "admin") {
		response := operation.buildRequest(t, ids).send(server.NewAnonymousClient())

		assert.Equal(t, http.StatusUnauthorized, response.Status, operation.id)
	}
}

func TestAdminOperations_RejectAnEmployee(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	ids := createResources(server, company)

	for _, operation := range listOperations("admin") {
		response := operation.buildRequest(t, ids).send(company.Employee)

		assert.Equal(t, http.StatusForbidden, response.Status, operation.id)
	}
}

func TestOperations_AnswerNotFoundForEachIDOfAnotherCompany(t *testing.T) {
	server := testserver.Start(t)
	foreignIDs := createResources(server, server.CreateCompany())
	company := server.CreateCompany()
	ownIDs := createResources(server, company)

	for _, operation := range listOperations("member", "admin") {
		for _, idName := range operation.buildRequest(t, foreignIDs).pathAndBodyIDNames {
			response := operation.buildRequest(t, ownIDs.replaceID(idName, foreignIDs)).send(company.Admin)

			assert.Equal(t, http.StatusNotFound, response.Status, "%s with a foreign %s: %s", operation.id, idName, response.Body)
		}
	}
}

func TestReadOperations_ReturnNothingOfAnotherCompany(t *testing.T) {
	server := testserver.Start(t)
	foreignIDs := createResources(server, server.CreateCompany())
	company := server.CreateCompany()

	for _, operation := range listOperations("member", "admin") {
		if operation.method != http.MethodGet {
			continue
		}
		request := operation.buildRequest(t, foreignIDs)
		responses := string(request.send(company.Admin).Body) + string(request.omitOptionalQuery().send(company.Admin).Body)

		for idName, id := range foreignIDs {
			assert.NotContains(t, responses, id.String(), "%s exposes a foreign %s", operation.id, idName)
		}
	}
}
