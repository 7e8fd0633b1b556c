package importer

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/textnorm"
)

const (
	minDateYear = 2000
	maxDateYear = 2099
)

var (
	serialDatePattern  = regexp.MustCompile(`^\d{5}(\.\d+)?$`)
	compactDatePattern = regexp.MustCompile(`^(20\d\d)(\d\d)(\d\d)$`)
	timeSuffixPattern  = regexp.MustCompile(`[ t]\d{1,2}:\d\d.*$`)
	datePartPattern    = regexp.MustCompile(`\d+|[a-z]+`)

	monthByName = indexNames(
		"januari january jan", "februari february feb", "maart march mrt mar", "april apr", "mei may", "juni june jun",
		"juli july jul", "augustus august aug", "september sep sept", "oktober october okt oct", "november nov", "december dec")
	weekdayByName = indexNames(
		"maandag monday ma mon", "dinsdag tuesday di tue", "woensdag wednesday wo wed", "donderdag thursday do thu",
		"vrijdag friday vr fri", "zaterdag saturday za sat", "zondag sunday zo sun")
)

// indexNames maps each space-separated name to the 1-based position of its group.
func indexNames(groups ...string) map[string]int {
	numbers := map[string]int{}
	for index, group := range groups {
		for name := range strings.FieldsSeq(group) {
			numbers[name] = index + 1
		}
	}
	return numbers
}

// prepareDates rewrites serial dates as YYYY-MM-DD, which also keeps the download of rejected
// rows readable, and notes which order of day and month the dates prove.
func (t *table) prepareDates() {
	for _, dateColumn := range dateColumns {
		index, exists := t.indexByColumn[dateColumn]
		for _, data := range t.rows {
			if !exists || index >= len(data.cells) {
				continue
			}
			data.cells[index] = convertSerialDate(data.cells[index], t.usesDate1904)
			if parts, isOrderAssumed := splitDate(data.cells[index]); isOrderAssumed {
				t.hasMonthFirstDates = t.hasMonthFirstDates || parts.month > 12 && parts.day <= 12
				t.hasDayFirstDates = t.hasDayFirstDates || parts.day > 12 && parts.month <= 12
			}
		}
	}
}

// convertSerialDate returns any other text unchanged.
func convertSerialDate(text string, usesDate1904 bool) string {
	if !serialDatePattern.MatchString(text) {
		return text
	}
	serial, _ := strconv.ParseFloat(text, 64)
	instant, err := excelize.ExcelDateToTime(serial, usesDate1904)
	if err != nil {
		return text
	}
	return calendar.FromTime(instant).String()
}

type dateParts struct{ year, month, day int }

// splitDate returns zero parts for text that is no date. isOrderAssumed is true when the day and
// the month are both numbers before the year, which it reads day first.
func splitDate(text string) (parts dateParts, isOrderAssumed bool) {
	text = timeSuffixPattern.ReplaceAllString(textnorm.FoldText(text), "")
	text = compactDatePattern.ReplaceAllString(text, "$1-$2-$3")
	var numbers []int
	namedMonth := 0
	for _, part := range datePartPattern.FindAllString(text, -1) {
		if number, err := strconv.Atoi(part); err == nil {
			numbers = append(numbers, number)
		} else if month, isMonth := monthByName[part]; isMonth {
			namedMonth = month
		} else if _, isWeekday := weekdayByName[part]; !isWeekday {
			return dateParts{}, false
		}
	}
	switch {
	case namedMonth > 0 && len(numbers) == 2:
		parts = dateParts{year: numbers[1], month: namedMonth, day: numbers[0]}
	case namedMonth > 0 || len(numbers) != 3:
		return dateParts{}, false
	case numbers[0] >= minDateYear:
		parts = dateParts{year: numbers[0], month: numbers[1], day: numbers[2]}
	default:
		parts, isOrderAssumed = dateParts{year: numbers[2], month: numbers[1], day: numbers[0]}, true
	}
	if parts.year < 100 {
		parts.year += minDateYear
	}
	return parts, isOrderAssumed
}

// hasUnprovenOrder reports whether text has slashes, as an American date does, and nothing in the
// table shows that its day comes first.
func (t *table) hasUnprovenOrder(text string) bool {
	if t.hasDayFirstDates || !strings.Contains(text, "/") {
		return false
	}
	parts, isOrderAssumed := splitDate(text)
	return isOrderAssumed && parts.day != parts.month
}

// parseDate refuses 02/03/2027 in a table that also holds a date such as 02/23/2027.
func (t *table) parseDate(text string) (calendar.Date, reason) {
	parts, isOrderAssumed := splitDate(text)
	if isOrderAssumed && t.hasMonthFirstDates && parts.day <= 12 && parts.day != parts.month {
		return calendar.Date{}, reasonAmbiguousDate
	}
	date, err := calendar.Parse(fmt.Sprintf("%04d-%02d-%02d", parts.year, parts.month, parts.day))
	if err != nil || parts.year < minDateYear || parts.year > maxDateYear {
		return calendar.Date{}, reasonInvalidDate
	}
	return date, reasonNone
}
