// Package money calculates and formats amounts in integer cents. Halves round away from zero,
// so negating the input negates every result exactly.
package money

import (
	"cmp"
	"slices"

	"github.com/shopspring/decimal"
)

// Line is the priced part of an invoice line.
type Line struct {
	Quantity         decimal.Decimal
	UnitCents        int64
	PriceIncludesVAT bool
	VATRate          int
}

// Rules are the choices that apply to a whole invoice.
type Rules struct {
	ReverseCharge   bool
	GAccountPercent int
	// RoundVATPerRate rounds once per rate, as Belgian e-invoices require, instead of per line.
	RoundVATPerRate bool
}

// Amounts is a net amount with its VAT.
type Amounts struct {
	NetCents int64
	VATCents int64
}

// RateAmounts is the sum of the lines that share a VAT rate.
type RateAmounts struct {
	VATRate int
	Amounts
}

// Totals are the amounts of an invoice. Lines and Rates each sum to the embedded Amounts.
type Totals struct {
	Amounts
	GAccountCents int64
	TotalCents    int64
	Lines         []Amounts
	Rates         []RateAmounts
}

// CalculateNet returns amountCents excluding VAT.
func CalculateNet(amountCents int64, priceIncludesVAT bool, vatRate int) int64 {
	if !priceIncludesVAT {
		return amountCents
	}
	return scaleCents(amountCents, 100, int64(100+vatRate))
}

// CalculateTotals returns the amounts of each line, each rate and the invoice.
func CalculateTotals(lines []Line, rules Rules) Totals {
	totals := Totals{Lines: make([]Amounts, len(lines))}
	sumsByRate := map[int]Amounts{}
	for index, line := range lines {
		amounts := calculateLine(line)
		sum := sumsByRate[line.VATRate]
		switch {
		case rules.ReverseCharge:
			amounts.VATCents = 0
		case rules.RoundVATPerRate:
			// Each line takes the increase of the rounded running total, so the lines sum to it.
			amounts.VATCents = scaleCents(sum.NetCents+amounts.NetCents, int64(line.VATRate), 100) - sum.VATCents
		}
		sumsByRate[line.VATRate] = sum.Add(amounts)
		totals.Lines[index] = amounts
		totals.Amounts = totals.Add(amounts)
	}
	totals.Rates = SortRates(sumsByRate)
	totals.TotalCents = totals.NetCents + totals.VATCents
	totals.GAccountCents = scaleCents(totals.TotalCents, int64(rules.GAccountPercent), 100)
	return totals
}

// Add returns the sum of a and other.
func (a Amounts) Add(other Amounts) Amounts {
	return Amounts{NetCents: a.NetCents + other.NetCents, VATCents: a.VATCents + other.VATCents}
}

// SortRates returns the sums by descending rate.
func SortRates(sumsByRate map[int]Amounts) []RateAmounts {
	rates := make([]RateAmounts, 0, len(sumsByRate))
	for vatRate, sum := range sumsByRate {
		rates = append(rates, RateAmounts{VATRate: vatRate, Amounts: sum})
	}
	slices.SortFunc(rates, func(a, b RateAmounts) int { return cmp.Compare(b.VATRate, a.VATRate) })
	return rates
}

func calculateLine(line Line) Amounts {
	priceCents := line.Quantity.Mul(decimal.NewFromInt(line.UnitCents)).Round(0).IntPart()
	netCents := CalculateNet(priceCents, line.PriceIncludesVAT, line.VATRate)
	if line.PriceIncludesVAT {
		return Amounts{NetCents: netCents, VATCents: priceCents - netCents}
	}
	return Amounts{NetCents: netCents, VATCents: scaleCents(netCents, int64(line.VATRate), 100)}
}

// scaleCents returns cents × numerator ÷ denominator, rounded. numerator is a percentage, and the
// API's limits keep an invoice under 10^16 cents, so twice the product fits in an int64.
func scaleCents(cents, numerator, denominator int64) int64 {
	if cents < 0 {
		return -scaleCents(-cents, numerator, denominator)
	}
	return (2*cents*numerator + denominator) / (2 * denominator)
}
