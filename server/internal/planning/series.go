package planning

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/recurrence"
)

// GetSeries returns one series.
func (s *Service) GetSeries(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Series, error) {
	return database.FindOne[contract.Series](s.selectSeries(ctx, actor).Where("series.id = ?", id), "series")
}

// ListSeries returns the series of a relation that still repeat or have unfinished work.
func (s *Service) ListSeries(ctx context.Context, actor model.Actor, relationID uuid.UUID) (contract.SeriesList, error) {
	items, err := database.FindAll[contract.Series](s.selectSeries(ctx, actor).
		Where("objects.relation_id = ? AND NOT objects.archived", relationID).
		Where(`(recurrence <> 'none' AND (end_date IS NULL OR end_date >= greatest(start_date, ?)))
			OR EXISTS (SELECT FROM assignments WHERE series_id = series.id AND status IN ?)`,
			calendar.GetToday(s.clock), model.UnfinishedStatuses).
		Order("next_date, series.id"))
	return contract.SeriesList{Items: items}, err
}

func (s *Service) selectSeries(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.db.WithContext(ctx).Table("series").
		Select(`series.*, objects.relation_id, users.name AS employee_name,
			(SELECT coalesce(json_agg(order_id ORDER BY position), '[]') FROM series_orders
				JOIN orders ON orders.id = order_id AND NOT orders.archived WHERE series_id = series.id) AS order_ids,
			(SELECT min(date) FROM assignments WHERE series_id = series.id AND date >= ? AND status IN ?) AS next_date`,
			calendar.GetToday(s.clock), model.UnfinishedStatuses).
		Joins("JOIN objects ON objects.id = series.object_id").
		Joins("JOIN users ON users.id = series.employee_id").
		Where("series.company_id = ?", actor.CompanyID)
}

// PreviewSeries returns the dates that CreateSeries would generate for input.
func (s *Service) PreviewSeries(input contract.RecurrenceRule) (contract.SeriesPreview, error) {
	series, err := s.buildSeries(input)
	if err != nil {
		return contract.SeriesPreview{}, err
	}
	rule, today := BuildRule(series), calendar.GetToday(s.clock)
	return contract.SeriesPreview{
		Dates:              recurrence.ExpandOccurrences(rule, rule.StartDate, recurrence.CalculateHorizon(rule, today)),
		DeferredWeek53Date: recurrence.FindDeferredLeapWeekDate(rule, today),
	}, nil
}

// CreateSeries stores a series and its occurrences up to the horizon.
func (s *Service) CreateSeries(ctx context.Context, actor model.Actor, input contract.SeriesInput) (contract.Series, error) {
	series, err := s.buildSeries(input)
	if err != nil {
		return contract.Series{}, err
	}
	series.CompanyID = actor.CompanyID
	err = s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if err := lockSeriesReferences(tx, series, input.OrderIds); err != nil {
			return err
		}
		if err := checkObject(tx, actor, series.ObjectID); err != nil {
			return err
		}
		if err := checkEmployee(tx, actor, series.EmployeeID); err != nil {
			return err
		}
		if err := checkOrders(tx, actor, series.ObjectID, input.OrderIds); err != nil {
			return err
		}
		newSeries := NewSeries{Series: series, OrderIDs: input.OrderIds, FirstDate: series.StartDate}
		return InsertSeries(tx, []NewSeries{newSeries}, calendar.GetToday(s.clock))
	})
	if err != nil {
		return contract.Series{}, err
	}
	return s.GetSeries(ctx, actor, series.ID)
}

func (s *Service) buildSeries(body any) (model.Series, error) {
	series := model.Series{ID: database.NewID(), Interval: 1}
	if err := model.MergeFields(&series, body); err != nil {
		return model.Series{}, err
	}
	series.Note = optional.TrimText(series.Note)
	err := NormalizeRule(&series, calendar.GetToday(s.clock))
	return series, err
}

// lockSeries serializes the writers of a series' occurrences. Take it before any assignment's lock.
func lockSeries(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Series, error) {
	return database.FindByID[model.Series](tx.Clauses(database.ForUpdate), "series", actor.CompanyID, id)
}

// lockSeriesReferences makes a concurrent deactivation, price edit or order deletion either precede
// the new series or see its occurrences.
func lockSeriesReferences(tx *gorm.DB, series model.Series, orderIDs database.UUIDArray) error {
	arguments := map[string]any{"company": series.CompanyID, "object": series.ObjectID, "employee": series.EmployeeID, "orders": orderIDs}
	for _, statement := range []string{
		"SELECT FROM relations WHERE company_id = @company AND id = (SELECT relation_id FROM objects WHERE id = @object) FOR SHARE",
		"SELECT FROM users WHERE company_id = @company AND id = @employee FOR SHARE",
		"SELECT FROM orders WHERE company_id = @company AND id = ANY(@orders) ORDER BY id FOR SHARE",
	} {
		if err := tx.Exec(statement, arguments).Error; err != nil {
			return err
		}
	}
	return nil
}

func checkObject(tx *gorm.DB, actor model.Actor, objectID uuid.UUID) error {
	object, err := database.FindByID[model.Object](tx.Where("NOT archived"), "object", actor.CompanyID, objectID)
	if err != nil {
		return err
	}
	relation, err := database.FindByID[model.Relation](tx, "relation", actor.CompanyID, object.RelationID)
	if err == nil && !relation.Active {
		return apperror.Invalid("objectId", "relation_inactive", "belongs to deactivated relation %s", relation.ID)
	}
	return err
}

func checkEmployee(tx *gorm.DB, actor model.Actor, employeeID uuid.UUID) error {
	employee, err := database.FindByID[model.User](tx, "employee", actor.CompanyID, employeeID)
	if err == nil && !employee.Active {
		return apperror.Invalid("employeeId", "employee_inactive", "must be an active user, got %s", employeeID)
	}
	return err
}

func checkOrders(tx *gorm.DB, actor model.Actor, objectID uuid.UUID, orderIDs []uuid.UUID) error {
	orders, err := database.FindAll[model.Order](tx.Where("company_id = ? AND id IN ? AND NOT archived", actor.CompanyID, orderIDs))
	if err != nil {
		return err
	}
	if len(orders) != len(orderIDs) {
		return apperror.NotFound("order")
	}
	for _, order := range orders {
		if order.ObjectID != objectID {
			return apperror.Invalid("orderIds", "order_of_other_object", "must belong to object %s, got order %s", objectID, order.ID)
		}
	}
	return nil
}
