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

// rowFormatter writes entities into one row, as the cells that rowParser reads.
type rowFormatter struct {
	language      contract.Language
	indexByColumn map[column]int
	cells         []string
}

func (f rowFormatter) setCell(target column, text string) { f.cells[f.indexByColumn[target]] = text }

// setKey sets the cells of customerKeyColumns.
func (f rowFormatter) setKey(source *model.Relation, linkCode string) {
	f.setCell(columnName, source.Name)
	f.setCell(columnPostcode, source.Postcode)
	f.setCell(columnLinkCode, linkCode)
}

func (f rowFormatter) setRelation(source *model.Relation) {
	f.setCell(columnStreet, source.Street)
	f.setCell(columnCity, source.City)
	f.setCell(columnCountry, source.Country)
	f.setCell(columnKind, kindTexts[source.Kind].translate(f.language))
	f.setCell(columnContactPerson, optional.GetOr(source.ContactPerson, ""))
	f.setCell(columnEmail, optional.GetOr(source.Email, ""))
	f.setCell(columnPhone, optional.GetOr(source.Phone, ""))
	f.setCell(columnVATNumber, optional.GetOr(source.VATNumber, ""))
	f.setCell(columnCocNumber, optional.GetOr(source.CocNumber, ""))
	f.setCell(columnAnnounceEmail, f.formatBoolean(source.AnnounceEmail))
	f.setCell(columnAnnounceSMS, f.formatBoolean(source.AnnounceSMS))
	f.setCell(columnLeadDays, formatOptionalInteger(source.LeadDays))
	f.setCell(columnPaysOnSite, f.formatBoolean(source.PaysOnSite))
	f.setCell(columnInvoicePerCustomer, f.formatBoolean(source.InvoicePerCustomer))
	f.setCell(columnActive, f.formatBoolean(source.Active))
}

func (f rowFormatter) setWork(source exportedWork) {
	f.setObject(source.object)
	if source.order != nil {
		f.setOrder(source.order)
	}
	if source.series != nil {
		f.setSeries(source.series)
	}
}

func (f rowFormatter) setObject(source *model.Object) {
	f.setCell(columnObjectLabel, source.Label)
	f.setCell(columnObjectAddress, source.Address)
	f.setCell(columnNotes, optional.GetOr(source.Notes, ""))
	f.setCell(columnRoutePosition, formatOptionalInteger(source.RoutePosition))
}

func (f rowFormatter) setOrder(source *exportedOrder) {
	f.setCell(columnDescription, source.Description)
	f.setCell(columnCategory, source.CategoryName)
	f.setCell(columnPrice, fmt.Sprintf("%d%s%02d", source.AmountCents/100, decimalSeparator.translate(f.language), source.AmountCents%100))
	f.setCell(columnPriceIncludesVAT, f.formatBoolean(source.PriceIncludesVAT))
	f.setCell(columnVATRate, strconv.Itoa(source.VATRate))
	f.setCell(columnVATMode, vatModeTexts[source.VATMode].translate(f.language))
	f.setCell(columnGAccountPercent, formatOptionalInteger(source.GAccountPercent))
}

func (f rowFormatter) setSeries(source *exportedSeries) {
	f.setCell(columnStartDate, optional.GetOr(source.VisitDate, source.StartDate).String())
	f.setCell(columnMinutes, strconv.Itoa(source.Minutes))
	f.setCell(columnEmployee, source.EmployeeName)
	f.setCell(columnSeriesNote, optional.GetOr(source.Note, ""))
	f.setCell(columnWeekNumbers, joinIntegers(source.WeekNumbers, strconv.Itoa))
	f.setCell(columnExcludedWeekdays, joinIntegers(source.ExcludedWeekdays, f.formatWeekday))
	if intervalColumn, hasInterval := columnByIntervalUnit[source.Recurrence]; hasInterval {
		f.setCell(intervalColumn, strconv.Itoa(source.Interval))
	}
	if source.Weekday != nil {
		f.setCell(columnWeekday, f.formatWeekday(*source.Weekday))
	}
	if source.EndDate != nil && source.VisitDate == nil {
		f.setCell(columnEndDate, source.EndDate.String())
	}
}

func (f rowFormatter) formatBoolean(value bool) string {
	return booleanTexts[value].translate(f.language)
}

func (f rowFormatter) formatWeekday(weekday int) string {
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
