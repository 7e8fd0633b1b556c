package importer

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/textnorm"
)

const (
	maxAmountCents = 100_000_000
	maxInterval    = 365
	maxWeekNumber  = 53
)

// parser converts the text of a filled cell, or returns the reason why it cannot.
type parser[T any] func(text string) (T, reason)

var (
	// currencyPattern matches only at the ends: removing the sign from 18€50 would give 1850.
	currencyPattern = regexp.MustCompile(`^(€|euro?) ?| ?(€|euro?)$`)
	// digitGroupPattern matches the space or apostrophe in 1 250, but not the space between two prices.
	digitGroupPattern = regexp.MustCompile(`[ '](\d{3})\b`)
	// ambiguousAmountPattern matches 1.250 and 1,250, whose separator has two readings.
	ambiguousAmountPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	plainAmountPattern     = regexp.MustCompile(`^\d{1,9}([.,]\d{1,20})?$`)
	dutchAmountPattern     = regexp.MustCompile(`^\d{1,3}(\.\d{3}){1,2}(,\d{1,2})?$`)
	englishAmountPattern   = regexp.MustCompile(`^\d{1,3}(,\d{3}){1,2}(\.\d{1,2})?$`)
	wholeEurosPattern      = regexp.MustCompile(`[.,][-–=]+$`)

	zeroFractionPattern = regexp.MustCompile(`^(\d+)[.,]00?$`)
	fractionPattern     = regexp.MustCompile(`^0[.,]\d\d?$`)
	listItemPattern     = regexp.MustCompile(`[^\s,;/+.]+`)
	intervalPattern     = regexp.MustCompile(`^(?:(?:1 ?x )?per |elke |iedere |om de |every )?(\d+)?[ -]?([a-z]*)\.?$`)
	// truncatedWeekPairPattern matches 10,2: what Excel keeps of weeks 10,20 after reading them as a number.
	truncatedWeekPairPattern = regexp.MustCompile(`^\d\d?[.,][1-5]$`)
)

var (
	parseBoolean = newChoiceParser(reasonInvalidBoolean, map[bool]string{
		true: "ja j yes y x 1 waar true", false: "nee neen n no 0 onwaar false",
	})
	parseKind = newChoiceParser(reasonInvalidKind, map[contract.RelationKind]string{
		contract.RelationKindCustomer: "klant customer", contract.RelationKindClient: "opdrachtgever client",
	})
	parseVATMode = newChoiceParser(reasonInvalidVATMode, map[contract.VATMode]string{
		contract.VATModeNormal:        "normaal normal",
		contract.VATModeReverseCharge: "verlegd btwverlegd medecontractant reversecharge reversecharged",
		contract.VATModeGAccount:      "grekening gaccount",
	})
	parseCountryName = newChoiceParser(reasonInvalidCountry, map[string]string{
		"NL": "nederland netherlands thenetherlands holland nld", "BE": "belgie belgium belgique bel b",
		"DE": "duitsland germany deutschland", "FR": "frankrijk france", "LU": "luxemburg luxembourg",
	})
	parseIntervalUnit = newChoiceParser(reasonInvalidInterval, map[contract.Recurrence]string{
		contract.RecurrenceDay:   "d dag dagen dagelijks day days daily",
		contract.RecurrenceWeek:  "w wk wkn week weken wekelijks weeks weekly",
		contract.RecurrenceMonth: "m mnd maand maanden maandelijks month months monthly",
		contract.RecurrenceNone:  "eenmalig once",
	})
)

// newChoiceParser accepts the space-separated keywords of each value, in any case.
func newChoiceParser[T comparable](failure reason, keywordsByValue map[T]string) parser[T] {
	valueByKeyword := map[string]T{}
	for value, keywords := range keywordsByValue {
		for keyword := range strings.FieldsSeq(keywords) {
			valueByKeyword[keyword] = value
		}
	}
	return func(text string) (T, reason) {
		value, isKnown := valueByKeyword[foldKeyword(text)]
		if !isKnown {
			return value, failure
		}
		return value, reasonNone
	}
}

func newIntegerParser(minimum, maximum int) parser[int] {
	return func(text string) (int, reason) {
		number, err := strconv.Atoi(trimZeroFraction(text))
		if err != nil {
			return 0, reasonInvalidInteger
		}
		if number < minimum || number > maximum {
			return 0, reasonOutOfRange
		}
		return number, reasonNone
	}
}

func newListParser[T any](parseItem parser[T]) parser[[]T] {
	return func(text string) ([]T, reason) {
		var values []T
		for _, item := range listItemPattern.FindAllString(text, -1) {
			value, failure := parseItem(item)
			if failure != reasonNone {
				return nil, failure
			}
			values = append(values, value)
		}
		return values, reasonNone
	}
}

func parseWeekNumbers(text string) ([]int, reason) {
	if truncatedWeekPairPattern.MatchString(text) {
		return nil, reasonAmbiguousWeeks
	}
	return newListParser(newIntegerParser(1, maxWeekNumber))(trimZeroFraction(text))
}

// trimZeroFraction undoes the "2000.0" into which some programs turn a whole number.
func trimZeroFraction(text string) string {
	if !strings.ContainsAny(text, ".,") {
		return text
	}
	return zeroFractionPattern.ReplaceAllString(text, "$1")
}

// parseAmount returns cents. It rounds the long fraction of a calculated cell.
func parseAmount(text string) (int64, reason) {
	text = currencyPattern.ReplaceAllString(textnorm.FoldText(text), "")
	text = wholeEurosPattern.ReplaceAllString(digitGroupPattern.ReplaceAllString(text, "$1"), ",00")
	switch {
	case ambiguousAmountPattern.MatchString(text):
		return 0, reasonAmbiguousAmount
	case plainAmountPattern.MatchString(text):
	case dutchAmountPattern.MatchString(text):
		text = strings.ReplaceAll(text, ".", "")
	case englishAmountPattern.MatchString(text):
		text = strings.ReplaceAll(text, ",", "")
	default:
		return 0, reasonInvalidAmount
	}
	cents := decimal.RequireFromString(strings.Replace(text, ",", ".", 1)).Shift(2).Round(0).IntPart()
	if cents > maxAmountCents {
		return 0, reasonOutOfRange
	}
	return cents, reasonNone
}

// newPercentageParser also reads 0.21, the raw value of a cell that shows 21%.
func newPercentageParser(minimum int) parser[int] {
	return func(text string) (int, reason) {
		if fractionPattern.MatchString(text) {
			text = (text + "0")[2:4]
		}
		return newIntegerParser(minimum, 100)(strings.TrimRight(text, " %"))
	}
}

func parseMinutes(text string) (int, reason) {
	for _, unit := range []string{"minuten", "minutes", "min"} {
		text = strings.TrimSuffix(strings.ToLower(text), unit)
	}
	return newIntegerParser(1, 24*60)(strings.TrimSpace(text))
}

func parseCountry(text string) (string, reason) {
	if len(text) == len("NL") {
		return text, reasonNone
	}
	return parseCountryName(text)
}

func parseWeekday(text string) (int, reason) {
	if weekday, isKnown := weekdayByName[foldKeyword(text)]; isKnown {
		return weekday, reasonNone
	}
	if weekday, failure := newIntegerParser(1, 7)(text); failure == reasonNone {
		return weekday, reasonNone
	}
	return 0, reasonInvalidWeekday
}

type interval struct {
	unit  contract.Recurrence
	count int
}

// newIntervalParser reads "4", "4 weken" or "monthly". defaultUnit is that of a bare number, and
// is empty for a column whose header names no unit.
func newIntervalParser(defaultUnit contract.Recurrence) parser[interval] {
	return func(text string) (interval, reason) {
		match := intervalPattern.FindStringSubmatch(trimZeroFraction(textnorm.FoldText(text)))
		// "Om de week" means every week to some and every other week to others.
		if match == nil || match[1] == "" && (match[2] == "" || strings.HasPrefix(match[0], "om de ")) {
			return interval{}, reasonInvalidInterval
		}
		result, failure := interval{unit: defaultUnit, count: 1}, reasonNone
		if match[1] != "" {
			result.count, failure = newIntegerParser(1, maxInterval)(match[1])
		}
		if failure == reasonNone && (match[2] != "" || defaultUnit == "") {
			result.unit, failure = parseIntervalUnit(match[2])
		}
		return result, failure
	}
}
