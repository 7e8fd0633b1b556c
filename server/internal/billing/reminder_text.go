package billing

import (
	"slices"
	"strings"

	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
)

const (
	// reminderTermDays is the time to pay that Dutch and Belgian law give a consumer after a first reminder.
	reminderTermDays       = 14
	maxServiceDescriptions = 5
)

type reminderText struct {
	subject, body string
	// statutory holds what the law requires of a first reminder, so that no edit can remove it.
	statutory string
}

var reminderTextByLanguage = map[contract.Language]reminderText{
	contract.LanguageNL: {
		subject: "Herinnering: factuur {number} van {company}",
		body: "Beste {relation},\n\nVolgens onze administratie staat er op factuur {number} nog {amount} open. " +
			"Wilt u dit uiterlijk {deadline} betalen? De betaalgegevens staan op de bijgevoegde factuur.\n\n" +
			"Heeft u intussen betaald? Dan kunt u dit bericht negeren.\n\nMet vriendelijke groet,\n{company}",
		statutory: "Factuur: {number} van {date}\nWerkzaamheden: {service}\nVervaldatum: {dueDate}\nOpenstaand bedrag: {amount}\n" +
			"Schuldeiser: {company}, KvK- of ondernemingsnummer {cocNumber}\n\n" +
			"Deze herinnering is kosteloos. U heeft 14 dagen om te betalen, vanaf de dag na ontvangst van dit bericht: tot en met {deadline}.",
	},
	contract.LanguageEN: {
		subject: "Reminder: invoice {number} from {company}",
		body: "Dear {relation},\n\nAccording to our records, {amount} is still outstanding on invoice {number}. " +
			"Please pay this by {deadline}. The payment details are on the attached invoice.\n\n" +
			"If you have paid in the meantime, please ignore this message.\n\nKind regards,\n{company}",
		statutory: "Invoice: {number} of {date}\nWork: {service}\nDue date: {dueDate}\nOutstanding amount: {amount}\n" +
			"Creditor: {company}, chamber or enterprise number {cocNumber}\n\n" +
			"This reminder is free of charge. You have 14 days to pay, from the day after you receive this message: up to and including {deadline}.",
	},
}

// reminder is everything from which one payment reminder is composed.
type reminder struct {
	template  contract.PaymentReminderTemplate
	company   model.Company
	recipient model.Relation
	invoice   model.Invoice
	lines     []model.InvoiceLine
	today     calendar.Date
}

// reminderPlaceholders lists each placeholder of a reminder with the function that fills it.
var reminderPlaceholders = []struct {
	name     string
	getValue func(reminder) string
}{
	{"{relation}", func(r reminder) string { return optional.GetOr(r.recipient.ContactPerson, r.recipient.Name) }},
	{"{number}", func(r reminder) string { return *r.invoice.Number }},
	{"{amount}", func(r reminder) string {
		return money.FormatCents(getOutstandingCents(r.invoice), string(r.company.Language))
	}},
	{"{date}", func(r reminder) string { return r.formatDate(r.invoice.Date) }},
	{"{dueDate}", func(r reminder) string { return r.formatDate(r.invoice.DueDate) }},
	{"{deadline}", func(r reminder) string { return r.formatDate(r.today.AddDays(reminderTermDays)) }},
	{"{service}", func(r reminder) string { return describeService(r.lines) }},
	{"{company}", func(r reminder) string { return r.company.Name }},
	{"{cocNumber}", func(r reminder) string { return r.company.CocNumber }},
	{"{iban}", func(r reminder) string { return businessid.FormatIBAN(r.company.IBAN) }},
}

func (r reminder) formatDate(date calendar.Date) string {
	return date.FormatLong(string(r.company.Language))
}

func listReminderPlaceholders() []string {
	names := make([]string, len(reminderPlaceholders))
	for index, placeholder := range reminderPlaceholders {
		names[index] = placeholder.name
	}
	return names
}

// composeReminder fills the placeholders in one pass, so a value that looks like one stays text.
func composeReminder(source reminder) (subject, body string) {
	var replacements []string
	for _, placeholder := range reminderPlaceholders {
		replacements = append(replacements, placeholder.name, placeholder.getValue(source))
	}
	replacer := strings.NewReplacer(replacements...)
	return replacer.Replace(source.template.Subject), replacer.Replace(source.template.Body + "\n\n" + source.template.StatutoryText)
}

func describeService(lines []model.InvoiceLine) string {
	var descriptions []string
	for _, line := range lines {
		if slices.Contains(descriptions, line.Description) {
			continue
		}
		if len(descriptions) == maxServiceDescriptions {
			return strings.Join(descriptions, ", ") + ", …"
		}
		descriptions = append(descriptions, line.Description)
	}
	return strings.Join(descriptions, ", ")
}
