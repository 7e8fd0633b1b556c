package ubl

import (
	"net/http"

	"github.com/shopspring/decimal"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/invoiceterms"
)

const (
	vatSchemeID = "VAT"
	// EN 16931 (BR-S-09) rejects a rate whose VAT is this far from its base times the rate.
	vatToleranceCents = 100
)

func (d Document) isReverseCharge() bool { return d.Invoice.VATMode == contract.VATModeReverseCharge }

// checkVATTolerance refuses an invoice on which rounding per line has added up to the tolerance.
func (d Document) checkVATTolerance() error {
	if d.isReverseCharge() {
		return nil
	}
	for _, rate := range invoiceterms.SumByRate(d.Lines) {
		expectedCents := decimal.New(rate.NetCents*int64(rate.VATRate), -2).Round(0).IntPart()
		if difference := rate.VATCents - expectedCents; max(difference, -difference) >= vatToleranceCents {
			return apperror.New(http.StatusUnprocessableEntity, "vat_tolerance_exceeded",
				"VAT at %d%% is %d cents, which must differ from %d by less than %d", rate.VATRate, rate.VATCents, expectedCents, vatToleranceCents)
		}
	}
	return nil
}

func (d Document) buildTaxTotal() taxTotalElement {
	total := taxTotalElement{TaxAmount: d.buildAmount(d.Invoice.VATCents)}
	if d.isReverseCharge() {
		category := d.buildTaxCategory(0)
		category.ExemptionReason = "Btw verlegd"
		total.Subtotals = []taxSubtotalElement{{d.buildAmount(d.Invoice.NetCents), newAmount(0), category}}
		return total
	}
	for _, rate := range invoiceterms.SumByRate(d.Lines) {
		total.Subtotals = append(total.Subtotals,
			taxSubtotalElement{d.buildAmount(rate.NetCents), d.buildAmount(rate.VATCents), d.buildTaxCategory(rate.VATRate)})
	}
	return total
}

func (d Document) buildTaxCategory(vatRate int) taxCategoryElement {
	switch {
	case d.isReverseCharge():
		return taxCategoryElement{ID: "AE", SchemeID: vatSchemeID}
	case vatRate == 0:
		return taxCategoryElement{ID: "Z", SchemeID: vatSchemeID}
	default:
		return taxCategoryElement{ID: "S", Percent: vatRate, SchemeID: vatSchemeID}
	}
}
