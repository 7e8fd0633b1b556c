package importer

import (
	"strings"

	"zeemplan/server/internal/contract"
)

// reason is why a row was rejected.
type reason string

const (
	reasonNone               reason = ""
	reasonRequired           reason = "required"
	reasonInvalid            reason = "invalid"
	reasonTooLong            reason = "too_long"
	reasonDamagedText        reason = "damaged_text"
	reasonTooManyCells       reason = "too_many_cells"
	reasonOutOfRange         reason = "out_of_range"
	reasonInvalidInteger     reason = "invalid_integer"
	reasonInvalidBoolean     reason = "invalid_boolean"
	reasonInvalidKind        reason = "invalid_kind"
	reasonInvalidCountry     reason = "invalid_country"
	reasonInvalidPhone       reason = "invalid_phone"
	reasonInvalidAmount      reason = "invalid_amount"
	reasonAmbiguousAmount    reason = "ambiguous_amount"
	reasonInvalidVATMode     reason = "invalid_vat_mode"
	reasonInvalidDate        reason = "invalid_date"
	reasonAmbiguousDate      reason = "ambiguous_date"
	reasonInvalidWeekday     reason = "invalid_weekday"
	reasonAmbiguousWeeks     reason = "ambiguous_week_numbers"
	reasonInvalidInterval    reason = "invalid_interval"
	reasonSeveralIntervals   reason = "several_intervals"
	reasonDuplicateRow       reason = "duplicate_row"
	reasonDuplicateRelation  reason = "duplicate_relation"
	reasonNotACustomer       reason = "not_a_customer"
	reasonUnknownClient      reason = "unknown_client"
	reasonAmbiguousClient    reason = "ambiguous_client"
	reasonUnknownCustomer    reason = "unknown_customer"
	reasonRelatedRowRejected reason = "related_row_rejected"
)

// messageByReason is on the server, and not in the app, because the download of rejected rows
// prints the same texts. The literal keys are reasons of the Normalize functions.
var messageByReason = map[reason]translation{
	reasonRequired:           {"{column} ontbreekt.", "{column} is missing."},
	reasonInvalid:            {"{column} ‘{detail}’ klopt niet.", "{column} ‘{detail}’ is not correct."},
	reasonTooLong:            {"{column} is te lang.", "{column} is too long."},
	reasonDamagedText:        {"{column} ‘{detail}’ bevat een onleesbaar teken. Typ het opnieuw.", "{column} ‘{detail}’ holds an unreadable character. Type it again."},
	reasonTooManyCells:       {"Deze rij heeft meer cellen dan de kop. Zet tekst met een komma of puntkomma tussen aanhalingstekens.", "This row has more cells than the header. Put text with a comma or semicolon in quotation marks."},
	reasonOutOfRange:         {"{column} ‘{detail}’ is te hoog of te laag.", "{column} ‘{detail}’ is too high or too low."},
	reasonInvalidInteger:     {"{column} ‘{detail}’ is geen heel getal.", "{column} ‘{detail}’ is not a whole number."},
	reasonInvalidBoolean:     {"{column}: schrijf ja of nee in plaats van ‘{detail}’.", "{column}: write yes or no instead of ‘{detail}’."},
	reasonInvalidKind:        {"{column}: schrijf klant of opdrachtgever in plaats van ‘{detail}’.", "{column}: write customer or client instead of ‘{detail}’."},
	reasonInvalidCountry:     {"{column} ‘{detail}’ is onbekend. Schrijf een code zoals NL of BE.", "{column} ‘{detail}’ is unknown. Write a code such as NL or BE."},
	reasonInvalidPhone:       {"Het telefoonnummer klopt niet. Schrijf één volledig nummer.", "The phone number is not correct. Write one full number."},
	reasonInvalidAmount:      {"{column} ‘{detail}’ is geen bedrag. Schrijf het als 18,50.", "{column} ‘{detail}’ is not an amount. Write it as 18.50."},
	reasonAmbiguousAmount:    {"{column} ‘{detail}’ is op twee manieren te lezen. Schrijf twee cijfers achter de komma.", "{column} ‘{detail}’ can be read in two ways. Write it with two decimals."},
	reasonInvalidVATMode:     {"{column}: schrijf normaal, verlegd of G-rekening in plaats van ‘{detail}’.", "{column}: write normal, reverse charge or G-account instead of ‘{detail}’."},
	reasonInvalidDate:        {"{column} ‘{detail}’ is geen datum. Schrijf dag-maand-jaar, zoals 23-2-2027.", "{column} ‘{detail}’ is not a date. Write day-month-year, such as 23-2-2027."},
	reasonAmbiguousDate:      {"{column} ‘{detail}’: in dit bestand staat soms de maand voorop. Schrijf alle datums als dag-maand-jaar.", "{column} ‘{detail}’: this file has dates with the month first. Write all dates as day-month-year."},
	reasonInvalidWeekday:     {"{column} ‘{detail}’ is geen dag van de week.", "{column} ‘{detail}’ is not a day of the week."},
	reasonAmbiguousWeeks:     {"{column} ‘{detail}’ lijkt op een kommagetal. Zet een spatie na de komma, zoals 10, 20.", "{column} ‘{detail}’ looks like a decimal number. Put a space after the comma, as in 10, 20."},
	reasonInvalidInterval:    {"{column} ‘{detail}’ is onduidelijk. Schrijf bijvoorbeeld 4 weken.", "{column} ‘{detail}’ is unclear. Write for example 4 weeks."},
	reasonSeveralIntervals:   {"Vul één interval in, of alleen de weeknummers.", "Fill in one interval, or only the week numbers."},
	reasonDuplicateRow:       {"Zelfde naam en postcode als rij {detail}.", "Same name and postcode as row {detail}."},
	reasonDuplicateRelation:  {"Staat al in Zeemplan: {detail}.", "Already in Zeemplan: {detail}."},
	reasonNotACustomer:       {"Alleen een klant kan een opdrachtgever hebben.", "Only a customer can have a paying client."},
	reasonUnknownClient:      {"Opdrachtgever ‘{detail}’ is onbekend of afgewezen. Geef die een eigen rij met de soort opdrachtgever.", "Client ‘{detail}’ is unknown or was rejected. Give it its own row with the kind client."},
	reasonAmbiguousClient:    {"Er zijn meer opdrachtgevers met de naam ‘{detail}’. Gebruik een koppelcode.", "Several clients have the name ‘{detail}’. Use a link code."},
	reasonUnknownCustomer:    {"Er staat geen relatie met deze naam en postcode op het eerste blad.", "The first sheet has no relation with this name and postcode."},
	reasonRelatedRowRejected: {"Rij {detail} van dezelfde relatie is afgewezen.", "Row {detail} of the same relation was rejected."},
	"invalid_postcode":       {"{column} ‘{detail}’ klopt niet: 1234 AB in Nederland, 1234 in België.", "{column} ‘{detail}’ is not correct: 1234 AB in the Netherlands, 1234 in Belgium."},
	"invalid_email":          {"‘{detail}’ is niet één geldig e-mailadres.", "‘{detail}’ is not one valid e-mail address."},
	"invalid_vat_rate":       {"{column} ‘{detail}’ bestaat niet in jouw land.", "{column} ‘{detail}’ does not apply in your country."},
	"before_start":           {"De einddatum ligt voor de eerste datum.", "The end date is before the first date."},
}

// translateErrors sets the message of each error.
func translateErrors(rowErrors []contract.ImportError, language contract.Language) {
	for index, rowError := range rowErrors {
		message, isKnown := messageByReason[reason(rowError.Reason)]
		if !isKnown {
			message = messageByReason[reasonInvalid]
		}
		header := definitionByColumn[column(rowError.Field)].header.translate(language)
		withHeader := strings.Replace(message.translate(language), "{column}", header, 1)
		rowErrors[index].Message = strings.Replace(withHeader, "{detail}", rowError.Detail, 1)
	}
}
