// Package ubl renders an issued invoice as Peppol BIS Billing 3, or as SI-UBL 2 with the G-account
// extension.
package ubl

import (
	"encoding/base64"
	"encoding/xml"
	"fmt"

	"zeemplan/server/internal/invoiceterms"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const (
	namespacePrefix         = "urn:oasis:names:specification:ubl:schema:xsd:"
	peppolCustomizationID   = "urn:cen.eu:en16931:2017#compliant#urn:fdc:peppol.eu:2017:poacc:billing:3.0"
	gAccountCustomizationID = "urn:cen.eu:en16931:2017#compliant#urn:fdc:nen.nl:nlcius:v1.0#conformant#urn:fdc:nen.nl:gaccount:v1.0"
	profileID               = "urn:fdc:peppol.eu:2017:poacc:billing:01:1.0"

	currencyCode       = "EUR"
	invoiceTypeCode    = "380"
	creditNoteTypeCode = "381"
	creditTransferCode = "30"
)

// Document is an issued invoice. Invoice.PaidCents is the amount that was paid at issue.
type Document struct {
	Invoice model.Invoice
	Parties model.InvoiceParties
	Lines   []model.InvoiceLine
	// CreditedInvoice is the original of a credit invoice.
	CreditedInvoice *model.Invoice
	// PDF is embedded as the readable copy.
	PDF []byte
}

// RenderInvoice returns the XML of document, or an apperror when it cannot be a valid e-invoice.
func RenderInvoice(document Document) ([]byte, error) {
	if err := checkBuyerIdentifiers(document.Parties); err != nil {
		return nil, err
	}
	if err := document.checkVATTolerance(); err != nil {
		return nil, err
	}
	content, err := xml.MarshalIndent(document.buildRoot(), "", "  ")
	if err != nil {
		return nil, fmt.Errorf("encode invoice %s as UBL: %w", document.Invoice.ID, err)
	}
	return fmt.Appendf(nil, "%s%s\n", xml.Header, content), nil
}

func (d Document) buildRoot() documentElement {
	number := *d.Invoice.Number
	root := documentElement{
		AggregateNamespace: namespacePrefix + "CommonAggregateComponents-2",
		BasicNamespace:     namespacePrefix + "CommonBasicComponents-2",
		CustomizationID:    peppolCustomizationID,
		ProfileID:          profileID,
		ID:                 number,
		IssueDate:          d.Invoice.Date.String(),
		Note:               invoiceterms.GetVATStatement(d.Invoice, d.Parties),
		CurrencyCode:       currencyCode,
		// Peppol requires a reference, also from a buyer who gave none.
		BuyerReference: optional.GetOr(d.Invoice.Reference, number),
		Period:         buildPeriod(d.Lines...),
		Attachment: &attachmentElement{number, binaryObjectElement{
			"application/pdf", number + ".pdf", base64.StdEncoding.EncodeToString(d.PDF),
		}},
		Seller:        buildSeller(d.Parties),
		Buyer:         buildParty(d.Parties.Buyer),
		TaxTotal:      d.buildTaxTotal(),
		MonetaryTotal: d.buildMonetaryTotal(),
	}
	if original := d.CreditedInvoice; original != nil {
		root.XMLName = xml.Name{Space: namespacePrefix + "CreditNote-2", Local: "CreditNote"}
		root.CreditNoteTypeCode, root.CreditNoteLines = creditNoteTypeCode, d.buildLines()
		root.BillingReference = &billingElement{*original.Number, original.Date.String()}
		return root
	}
	root.XMLName = xml.Name{Space: namespacePrefix + "Invoice-2", Local: "Invoice"}
	root.InvoiceTypeCode, root.InvoiceLines = invoiceTypeCode, d.buildLines()
	root.DueDate = d.Invoice.DueDate.String()
	d.addPaymentInstructions(&root)
	return root
}

func (d Document) addPaymentInstructions(root *documentElement) {
	for _, transfer := range invoiceterms.ListTransfers(d.Invoice, d.Parties) {
		means := paymentMeansElement{Code: creditTransferCode, PaymentID: transfer.Reference, IBAN: transfer.IBAN}
		if d.Invoice.GAccountPercent != nil {
			means.ID = "BENEFICIARY"
			if transfer.IsGAccount {
				means.ID = "GACCOUNT"
			}
			root.CustomizationID = gAccountCustomizationID
			root.PaymentTerms = append(root.PaymentTerms, paymentTermsElement{means.ID, newAmount(transfer.AmountCents)})
		}
		root.PaymentMeans = append(root.PaymentMeans, means)
	}
}

func (d Document) buildMonetaryTotal() monetaryTotalElement {
	invoice := d.Invoice
	total := monetaryTotalElement{
		LineTotal:    d.buildAmount(invoice.NetCents),
		TaxExclusive: d.buildAmount(invoice.NetCents),
		TaxInclusive: d.buildAmount(invoice.TotalCents),
		Payable:      d.buildAmount(invoice.TotalCents - invoice.PaidCents),
	}
	if invoice.PaidCents != 0 {
		total.Prepaid = new(d.buildAmount(invoice.PaidCents))
	}
	return total
}

// buildAmount negates a credit's stored amount, since a CreditNote states positive amounts.
func (d Document) buildAmount(cents int64) amountElement {
	if d.CreditedInvoice != nil {
		return newAmount(-cents)
	}
	return newAmount(cents)
}

func buildPeriod(lines ...model.InvoiceLine) *periodElement {
	period := invoiceterms.GetWorkPeriod(lines)
	if period.IsZero() {
		return nil
	}
	return &periodElement{period.Start.String(), period.End.String()}
}
