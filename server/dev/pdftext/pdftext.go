// Package pdftext reads a PDF in tests, with Poppler's tools and zbarimg.
package pdftext

import (
	"bytes"
	"encoding/xml"
	"errors"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

// zbarimg exits with this status when the image holds no code.
const noSymbolExitCode = 4

// Page is the words of one page.
type Page struct {
	Width  float64 `xml:"width,attr"`
	Height float64 `xml:"height,attr"`
	Words  []Word  `xml:"word"`
}

// Word is a word with its bounding box, in points from the page's top left corner.
type Word struct {
	Text   string  `xml:",chardata"`
	Left   float64 `xml:"xMin,attr"`
	Top    float64 `xml:"yMin,attr"`
	Right  float64 `xml:"xMax,attr"`
	Bottom float64 `xml:"yMax,attr"`
}

// Overlaps reports whether the bounding boxes intersect.
func (w Word) Overlaps(other Word) bool {
	return w.Left < other.Right && other.Left < w.Right && w.Top < other.Bottom && other.Top < w.Bottom
}

// ExtractText returns the text of pdf in its printed layout. A form feed ends each page.
func ExtractText(t testing.TB, pdf []byte) string {
	t.Helper()
	return string(runPoppler(t, pdf, "pdftotext", "-layout", "-", "-"))
}

// ExtractTextInDrawingOrder returns the text of pdf with each paragraph's lines kept together.
func ExtractTextInDrawingOrder(t testing.TB, pdf []byte) string {
	t.Helper()
	return string(runPoppler(t, pdf, "pdftotext", "-raw", "-", "-"))
}

// ExtractPages returns the positions of the words of pdf.
func ExtractPages(t testing.TB, pdf []byte) []Page {
	t.Helper()
	var document struct {
		Pages []Page `xml:"body>doc>page"`
	}
	require.NoError(t, xml.Unmarshal(runPoppler(t, pdf, "pdftotext", "-bbox", "-", "-"), &document))
	return document.Pages
}

// DecodeQRCodes renders the first page of pdf and returns the concatenated payloads of its QR codes.
func DecodeQRCodes(t testing.TB, pdf []byte) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), "zbarimg", "--quiet", "--nodbus", "--raw", "-Sdisable", "-Sqrcode.enable", "-Sbinary", "pgm:-")
	command.Stdin = bytes.NewReader(runPoppler(t, pdf, "pdftoppm", "-gray", "-r", "200", "-singlefile", "-"))
	payloads, err := command.Output()
	if exitError, ok := errors.AsType[*exec.ExitError](err); ok && exitError.ExitCode() == noSymbolExitCode {
		return ""
	}
	require.NoError(t, err, "zbarimg (zbar-tools) must be on PATH")
	return string(payloads)
}

func runPoppler(t testing.TB, pdf []byte, program string, arguments ...string) []byte {
	t.Helper()
	command := exec.CommandContext(t.Context(), program, arguments...)
	command.Stdin = bytes.NewReader(pdf)
	output, err := command.Output()
	require.NoError(t, err, "%s (poppler-utils) must be on PATH", program)
	return output
}
