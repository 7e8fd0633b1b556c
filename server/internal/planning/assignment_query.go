package planning

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const (
	defaultPageSize  = 1000
	maxRangeDayCount = 400

	routePositionColumn = "coalesce(objects.route_position, 2147483647)"
	routeOrderColumns   = "assignments.date, " + routePositionColumn + ", objects.address_sort_key, assignments.id"
)

type assignmentSortKey struct {
	Date           calendar.Date
	RoutePosition  int32
	AddressSortKey string
	ID             uuid.UUID
}

type assignmentRow struct {
	contract.Assignment
	RoutePosition  int32
	AddressSortKey string
}

// GetAssignment returns one assignment that the actor may see.
func (s *Service) GetAssignment(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Assignment, error) {
	assignment, err := database.FindOne[contract.Assignment](s.selectAssignments(ctx, actor).Where("assignments.id = ?", id), "assignment")
	if err != nil {
		return assignment, err
	}
	assignments, err := s.addAmountsToCollect(ctx, []contract.Assignment{assignment})
	return assignments[0], err
}

// ListAssignments returns one page of the assignments that the actor may see, in route order.
func (s *Service) ListAssignments(ctx context.Context, actor model.Actor, params contract.ListAssignmentsParams) (contract.AssignmentList, error) {
	if err := CheckDateRange("to", params.From, params.To); err != nil {
		return contract.AssignmentList{}, err
	}
	query := s.selectAssignments(ctx, actor).Where("assignments.date BETWEEN ? AND ?", params.From, params.To)
	if params.EmployeeID != nil {
		query = query.Where("assignments.employee_id = ?", *params.EmployeeID)
	}
	return findAssignmentPage(query, params.Cursor, params.Limit)
}

// CheckDateRange reports an invalid inclusive range as an error of endField.
func CheckDateRange(endField string, from, to calendar.Date) error {
	dayCount := to.DaysSince(from) + 1
	if dayCount < 1 {
		return apperror.Invalid(endField, "before_start", "must not precede the start date %s, got %s", from, to)
	}
	if dayCount > maxRangeDayCount {
		return apperror.Invalid(endField, "range_too_long", "must give a range of at most %d days, got %d", maxRangeDayCount, dayCount)
	}
	return nil
}

func findAssignmentPage(query *gorm.DB, cursor *string, limit *int) (contract.AssignmentList, error) {
	if cursor != nil {
		key, err := database.DecodeCursor[assignmentSortKey](*cursor)
		if err != nil {
			return contract.AssignmentList{}, err
		}
		query = query.Where("("+routeOrderColumns+") > (?, ?, ?, ?)", key.Date, key.RoutePosition, key.AddressSortKey, key.ID)
	}
	pageSize := optional.GetOr(limit, defaultPageSize)
	rows, err := database.ScanAll[assignmentRow](query.Order(routeOrderColumns).Limit(pageSize + 1))
	if err != nil {
		return contract.AssignmentList{}, err
	}
	rows, nextCursor, err := database.CutPage(rows, pageSize, func(row assignmentRow) assignmentSortKey {
		return assignmentSortKey{row.Date, row.RoutePosition, row.AddressSortKey, row.ID}
	})
	list := contract.AssignmentList{Items: make([]contract.Assignment, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		list.Items[index] = row.Assignment
	}
	return list, err
}

// selectAssignments is the one query behind every assignment response. For an employee it selects
// neither amounts nor invoices.
func (s *Service) selectAssignments(ctx context.Context, actor model.Actor) *gorm.DB {
	statusColumns := "CASE assignments.status WHEN 'invoiced' THEN 'done' ELSE assignments.status END AS status"
	lineColumns := `order_id AS "orderId", description, performed`
	if actor.IsAdmin() {
		statusColumns = "assignments.status, assignments.invoice_id"
		statusColumns += `, (SELECT json_agg(channel ORDER BY channel) FROM failed_announcements
			WHERE assignment_id = assignments.id AND announced_date >= '` + calendar.GetToday(s.clock).String() + `') AS failed_channels`
		lineColumns += `, waived, amount_cents AS "amountCents", net_cents AS "netCents"`
	}
	return filterVisibleAssignments(s.db.WithContext(ctx).Table("assignments"), actor).
		Select(`assignments.id, assignments.series_id, assignments.date, assignments.original_date, assignments.minutes,
			assignments.note, assignments.completion_note, assignments.skip_reason, assignments.done_at, assignments.updated_at,
			assignments.on_site_payment_method, assignments.employee_id, users.name AS employee_name,
			assignments.relation_id, relations.name AS relation_name, relations.phone,
			assignments.object_id, objects.label AS object_label, objects.address, objects.notes AS object_notes,
			` + routePositionColumn + ` AS route_position, objects.address_sort_key, ` + statusColumns + `,
			to_json(ARRAY(SELECT line FROM (
				SELECT ` + lineColumns + ` FROM assignment_lines WHERE assignment_id = assignments.id ORDER BY position) line)) AS lines`).
		Joins("JOIN objects ON objects.company_id = assignments.company_id AND objects.id = assignments.object_id").
		Joins("JOIN relations ON relations.company_id = assignments.company_id AND relations.id = assignments.relation_id").
		Joins("JOIN users ON users.id = assignments.employee_id")
}

// filterVisibleAssignments limits query to the actor's company and, for an employee, to their own work.
func filterVisibleAssignments(query *gorm.DB, actor model.Actor) *gorm.DB {
	query = query.Where("assignments.company_id = ?", actor.CompanyID)
	if actor.IsAdmin() {
		return query
	}
	return query.Where("assignments.employee_id = ?", actor.UserID)
}
