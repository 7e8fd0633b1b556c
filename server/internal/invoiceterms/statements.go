package invoiceterms

import (
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

// The Belgian statements are statutory and stay Dutch in every document language.
const (
	belgianReverseChargeStatement = "Verlegging van heffing. Bij gebrek aan schriftelijke betwisting binnen een termijn van één maand " +
		"na de ontvangst van de factuur, wordt de afnemer geacht te erkennen dat hij een belastingplichtige is gehouden tot de " +
		"indiening van periodieke aangiften. Als die voorwaarde niet vervuld is, is de afnemer ten aanzien van die voorwaarde " +
		"aansprakelijk voor de betaling van de verschuldigde belasting, interesten en geldboeten."
	belgianCreditStatement = "Btw terug te storten aan de Staat in de mate waarin ze oorspronkelijk in aftrek werd gebracht."
)

var dutchReverseChargeStatements = map[contract.Language]string{
	contract.LanguageNL: "Btw verlegd naar de afnemer, btw-nummer ",
	contract.LanguageEN: "VAT reverse-charged (btw verlegd) to the recipient, VAT number ",
}

// GetVATStatement returns the statement that the law requires on the invoice, or "".
func GetVATStatement(invoice model.Invoice, parties model.InvoiceParties) string {
	isBelgian, isReverseCharge := parties.Seller.Country == "BE", invoice.VATMode == contract.VATModeReverseCharge
	switch {
	case isReverseCharge && isBelgian:
		return belgianReverseChargeStatement
	case isReverseCharge:
		return dutchReverseChargeStatements[parties.Language] + parties.Buyer.VATNumber + "."
	case isBelgian && invoice.CreditedInvoiceID != nil && invoice.VATCents != 0:
		return belgianCreditStatement
	default:
		return ""
	}
}
