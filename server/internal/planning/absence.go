package planning

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// absence is a row of absences. Without EmployeeID it closes the whole company.
type absence struct {
	ID         uuid.UUID
	CompanyID  uuid.UUID
	EmployeeID *uuid.UUID
	StartDate  calendar.Date
	EndDate    calendar.Date
	Reason     *string
}

// ListAbsences returns the absences that have not ended. An employee's list includes the closures.
func (s *Service) ListAbsences(ctx context.Context, actor model.Actor, params contract.ListAbsencesParams) (contract.AbsenceList, error) {
	query := s.selectAbsences(ctx).Where("company_id = ? AND end_date >= ?", actor.CompanyID, calendar.GetToday(s.clock))
	if params.EmployeeID != nil {
		query = query.Where("employee_id IS NULL OR employee_id = ?", *params.EmployeeID)
	}
	items, err := database.FindAll[contract.Absence](query.Order("start_date, id"))
	return contract.AbsenceList{Items: items}, err
}

// GetAbsence returns one absence.
func (s *Service) GetAbsence(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Absence, error) {
	return database.FindByID[contract.Absence](s.selectAbsences(ctx), "absence", actor.CompanyID, id)
}

// CreateAbsence stores an absence. The work in its period stays where it is.
func (s *Service) CreateAbsence(ctx context.Context, actor model.Actor, input contract.AbsenceInput) (contract.Absence, error) {
	db := s.db.WithContext(ctx)
	row := absence{ID: database.NewID(), CompanyID: actor.CompanyID}
	if err := applyAbsenceFields(db, actor, &row, input); err != nil {
		return contract.Absence{}, err
	}
	if err := db.Create(&row).Error; err != nil {
		return contract.Absence{}, err
	}
	return s.GetAbsence(ctx, actor, row.ID)
}

// UpdateAbsence applies patch to an absence.
func (s *Service) UpdateAbsence(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.AbsencePatch) (contract.Absence, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		row, err := database.FindByID[absence](tx.Clauses(database.ForUpdate), "absence", actor.CompanyID, id)
		if err != nil {
			return err
		}
		if err := applyAbsenceFields(tx, actor, &row, patch); err != nil {
			return err
		}
		return database.UpdateAll(tx, &row)
	})
	if err != nil {
		return contract.Absence{}, err
	}
	return s.GetAbsence(ctx, actor, id)
}

// DeleteAbsence deletes an absence, which restores the capacity of its period.
func (s *Service) DeleteAbsence(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	db := s.db.WithContext(ctx)
	row, err := database.FindByID[absence](db, "absence", actor.CompanyID, id)
	if err != nil {
		return err
	}
	return db.Delete(&row).Error
}

func applyAbsenceFields(tx *gorm.DB, actor model.Actor, row *absence, body any) error {
	if err := model.MergeFields(row, body); err != nil {
		return err
	}
	row.Reason = optional.TrimText(row.Reason)
	if row.EmployeeID != nil {
		if err := checkEmployee(tx, actor, *row.EmployeeID); err != nil {
			return err
		}
	}
	return CheckDateRange("endDate", row.StartDate, row.EndDate)
}

func (s *Service) selectAbsences(ctx context.Context) *gorm.DB {
	countUnfinished := gorm.Expr("SELECT count(*) FROM assignments WHERE date BETWEEN absences.start_date AND absences.end_date AND status IN ?",
		model.UnfinishedStatuses)
	return s.db.WithContext(ctx).Table("absences").Select(`absences.*,
		(SELECT name FROM users WHERE users.id = absences.employee_id) AS employee_name,
		CASE WHEN employee_id IS NULL THEN (? AND company_id = absences.company_id) ELSE (? AND employee_id = absences.employee_id) END
			AS unfinished_count`, countUnfinished, countUnfinished)
}
