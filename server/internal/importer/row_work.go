package importer

import (
	"fmt"
	"math"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/relation"
)

const (
	defaultMinutes = 30
	monday         = 1
)

// work is the object, order and series that a row describes, without their ids.
type work struct {
	object model.Object
	// order and series are nil when the row describes none.
	order  *model.Order
	series *model.Series
	// Rows of one object with equal keys describe the same order or series.
	orderKey, seriesKey        string
	categoryName, employeeName string
	isEmpty                    bool
	// dependsOnVATChoice is true for a price of which the row does not say whether it includes VAT.
	dependsOnVATChoice bool
	notices            []contract.ImportNoticeCode
}

var intervalColumns = []struct {
	column column
	parse  parser[interval]
}{
	{columnIntervalWeeks, newIntervalParser(contract.RecurrenceWeek)},
	{columnIntervalDays, newIntervalParser(contract.RecurrenceDay)},
	{columnIntervalMonths, newIntervalParser(contract.RecurrenceMonth)},
	{columnInterval, newIntervalParser("")},
}

func (p rowParser) readWork(r *rowReader) work {
	result := work{
		object: model.Object{
			Label: r.readText(columnObjectLabel), Address: r.readText(columnObjectAddress), Notes: optional.TrimText(new(r.readText(columnNotes))),
			RoutePosition: readValue(r, columnRoutePosition, newIntegerParser(0, math.MaxInt32/2)),
		},
		orderKey:     r.joinCells(entityOrder),
		categoryName: r.readText(columnCategory), employeeName: r.readText(columnEmployee),
	}
	hasSeriesCells := r.joinCells(entitySeries) != ""
	result.isEmpty = result.object == model.Object{} && result.orderKey == "" && !hasSeriesCells
	if hasSeriesCells {
		p.readSeries(r, &result)
	}
	if result.orderKey != "" || result.series != nil {
		p.readOrder(r, &result)
	}
	return result
}

func (p rowParser) readOrder(r *rowReader, target *work) {
	order := relation.NewOrder(p.actor)
	order.Description = r.readText(columnDescription)
	amountCents, includesVAT := readPrice(r)
	if amountCents == nil {
		// A VAT rate or a category that was filled down the whole column makes no order.
		if order.Description == "" && target.series == nil {
			return
		}
		target.notices = append(target.notices, contract.ImportNoticeCodeNoPrice)
	}
	target.dependsOnVATChoice = amountCents != nil && includesVAT == nil
	order.AmountCents = optional.GetOr(amountCents, 0)
	order.PriceIncludesVAT = optional.GetOr(includesVAT, p.pricesIncludeVAT)
	order.VATRate = optional.GetOr(readValue(r, columnVATRate, newPercentageParser(0)), order.VATRate)
	order.GAccountPercent = readValue(r, columnGAccountPercent, newPercentageParser(1))
	if order.GAccountPercent != nil {
		order.VATMode = contract.VATModeGAccount
	}
	order.VATMode = optional.GetOr(readValue(r, columnVATMode, parseVATMode), order.VATMode)
	r.addFieldErrors(relation.NormalizeOrder(&order, p.actor.Country))
	target.order = &order
}

// readPrice prefers a column whose header says whether it includes VAT.
func readPrice(r *rowReader) (amountCents *int64, includesVAT *bool) {
	if netCents := readValue(r, columnNetPrice, parseAmount); netCents != nil {
		return netCents, new(false)
	}
	if grossCents := readValue(r, columnGrossPrice, parseAmount); grossCents != nil {
		return grossCents, new(true)
	}
	return readValue(r, columnPrice, parseAmount), readValue(r, columnPriceIncludesVAT, parseBoolean)
}

func (p rowParser) readSeries(r *rowReader, target *work) {
	series := model.Series{
		CompanyID:        p.actor.CompanyID,
		Minutes:          optional.GetOr(readValue(r, columnMinutes, parseMinutes), defaultMinutes),
		Note:             optional.TrimText(new(r.readText(columnSeriesNote))),
		Weekday:          readValue(r, columnWeekday, parseWeekday),
		WeekNumbers:      optional.GetOr(readValue(r, columnWeekNumbers, parseWeekNumbers), nil),
		ExcludedWeekdays: optional.GetOr(readValue(r, columnExcludedWeekdays, newListParser(parseWeekday)), nil),
		EndDate:          readValue(r, columnEndDate, r.table.parseDate),
	}
	repetition := readInterval(r, len(series.WeekNumbers) > 0)
	series.Recurrence, series.Interval = repetition.unit, repetition.count
	startDate := readValue(r, columnStartDate, r.table.parseDate)
	switch {
	case startDate == nil && series.Recurrence == contract.RecurrenceWeekNumbers:
		startDate, series.Weekday = &p.today, new(optional.GetOr(series.Weekday, monday))
	case startDate == nil && series.Recurrence == contract.RecurrenceNone:
		return
	case startDate == nil:
		// Customers would be sent announcements of any date that was assumed here.
		target.notices = append(target.notices, contract.ImportNoticeCodeNoFirstDate)
		return
	case startDate.Before(p.today) && series.Recurrence == contract.RecurrenceNone:
		target.notices = append(target.notices, contract.ImportNoticeCodePastDate)
		return
	}
	series.StartDate = *startDate
	// A first date only sets the rhythm, so it may lie further back than that of a new series.
	r.addFieldErrors(planning.NormalizeRule(&series, calendar.Min(p.today, series.StartDate)))
	target.series = &series
	target.seriesKey = fmt.Sprintln(series.Recurrence, series.Interval, series.StartDate, series.EndDate, optional.GetOr(series.Weekday, 0),
		series.WeekNumbers, series.ExcludedWeekdays, series.Minutes, foldName(target.employeeName), optional.GetOr(series.Note, ""))
}

func readInterval(r *rowReader, hasWeekNumbers bool) interval {
	result := interval{unit: contract.RecurrenceNone, count: 1}
	if hasWeekNumbers {
		result.unit = contract.RecurrenceWeekNumbers
	}
	for _, candidate := range intervalColumns {
		value := readValue(r, candidate.column, candidate.parse)
		if value == nil {
			continue
		}
		if result.unit != contract.RecurrenceNone {
			r.addError(candidate.column, reasonSeveralIntervals)
		}
		result = *value
	}
	return result
}
