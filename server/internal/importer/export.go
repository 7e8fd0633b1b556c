package importer

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

type exportedOrder struct {
	model.Order
	CategoryName string
}

// exportedSeries is a series as it applies to one of its orders.
type exportedSeries struct {
	model.Series
	OrderID      uuid.UUID
	EmployeeName string
	// VisitDate is the date of a one-off series' visit, which may have moved since StartDate.
	VisitDate *calendar.Date
}

type exportData struct {
	relations         []model.Relation
	objectsByRelation map[uuid.UUID][]model.Object
	ordersByObject    map[uuid.UUID][]exportedOrder
	seriesByOrder     map[uuid.UUID][]exportedSeries
}

// RenderExport returns the template filled with every relation, object, order and running series.
func (s *Service) RenderExport(ctx context.Context, actor model.Actor, requestedLanguage *contract.Language) ([]byte, error) {
	tx := s.db.WithContext(ctx)
	language, err := findLanguage(tx, actor, requestedLanguage)
	if err != nil {
		return nil, err
	}
	data, err := loadExportData(tx, actor.CompanyID, calendar.GetToday(s.clock))
	if err != nil {
		return nil, err
	}
	formatter := cellFormatter{language}
	linkCodes := assignLinkCodes(data.relations)
	referenceByID := map[uuid.UUID]string{}
	for _, owner := range data.relations {
		referenceByID[owner.ID] = cmp.Or(linkCodes[owner.ID], owner.Name)
	}
	var relationRows, additionRows []cellValues
	for _, owner := range data.relations {
		key := cellValues{columnName: owner.Name, columnPostcode: owner.Postcode, columnLinkCode: linkCodes[owner.ID]}
		relationRow := mergeCells(key, formatter.formatRelation(owner))
		if owner.ParentClientID != nil {
			relationRow[columnPayingClient] = referenceByID[*owner.ParentClientID]
		}
		for index, workRow := range data.listWorkRows(owner.ID, formatter) {
			if index == 0 {
				maps.Copy(relationRow, workRow)
			} else {
				additionRows = append(additionRows, mergeCells(key, workRow))
			}
		}
		relationRows = append(relationRows, relationRow)
	}
	return renderTemplate(relationRows, additionRows, language)
}

func loadExportData(tx *gorm.DB, companyID uuid.UUID, today calendar.Date) (exportData, error) {
	var (
		relations []model.Relation
		objects   []model.Object
		orders    []exportedOrder
		series    []exportedSeries
	)
	err := errors.Join(
		tx.Where("company_id = ?", companyID).Order("search_text, id").Find(&relations).Error,
		tx.Where("company_id = ? AND NOT archived", companyID).Order("id").Find(&objects).Error,
		tx.Table("orders").Select("orders.*, coalesce(categories.name, '') AS category_name").
			Joins("LEFT JOIN categories ON categories.id = orders.category_id").
			Where("orders.company_id = ? AND NOT orders.archived", companyID).Order("orders.id").Find(&orders).Error,
		tx.Table("series").Select("series.*, series_orders.order_id, users.name AS employee_name, visit.date AS visit_date").
			Joins("JOIN series_orders ON series_orders.series_id = series.id").
			Joins("LEFT JOIN assignments visit ON series.recurrence = 'none' AND visit.series_id = series.id AND visit.status IN ?", model.UnfinishedStatuses).
			Joins("JOIN users ON users.id = coalesce(visit.employee_id, series.employee_id)").
			Where("series.company_id = ?", companyID).
			Where("visit.date >= ? OR recurrence <> 'none' AND (end_date IS NULL OR end_date >= greatest(start_date, ?))", today, today).
			Order("series.id").Find(&series).Error,
	)
	return exportData{
		relations:         relations,
		objectsByRelation: groupByID(objects, func(object model.Object) uuid.UUID { return object.RelationID }),
		ordersByObject:    groupByID(orders, func(order exportedOrder) uuid.UUID { return order.ObjectID }),
		seriesByOrder:     groupByID(series, func(item exportedSeries) uuid.UUID { return item.OrderID }),
	}, err
}

// listWorkRows returns one row per series of each order, and one for an order or object without any.
func (d exportData) listWorkRows(relationID uuid.UUID, formatter cellFormatter) []cellValues {
	var rows []cellValues
	for _, object := range d.objectsByRelation[relationID] {
		objectCells := formatter.formatObject(object)
		if len(d.ordersByObject[object.ID]) == 0 {
			rows = append(rows, objectCells)
		}
		for _, order := range d.ordersByObject[object.ID] {
			orderCells := mergeCells(objectCells, formatter.formatOrder(order))
			if len(d.seriesByOrder[order.ID]) == 0 {
				rows = append(rows, orderCells)
			}
			for _, series := range d.seriesByOrder[order.ID] {
				rows = append(rows, mergeCells(orderCells, formatter.formatSeries(series)))
			}
		}
	}
	return rows
}

// assignLinkCodes gives a code to the relations that an import could not tell apart by name.
func assignLinkCodes(relations []model.Relation) map[uuid.UUID]string {
	listKeys := func(owner model.Relation) []string {
		keys := []string{buildDuplicateKey(owner.Name, owner.Postcode)}
		if owner.Kind == contract.RelationKindClient {
			keys = append(keys, foldName(owner.Name))
		}
		return keys
	}
	countByKey := map[string]int{}
	for _, owner := range relations {
		for _, key := range listKeys(owner) {
			countByKey[key]++
		}
	}
	codes := map[uuid.UUID]string{}
	for _, owner := range relations {
		if slices.ContainsFunc(listKeys(owner), func(key string) bool { return countByKey[key] > 1 }) {
			codes[owner.ID] = fmt.Sprintf("#%d", len(codes)+1)
		}
	}
	return codes
}

func groupByID[T any](items []T, getID func(T) uuid.UUID) map[uuid.UUID][]T {
	groups := map[uuid.UUID][]T{}
	for _, item := range items {
		groups[getID(item)] = append(groups[getID(item)], item)
	}
	return groups
}

func mergeCells(base, added cellValues) cellValues {
	merged := maps.Clone(base)
	maps.Copy(merged, added)
	return merged
}
