// Package account manages companies, users, sessions and work categories.
package account

import (
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
)

// Service implements the account operations.
type Service struct {
	db          *database.Database
	clock       calendar.Clock
	tokenSecret []byte
	publicURL   string
}

// NewService returns a service that signs access tokens with tokenSecret and e-mails links
// to pages under publicURL.
func NewService(db *database.Database, clock calendar.Clock, tokenSecret, publicURL string) *Service {
	return &Service{db: db, clock: clock, tokenSecret: []byte(tokenSecret), publicURL: publicURL}
}
