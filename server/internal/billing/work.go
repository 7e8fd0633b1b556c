package billing

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const maxLineCount = 5000

// workLine is a billable line of a finished assignment, with what the invoice defaults from.
type workLine struct {
	model.InvoiceLine
	GAccountPercent *int
	ParentClientID  *uuid.UUID
}

// checkAssignmentsDone verifies that every assignment is done and not invoiced. Pass a query with
// database.ForUpdate to keep it so; rows are locked in id order, which prevents deadlocks.
func checkAssignmentsDone(query *gorm.DB, actor model.Actor, ids []uuid.UUID) error {
	assignments, err := database.FindAll[model.Assignment](query.Select("id", "status").
		Where("company_id = ? AND id = ANY(?)", actor.CompanyID, database.UUIDArray(ids)).Order("id"))
	if err != nil {
		return err
	}
	if len(assignments) != len(ids) {
		return apperror.NotFound("assignment")
	}
	for _, assignment := range assignments {
		if assignment.Status == contract.AssignmentStatusInvoiced {
			return apperror.Conflict("already_invoiced", "assignment %s is already invoiced", assignment.ID)
		}
		if assignment.Status != contract.AssignmentStatusDone {
			return apperror.Conflict("not_done", "assignment %s must be done, got %s", assignment.ID, assignment.Status)
		}
	}
	return nil
}

// findWorkLines returns the billable lines of the assignments by customer, object and date.
func findWorkLines(tx *gorm.DB, assignmentIDs []uuid.UUID) ([]workLine, error) {
	lines, err := database.FindAll[workLine](tx.Table("assignment_lines").
		Select(`assignment_id, category_id, description, 1 AS qty, amount_cents AS unit_cents, price_includes_vat,
			vat_rate, vat_mode, g_account_percent, assignments.date AS work_date, relations.id AS customer_relation_id,
			relations.name AS customer_name, relations.parent_client_id, objects.label AS object_label,
			objects.address AS object_address`).
		Joins("JOIN assignments ON assignments.id = assignment_id").
		Joins("JOIN relations ON relations.id = assignments.relation_id").
		Joins("JOIN objects ON objects.id = assignments.object_id").
		Where("assignment_id = ANY(?) AND billable", database.UUIDArray(assignmentIDs)).
		Order("relations.search_text, relations.id, objects.id, assignments.date, assignment_id, position"))
	switch {
	case err != nil:
		return nil, err
	case len(lines) == 0:
		return nil, apperror.Invalid("assignmentIds", "nothing_to_invoice", "must have at least one billable line")
	case len(lines) > maxLineCount:
		return nil, apperror.Invalid("assignmentIds", "too_many_lines", "must give at most %d lines, got %d", maxLineCount, len(lines))
	}
	return lines, nil
}

// getCommonValue returns the value that all lines share, and false when they disagree.
func getCommonValue[T comparable](lines []workLine, getValue func(workLine) T) (T, bool) {
	value := getValue(lines[0])
	for _, line := range lines[1:] {
		if getValue(line) != value {
			return value, false
		}
	}
	return value, true
}

func getPayerID(line workLine) uuid.UUID {
	return optional.GetOr(line.ParentClientID, line.CustomerRelationID)
}
