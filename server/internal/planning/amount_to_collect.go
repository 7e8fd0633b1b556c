package planning

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
)

type onSiteLine struct {
	AssignmentID     uuid.UUID
	OrderID          uuid.UUID
	AmountCents      int64
	PriceIncludesVAT bool
	VATRate          int
	VATMode          contract.VATMode
	Waived           bool
}

// addAmountsToCollect fills in the gross amounts of the assignments whose relation pays on site.
// Each line has its own, so that a phone can leave an unticked line out while offline.
func (s *Service) addAmountsToCollect(ctx context.Context, assignments []contract.Assignment) ([]contract.Assignment, error) {
	ids := make(database.UUIDArray, len(assignments))
	assignmentsByID := make(map[uuid.UUID]*contract.Assignment, len(assignments))
	for index := range assignments {
		ids[index] = assignments[index].ID
		assignmentsByID[ids[index]] = &assignments[index]
	}
	lines, err := database.FindAll[onSiteLine](s.db.WithContext(ctx).Table("assignment_lines").Select("assignment_lines.*").
		Joins("JOIN assignments ON assignments.id = assignment_id").
		Joins("JOIN relations ON relations.id = assignments.relation_id AND relations.pays_on_site").
		Where("assignment_id = ANY(?)", ids))
	for _, line := range lines {
		addLineAmount(assignmentsByID[line.AssignmentID], line.OrderID, calculateGross(line))
	}
	return assignments, err
}

// recordCollectedAmount stores reportedCents, or else the current amount to collect. It does so
// once, so that an admin's later correction of the lines does not change what counts as received.
func recordCollectedAmount(tx *gorm.DB, assignment *model.Assignment, reportedCents *int64) error {
	if assignment.OnSitePaymentMethod == nil || assignment.OnSitePaymentCents != nil {
		return nil
	}
	if reportedCents != nil {
		assignment.OnSitePaymentCents = reportedCents
		return nil
	}
	lines, err := database.FindAll[onSiteLine](tx.Table("assignment_lines").Where("assignment_id = ? AND performed", assignment.ID))
	var totalCents int64
	for _, line := range lines {
		totalCents += calculateGross(line)
	}
	assignment.OnSitePaymentCents = &totalCents
	return err
}

func addLineAmount(assignment *contract.Assignment, orderID uuid.UUID, grossCents int64) {
	totalCents := optional.GetOr(assignment.AmountToCollectCents, 0)
	for index, line := range assignment.Lines {
		if line.OrderID == orderID {
			assignment.Lines[index].AmountToCollectCents = &grossCents
			if line.Performed {
				totalCents += grossCents
			}
		}
	}
	assignment.AmountToCollectCents = &totalCents
}

func calculateGross(line onSiteLine) int64 {
	if line.Waived {
		return 0
	}
	priced := money.Line{Quantity: decimal.NewFromInt(1), UnitCents: line.AmountCents, PriceIncludesVAT: line.PriceIncludesVAT, VATRate: line.VATRate}
	return money.CalculateTotals([]money.Line{priced}, money.Rules{ReverseCharge: line.VATMode == contract.VATModeReverseCharge}).TotalCents
}
