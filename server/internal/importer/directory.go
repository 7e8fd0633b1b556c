package importer

import (
	"errors"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/relation"
)

// directory indexes the company's existing records by the names with which a file refers to them.
type directory struct {
	relationByKey     map[string]existingRelation
	clientIDsByName   map[string][]uuid.UUID
	employeeIDsByName map[string][]uuid.UUID
	categoryIDByName  map[string]uuid.UUID
	defaultNames      relation.DefaultNames
}

type existingRelation struct {
	ID                     uuid.UUID
	Kind                   contract.RelationKind
	Name, Street, Postcode string
}

func loadDirectory(tx *gorm.DB, companyID uuid.UUID) (directory, error) {
	var (
		relations  []existingRelation
		employees  []model.User
		categories []model.Category
	)
	defaultNames, err := relation.FindDefaultNames(tx, companyID)
	if err != nil {
		return directory{}, err
	}
	err = errors.Join(
		tx.Model(&model.Relation{}).Where("company_id = ?", companyID).Find(&relations).Error,
		tx.Where("company_id = ? AND active", companyID).Find(&employees).Error,
		tx.Where("company_id = ? AND NOT archived", companyID).Find(&categories).Error,
	)
	result := directory{
		relationByKey: map[string]existingRelation{}, clientIDsByName: map[string][]uuid.UUID{},
		employeeIDsByName: map[string][]uuid.UUID{}, categoryIDByName: map[string]uuid.UUID{}, defaultNames: defaultNames,
	}
	for _, existing := range relations {
		result.relationByKey[buildDuplicateKey(existing.Name, existing.Postcode)] = existing
		if existing.Kind == contract.RelationKindClient {
			indexID(result.clientIDsByName, existing.Name, existing.ID)
		}
	}
	for _, employee := range employees {
		indexID(result.employeeIDsByName, employee.Name, employee.ID)
		indexID(result.employeeIDsByName, employee.Email, employee.ID)
		if firstName, _, hasLastName := strings.Cut(employee.Name, " "); hasLastName {
			indexID(result.employeeIDsByName, firstName, employee.ID)
		}
	}
	for _, category := range categories {
		result.categoryIDByName[foldName(category.Name)] = category.ID
	}
	return result, err
}

func indexID(idsByName map[string][]uuid.UUID, name string, id uuid.UUID) {
	key := foldName(name)
	idsByName[key] = append(idsByName[key], id)
}
