package importer

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"slices"
	"strconv"

	"github.com/klauspost/compress/flate"
	"github.com/klauspost/compress/zip"
	"github.com/xuri/excelize/v2"

	"zeemplan/server/internal/prefetch"
)

const (
	// textNumberFormat is Excel's "@": it keeps leading zeros, and keeps "=1+1" text when edited.
	textNumberFormat = 49
	columnWidth      = 22
	wideColumnWidth  = 80
	headerFillColor  = "0369A1"

	rowChunkSize = 100
)

// outputRow returns a row's cells. It runs on another goroutine, while earlier rows are written.
type outputRow func() []string

func wrapRows(rows [][]string) []outputRow {
	wrapped := make([]outputRow, len(rows))
	for index, cells := range rows {
		wrapped[index] = func() []string { return cells }
	}
	return wrapped
}

type outputSheet struct {
	// name may be empty in a workbook with one sheet.
	name   string
	header []string
	rows   []outputRow
	// wideColumnNumber is the 1-based column that holds sentences, or 0.
	wideColumnNumber int
}

// renderWorkbook returns an .xlsx file in which every cell is text, so that none acts as a formula.
func renderWorkbook(sheets []outputSheet) ([]byte, error) {
	workbook := excelize.NewFile().SetZipWriter(newZipWriter)
	defer func() { _ = workbook.Close() }()
	textStyle, textErr := workbook.NewStyle(&excelize.Style{
		NumFmt: textNumberFormat, Alignment: &excelize.Alignment{Vertical: "top", WrapText: true},
	})
	headerStyle, headerErr := workbook.NewStyle(&excelize.Style{
		NumFmt: textNumberFormat, Font: &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{headerFillColor}},
	})
	if err := errors.Join(textErr, headerErr); err != nil {
		return nil, err
	}
	for index, output := range sheets {
		output.name = cmp.Or(output.name, workbook.GetSheetName(0))
		if index == 0 {
			if err := workbook.SetSheetName(workbook.GetSheetName(0), output.name); err != nil {
				return nil, err
			}
		}
		if err := writeSheet(workbook, output, headerStyle, textStyle); err != nil {
			return nil, fmt.Errorf("write sheet %d: %w", index+1, err)
		}
	}
	content, err := workbook.WriteToBuffer()
	if err != nil {
		return nil, err
	}
	return content.Bytes(), nil
}

// newZipWriter compresses faster than the standard library's writer.
func newZipWriter(output io.Writer) excelize.ZipWriter {
	writer := zip.NewWriter(output)
	writer.RegisterCompressor(zip.Deflate, func(entry io.Writer) (io.WriteCloser, error) { return flate.NewWriter(entry, flate.BestSpeed) })
	return writer
}

func writeSheet(workbook *excelize.File, output outputSheet, headerStyle, textStyle int) error {
	if _, err := workbook.NewSheet(output.name); err != nil {
		return err
	}
	writer, err := workbook.NewStreamWriter(output.name)
	if err != nil {
		return err
	}
	err = errors.Join(
		writer.SetColWidth(1, len(output.header), columnWidth),
		writer.SetColStyle(1, len(output.header), textStyle),
		writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
	)
	if output.wideColumnNumber > 0 {
		err = errors.Join(err, writer.SetColWidth(output.wideColumnNumber, output.wideColumnNumber, wideColumnWidth))
	}
	headerCells := make([]any, len(output.header))
	for index, text := range output.header {
		headerCells[index] = excelize.Cell{StyleID: headerStyle, Value: text}
	}
	if err := errors.Join(err, writer.SetRow("A1", headerCells)); err != nil {
		return err
	}
	rowNumber := 1
	for chunk := range prefetch.Map(slices.Chunk(output.rows, rowChunkSize), 1, convertRows) {
		for _, values := range chunk {
			rowNumber++
			if err := writer.SetRow("A"+strconv.Itoa(rowNumber), values, excelize.RowOpts{StyleID: textStyle}); err != nil {
				return err
			}
		}
	}
	return writer.Flush()
}

// convertRows returns nil for an empty cell, so that the sheet leaves it out.
func convertRows(rows []outputRow) [][]any {
	converted := make([][]any, len(rows))
	for rowIndex, listCells := range rows {
		cells := listCells()
		converted[rowIndex] = make([]any, len(cells))
		for index, text := range cells {
			if text != "" {
				converted[rowIndex][index] = text
			}
		}
	}
	return converted
}
