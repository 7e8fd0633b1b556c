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

// GetObject returns one object with its orders.
func (s *Service) GetObject(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.WorkObject, error) {
	return database.FindOne[contract.WorkObject](s.selectObjects(ctx, actor).Where("id = ?", id), "object")
}

// ListObjects returns a relation's objects with their orders, oldest first.
func (s *Service) ListObjects(ctx context.Context, actor model.Actor, relationID uuid.UUID) (contract.ObjectList, error) {
	objects, err := database.FindAll[contract.WorkObject](s.selectObjects(ctx, actor).
		Where("relation_id = ? AND NOT archived", relationID).Order("id"))
	return contract.ObjectList{Items: objects}, err
}

// CreateObject stores an object and, when input has a price, its single order.
func (s *Service) CreateObject(ctx context.Context, actor model.Actor, input contract.ObjectInput) (contract.WorkObject, error) {
	object := model.Object{ID: database.NewID(), CompanyID: actor.CompanyID}
	err := s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) error {
		if err := mergeObject(tx, &object, input); err != nil {
			return err
		}
		if err := tx.Create(&object).Error; err != nil || input.AmountCents == nil {
			return err
		}
		names, err := FindDefaultNames(tx, actor.CompanyID)
		if err != nil {
			return err
		}
		_, err = s.CreateOrder(ctx, actor, contract.OrderInput{
			ObjectID: object.ID, Description: names.OrderDescription, AmountCents: *input.AmountCents, PriceIncludesVAT: input.PriceIncludesVAT,
		})
		return err
	})
	if err != nil {
		return contract.WorkObject{}, err
	}
	return s.GetObject(ctx, actor, object.ID)
}

// UpdateObject applies patch to an object.
func (s *Service) UpdateObject(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.ObjectPatch) (contract.WorkObject, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		object, err := database.FindByID[model.Object](tx.Clauses(database.ForUpdate), "object", actor.CompanyID, id)
		if err != nil {
			return err
		}
		if err := mergeObject(tx, &object, patch); err != nil {
			return err
		}
		return database.UpdateAll(tx, &object)
	})
	if err != nil {
		return contract.WorkObject{}, err
	}
	return s.GetObject(ctx, actor, id)
}

// NormalizeObject brings the fields into their stored form. An empty address becomes the relation's.
func NormalizeObject(object *model.Object, relation model.Relation) {
	object.Label = textnorm.CollapseSpace(object.Label)
	object.Notes = optional.TrimText(object.Notes)
	object.Address = textnorm.CollapseSpace(object.Address)
	if object.Address == "" {
		object.Address = FormatAddress(relation)
	}
	object.AddressSortKey = BuildAddressSortKey(object.Address, relation.Postcode)
}

// updateObjectAddresses keeps the objects at a relation's own address in step with that address.
func updateObjectAddresses(tx *gorm.DB, relation model.Relation, previousAddress string) error {
	address := FormatAddress(relation)
	if address == previousAddress {
		return nil
	}
	return tx.Model(&model.Object{}).Where("relation_id = ? AND address = ? AND NOT archived", relation.ID, previousAddress).
		Updates(model.Object{Address: address, AddressSortKey: BuildAddressSortKey(address, relation.Postcode)}).Error
}

func mergeObject(tx *gorm.DB, object *model.Object, body any) error {
	if err := model.MergeFields(object, body); err != nil {
		return err
	}
	relation, err := database.FindByID[model.Relation](tx, "relation", object.CompanyID, object.RelationID)
	if err != nil {
		return err
	}
	NormalizeObject(object, relation)
	return nil
}

func (s *Service) selectObjects(ctx context.Context, actor model.Actor) *gorm.DB {
	return s.db.WithContext(ctx).Table("objects").
		Select(`objects.*, (
			SELECT coalesce(json_agg(json_build_object(
				'id', id, 'objectId', object_id, 'categoryId', category_id, 'description', description,
				'amountCents', amount_cents, 'priceIncludesVat', price_includes_vat, 'vatRate', vat_rate,
				'vatMode', vat_mode, 'gAccountPercent', g_account_percent) ORDER BY id), '[]')
			FROM orders WHERE object_id = objects.id AND NOT orders.archived) AS orders`).
		Where("company_id = ?", actor.CompanyID)
}
