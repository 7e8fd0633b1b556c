package model

import (
	"time"

	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
)

// Category is a kind of work.
type Category struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	Name      string
	Archived  bool
}

// Relation is a customer, or a client that pays for customers.
type Relation struct {
	ID                 uuid.UUID
	CompanyID          uuid.UUID
	Kind               contract.RelationKind
	Name               string
	ContactPerson      *string
	Street             string
	Postcode           string
	City               string
	Country            string
	Email              *string
	Phone              *string
	VATNumber          *string
	CocNumber          *string
	AnnounceEmail      bool
	AnnounceSMS        bool
	LeadDays           *int
	ParentClientID     *uuid.UUID
	PaysOnSite         bool
	InvoicePerCustomer bool
	Active             bool
	SearchText         string
	CreatedAt          time.Time
}

// Object is a building, or a part of one, that is cleaned.
type Object struct {
	ID             uuid.UUID
	CompanyID      uuid.UUID
	RelationID     uuid.UUID
	Label          string
	Address        string
	Notes          *string
	RoutePosition  *int
	AddressSortKey string
	Archived       bool
	CreatedAt      time.Time
}

// Order is a priced piece of work on an object.
type Order struct {
	ID               uuid.UUID
	CompanyID        uuid.UUID
	ObjectID         uuid.UUID
	CategoryID       *uuid.UUID
	Description      string
	AmountCents      int64
	PriceIncludesVAT bool
	// NetCents is AmountCents excluding VAT.
	NetCents        int64
	VATRate         int
	VATMode         contract.VATMode
	GAccountPercent *int
	Archived        bool
	CreatedAt       time.Time
}
