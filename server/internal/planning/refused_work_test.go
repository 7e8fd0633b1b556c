package planning_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const (
	deleteAssignmentsSQL   = "DELETE FROM assignments"
	reassignAssignmentsSQL = "UPDATE assignments SET employee_id = (SELECT id FROM users WHERE role = 'admin')"
)

// arrangeRemovedWork creates the employee's assignment and then runs statement on it.
func arrangeRemovedWork(t *testing.T, statement string) (testserver.Company, contract.Assignment) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	assignment := createOnSiteAssignment(company)
	require.Len(t, listOwnWork(company.Employee), 1)
	require.NoError(t, server.Database.WithContext(t.Context()).Exec(statement).Error)
	return company, assignment
}

func acceptRefusedWork(company testserver.Company, report contract.RefusedWork) testserver.Response {
	return company.Admin.Post("/refused-work/"+report.ID.String()+"/accept", nil)
}

func listRefusedWork(company testserver.Company) []contract.RefusedWork {
	return testserver.Decode[contract.RefusedWorkList](company.Admin.Get("/refused-work")).Items
}

func TestAcceptRefusedWork_LeavesBillableWorkOfTheReporter(t *testing.T) {
	for name, statement := range map[string]string{
		"deleted":              deleteAssignmentsSQL,
		"reassigned":           reassignAssignmentsSQL,
		"relation deactivated": "WITH deactivated AS (UPDATE relations SET active = false) " + deleteAssignmentsSQL,
		"orders archived":      "WITH archived AS (UPDATE orders SET archived = true) " + deleteAssignmentsSQL,
	} {
		t.Run(name, func(t *testing.T) {
			company, assignment := arrangeRemovedWork(t, statement)
			report := company.CreateRefusedWork(assignment, testserver.JSON{
				"unperformedOrderIds": []uuid.UUID{assignment.Lines[1].OrderID}, "onSitePaymentMethod": "cash", "completionNote": "Gate was open",
			})

			accepted := testserver.Decode[contract.Assignment](acceptRefusedWork(company, report))

			invoice := testserver.Decode[contract.Invoice](company.Admin.Post("/invoices", testserver.JSON{"assignmentIds": []uuid.UUID{accepted.ID}}))
			assert.Equal(t, int64(4840), invoice.TotalCents)
			assert.Equal(t, company.Seed.Employee.ID, accepted.EmployeeID)
			assert.Equal(t, new("Gate was open"), accepted.CompletionNote)
			assert.Equal(t, new(contract.OnSitePaymentMethodCash), accepted.OnSitePaymentMethod)
			assert.Empty(t, listRefusedWork(company))
		})
	}
}

func TestAcceptRefusedWork_KeepsTheReportedAmount(t *testing.T) {
	company, assignment := arrangeRemovedWork(t, deleteAssignmentsSQL)
	report := company.CreateRefusedWork(assignment, testserver.JSON{"onSitePaymentMethod": "cash", "onSitePaymentCents": 6000})

	acceptRefusedWork(company, report).RequireSuccess()

	draft := testserver.Decode[contract.Invoice](company.Admin.Post("/invoices", testserver.JSON{"assignmentIds": []uuid.UUID{assignment.ID}}))
	invoice := testserver.Decode[contract.Invoice](company.Admin.Post("/invoices/"+draft.ID.String()+"/issue", testserver.JSON{}))
	assert.Equal(t, int64(6000), invoice.PaidCents)
}

func TestAcceptRefusedWork_DoesNotDuplicateWorkThatAColleagueFinished(t *testing.T) {
	company, assignment := arrangeRemovedWork(t, reassignAssignmentsSQL)
	reportProgress(company.Admin, assignment, testserver.JSON{"status": "done"})

	accepted := testserver.Decode[contract.Assignment](acceptRefusedWork(company, company.CreateRefusedWork(assignment, nil)))

	assert.Equal(t, company.Seed.Admin.ID, accepted.EmployeeID)
	assert.Len(t, company.Admin.ListAssignments(testserver.DefaultToday, testserver.DefaultToday), 1)
}

func TestAcceptRefusedWork_RestoresWorkThatIsReportedTwiceOnce(t *testing.T) {
	company, assignment := arrangeRemovedWork(t, deleteAssignmentsSQL)
	acceptRefusedWork(company, company.CreateRefusedWork(assignment, nil)).RequireSuccess()

	acceptRefusedWork(company, company.CreateRefusedWork(assignment, nil)).RequireSuccess()

	assert.Len(t, company.Admin.ListAssignments(testserver.DefaultToday, testserver.DefaultToday), 1)
}

func TestAcceptRefusedWork_KeepsTheReportWhenTheRelationWasDeleted(t *testing.T) {
	company, assignment := arrangeRemovedWork(t, "DELETE FROM relations")
	report := company.CreateRefusedWork(assignment, nil)

	acceptRefusedWork(company, report).RequireError(http.StatusConflict, "orders_deleted")

	assert.Equal(t, contract.RefusedWorkAssignmentStateOrdersDeleted, listRefusedWork(company)[0].AssignmentState)
}

func TestReportRefusedWork_RefusesWorkThatWasNeverTheEmployees(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	assignment := company.CreateAssignment(company.CreateCustomer(nil, nil), testserver.JSON{"employeeId": company.Seed.Admin.ID})

	company.Employee.Post("/refused-work", testserver.BuildRefusedWorkBody(assignment, nil)).RequireError(http.StatusNotFound, "not_found")
}

func TestReportRefusedWork_KeepsOneReportPerAssignment(t *testing.T) {
	company, assignment := arrangeRemovedWork(t, deleteAssignmentsSQL)
	company.CreateRefusedWork(assignment, nil)

	company.CreateRefusedWork(assignment, nil)

	assert.Len(t, listRefusedWork(company), 1)
}

func TestDismissRefusedWork_RemovesTheReport(t *testing.T) {
	company, assignment := arrangeRemovedWork(t, deleteAssignmentsSQL)

	company.Admin.Delete("/refused-work/" + company.CreateRefusedWork(assignment, nil).ID.String()).RequireSuccess()

	assert.Empty(t, listRefusedWork(company))
}

func TestDeleteFormerAssignments_EndsReportingAfterAYear(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	assignment := company.CreateAssignment(company.CreateCustomer(nil, nil), nil)
	require.NoError(t, server.Database.WithContext(t.Context()).Exec(deleteAssignmentsSQL).Error)
	server.SetToday("2028-01-09")

	require.NoError(t, server.RunJob(t.Context(), "delete-former-assignments"))

	company.Employee.Post("/refused-work", testserver.BuildRefusedWorkBody(assignment, nil)).RequireError(http.StatusNotFound, "not_found")
}
