package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// Invoice is a draft, an issued invoice or a credit invoice. Status is never "overdue" here.
type Invoice struct {
	ID                 uuid.UUID
	CompanyID          uuid.UUID
	RelationID         uuid.UUID
	CustomerRelationID *uuid.UUID
	Number             *string
	Date               calendar.Date
	DueDate            calendar.Date
	Status             contract.InvoiceStatus
	VATMode            contract.VATMode
	GAccountPercent    *int
	Reference          *string
	NetCents           int64
	VATCents           int64
	GAccountCents      int64
	TotalCents         int64
	PaidCents          int64
	// PrepaidCents is PaidCents as it was at issue.
	PrepaidCents      int64
	CreditedInvoiceID *uuid.UUID
	Parties           *InvoiceParties `gorm:"serializer:json"`
	SentAt            *time.Time
	LastReminderDate  *calendar.Date
	CreatedAt         time.Time
}

// InvoiceParties is the snapshot that an invoice stores at issue.
type InvoiceParties struct {
	Seller       Party                  `json:"seller"`
	Buyer        Party                  `json:"buyer"`
	IBAN         string                 `json:"iban"`
	GAccountIBAN string                 `json:"gAccountIban"`
	LegalFooter  string                 `json:"legalFooter"`
	Language     contract.Language      `json:"language"`
	Layout       contract.InvoiceLayout `json:"layout"`
}

// Party is the seller or the buyer of an invoice. Unknown values are empty.
type Party struct {
	Name          string `json:"name"`
	ContactPerson string `json:"contactPerson"`
	Street        string `json:"street"`
	Postcode      string `json:"postcode"`
	City          string `json:"city"`
	Country       string `json:"country"`
	Email         string `json:"email"`
	Phone         string `json:"phone"`
	VATNumber     string `json:"vatNumber"`
	CocNumber     string `json:"cocNumber"`
}

// InvoiceLine is one line of an invoice. A manual line has no AssignmentID.
type InvoiceLine struct {
	ID                 uuid.UUID
	CompanyID          uuid.UUID
	InvoiceID          uuid.UUID
	Position           int
	AssignmentID       *uuid.UUID
	CustomerRelationID uuid.UUID
	CategoryID         *uuid.UUID
	WorkDate           *calendar.Date
	CustomerName       string
	ObjectLabel        string
	ObjectAddress      string
	Description        string
	Qty                decimal.Decimal
	UnitCents          int64
	PriceIncludesVAT   bool
	VATRate            int
	VATMode            contract.VATMode
	NetCents           int64
	VATCents           int64
}

// InvoiceDocument is the PDF that was stored at issue.
type InvoiceDocument struct {
	InvoiceID uuid.UUID
	CompanyID uuid.UUID
	PDF       []byte
}

// Payment is an amount received on an invoice, or refunded when negative.
type Payment struct {
	ID           uuid.UUID
	CompanyID    uuid.UUID
	InvoiceID    uuid.UUID
	RelationID   uuid.UUID
	Date         calendar.Date
	AmountCents  int64
	Method       string
	AssignmentID *uuid.UUID
	TransferID   *uuid.UUID
	CreatedAt    time.Time
}

// RequiresEInvoice reports whether a Belgian company invoices a Belgian VAT-registered buyer.
func (p InvoiceParties) RequiresEInvoice() bool {
	return p.Seller.Country == "BE" && p.Buyer.Country == "BE" && p.Buyer.VATNumber != ""
}
