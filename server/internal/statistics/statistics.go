// Package statistics reports realized and expected turnover. All amounts exclude VAT.
package statistics

import (
	"context"

	"golang.org/x/sync/errgroup"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

const defaultRelationLimit = 20

// Service implements the statistics operation.
type Service struct{ db *database.Database }

// NewService returns a Service.
func NewService(db *database.Database) *Service { return &Service{db: db} }

// GetStatistics returns the turnover of the period that holds params.Date. The period's figures
// come from one statement, so its breakdowns agree even while invoices are being issued.
func (s *Service) GetStatistics(ctx context.Context, actor model.Actor, params contract.GetStatisticsParams) (contract.Statistics, error) {
	filter := turnoverFilter{
		companyID:  actor.CompanyID,
		relationID: params.RelationID,
		basis:      optional.GetOr(params.Basis, contract.TurnoverBasisInvoiceDate),
	}
	current := newPeriod(params.Period, params.Date)
	lastYear := current.getYearEarlier()

	var rows, lastYearRows []turnoverRow
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		rows, err = findBreakdowns(s.db.WithContext(ctx), filter, current, optional.GetOr(params.RelationLimit, defaultRelationLimit))
		return err
	})
	group.Go(func() (err error) {
		lastYearRows, err = findRealizedPerDate(s.db.WithContext(ctx), filter, lastYear)
		return err
	})
	if err := group.Wait(); err != nil {
		return contract.Statistics{}, err
	}

	statistics := buildStatistics(current, rows)
	for _, row := range lastYearRows {
		statistics.LastYearRealizedCents += row.RealizedCents
		// Last year's 29 February has no interval to be compared with.
		if index := lastYear.getIntervalIndex(*row.Date); index < len(statistics.Intervals) {
			statistics.Intervals[index].LastYearRealizedCents += row.RealizedCents
		}
	}
	return statistics, nil
}

func buildStatistics(current period, rows []turnoverRow) contract.Statistics {
	statistics := contract.Statistics{
		From: current.from, To: current.to, Intervals: current.buildIntervals(),
		Relations: []contract.TurnoverGroup{}, Categories: []contract.TurnoverGroup{},
	}
	for _, row := range rows {
		switch row.Breakdown {
		case "date":
			interval := &statistics.Intervals[current.getIntervalIndex(*row.Date)]
			interval.RealizedCents += row.RealizedCents
			interval.ExpectedCents += row.ExpectedCents
			statistics.RealizedCents += row.RealizedCents
			statistics.ExpectedCents += row.ExpectedCents
		case "relation":
			statistics.Relations = append(statistics.Relations, row.TurnoverGroup)
			statistics.RelationCount = row.GroupCount
		case "category":
			statistics.Categories = append(statistics.Categories, row.TurnoverGroup)
		}
	}
	if statistics.RelationCount > len(statistics.Relations) {
		statistics.Relations = append(statistics.Relations, calculateOtherRelations(statistics))
	}
	return statistics
}

// calculateOtherRelations returns the part of the totals that the named relations do not cover.
func calculateOtherRelations(statistics contract.Statistics) contract.TurnoverGroup {
	others := contract.TurnoverGroup{RealizedCents: statistics.RealizedCents, ExpectedCents: statistics.ExpectedCents}
	for _, relation := range statistics.Relations {
		others.RealizedCents -= relation.RealizedCents
		others.ExpectedCents -= relation.ExpectedCents
	}
	return others
}
