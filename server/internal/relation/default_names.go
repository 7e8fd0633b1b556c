package relation

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

// DefaultNames name an object and an order that the user created without naming them.
type DefaultNames struct {
	ObjectLabel      string
	OrderDescription string
}

var defaultNamesByLanguage = map[contract.Language]DefaultNames{
	contract.LanguageNL: {ObjectLabel: "Hoofdadres", OrderDescription: "Glasbewassing"},
	contract.LanguageEN: {ObjectLabel: "Main address", OrderDescription: "Window cleaning"},
}

// FindDefaultNames returns the names in the company's language, because they appear on its invoices.
func FindDefaultNames(tx *gorm.DB, companyID uuid.UUID) (DefaultNames, error) {
	company, err := model.FindCompany(tx, companyID)
	return defaultNamesByLanguage[company.Language], err
}
