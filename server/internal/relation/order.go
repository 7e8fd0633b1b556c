package relation

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/textnorm"
)

const defaultVATRate = 21

// GetOrder returns one order.
func (s *Service) GetOrder(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Order, error) {
	return database.FindByID[contract.Order](s.db.WithContext(ctx).Table("orders"), "order", actor.CompanyID, id)
}

// CreateOrder stores an order.
func (s *Service) CreateOrder(ctx context.Context, actor model.Actor, input contract.OrderInput) (contract.Order, error) {
	tx := s.db.WithContext(ctx)
	if _, err := database.FindByID[model.Object](tx.Where("NOT archived"), "object", actor.CompanyID, input.ObjectID); err != nil {
		return contract.Order{}, err
	}
	order := NewOrder(actor)
	if err := mergeOrder(tx, actor, &order, input); err != nil {
		return contract.Order{}, err
	}
	if err := tx.Create(&order).Error; err != nil {
		return contract.Order{}, err
	}
	return s.GetOrder(ctx, actor, order.ID)
}

// UpdateOrder applies patch to an order and to the unfinished assignments that use it.
func (s *Service) UpdateOrder(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.OrderPatch) (contract.Order, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		order, err := database.FindByID[model.Order](tx.Clauses(database.ForUpdate), "order", actor.CompanyID, id)
		if err != nil {
			return err
		}
		if err := mergeOrder(tx, actor, &order, patch); err != nil {
			return err
		}
		if err := database.UpdateAll(tx, &order); err != nil {
			return err
		}
		return planning.RefreshOrderLines(tx, order.ID)
	})
	if err != nil {
		return contract.Order{}, err
	}
	return s.GetOrder(ctx, actor, id)
}

// NewOrder returns an order with the default values.
func NewOrder(actor model.Actor) model.Order {
	return model.Order{ID: database.NewID(), CompanyID: actor.CompanyID, VATRate: defaultVATRate, VATMode: contract.VATModeNormal}
}

// NormalizeOrder brings the fields into their stored form, or returns their errors.
func NormalizeOrder(order *model.Order, country contract.Country) error {
	var fieldErrors apperror.FieldErrors
	if vatRates := money.GetVATRates(string(country)); !slices.Contains(vatRates, order.VATRate) {
		fieldErrors.Add("vatRate", "invalid_vat_rate", "must be one of %v, got %d", vatRates, order.VATRate)
	}
	if order.VATMode == contract.VATModeGAccount && order.GAccountPercent == nil {
		fieldErrors.Add("gAccountPercent", "required", "is required when vatMode is gAccount")
	}
	if order.VATMode == contract.VATModeNormal {
		order.GAccountPercent = nil
	}
	order.Description = textnorm.CollapseSpace(order.Description)
	order.NetCents = money.CalculateNet(order.AmountCents, order.PriceIncludesVAT, order.VATRate)
	return fieldErrors.Err()
}

func mergeOrder(tx *gorm.DB, actor model.Actor, order *model.Order, body any) error {
	if err := model.MergeFields(order, body); err != nil {
		return err
	}
	if order.CategoryID != nil {
		if _, err := database.FindByID[model.Category](tx, "category", actor.CompanyID, *order.CategoryID); err != nil {
			return err
		}
	}
	return NormalizeOrder(order, actor.Country)
}
