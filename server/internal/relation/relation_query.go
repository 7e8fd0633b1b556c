package relation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/textnorm"
)

const defaultPageSize = 100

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
	return database.FindOne[contract.Relation](s.selectRelations(ctx, actor).Where("relations.id = ?", id), "relation")
}

// ListRelations returns one page of active relations by name.
func (s *Service) ListRelations(ctx context.Context, actor model.Actor, params contract.ListRelationsParams) (contract.RelationList, error) {
	query := s.selectRelations(ctx, actor).Where("relations.active").Order("relations.search_text, relations.id")
	if params.Search != nil {
		query = query.Where("relations.search_text LIKE ?", database.BuildContainsPattern(textnorm.FoldText(*params.Search)))
	}
	if params.Kind != nil {
		query = query.Where("relations.kind = ?", *params.Kind)
	}
	if params.Cursor != nil {
		key, err := database.DecodeCursor[relationSortKey](*params.Cursor)
		if err != nil {
			return contract.RelationList{}, err
		}
		query = query.Where("(relations.search_text, relations.id) > (?, ?)", key.SearchText, key.ID)
	}
	rows, nextCursor, err := database.FindPage(query, optional.GetOr(params.Limit, defaultPageSize),
		func(row relationRow) relationSortKey { return relationSortKey{row.SearchText, row.ID} })
	list := contract.RelationList{Items: make([]contract.Relation, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		list.Items[index] = row.Relation
	}
	return list, err
}

func (s *Service) selectRelations(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.db.WithContext(ctx).Table("relations").
		Select("relations.*, clients.name AS parent_client_name").
		Joins("LEFT JOIN relations clients ON clients.id = relations.parent_client_id").
		Where("relations.company_id = ?", actor.CompanyID)
}
