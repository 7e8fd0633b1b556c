package planning

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
)

// correctableLine holds the columns of assignment_lines that a correction reads or writes.
type correctableLine struct {
	AssignmentID     uuid.UUID `gorm:"primaryKey"`
	OrderID          uuid.UUID `gorm:"primaryKey"`
	Description      string
	AmountCents      int64
	PriceIncludesVAT bool
	NetCents         int64
	VATRate          int
	Performed        bool
	Waived           bool
}

func (correctableLine) TableName() string { return "assignment_lines" }

// UpdateAssignmentLine corrects or waives a line of finished, uninvoiced work. The order keeps its values.
func (s *Service) UpdateAssignmentLine(ctx context.Context, actor model.Actor, id, orderID uuid.UUID, patch contract.AssignmentLinePatch) (contract.Assignment, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		assignment, err := lockAssignment(tx, actor, id)
		if err != nil {
			return err
		}
		line, err := database.FindOne[correctableLine](tx.Where("assignment_id = ? AND order_id = ?", id, orderID), "line")
		if err != nil {
			return err
		}
		if err := checkNotInvoiced(assignment); err != nil {
			return err
		}
		if assignment.Status != contract.AssignmentStatusDone {
			return apperror.Conflict("not_done", "assignment %s must be done, got %s", id, assignment.Status)
		}
		if err := model.MergeFields(&line, patch); err != nil {
			return err
		}
		line.Description = strings.TrimSpace(line.Description)
		line.NetCents = money.CalculateNet(line.AmountCents, line.PriceIncludesVAT, line.VATRate)
		if err := database.UpdateAll(tx, &line); err != nil {
			return err
		}
		return tx.Model(&assignment).Update("updated_at", tx.NowFunc()).Error
	})
	if err != nil {
		return contract.Assignment{}, err
	}
	return s.GetAssignment(ctx, actor, id)
}
