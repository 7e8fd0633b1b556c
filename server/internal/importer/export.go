package importer

import (
	"cmp"
	"context"
	"fmt"
	"iter"
	"slices"

	"github.com/google/uuid"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

// export turns a company's records into the rows of the template.
type export struct {
	exportData
	formatter cellFormatter
}

// RenderExport returns the template filled with every relation, object, order and running series.
func (s *Service) RenderExport(ctx context.Context, actor model.Actor, requestedLanguage *contract.Language) ([]byte, error) {
	db := s.db.WithContext(ctx)
	language, err := findLanguage(db, actor, requestedLanguage)
	if err != nil {
		return nil, err
	}
	data, err := loadExportData(db, actor.CompanyID, calendar.GetToday(s.clock))
	if err != nil {
		return nil, err
	}
	rows := export{exportData: data, formatter: cellFormatter{language}}
	return renderTemplate(rows.iterateRelationRows(), rows.iterateAdditionRows(), language)
}

// iterateRelationRows yields each relation with its first work, in a slice that it reuses.
func (e export) iterateRelationRows() iter.Seq[[]cell] {
	referenceByClientID := map[uuid.UUID]string{}
	for _, client := range e.relations {
		if client.Kind == contract.RelationKindClient {
			referenceByClientID[client.ID] = cmp.Or(e.linkCodes[client.ID], client.Name)
		}
	}
	return func(yield func([]cell) bool) {
		var cells []cell
		for _, owner := range e.relations {
			cells = e.formatter.appendRelation(e.appendKey(cells[:0], owner), owner)
			if owner.ParentClientID != nil {
				cells = append(cells, cell{columnPayingClient, referenceByClientID[*owner.ParentClientID]})
			}
			if work := e.workByRelation[owner.ID]; len(work) > 0 {
				cells = e.formatter.appendWork(cells, work[0])
			}
			if !yield(cells) {
				return
			}
		}
	}
}

// iterateAdditionRows yields the further work of each relation, in a slice that it reuses.
func (e export) iterateAdditionRows() iter.Seq[[]cell] {
	return func(yield func([]cell) bool) {
		var cells []cell
		for _, owner := range e.relations {
			work := e.workByRelation[owner.ID]
			for _, addition := range work[min(1, len(work)):] {
				cells = e.formatter.appendWork(e.appendKey(cells[:0], owner), addition)
				if !yield(cells) {
					return
				}
			}
		}
	}
}

// appendKey appends the cells of customerKeyColumns.
func (e export) appendKey(cells []cell, owner model.Relation) []cell {
	return append(cells, cell{columnName, owner.Name}, cell{columnPostcode, owner.Postcode}, cell{columnLinkCode, e.linkCodes[owner.ID]})
}

// assignLinkCodes gives a code to the relations that an import could not tell apart by name.
func assignLinkCodes(relations []model.Relation) map[uuid.UUID]string {
	keysByIndex, countByKey := make([][]string, len(relations)), make(map[string]int, len(relations))
	for index, owner := range relations {
		keysByIndex[index] = []string{buildDuplicateKey(owner.Name, owner.Postcode)}
		if owner.Kind == contract.RelationKindClient {
			keysByIndex[index] = append(keysByIndex[index], foldName(owner.Name))
		}
		for _, key := range keysByIndex[index] {
			countByKey[key]++
		}
	}
	codes := map[uuid.UUID]string{}
	for index, owner := range relations {
		if slices.ContainsFunc(keysByIndex[index], func(key string) bool { return countByKey[key] > 1 }) {
			codes[owner.ID] = fmt.Sprintf("#%d", len(codes)+1)
		}
	}
	return codes
}
