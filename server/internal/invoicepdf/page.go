package invoicepdf

import (
	"fmt"
	"strings"

	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/invoiceterms"
)

const watermarkOpacity = 0.07

var (
	footerColumn     = column{margin, contentWidth - 28, "L"}
	pageNumberColumn = column{margin + contentWidth - 26, 26, "R"}
)

// reserveSpace starts a page when height does not fit on the current one, and reports whether it did.
func (r *renderer) reserveSpace(height float64) bool {
	if r.y+height <= r.footerTop-sectionGap {
		return false
	}
	r.AddPage()
	r.y = sectionGap + max(
		r.drawParagraphs(leftColumn, headerTop, paragraph{boldStyle, r.Parties.Seller.Name}),
		r.drawParagraphs(rightColumn, headerTop, paragraph{sectionStyle, r.getDocumentName()}))
	return true
}

// drawPageOverlays adds the footer, and a draft's watermark, once the page count is known.
func (r *renderer) drawPageOverlays(firstPage int) {
	pageCount := r.PageCount() - firstPage + 1
	for pageIndex := range pageCount {
		r.SetPage(firstPage + pageIndex)
		r.drawRule(contentColumn, r.footerTop-2.5, thinRule, borderColor)
		r.drawParagraphs(footerColumn, r.footerTop, r.listFooterParagraphs()...)
		r.drawSingleLine(pageNumberColumn, r.footerTop, footerStyle, fmt.Sprintf(r.labels.page, pageIndex+1, pageCount))
		if r.Invoice.Number == nil {
			r.drawWatermark()
		}
	}
}

func (r *renderer) listFooterParagraphs() []paragraph {
	seller := r.Parties.Seller
	identifiers := invoiceterms.JoinNonEmpty(" · ",
		formatLabelled(r.labels.chamberNumberByCountry[seller.Country], seller.CocNumber),
		formatLabelled(r.labels.vat, seller.VATNumber),
		formatLabelled("IBAN", businessid.FormatIBAN(r.Parties.IBAN)))
	paragraphs := []paragraph{{footerStyle, identifiers}}
	if r.Invoice.GAccountPercent != nil {
		paragraphs = append(paragraphs, paragraph{footerStyle, formatLabelled(r.labels.gAccount, businessid.FormatIBAN(r.Parties.GAccountIBAN))})
	}
	return append(paragraphs, paragraph{footerStyle, r.Parties.LegalFooter})
}

func (r *renderer) drawWatermark() {
	r.SetAlpha(watermarkOpacity, "Normal")
	r.TransformBegin()
	r.TransformRotate(35, pageWidth/2, pageHeight/2)
	r.drawSingleLine(column{0, pageWidth, "C"}, (pageHeight-watermarkStyle.lineHeight)/2, watermarkStyle, strings.ToUpper(r.labels.draft))
	r.TransformEnd()
	r.SetAlpha(1, "Normal")
}
