package invoicepdf

import "zeemplan/server/internal/contract"

type labels struct {
	invoice, creditInvoice, draft, attention, page                  string
	date, dueDate, workPeriod, reference, creditFor, buyerVATNumber string

	workDate, period, description, quantity, price, vat, amount string
	includingVAT, otherWork, continued, decimalSeparator        string

	netTotal, vatOnBase, reverseCharge, total, gAccountShare, alreadyPaid, balance string

	payBefore, payInParts, toRegularAccount, toGAccount, gAccount, accountHolder string
	paymentReference, scanHint, draftReference, draftQRCode                      string
	paid, paidNote, creditNote                                                   string

	chamberNumberByCountry, countryNames map[string]string
}

var labelsByLanguage = map[contract.Language]labels{
	contract.LanguageNL: {
		invoice: "Factuur", creditInvoice: "Creditfactuur", draft: "Concept", attention: "T.a.v.", page: "Pagina %d van %d",
		date: "Factuurdatum", dueDate: "Vervaldatum", workPeriod: "Uitgevoerd", reference: "Referentie",
		creditFor: "Credit op factuur", buyerVATNumber: "Btw-nummer",

		workDate: "Datum", period: "Periode", description: "Omschrijving", quantity: "Aantal", price: "Prijs", vat: "Btw", amount: "Bedrag",
		includingVAT: "incl. btw", otherWork: "Overig", continued: "(vervolg)", decimalSeparator: ",",

		netTotal: "Totaal excl. btw", vatOnBase: "Btw %d%% over %s", reverseCharge: "Btw verlegd", total: "Totaal",
		gAccountShare: "Waarvan G-rekening (%d%%)", alreadyPaid: "Al betaald", balance: "Nog te betalen",

		payBefore: "Graag uiterlijk %s betalen", payInParts: "Graag uiterlijk %s betalen, in twee delen",
		toRegularAccount: "naar rekening", toGAccount: "naar G-rekening", gAccount: "G-rekening", accountHolder: "T.n.v.", paymentReference: "Kenmerk:",
		scanHint: "Scan met uw bank-app", draftReference: "volgt", draftQRCode: "QR-code",
		paid: "Betaald", paidNote: "Hartelijk dank. U hoeft niets meer over te maken.",
		creditNote: "Met deze creditfactuur vervalt factuur %s. Wat u al betaalde, wordt verrekend of terugbetaald.",

		chamberNumberByCountry: map[string]string{"NL": "KvK", "BE": "Ondernemingsnr."},
		countryNames:           map[string]string{"NL": "Nederland", "BE": "België", "DE": "Duitsland", "FR": "Frankrijk", "LU": "Luxemburg"},
	},
	contract.LanguageEN: {
		invoice: "Invoice", creditInvoice: "Credit invoice", draft: "Draft", attention: "Attn.", page: "Page %d of %d",
		date: "Invoice date", dueDate: "Due date", workPeriod: "Work done", reference: "Reference",
		creditFor: "Credit for invoice", buyerVATNumber: "VAT number",

		workDate: "Date", period: "Period", description: "Description", quantity: "Qty", price: "Price", vat: "VAT", amount: "Amount",
		includingVAT: "incl. VAT", otherWork: "Other", continued: "(continued)", decimalSeparator: ".",

		netTotal: "Total excl. VAT", vatOnBase: "VAT %d%% on %s", reverseCharge: "VAT reverse-charged", total: "Total",
		gAccountShare: "Of which G-account (%d%%)", alreadyPaid: "Already paid", balance: "Balance due",

		payBefore: "Please pay by %s", payInParts: "Please pay by %s, in two parts",
		toRegularAccount: "to account", toGAccount: "to G-account", gAccount: "G-account", accountHolder: "Payee:", paymentReference: "Reference:",
		scanHint: "Scan with your bank app", draftReference: "to follow", draftQRCode: "QR code",
		paid: "Paid", paidNote: "Thank you. There is nothing left to transfer.",
		creditNote: "This credit invoice cancels invoice %s. Anything you already paid will be offset or refunded.",

		chamberNumberByCountry: map[string]string{"NL": "KvK", "BE": "Enterprise no."},
		countryNames:           map[string]string{"NL": "Netherlands", "BE": "Belgium", "DE": "Germany", "FR": "France", "LU": "Luxembourg"},
	},
}
