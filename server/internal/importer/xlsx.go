package importer

import (
	"archive/zip"
	"bufio"
	"bytes"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"zeemplan/server/internal/optional"
)

var (
	rowEndTag = []byte("</row>")
	// storedFloatPattern matches how programs store 612345678 and 0.55: 6.12345678E8 and
	// 0.55000000000000004. It does not match Excel's display form 3.16E+10, which has lost digits.
	storedFloatPattern = regexp.MustCompile(`^\d\.\d+E-?\d\d?$|^\d+\.\d{13,}$`)
)

// readWorkbook returns the visible worksheets with their raw values: a number has no formatting,
// and a date is a serial number.
func readWorkbook(content []byte) ([]sheet, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newUnsupportedFileError(err)
	}
	if err := checkArchiveLimits(archive); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnpackedByteCount})
	if workbook != nil {
		defer func() { _ = workbook.Close() }()
	}
	if err != nil {
		return nil, newUnsupportedFileError(err)
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil || len(workbook.GetSheetList()) == 0 {
		return nil, newUnsupportedFileError("the archive holds no worksheet")
	}
	var sheets []sheet
	remainingRowCount := maxFilledRowCount
	for _, name := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(name); !isVisible {
			continue
		}
		worksheet := sheet{name: name, usesDate1904: optional.GetOr(properties.Date1904, false)}
		if err := readWorksheet(workbook, &worksheet, remainingRowCount); err != nil {
			return nil, err
		}
		if err := resolveAmbiguousNumbers(workbook, archive, worksheet); err != nil {
			return nil, newUnsupportedFileError(err)
		}
		remainingRowCount -= len(worksheet.rows)
		sheets = append(sheets, worksheet)
	}
	return sheets, nil
}

func readWorksheet(workbook *excelize.File, worksheet *sheet, rowLimit int) error {
	rows, err := workbook.Rows(worksheet.name)
	if err != nil {
		return newUnsupportedFileError(err)
	}
	defer func() { _ = rows.Close() }()
	for number := 1; rows.Next(); number++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return newUnsupportedFileError(err)
		}
		for index, cell := range cells {
			cells[index] = formatStoredFloat(cell)
		}
		if err := worksheet.appendRow(number, cells); err != nil {
			return err
		}
		if len(worksheet.rows) > rowLimit {
			return newTooManyRowsError()
		}
	}
	if err := rows.Error(); err != nil {
		return newUnsupportedFileError(err)
	}
	return nil
}

// formatStoredFloat returns the shortest decimal form of a number, and any other text unchanged.
func formatStoredFloat(text string) string {
	if !strings.Contains(text, ".") || !storedFloatPattern.MatchString(text) {
		return text
	}
	// The pattern matches only valid numbers.
	number, _ := strconv.ParseFloat(text, 64)
	return strconv.FormatFloat(number, 'f', -1, 64)
}

// checkArchiveLimits refuses an oversized workbook before any of it is unpacked into memory or
// parsed. archive/zip fails on an entry that is longer than its declared size.
func checkArchiveLimits(archive *zip.Reader) error {
	var unpackedByteCount uint64
	for _, entry := range archive.File {
		unpackedByteCount += min(entry.UncompressedSize64, maxUnpackedByteCount+1)
	}
	if unpackedByteCount > maxUnpackedByteCount {
		return newFileTooLargeError()
	}
	if slices.ContainsFunc(archive.File, exceedsRowLimit) {
		return newTooManyRowsError()
	}
	return nil
}

// exceedsRowLimit counts a worksheet's rows with values by their tags, which is some twenty times
// faster than parsing them. It leaves what it cannot read to readWorksheet.
func exceedsRowLimit(entry *zip.File) bool {
	if !strings.HasPrefix(entry.Name, "xl/worksheets/") {
		return false
	}
	reader, err := entry.Open()
	if err != nil {
		return false
	}
	defer func() { _ = reader.Close() }()
	scanner := bufio.NewScanner(reader)
	scanner.Split(splitAfterRow)
	filledRowCount := 0
	for filledRowCount <= maxFilledRowCount && scanner.Scan() {
		if bytes.Contains(scanner.Bytes(), []byte("</v>")) || bytes.Contains(scanner.Bytes(), []byte("</is>")) {
			filledRowCount++
		}
	}
	return filledRowCount > maxFilledRowCount
}

func splitAfterRow(data []byte, _ bool) (advance int, token []byte, err error) {
	if rowXML, _, hasEnd := bytes.Cut(data, rowEndTag); hasEnd {
		return len(rowXML) + len(rowEndTag), rowXML, nil
	}
	return 0, nil, nil
}
