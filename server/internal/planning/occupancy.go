package planning

import (
	"context"

	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// occupancyTables defines capacities, with a row for each employee on each day, and the counted
// assignments of the range.
const occupancyTables = `
	WITH days AS (
		SELECT CAST(@from AS date) + day_offset AS date
		FROM generate_series(0, CAST(@to AS date) - CAST(@from AS date)) AS day_offset
	), employees AS (
		SELECT id, name, active FROM users WHERE company_id = @company AND @isSelectedUser
	), absent_days AS (
		SELECT DISTINCT days.date, employees.id AS employee_id
		FROM absences
		JOIN days ON days.date BETWEEN absences.start_date AND absences.end_date
		JOIN employees ON absences.employee_id IS NULL OR absences.employee_id = employees.id
		WHERE absences.company_id = @company AND absences.end_date >= @from AND absences.start_date <= @to
	), capacities AS (
		SELECT days.date, employees.id AS employee_id, employees.name, employees.active, absent_days.date IS NOT NULL AS absent,
			CASE WHEN employees.active AND absent_days.date IS NULL THEN coalesce(weekly.minutes, 0) ELSE 0 END AS capacity_minutes
		FROM days
		CROSS JOIN employees
		LEFT JOIN employee_capacities AS weekly
			ON weekly.company_id = @company AND weekly.user_id = employees.id AND weekly.weekday = date_part('isodow', days.date)::integer
		LEFT JOIN absent_days ON absent_days.date = days.date AND absent_days.employee_id = employees.id
	), counted AS NOT MATERIALIZED (
		SELECT id, date, employee_id, minutes, done_at FROM assignments
		WHERE company_id = @company AND date BETWEEN @from AND @to AND status <> 'skipped' AND @isSelectedWork
	)`

const selectDayTotals = `
	SELECT * FROM days
	LEFT JOIN (SELECT date, sum(capacity_minutes) AS capacity_minutes FROM capacities GROUP BY date) capacity USING (date)
	LEFT JOIN (
		SELECT date, sum(minutes) AS planned_minutes, count(*) AS assignment_count, count(done_at) AS done_count
		FROM counted GROUP BY date
	) work USING (date)
	LEFT JOIN (
		SELECT date, sum(net_cents) AS net_cents
		FROM counted JOIN assignment_lines ON company_id = @company AND assignment_id = counted.id AND billable
		GROUP BY date
	) amounts USING (date)`

// joinEmployees lists a deactivated employee only on the days that hold their work.
const joinEmployees = `
	LEFT JOIN (
		SELECT date, json_agg(json_build_object(
			'employeeId', employee_id, 'employeeName', name, 'plannedMinutes', coalesce(minutes, 0),
			'capacityMinutes', capacity_minutes, 'absent', absent) ORDER BY name, employee_id) AS employees
		FROM capacities
		LEFT JOIN (SELECT date, employee_id, sum(minutes) AS minutes FROM counted GROUP BY 1, 2) work USING (date, employee_id)
		WHERE active OR minutes IS NOT NULL
		GROUP BY date
	) per_employee USING (date)`

// GetOccupancy returns the planned work and the capacity of each day in a range, in one statement.
func (s *Service) GetOccupancy(ctx context.Context, actor model.Actor, params contract.GetOccupancyParams) (contract.Occupancy, error) {
	selection := selectDayTotals
	if optional.GetOr(params.PerEmployee, false) {
		selection += joinEmployees
	}
	return s.findOccupancy(ctx, actor, selection, params)
}

// findOccupancy runs selection, a query over occupancyTables.
func (s *Service) findOccupancy(ctx context.Context, actor model.Actor, selection string, params contract.GetOccupancyParams) (contract.Occupancy, error) {
	if err := CheckDateRange("to", params.From, params.To); err != nil {
		return contract.Occupancy{}, err
	}
	// A cached plan misjudges a filter that a NULL parameter turns off, so the text differs instead.
	isSelectedUser, isSelectedWork := gorm.Expr("true"), gorm.Expr("true")
	if params.EmployeeID != nil {
		isSelectedUser, isSelectedWork = gorm.Expr("id = ?", *params.EmployeeID), gorm.Expr("employee_id = ?", *params.EmployeeID)
	}
	days, err := database.FindAll[contract.DayOccupancy](s.db.WithContext(ctx).Raw(occupancyTables+selection+" ORDER BY date", map[string]any{
		"company": actor.CompanyID, "from": database.InlineDate(params.From), "to": database.InlineDate(params.To),
		"isSelectedUser": isSelectedUser, "isSelectedWork": isSelectedWork,
	}))
	for index := range days {
		if days[index].Employees == nil {
			days[index].Employees = []contract.EmployeeOccupancy{}
		}
	}
	return contract.Occupancy{Days: days}, err
}
