package invoicepdf

import (
	"fmt"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/invoiceterms"
)

const totalRowGap = 1.0

var (
	statementColumn   = column{margin, 82, "L"}
	totalsColumn      = column{margin + 92, 78, "L"}
	totalLabelColumn  = column{margin + 92, 47, "L"}
	totalAmountColumn = column{margin + 140, 30, "R"}
)

type totalRow struct {
	style textStyle
	label string
	cents int64
}

// drawTotals draws the totals beside the VAT statement, on one page.
func (r *renderer) drawTotals() {
	const totalPadding = 2.0
	subtotals, settlements := r.listSubtotals(), r.listSettlements()
	statement := paragraph{captionStyle, invoiceterms.GetVATStatement(r.Invoice, r.Parties)}
	rowsHeight := float64(len(subtotals)+len(settlements))*(bodyStyle.lineHeight+totalRowGap) + totalStyle.lineHeight + 2*totalPadding
	r.reserveSpace(max(rowsHeight, r.measureParagraphs(statementColumn, statement)))

	statementBottom := r.drawParagraphs(statementColumn, r.y, statement)
	r.drawTotalRows(subtotals...)
	r.drawRule(totalsColumn, r.y+totalRowGap/2, thickRule, primaryColor)
	r.y += totalPadding + totalRowGap/2
	r.drawTotalRows(totalRow{totalStyle, r.labels.total, r.Invoice.TotalCents})
	r.drawTotalRows(settlements...)
	r.y = max(r.y, statementBottom) + panelPadding
}

func (r *renderer) listSubtotals() []totalRow {
	rows := []totalRow{{bodyStyle, r.labels.netTotal, r.Invoice.NetCents}}
	if r.Invoice.VATMode == contract.VATModeReverseCharge {
		return append(rows, totalRow{bodyStyle, r.labels.reverseCharge, 0})
	}
	for _, rate := range invoiceterms.SumByRate(r.Lines) {
		rows = append(rows, totalRow{bodyStyle, fmt.Sprintf(r.labels.vatOnBase, rate.VATRate, r.formatCents(rate.NetCents)), rate.VATCents})
	}
	return rows
}

func (r *renderer) listSettlements() []totalRow {
	var rows []totalRow
	invoice := r.Invoice
	if invoice.GAccountPercent != nil {
		rows = append(rows, totalRow{labelStyle, fmt.Sprintf(r.labels.gAccountShare, *invoice.GAccountPercent), invoice.GAccountCents})
	}
	if invoice.PaidCents != 0 {
		rows = append(rows,
			totalRow{bodyStyle, r.labels.alreadyPaid, -invoice.PaidCents},
			totalRow{boldStyle, r.labels.balance, invoice.TotalCents - invoice.PaidCents})
	}
	return rows
}

func (r *renderer) drawTotalRows(rows ...totalRow) {
	for _, row := range rows {
		r.drawSingleLine(totalLabelColumn, r.y, row.style, row.label)
		r.drawSingleLine(totalAmountColumn, r.y, row.style, r.formatCents(row.cents))
		r.y += row.style.lineHeight + totalRowGap
	}
}
