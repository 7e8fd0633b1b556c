package relation

import (
	"context"

	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// GetRelationSummary returns a relation's balances and the counts that a delete states beforehand.
func (s *Service) GetRelationSummary(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.RelationSummary, error) {
	return database.FindOne[contract.RelationSummary](s.selectRelations(ctx, actor).Where("id = ?", id).Select(`
		(SELECT coalesce(sum(assignment_lines.net_cents), 0) FROM relations customers
			JOIN assignments ON assignments.relation_id = customers.id AND assignments.status = 'done'
			JOIN assignment_lines ON assignment_lines.assignment_id = assignments.id AND assignment_lines.billable
			WHERE customers.id = relations.id OR customers.parent_client_id = relations.id) AS to_invoice_cents,
		(SELECT coalesce(sum(outstanding_cents), 0) FROM invoices WHERE relation_id = relations.id) AS outstanding_cents,
		(SELECT coalesce(-sum(outstanding_cents), 0) FROM invoices WHERE relation_id = relations.id AND outstanding_cents < 0) AS credit_cents,
		EXISTS (SELECT FROM invoices WHERE relation_id = relations.id)
			OR EXISTS (SELECT FROM invoice_lines WHERE customer_relation_id = relations.id) AS has_invoices,
		(SELECT count(*) FROM objects WHERE relation_id = relations.id AND NOT archived) AS object_count,
		(SELECT count(*) FROM assignments WHERE relation_id = relations.id AND status IN ('planned', 'announced')) AS unfinished_count,
		(SELECT count(*) FROM assignments WHERE relation_id = relations.id AND status = 'done') AS uninvoiced_count`), "relation")
}
