package planning_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

// The working days of the week after testserver.DefaultToday.
const (
	monday    = "2027-01-11"
	tuesday   = "2027-01-12"
	wednesday = "2027-01-13"
	thursday  = "2027-01-14"
	friday    = "2027-01-15"
	saturday  = "2027-01-16"

	workdayMinutes = 480
)

// planningFixture is a company whose two users each work workdayMinutes from Monday to Friday.
type planningFixture struct {
	testserver.Company
	server        *testserver.Server
	customerCount int
}

func startPlanningFixture(t *testing.T) *planningFixture {
	server := testserver.Start(t)
	return &planningFixture{Company: server.CreateCompany(), server: server}
}

// planVisit creates the employee's assignment for a new customer, at the next house of one street.
func (f *planningFixture) planVisit(date string, minutes int) contract.Assignment {
	f.customerCount++
	address := fmt.Sprintf("Kerkstraat %d", f.customerCount)
	customer := f.CreateCustomer(testserver.JSON{"name": address, "street": address}, nil)
	return f.CreateAssignment(customer, testserver.JSON{"startDate": date, "minutes": minutes})
}

func (f *planningFixture) setStatus(assignment contract.Assignment, status string) {
	f.Admin.Patch("/assignments/"+assignment.ID.String(), testserver.JSON{"status": status}).RequireSuccess()
}

func (f *planningFixture) reloadAssignment(assignment contract.Assignment) contract.Assignment {
	return testserver.Decode[contract.Assignment](f.Admin.Get("/assignments/" + assignment.ID.String()))
}

func (f *planningFixture) getDayOccupancy(date, extraQuery string) contract.DayOccupancy {
	return testserver.Decode[contract.Occupancy](f.Admin.Get("/occupancy?from=" + date + "&to=" + date + extraQuery)).Days[0]
}

func (f *planningFixture) createAbsence(body testserver.JSON) contract.Absence {
	return testserver.Decode[contract.Absence](f.Admin.Post("/absences", body))
}

func collectAssignmentIDs(assignments ...contract.Assignment) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, assignment := range assignments {
		ids = append(ids, assignment.ID)
	}
	return ids
}
