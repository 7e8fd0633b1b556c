package model

import (
	"time"

	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
)

// Company is a tenant.
type Company struct {
	ID              uuid.UUID
	Name            string
	Country         contract.Country
	Language        contract.Language
	Street          string
	Postcode        string
	City            string
	Phone           *string
	ReplyToEmail    *string
	LegalFooter     *string
	VATNumber       string
	CocNumber       string
	IBAN            string
	GAccountIBAN    *string
	InvoicePrefix   string
	NextInvoiceNo   int
	PaymentTermDays int
	Layout          contract.InvoiceLayout
	AccountingLink  bool
	AnnounceEmail   bool
	AnnounceSMS     bool
	CreatedAt       time.Time
}

// User is an admin or an employee.
type User struct {
	ID               uuid.UUID
	CompanyID        uuid.UUID
	Role             contract.Role
	Name             string
	Email            string
	Language         contract.Language
	PasswordHash     *string
	EmailConfirmedAt *time.Time
	Active           bool
	OverdueEmail     bool
	CreatedAt        time.Time
}

// EmployeeCapacity is a user's available minutes on one ISO weekday.
type EmployeeCapacity struct {
	CompanyID uuid.UUID
	UserID    uuid.UUID
	Weekday   int
	Minutes   int
}

// Session is one sign-in on one device.
type Session struct {
	ID               uuid.UUID
	CompanyID        uuid.UUID
	UserID           uuid.UUID
	RefreshTokenHash []byte
	LastUsedAt       time.Time
}
