// Package importer reads relations, objects, orders and series from a spreadsheet, and writes
// them to one.
//
// An import passes through these stages: readSheets (bytes to cells), findTables (the header),
// parseTables (cells to entities), resolveRows (duplicates and links), buildBatch, insert.
package importer

import (
	"context"

	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const maxVisitCount = 500_000

// Service implements the import and export operations.
type Service struct {
	db    *database.Database
	clock calendar.Clock
	// supportEmail is empty when the provider offers no help with imports.
	supportEmail string
}

// NewService returns a Service.
func NewService(db *database.Database, clock calendar.Clock, supportEmail string) *Service {
	return &Service{db: db, clock: clock, supportEmail: supportEmail}
}

// ImportFile creates the file's valid rows in one transaction. With params.DryRun it returns the
// same result and writes nothing.
func (s *Service) ImportFile(ctx context.Context, actor model.Actor, file File, params contract.CreateImportParams) (contract.ImportJob, error) {
	sheets, err := readSheets(file.Content, optional.GetOr(params.Charset, contract.CharsetUTF8))
	if err != nil {
		return contract.ImportJob{}, err
	}
	tables, ignoredSheetNames, err := findTables(sheets)
	if err != nil {
		return contract.ImportJob{}, err
	}
	today, isDryRun := calendar.GetToday(s.clock), optional.GetOr(params.DryRun, false)
	rows := rowParser{actor: actor, today: today, pricesIncludeVAT: optional.GetOr(params.PricesIncludeVAT, false)}.parseTables(tables)

	var job contract.ImportJob
	err = s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if !isDryRun {
			// A concurrent import waits here, and then finds this one's relations as duplicates.
			if err := database.LockName(tx, "import:"+actor.CompanyID.String()); err != nil {
				return err
			}
		}
		existing, err := loadDirectory(tx, actor.CompanyID)
		if err != nil {
			return err
		}
		groups := resolveRows(rows, existing)
		records := buildBatch(groups, existing, actor, today)
		contents := buildContents(tables, ignoredSheetNames, groups, records)
		if contents.VisitCount > maxVisitCount {
			return newFileError("too_many_visits", "file must plan at most %d visits, got %d; split it", maxVisitCount, contents.VisitCount)
		}
		stored := buildImportJob(actor, file.getStoredName(), rows, len(groups), tx.NowFunc())
		language, err := findLanguage(tx, actor, params.Language)
		if err != nil {
			return err
		}
		job = stored.convert(language)
		job.Contents = &contents
		if isDryRun {
			job.ID = nil
			return nil
		}
		if err := records.insert(tx); err != nil {
			return err
		}
		return tx.Create(&stored).Error
	})
	return job, err
}

// findLanguage returns the requested language, or else the company's.
func findLanguage(tx *gorm.DB, actor model.Actor, requested *contract.Language) (contract.Language, error) {
	if requested != nil {
		return *requested, nil
	}
	company, err := model.FindCompany(tx, actor.CompanyID)
	return company.Language, err
}
