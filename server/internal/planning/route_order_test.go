package planning_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/testserver"
)

// routeFixture has customers A to E, in address order, who are visited every Monday.
type routeFixture struct {
	testserver.Company
	objectIDs map[rune]uuid.UUID
}

func createRouteFixture(server *testserver.Server) routeFixture {
	fixture := routeFixture{Company: server.CreateCompany(), objectIDs: map[rune]uuid.UUID{}}
	for index, houseNumber := range []string{"2", "9", "10", "11", "100"} {
		name := rune("ABCDE"[index])
		customer := fixture.CreateCustomer(testserver.JSON{"name": string(name), "street": "Kerkstraat " + houseNumber}, nil)
		fixture.CreateSeries(customer, testserver.JSON{"startDate": monday, "endDate": "2027-01-18", "recurrence": "week", "weekday": 1})
		fixture.objectIDs[name] = customer.Object.ID
	}
	return fixture
}

func (f routeFixture) reorderRoute(names string) {
	var objectIDs []uuid.UUID
	for _, name := range names {
		objectIDs = append(objectIDs, f.objectIDs[name])
	}
	f.Admin.Post("/route-order", testserver.JSON{"objectIds": objectIDs}).RequireSuccess()
}

func (f routeFixture) getRoute(date string) string {
	var names strings.Builder
	for _, assignment := range f.Employee.ListAssignments(date, date) {
		names.WriteString(assignment.RelationName)
	}
	return names.String()
}

func TestReorderRoute_CarriesOverToLaterVisits(t *testing.T) {
	server := testserver.Start(t)
	for _, testCase := range []struct {
		name          string
		reorders      []string
		expectedRoute string
	}{
		{"address order without a reorder", nil, "ABCDE"},
		{"reordered objects come first", []string{"DB"}, "DBACE"},
		{"a second reorder replaces the first", []string{"ABCDE", "EDCBA"}, "EDCBA"},
		{"a new object joins before its neighbour", []string{"ABC", "EB"}, "AEBCD"},
		{"a new object joins after its neighbour", []string{"ABC", "AE"}, "AEBCD"},
		{"only the moved object changes position", []string{"ABCDE", "CEA"}, "BCDEA"},
	} {
		fixture := createRouteFixture(server)
		for _, names := range testCase.reorders {
			fixture.reorderRoute(names)
		}

		assert.Equal(t, testCase.expectedRoute, fixture.getRoute("2027-01-18"), testCase.name)
	}
}
