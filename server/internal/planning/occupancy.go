package planning

import (
	"context"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// employeeDaysQuery defines days, and employee_days with a row for each active employee on each
// day. A deactivated employee has a row only on the days that hold their work.
const employeeDaysQuery = `
	WITH days AS (
		SELECT CAST(@from AS date) + day_offset AS date
		FROM generate_series(0, CAST(@to AS date) - CAST(@from AS date)) AS day_offset
	), employees AS (
		SELECT id, name, active FROM users
		WHERE company_id = @company AND (CAST(@employee AS uuid) IS NULL OR id = @employee)
	), absent_days AS (
		SELECT DISTINCT days.date, employees.id AS employee_id
		FROM absences
		JOIN days ON days.date BETWEEN absences.start_date AND absences.end_date
		JOIN employees ON absences.employee_id IS NULL OR absences.employee_id = employees.id
		WHERE absences.company_id = @company AND absences.end_date >= @from AND absences.start_date <= @to
	), counted AS NOT MATERIALIZED (
		SELECT id, date, employee_id, minutes, done_at FROM assignments
		WHERE company_id = @company AND date BETWEEN @from AND @to AND status <> 'skipped'
			AND (CAST(@employee AS uuid) IS NULL OR employee_id = @employee)
	), work AS (
		SELECT date, employee_id, sum(minutes) AS minutes, count(*) AS assignment_count, count(done_at) AS done_count
		FROM counted GROUP BY date, employee_id
	), amounts AS (
		SELECT date, sum(net_cents) AS net_cents
		FROM counted JOIN assignment_lines ON company_id = @company AND assignment_id = counted.id AND billable
		GROUP BY date
	), employee_days AS (
		SELECT days.date, employees.id, employees.name, work.assignment_count, work.done_count,
			coalesce(work.minutes, 0) AS planned_minutes,
			absent_days.date IS NOT NULL AS absent,
			CASE WHEN employees.active AND absent_days.date IS NULL THEN coalesce(capacities.minutes, 0) ELSE 0 END AS capacity_minutes
		FROM days
		CROSS JOIN employees
		LEFT JOIN employee_capacities AS capacities
			ON capacities.company_id = @company AND capacities.user_id = employees.id AND capacities.weekday = extract(isodow FROM days.date)
		LEFT JOIN absent_days ON absent_days.date = days.date AND absent_days.employee_id = employees.id
		LEFT JOIN work ON work.date = days.date AND work.employee_id = employees.id
		WHERE employees.active OR work.date IS NOT NULL
	)`

const employeesColumn = `coalesce(json_agg(json_build_object(
	'employeeId', id, 'employeeName', name, 'plannedMinutes', planned_minutes, 'capacityMinutes', capacity_minutes, 'absent', absent
) ORDER BY name, id) FILTER (WHERE id IS NOT NULL), '[]')`

// GetOccupancy returns the planned work and the capacity of each day in a range, in one statement.
func (s *Service) GetOccupancy(ctx context.Context, actor model.Actor, params contract.GetOccupancyParams) (contract.Occupancy, error) {
	if err := CheckDateRange("to", params.From, params.To); err != nil {
		return contract.Occupancy{}, err
	}
	employees := "'[]'"
	if optional.GetOr(params.PerEmployee, false) {
		employees = employeesColumn
	}
	days, err := database.FindAll[contract.DayOccupancy](s.db.WithContext(ctx).Raw(employeeDaysQuery+`
		SELECT date, coalesce(sum(planned_minutes), 0) AS planned_minutes, coalesce(sum(capacity_minutes), 0) AS capacity_minutes,
			coalesce(sum(assignment_count), 0) AS assignment_count, coalesce(sum(done_count), 0) AS done_count,
			coalesce(max(net_cents), 0) AS net_cents, `+employees+` AS employees
		FROM days LEFT JOIN employee_days USING (date) LEFT JOIN amounts USING (date)
		GROUP BY date ORDER BY date`,
		map[string]any{"company": actor.CompanyID, "from": params.From, "to": params.To, "employee": params.EmployeeID}))
	return contract.Occupancy{Days: days}, err
}
