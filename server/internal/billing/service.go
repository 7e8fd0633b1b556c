// Package billing turns finished work into invoices and records their payment.
package billing

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// Service implements the invoice and payment operations.
type Service struct {
	db    *database.Database
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *database.Database, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}

func findCompany(tx *gorm.DB, id uuid.UUID) (model.Company, error) {
	return database.FindOne[model.Company](tx.Where("id = ?", id), "company")
}

func lockInvoice(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Invoice, error) {
	return database.FindByID[model.Invoice](tx.Clauses(database.ForUpdate), "invoice", actor.CompanyID, id)
}

func findLines(tx *gorm.DB, invoiceID uuid.UUID) ([]model.InvoiceLine, error) {
	return database.FindAll[model.InvoiceLine](tx.Where("invoice_id = ?", invoiceID).Order("position"))
}
