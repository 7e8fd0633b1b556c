// Package billing turns finished work into invoices and records their payment.
package billing

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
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

func lockInvoice(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Invoice, error) {
	return database.FindByID[model.Invoice](tx.Clauses(database.ForUpdate), "invoice", actor.CompanyID, id)
}

// lockInvoices locks in id order, which prevents deadlocks. ids must not repeat.
func lockInvoices(tx *gorm.DB, companyID uuid.UUID, ids []uuid.UUID) ([]model.Invoice, error) {
	invoices, err := database.FindAll[model.Invoice](tx.Clauses(database.ForUpdate).
		Where("company_id = ? AND id = ANY(?)", companyID, database.UUIDArray(ids)).Order("id"))
	if err == nil && len(invoices) != len(ids) {
		return nil, apperror.NotFound("invoice")
	}
	return invoices, err
}

func findRelationsByID(tx *gorm.DB, companyID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]model.Relation, error) {
	relations, err := database.FindAll[model.Relation](tx.Where("company_id = ? AND id = ANY(?)", companyID, database.UUIDArray(ids)))
	relationsByID := make(map[uuid.UUID]model.Relation, len(relations))
	for _, relation := range relations {
		relationsByID[relation.ID] = relation
	}
	return relationsByID, err
}

func findLinesByInvoiceID(tx *gorm.DB, invoices []model.Invoice) (map[uuid.UUID][]model.InvoiceLine, error) {
	lines, err := database.FindAll[model.InvoiceLine](tx.Where("invoice_id = ANY(?)", getInvoiceIDs(invoices)).Order("position"))
	linesByInvoiceID := make(map[uuid.UUID][]model.InvoiceLine, len(invoices))
	for _, line := range lines {
		linesByInvoiceID[line.InvoiceID] = append(linesByInvoiceID[line.InvoiceID], line)
	}
	return linesByInvoiceID, err
}

func getInvoiceIDs(invoices []model.Invoice) database.UUIDArray {
	return mapSlice(invoices, func(invoice model.Invoice) uuid.UUID { return invoice.ID })
}

func mapSlice[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

func findLines(tx *gorm.DB, invoiceID uuid.UUID) ([]model.InvoiceLine, error) {
	return database.FindAll[model.InvoiceLine](tx.Where("invoice_id = ?", invoiceID).Order("position"))
}
