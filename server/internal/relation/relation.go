package relation

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/fieldcheck"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/textnorm"
)

// CreateRelation stores a relation and, when input asks for it, an object at its address.
func (s *Service) CreateRelation(ctx context.Context, actor model.Actor, input contract.RelationInput) (contract.Relation, error) {
	relation := NewRelation(actor)
	err := s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) error {
		if err := mergeRelation(tx, &relation, input); err != nil {
			return err
		}
		if err := tx.Create(&relation).Error; err != nil {
			return err
		}
		if !optional.GetOr(input.WithObject, false) && input.AmountCents == nil {
			return nil
		}
		names, err := FindDefaultNames(tx, actor.CompanyID)
		if err != nil {
			return err
		}
		_, err = s.CreateObject(ctx, actor, contract.ObjectInput{
			RelationID: relation.ID, Label: names.ObjectLabel, AmountCents: input.AmountCents, PriceIncludesVAT: input.PriceIncludesVAT,
		})
		return err
	})
	if err != nil {
		return contract.Relation{}, err
	}
	return s.GetRelation(ctx, actor, relation.ID)
}

// UpdateRelation applies patch to a relation. A change of active stops or resumes its work.
func (s *Service) UpdateRelation(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.RelationPatch) (contract.Relation, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		relation, err := database.FindByID[model.Relation](tx.Clauses(database.ForUpdate), "relation", actor.CompanyID, id)
		if err != nil {
			return err
		}
		previousAddress, wasActive := FormatAddress(relation), relation.Active
		if err := mergeRelation(tx, &relation, patch); err != nil {
			return err
		}
		if err := checkCustomersKeepClient(tx, relation); err != nil {
			return err
		}
		if err := database.UpdateAll(tx, &relation); err != nil {
			return err
		}
		if err := updateObjectAddresses(tx, relation, previousAddress); err != nil {
			return err
		}
		switch today := calendar.GetToday(s.clock); {
		case wasActive && !relation.Active:
			return planning.StopRelationWork(tx, id, today)
		case !wasActive && relation.Active:
			return planning.ResumeRelationWork(tx, id, today)
		default:
			return nil
		}
	})
	if err != nil {
		return contract.Relation{}, err
	}
	return s.GetRelation(ctx, actor, id)
}

// NewRelation returns a relation with the default values.
func NewRelation(actor model.Actor) model.Relation {
	return model.Relation{
		ID:            database.NewID(),
		CompanyID:     actor.CompanyID,
		Kind:          contract.RelationKindCustomer,
		Country:       string(actor.Country),
		AnnounceEmail: true,
		Active:        true,
	}
}

// NormalizeRelation brings the fields into their stored form, or returns their errors.
func NormalizeRelation(relation *model.Relation) error {
	relation.Name = textnorm.CollapseSpace(relation.Name)
	relation.Street = textnorm.CollapseSpace(relation.Street)
	relation.City = textnorm.CollapseSpace(relation.City)
	relation.Country = strings.ToUpper(relation.Country)
	relation.ContactPerson = optional.TrimText(relation.ContactPerson)
	relation.Email = optional.TrimText(relation.Email)
	relation.Phone = optional.TrimText(relation.Phone)
	relation.VATNumber = optional.TrimText(relation.VATNumber)
	relation.CocNumber = optional.TrimText(relation.CocNumber)

	checker := fieldcheck.Checker{Country: relation.Country}
	if region, err := language.ParseRegion(relation.Country); err != nil || !region.IsCountry() {
		checker.Add("country", "invalid", "must be a two-letter country code, got %q", relation.Country)
	}
	checker.CheckPostcode("postcode", &relation.Postcode)
	checker.CheckEmail("email", relation.Email)
	checker.CheckPhone("phone", relation.Phone)
	checker.CheckVATNumber("vatNumber", relation.VATNumber)
	checker.CheckChamberNumber("cocNumber", relation.CocNumber)
	relation.SearchText = buildSearchText(*relation)
	return checker.Err()
}

func mergeRelation(tx *gorm.DB, relation *model.Relation, body any) error {
	if err := model.MergeFields(relation, body); err != nil {
		return err
	}
	if err := checkParentClient(tx, *relation); err != nil {
		return err
	}
	return NormalizeRelation(relation)
}

func checkParentClient(tx *gorm.DB, relation model.Relation) error {
	if relation.ParentClientID == nil {
		return nil
	}
	client, err := database.FindByID[model.Relation](tx, "parent client", relation.CompanyID, *relation.ParentClientID)
	if err != nil {
		return err
	}
	if client.Kind != contract.RelationKindClient || relation.Kind != contract.RelationKindCustomer || client.ID == relation.ID {
		return apperror.Invalid("parentClientId", "not_a_client", "must link a customer to another relation of kind client")
	}
	return nil
}

func checkCustomersKeepClient(tx *gorm.DB, relation model.Relation) error {
	if relation.Kind == contract.RelationKindClient {
		return nil
	}
	var customerCount int64
	if err := tx.Model(&model.Relation{}).Where("parent_client_id = ?", relation.ID).Count(&customerCount).Error; err != nil {
		return err
	}
	if customerCount > 0 {
		return apperror.Invalid("kind", "client_has_customers", "must stay client while the relation pays for %d customers", customerCount)
	}
	return nil
}
