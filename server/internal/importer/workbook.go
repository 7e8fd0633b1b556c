package importer

import (
	"cmp"
	"errors"
	"fmt"
	"io"

	"github.com/klauspost/compress/zip"
	"github.com/xuri/excelize/v2"
)

const (
	// textNumberFormat is Excel's "@": it keeps leading zeros, and keeps "=1+1" text when edited.
	textNumberFormat = 49
	columnWidth      = 22
	wideColumnWidth  = 80
	headerFillColor  = "0369A1"
)

type outputSheet struct {
	// name may be empty in a workbook with one sheet.
	name   string
	header []string
	rows   [][]string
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

// newZipWriter compresses several times faster than the standard library's writer.
func newZipWriter(output io.Writer) excelize.ZipWriter { return zip.NewWriter(output) }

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
	if err := errors.Join(err, writeRow(writer, 1, output.header, headerStyle)); err != nil {
		return err
	}
	for index, cells := range output.rows {
		if err := writeRow(writer, index+2, cells, textStyle); err != nil {
			return err
		}
	}
	return writer.Flush()
}

func writeRow(writer *excelize.StreamWriter, number int, cells []string, style int) error {
	values := make([]any, len(cells))
	for index, text := range cells {
		if text != "" {
			values[index] = excelize.Cell{StyleID: style, Value: text}
		}
	}
	return writer.SetRow(fmt.Sprintf("A%d", number), values)
}
