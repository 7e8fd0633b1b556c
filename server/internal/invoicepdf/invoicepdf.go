// Package invoicepdf renders an invoice snapshot as a PDF.
package invoicepdf

import (
	"bytes"
	"fmt"
	"slices"
	"strings"

	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
)

// Document is everything that is printed on an invoice.
type Document struct {
	Invoice model.Invoice
	Parties model.InvoiceParties
	Lines   []model.InvoiceLine
	// CreditedInvoice is the original of a credit invoice.
	CreditedInvoice *model.Invoice
	// Logo is the company's logo as a JPEG, or nil.
	Logo []byte
}

type renderer struct {
	canvas
	Document
	labels labels
}

// RenderInvoice returns the PDF of document.
func RenderInvoice(document Document) ([]byte, error) { return RenderInvoices([]Document{document}) }

// RenderInvoices returns one PDF in which each document starts a page and has its own page numbers.
func RenderInvoices(documents []Document) ([]byte, error) {
	canvas := newCanvas()
	for _, document := range documents {
		r := renderer{canvas: canvas, Document: document, labels: labelsByLanguage[document.Parties.Language]}
		r.AddPage()
		firstPage := r.PageNo()
		r.drawSummary(r.drawLines(r.drawHeader()))
		for page := firstPage; page <= r.PageCount(); page++ {
			r.SetPage(page)
			r.drawFooter(page-firstPage+1, r.PageCount()-firstPage+1)
		}
	}
	var output bytes.Buffer
	if err := canvas.Output(&output); err != nil {
		return nil, fmt.Errorf("render %d invoices: %w", len(documents), err)
	}
	return output.Bytes(), nil
}

// drawHeader draws the title, both parties and the invoice's details, and returns the y below them.
func (r renderer) drawHeader() float64 {
	const columnWidth, rightColumn = 80.0, 110.0
	seller, buyer, language := r.Parties.Seller, r.Parties.Buyer, string(r.Parties.Language)
	title := r.labels.invoice
	details := [][2]string{
		{r.labels.number, optional.GetOr(r.Invoice.Number, r.labels.draft)},
		{r.labels.date, r.Invoice.Date.FormatLong(language)},
	}
	if original := r.CreditedInvoice; original != nil {
		title = r.labels.creditInvoice
		details = append(details, [2]string{r.labels.creditFor, *original.Number + ", " + original.Date.FormatLong(language)})
	} else {
		details = append(details, [2]string{r.labels.dueDate, r.Invoice.DueDate.FormatLong(language)})
	}
	if r.Invoice.Reference != nil {
		details = append(details, [2]string{r.labels.reference, *r.Invoice.Reference})
	}
	if buyer.VATNumber != "" {
		details = append(details, [2]string{r.labels.vatNumber, buyer.VATNumber})
	}

	r.drawText(margin, margin, columnWidth, "L", titleStyle, title)
	y := r.drawText(rightColumn, margin, columnWidth, "R", headingStyle, seller.Name)
	y = r.drawText(rightColumn, y+1, columnWidth, "R", captionStyle,
		joinNonEmpty("\n", seller.Street, seller.Postcode+" "+seller.City, seller.Phone, seller.Email)) + 12

	buyerBottom := r.drawText(margin, r.drawText(margin, y, columnWidth, "L", boldStyle, buyer.Name), columnWidth, "L", bodyStyle,
		joinNonEmpty("\n", buyer.ContactPerson, buyer.Street, buyer.Postcode+" "+buyer.City))
	for _, detail := range details {
		r.drawText(rightColumn, y, 30, "L", captionStyle, detail[0])
		y = r.drawText(rightColumn+30, y, columnWidth-30, "R", bodyStyle, detail[1])
	}
	return max(y, buyerBottom) + 12
}

func (r renderer) drawFooter(pageNumber, pageCount int) {
	seller := r.Parties.Seller
	r.drawRule(margin, footerTop, contentWidth)
	r.drawText(margin, footerTop+2, contentWidth-28, "L", captionStyle, joinNonEmpty("\n",
		fmt.Sprintf("%s %s · %s %s · IBAN %s", r.labels.chamberNumber, seller.CocNumber, r.labels.vat, seller.VATNumber,
			businessid.FormatIBAN(r.Parties.IBAN)),
		r.Parties.LegalFooter))
	r.drawText(margin+contentWidth-26, footerTop+2, 26, "R", captionStyle, fmt.Sprintf(r.labels.page, pageNumber, pageCount))
}

func (r renderer) formatCents(cents int64) string {
	return money.FormatCents(cents, string(r.Parties.Language))
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return strings.TrimSpace(part) == "" }), separator)
}
