package invoicepdf

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"fmt"

	"codeberg.org/go-pdf/fpdf"

	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/invoiceterms"
	"zeemplan/server/internal/model"
)

const (
	maxLogoWidth  = 60.0
	maxLogoHeight = 22.0
	// addressTop puts the recipient behind the left window of a DL or C5 envelope.
	addressTop  = 52.0
	factsPerRow = 3
	factGap     = 3.0
)

// fact is a labelled value in the panel below the title.
type fact struct{ label, value string }

func (r *renderer) drawHeader() {
	y := max(addressTop, r.drawLetterhead()+sectionGap)
	buyer := r.Parties.Buyer
	buyerBottom := r.drawParagraphs(leftColumn, y,
		paragraph{headingStyle, buyer.Name},
		paragraph{addressStyle, formatLabelled(r.labels.attention, buyer.ContactPerson)},
		paragraph{addressStyle, buyer.Street},
		paragraph{addressStyle, buyer.Postcode + " " + buyer.City},
		paragraph{addressStyle, r.getForeignCountryName(buyer)},
		paragraph{labelStyle, formatLabelled(r.labels.buyerVATNumber, buyer.VATNumber)})
	titleBottom := r.drawParagraphs(rightColumn, y-2, paragraph{titleStyle, r.getTitle()}, paragraph{headingStyle, r.getNumber()})
	r.y = max(buyerBottom, titleBottom) + sectionGap
	r.drawFacts(r.listFacts())
}

// drawLetterhead draws the logo, or else the name, beside the seller's address and returns the y
// below them.
func (r *renderer) drawLetterhead() float64 {
	seller, y := r.Parties.Seller, headerTop
	var brandBottom float64
	if len(r.Logo) > 0 {
		brandBottom = r.drawLogo()
		y = r.drawParagraphs(rightColumn, y, paragraph{boldStyle, seller.Name})
	} else {
		brandBottom = r.drawParagraphs(leftColumn, y, paragraph{companyStyle, seller.Name}) + 2
		r.drawRule(column{x: margin, width: 12}, brandBottom, 1, brandColor)
	}
	return max(brandBottom, r.drawParagraphs(rightColumn, y,
		paragraph{captionStyle, seller.Street},
		paragraph{captionStyle, seller.Postcode + " " + seller.City},
		paragraph{captionStyle, businessid.FormatPhone(seller.Phone)},
		paragraph{captionStyle, seller.Email}))
}

func (r *renderer) drawLogo() float64 {
	// fpdf embeds an image once per name, so the invoices of one PDF share their logo.
	name, options := fmt.Sprintf("%x", sha256.Sum256(r.Logo)), fpdf.ImageOptions{ImageType: "JPEG"}
	image := r.RegisterImageOptionsReader(name, options, bytes.NewReader(r.Logo))
	if r.Err() {
		return headerTop
	}
	scale := min(maxLogoWidth/image.Width(), maxLogoHeight/image.Height())
	r.ImageOptions(name, margin, headerTop, image.Width()*scale, image.Height()*scale, false, options, 0, "")
	return headerTop + image.Height()*scale
}

// getForeignCountryName returns "" for a party in the seller's country.
func (r *renderer) getForeignCountryName(party model.Party) string {
	if party.Country == r.Parties.Seller.Country {
		return ""
	}
	return cmp.Or(r.labels.countryNames[party.Country], party.Country)
}

func (r *renderer) listFacts() []fact {
	facts := []fact{{r.labels.date, r.formatDate(r.Invoice.Date)}}
	if original := r.CreditedInvoice; original != nil {
		facts = append(facts, fact{r.labels.creditFor, *original.Number + ", " + r.formatDate(original.Date)})
	} else {
		facts = append(facts, fact{r.labels.dueDate, r.formatDate(r.Invoice.DueDate)})
	}
	if period := invoiceterms.GetWorkPeriod(r.Lines); !period.IsZero() {
		facts = append(facts, fact{r.labels.workPeriod, formatPeriod(period)})
	}
	return facts
}

// drawFacts draws facts side by side in a panel, with the reference below them.
func (r *renderer) drawFacts(facts []fact) {
	const verticalPadding = 4.0
	rowHeight := 0.0
	for index, fact := range facts {
		rowHeight = max(rowHeight, r.measureParagraphs(getFactColumn(index), fact.listParagraphs()...))
	}
	var reference []paragraph
	if r.Invoice.Reference != nil {
		reference = fact{r.labels.reference, *r.Invoice.Reference}.listParagraphs()
		rowHeight += factGap
	}
	height := rowHeight + r.measureParagraphs(panelColumn, reference...) + 2*verticalPadding
	r.drawPanel(contentColumn, r.y, height, insetColor)
	for index, fact := range facts {
		r.drawParagraphs(getFactColumn(index), r.y+verticalPadding, fact.listParagraphs()...)
	}
	r.drawParagraphs(panelColumn, r.y+verticalPadding+rowHeight, reference...)
	r.y += height + sectionGap
}

func getFactColumn(index int) column {
	width := panelColumn.width / factsPerRow
	return column{panelColumn.x + float64(index)*width, width - factGap, "L"}
}

func (f fact) listParagraphs() []paragraph {
	return []paragraph{{captionStyle, f.label}, {boldStyle, f.value}}
}
