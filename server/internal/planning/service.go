// Package planning manages series and their occurrences, the assignments.
package planning

import (
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
)

// Service implements the series and assignment operations.
type Service struct {
	db    *database.Database
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *database.Database, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}
