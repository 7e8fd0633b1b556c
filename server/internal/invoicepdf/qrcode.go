package invoicepdf

import (
	imagecolor "image/color"
	"strings"

	"github.com/boombuler/barcode/qr"
	"github.com/shopspring/decimal"

	"zeemplan/server/internal/invoiceterms"
)

const (
	quietZoneModuleCount = 4
	// EPC069-12 allows 70 characters; counting bytes also keeps the payload within its 331 bytes.
	maxBeneficiaryByteCount = 70
)

// buildPaymentPayload returns the EPC069-12 text of a SEPA credit transfer.
func buildPaymentPayload(beneficiary string, transfer invoiceterms.Transfer) string {
	const bic, purpose = "", ""
	name := normalizeText(beneficiary)
	name = strings.ToValidUTF8(name[:min(len(name), maxBeneficiaryByteCount)], "")
	fields := []string{"BCD", "002", "1", "SCT", bic, name, transfer.IBAN, "EUR" + decimal.New(transfer.AmountCents, -2).StringFixed(2), purpose}
	if transfer.IsStructured {
		fields = append(fields, strings.NewReplacer("+", "", "/", "").Replace(transfer.Reference))
	} else {
		fields = append(fields, "", normalizeText(transfer.Reference))
	}
	return strings.Join(fields, "\n")
}

// drawQRCode draws payload in a square of size, quiet zone included. The modules form one path,
// since separately filled rectangles show seams on screen.
func (c canvas) drawQRCode(x, y, size float64, payload string) {
	code, err := qr.Encode(payload, qr.M, qr.Unicode)
	if err != nil {
		c.SetError(err)
		return
	}
	moduleCount := code.Bounds().Dx()
	moduleSize := size / float64(moduleCount+2*quietZoneModuleCount)
	c.SetFillColor(blackColor.red, blackColor.green, blackColor.blue)
	for row := range moduleCount {
		for column := range moduleCount {
			if code.At(column, row) == imagecolor.Black {
				c.traceSquare(x+moduleSize*float64(column+quietZoneModuleCount), y+moduleSize*float64(row+quietZoneModuleCount), moduleSize)
			}
		}
	}
	c.DrawPath("F")
}

func (c canvas) traceSquare(x, y, size float64) {
	c.MoveTo(x, y)
	c.LineTo(x+size, y)
	c.LineTo(x+size, y+size)
	c.LineTo(x, y+size)
	c.ClosePath()
}
