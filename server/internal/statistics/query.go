package statistics

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

type turnoverFilter struct {
	companyID  uuid.UUID
	relationID *uuid.UUID
	basis      contract.TurnoverBasis
}

// turnoverRow is the turnover of one date, relation or category, as Breakdown says.
type turnoverRow struct {
	contract.TurnoverGroup
	Breakdown string
	Date      *calendar.Date
	// GroupCount is the number of relations before the limit.
	GroupCount int
}

// findBreakdowns aggregates the period's lines per date, relation and category in one pass. The
// largest relations and categories come first.
func findBreakdowns(tx *gorm.DB, filter turnoverFilter, dates period, relationLimit int) ([]turnoverRow, error) {
	return database.FindAll[turnoverRow](tx.Raw(`
		WITH groups AS (
			SELECT CASE WHEN GROUPING(date) = 0 THEN 'date' WHEN GROUPING(relation_id) = 0 THEN 'relation' ELSE 'category' END AS breakdown,
				date, coalesce(relation_id, category_id) AS id,
				sum(realized_cents)::bigint AS realized_cents, sum(expected_cents)::bigint AS expected_cents
			FROM ((?) UNION ALL (?) UNION ALL (?)) lines
			GROUP BY GROUPING SETS (date, relation_id, category_id)
		), largest_relations AS (
			SELECT *, count(*) OVER () AS group_count FROM groups WHERE breakdown = 'relation'
			ORDER BY realized_cents + expected_cents DESC, id LIMIT ?
		)
		SELECT * FROM (
			SELECT largest_relations.*, name FROM largest_relations JOIN relations USING (id)
			UNION ALL
			SELECT groups.*, 0, name FROM groups LEFT JOIN categories USING (id) WHERE breakdown <> 'relation'
		) named ORDER BY realized_cents + expected_cents DESC, name, id`,
		selectIssuedLines(tx, filter, dates), selectDraftLines(tx, filter, dates), selectUninvoicedLines(tx, filter, dates), relationLimit))
}

func findRealizedPerDate(tx *gorm.DB, filter turnoverFilter, dates period) ([]turnoverRow, error) {
	return database.FindAll[turnoverRow](tx.Table("(?) AS lines", selectIssuedLines(tx, filter, dates)).
		Select("date, sum(realized_cents)::bigint AS realized_cents").Group("date"))
}

// selectIssuedLines selects realized turnover. A credit invoice's lines are negative. By work date,
// a line without one falls back on the invoice date.
func selectIssuedLines(tx *gorm.DB, filter turnoverFilter, dates period) *gorm.DB {
	dateColumn := "invoices.date"
	if filter.basis == contract.TurnoverBasisWorkDate {
		dateColumn = "coalesce(work_date, invoices.date)"
	}
	return joinInvoiceLines(tx, filter).
		Select(dateColumn+" AS date, lines.customer_relation_id AS relation_id, category_id, lines.net_cents AS realized_cents, 0::bigint AS expected_cents").
		Where("invoices.status <> 'draft' AND "+dateColumn+" BETWEEN ? AND ?", database.InlineDate(dates.from), database.InlineDate(dates.to))
}

// selectDraftLines selects finished work on a draft, which is still expected.
func selectDraftLines(tx *gorm.DB, filter turnoverFilter, dates period) *gorm.DB {
	return joinInvoiceLines(tx, filter).
		Select("work_date, lines.customer_relation_id, category_id, 0::bigint, lines.net_cents").
		Where("invoices.status = 'draft' AND assignment_id IS NOT NULL AND work_date BETWEEN ? AND ?", database.InlineDate(dates.from), database.InlineDate(dates.to))
}

// selectUninvoicedLines selects planned, announced and finished work that is on no invoice.
func selectUninvoicedLines(tx *gorm.DB, filter turnoverFilter, dates period) *gorm.DB {
	query := tx.Table("assignments").Joins("JOIN assignment_lines ON assignment_id = assignments.id AND assignment_lines.company_id = assignments.company_id").
		Select("date, relation_id, category_id, 0::bigint, net_cents").
		Where("assignments.company_id = ? AND date BETWEEN ? AND ? AND billable", filter.companyID, database.InlineDate(dates.from), database.InlineDate(dates.to)).
		Where("status = 'done' OR status IN ?", model.UnfinishedStatuses)
	if filter.relationID != nil {
		return query.Where("relation_id = ?", *filter.relationID)
	}
	return query
}

func joinInvoiceLines(tx *gorm.DB, filter turnoverFilter) *gorm.DB {
	query := tx.Table("invoice_lines AS lines").
		Joins("JOIN invoices ON invoices.id = lines.invoice_id AND invoices.company_id = lines.company_id").
		Where("invoices.company_id = ?", filter.companyID)
	if filter.relationID != nil {
		return query.Where("lines.customer_relation_id = ?", *filter.relationID)
	}
	return query
}
