package account_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

const invitedEmail = "sem@example.com"

func buildUserPath(id uuid.UUID) string { return "/users/" + id.String() }

func inviteUser(company testserver.Company, overrides testserver.JSON) testserver.Response {
	return company.Admin.Post("/users", testserver.MergeJSON(testserver.JSON{"name": "Sem Bos", "email": invitedEmail, "role": "employee"}, overrides))
}

func deactivateUser(company testserver.Company, id uuid.UUID, successorID *uuid.UUID) testserver.Response {
	return company.Admin.Post(buildUserPath(id)+"/deactivate", contract.DeactivationInput{SuccessorID: successorID})
}

func TestInviteUser_CannotSignInBeforeAccepting(t *testing.T) {
	server := testserver.Start(t)

	user := testserver.Decode[contract.User](inviteUser(server.CreateCompany(), nil))

	assert.True(t, user.InvitationPending)
	server.PostLogin(invitedEmail, newPassword).RequireError(http.StatusUnauthorized, "invitation_pending")
}

func TestInviteUser_RejectsAConfirmedAddressOfAnyCompany(t *testing.T) {
	server := testserver.Start(t)
	email := server.CreateCompany().Seed.Employee.Email

	inviteUser(server.CreateCompany(), testserver.JSON{"email": email}).RequireFieldError("email", "email_in_use")
}

func TestInviteUser_RejectsAnAddressThatTheCompanyInvitedBefore(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	inviteUser(company, nil).RequireSuccess()

	inviteUser(company, nil).RequireFieldError("email", "email_in_use")
}

func TestResendInvitation_ReplacesTheEarlierLink(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	user := testserver.Decode[contract.User](inviteUser(company, nil))
	earlierPath := server.GetEmailedPath(invitedEmail)

	company.Admin.Post(buildUserPath(user.ID)+"/invitation", nil).RequireSuccess()

	assert.Equal(t, http.StatusGone, server.NewAnonymousClient().Get(earlierPath).Status)
	server.NewAnonymousClient().Get(server.GetEmailedPath(invitedEmail)).RequireSuccess()
}

func TestUpdateUser_MovesAPendingInvitationToTheCorrectedAddress(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	user := testserver.Decode[contract.User](inviteUser(company, nil))

	company.Admin.Patch(buildUserPath(user.ID), testserver.JSON{"email": "bos@example.com"}).RequireSuccess()

	assert.Equal(t, http.StatusGone, server.NewAnonymousClient().Get(server.GetEmailedPath(invitedEmail)).Status)
	server.NewAnonymousClient().Get(server.GetEmailedPath("bos@example.com")).RequireSuccess()
}

func TestUpdateUser_KeepsAConfirmedAddress(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	response := company.Admin.Patch(buildUserPath(company.Seed.Employee.ID), testserver.JSON{"email": invitedEmail})

	response.RequireError(http.StatusConflict, "invitation_closed")
}

func TestUpdateUser_StoresTheCapacityPerWeekday(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	minutes := []int{450, 0, 240, 480, 480, 120, 0}

	user := testserver.Decode[contract.User](company.Admin.Patch(buildUserPath(company.Seed.Employee.ID), testserver.JSON{"capacityMinutes": minutes}))

	assert.Equal(t, minutes, user.CapacityMinutes)
}

func TestLastAdmin_CannotBeDemoted(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	company.Admin.Patch(buildUserPath(company.Seed.Admin.ID), testserver.JSON{"role": "employee"}).RequireError(http.StatusConflict, "last_admin")
}

func TestLastAdmin_CannotBeDeactivatedWhileTheOtherIsOnlyInvited(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	inviteUser(company, testserver.JSON{"role": "admin"}).RequireSuccess()

	deactivateUser(company, company.Seed.Admin.ID, nil).RequireError(http.StatusConflict, "last_admin")
}

func TestLastAdmin_RemainsWhenTwoAdminsLeaveAtOnce(t *testing.T) {
	server := testserver.Start(t)
	for range 5 {
		company := server.CreateCompany()
		company.Admin.Patch(buildUserPath(company.Seed.Employee.ID), testserver.JSON{"role": "admin"}).RequireSuccess()
		statuses := make([]int, 2)

		var group sync.WaitGroup
		group.Go(func() { statuses[0] = deactivateUser(company, company.Seed.Admin.ID, nil).Status })
		group.Go(func() {
			statuses[1] = company.Employee.Patch(buildUserPath(company.Seed.Employee.ID), testserver.JSON{"role": "employee"}).Status
		})
		group.Wait()

		require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	}
}

func TestInviteUser_LeavesNoLinkInTheDatabaseOnceSent(t *testing.T) {
	server := testserver.Start(t)
	server.CreateCompany().Admin.Post("/users", testserver.JSON{"name": "Anna", "email": "anna@example.com", "role": "employee"}).RequireSuccess()

	require.Contains(t, server.GetEmailedPath("anna@example.com"), "token=")

	var storedBodies []string
	require.NoError(t, server.Database.WithContext(t.Context()).Table("outbox").Pluck("body", &storedBodies).Error)
	assert.Equal(t, []string{""}, storedBodies)
}
