package events_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/events"
)

const readTimeout = 30 * time.Second

func openSocket(t *testing.T, serverURL, accessToken string) *websocket.Conn {
	t.Helper()
	// Browsers send this header, which activates the gzip middleware.
	header := http.Header{"Accept-Encoding": {"gzip"}}
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(serverURL, "http", "ws", 1)+"/events", header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	require.NoError(t, connection.WriteJSON(testserver.JSON{"accessToken": accessToken}))
	return connection
}

func openReadySocket(t *testing.T, serverURL, accessToken string) *websocket.Conn {
	t.Helper()
	connection := openSocket(t, serverURL, accessToken)
	require.Equal(t, "ready", readEvent(t, connection).Type)
	return connection
}

func readEvent(t *testing.T, connection *websocket.Conn) events.Event {
	t.Helper()
	var event events.Event
	require.NoError(t, connection.ReadJSON(&event))
	return event
}

// readResourcesUntil returns the resources of every event up to the first that names resource.
func readResourcesUntil(t *testing.T, connection *websocket.Conn, resource string) []string {
	t.Helper()
	var resources []string
	for !slices.Contains(resources, resource) {
		resources = append(resources, readEvent(t, connection).Resources...)
	}
	return resources
}

func readCloseCode(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	for {
		if _, _, err := connection.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(t, err, &closeError)
			return closeError.Code
		}
	}
}

func executeSQL(t *testing.T, server *testserver.Server, statement string, arguments ...any) {
	t.Helper()
	require.NoError(t, server.Database.WithContext(t.Context()).Exec(statement, arguments...).Error)
}

func TestSocket_TellsAnAdminOnAnotherInstanceAboutDone(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	assignment := company.CreateAssignment(company.CreateCustomer(nil, nil), nil)
	connection := openReadySocket(t, server.StartSecondInstance().URL, company.Admin.IssueAccessToken())

	company.Employee.Patch("/assignments/"+assignment.ID.String(), testserver.JSON{"status": "done"}).RequireSuccess()

	assert.Contains(t, readEvent(t, connection).Resources, "assignments")
}

func TestSocket_TellsThePreviousEmployeeAboutAReassignment(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	company.CreateAssignment(company.CreateCustomer(nil, nil), nil)
	connection := openReadySocket(t, server.StartSecondInstance().URL, company.Employee.IssueAccessToken())

	executeSQL(t, server, "UPDATE assignments SET employee_id = ?", company.Seed.Admin.ID)

	assert.Equal(t, events.Event{Type: "changed", Resources: []string{"assignments"}}, readEvent(t, connection))
}

func TestSocket_TellsAnEmployeeNothingOfAColleaguesWorkOrItsInvoice(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	customer := company.CreateCustomer(nil, nil)
	connection := openReadySocket(t, server.StartSecondInstance().URL, company.Employee.IssueAccessToken())

	assignment := company.CreateAssignment(customer, testserver.JSON{"employeeId": company.Seed.Admin.ID})
	company.Admin.Patch("/assignments/"+assignment.ID.String(), testserver.JSON{"status": "done"}).RequireSuccess()
	company.Admin.Post("/invoices", testserver.JSON{"assignmentIds": []any{assignment.ID}}).RequireSuccess()
	company.Admin.Patch("/company", testserver.JSON{"name": "Last write"}).RequireSuccess()

	assert.Equal(t, []string{"company"}, readResourcesUntil(t, connection, "company"))
}

func TestSocket_TellsNothingOfAnotherCompany(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	connection := openReadySocket(t, server.StartSecondInstance().URL, company.Admin.IssueAccessToken())

	server.CreateCompany().CreateRelation(nil)
	company.Admin.Patch("/company", testserver.JSON{"name": "Last write"}).RequireSuccess()

	assert.Equal(t, []string{"company"}, readResourcesUntil(t, connection, "company"))
}

func TestSocket_TellsNothingOfAnotherCompanysWorkInvoicesOrOverdueCount(t *testing.T) {
	server := testserver.Start(t)
	company, otherCompany := server.CreateCompany(), server.CreateCompany()
	connection := openReadySocket(t, server.StartSecondInstance().URL, company.Admin.IssueAccessToken())

	customer := otherCompany.CreateCustomer(nil, nil)
	otherCompany.CreateAssignment(customer, testserver.JSON{"startDate": "2027-01-07"})
	otherCompany.CreateIssuedInvoice(customer, 1)
	require.NoError(t, server.RunJob(t.Context(), "count-overdue-assignments"))
	company.Admin.Patch("/company", testserver.JSON{"name": "Last write"}).RequireSuccess()

	assert.Equal(t, events.Event{Type: "changed", Resources: []string{"company"}}, readEvent(t, connection))
}

func TestSocket_ReportsADeliveryStatus(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	draft := company.CreateDraft(company.CreateCustomer(nil, nil), 1)
	company.Admin.Post("/invoices/"+draft.ID.String()+"/send", testserver.JSON{}).RequireSuccess()
	server.DeliverMessages()
	connection := openReadySocket(t, server.StartSecondInstance().URL, company.Admin.IssueAccessToken())

	executeSQL(t, server, "UPDATE outbox SET status = 'failed'")

	assert.Contains(t, readEvent(t, connection).Resources, "invoices")
}

func TestSocket_ReceivesTheOverdueCount(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	company.CreateAssignment(company.CreateCustomer(nil, nil), testserver.JSON{"startDate": "2027-01-07"})
	connection := openReadySocket(t, server.StartSecondInstance().URL, company.Admin.IssueAccessToken())

	require.NoError(t, server.RunJob(t.Context(), "count-overdue-assignments"))

	assert.Equal(t, 1, readEvent(t, connection).OverdueCount)
}

func TestSocket_RefusesAnInvalidToken(t *testing.T) {
	connection := openSocket(t, testserver.Start(t).URL, "not-a-token")

	assert.Equal(t, events.CloseUnauthorized, readCloseCode(t, connection))
}

func TestSocket_ClosesWhenAccessIsRevoked(t *testing.T) {
	for name, statement := range map[string]string{
		"session deleted":  "DELETE FROM sessions WHERE user_id = ?",
		"user deactivated": "UPDATE users SET active = false WHERE id = ?",
		"role changed":     "UPDATE users SET role = 'employee' WHERE id = ?",
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t)
			company := server.CreateCompany()
			connection := openReadySocket(t, server.URL, company.Admin.IssueAccessToken())

			executeSQL(t, server, statement, company.Seed.Admin.ID)

			assert.Equal(t, events.CloseUnauthorized, readCloseCode(t, connection))
		})
	}
}

func TestSocket_ClosesOnShutdown(t *testing.T) {
	server := testserver.Start(t)
	hub := events.NewHub(server.Database, server.Accounts.Authenticate)
	ctx, stopHub := context.WithCancel(t.Context())
	go hub.Run(ctx)
	hubServer := httptest.NewServer(hub)
	defer hubServer.Close()
	connection := openReadySocket(t, hubServer.URL, server.CreateCompany().Admin.IssueAccessToken())

	stopHub()

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, connection))
}
