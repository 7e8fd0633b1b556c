package invoicepdf

import (
	"cmp"
	"fmt"
	"slices"

	"zeemplan/server/internal/businessid"
	"zeemplan/server/internal/invoiceterms"
)

const (
	transferPadding = 2.5
	transferGap     = 3.0
	// qrTileSize includes the code's quiet zone.
	qrTileSize     = 29.0
	transferHeight = qrTileSize + 2*transferPadding
)

var (
	paymentHeadingColumn = column{margin, 115, "L"}
	scanHintColumn       = column{margin + 120, 50, "R"}
)

// drawPayment tells the recipient what is left to do.
func (r *renderer) drawPayment() {
	transfers := slices.DeleteFunc(invoiceterms.ListTransfers(r.Invoice, r.Parties),
		func(transfer invoiceterms.Transfer) bool { return transfer.AmountCents <= 0 })
	switch {
	case r.CreditedInvoice != nil:
		r.drawNotice(insetColor, paragraph{bodyStyle, fmt.Sprintf(r.labels.creditNote, *r.CreditedInvoice.Number)})
	case len(transfers) > 0:
		r.drawTransfers(transfers)
	case r.Invoice.PaidCents > 0:
		r.drawNotice(successTintColor, paragraph{paidStyle, r.labels.paid}, paragraph{bodyStyle, r.labels.paidNote})
	}
}

func (r *renderer) drawNotice(fill color, paragraphs ...paragraph) {
	height := r.measureParagraphs(panelColumn, paragraphs...) + 2*panelPadding
	r.reserveSpace(height)
	r.drawPanel(contentColumn, r.y, height, fill)
	r.drawParagraphs(panelColumn, r.y+panelPadding, paragraphs...)
}

// drawTransfers draws one panel per transfer, side by side.
func (r *renderer) drawTransfers(transfers []invoiceterms.Transfer) {
	const headingHeight = 7.0
	heading := r.labels.payBefore
	if len(transfers) > 1 {
		heading = r.labels.payInParts
	}
	r.reserveSpace(headingHeight + transferHeight)
	r.drawSingleLine(paymentHeadingColumn, r.y, boldStyle, fmt.Sprintf(heading, r.formatDate(r.Invoice.DueDate)))
	r.drawSingleLine(scanHintColumn, r.y, labelStyle, r.labels.scanHint)
	r.y += headingHeight
	stride := (contentWidth + transferGap) / float64(len(transfers))
	for index, transfer := range transfers {
		panel := column{x: margin + float64(index)*stride, width: stride - transferGap}
		tile := column{panel.x + panel.width - transferPadding - qrTileSize, qrTileSize, "C"}
		r.drawPanel(panel, r.y, transferHeight, brandTintColor)
		r.drawTransferDetails(column{panel.x + panelPadding, tile.x - panel.x - panelPadding - transferPadding, "L"}, transfer)
		r.drawTransferCode(tile, transfer)
	}
}

func (r *renderer) drawTransferDetails(area column, transfer invoiceterms.Transfer) {
	accountLabel := r.labels.toRegularAccount
	if transfer.IsGAccount {
		accountLabel = r.labels.toGAccount
	}
	y := r.y + 4
	for _, line := range []paragraph{
		{amountDueStyle, r.formatCents(transfer.AmountCents)},
		{captionStyle, accountLabel},
		{boldStyle, businessid.FormatIBAN(transfer.IBAN)},
		r.truncateParagraph(area, paragraph{captionStyle, r.labels.accountHolder + " " + r.Parties.Seller.Name}),
		{bodyStyle, r.labels.paymentReference + " " + cmp.Or(transfer.Reference, r.labels.draftReference)},
	} {
		r.drawSingleLine(area, y, line.style, line.text)
		y += line.style.lineHeight
	}
}

// drawTransferCode leaves a draft's tile without a code, so that it cannot be paid.
func (r *renderer) drawTransferCode(tile column, transfer invoiceterms.Transfer) {
	y := r.y + transferPadding
	r.drawPanel(tile, y, qrTileSize, whiteColor)
	if r.Invoice.Number == nil {
		r.drawSingleLine(tile, y+(qrTileSize-labelStyle.lineHeight)/2, labelStyle, r.labels.draftQRCode)
		return
	}
	r.drawQRCode(tile.x, y, qrTileSize, buildPaymentPayload(r.Parties.Seller.Name, transfer))
}
