package billing

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/textnorm"
)

const quantityDecimalCount = 3

// buildManualLines converts the input's manual lines, which belong to the recipient.
func buildManualLines(source draftSource) ([]model.InvoiceLine, error) {
	var fieldErrors apperror.FieldErrors
	var lines []model.InvoiceLine
	vatRates := money.GetVATRates(string(source.company.Country))
	for index, input := range optional.GetOr(source.input.ManualLines, nil) {
		field := fmt.Sprintf("manualLines[%d]", index)
		quantity := decimal.NewFromFloat(input.Qty)
		if !quantity.IsPositive() || !quantity.Equal(quantity.Round(quantityDecimalCount)) {
			fieldErrors.Add(field+".qty", "invalid", "must be positive with at most %d decimals, got %s", quantityDecimalCount, quantity)
		}
		if !slices.Contains(vatRates, input.VATRate) {
			fieldErrors.Add(field+".vatRate", "invalid", "must be one of %v, got %d", vatRates, input.VATRate)
		}
		// An e-invoice allows no negative price, so a discount is stored as a negative quantity.
		if input.UnitCents < 0 {
			quantity, input.UnitCents = quantity.Neg(), -input.UnitCents
		}
		lines = append(lines, model.InvoiceLine{
			CustomerRelationID: source.recipient.ID,
			CustomerName:       source.recipient.Name,
			CategoryID:         input.CategoryID,
			Description:        textnorm.CollapseSpace(input.Description),
			Qty:                quantity,
			UnitCents:          input.UnitCents,
			PriceIncludesVAT:   optional.GetOr(input.PriceIncludesVAT, false),
			VATRate:            input.VATRate,
		})
	}
	return lines, fieldErrors.Err()
}

func checkCategoriesExist(tx *gorm.DB, companyID uuid.UUID, lines []contract.ManualLineInput) error {
	if len(lines) == 0 {
		return nil
	}
	var categoryIDs []uuid.UUID
	if err := tx.Model(&model.Category{}).Where("company_id = ?", companyID).Pluck("id", &categoryIDs).Error; err != nil {
		return err
	}
	for _, line := range lines {
		if line.CategoryID != nil && !slices.Contains(categoryIDs, *line.CategoryID) {
			return apperror.NotFound("category")
		}
	}
	return nil
}
