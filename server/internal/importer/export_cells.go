package importer

import (
	"fmt"
	"strconv"
	"strings"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

var (
	booleanTexts = map[bool]translation{true: {"ja", "yes"}, false: {"nee", "no"}}
	kindTexts    = map[contract.RelationKind]translation{
		contract.RelationKindCustomer: {"klant", "customer"}, contract.RelationKindClient: {"opdrachtgever", "client"},
	}
	vatModeTexts = map[contract.VATMode]translation{
		contract.VATModeNormal:        {"normaal", "normal"},
		contract.VATModeReverseCharge: {"verlegd", "reverse charge"},
		contract.VATModeGAccount:      {"G-rekening", "G-account"},
	}
	weekdayTexts = []translation{
		{"maandag", "Monday"}, {"dinsdag", "Tuesday"}, {"woensdag", "Wednesday"}, {"donderdag", "Thursday"},
		{"vrijdag", "Friday"}, {"zaterdag", "Saturday"}, {"zondag", "Sunday"},
	}
	decimalSeparator     = translation{",", "."}
	columnByIntervalUnit = map[contract.Recurrence]column{
		contract.RecurrenceDay: columnIntervalDays, contract.RecurrenceWeek: columnIntervalWeeks, contract.RecurrenceMonth: columnIntervalMonths,
	}
)

// cellFormatter writes entities as the cells that rowParser reads.
type cellFormatter struct{ language contract.Language }

func (f cellFormatter) formatRelation(source model.Relation) cellValues {
	return cellValues{
		columnStreet: source.Street, columnCity: source.City, columnCountry: source.Country,
		columnKind:               kindTexts[source.Kind].translate(f.language),
		columnContactPerson:      optional.GetOr(source.ContactPerson, ""),
		columnEmail:              optional.GetOr(source.Email, ""),
		columnPhone:              optional.GetOr(source.Phone, ""),
		columnVATNumber:          optional.GetOr(source.VATNumber, ""),
		columnCocNumber:          optional.GetOr(source.CocNumber, ""),
		columnAnnounceEmail:      f.formatBoolean(source.AnnounceEmail),
		columnAnnounceSMS:        f.formatBoolean(source.AnnounceSMS),
		columnLeadDays:           formatOptionalInteger(source.LeadDays),
		columnPaysOnSite:         f.formatBoolean(source.PaysOnSite),
		columnInvoicePerCustomer: f.formatBoolean(source.InvoicePerCustomer),
		columnActive:             f.formatBoolean(source.Active),
	}
}

func (cellFormatter) formatObject(source model.Object) cellValues {
	return cellValues{
		columnObjectLabel: source.Label, columnObjectAddress: source.Address,
		columnNotes: optional.GetOr(source.Notes, ""), columnRoutePosition: formatOptionalInteger(source.RoutePosition),
	}
}

func (f cellFormatter) formatOrder(source exportedOrder) cellValues {
	return cellValues{
		columnDescription: source.Description, columnCategory: source.CategoryName,
		columnPrice:            fmt.Sprintf("%d%s%02d", source.AmountCents/100, decimalSeparator.translate(f.language), source.AmountCents%100),
		columnPriceIncludesVAT: f.formatBoolean(source.PriceIncludesVAT),
		columnVATRate:          strconv.Itoa(source.VATRate),
		columnVATMode:          vatModeTexts[source.VATMode].translate(f.language),
		columnGAccountPercent:  formatOptionalInteger(source.GAccountPercent),
	}
}

func (f cellFormatter) formatSeries(source exportedSeries) cellValues {
	cells := cellValues{
		columnStartDate: optional.GetOr(source.VisitDate, source.StartDate).String(),
		columnMinutes:   strconv.Itoa(source.Minutes), columnEmployee: source.EmployeeName, columnSeriesNote: optional.GetOr(source.Note, ""),
		columnWeekNumbers:      joinIntegers(source.WeekNumbers, strconv.Itoa),
		columnExcludedWeekdays: joinIntegers(source.ExcludedWeekdays, f.formatWeekday),
	}
	if intervalColumn, hasInterval := columnByIntervalUnit[source.Recurrence]; hasInterval {
		cells[intervalColumn] = strconv.Itoa(source.Interval)
	}
	if source.Weekday != nil {
		cells[columnWeekday] = f.formatWeekday(*source.Weekday)
	}
	if source.EndDate != nil && source.VisitDate == nil {
		cells[columnEndDate] = source.EndDate.String()
	}
	return cells
}

func (f cellFormatter) formatBoolean(value bool) string {
	return booleanTexts[value].translate(f.language)
}

func (f cellFormatter) formatWeekday(weekday int) string {
	return weekdayTexts[weekday-1].translate(f.language)
}

func formatOptionalInteger(value *int) string {
	if value == nil {
		return ""
	}
	return strconv.Itoa(*value)
}

func joinIntegers(values []int, format func(int) string) string {
	texts := make([]string, len(values))
	for index, value := range values {
		texts[index] = format(value)
	}
	return strings.Join(texts, ", ")
}
