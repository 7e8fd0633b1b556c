package account

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/fieldcheck"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/textnorm"
)

const defaultPaymentTermDays = 14

var defaultCategoryNames = map[contract.Language][]string{
	contract.LanguageNL: {"Glas", "Schoonmaak", "Dakgoten"},
	contract.LanguageEN: {"Glass", "Cleaning", "Gutters"},
}

// CreateCompany stores a company with default settings and categories.
func (s *Service) CreateCompany(ctx context.Context, name string, country contract.Country, language contract.Language) (model.Company, error) {
	company := model.Company{
		ID:              database.NewID(),
		Name:            textnorm.CollapseSpace(name),
		Country:         country,
		Language:        language,
		InvoicePrefix:   "F",
		NextInvoiceNo:   1,
		PaymentTermDays: defaultPaymentTermDays,
		Layout:          contract.InvoiceLayoutWindowCleaning,
		AnnounceEmail:   true,
	}
	var categories []model.Category
	for _, categoryName := range defaultCategoryNames[language] {
		categories = append(categories, model.Category{ID: database.NewID(), CompanyID: company.ID, Name: categoryName})
	}
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if err := tx.Create(&company).Error; err != nil {
			return err
		}
		return tx.Create(&categories).Error
	})
	return company, err
}

// GetCompany returns the actor's company.
func (s *Service) GetCompany(ctx context.Context, actor model.Actor) (contract.Company, error) {
	tx := s.db.WithContext(ctx)
	company, err := database.FindOne[contract.Company](tx.Table("companies").Where("id = ?", actor.CompanyID), "company")
	if err != nil {
		return contract.Company{}, err
	}
	company.InvoicePrefixInUse, err = isPrefixInUse(tx, company.ID, company.InvoicePrefix)
	return company, err
}

// UpdateCompany applies patch to the actor's company.
func (s *Service) UpdateCompany(ctx context.Context, actor model.Actor, patch contract.CompanyPatch) (contract.Company, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		company, err := model.LockCompany(tx, actor.CompanyID)
		if err != nil {
			return err
		}
		if err := checkNumberingChange(tx, company, patch); err != nil {
			return err
		}
		if err := model.MergeFields(&company, patch); err != nil {
			return err
		}
		if err := normalizeCompany(&company); err != nil {
			return err
		}
		return database.UpdateAll(tx, &company)
	})
	if err != nil {
		return contract.Company{}, err
	}
	return s.GetCompany(ctx, actor)
}

func normalizeCompany(company *model.Company) error {
	company.Name = textnorm.CollapseSpace(company.Name)
	for _, text := range []*string{&company.Street, &company.Postcode, &company.City, &company.VATNumber, &company.CocNumber, &company.IBAN} {
		*text = strings.TrimSpace(*text)
	}
	company.Phone = optional.TrimText(company.Phone)
	company.ReplyToEmail = optional.TrimText(company.ReplyToEmail)
	company.LegalFooter = optional.TrimText(company.LegalFooter)
	company.GAccountIBAN = optional.TrimText(company.GAccountIBAN)

	checker := fieldcheck.Checker{Country: string(company.Country)}
	checker.CheckPostcode("postcode", &company.Postcode)
	checker.CheckPhone("phone", company.Phone)
	checker.CheckEmail("replyToEmail", company.ReplyToEmail)
	checker.CheckVATNumber("vatNumber", &company.VATNumber)
	checker.CheckChamberNumber("cocNumber", &company.CocNumber)
	checker.CheckIBAN("iban", &company.IBAN)
	checker.CheckIBAN("gAccountIban", company.GAccountIBAN)
	return checker.Err()
}
