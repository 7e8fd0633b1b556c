package importer

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/internal/contract"
)

func TestParseAmount_ReadsLocalAndRawSpellings(t *testing.T) {
	for text, expectedCents := range map[string]int64{
		"€ 18,50": 1850, "18.5": 1850, "25": 2500, "25,-": 2500, "1.250,00": 125000, "1,250.00": 125000, "1 250,5 EUR": 125050,
		"1.250,-": 125000, "18.499999999999996": 1850, "0": 0,
	} {
		cents, failure := parseAmount(text)

		assert.Equal(t, []any{expectedCents, reasonNone}, []any{cents, failure}, text)
	}
}

func TestParseDate_ReadsTheDayBeforeTheMonth(t *testing.T) {
	for _, text := range []string{"3-2-2027", "03/02/27", "3.2.2027", "2027-02-03", "2027-02-03T00:00:00", "20270203", "wo 3 februari 2027", "Feb 3, 2027"} {
		date, _ := (&table{}).parseDate(text)

		assert.Equal(t, "2027-02-03", date.String(), text)
	}
}

func TestConvertSerialDate_FollowsTheWorkbooksEpoch(t *testing.T) {
	assert.Equal(t, []string{"2027-02-02", "2027-02-02"}, []string{convertSerialDate("46420", false), convertSerialDate("44958", true)})
}

func TestParseInterval_PrefersTheUnitInTheCell(t *testing.T) {
	for text, expected := range map[string]interval{
		"4": {"week", 4}, "4.0": {"week", 4}, "om de 6 weken": {"week", 6}, "8-wekelijks": {"week", 8}, "2 mnd": {"month", 2}, "Daily": {"day", 1},
	} {
		parsed, _ := newIntervalParser(contract.RecurrenceWeek)(text)

		assert.Equal(t, expected, parsed, text)
	}
}

func TestParsePercentage_ReadsAFormattedCellsFraction(t *testing.T) {
	for text, expected := range map[string]int{"21": 21, "21 %": 21, "21,00%": 21, "0.21": 21, "0.09": 9, "0,3": 30, "0": 0} {
		parsed, _ := newPercentageParser(0)(text)

		assert.Equal(t, expected, parsed, text)
	}
}

func TestParseRow_JoinsTheStreetWithItsNumberAndSuffixOnce(t *testing.T) {
	for _, cells := range []string{"Dijk;12;A", "Dijk 12;;A", "Dijk 12;12;A", "Dijk 12-A;12;A"} {
		rows := mustParseFile(t, "Naam;Postcode;Plaats;Straat;Huisnummer;Toevoeging\nA;8321AA;Urk;"+cells)

		assert.Equal(t, "Dijk 12-A", rows[0].relation.Street, cells)
	}
}

func TestParseRow_RestoresTheLeadingZeroOfAnEnterpriseNumber(t *testing.T) {
	rows := mustParseFile(t, testHeader+";Land;Ondernemingsnummer\nA;Meir 2;2000;Antwerpen;BE;428759497")

	assert.Equal(t, new("0428759497"), rows[0].relation.CocNumber)
}

func TestParseRow_RejectsWhatItCannotReadWithCertainty(t *testing.T) {
	for _, testCase := range []struct {
		headers, cells string
		expectedReason reason
	}{
		{"Prijs", "1.250", reasonAmbiguousAmount},
		{"Prijs", "-5", reasonInvalidAmount},
		{"Prijs", "18€50", reasonInvalidAmount},
		{"Prijs", "15 20", reasonInvalidAmount},
		{"Prijs", "1000000,01", reasonOutOfRange},
		{"Prijs", "18;50", reasonTooManyCells},
		{"Prijs;Btw", "18;12", "invalid_vat_rate"},
		{"Telefoon", "3,16E+10", reasonInvalidPhone},
		{"E-mail", "a@example.com, b@example.com", "invalid_email"},
		{"Eerste datum", "30-2-2027", reasonInvalidDate},
		{"Eerste datum;Einddatum", "02/03/2027;02/23/2027", reasonAmbiguousDate},
		{"Frequentie", "4", reasonInvalidInterval},
		{"Frequentie", "om de week", reasonInvalidInterval},
		{"Weeknummers", "10.2", reasonAmbiguousWeeks},
		{"Weeknummers", "4.3", reasonAmbiguousWeeks},
		{"Weken;Maanden", "4;1", reasonSeveralIntervals},
		{"Weeknummers", "10-20", reasonInvalidInteger},
		{"Contactpersoon", "Zo\ufffd", reasonDamagedText},
		{"Notities", strings.Repeat("a", 2001), reasonTooLong},
	} {
		rowErrors := mustParseFile(t, testHeader+";"+testCase.headers+"\nA;Dijk 1;8321AA;Urk;"+testCase.cells)[0].errors

		require.NotEmpty(t, rowErrors, testCase.cells)
		assert.EqualValues(t, testCase.expectedReason, rowErrors[0].Reason, testCase.cells)
	}
}

// FuzzParseRow puts a value in one column of an otherwise valid row. The row must be rejected with
// a message, or else satisfy the database's constraints.
func FuzzParseRow(f *testing.F) {
	header := make([]string, len(columnDefinitions))
	for index, definition := range columnDefinitions {
		header[index] = definition.header.english
		for _, text := range []string{"", "\x00", "0", "€ 1.250,00", "2-2-2027", "99999999999999999999"} {
			f.Add(uint8(index), text)
		}
	}
	validCells := map[column]string{columnName: "A", columnStreet: "Dijk 1", columnPostcode: "8321AA", columnCity: "Urk", columnPrice: "20", columnStartDate: "2027-02-02"}

	f.Fuzz(func(t *testing.T, columnIndex uint8, text string) {
		if !utf8.ValidString(text) {
			t.Skip("decoding refuses the file")
		}
		cells := make([]string, len(header))
		for index, definition := range columnDefinitions {
			cells[index] = validCells[definition.column]
		}
		cells[int(columnIndex)%len(cells)] = text
		source := buildTable(sheet{rows: []row{{1, header}, {2, cells}}})

		parsed := testParser.parseTables([]*table{source})[0]

		translateErrors(parsed.errors, contract.LanguageEN)
		for _, rowError := range parsed.errors {
			require.NotEmpty(t, rowError.Message)
			require.NotContains(t, rowError.Name+rowError.Detail, "\x00")
		}
		if parsed.isRejected() {
			return
		}
		require.NotContains(t, []string{parsed.relation.Name, parsed.relation.Street, parsed.relation.City}, "")
		require.Regexp(t, `^[A-Z]{2}$`, parsed.relation.Country)
		require.NotContains(t, parsed.relation.SearchText+parsed.work.object.Label, "\x00")
		if order := parsed.work.order; order != nil {
			require.True(t, order.AmountCents >= 0 && order.AmountCents <= maxAmountCents)
		}
		if series := parsed.work.series; series != nil {
			require.True(t, series.Interval > 0 && series.Minutes > 0 && parsed.work.order != nil)
		}
	})
}
