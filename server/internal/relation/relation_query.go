package relation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const (
	defaultPageSize = 100

	// These fragments correlate with a row of relations and take the named argument today.
	fromFutureWork      = "FROM assignments WHERE company_id = relations.company_id AND relation_id = relations.id AND date >= @today AND status IN ('planned', 'announced')"
	fromOverdueInvoices = "FROM invoices WHERE company_id = relations.company_id AND relation_id = relations.id AND status = 'sent' AND due_date < @today"

	hasOrders = `EXISTS (SELECT FROM objects JOIN orders ON orders.object_id = objects.id
		WHERE objects.relation_id = relations.id AND NOT orders.archived)`
	hasNothingPlanned = "relations.active AND NOT EXISTS (SELECT " + fromFutureWork + ") AND " + hasOrders
	hasOverdueInvoice = "EXISTS (SELECT " + fromOverdueInvoices + ")"
)

var conditionByStatus = map[contract.RelationStatus]string{
	contract.RelationStatusActive:         "relations.active",
	contract.RelationStatusInactive:       "NOT relations.active",
	contract.RelationStatusNothingPlanned: hasNothingPlanned,
	contract.RelationStatusPaymentOverdue: hasOverdueInvoice,
}

type relationSortKey struct {
	SearchText string
	ID         uuid.UUID
}

type relationRow struct {
	contract.Relation
	SearchText string
}

// GetRelation returns one relation.
func (s *Service) GetRelation(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Relation, error) {
	return database.FindOne[contract.Relation](s.enrichRelations(ctx, s.selectRelations(ctx, actor).Where("id = ?", id)), "relation")
}

// ListRelations returns one page of relations by name.
func (s *Service) ListRelations(ctx context.Context, actor model.Actor, params contract.ListRelationsParams) (contract.RelationList, error) {
	page := s.filterByStatus(s.selectRelations(ctx, actor), optional.GetOr(params.Status, contract.RelationStatusActive))
	for _, term := range splitSearchTerms(optional.GetOr(params.Search, "")) {
		page = page.Where("search_text LIKE ?", database.BuildContainsPattern(term))
	}
	if params.Kind != nil {
		page = page.Where("kind = ?", *params.Kind)
	}
	if params.ParentClientID != nil {
		page = page.Where("parent_client_id = ?", *params.ParentClientID)
	}
	if params.Cursor != nil {
		key, err := database.DecodeCursor[relationSortKey](*params.Cursor)
		if err != nil {
			return contract.RelationList{}, err
		}
		page = page.Where("(search_text, id) > (?, ?)", key.SearchText, key.ID)
	}
	limit := optional.GetOr(params.Limit, defaultPageSize)
	query := s.enrichRelations(ctx, page.Order("search_text, id").Limit(limit+1)).Order("search_text, id")
	rows, nextCursor, err := database.FindPage(query, limit,
		func(row relationRow) relationSortKey { return relationSortKey{row.SearchText, row.ID} })
	list := contract.RelationList{Items: make([]contract.Relation, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		list.Items[index] = row.Relation
	}
	return list, err
}

// CountRelations returns the number of relations behind each filter of ListRelations.
func (s *Service) CountRelations(ctx context.Context, actor model.Actor) (contract.RelationCounts, error) {
	countByStatus := func(status contract.RelationStatus) *gorm.DB {
		return s.filterByStatus(s.selectRelations(ctx, actor), status).Select("count(*)")
	}
	var counts contract.RelationCounts
	err := s.db.WithContext(ctx).Raw(
		"SELECT (?) AS customer_count, (?) AS client_count, (?) AS inactive_count, (?) AS nothing_planned_count, (?) AS payment_overdue_count",
		countByStatus(contract.RelationStatusActive).Where("kind = ?", contract.RelationKindCustomer),
		countByStatus(contract.RelationStatusActive).Where("kind = ?", contract.RelationKindClient),
		countByStatus(contract.RelationStatusInactive),
		countByStatus(contract.RelationStatusNothingPlanned),
		countByStatus(contract.RelationStatusPaymentOverdue),
	).Scan(&counts).Error
	return counts, err
}

func (s *Service) selectRelations(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.db.WithContext(ctx).Table("relations").Where("relations.company_id = ?", actor.CompanyID)
}

func (s *Service) filterByStatus(query *gorm.DB, status contract.RelationStatus) *gorm.DB {
	return query.Where(s.bindToday(conditionByStatus[status]))
}

// enrichRelations adds the derived columns to the rows of page. Taking the page first keeps the
// cost of the subqueries independent of the company's size.
func (s *Service) enrichRelations(ctx context.Context, page *gorm.DB) *gorm.DB {
	return s.db.WithContext(ctx).Table("(?) AS relations", page).Select("?", s.bindToday(`relations.*,
		(SELECT name FROM relations clients WHERE clients.id = relations.parent_client_id) AS parent_client_name,
		(SELECT min(date) `+fromFutureWork+`) AS next_visit_date,
		`+hasNothingPlanned+` AS nothing_planned,
		(SELECT coalesce(sum(outstanding_cents), 0) `+fromOverdueInvoices+`) AS overdue_cents,
		(SELECT count(*) FROM relations customers
			WHERE relations.kind = 'client' AND customers.parent_client_id = relations.id AND customers.active) AS customer_count`))
}

// bindToday inlines the date, because a cached plan underestimates the future work of a large company.
func (s *Service) bindToday(sql string) clause.Expression {
	return clause.NamedExpr{SQL: sql, Vars: []any{map[string]any{"today": database.InlineDate(calendar.GetToday(s.clock))}}}
}
