package ubl

import (
	"github.com/shopspring/decimal"

	"zeemplan/server/internal/invoiceterms"
	"zeemplan/server/internal/model"
)

const (
	// pieceUnitCode is "one" in UN/ECE Recommendation 20.
	pieceUnitCode     = "C62"
	priceDecimalCount = 8
)

func (d Document) buildLines() []lineElement {
	elements := make([]lineElement, len(d.Lines))
	for index, line := range d.Lines {
		elements[index] = d.buildLine(index+1, line)
	}
	return elements
}

func (d Document) buildLine(lineNumber int, line model.InvoiceLine) lineElement {
	element := lineElement{
		ID:          lineNumber,
		Amount:      d.buildAmount(line.NetCents),
		Period:      buildPeriod(line),
		Name:        line.Description,
		Description: invoiceterms.JoinNonEmpty(" · ", invoiceterms.GetThirdPartyName(d.Invoice, line), line.ObjectLabel, line.ObjectAddress),
		TaxCategory: d.buildTaxCategory(line.VATRate),
		Price:       buildPrice(line),
	}
	quantity := line.Qty
	if line.UnitCents < 0 {
		// A price cannot be negative, so a discount carries its sign in the quantity.
		quantity = quantity.Neg()
	}
	if d.CreditedInvoice != nil {
		element.CreditedQuantity = &quantityElement{pieceUnitCode, quantity.Neg().String()}
	} else {
		element.InvoicedQuantity = &quantityElement{pieceUnitCode, quantity.String()}
	}
	return element
}

// buildPrice derives the net price of a price including VAT from the line's net amount, with
// enough decimals for price times quantity to give that amount again.
func buildPrice(line model.InvoiceLine) amountElement {
	if !line.PriceIncludesVAT || line.Qty.IsZero() {
		return newAmount(max(line.UnitCents, -line.UnitCents))
	}
	return amountElement{currencyCode, decimal.New(line.NetCents, -2).DivRound(line.Qty, priceDecimalCount).Abs().String()}
}
