package billing

import (
	"cmp"
	"fmt"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
)

// numberPlaceholder stands for the number in the subject of a draft, which has none yet.
const numberPlaceholder = "{number}"

// emailFormats are the fmt formats of the default invoice e-mail.
type emailFormats struct {
	invoiceSubject, creditSubject string
	invoiceIntro, creditIntro     string
	paymentRequest, paidNotice    string
	remainderNotice, letter       string
	overpaidNotice                string
}

var emailFormatsByLanguage = map[contract.Language]emailFormats{
	contract.LanguageNL: {
		invoiceSubject:  "Factuur %s van %s",
		creditSubject:   "Creditfactuur %s van %s",
		invoiceIntro:    "In de bijlage vindt u onze factuur van %s.",
		creditIntro:     "In de bijlage vindt u onze creditfactuur van %s.",
		paymentRequest:  " Wilt u dit bedrag uiterlijk %s betalen? De betaalgegevens staan op de factuur.",
		remainderNotice: " Daarvan staat nog %s open.",
		paidNotice:      " Deze factuur is al betaald; u hoeft niets te doen.",
		overpaidNotice:  " U heeft %s te veel betaald. Dat bedrag betalen wij terug of verrekenen wij met een volgende factuur.",
		letter:          "Beste %s,\n\n%s\n\nMet vriendelijke groet,\n%s",
	},
	contract.LanguageEN: {
		invoiceSubject:  "Invoice %s from %s",
		creditSubject:   "Credit invoice %s from %s",
		invoiceIntro:    "Please find attached our invoice for %s.",
		creditIntro:     "Please find attached our credit invoice for %s.",
		paymentRequest:  " Please pay this amount by %s. The payment details are on the invoice.",
		remainderNotice: " Of that, %s is still outstanding.",
		paidNotice:      " This invoice has already been paid; no action is needed.",
		overpaidNotice:  " You have paid %s too much. We will refund it or deduct it from a later invoice.",
		letter:          "Dear %s,\n\n%s\n\nKind regards,\n%s",
	},
}

func composeDefaultEmail(invoice model.Invoice, parties model.InvoiceParties) contract.InvoiceEmail {
	formats, language := emailFormatsByLanguage[parties.Language], string(parties.Language)
	total := money.FormatCents(invoice.TotalCents, language)
	subjectFormat, paragraph := formats.invoiceSubject, fmt.Sprintf(formats.invoiceIntro, total)
	switch {
	case invoice.CreditedInvoiceID != nil:
		subjectFormat, paragraph = formats.creditSubject, fmt.Sprintf(formats.creditIntro, total)
	case getOutstandingCents(invoice) > 0:
		if invoice.PaidCents > 0 {
			paragraph += fmt.Sprintf(formats.remainderNotice, money.FormatCents(getOutstandingCents(invoice), language))
		}
		paragraph += fmt.Sprintf(formats.paymentRequest, invoice.DueDate.FormatLong(language))
	case getOutstandingCents(invoice) < 0:
		paragraph += fmt.Sprintf(formats.overpaidNotice, money.FormatCents(-getOutstandingCents(invoice), language))
	case invoice.Status != contract.InvoiceStatusCredited:
		paragraph += formats.paidNotice
	}
	return contract.InvoiceEmail{
		Subject: fmt.Sprintf(subjectFormat, optional.GetOr(invoice.Number, numberPlaceholder), parties.Seller.Name),
		Message: fmt.Sprintf(formats.letter, cmp.Or(parties.Buyer.ContactPerson, parties.Buyer.Name), paragraph, parties.Seller.Name),

		RequiresEInvoice: parties.RequiresEInvoice(),
	}
}
