package invoicepdf

import (
	"fmt"
	"strings"

	"codeberg.org/go-pdf/fpdf"
	qr "github.com/piglig/go-qr"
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

// encodeQRCode encodes payload at error correction level M, which EPC069-12 prescribes.
func encodeQRCode(payload string) (*qr.QrCode, error) {
	const automaticMask, boostsLevel = -1, false
	segment, err := qr.MakeBytes([]byte(payload))
	if err != nil {
		return nil, err
	}
	return qr.EncodeSegments([]*qr.QrSegment{segment}, qr.Medium, qr.MinVersion, qr.MaxVersion, automaticMask, boostsLevel)
}

// drawQRCode draws payload in a square of size, quiet zone included. The modules form one path,
// since separately filled rectangles show seams on screen.
func (c canvas) drawQRCode(x, y, size float64, payload string) {
	code, err := encodeQRCode(payload)
	if err != nil {
		c.SetError(err)
		return
	}
	moduleSize := size / float64(code.Size()+2*quietZoneModuleCount)
	left, top := x+quietZoneModuleCount*moduleSize, y+quietZoneModuleCount*moduleSize
	_, pageHeight := c.GetPageSize()
	pointsPerUnit := c.GetConversionRatio()
	c.SetFillColor(blackColor.red, blackColor.green, blackColor.blue)
	c.TransformBegin()
	// One unit becomes one module, from the code's top left corner down.
	c.Transform(fpdf.TransformMatrix{
		A: moduleSize * pointsPerUnit, D: -moduleSize * pointsPerUnit, E: left * pointsPerUnit, F: (pageHeight - top) * pointsPerUnit,
	})
	c.RawWriteStr(traceModules(code))
	c.DrawPath("F")
	c.TransformEnd()
}

// traceModules returns a PDF path with one rectangle for each horizontal run of black modules.
func traceModules(code *qr.QrCode) string {
	var path strings.Builder
	moduleCount := code.Size()
	for row := range moduleCount {
		for column := 0; column < moduleCount; column++ {
			firstColumn := column
			for column < moduleCount && code.Module(column, row) {
				column++
			}
			if column > firstColumn {
				fmt.Fprintf(&path, "%d %d %d 1 re ", firstColumn, row, column-firstColumn)
			}
		}
	}
	return path.String()
}
