package seed

import (
	"context"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// seedAbsences leaves the work in place, so that next week has a day over capacity.
func (s *demoSeeder) seedAbsences(ctx context.Context) error {
	nextMonday := s.today.StartOfWeek().AddDays(7)
	getDate := func(weekOffset, weekday int) calendar.Date { return nextMonday.AddDays(weekOffset*7 + weekday - 1) }
	for _, absence := range []contract.AbsenceInput{
		{EmployeeID: &s.employeeIDs[1], StartDate: getDate(0, 2), EndDate: getDate(0, 2), Reason: new("Cursus hoogwerker")},
		{EmployeeID: &s.employeeIDs[2], StartDate: getDate(5, 1), EndDate: getDate(6, 7), Reason: new("Vakantie")},
		{StartDate: getDate(14, 1), EndDate: getDate(14, 7), Reason: new("Bedrijfssluiting")},
	} {
		if _, err := s.Planning.CreateAbsence(ctx, s.actor, absence); err != nil {
			return err
		}
	}
	return nil
}
