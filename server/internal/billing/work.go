package billing

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// workLine is a billable line of a finished assignment, with what the invoice defaults from.
type workLine struct {
	model.InvoiceLine
	GAccountPercent *int
	Payer           payerSummary `gorm:"embedded;embeddedPrefix:payer_"`
}

// payerSummary is what a proposal needs of the customer's paying client, or else of the customer.
type payerSummary struct {
	ID                 uuid.UUID
	Name               string
	SearchText         string
	Email              *string
	Country            string
	VATNumber          *string
	InvoicePerCustomer bool
}

// checkAssignmentsDone verifies that every assignment is done and not invoiced. Pass a query with
// database.ForUpdate to keep it so; rows are locked in id order, which prevents deadlocks.
func checkAssignmentsDone(query *gorm.DB, actor model.Actor, ids []uuid.UUID) error {
	assignments, err := findAssignmentStatuses(query, actor, ids)
	if err != nil {
		return err
	}
	for _, assignment := range assignments {
		if assignment.Status == contract.AssignmentStatusInvoiced {
			return apperror.Conflict("already_invoiced", "assignment %s is already invoiced", assignment.ID)
		}
		if assignment.Status != contract.AssignmentStatusDone {
			return apperror.Conflict("not_done", "assignment %s must be done, got %s", assignment.ID, assignment.Status)
		}
	}
	return nil
}

func findAssignmentStatuses(query *gorm.DB, actor model.Actor, ids []uuid.UUID) ([]model.Assignment, error) {
	assignments, err := database.FindAll[model.Assignment](query.Select("id", "status").
		Where("company_id = ? AND id = ANY(?)", actor.CompanyID, database.UUIDArray(ids)).Order("id"))
	if err == nil && len(assignments) != len(ids) {
		return nil, apperror.NotFound("assignment")
	}
	return assignments, err
}

// pricedLineColumns are what grouping work into invoices and calculating their totals needs.
const pricedLineColumns = `assignment_id, CASE WHEN billable THEN amount_cents ELSE 0 END AS unit_cents, 1 AS qty,
	price_includes_vat, vat_rate, vat_mode, g_account_percent, assignments.date AS work_date, relations.id AS customer_relation_id,
	relations.name AS customer_name,
	coalesce(clients.id, relations.id) AS payer_id, coalesce(clients.name, relations.name) AS payer_name,
	coalesce(clients.search_text, relations.search_text) AS payer_search_text, coalesce(clients.country, relations.country) AS payer_country,
	CASE WHEN clients.id IS NULL THEN relations.email ELSE clients.email END AS payer_email,
	CASE WHEN clients.id IS NULL THEN relations.vat_number ELSE clients.vat_number END AS payer_vat_number,
	coalesce(clients.invoice_per_customer, false) AS payer_invoice_per_customer`

// selectPricedLines selects the invoiceable lines of a company's done assignments, unordered and
// without the texts that an invoice prints.
func selectPricedLines(tx *gorm.DB, companyID uuid.UUID) *gorm.DB {
	return selectUninvoicedLines(tx, companyID).Select(pricedLineColumns).
		Joins("LEFT JOIN relations clients ON clients.id = relations.parent_client_id").
		Where(invoiceableCondition)
}

// findWorkLines returns the complete invoiceable lines of the assignments by customer, object and date.
func findWorkLines(tx *gorm.DB, companyID uuid.UUID, assignmentIDs []uuid.UUID) ([]workLine, error) {
	return database.FindAll[workLine](selectPricedLines(tx, companyID).
		Select(pricedLineColumns+", category_id, description, objects.label AS object_label, objects.address AS object_address").
		Joins("JOIN objects ON objects.company_id = assignments.company_id AND objects.id = assignments.object_id").
		Where("assignments.id = ANY(?)", database.UUIDArray(assignmentIDs)).
		Order("relations.search_text, relations.id, objects.id, assignments.date, assignment_id, position"))
}

// getCommonValue returns the value that all lines share, and false when they disagree. Without
// lines it returns the zero value and true.
func getCommonValue[T comparable](lines []workLine, getValue func(workLine) T) (T, bool) {
	var value T
	for index, line := range lines {
		if index > 0 && getValue(line) != value {
			return value, false
		}
		value = getValue(line)
	}
	return value, true
}

func getAssignmentID(line workLine) uuid.UUID { return *line.AssignmentID }

func getWorkMonth(line workLine) calendar.Date { return line.WorkDate.StartOfMonth() }

func getPayerID(line workLine) uuid.UUID { return line.Payer.ID }
