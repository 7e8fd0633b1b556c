package model

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// UnfinishedStatuses are the statuses of work that is still to be done, for "status IN ?". They are
// literals because a cached plan cannot match parameters to a partial index.
var UnfinishedStatuses = gorm.Expr("('planned', 'announced')")

// Series is a recurrence rule for work on one object.
type Series struct {
	ID               uuid.UUID
	CompanyID        uuid.UUID
	ObjectID         uuid.UUID
	EmployeeID       uuid.UUID
	Recurrence       contract.Recurrence
	Interval         int
	Weekday          *int
	WeekNumbers      []int `gorm:"serializer:json"`
	ExcludedWeekdays []int `gorm:"serializer:json"`
	StartDate        calendar.Date
	EndDate          *calendar.Date
	GeneratedThrough calendar.Date
	Minutes          int
	Note             *string
	CreatedAt        time.Time
	UpdatedAt        time.Time
}

// SeriesOrder links a series to one of its orders.
type SeriesOrder struct {
	CompanyID uuid.UUID
	SeriesID  uuid.UUID
	OrderID   uuid.UUID
	Position  int
}

// Assignment is one occurrence of a series.
type Assignment struct {
	ID                  uuid.UUID
	CompanyID           uuid.UUID
	SeriesID            uuid.UUID
	ObjectID            uuid.UUID
	RelationID          uuid.UUID
	EmployeeID          uuid.UUID
	Date                calendar.Date
	OriginalDate        calendar.Date
	Minutes             int
	Status              contract.AssignmentStatus
	Note                *string
	CompletionNote      *string
	SkipReason          *string
	DoneAt              *time.Time
	DateBeforeDone      *calendar.Date
	OnSitePaymentMethod *string
	OnSitePaymentCents  *int64
	EditedIndividually  bool
	ReplanDismissed     bool
	NotifyOnChange      bool
	InvoiceID           *uuid.UUID
	UpdatedAt           time.Time
}
