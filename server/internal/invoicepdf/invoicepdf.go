// Package invoicepdf renders an invoice snapshot as a PDF.
package invoicepdf

import (
	"bytes"
	"fmt"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/invoiceterms"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
)

// Document is everything that is printed on an invoice. An invoice without a number is a draft.
type Document struct {
	Invoice model.Invoice
	Parties model.InvoiceParties
	Lines   []model.InvoiceLine
	// CreditedInvoice is the original of a credit invoice.
	CreditedInvoice *model.Invoice
	// Logo is the company's logo as a JPEG, or nil.
	Logo []byte
}

// renderer draws one document from top to bottom.
type renderer struct {
	canvas
	Document
	labels labels
	// y is the top of the free space on the current page.
	y         float64
	footerTop float64
}

// RenderInvoice returns the PDF of document.
func RenderInvoice(document Document) ([]byte, error) { return RenderInvoices([]Document{document}) }

// RenderInvoices returns one PDF in which each document starts a page and has its own page numbers.
func RenderInvoices(documents []Document) ([]byte, error) {
	canvas := takeCanvas()
	for _, document := range documents {
		r := renderer{canvas: canvas, Document: document, labels: labelsByLanguage[document.Parties.Language]}
		if len(documents) == 1 {
			canvas.SetTitle(normalizeText(r.getDocumentName()), true)
		}
		r.drawDocument()
	}
	var output bytes.Buffer
	if err := canvas.Output(&output); err != nil {
		return nil, fmt.Errorf("render %d invoices: %w", len(documents), err)
	}
	return output.Bytes(), nil
}

func (r *renderer) drawDocument() {
	r.AddPage()
	firstPage := r.PageNo()
	r.footerTop = footerBottom - r.measureParagraphs(footerColumn, r.listFooterParagraphs()...)
	r.drawHeader()
	r.drawTable()
	r.drawTotals()
	r.drawPayment()
	r.drawPageOverlays(firstPage)
}

func (r *renderer) getTitle() string {
	if r.CreditedInvoice != nil {
		return r.labels.creditInvoice
	}
	return r.labels.invoice
}

func (r *renderer) getNumber() string {
	if r.Invoice.Number == nil {
		return r.labels.draft
	}
	return *r.Invoice.Number
}

func (r *renderer) getDocumentName() string { return r.getTitle() + " " + r.getNumber() }

func (r *renderer) formatCents(cents int64) string {
	return money.FormatCents(cents, string(r.Parties.Language))
}

func (r *renderer) formatDate(date calendar.Date) string {
	return date.FormatLong(string(r.Parties.Language))
}

func formatPeriod(period invoiceterms.Period) string {
	switch {
	case period.IsZero():
		return ""
	case period.Start == period.End:
		return period.Start.FormatNumeric()
	default:
		return period.Start.FormatNumeric() + " – " + period.End.FormatNumeric()
	}
}

// formatLabelled returns "label value", or "" for an empty value.
func formatLabelled(label, value string) string {
	if value == "" {
		return ""
	}
	return label + " " + value
}
