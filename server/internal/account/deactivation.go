package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// GetOpenWork counts the work that a successor would take over from a user.
func (s *Service) GetOpenWork(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.OpenWork, error) {
	tx := s.db.WithContext(ctx)
	user, err := database.FindByID[model.User](tx, "user", actor.CompanyID, id)
	if err != nil {
		return contract.OpenWork{}, err
	}
	return s.countOpenWork(tx, user)
}

// DeactivateUser revokes a user's access and reassigns the open work to successorID, which may be
// nil when there is none.
func (s *Service) DeactivateUser(ctx context.Context, actor model.Actor, id uuid.UUID, successorID *uuid.UUID) (contract.User, error) {
	return s.changeUser(ctx, actor, id, func(tx *gorm.DB, user *model.User) error {
		user.Active = false
		if err := revokeAccess(tx, user.ID, uuid.Nil); err != nil {
			return err
		}
		if successorID != nil {
			return reassignOpenWork(tx, *user, *successorID)
		}
		openWork, err := s.countOpenWork(tx, *user)
		if err == nil && openWork != (contract.OpenWork{}) {
			return apperror.Invalid("successorId", "required", "is required for %d assignments and %d series", openWork.AssignmentCount, openWork.SeriesCount)
		}
		return err
	})
}

// ReactivateUser restores a user's access. Reassigned work stays with the successor.
func (s *Service) ReactivateUser(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.User, error) {
	return s.changeUser(ctx, actor, id, func(_ *gorm.DB, user *model.User) error {
		user.Active = true
		return nil
	})
}

func (s *Service) countOpenWork(tx *gorm.DB, user model.User) (contract.OpenWork, error) {
	runningSeries := selectSeries(tx, user).Where("recurrence <> 'none' AND (end_date IS NULL OR end_date >= ?)", calendar.GetToday(s.clock))
	var openWork contract.OpenWork
	err := tx.Raw("SELECT (?) AS assignment_count, (?) AS series_count",
		selectOpenAssignments(tx, user).Select("count(*)"), runningSeries.Select("count(*)")).Scan(&openWork).Error
	return openWork, err
}

func reassignOpenWork(tx *gorm.DB, user model.User, successorID uuid.UUID) error {
	successor, err := database.FindByID[model.User](tx, "successor", user.CompanyID, successorID)
	if err != nil {
		return err
	}
	if !successor.Active || successor.ID == user.ID {
		return apperror.Invalid("successorId", "invalid_successor", "must be another active user")
	}
	// Series first: their locks hold back the nightly extension, whose new assignments the second update must see.
	if err := selectSeries(tx, user).Update("employee_id", successor.ID).Error; err != nil {
		return err
	}
	return selectOpenAssignments(tx, user).Update("employee_id", successor.ID).Error
}

func selectSeries(tx *gorm.DB, user model.User) *gorm.DB {
	return tx.Model(&model.Series{}).Where("company_id = ? AND employee_id = ?", user.CompanyID, user.ID)
}

// selectOpenAssignments includes overdue work and skipped work that is still to be replanned.
func selectOpenAssignments(tx *gorm.DB, user model.User) *gorm.DB {
	return tx.Model(&model.Assignment{}).Where("company_id = ? AND employee_id = ?", user.CompanyID, user.ID).
		Where("status IN ? OR (status = ? AND NOT replan_dismissed)", model.UnfinishedStatuses, contract.AssignmentStatusSkipped)
}
