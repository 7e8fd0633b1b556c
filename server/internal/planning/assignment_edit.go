package planning

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// hasPlanningFields reports whether patch holds a field that only an admin may change.
func hasPlanningFields(patch contract.AssignmentPatch) bool {
	return patch.Note.IsSpecified() || hasBillingRelevantFields(patch)
}

func hasBillingRelevantFields(patch contract.AssignmentPatch) bool {
	return patch.Date != nil || patch.EmployeeID != nil || patch.Minutes != nil || patch.OrderIds != nil
}

// applyPlanningFields applies a "this occurrence only" edit. A changed value detaches the
// occurrence from later series edits.
func applyPlanningFields(tx *gorm.DB, actor model.Actor, assignment *model.Assignment, patch contract.AssignmentPatch) error {
	if patch.Note.IsSpecified() {
		note := optional.TrimText(new(patch.Note.GetOrEmpty()))
		if optional.GetOr(note, "") != optional.GetOr(assignment.Note, "") {
			assignment.Note, assignment.EditedIndividually = note, true
		}
	}
	if !hasBillingRelevantFields(patch) {
		return nil
	}
	if err := checkNotInvoiced(*assignment); err != nil {
		return err
	}
	if patch.Minutes != nil && *patch.Minutes != assignment.Minutes {
		assignment.Minutes, assignment.EditedIndividually = *patch.Minutes, true
	}
	if patch.EmployeeID != nil && *patch.EmployeeID != assignment.EmployeeID {
		if err := checkEmployee(tx, actor, *patch.EmployeeID); err != nil {
			return err
		}
		assignment.EmployeeID, assignment.EditedIndividually = *patch.EmployeeID, true
	}
	if err := applyDate(assignment, patch); err != nil {
		return err
	}
	if patch.OrderIds == nil {
		return nil
	}
	return applyOrders(tx, actor, assignment, *patch.OrderIds)
}

func applyDate(assignment *model.Assignment, patch contract.AssignmentPatch) error {
	if patch.Date == nil {
		return nil
	}
	if assignment.Status == contract.AssignmentStatusSkipped && patch.Status == nil {
		assignment.Status, assignment.SkipReason, assignment.ReplanDismissed = contract.AssignmentStatusPlanned, nil, false
	}
	if *patch.Date == assignment.Date {
		return nil
	}
	if err := checkNotFinished(*assignment); err != nil {
		return err
	}
	assignment.Date, assignment.EditedIndividually = *patch.Date, true
	assignment.NotifyOnChange = optional.GetOr(patch.NotifyCustomer, true)
	return nil
}

func applyOrders(tx *gorm.DB, actor model.Actor, assignment *model.Assignment, orderIDs []uuid.UUID) error {
	var currentIDs []uuid.UUID
	err := tx.Table("assignment_lines").Where("assignment_id = ?", assignment.ID).Order("position").Pluck("order_id", &currentIDs).Error
	if err != nil || slices.Equal(currentIDs, orderIDs) {
		return err
	}
	// An existing line may stay although its order is archived.
	addedIDs := slices.DeleteFunc(slices.Clone(orderIDs), func(id uuid.UUID) bool { return slices.Contains(currentIDs, id) })
	if err := checkOrders(tx, actor, assignment.ObjectID, addedIDs); err != nil {
		return err
	}
	assignment.EditedIndividually = true
	return replaceLines(tx, []uuid.UUID{assignment.ID}, orderIDs)
}
