package invoicepdf

import (
	"fmt"

	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/money"
)

const (
	rowPadding             = 2.0
	descriptionColumnIndex = 1
	summaryHeight          = 65.0
)

var columns = [...]struct {
	x, width float64
	align    string
}{{20, 22, "L"}, {42, 72, "L"}, {114, 12, "R"}, {126, 25, "R"}, {151, 12, "R"}, {163, 27, "R"}}

func (r renderer) drawRow(y float64, style textStyle, cells [len(columns)]string) {
	for index, column := range columns {
		r.drawText(column.x, y, column.width, column.align, style, cells[index])
	}
}

func (r renderer) drawTableHeading(y float64) float64 {
	r.drawRow(y, captionStyle, [...]string{r.labels.workDate, r.labels.description, r.labels.quantity, r.labels.price, r.labels.vat, r.labels.amount})
	r.drawRule(margin, y+lineHeight+1, contentWidth)
	return y + lineHeight + 1
}

// drawLines draws the lines from y, repeating the heading on each page, and returns the y below them.
func (r renderer) drawLines(y float64) float64 {
	column := columns[descriptionColumnIndex]
	y = r.drawTableHeading(y)
	for _, line := range r.Lines {
		location := joinNonEmpty(" · ", line.ObjectLabel, line.ObjectAddress)
		descriptionHeight := r.measureText(column.width, bodyStyle, line.Description)
		rowHeight := descriptionHeight + r.measureText(column.width, captionStyle, location) + 2*rowPadding
		if y+rowHeight > footerTop {
			r.AddPage()
			y = r.drawTableHeading(margin)
		}
		workDate := ""
		if line.WorkDate != nil {
			workDate = line.WorkDate.FormatNumeric()
		}
		unitNetCents := money.CalculateNet(line.UnitCents, line.PriceIncludesVAT, line.VATRate)
		r.drawRow(y+rowPadding, bodyStyle, [...]string{
			workDate, line.Description, line.Qty.String(), r.formatCents(unitNetCents), fmt.Sprintf("%d%%", line.VATRate), r.formatCents(line.NetCents),
		})
		r.drawText(column.x, y+rowPadding+descriptionHeight, column.width, "L", captionStyle, location)
		y += rowHeight
		r.drawRule(margin, y, contentWidth)
	}
	return y + 5
}

// drawSummary draws the totals and the payment instruction.
func (r renderer) drawSummary(y float64) {
	if y+summaryHeight > footerTop {
		r.AddPage()
		y = margin
	}
	y = r.drawTotalRow(y, bodyStyle, r.labels.subtotal, r.Invoice.NetCents)
	if r.Invoice.VATMode == contract.VATModeReverseCharge {
		y = r.drawTotalRow(y, bodyStyle, r.labels.reverseCharge, 0)
	} else {
		sumsByRate := map[int]money.Amounts{}
		for _, line := range r.Lines {
			sumsByRate[line.VATRate] = sumsByRate[line.VATRate].Add(money.Amounts{NetCents: line.NetCents, VATCents: line.VATCents})
		}
		for _, rate := range money.SortRates(sumsByRate) {
			y = r.drawTotalRow(y, bodyStyle, fmt.Sprintf("%s %d%% × %s", r.labels.vat, rate.VATRate, r.formatCents(rate.NetCents)), rate.VATCents)
		}
	}
	y = r.drawTotalRow(y+2, headingStyle, r.labels.total, r.Invoice.TotalCents)
	if r.CreditedInvoice != nil {
		return
	}
	y = r.drawText(margin, y+8, contentWidth, "L", bodyStyle, fmt.Sprintf(r.labels.payment,
		r.formatCents(r.Invoice.TotalCents-r.Invoice.GAccountCents), r.Invoice.DueDate.FormatLong(string(r.Parties.Language)),
		businessid.FormatIBAN(r.Parties.IBAN)))
	if r.Invoice.GAccountPercent != nil {
		r.drawText(margin, y, contentWidth, "L", bodyStyle, fmt.Sprintf(r.labels.gAccountPayment,
			r.formatCents(r.Invoice.GAccountCents), businessid.FormatIBAN(r.Parties.GAccountIBAN)))
	}
}

func (r renderer) drawTotalRow(y float64, style textStyle, label string, cents int64) float64 {
	r.drawText(90, y, 62, "R", style, label)
	return r.drawText(152, y, 38, "R", style, r.formatCents(cents)) + 1
}
