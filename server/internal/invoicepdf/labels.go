package invoicepdf

import "zeemplan/server/internal/contract"

type labels struct {
	invoice, creditInvoice, draft           string
	number, date, dueDate, reference        string
	creditFor, vatNumber, chamberNumber     string
	workDate, description, quantity, price  string
	vat, amount, subtotal, total            string
	reverseCharge, payment, gAccountPayment string
	page                                    string
}

var labelsByLanguage = map[contract.Language]labels{
	contract.LanguageNL: {
		invoice: "Factuur", creditInvoice: "Creditfactuur", draft: "Concept",
		number: "Factuurnummer", date: "Factuurdatum", dueDate: "Vervaldatum", reference: "Referentie",
		creditFor: "Credit op factuur", vatNumber: "Btw-nummer", chamberNumber: "KvK",
		workDate: "Datum", description: "Omschrijving", quantity: "Aantal", price: "Prijs",
		vat: "Btw", amount: "Bedrag", subtotal: "Subtotaal", total: "Totaal",
		reverseCharge:   "Btw verlegd",
		payment:         "Maak %s vóór %s over naar %s, onder vermelding van het factuurnummer.",
		gAccountPayment: "Maak %s over naar G-rekening %s.",
		page:            "Pagina %d van %d",
	},
	contract.LanguageEN: {
		invoice: "Invoice", creditInvoice: "Credit invoice", draft: "Draft",
		number: "Invoice number", date: "Invoice date", dueDate: "Due date", reference: "Reference",
		creditFor: "Credit for invoice", vatNumber: "VAT number", chamberNumber: "Reg. no.",
		workDate: "Date", description: "Description", quantity: "Qty", price: "Price",
		vat: "VAT", amount: "Amount", subtotal: "Subtotal", total: "Total",
		reverseCharge:   "VAT reverse-charged (btw verlegd)",
		payment:         "Please transfer %s by %s to %s, quoting the invoice number.",
		gAccountPayment: "Please transfer %s to G-account %s.",
		page:            "Page %d of %d",
	},
}
