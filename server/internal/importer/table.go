package importer

import (
	"slices"
	"strings"
	"unicode"

	"github.com/xuri/excelize/v2"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/textnorm"
)

const (
	maxHeaderRowIndex    = 50
	minHeaderColumnCount = 3
	maxHeaderByteCount   = 100
)

var (
	columnByHeader = indexHeaders()
	totalLabels    = []string{"totaal", "subtotaal", "eindtotaal", "total", "subtotal"}
)

// table is a sheet's header with the data rows under it.
type table struct {
	sheet
	header        []string
	indexByColumn map[column]int
	// hasMonthFirstDates is true when a date in the table is valid only with its month first.
	hasMonthFirstDates bool
	// hasDayFirstDates is true when a date in the table is valid only with its day first.
	hasDayFirstDates bool
}

func indexHeaders() map[string]column {
	columns := map[string]column{}
	for _, definition := range columnDefinitions {
		aliases := strings.FieldsFunc(definition.aliases, func(character rune) bool { return character == ',' })
		for _, header := range append(aliases, definition.header.dutch, definition.header.english) {
			columns[foldKeyword(header)] = definition.column
		}
	}
	return columns
}

// foldKeyword keeps only the letters and digits of text, in lower case and without accents.
func foldKeyword(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, textnorm.FoldText(text))
}

// mapColumns returns the index of each recognized column. Of two headers for one column, the
// template's own wins over an alias, and otherwise the first.
func mapColumns(header []string) map[column]int {
	indexByColumn := map[column]int{}
	for index, cell := range header {
		if len(cell) > maxHeaderByteCount {
			continue
		}
		keyword := foldKeyword(cell)
		recognized, isRecognized := columnByHeader[keyword]
		previousIndex, isTaken := indexByColumn[recognized]
		if isRecognized && (!isTaken || isTemplateHeader(cell, recognized) && !isTemplateHeader(header[previousIndex], recognized)) {
			indexByColumn[recognized] = index
		}
		// "Nr" is the house number only right after the street; elsewhere it numbers the customers.
		if streetIndex, hasStreet := indexByColumn[columnStreet]; hasStreet && index == streetIndex+1 && slices.Contains([]string{"nr", "no", "nummer", "number"}, keyword) {
			indexByColumn[columnHouseNumber] = index
		}
	}
	return indexByColumn
}

func isTemplateHeader(cell string, recognized column) bool {
	header := definitionByColumn[recognized].header
	return foldKeyword(cell) == foldKeyword(header.dutch) || foldKeyword(cell) == foldKeyword(header.english)
}

// findHeaderIndex returns the index of the first row with enough recognized columns, or -1.
func findHeaderIndex(rows []row) int {
	return slices.IndexFunc(rows[:min(len(rows), maxHeaderRowIndex+1)], func(candidate row) bool {
		return len(mapColumns(candidate.cells)) >= minHeaderColumnCount
	})
}

// findTables returns the sheets that list relations or additions to them, and the names of the
// other sheets that have content.
func findTables(sheets []sheet) (tables []*table, ignoredSheetNames []string, err error) {
	var missingColumns []column
	rowCount, hasRelations := 0, false
	for _, source := range sheets {
		candidate := buildTable(source)
		switch {
		case candidate != nil && (candidate.listsRelations() || candidate.listsAdditions()):
			tables = append(tables, candidate)
			rowCount += len(candidate.rows)
			hasRelations = hasRelations || candidate.listsRelations()
		case len(source.rows) > 0 && source.name != guideSheetName.dutch && source.name != guideSheetName.english:
			ignoredSheetNames = append(ignoredSheetNames, source.name)
		}
		if candidate != nil && missingColumns == nil {
			missingColumns = candidate.listMissingColumns()
		}
	}
	switch {
	case !hasRelations && missingColumns != nil:
		return nil, nil, newMissingColumnsError(missingColumns)
	case !hasRelations:
		return nil, nil, newFileError("no_header", "file has no header row with the columns %v, separated by commas, semicolons or tabs", requiredColumns)
	case rowCount == 0:
		return nil, nil, newFileError("no_rows", "file has no rows under its header")
	case rowCount > maxRowCount:
		return nil, nil, newTooManyRowsError()
	}
	return tables, ignoredSheetNames, nil
}

func newMissingColumnsError(missingColumns []column) error {
	err := newFileError("missing_columns", "header row lacks the required columns %v", missingColumns)
	for _, missing := range missingColumns {
		err.Fields = append(err.Fields, apperror.Field{Field: string(missing), Reason: "required"})
	}
	return err
}

// buildTable returns nil for a sheet without a header row.
func buildTable(source sheet) *table {
	headerIndex := findHeaderIndex(source.rows)
	if headerIndex < 0 {
		return nil
	}
	header := source.rows[headerIndex].cells
	result := &table{sheet: source, header: header, indexByColumn: mapColumns(header)}
	result.rows = slices.DeleteFunc(slices.Clone(source.rows[headerIndex+1:]), result.isPrintLayout)
	result.prepareDates()
	return result
}

// isPrintLayout reports whether a row repeats the header or holds totals, as in a list made for printing.
func (t *table) isPrintLayout(data row) bool {
	if slices.Equal(data.cells, t.header) {
		return true
	}
	reader := rowReader{table: t, row: data}
	return reader.getText(columnPostcode) == "" && slices.Contains(totalLabels, foldKeyword(reader.getText(columnName)))
}

func (t *table) listMissingColumns() []column {
	var missingColumns []column
	for _, required := range requiredColumns {
		if !t.hasColumn(required) {
			missingColumns = append(missingColumns, required)
		}
	}
	return missingColumns
}

func (t *table) hasColumn(candidate column) bool {
	_, exists := t.indexByColumn[candidate]
	return exists
}

func (t *table) listsRelations() bool { return t.listMissingColumns() == nil }

// listsAdditions reports whether the rows add objects and orders to customers of another sheet.
func (t *table) listsAdditions() bool {
	return slices.Equal(t.listMissingColumns(), []column{columnStreet, columnCity})
}

// listUnrecognizedColumns names the columns whose values are not imported. A column without a
// header is named by its letter.
func (t *table) listUnrecognizedColumns() []string {
	var isUnused [maxColumnCount]bool
	for _, data := range t.rows {
		for index, cell := range data.cells {
			isUnused[index] = isUnused[index] || strings.TrimSpace(cell) != ""
		}
	}
	for index, cell := range t.header {
		isUnused[index] = isUnused[index] || strings.TrimSpace(cell) != ""
	}
	for recognized, index := range t.indexByColumn {
		isUnused[index] = t.listsAdditions() && definitionByColumn[recognized].entity == entityRelation && !slices.Contains(customerKeyColumns, recognized)
	}
	var names []string
	for index := range maxColumnCount {
		if !isUnused[index] {
			continue
		}
		name, _ := excelize.ColumnNumberToName(index + 1)
		if index < len(t.header) && strings.TrimSpace(t.header[index]) != "" {
			name = textnorm.TruncateText(textnorm.CollapseSpace(t.header[index]), maxHeaderByteCount)
		}
		names = append(names, name)
	}
	return names
}
