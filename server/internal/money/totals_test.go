package money

import (
	"slices"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
)

func buildLine(unitCents int64) Line {
	return Line{Quantity: decimal.NewFromInt(1), UnitCents: unitCents, VATRate: 21}
}

func TestCalculateTotals_RoundsVATPerLine(t *testing.T) {
	totals := CalculateTotals(slices.Repeat([]Line{buildLine(1250)}, 3), Rules{})

	assert.Equal(t, Amounts{NetCents: 3750, VATCents: 789}, totals.Amounts)
}

func TestCalculateTotals_RoundsVATPerRateOnRequest(t *testing.T) {
	totals := CalculateTotals(slices.Repeat([]Line{buildLine(1250)}, 3), Rules{RoundVATPerRate: true})

	assert.Equal(t, Amounts{NetCents: 3750, VATCents: 788}, totals.Amounts)
}

func TestCalculateTotals_RoundsAFractionalQuantityExactly(t *testing.T) {
	totals := CalculateTotals([]Line{{Quantity: decimal.RequireFromString("0.35"), UnitCents: 1350, VATRate: 21}}, Rules{})

	assert.Equal(t, Amounts{NetCents: 473, VATCents: 99}, totals.Amounts)
}

func TestCalculateTotals_KeepsAPriceThatIncludesVAT(t *testing.T) {
	for _, grossCents := range []int64{1000, 2250, 3500} {
		line := buildLine(grossCents)
		line.PriceIncludesVAT = true

		assert.Equal(t, grossCents, CalculateTotals([]Line{line}, Rules{}).TotalCents)
	}
}

func TestCalculateTotals_TakesTheGAccountShareOfNetPlusVAT(t *testing.T) {
	totals := CalculateTotals([]Line{buildLine(100000)}, Rules{GAccountPercent: 30})

	assert.EqualValues(t, 36300, totals.GAccountCents)
}

func TestFormatCents_FollowsTheLanguage(t *testing.T) {
	for languageCode, expected := range map[string]string{"nl": "€ -1.250,05", "en": "€ -1,250.05"} {
		assert.Equal(t, expected, FormatCents(-125005, languageCode))
	}
}
