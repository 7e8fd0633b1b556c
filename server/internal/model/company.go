package model

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/database"
)

// FindCompany returns the company with id.
func FindCompany(tx *gorm.DB, id uuid.UUID) (Company, error) {
	return database.FindOne[Company](tx.Where("id = ?", id), "company")
}

// LockCompany serializes changes to a company's settings, users and route, and the issuing of invoices.
func LockCompany(tx *gorm.DB, id uuid.UUID) (Company, error) {
	return FindCompany(tx.Clauses(database.ForUpdate), id)
}
