package invoicepdf

import (
	"fmt"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/invoiceterms"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
)

const (
	rowPadding        = 1.8
	sectionPadding    = 3.5
	tableHeaderHeight = 6.5
)

var (
	dateColumn        = column{margin, 24, "L"}
	descriptionColumn = column{margin + 27, 68, "L"}
	quantityColumn    = column{margin + 97, 12, "R"}
	priceColumn       = column{margin + 111, 21, "R"}
	vatColumn         = column{margin + 134, 10, "R"}
	amountColumn      = column{margin + 146, 24, "R"}
)

// table draws the lines of a document.
type table struct {
	*renderer
	// showsGrossPrices is true for a consumer whose prices were all agreed including VAT.
	showsGrossPrices bool
}

func (r *renderer) drawTable() {
	hasNetPrice := slices.ContainsFunc(r.Lines, func(line model.InvoiceLine) bool { return !line.PriceIncludesVAT })
	table := table{renderer: r, showsGrossPrices: !hasNetPrice && r.Parties.Buyer.VATNumber == ""}
	table.drawColumnHeadings()
	for _, section := range r.listSections() {
		table.drawSection(section)
	}
	r.y += panelPadding
}

func (t table) drawColumnHeadings() {
	dateLabel := t.labels.workDate
	if t.Parties.Layout == contract.InvoiceLayoutCleaningCompany {
		dateLabel = t.labels.period
	}
	t.drawSingleLine(dateColumn, t.y, labelStyle, dateLabel)
	t.drawSingleLine(descriptionColumn, t.y, labelStyle, t.labels.description)
	t.drawSingleLine(quantityColumn, t.y, labelStyle, t.labels.quantity)
	t.drawSingleLine(priceColumn, t.y, labelStyle, t.labels.price)
	t.drawSingleLine(vatColumn, t.y, labelStyle, t.labels.vat)
	if t.showsGrossPrices {
		t.drawSingleLine(amountColumn, t.y, labelStyle, t.labels.amount+" "+t.labels.includingVAT)
	} else {
		t.drawSingleLine(amountColumn, t.y, labelStyle, t.labels.amount)
	}
	t.y += tableHeaderHeight
	t.drawRule(contentColumn, t.y-thickRule, thickRule, primaryColor)
}

// drawSection keeps the heading with the first row, and repeats it after a page break.
func (t table) drawSection(section section) {
	if t.reserveSpace(t.measureSectionHeading(section) + t.measureRow(section.rows[0])) {
		t.drawColumnHeadings()
	}
	t.drawSectionHeading(section, section.title)
	for _, row := range section.rows {
		if t.reserveSpace(t.measureRow(row)) {
			t.drawColumnHeadings()
			t.drawSectionHeading(section, section.title+" "+t.labels.continued)
		}
		t.drawRow(row)
	}
}

func (t table) measureSectionHeading(section section) float64 {
	if section.title == "" {
		return 0
	}
	return sectionPadding + t.measureParagraphs(contentColumn, paragraph{sectionStyle, section.title}, paragraph{captionStyle, section.subtitle})
}

func (t table) drawSectionHeading(section section, title string) {
	if section.title != "" {
		t.y = t.drawParagraphs(contentColumn, t.y+sectionPadding, paragraph{sectionStyle, title}, paragraph{captionStyle, section.subtitle})
	}
}

func (t table) measureRow(row row) float64 {
	return 2*rowPadding + max(bodyStyle.lineHeight,
		t.measureParagraphs(dateColumn, listDateParagraphs(row)...),
		t.measureParagraphs(descriptionColumn, t.listDescriptionParagraphs(row)...))
}

func (t table) drawRow(row row) {
	line, y := row.lines[0], t.y+rowPadding
	unitCents := line.UnitCents
	if !t.showsGrossPrices {
		unitCents = money.CalculateNet(line.UnitCents, line.PriceIncludesVAT, line.VATRate)
	}
	quantity, amountCents := t.sumRow(row)
	t.drawParagraphs(dateColumn, y, listDateParagraphs(row)...)
	t.drawParagraphs(descriptionColumn, y, t.listDescriptionParagraphs(row)...)
	t.drawSingleLine(quantityColumn, y, bodyStyle, strings.Replace(quantity.String(), ".", t.labels.decimalSeparator, 1))
	t.drawSingleLine(priceColumn, y, bodyStyle, t.formatCents(unitCents))
	t.drawSingleLine(vatColumn, y, bodyStyle, t.formatVATRate(line))
	t.drawSingleLine(amountColumn, y, bodyStyle, t.formatCents(amountCents))
	t.y += t.measureRow(row)
	t.drawRule(contentColumn, t.y-thinRule, thinRule, borderColor)
}

func (t table) sumRow(row row) (quantity decimal.Decimal, amountCents int64) {
	for _, line := range row.lines {
		quantity = quantity.Add(line.Qty)
		amountCents += line.NetCents
		if t.showsGrossPrices {
			amountCents += line.VATCents
		}
	}
	return quantity, amountCents
}

func (t table) formatVATRate(line model.InvoiceLine) string {
	if t.Invoice.VATMode == contract.VATModeReverseCharge {
		return "–"
	}
	return fmt.Sprintf("%d%%", line.VATRate)
}

// listDescriptionParagraphs adds the agreed price to a row whose columns show it excluding VAT.
func (t table) listDescriptionParagraphs(row row) []paragraph {
	line := row.lines[0]
	paragraphs := []paragraph{{bodyStyle, line.Description}, {captionStyle, row.location}}
	if line.PriceIncludesVAT && !t.showsGrossPrices && t.Invoice.VATMode != contract.VATModeReverseCharge {
		paragraphs = append(paragraphs, paragraph{captionStyle, t.formatCents(line.UnitCents) + " " + t.labels.includingVAT})
	}
	return paragraphs
}

func listDateParagraphs(row row) []paragraph {
	return []paragraph{{labelStyle, formatPeriod(invoiceterms.GetWorkPeriod(row.lines))}}
}
