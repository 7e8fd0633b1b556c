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

func (f cellFormatter) appendRelation(cells []cell, source model.Relation) []cell {
	return append(cells,
		cell{columnStreet, source.Street},
		cell{columnCity, source.City},
		cell{columnCountry, source.Country},
		cell{columnKind, kindTexts[source.Kind].translate(f.language)},
		cell{columnContactPerson, optional.GetOr(source.ContactPerson, "")},
		cell{columnEmail, optional.GetOr(source.Email, "")},
		cell{columnPhone, optional.GetOr(source.Phone, "")},
		cell{columnVATNumber, optional.GetOr(source.VATNumber, "")},
		cell{columnCocNumber, optional.GetOr(source.CocNumber, "")},
		cell{columnAnnounceEmail, f.formatBoolean(source.AnnounceEmail)},
		cell{columnAnnounceSMS, f.formatBoolean(source.AnnounceSMS)},
		cell{columnLeadDays, formatOptionalInteger(source.LeadDays)},
		cell{columnPaysOnSite, f.formatBoolean(source.PaysOnSite)},
		cell{columnInvoicePerCustomer, f.formatBoolean(source.InvoicePerCustomer)},
		cell{columnActive, f.formatBoolean(source.Active)},
	)
}

func (f cellFormatter) appendWork(cells []cell, source exportedWork) []cell {
	cells = f.appendObject(cells, source.object)
	if source.order != nil {
		cells = f.appendOrder(cells, source.order)
	}
	if source.series != nil {
		cells = f.appendSeries(cells, source.series)
	}
	return cells
}

func (cellFormatter) appendObject(cells []cell, source *model.Object) []cell {
	return append(cells,
		cell{columnObjectLabel, source.Label},
		cell{columnObjectAddress, source.Address},
		cell{columnNotes, optional.GetOr(source.Notes, "")},
		cell{columnRoutePosition, formatOptionalInteger(source.RoutePosition)},
	)
}

func (f cellFormatter) appendOrder(cells []cell, source *exportedOrder) []cell {
	return append(cells,
		cell{columnDescription, source.Description},
		cell{columnCategory, source.CategoryName},
		cell{columnPrice, fmt.Sprintf("%d%s%02d", source.AmountCents/100, decimalSeparator.translate(f.language), source.AmountCents%100)},
		cell{columnPriceIncludesVAT, f.formatBoolean(source.PriceIncludesVAT)},
		cell{columnVATRate, strconv.Itoa(source.VATRate)},
		cell{columnVATMode, vatModeTexts[source.VATMode].translate(f.language)},
		cell{columnGAccountPercent, formatOptionalInteger(source.GAccountPercent)},
	)
}

func (f cellFormatter) appendSeries(cells []cell, source *exportedSeries) []cell {
	cells = append(cells,
		cell{columnStartDate, optional.GetOr(source.VisitDate, source.StartDate).String()},
		cell{columnMinutes, strconv.Itoa(source.Minutes)},
		cell{columnEmployee, source.EmployeeName},
		cell{columnSeriesNote, optional.GetOr(source.Note, "")},
		cell{columnWeekNumbers, joinIntegers(source.WeekNumbers, strconv.Itoa)},
		cell{columnExcludedWeekdays, joinIntegers(source.ExcludedWeekdays, f.formatWeekday)},
	)
	if intervalColumn, hasInterval := columnByIntervalUnit[source.Recurrence]; hasInterval {
		cells = append(cells, cell{intervalColumn, strconv.Itoa(source.Interval)})
	}
	if source.Weekday != nil {
		cells = append(cells, cell{columnWeekday, f.formatWeekday(*source.Weekday)})
	}
	if source.EndDate != nil && source.VisitDate == nil {
		cells = append(cells, cell{columnEndDate, source.EndDate.String()})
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
