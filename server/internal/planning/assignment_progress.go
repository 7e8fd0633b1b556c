package planning

import (
	"time"

	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// applyProgress applies the fields that a cleaner reports: the status, the notes about it, the
// unticked lines and a payment on site.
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
	if patch.OnSitePaymentMethod != nil {
		if err := recordOnSitePayment(assignment, string(*patch.OnSitePaymentMethod)); err != nil {
			return err
		}
	}
	if patch.UnperformedOrderIds != nil {
		if err := markUnperformedLines(tx, assignment, *patch.UnperformedOrderIds); err != nil {
			return err
		}
	}
	return recordCollectedAmount(tx, assignment, patch.OnSitePaymentCents)
}

// recordOnSitePayment does not check paysOnSite: money that was received must be recorded even if
// the relation's setting changed while the phone was offline.
func recordOnSitePayment(assignment *model.Assignment, method string) error {
	if optional.GetOr(assignment.OnSitePaymentMethod, "") == method {
		return nil
	}
	if err := checkNotInvoiced(*assignment); err != nil {
		return err
	}
	if assignment.Status != contract.AssignmentStatusDone {
		return apperror.Invalid("onSitePaymentMethod", "invalid", "requires status done, got %s", assignment.Status)
	}
	assignment.OnSitePaymentMethod = &method
	return nil
}

func markUnperformedLines(tx *gorm.DB, assignment *model.Assignment, orderIDs database.UUIDArray) error {
	result := tx.Exec("UPDATE assignment_lines SET performed = NOT performed WHERE assignment_id = ? AND performed = (order_id = ANY(?))",
		assignment.ID, orderIDs)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	assignment.OnSitePaymentCents = nil
	return checkNotInvoiced(*assignment)
}

func (s *Service) changeStatus(tx *gorm.DB, assignment *model.Assignment, status contract.AssignmentStatus, patch contract.AssignmentPatch) error {
	wasDone := assignment.DoneAt != nil
	switch {
	case status == assignment.Status, wasDone && status == contract.AssignmentStatusDone,
		status == contract.AssignmentStatusPlanned && assignment.Status == contract.AssignmentStatusAnnounced:
		// A repeated request changes nothing.
		return nil
	case assignment.Status == contract.AssignmentStatusInvoiced:
		return apperror.Conflict("already_invoiced", "assignment %s is invoiced and cannot become %s", assignment.ID, status)
	}

	assignment.Status, assignment.DoneAt, assignment.SkipReason, assignment.ReplanDismissed = status, nil, nil, false
	if status == contract.AssignmentStatusDone {
		assignment.DoneAt = new(s.correctDoneAt(optional.GetOr(patch.DoneAt, s.clock.Now())))
		if doneDate := calendar.GetLocalDate(*assignment.DoneAt); doneDate.Before(assignment.Date) {
			assignment.DateBeforeDone, assignment.Date = new(assignment.Date), doneDate
		}
	}
	if !wasDone {
		return nil
	}
	assignment.Date = optional.GetOr(assignment.DateBeforeDone, assignment.Date)
	assignment.DateBeforeDone, assignment.OnSitePaymentMethod, assignment.OnSitePaymentCents = nil, nil, nil
	return resetAssignmentLines(tx, assignment.ID)
}

// correctDoneAt replaces an instant from a phone with a wrong clock by the current time. A clock
// that was reset would otherwise move the work years back, out of every list.
func (s *Service) correctDoneAt(instant time.Time) time.Time {
	if now := s.clock.Now(); instant.After(now) || instant.Before(now.AddDate(0, -maxBackdateMonths, 0)) {
		return now
	}
	return instant
}
