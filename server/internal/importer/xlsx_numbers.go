package importer

import (
	"io/fs"
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"

	"zeemplan/server/internal/optional"
)

var (
	// percentageNumberFormats are Excel's built-in "0%" and "0.00%".
	percentageNumberFormats = []int{9, 10}
	// formatLiteralPattern matches the text in a number format, such as "%" in quotes, which does not scale the value.
	formatLiteralPattern = regexp.MustCompile(`"[^"]*"|\\.`)
)

// resolveAmbiguousNumbers rewrites the cells whose raw value has two readings while their type or
// style has one: the numeric price 15.125 becomes 15.13, and a 1 that shows as 100% becomes 100%.
func resolveAmbiguousNumbers(workbook *excelize.File, archive fs.FS, worksheet sheet) error {
	pricesByCellName := findCells(worksheet, ambiguousAmountPattern.MatchString, columnPrice, columnNetPrice, columnGrossPrice)
	isOne := func(text string) bool { return trimZeroFraction(text) == "1" }
	percentagesByCellName := findCells(worksheet, isOne, columnGAccountPercent, columnVATRate)
	if len(pricesByCellName) == 0 && len(percentagesByCellName) == 0 {
		return nil
	}
	return visitStoredCells(archive, worksheet.name, func(cell storedCell) {
		if !cell.isNumeric() {
			return
		}
		if text, isPrice := pricesByCellName[cell.Name]; isPrice {
			if amount, err := decimal.NewFromString(*text); err == nil {
				*text = amount.StringFixed(2)
			}
		}
		if text, isPercentage := percentagesByCellName[cell.Name]; isPercentage && hasPercentageFormat(workbook, cell) {
			*text = "100%"
		}
	})
}

// findCells returns the matching cells of columns by a name such as F2.
func findCells(worksheet sheet, isMatch func(text string) bool, columns ...column) map[string]*string {
	headerIndex := findHeaderIndex(worksheet.rows)
	if headerIndex < 0 {
		return nil
	}
	textsByCellName := map[string]*string{}
	for recognized, index := range mapColumns(worksheet.rows[headerIndex].cells) {
		if !slices.Contains(columns, recognized) {
			continue
		}
		for _, data := range worksheet.rows[headerIndex+1:] {
			if index < len(data.cells) && isMatch(data.cells[index]) {
				// The coordinates come from the worksheet, so they are valid.
				cellName, _ := excelize.CoordinatesToCellName(index+1, data.number)
				textsByCellName[cellName] = &data.cells[index]
			}
		}
	}
	return textsByCellName
}

// hasPercentageFormat is false for a style that the workbook does not define.
func hasPercentageFormat(workbook *excelize.File, cell storedCell) bool {
	style, err := workbook.GetStyle(cell.StyleID)
	if err != nil {
		return false
	}
	customFormat := formatLiteralPattern.ReplaceAllString(optional.GetOr(style.CustomNumFmt, ""), "")
	return slices.Contains(percentageNumberFormats, style.NumFmt) || strings.Contains(customFormat, "%")
}
