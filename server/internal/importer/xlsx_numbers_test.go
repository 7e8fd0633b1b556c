package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// parseWorkbookRow parses one customer on a workbook's second sheet. Both values get style.
func parseWorkbookRow(t *testing.T, price, gAccountShare any, style excelize.Style) *parsedRow {
	const sheetName = "Klanten"
	workbook := excelize.NewFile()
	_, err := workbook.NewSheet(sheetName)
	require.NoError(t, err)
	styleID, err := workbook.NewStyle(&style)
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow(sheetName, "A2", &[]any{"Naam", "Straat", "Postcode", "Plaats", "Prijs", "G-rekening (%)"}))
	require.NoError(t, workbook.SetSheetRow(sheetName, "A4", &[]any{"Aalders", "Dijk 1", "8321 AA", "Urk", price, gAccountShare}))
	require.NoError(t, workbook.SetCellStyle(sheetName, "E4", "F4", styleID))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return mustParseFile(t, content.String())[0]
}

func TestParseFile_RoundsANumericPriceWithThreeDecimals(t *testing.T) {
	parsed := parseWorkbookRow(t, 15.125, nil, excelize.Style{})

	require.Empty(t, parsed.errors)
	assert.Equal(t, int64(1513), parsed.work.order.AmountCents)
}

func TestParseFile_RejectsATextPriceWithTwoReadings(t *testing.T) {
	parsed := parseWorkbookRow(t, "1.250", nil, excelize.Style{})

	require.Len(t, parsed.errors, 1)
	assert.Equal(t, string(reasonAmbiguousAmount), parsed.errors[0].Reason)
}

func TestParseFile_ReadsAShareOfOneAsItsCellShowsIt(t *testing.T) {
	for name, testCase := range map[string]struct {
		style           excelize.Style
		expectedPercent int
	}{
		"built-in percentage": {excelize.Style{NumFmt: 9}, 100},
		"custom percentage":   {excelize.Style{CustomNumFmt: new(`0.0\ %`)}, 100},
		"no format":           {excelize.Style{}, 1},
		"literal sign":        {excelize.Style{CustomNumFmt: new(`0"%"`)}, 1},
	} {
		parsed := parseWorkbookRow(t, 20, 1, testCase.style)

		assert.Equal(t, &testCase.expectedPercent, parsed.work.order.GAccountPercent, name)
	}
}
