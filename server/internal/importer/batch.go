package importer

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/recurrence"
	"zeemplan/server/internal/relation"
	"zeemplan/server/internal/textnorm"
)

// seriesChunkSize bounds the occurrences that one statement holds.
const seriesChunkSize = 1000

// batch collects the records of the accepted rows.
type batch struct {
	actor    model.Actor
	today    calendar.Date
	existing directory

	categories []model.Category
	// clients are inserted before the customers that refer to them.
	clients   []*model.Relation
	customers []*model.Relation
	objects   []model.Object
	orders    []model.Order
	series    []planning.NewSeries
	// visitCount is the number of assignments that the series generate.
	visitCount int

	orderIDByKey     map[workKey]uuid.UUID
	seriesIndexByKey map[workKey]int
	// unknownEmployeeNames has one entry per series that was given to the actor instead.
	unknownEmployeeNames []string
}

type workKey struct {
	objectID uuid.UUID
	cells    string
}

func buildBatch(groups []rowGroup, existing directory, actor model.Actor, today calendar.Date) *batch {
	result := &batch{
		actor: actor, today: today, existing: existing,
		objects:      make([]model.Object, 0, len(groups)),
		orderIDByKey: map[workKey]uuid.UUID{}, seriesIndexByKey: map[workKey]int{},
	}
	for _, group := range groups {
		owner := group[0].relation
		if owner.Kind == contract.RelationKindClient {
			result.clients = append(result.clients, owner)
		} else {
			result.customers = append(result.customers, owner)
		}
		objectIndexByKey := map[string]int{}
		for _, member := range group {
			if member.work.isEmpty && owner.Kind == contract.RelationKindClient {
				continue
			}
			objectID := result.addObject(member.work.object, *owner, objectIndexByKey)
			if member.work.order != nil {
				result.addWork(member.work, objectID, owner.Active)
			}
		}
	}
	return result
}

// addObject returns the id of the owner's object that the row names, and creates it if it is new.
// A row that leaves out the address, or both label and address, names the first object that fits.
func (b *batch) addObject(object model.Object, owner model.Relation, indexByKey map[string]int) uuid.UUID {
	buildKey := func(label, address string) string { return foldName(label) + "\x00" + foldName(address) }
	rowKey := buildKey(object.Label, object.Address)
	if index, exists := indexByKey[rowKey]; exists {
		if known := &b.objects[index]; known.Notes == nil {
			known.Notes = object.Notes
		} else if object.Notes != nil && *object.Notes != *known.Notes {
			known.Notes = new(*known.Notes + "\n" + *object.Notes)
		}
		return b.objects[index].ID
	}
	for _, key := range []string{rowKey, buildKey(object.Label, ""), buildKey("", "")} {
		if _, exists := indexByKey[key]; !exists {
			indexByKey[key] = len(b.objects)
		}
	}
	object.ID, object.CompanyID, object.RelationID = database.NewID(), owner.CompanyID, owner.ID
	object.Label = cmp.Or(object.Label, textnorm.TruncateText(object.Address, defaultMaxLength), b.existing.defaultNames.ObjectLabel)
	relation.NormalizeObject(&object, owner)
	b.objects = append(b.objects, object)
	return object.ID
}

// addWork adds a row's order and series. Rows with the same schedule share one series, and rows
// with the same order and different schedules share one order.
func (b *batch) addWork(source work, objectID uuid.UUID, isActive bool) {
	if source.series == nil {
		b.addOrder(source, objectID)
		return
	}
	seriesKey := workKey{objectID, source.seriesKey}
	index, exists := b.seriesIndexByKey[seriesKey]
	if !exists {
		index = len(b.series)
		b.seriesIndexByKey[seriesKey] = index
		series := *source.series
		series.ID, series.ObjectID, series.EmployeeID = database.NewID(), objectID, b.findEmployeeID(source.employeeName)
		b.series = append(b.series, planning.NewSeries{Series: series, FirstDate: b.today})
		if rule := planning.BuildRule(series); isActive {
			b.visitCount += len(recurrence.ExpandOccurrences(rule, b.today, recurrence.CalculateHorizon(rule, b.today)))
		}
	}
	orderID, exists := b.orderIDByKey[workKey{objectID, source.orderKey}]
	if !exists || slices.Contains(b.series[index].OrderIDs, orderID) {
		orderID = b.addOrder(source, objectID)
	}
	b.series[index].OrderIDs = append(b.series[index].OrderIDs, orderID)
}

func (b *batch) addOrder(source work, objectID uuid.UUID) uuid.UUID {
	order := *source.order
	// Orders are listed by id, so the ids follow the file's order.
	order.ID, order.ObjectID = database.NewID(), objectID
	order.Description = cmp.Or(order.Description, b.existing.defaultNames.OrderDescription)
	if source.categoryName != "" {
		order.CategoryID = new(b.addCategory(source.categoryName))
	}
	b.orders = append(b.orders, order)
	b.orderIDByKey[workKey{objectID, source.orderKey}] = order.ID
	return order.ID
}

// addCategory returns the id of the category with name, and creates it if it is new.
func (b *batch) addCategory(name string) uuid.UUID {
	id, exists := b.existing.categoryIDByName[foldName(name)]
	if !exists {
		id = database.NewID()
		b.existing.categoryIDByName[foldName(name)] = id
		b.categories = append(b.categories, model.Category{ID: id, CompanyID: b.actor.CompanyID, Name: textnorm.CollapseSpace(name)})
	}
	return id
}

// findEmployeeID falls back on the actor, because owners import before they invite their staff.
func (b *batch) findEmployeeID(name string) uuid.UUID {
	if ids := b.existing.employeeIDsByName[foldName(name)]; len(ids) == 1 {
		return ids[0]
	}
	if name != "" {
		b.unknownEmployeeNames = append(b.unknownEmployeeNames, name)
	}
	return b.actor.UserID
}

func (b *batch) insert(tx *gorm.DB) error {
	if err := database.InsertAll(tx, b.categories); err != nil {
		return err
	}
	if err := database.InsertAll(tx, b.clients); err != nil {
		return err
	}
	if err := database.InsertAll(tx, b.customers); err != nil {
		return err
	}
	if err := database.InsertAll(tx, b.objects); err != nil {
		return err
	}
	if err := database.InsertAll(tx, b.orders); err != nil {
		return err
	}
	for chunk := range slices.Chunk(b.series, seriesChunkSize) {
		if err := planning.InsertSeries(tx, chunk, b.today); err != nil {
			return err
		}
	}
	return nil
}
