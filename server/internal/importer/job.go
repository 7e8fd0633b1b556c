package importer

import (
	"context"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const defaultPageSize = 20

type importJob struct {
	ID            uuid.UUID
	CompanyID     uuid.UUID
	FileName      string
	RowCount      int
	CreatedCount  int
	RejectedCount int
	Errors        []contract.ImportError `gorm:"serializer:json"`
	RejectedRows  []rejectedTable        `gorm:"serializer:json"`
	CreatedAt     time.Time
}

// rejectedTable holds a table's header and rejected rows as the file had them.
type rejectedTable struct {
	SheetName string
	Header    []string
	Rows      []rejectedRow
}

type rejectedRow struct {
	Number int
	Cells  []string
}

func buildImportJob(actor model.Actor, fileName string, rows []*parsedRow, createdCount int, now time.Time) importJob {
	job := importJob{
		ID: database.NewID(), CompanyID: actor.CompanyID, FileName: fileName, RowCount: len(rows), CreatedCount: createdCount,
		Errors: []contract.ImportError{}, RejectedRows: []rejectedTable{}, CreatedAt: now,
	}
	var currentTable *table
	for _, parsed := range rows {
		if !parsed.isRejected() {
			continue
		}
		if parsed.table != currentTable {
			currentTable = parsed.table
			job.RejectedRows = append(job.RejectedRows, rejectedTable{SheetName: currentTable.name, Header: currentTable.copyCells(currentTable.header)})
		}
		rejected := &job.RejectedRows[len(job.RejectedRows)-1]
		rejected.Rows = append(rejected.Rows, rejectedRow{Number: parsed.row.number, Cells: currentTable.copyCells(parsed.row.cells)})
		job.Errors = append(job.Errors, parsed.errors...)
		job.RejectedCount++
	}
	return job
}

// copyCells leaves out the columns that an earlier download of rejected rows added, and the NUL
// characters that jsonb cannot store.
func (t *table) copyCells(cells []string) []string {
	var copied []string
	for index, cell := range cells {
		isAdded := slices.ContainsFunc([]column{columnOriginalRow, columnRejectionReason}, func(added column) bool {
			return t.hasColumn(added) && t.indexByColumn[added] == index
		})
		if !isAdded {
			copied = append(copied, strings.Map(dropInvisible, cell))
		}
	}
	return copied
}

func (j importJob) convert(language contract.Language) contract.ImportJob {
	rowErrors := slices.Clone(j.Errors)
	translateErrors(rowErrors, language)
	return contract.ImportJob{
		ID: &j.ID, FileName: j.FileName, Rows: j.RowCount, Created: j.CreatedCount, Rejected: j.RejectedCount, Errors: rowErrors, CreatedAt: j.CreatedAt,
	}
}

// ListImports returns one page of past imports, latest first.
func (s *Service) ListImports(ctx context.Context, actor model.Actor, params contract.ListImportsParams) (contract.ImportList, error) {
	query := s.db.WithContext(ctx).Table("import_jobs").
		Select("id, file_name, row_count AS rows, created_count AS created, rejected_count AS rejected, created_at").
		Where("company_id = ?", actor.CompanyID).Order("id DESC")
	if params.Cursor != nil {
		lastID, err := database.DecodeCursor[uuid.UUID](*params.Cursor)
		if err != nil {
			return contract.ImportList{}, err
		}
		query = query.Where("id < ?", lastID)
	}
	jobs, nextCursor, err := database.FindPage(query, optional.GetOr(params.Limit, defaultPageSize),
		func(job contract.ImportSummary) uuid.UUID { return job.ID })
	return contract.ImportList{Items: jobs, NextCursor: nextCursor, IsHelpAvailable: s.supportEmail != ""}, err
}

// GetImport returns a past import with its errors.
func (s *Service) GetImport(ctx context.Context, actor model.Actor, id uuid.UUID, requestedLanguage *contract.Language) (contract.ImportJob, error) {
	job, language, err := s.findJob(ctx, actor, id, requestedLanguage)
	return job.convert(language), err
}

// RenderRejectedRows returns a workbook with an import's rejected rows and their reasons.
func (s *Service) RenderRejectedRows(ctx context.Context, actor model.Actor, id uuid.UUID, requestedLanguage *contract.Language) ([]byte, error) {
	job, language, err := s.findJob(ctx, actor, id, requestedLanguage)
	if err != nil {
		return nil, err
	}
	type position struct {
		sheetName string
		number    int
	}
	messages := map[position][]string{}
	for _, rowError := range job.convert(language).Errors {
		key := position{rowError.Sheet, rowError.Row}
		messages[key] = append(messages[key], rowError.Message)
	}
	var sheets []outputSheet
	for _, rejected := range job.RejectedRows {
		addedHeaders := listHeaders([]column{columnRejectionReason, columnOriginalRow}, language)
		var rows [][]string
		for _, data := range rejected.Rows {
			addedCells := []string{strings.Join(messages[position{rejected.SheetName, data.Number}], " "), strconv.Itoa(data.Number)}
			rows = append(rows, slices.Concat(addedCells, data.Cells))
		}
		sheets = append(sheets, outputSheet{
			name: rejected.SheetName, header: slices.Concat(addedHeaders, rejected.Header), rows: wrapRows(rows), wideColumnNumber: 1,
		})
	}
	return renderWorkbook(sheets)
}

func (s *Service) findJob(ctx context.Context, actor model.Actor, id uuid.UUID, requestedLanguage *contract.Language) (importJob, contract.Language, error) {
	tx := s.db.WithContext(ctx)
	job, err := database.FindByID[importJob](tx, "import", actor.CompanyID, id)
	if err != nil {
		return job, "", err
	}
	language, err := findLanguage(tx, actor, requestedLanguage)
	return job, language, err
}
