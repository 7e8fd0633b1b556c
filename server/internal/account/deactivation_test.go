package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/seed"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func getOpenWork(company testserver.Company, login seed.Login) contract.OpenWork {
	return testserver.Decode[contract.OpenWork](company.Admin.Get(buildUserPath(login.ID) + "/open-work"))
}

func TestDeactivateUser_RequiresASuccessorForOpenWork(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateAssignment(company.CreateCustomer(nil, nil), nil)

	deactivateUser(company, company.Seed.Employee.ID, nil).RequireFieldError("successorId", "required")
}

func TestDeactivateUser_RejectsTheUserAsSuccessor(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	deactivateUser(company, company.Seed.Employee.ID, &company.Seed.Employee.ID).RequireFieldError("successorId", "invalid_successor")
}

func TestDeactivateUser_ReassignsOverdueWorkFutureWorkAndSeries(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateSeries(company.CreateCustomer(nil, nil),
		testserver.JSON{"recurrence": "week", "interval": 1, "weekday": 2, "startDate": "2027-01-05", "endDate": "2027-01-19"})

	deactivateUser(company, company.Seed.Employee.ID, &company.Seed.Admin.ID).RequireSuccess()

	assert.Equal(t, contract.OpenWork{AssignmentCount: 3, SeriesCount: 1}, getOpenWork(company, company.Seed.Admin))
}

func TestDeactivateUser_LeavesFinishedWorkWithTheUser(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateDoneAssignments(company.CreateCustomer(nil, nil), 1)

	deactivateUser(company, company.Seed.Employee.ID, &company.Seed.Admin.ID).RequireSuccess()

	assignment := company.Admin.ListAssignments(testserver.DefaultToday, testserver.DefaultToday)[0]
	assert.Equal(t, company.Seed.Employee.ID, assignment.EmployeeID)
}

func TestDeactivateUser_RefusesSignIn(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()

	deactivateUser(company, company.Seed.Employee.ID, nil).RequireSuccess()

	server.PostLogin(company.Seed.Employee.Email, seed.Password).RequireError(http.StatusUnauthorized, "account_deactivated")
}

func TestReactivateUser_AllowsSignInButRevivesNoSession(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	phone := signIn(server, company.Seed.Employee)
	deactivateUser(company, company.Seed.Employee.ID, nil).RequireSuccess()

	company.Admin.Post(buildUserPath(company.Seed.Employee.ID)+"/reactivate", nil).RequireSuccess()

	phone.Get("/me").RequireError(http.StatusUnauthorized, "invalid_token")
	signIn(server, company.Seed.Employee).Get("/me").RequireSuccess()
}
