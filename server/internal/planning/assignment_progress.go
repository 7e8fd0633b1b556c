package planning

import (
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// applyProgress applies the fields that a cleaner reports: the status and the notes about it.
func (s *Service) applyProgress(tx *gorm.DB, assignment *model.Assignment, patch contract.AssignmentPatch) error {
	if patch.CompletionNote.IsSpecified() {
		assignment.CompletionNote = optional.TrimText(new(patch.CompletionNote.GetOrEmpty()))
	}
	if patch.Status != nil {
		if err := s.changeStatus(tx, assignment, contract.AssignmentStatus(*patch.Status), patch); err != nil {
			return err
		}
	}
	if patch.SkipReason.IsSpecified() && assignment.Status == contract.AssignmentStatusSkipped {
		assignment.SkipReason = optional.TrimText(new(patch.SkipReason.GetOrEmpty()))
	}
	return nil
}

func (s *Service) changeStatus(tx *gorm.DB, assignment *model.Assignment, status contract.AssignmentStatus, patch contract.AssignmentPatch) error {
	wasDone := assignment.DoneAt != nil
	switch {
	case status == assignment.Status, wasDone && status == contract.AssignmentStatusDone:
		// A repeated request changes nothing.
		return nil
	case assignment.Status == contract.AssignmentStatusInvoiced:
		return apperror.Conflict("already_invoiced", "assignment %s is invoiced and cannot become %s", assignment.ID, status)
	}

	assignment.Status, assignment.DoneAt, assignment.SkipReason, assignment.ReplanDismissed = status, nil, nil, false
	if status == contract.AssignmentStatusDone {
		now := s.clock.Now()
		doneAt := optional.GetOr(patch.DoneAt, now)
		if doneAt.After(now) {
			// The phone's clock runs ahead.
			doneAt = now
		}
		assignment.DoneAt = &doneAt
		assignment.Date = calendar.Min(assignment.Date, calendar.GetLocalDate(doneAt))
	}
	if wasDone {
		return resetAssignmentLines(tx, assignment.ID)
	}
	return nil
}
