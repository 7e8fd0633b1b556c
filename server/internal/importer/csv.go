package importer

import (
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"zeemplan/server/internal/contract"
)

// maxRecordByteCount bounds the memory of one record, which costs about 40 bytes per delimiter.
const maxRecordByteCount = 64 << 10

var (
	delimiters = []rune{';', ',', '\t'}
	// Excel reads this first line as an instruction and does not count it as a row.
	delimiterHintPattern = regexp.MustCompile(`^"?sep=."?\n`)
	lineEndingReplacer   = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte, charset contract.Charset) ([]sheet, error) {
	text, err := decodeText(content, charset)
	if err != nil {
		return nil, newFileError("invalid_encoding", "file is not valid %s; a file saved by Excel for Windows needs charset=windows-1252", charset)
	}
	if strings.ContainsRune(text, 0) {
		return nil, newUnsupportedFileError("it contains NUL bytes")
	}
	text = lineEndingReplacer.Replace(text)
	text = text[len(delimiterHintPattern.FindString(text)):]
	result, err := parseCSV(text, findDelimiter(text), maxFilledRowCount+1)
	if len(result.rows) > maxFilledRowCount {
		return nil, newTooManyRowsError()
	}
	return []sheet{result}, err
}

func decodeText(content []byte, charset contract.Charset) (string, error) {
	decoder := encoding.Nop.NewDecoder()
	if charset == contract.CharsetWindows1252 {
		decoder = charmap.Windows1252.NewDecoder()
	}
	text, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(decoder), encoding.UTF8Validator), content)
	return string(text), err
}

// findDelimiter returns the delimiter with which the text has a header row.
func findDelimiter(text string) rune {
	for _, delimiter := range delimiters {
		// A wrong delimiter can cause errors; the rows before the error still count.
		sample, _ := parseCSV(text, delimiter, maxHeaderRowIndex+1)
		if findHeaderIndex(sample.rows) >= 0 {
			return delimiter
		}
	}
	return delimiters[0]
}

// parseCSV returns the first rowLimit rows that are not empty, or those before an error.
func parseCSV(text string, delimiter rune, rowLimit int) (sheet, error) {
	source := &io.LimitedReader{R: strings.NewReader(text)}
	reader := newCSVReader(source, delimiter)
	// People type quotes inside names without escaping them.
	reader.LazyQuotes = true
	var result sheet
	// A quoted cell can span lines, and still lies in one spreadsheet row.
	continuationLineCount := 0
	for len(result.rows) < rowLimit {
		source.N = maxRecordByteCount
		startOffset := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) && source.N > 0 {
			break
		}
		if err != nil {
			return result, newUnsupportedFileError(err)
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - continuationLineCount
		if slices.ContainsFunc(cells, func(cell string) bool { return strings.Contains(cell, "\n") }) {
			// An unclosed quote would otherwise merge the following rows into one cell.
			if _, err := newCSVReader(strings.NewReader(text[startOffset:reader.InputOffset()]), delimiter).Read(); err != nil {
				return result, newFileError("unclosed_quote", "row %d opens a quotation mark that it does not close", rowNumber)
			}
			continuationLineCount += strings.Count(strings.Join(cells, ""), "\n")
		}
		if source.N == 0 {
			return result, newTooManyColumnsError(rowNumber)
		}
		if err := result.appendRow(rowNumber, cells); err != nil {
			return result, err
		}
	}
	return result, nil
}

func newCSVReader(source io.Reader, delimiter rune) *csv.Reader {
	reader := csv.NewReader(source)
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With tabs, trimming would drop empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
