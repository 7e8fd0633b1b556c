package importer

import (
	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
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

// exportedWork is the object, order and series of one row. order and series may be nil.
type exportedWork struct {
	object *model.Object
	order  *exportedOrder
	series *exportedSeries
}

// exportData holds only the fields that the template has a column for.
type exportData struct {
	relations      []model.Relation
	linkCodes      map[uuid.UUID]string
	workByRelation map[uuid.UUID][]exportedWork
}

// loadExportData runs its queries concurrently, so db must not be a transaction.
func loadExportData(db *gorm.DB, companyID uuid.UUID, today calendar.Date) (exportData, error) {
	var (
		relations []model.Relation
		linkCodes map[uuid.UUID]string
		objects   []model.Object
		orders    []exportedOrder
		series    []exportedSeries
		group     errgroup.Group
	)
	group.Go(func() (err error) {
		relations, err = database.ScanAll[model.Relation](db.Model(&model.Relation{}).Omit("company_id", "search_text", "created_at").
			Where("company_id = ?", companyID).Order("search_text, id"))
		linkCodes = assignLinkCodes(relations)
		return err
	})
	group.Go(func() (err error) {
		objects, err = database.ScanAll[model.Object](db.Table("objects").Select("id, relation_id, label, address, notes, route_position").
			Where("company_id = ? AND NOT archived", companyID).Order("id"))
		return err
	})
	group.Go(func() (err error) {
		orders, err = findExportedOrders(db, companyID)
		return err
	})
	group.Go(func() (err error) {
		series, err = findExportedSeries(db, companyID, today)
		return err
	})
	if err := group.Wait(); err != nil {
		return exportData{}, err
	}
	return exportData{relations: relations, linkCodes: linkCodes, workByRelation: joinWork(objects, orders, series)}, nil
}

func findExportedOrders(db *gorm.DB, companyID uuid.UUID) ([]exportedOrder, error) {
	return database.ScanAll[exportedOrder](db.Table("orders").
		Select(`orders.id, object_id, description, amount_cents, price_includes_vat, vat_rate, vat_mode, g_account_percent,
			coalesce(categories.name, '') AS category_name`).
		Joins("LEFT JOIN categories ON categories.company_id = orders.company_id AND categories.id = orders.category_id").
		Where("orders.company_id = ? AND NOT orders.archived", companyID).Order("orders.id"))
}

// findExportedSeries returns the series that have a future visit.
func findExportedSeries(db *gorm.DB, companyID uuid.UUID, today calendar.Date) ([]exportedSeries, error) {
	return database.ScanAll[exportedSeries](db.Table("series").
		Select(`series_orders.order_id, recurrence, "interval", weekday, week_numbers, excluded_weekdays, start_date, end_date,
			series.minutes, series.note, users.name AS employee_name, visit.date AS visit_date`).
		Joins("JOIN series_orders ON series_orders.company_id = series.company_id AND series_orders.series_id = series.id").
		// As a lateral subquery, the lookup runs only for a one-off series.
		Joins(`LEFT JOIN LATERAL (SELECT date, employee_id FROM assignments
			WHERE series.recurrence = 'none' AND series_id = series.id AND status IN ? LIMIT 1) visit ON true`, model.UnfinishedStatuses).
		Joins("JOIN users ON users.company_id = series.company_id AND users.id = coalesce(visit.employee_id, series.employee_id)").
		Where("series.company_id = ?", companyID).
		Where("visit.date >= ? OR recurrence <> 'none' AND (end_date IS NULL OR end_date >= greatest(start_date, ?))", today, today).
		Order("series.id"))
}

// joinWork returns one entry per series of each order, and one for an order or object without any.
func joinWork(objects []model.Object, orders []exportedOrder, series []exportedSeries) map[uuid.UUID][]exportedWork {
	ordersByObject := groupByID(orders, func(order *exportedOrder) uuid.UUID { return order.ObjectID })
	seriesByOrder := groupByID(series, func(item *exportedSeries) uuid.UUID { return item.OrderID })
	workByRelation := make(map[uuid.UUID][]exportedWork, len(objects))
	for index := range objects {
		object := &objects[index]
		work := workByRelation[object.RelationID]
		if len(ordersByObject[object.ID]) == 0 {
			work = append(work, exportedWork{object: object})
		}
		for _, order := range ordersByObject[object.ID] {
			if len(seriesByOrder[order.ID]) == 0 {
				work = append(work, exportedWork{object: object, order: order})
			}
			for _, item := range seriesByOrder[order.ID] {
				work = append(work, exportedWork{object: object, order: order, series: item})
			}
		}
		workByRelation[object.RelationID] = work
	}
	return workByRelation
}

func groupByID[T any](items []T, getID func(*T) uuid.UUID) map[uuid.UUID][]*T {
	groups := make(map[uuid.UUID][]*T, len(items))
	for index := range items {
		id := getID(&items[index])
		groups[id] = append(groups[id], &items[index])
	}
	return groups
}
