package importer

import (
	"errors"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/textnorm"
)

const (
	defaultMaxLength = 200
	maxQuotedLength  = 60
)

// maxLengthByColumn holds the limits of openapi.yaml that differ from defaultMaxLength.
var maxLengthByColumn = map[column]int{
	columnPostcode: 20, columnCity: 100, columnEmail: 254, columnPhone: 40, columnMobile: 40, columnVATNumber: 40, columnCocNumber: 40,
	columnObjectAddress: 400, columnNotes: 2000, columnDescription: 300, columnCategory: 100, columnSeriesNote: 2000,
}

// placeholders are what people type in a cell that has no value.
var placeholders = []string{"-", "--", "–", "n.v.t.", "n.v.t", "nvt", "n/a"}

// rowReader reads the cells of one row and collects its errors.
type rowReader struct {
	table  *table
	row    row
	errors []contract.ImportError
}

// getText returns the trimmed text of a cell, or "" when the table lacks the column.
func (r *rowReader) getText(source column) string {
	index, exists := r.table.indexByColumn[source]
	if !exists || index >= len(r.row.cells) {
		return ""
	}
	text := strings.TrimSpace(norm.NFC.String(strings.Map(dropInvisible, r.row.cells[index])))
	if slices.ContainsFunc(placeholders, func(placeholder string) bool { return strings.EqualFold(placeholder, text) }) {
		return ""
	}
	return text
}

// dropInvisible removes the control characters, zero-width spaces and direction marks that come
// along with pasted text.
func dropInvisible(character rune) rune {
	isInvisible := unicode.IsControl(character) && !unicode.IsSpace(character)
	if isInvisible || character > unicode.MaxASCII && strings.ContainsRune("\u00ad\u200b\u200e\u200f\u202a\u202c\u202d\u2060\ufeff", character) {
		return -1
	}
	return character
}

// readText is getText with the checks of checkText.
func (r *rowReader) readText(source column) string { return r.checkText(source, r.getText(source)) }

// checkText returns text, and records an error when the column cannot store it.
func (r *rowReader) checkText(target column, text string) string {
	maxLength, hasOwnLimit := maxLengthByColumn[target]
	if !hasOwnLimit {
		maxLength = defaultMaxLength
	}
	if utf8.RuneCountInString(text) > maxLength {
		r.addError(target, reasonTooLong)
	}
	// A replacement character means that a program damaged the text before it reached us.
	if strings.ContainsRune(text, utf8.RuneError) {
		r.addError(target, reasonDamagedText)
	}
	return text
}

// readValue returns nil for an empty or invalid cell.
func readValue[T any](r *rowReader, source column, parse parser[T]) *T {
	text := r.readText(source)
	if text == "" || r.hasError(source) {
		return nil
	}
	value, failure := parse(text)
	if failure != reasonNone {
		r.addError(source, failure)
		return nil
	}
	return &value
}

// joinCells returns the cells that fill one entity as a comparable key, or "" when all are empty.
func (r *rowReader) joinCells(target entity) string {
	var key strings.Builder
	for _, definition := range columnDefinitions {
		if definition.entity != target {
			continue
		}
		if text := r.getText(definition.column); text != "" {
			key.WriteString(string(definition.column) + "=" + text + "\x00")
		}
	}
	return key.String()
}

func (r *rowReader) hasError(target column) bool {
	return slices.ContainsFunc(r.errors, func(rowError contract.ImportError) bool { return rowError.Field == string(target) })
}

func (r *rowReader) addError(target column, failure reason) {
	r.addErrorAbout(target, failure, textnorm.TruncateText(r.getText(target), maxQuotedLength))
}

// addErrorAbout records at most one error per column. detail is the text that its message quotes.
func (r *rowReader) addErrorAbout(target column, failure reason, detail string) {
	if !r.hasError(target) {
		r.errors = append(r.errors, contract.ImportError{
			Sheet: r.table.name, Row: r.row.number, Name: textnorm.TruncateText(r.getText(columnName), maxQuotedLength),
			Field: string(target), Reason: string(failure), Detail: detail,
		})
	}
}

// addFieldErrors records the errors of a Normalize function, whose field names are column names.
func (r *rowReader) addFieldErrors(err error) {
	if validationError, ok := errors.AsType[*apperror.Error](err); ok {
		for _, field := range validationError.Fields {
			r.addError(column(field.Field), reason(field.Reason))
		}
	}
}
