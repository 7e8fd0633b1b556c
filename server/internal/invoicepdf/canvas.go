package invoicepdf

import (
	_ "embed"
	"slices"
	"strings"
	"unicode"

	"codeberg.org/go-pdf/fpdf"
)

var (
	//go:embed fonts/Inter-Regular.ttf
	regularFont []byte
	//go:embed fonts/Inter-Bold.ttf
	boldFont []byte
)

// Page geometry in millimetres.
const (
	fontFamily   = "Inter"
	margin       = 20.0
	contentWidth = 170.0
	footerTop    = 277.0
	lineHeight   = 5.0
)

type color struct{ red, green, blue int }

var (
	brandColor     = color{3, 105, 161}
	primaryColor   = color{31, 41, 55}
	secondaryColor = color{107, 114, 128}
	borderColor    = color{229, 231, 235}
)

type textStyle struct {
	weight string
	size   float64
	color  color
}

var (
	titleStyle   = textStyle{"B", 22, brandColor}
	headingStyle = textStyle{"B", 12, primaryColor}
	boldStyle    = textStyle{"B", 9.5, primaryColor}
	bodyStyle    = textStyle{"", 9.5, primaryColor}
	captionStyle = textStyle{"", 8.5, secondaryColor}
)

// canvas is an A4 document with the invoice's fonts and text styles.
type canvas struct{ *fpdf.Fpdf }

func newCanvas() canvas {
	pdf := fpdf.New("P", "mm", "A4", "")
	// fpdf may write into the font bytes, and documents render concurrently.
	pdf.AddUTF8FontFromBytes(fontFamily, "", slices.Clone(regularFont))
	pdf.AddUTF8FontFromBytes(fontFamily, "B", slices.Clone(boldFont))
	pdf.SetMargins(margin, margin, margin)
	pdf.SetCellMargin(0)
	pdf.SetAutoPageBreak(false, 0)
	return canvas{pdf}
}

func (c canvas) setStyle(style textStyle) {
	c.SetFont(fontFamily, style.weight, style.size)
	c.SetTextColor(style.color.red, style.color.green, style.color.blue)
}

// drawText draws wrapped text at (x, y) and returns the y below it. align is "L", "C" or "R".
func (c canvas) drawText(x, y, width float64, align string, style textStyle, text string) float64 {
	c.setStyle(style)
	c.SetXY(x, y)
	c.MultiCell(width, lineHeight, removeUnsupportedCharacters(text), "", align, false)
	return c.GetY()
}

func (c canvas) measureText(width float64, style textStyle, text string) float64 {
	c.setStyle(style)
	return lineHeight * float64(max(1, len(c.SplitText(removeUnsupportedCharacters(text), width))))
}

func (c canvas) drawRule(x, y, width float64) {
	c.SetDrawColor(borderColor.red, borderColor.green, borderColor.blue)
	c.Line(x, y, x+width, y)
}

// removeUnsupportedCharacters drops code points above U+FFFF, which fail the whole document in
// fpdf, and the invisible characters that accompany emoji.
func removeUnsupportedCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if character > 0xFFFF || unicode.In(character, unicode.Variation_Selector, unicode.Cf) {
			return -1
		}
		return character
	}, text)
}
