package importer

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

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
	return renderTemplate(data.listRelationRows(), data.listAdditionRows(), language)
}

// listRelationRows returns each relation with its first work.
func (d exportData) listRelationRows() []templateRow {
	referenceByClientID := map[uuid.UUID]string{}
	for _, client := range d.relations {
		if client.Kind == contract.RelationKindClient {
			referenceByClientID[client.ID] = cmp.Or(d.linkCodes[client.ID], client.Name)
		}
	}
	rows := make([]templateRow, len(d.relations))
	for index := range d.relations {
		owner := &d.relations[index]
		rows[index] = func(formatter rowFormatter) {
			formatter.setKey(owner, d.linkCodes[owner.ID])
			formatter.setRelation(owner)
			if owner.ParentClientID != nil {
				formatter.setCell(columnPayingClient, referenceByClientID[*owner.ParentClientID])
			}
			if work := d.workByRelation[owner.ID]; len(work) > 0 {
				formatter.setWork(work[0])
			}
		}
	}
	return rows
}

// listAdditionRows returns the further work of each relation.
func (d exportData) listAdditionRows() []templateRow {
	var rows []templateRow
	for index := range d.relations {
		owner := &d.relations[index]
		work := d.workByRelation[owner.ID]
		for _, addition := range work[min(1, len(work)):] {
			rows = append(rows, func(formatter rowFormatter) {
				formatter.setKey(owner, d.linkCodes[owner.ID])
				formatter.setWork(addition)
			})
		}
	}
	return rows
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
