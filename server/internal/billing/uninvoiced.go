package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// ListUninvoicedRelations returns the customers that have billable finished work.
func (s *Service) ListUninvoicedRelations(ctx context.Context, actor model.Actor) (contract.UninvoicedRelationList, error) {
	relations, err := database.FindAll[contract.UninvoicedRelation](s.selectUninvoicedLines(ctx, actor).
		Select(`relations.id AS relation_id, relations.name AS relation_name,
			count(DISTINCT assignments.id) AS assignment_count, sum(assignment_lines.net_cents) AS net_cents`).
		Group("relations.id").Order("relations.search_text"))
	return contract.UninvoicedRelationList{Items: relations}, err
}

// ListUninvoicedWork returns the billable finished work of a relation and of the customers it pays for.
func (s *Service) ListUninvoicedWork(ctx context.Context, actor model.Actor, relationID uuid.UUID) (contract.UninvoicedWorkList, error) {
	work, err := database.FindAll[contract.UninvoicedWork](s.selectUninvoicedLines(ctx, actor).
		Select(`assignments.id AS assignment_id, assignments.date, relations.name AS relation_name,
			objects.id AS object_id, objects.label AS object_label, users.name AS employee_name,
			string_agg(assignment_lines.description, ', ' ORDER BY assignment_lines.position) AS description,
			sum(assignment_lines.net_cents) AS net_cents`).
		Joins("JOIN objects ON objects.id = assignments.object_id").
		Joins("JOIN users ON users.id = assignments.employee_id").
		Where("? IN (relations.id, relations.parent_client_id)", relationID).
		Group("assignments.id, relations.id, objects.id, users.id").
		Order("relations.search_text, objects.id, assignments.date"))
	return contract.UninvoicedWorkList{Items: work}, err
}

func (s *Service) selectUninvoicedLines(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.db.WithContext(ctx).Table("assignments").
		Joins("JOIN assignment_lines ON assignment_lines.assignment_id = assignments.id AND assignment_lines.billable").
		Joins("JOIN relations ON relations.id = assignments.relation_id").
		Where("assignments.company_id = ? AND assignments.status = 'done'", actor.CompanyID)
}
