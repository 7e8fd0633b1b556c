package billing

import (
	"cmp"

	"github.com/google/uuid"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
)

// chooseRecipientID returns the recipient, which defaults to the one who pays for all of the work.
func chooseRecipientID(input contract.InvoiceInput, work []workLine) (uuid.UUID, error) {
	if input.RelationID != nil {
		return *input.RelationID, nil
	}
	if len(work) == 0 {
		return uuid.Nil, apperror.Invalid("relationId", "required", "is required when there are only manualLines")
	}
	payerID, hasOnePayer := getCommonValue(work, getPayerID)
	if !hasOnePayer {
		return uuid.Nil, apperror.Invalid("relationId", "mixed_recipients", "is required when the assignments have different payers")
	}
	return payerID, nil
}

// chooseCustomerID returns the one customer of the work, the recipient when there is no work, or nil.
func chooseCustomerID(recipientID uuid.UUID, work []workLine) *uuid.UUID {
	if len(work) == 0 {
		return &recipientID
	}
	if customerID, hasOneCustomer := getCommonValue(work, func(line workLine) uuid.UUID { return line.CustomerRelationID }); hasOneCustomer {
		return &customerID
	}
	return nil
}

// chooseVATMode sets the VAT mode and the G-account share, which default from the orders.
func chooseVATMode(invoice *model.Invoice, input contract.InvoiceInput, work []workLine) error {
	orderMode, hasOneMode := getCommonValue(work, func(line workLine) contract.VATMode { return line.VATMode })
	orderPercent, hasOnePercent := getCommonValue(work, func(line workLine) int { return optional.GetOr(line.GAccountPercent, 0) })
	if input.VATMode == nil && (!hasOneMode || (!hasOnePercent && input.GAccountPercent == nil)) {
		return apperror.Invalid("vatMode", "mixed_vat_modes", "is required when the orders have different VAT modes or G-account shares")
	}
	invoice.VATMode = optional.GetOr(input.VATMode, cmp.Or(orderMode, contract.VATModeNormal))
	if input.VATMode == nil && input.GAccountPercent != nil && invoice.VATMode == contract.VATModeNormal {
		invoice.VATMode = contract.VATModeGAccount
	}
	usesOrderPercent := input.VATMode == nil || invoice.VATMode == contract.VATModeGAccount
	switch {
	case invoice.VATMode == contract.VATModeNormal:
	case input.GAccountPercent != nil:
		invoice.GAccountPercent = input.GAccountPercent
	case usesOrderPercent && hasOnePercent && orderPercent > 0:
		invoice.GAccountPercent = &orderPercent
	case invoice.VATMode == contract.VATModeGAccount:
		return apperror.Invalid("gAccountPercent", "required", "is required when vatMode is gAccount")
	}
	return nil
}

// applyTotals calculates the amounts of the invoice and its lines, and returns the sums per VAT rate.
func applyTotals(document *invoicepdf.Document) []money.RateAmounts {
	invoice, lines := &document.Invoice, document.Lines
	pricedLines := make([]money.Line, len(lines))
	for index, line := range lines {
		pricedLines[index] = money.Line{Quantity: line.Qty, UnitCents: line.UnitCents, PriceIncludesVAT: line.PriceIncludesVAT, VATRate: line.VATRate}
	}
	totals := money.CalculateTotals(pricedLines, money.Rules{
		ReverseCharge:   invoice.VATMode == contract.VATModeReverseCharge,
		GAccountPercent: optional.GetOr(invoice.GAccountPercent, 0),
		RoundVATPerRate: document.Parties.RequiresEInvoice(),
	})
	for index, amounts := range totals.Lines {
		lines[index].VATMode, lines[index].NetCents, lines[index].VATCents = invoice.VATMode, amounts.NetCents, amounts.VATCents
	}
	invoice.NetCents, invoice.VATCents = totals.NetCents, totals.VATCents
	invoice.GAccountCents, invoice.TotalCents = totals.GAccountCents, totals.TotalCents
	return totals.Rates
}
