package planning

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// formerAssignmentMonthCount is how long after its date a removed assignment can be reported as done.
const formerAssignmentMonthCount = 12

// refusedWork is a Done that the server refused, until an admin accepts or dismisses it.
type refusedWork struct {
	ID                  uuid.UUID
	CompanyID           uuid.UUID
	AssignmentID        uuid.UUID
	EmployeeID          uuid.UUID
	RelationName        string
	Address             string
	DoneAt              time.Time
	CompletionNote      *string
	UnperformedOrderIDs *[]uuid.UUID `gorm:"column:unperformed_order_ids;serializer:json"`
	OnSitePaymentMethod *contract.OnSitePaymentMethod
	OnSitePaymentCents  *int64
}

func (refusedWork) TableName() string { return "refused_work" }

// ReportRefusedWork keeps a refused Done, provided that the assignment is or was the actor's. A
// second report of the same assignment replaces the first.
func (s *Service) ReportRefusedWork(ctx context.Context, actor model.Actor, input contract.RefusedWorkInput) error {
	if input.DoneAt.IsZero() {
		return apperror.Invalid("doneAt", "required", "is required")
	}
	db := s.db.WithContext(ctx)
	var isOwnWork bool
	err := db.Raw(`SELECT EXISTS (SELECT FROM assignments WHERE id = @id AND employee_id = @user)
		OR EXISTS (SELECT FROM former_assignments WHERE assignment_id = @id AND employee_id = @user)`,
		map[string]any{"id": input.AssignmentID, "user": actor.UserID}).Scan(&isOwnWork).Error
	if err != nil {
		return err
	}
	if !isOwnWork {
		return apperror.NotFound("assignment")
	}
	return db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "company_id"}, {Name: "assignment_id"}, {Name: "employee_id"}},
		UpdateAll: true,
	}).Create(&refusedWork{
		ID:                  database.NewID(),
		CompanyID:           actor.CompanyID,
		AssignmentID:        input.AssignmentID,
		EmployeeID:          actor.UserID,
		RelationName:        input.RelationName,
		Address:             input.Address,
		DoneAt:              s.correctDoneAt(input.DoneAt),
		CompletionNote:      optional.TrimText(input.CompletionNote),
		UnperformedOrderIDs: input.UnperformedOrderIds,
		OnSitePaymentMethod: input.OnSitePaymentMethod,
		OnSitePaymentCents:  input.OnSitePaymentCents,
	}).Error
}

// ListRefusedWork returns the open reports with the current state of their assignments. The
// reported name and address are used only when the object no longer exists.
func (s *Service) ListRefusedWork(ctx context.Context, actor model.Actor) (contract.RefusedWorkList, error) {
	items, err := database.FindAll[contract.RefusedWork](s.db.WithContext(ctx).Table("refused_work AS report").
		Select(`report.id, report.done_at, report.completion_note, report.on_site_payment_method, users.name AS employee_name,
			coalesce(relations.name, report.relation_name) AS relation_name, coalesce(objects.address, report.address) AS address,
			CASE
				WHEN assignments.status IN ('done', 'invoiced') THEN assignments.status
				WHEN assignments.id IS NOT NULL THEN 'open'
				WHEN EXISTS (SELECT FROM orders WHERE orders.id = ANY(former.order_ids)) THEN 'deleted'
				ELSE 'ordersDeleted'
			END AS assignment_state`).
		Joins("JOIN users ON users.id = report.employee_id").
		Joins("LEFT JOIN assignments ON assignments.id = report.assignment_id").
		Joins("LEFT JOIN former_assignments AS former ON former.assignment_id = report.assignment_id AND former.employee_id = report.employee_id").
		Joins("LEFT JOIN objects ON objects.id = coalesce(assignments.object_id, former.object_id)").
		Joins("LEFT JOIN relations ON relations.id = objects.relation_id").
		Where("report.company_id = ?", actor.CompanyID).Order("report.done_at, report.id"))
	return contract.RefusedWorkList{Items: items}, err
}

// DismissRefusedWork discards a report.
func (s *Service) DismissRefusedWork(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	result := s.db.WithContext(ctx).Where("company_id = ? AND id = ?", actor.CompanyID, id).Delete(&refusedWork{})
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.NotFound("refused work")
	}
	return result.Error
}

// DeleteFormerAssignments removes the records of deleted and reassigned work that are too old to report.
func (s *Service) DeleteFormerAssignments(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec(`DELETE FROM former_assignments
		WHERE date < ? AND assignment_id NOT IN (SELECT assignment_id FROM refused_work)`,
		calendar.GetToday(s.clock).AddMonths(-formerAssignmentMonthCount)).Error
}
