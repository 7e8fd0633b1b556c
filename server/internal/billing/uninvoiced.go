package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// ListUninvoicedRelations returns the customers that have billable finished work, and the clients
// that receive one invoice for their customers.
func (s *Service) ListUninvoicedRelations(ctx context.Context, actor model.Actor) (contract.UninvoicedRelationList, error) {
	relations, err := database.ScanAll[contract.UninvoicedRelation](selectUninvoicedLines(s.db.WithContext(ctx), actor.CompanyID).
		Select(`listed.id AS relation_id, listed.name AS relation_name, listed.kind, clients.name AS parent_client_name,
			count(DISTINCT relations.id) AS customer_count, count(DISTINCT assignments.id) AS assignment_count,
			` + billableNetSum + ` AS net_cents`).
		Joins("CROSS JOIN LATERAL (VALUES (relations.id), (relations.parent_client_id)) candidates (id)").
		Joins(`JOIN relations listed ON listed.company_id = assignments.company_id AND listed.id = candidates.id
			AND (listed.id = relations.id OR NOT listed.invoice_per_customer)`).
		Joins("LEFT JOIN relations clients ON clients.id = listed.parent_client_id").
		Where(invoiceableCondition).Group("listed.id, clients.id").Order("listed.search_text"))
	return contract.UninvoicedRelationList{Items: relations}, err
}

// ListUninvoicedWork returns the billable finished work of a relation and of the customers it pays for.
func (s *Service) ListUninvoicedWork(ctx context.Context, actor model.Actor, relationID uuid.UUID) (contract.UninvoicedWorkList, error) {
	work, err := database.FindAll[contract.UninvoicedWork](selectUninvoicedLines(s.db.WithContext(ctx), actor.CompanyID).
		Select(`assignments.id AS assignment_id, assignments.date, completion_note, on_site_payment_cents IS NOT NULL AS is_paid_on_site,
			relations.id AS relation_id, relations.name AS relation_name,
			objects.id AS object_id, objects.label AS object_label, users.name AS employee_name,
			string_agg(description, ', ' ORDER BY position) FILTER (WHERE `+invoiceableCondition+`) AS description,
			string_agg(description, ', ' ORDER BY position) FILTER (WHERE NOT billable) AS omitted_description,
			jsonb_agg(DISTINCT vat_mode) FILTER (WHERE `+invoiceableCondition+`) AS vat_modes,
			`+billableNetSum+` AS net_cents`).
		Joins("JOIN objects ON objects.company_id = assignments.company_id AND objects.id = assignments.object_id").
		Joins("JOIN users ON users.id = assignments.employee_id").
		Where(workRelationCondition, relationID).
		Group("assignments.id, relations.id, objects.id, users.id").Having("bool_or(" + invoiceableCondition + ")").
		Order("relations.search_text, objects.id, assignments.date, assignments.id"))
	return contract.UninvoicedWorkList{Items: work}, err
}

// workRelationCondition takes the id of the customer or its paying client as its parameter.
const workRelationCondition = "? IN (relations.id, relations.parent_client_id)"

// invoiceableCondition holds for the lines that go on an invoice. A visit that was paid on site and
// has no billable line goes on one at zero cents, because only issuing books its payment.
const invoiceableCondition = `(assignment_lines.billable OR assignments.on_site_payment_cents > 0
	AND NOT EXISTS (SELECT FROM assignment_lines siblings WHERE siblings.assignment_id = assignments.id AND siblings.billable)
	AND NOT EXISTS (SELECT FROM payments WHERE payments.assignment_id = assignments.id))`

const billableNetSum = "coalesce(sum(assignment_lines.net_cents) FILTER (WHERE billable), 0)"

// selectUninvoicedLines selects all lines of the done assignments, billable or not.
func selectUninvoicedLines(tx *gorm.DB, companyID uuid.UUID) *gorm.DB {
	return tx.Table("assignments").
		Joins("JOIN assignment_lines ON assignment_lines.assignment_id = assignments.id").
		Joins("JOIN relations ON relations.company_id = assignments.company_id AND relations.id = assignments.relation_id").
		Where("assignments.company_id = ? AND assignments.status = 'done'", companyID)
}
