package importer

import (
	"bytes"
	"cmp"
	"net/http"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/textnorm"
)

// MaxFileByteCount is the size limit of an import file.
const MaxFileByteCount = 10 << 20

const (
	maxUnpackedByteCount = 100 << 20
	maxRowCount          = 20_000
	maxColumnCount       = 200
	// maxOtherRowCount bounds the rows that hold no data: titles, headers and the template's guide.
	maxOtherRowCount = 200
	// maxFilledRowCount lets a reader stop early, before it knows which rows hold data.
	maxFilledRowCount = maxRowCount + maxOtherRowCount
)

// File is a file as the user chose it.
type File struct {
	Name    string
	Content []byte
}

// getStoredName returns Name as text that PostgreSQL and a mail header can hold.
func (f File) getStoredName() string {
	name := textnorm.CollapseSpace(strings.Map(dropInvisible, f.Name))
	return cmp.Or(textnorm.TruncateText(name, defaultMaxLength), "import")
}

// sheet holds the rows of a worksheet or a CSV file that are not empty.
type sheet struct {
	// name is empty for a CSV file.
	name string
	rows []row
	// usesDate1904 is true in a workbook whose serial dates count from 1904.
	usesDate1904 bool
}

type row struct {
	// number is the row number that a spreadsheet program shows.
	number int
	cells  []string
}

func (s *sheet) isCSV() bool { return s.name == "" }

// appendRow keeps a row unless it is empty.
func (s *sheet) appendRow(number int, cells []string) error {
	filledCount := len(cells)
	for filledCount > 0 && strings.TrimSpace(cells[filledCount-1]) == "" {
		filledCount--
	}
	if filledCount > maxColumnCount {
		return newTooManyColumnsError(number)
	}
	if filledCount > 0 {
		s.rows = append(s.rows, row{number: number, cells: slices.Clone(cells[:min(len(cells), maxColumnCount)])})
	}
	return nil
}

var (
	zipSignature = []byte("PK\x03\x04")
	// Both .xls files and encrypted .xlsx files are OLE compound files.
	oleSignature = []byte("\xd0\xcf\x11\xe0")
	pdfSignature = []byte("%PDF")
)

// readSheets tells the format by content, because phones do not always keep a file's extension.
func readSheets(content []byte, charset contract.Charset) ([]sheet, error) {
	switch {
	case len(content) > MaxFileByteCount:
		return nil, newFileTooLargeError()
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content)
	case bytes.HasPrefix(content, oleSignature) && hasEncryptedPackage(content):
		return nil, newFileError("password_protected", "file is encrypted; remove its password and save it again")
	case bytes.HasPrefix(content, oleSignature):
		return nil, newFileError("legacy_xls", "file has the .xls format; save it as .xlsx or CSV")
	case bytes.HasPrefix(content, pdfSignature):
		return nil, newFileError("pdf_file", "file is a PDF; use the spreadsheet from which it was made")
	default:
		return readCSV(content, charset)
	}
}

func hasEncryptedPackage(content []byte) bool {
	streamName, err := unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM).NewEncoder().String("EncryptedPackage")
	return err == nil && bytes.Contains(content, []byte(streamName))
}

// newFileError reports a cause for which no row of the file can be imported.
func newFileError(code, format string, arguments ...any) *apperror.Error {
	return apperror.New(http.StatusUnprocessableEntity, code, format, arguments...)
}

func newFileTooLargeError() error {
	return apperror.New(http.StatusRequestEntityTooLarge, "import_too_large",
		"file must have at most %d bytes, and %d when unpacked", MaxFileByteCount, maxUnpackedByteCount)
}

func newUnsupportedFileError(cause any) error {
	return newFileError("unsupported_file", "file must be an intact .xlsx or CSV file: %v", cause)
}

func newTooManyRowsError() error {
	return newFileError("too_many_rows", "file must have at most %d rows; split it", maxRowCount)
}

func newTooManyColumnsError(rowNumber int) error {
	return newFileError("too_many_columns", "row %d must have at most %d columns", rowNumber, maxColumnCount)
}
