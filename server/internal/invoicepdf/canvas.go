package invoicepdf

import (
	"slices"
	"strings"
	"sync"
	"unicode"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/text/unicode/norm"

	"zeemplan/server/internal/fonts"
)

const fontFamily = "Inter"

// column is a horizontal range of the page. align is "L", "C" or "R".
type column struct {
	x, width float64
	align    string
}

// paragraph is text in one style. An empty paragraph takes no space.
type paragraph struct {
	style textStyle
	text  string
}

// canvas is an A4 document with the invoice's fonts.
type canvas struct{ *fpdf.Fpdf }

// getCanvasQueue returns a channel that always has one blank canvas ready. fpdf parses the fonts
// for every document, which is a quarter of the time that a request would wait.
var getCanvasQueue = sync.OnceValue(func() <-chan canvas {
	queue := make(chan canvas)
	go func() {
		for {
			queue <- newCanvas()
		}
	}()
	return queue
})

// takeCanvas returns the prepared canvas, or a new one when a concurrent caller took it.
func takeCanvas() canvas {
	select {
	case blank := <-getCanvasQueue():
		return blank
	default:
		return newCanvas()
	}
}

func newCanvas() canvas {
	pdf := fpdf.New("P", "mm", "A4", "")
	// fpdf may write into the font bytes, and documents render concurrently.
	pdf.AddUTF8FontFromBytes(fontFamily, "", slices.Clone(fonts.Regular))
	pdf.AddUTF8FontFromBytes(fontFamily, "B", slices.Clone(fonts.Bold))
	pdf.SetCellMargin(0)
	pdf.SetAutoPageBreak(false, 0)
	return canvas{pdf}
}

// drawParagraphs draws wrapped paragraphs from y down and returns the y below them.
func (c canvas) drawParagraphs(area column, y float64, paragraphs ...paragraph) float64 {
	for _, paragraph := range paragraphs {
		for _, line := range c.wrapParagraph(area, paragraph) {
			c.drawCell(area, y, paragraph.style, line)
			y += paragraph.style.lineHeight
		}
	}
	return y
}

// measureParagraphs returns the height that drawParagraphs needs.
func (c canvas) measureParagraphs(area column, paragraphs ...paragraph) float64 {
	height := 0.0
	for _, paragraph := range paragraphs {
		height += paragraph.style.lineHeight * float64(len(c.wrapParagraph(area, paragraph)))
	}
	return height
}

// drawSingleLine draws text without wrapping, in a smaller font when it is wider than area.
func (c canvas) drawSingleLine(area column, y float64, style textStyle, text string) {
	text = normalizeText(text)
	c.setStyle(style)
	if width := c.GetStringWidth(text); width > area.width {
		c.SetFontSize(style.size * area.width / width)
	}
	c.drawCell(area, y, style, text)
}

// truncateParagraph returns the first line of paragraph, with an ellipsis when there are more.
func (c canvas) truncateParagraph(area column, text paragraph) paragraph {
	if lines := c.wrapParagraph(area, text); len(lines) > 1 {
		text.text = lines[0] + "…"
	}
	return text
}

func (c canvas) drawRule(area column, y, thickness float64, fill color) {
	c.SetFillColor(fill.red, fill.green, fill.blue)
	c.Rect(area.x, y, area.width, thickness, "F")
}

func (c canvas) drawPanel(area column, y, height float64, fill color) {
	c.SetFillColor(fill.red, fill.green, fill.blue)
	c.RoundedRect(area.x, y, area.width, height, cornerRadius, "1234", "F")
}

func (c canvas) wrapParagraph(area column, paragraph paragraph) []string {
	text := normalizeText(paragraph.text)
	if text == "" {
		return nil
	}
	c.setStyle(paragraph.style)
	return c.SplitText(text, area.width)
}

func (c canvas) drawCell(area column, y float64, style textStyle, text string) {
	c.SetXY(area.x, y)
	c.CellFormat(area.width, style.lineHeight, text, "", 0, area.align, false, 0, "")
}

func (c canvas) setStyle(style textStyle) {
	c.SetFont(fontFamily, style.weight, style.size)
	c.SetTextColor(style.color.red, style.color.green, style.color.blue)
}

// normalizeText collapses white space and drops code points above U+FFFF, which fail the whole
// document in fpdf, along with the invisible characters that accompany emoji.
func normalizeText(text string) string {
	supported := strings.Map(func(character rune) rune {
		if character > 0xFFFF || unicode.In(character, unicode.Variation_Selector, unicode.Cf) {
			return -1
		}
		return character
	}, norm.NFC.String(text))
	return strings.Join(strings.Fields(supported), " ")
}
