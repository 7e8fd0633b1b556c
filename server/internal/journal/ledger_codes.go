package journal

import (
	"context"
	"maps"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

var ledgerCodePattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9.-]*$`)

// The defaults follow the Dutch decimal chart of accounts and the Belgian minimum chart (MAR).
var defaultCodesByCountry = map[contract.Country]contract.LedgerCodes{
	contract.CountryNL: {
		Receivables: "1300", Revenue: "8000", RevenueReverseCharge: "8010", VATPayable: "1500",
		Bank: "1100", Cash: "1000", Card: "1200", GAccount: "1110", Withholding: "1390", CreditBalance: "2000",
	},
	contract.CountryBE: {
		Receivables: "400000", Revenue: "700000", RevenueReverseCharge: "700100", VATPayable: "451000",
		Bank: "550000", Cash: "570000", Card: "580000", GAccount: "550100", Withholding: "416000", CreditBalance: "499000",
	},
}

// ledgerCode is a company's override of one default.
type ledgerCode struct {
	CompanyID uuid.UUID `gorm:"primaryKey"`
	Account   string    `gorm:"primaryKey"`
	Code      string
}

// GetLedgerCodes returns the company's codes, which default by its country.
func (s *Service) GetLedgerCodes(ctx context.Context, actor model.Actor) (contract.LedgerCodes, error) {
	tx := s.db.WithContext(ctx)
	company, err := model.FindCompany(tx, actor.CompanyID)
	if err != nil {
		return contract.LedgerCodes{}, err
	}
	return findLedgerCodes(tx, company)
}

// SaveLedgerCodes stores all codes, or none when one is invalid.
func (s *Service) SaveLedgerCodes(ctx context.Context, actor model.Actor, codes contract.LedgerCodes) (contract.LedgerCodes, error) {
	var rows []ledgerCode
	var fieldErrors apperror.FieldErrors
	fields := indexByAccount(&codes)
	for _, account := range slices.Sorted(maps.Keys(fields)) {
		code := fields[account]
		*code = strings.TrimSpace(*code)
		if !ledgerCodePattern.MatchString(*code) {
			fieldErrors.Add(account, "invalid_ledger_code", "must match %s, got %q", ledgerCodePattern, *code)
		}
		rows = append(rows, ledgerCode{actor.CompanyID, account, *code})
	}
	if err := fieldErrors.Err(); err != nil {
		return contract.LedgerCodes{}, err
	}
	return codes, s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}

func findLedgerCodes(tx *gorm.DB, company model.Company) (contract.LedgerCodes, error) {
	codes := defaultCodesByCountry[company.Country]
	overrides, err := database.FindAll[ledgerCode](tx.Where("company_id = ?", company.ID))
	fields := indexByAccount(&codes)
	for _, override := range overrides {
		*fields[override.Account] = override.Code
	}
	return codes, err
}

// indexByAccount returns the fields of codes by their name in the API and the database.
func indexByAccount(codes *contract.LedgerCodes) map[string]*string {
	return map[string]*string{
		"receivables": &codes.Receivables, "revenue": &codes.Revenue, "revenueReverseCharge": &codes.RevenueReverseCharge,
		"vatPayable": &codes.VATPayable, "bank": &codes.Bank, "cash": &codes.Cash, "card": &codes.Card,
		"gAccount": &codes.GAccount, "withholding": &codes.Withholding, "creditBalance": &codes.CreditBalance,
	}
}
