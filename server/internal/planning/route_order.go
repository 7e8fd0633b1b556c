package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// ReorderRoute gives the objects of input route positions in that order. The position belongs to
// the object, so it applies to every later visit.
func (s *Service) ReorderRoute(ctx context.Context, actor model.Actor, input contract.RouteOrder) error {
	return s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		// The company's lock serializes the renumbering of its route.
		if _, err := model.LockCompany(tx, actor.CompanyID); err != nil {
			return err
		}
		if err := checkRowsExist(tx.Model(&model.Object{}), "object", actor, input.ObjectIds); err != nil {
			return err
		}
		var route []uuid.UUID
		err := tx.Model(&model.Object{}).Where("company_id = ? AND route_position IS NOT NULL", actor.CompanyID).
			Order("route_position").Pluck("id", &route).Error
		if err != nil {
			return err
		}
		return tx.Exec(`
			UPDATE objects SET route_position = route.position
			FROM unnest(CAST(? AS uuid[])) WITH ORDINALITY AS route (id, position)
			WHERE objects.id = route.id AND route_position IS DISTINCT FROM route.position`,
			database.UUIDArray(mergeRoute(route, input.ObjectIds))).Error
	})
}

// mergeRoute returns route with the objects of dayRoute in dayRoute's order. It moves as few
// objects as possible, because they also appear on other days, among other objects.
func mergeRoute(route, dayRoute []uuid.UUID) []uuid.UUID {
	isStationary := findStationaryObjects(route, dayRoute)
	dayIndexes := indexIDs(dayRoute)
	var merged []uuid.UUID
	nextDayIndex := 0
	// The objects after the last stationary one follow it directly; with none they end the route.
	insertionIndex := len(route)
	for _, id := range route {
		dayIndex, isOnDayRoute := dayIndexes[id]
		switch {
		case isStationary[id]:
			merged = append(merged, dayRoute[nextDayIndex:dayIndex+1]...)
			nextDayIndex, insertionIndex = dayIndex+1, len(merged)
		case !isOnDayRoute:
			merged = append(merged, id)
		}
	}
	return slices.Insert(merged, insertionIndex, dayRoute[nextDayIndex:]...)
}

// findStationaryObjects returns the longest subsequence of dayRoute that is already in route's order.
func findStationaryObjects(route, dayRoute []uuid.UUID) map[uuid.UUID]bool {
	routeIndexes := indexIDs(route)
	// tails[n] is the lowest route index that ends an increasing subsequence of length n+1.
	var tails []int
	predecessors := map[int]int{}
	for _, id := range dayRoute {
		routeIndex, hasPosition := routeIndexes[id]
		if !hasPosition {
			continue
		}
		length, _ := slices.BinarySearch(tails, routeIndex)
		if length > 0 {
			predecessors[routeIndex] = tails[length-1]
		}
		tails = slices.Replace(tails, length, min(length+1, len(tails)), routeIndex)
	}
	isStationary := map[uuid.UUID]bool{}
	if len(tails) > 0 {
		for routeIndex, exists := tails[len(tails)-1], true; exists; routeIndex, exists = predecessors[routeIndex] {
			isStationary[route[routeIndex]] = true
		}
	}
	return isStationary
}

func indexIDs(ids []uuid.UUID) map[uuid.UUID]int {
	indexes := make(map[uuid.UUID]int, len(ids))
	for index, id := range ids {
		indexes[id] = index
	}
	return indexes
}
