package importer

import (
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"strings"
)

// storedCell is a c element of a worksheet. excelize tells a cell's type and style only after loading
// the whole worksheet, for which a small file can demand gigabytes.
type storedCell struct {
	Name    string `xml:"r,attr"`
	Type    string `xml:"t,attr"`
	StyleID int    `xml:"s,attr"`
}

func (c storedCell) isNumeric() bool { return c.Type == "" || c.Type == "n" }

// visitStoredCells streams the cells of the worksheet named sheetName to visit.
func visitStoredCells(archive fs.FS, sheetName string, visit func(storedCell)) error {
	worksheetPath, err := findWorksheetPath(archive, sheetName)
	if err != nil {
		return err
	}
	entry, err := archive.Open(worksheetPath)
	if err != nil {
		return err
	}
	defer func() { _ = entry.Close() }()
	decoder := xml.NewDecoder(entry)
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if element, isStart := token.(xml.StartElement); isStart && element.Name.Local == "c" {
			var cell storedCell
			if err := decoder.DecodeElement(&cell, &element); err != nil {
				return err
			}
			visit(cell)
		}
	}
}

func findWorksheetPath(archive fs.FS, sheetName string) (string, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	err := errors.Join(decodeEntry(archive, "xl/workbook.xml", &workbook), decodeEntry(archive, "xl/_rels/workbook.xml.rels", &relationships))
	if err != nil {
		return "", err
	}
	for _, worksheet := range workbook.Sheets {
		if worksheet.Name != sheetName {
			continue
		}
		for _, relationship := range relationships.Items {
			if relationship.ID == worksheet.RelationshipID {
				// Target is absolute, or relative to the workbook's directory.
				return path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/")), nil
			}
		}
	}
	return "", fmt.Errorf("worksheet %q has no entry in the archive", sheetName)
}

func decodeEntry(archive fs.FS, entryPath string, target any) error {
	content, err := fs.ReadFile(archive, entryPath)
	if err != nil {
		return err
	}
	return xml.Unmarshal(content, target)
}
