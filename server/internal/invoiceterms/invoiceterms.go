// Package invoiceterms derives from an invoice snapshot what its PDF and its UBL file both state.
package invoiceterms

import (
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
)

// Period is an inclusive date range. The zero value contains no date.
type Period struct{ Start, End calendar.Date }

// IsZero reports whether the period contains no date.
func (p Period) IsZero() bool { return p.Start.IsZero() }

// GetWorkPeriod returns the range of the lines' work dates.
func GetWorkPeriod(lines []model.InvoiceLine) Period {
	var period Period
	for _, line := range lines {
		switch {
		case line.WorkDate == nil:
		case period.IsZero():
			period = Period{*line.WorkDate, *line.WorkDate}
		default:
			period = Period{calendar.Min(period.Start, *line.WorkDate), calendar.Max(period.End, *line.WorkDate)}
		}
	}
	return period
}

// SumByRate returns the lines' stored amounts per VAT rate, by descending rate.
func SumByRate(lines []model.InvoiceLine) []money.RateAmounts {
	sumsByRate := map[int]money.Amounts{}
	for _, line := range lines {
		sumsByRate[line.VATRate] = sumsByRate[line.VATRate].Add(money.Amounts{NetCents: line.NetCents, VATCents: line.VATCents})
	}
	return money.SortRates(sumsByRate)
}
