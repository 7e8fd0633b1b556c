package relation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/planning"
)

// DeleteRelation deactivates a relation and, unless an invoice refers to it, deletes it with its
// objects and work. The customers of a deleted client pay for themselves.
func (s *Service) DeleteRelation(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Relation, error) {
	var relation contract.Relation
	err := s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) (err error) {
		if relation, err = s.UpdateRelation(ctx, actor, id, contract.RelationPatch{Active: new(false)}); err != nil {
			return err
		}
		summary, err := s.GetRelationSummary(ctx, actor, id)
		if err != nil || summary.HasInvoices {
			return err
		}
		if err := tx.Exec("UPDATE relations SET parent_client_id = NULL WHERE parent_client_id = ?", id).Error; err != nil {
			return err
		}
		return tx.Delete(&model.Relation{ID: id}).Error
	})
	return relation, err
}

// DeleteObject removes an object's orders and unfinished work. It then deletes the object, or
// archives it when finished work refers to it.
func (s *Service) DeleteObject(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.WorkObject, error) {
	var object contract.WorkObject
	err := s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) (err error) {
		if object, err = s.GetObject(ctx, actor, id); err != nil {
			return err
		}
		var orderIDs []uuid.UUID
		if err := tx.Model(&model.Order{}).Where("object_id = ?", id).Pluck("id", &orderIDs).Error; err != nil {
			return err
		}
		if err := s.removeOrders(tx, id, orderIDs); err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM objects WHERE id = ? AND NOT EXISTS (SELECT FROM orders WHERE object_id = objects.id)", id).Error; err != nil {
			return err
		}
		return tx.Exec("UPDATE objects SET archived = true WHERE id = ?", id).Error
	})
	return object, err
}

// DeleteOrder removes an order from series and unfinished work. It then deletes the order, or
// archives it when finished work refers to it.
func (s *Service) DeleteOrder(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Order, error) {
	var order contract.Order
	err := s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) (err error) {
		if order, err = s.GetOrder(ctx, actor, id); err != nil {
			return err
		}
		return s.removeOrders(tx, order.ObjectID, []uuid.UUID{id})
	})
	return order, err
}

func (s *Service) removeOrders(tx *gorm.DB, objectID uuid.UUID, orderIDs database.UUIDArray) error {
	if err := tx.Exec("UPDATE orders SET archived = true WHERE id = ANY(?)", orderIDs).Error; err != nil {
		return err
	}
	if err := planning.RemoveArchivedOrders(tx, objectID, calendar.GetToday(s.clock)); err != nil {
		return err
	}
	return tx.Exec("DELETE FROM orders WHERE id = ANY(?) AND NOT EXISTS (SELECT FROM assignment_lines WHERE order_id = orders.id)", orderIDs).Error
}
