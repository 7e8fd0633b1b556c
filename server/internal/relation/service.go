// Package relation manages relations, their objects and the orders on those objects.
package relation

import (
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
)

// Service implements the relation, object and order operations.
type Service struct {
	db    *database.Database
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *database.Database, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}
