package ubl

import (
	"encoding/xml"

	"github.com/shopspring/decimal"
)

// The UBL 2.1 schema fixes the order of elements, so the order of these structs' fields matters.

type documentElement struct {
	XMLName            xml.Name
	AggregateNamespace string                `xml:"xmlns:cac,attr"`
	BasicNamespace     string                `xml:"xmlns:cbc,attr"`
	CustomizationID    string                `xml:"cbc:CustomizationID"`
	ProfileID          string                `xml:"cbc:ProfileID"`
	ID                 string                `xml:"cbc:ID"`
	IssueDate          string                `xml:"cbc:IssueDate"`
	DueDate            string                `xml:"cbc:DueDate,omitempty"`
	InvoiceTypeCode    string                `xml:"cbc:InvoiceTypeCode,omitempty"`
	CreditNoteTypeCode string                `xml:"cbc:CreditNoteTypeCode,omitempty"`
	Note               string                `xml:"cbc:Note,omitempty"`
	CurrencyCode       string                `xml:"cbc:DocumentCurrencyCode"`
	BuyerReference     string                `xml:"cbc:BuyerReference"`
	Period             *periodElement        `xml:"cac:InvoicePeriod"`
	BillingReference   *billingElement       `xml:"cac:BillingReference"`
	Attachment         *attachmentElement    `xml:"cac:AdditionalDocumentReference"`
	Seller             partyElement          `xml:"cac:AccountingSupplierParty>cac:Party"`
	Buyer              partyElement          `xml:"cac:AccountingCustomerParty>cac:Party"`
	PaymentMeans       []paymentMeansElement `xml:"cac:PaymentMeans"`
	PaymentTerms       []paymentTermsElement `xml:"cac:PaymentTerms"`
	TaxTotal           taxTotalElement       `xml:"cac:TaxTotal"`
	MonetaryTotal      monetaryTotalElement  `xml:"cac:LegalMonetaryTotal"`
	InvoiceLines       []lineElement         `xml:"cac:InvoiceLine"`
	CreditNoteLines    []lineElement         `xml:"cac:CreditNoteLine"`
}

type periodElement struct {
	StartDate string `xml:"cbc:StartDate"`
	EndDate   string `xml:"cbc:EndDate"`
}

type billingElement struct {
	ID        string `xml:"cac:InvoiceDocumentReference>cbc:ID"`
	IssueDate string `xml:"cac:InvoiceDocumentReference>cbc:IssueDate"`
}

type attachmentElement struct {
	ID     string              `xml:"cbc:ID"`
	Object binaryObjectElement `xml:"cac:Attachment>cbc:EmbeddedDocumentBinaryObject"`
}

type binaryObjectElement struct {
	MIMECode string `xml:"mimeCode,attr"`
	FileName string `xml:"filename,attr"`
	Base64   string `xml:",chardata"`
}

type partyElement struct {
	EndpointID *identifierElement `xml:"cbc:EndpointID"`
	Street     string             `xml:"cac:PostalAddress>cbc:StreetName"`
	City       string             `xml:"cac:PostalAddress>cbc:CityName"`
	Postcode   string             `xml:"cac:PostalAddress>cbc:PostalZone"`
	Country    string             `xml:"cac:PostalAddress>cac:Country>cbc:IdentificationCode"`
	TaxScheme  *partyTaxElement   `xml:"cac:PartyTaxScheme"`
	Name       string             `xml:"cac:PartyLegalEntity>cbc:RegistrationName"`
	LegalID    *identifierElement `xml:"cac:PartyLegalEntity>cbc:CompanyID"`
	LegalForm  string             `xml:"cac:PartyLegalEntity>cbc:CompanyLegalForm,omitempty"`
	Contact    *contactElement    `xml:"cac:Contact"`
}

type identifierElement struct {
	SchemeID string `xml:"schemeID,attr"`
	Value    string `xml:",chardata"`
}

type partyTaxElement struct {
	VATNumber string `xml:"cbc:CompanyID"`
	SchemeID  string `xml:"cac:TaxScheme>cbc:ID"`
}

type contactElement struct {
	Name  string `xml:"cbc:Name,omitempty"`
	Phone string `xml:"cbc:Telephone,omitempty"`
	Email string `xml:"cbc:ElectronicMail,omitempty"`
}

type paymentMeansElement struct {
	ID        string `xml:"cbc:ID,omitempty"`
	Code      string `xml:"cbc:PaymentMeansCode"`
	PaymentID string `xml:"cbc:PaymentID"`
	IBAN      string `xml:"cac:PayeeFinancialAccount>cbc:ID"`
}

type paymentTermsElement struct {
	PaymentMeansID string        `xml:"cbc:PaymentMeansID"`
	Amount         amountElement `xml:"cbc:Amount"`
}

type taxTotalElement struct {
	TaxAmount amountElement        `xml:"cbc:TaxAmount"`
	Subtotals []taxSubtotalElement `xml:"cac:TaxSubtotal"`
}

type taxSubtotalElement struct {
	TaxableAmount amountElement      `xml:"cbc:TaxableAmount"`
	TaxAmount     amountElement      `xml:"cbc:TaxAmount"`
	Category      taxCategoryElement `xml:"cac:TaxCategory"`
}

type taxCategoryElement struct {
	ID              string `xml:"cbc:ID"`
	Percent         int    `xml:"cbc:Percent"`
	ExemptionReason string `xml:"cbc:TaxExemptionReason,omitempty"`
	SchemeID        string `xml:"cac:TaxScheme>cbc:ID"`
}

type monetaryTotalElement struct {
	LineTotal    amountElement  `xml:"cbc:LineExtensionAmount"`
	TaxExclusive amountElement  `xml:"cbc:TaxExclusiveAmount"`
	TaxInclusive amountElement  `xml:"cbc:TaxInclusiveAmount"`
	Prepaid      *amountElement `xml:"cbc:PrepaidAmount"`
	Payable      amountElement  `xml:"cbc:PayableAmount"`
}

type lineElement struct {
	ID               int                `xml:"cbc:ID"`
	InvoicedQuantity *quantityElement   `xml:"cbc:InvoicedQuantity"`
	CreditedQuantity *quantityElement   `xml:"cbc:CreditedQuantity"`
	Amount           amountElement      `xml:"cbc:LineExtensionAmount"`
	Period           *periodElement     `xml:"cac:InvoicePeriod"`
	Description      string             `xml:"cac:Item>cbc:Description,omitempty"`
	Name             string             `xml:"cac:Item>cbc:Name"`
	TaxCategory      taxCategoryElement `xml:"cac:Item>cac:ClassifiedTaxCategory"`
	Price            amountElement      `xml:"cac:Price>cbc:PriceAmount"`
}

type quantityElement struct {
	UnitCode string `xml:"unitCode,attr"`
	Value    string `xml:",chardata"`
}

type amountElement struct {
	CurrencyID string `xml:"currencyID,attr"`
	Value      string `xml:",chardata"`
}

func newAmount(cents int64) amountElement {
	return amountElement{currencyCode, decimal.New(cents, -2).StringFixed(2)}
}
