package journal_test

import (
	"fmt"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

const (
	seedCount = 4
	yearQuery = "?from=2027-01-01&to=2027-12-31"
)

type turnover struct{ realizedCents, expectedCents int64 }

// journalSums are debit minus credit, in cents.
type journalSums struct{ byEntry, byLedgerCode map[string]int64 }

func TestBooks_AgreeAfterRandomActivity(t *testing.T) {
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			company := simulateActivity(t, seed)

			t.Run("each breakdown sums to its total", func(t *testing.T) { assertBreakdownsSumToTotals(t, company) })
			t.Run("days sum to their month", func(t *testing.T) { assertDaysSumToTheirMonth(t, company) })
			t.Run("each entry balances", func(t *testing.T) { assertEntriesBalance(t, company) })
			t.Run("realized equals revenue", func(t *testing.T) { assertRealizedEqualsRevenue(t, company) })
			t.Run("receivables equal the outstanding balance", func(t *testing.T) { assertReceivablesEqualOutstanding(t, company) })
		})
	}
}

func assertBreakdownsSumToTotals(t *testing.T, company testserver.Company) {
	for _, query := range []string{
		"period=year&date=2027-01-01", "period=year&date=2027-01-01&basis=workDate", "period=year&date=2027-01-01&relationLimit=1",
		"period=month&date=2027-02-01", "period=month&date=2027-02-01&basis=workDate", "period=week&date=2027-03-31",
	} {
		statistics := getStatistics(company, query)
		var intervalSum turnover
		for _, interval := range statistics.Intervals {
			intervalSum.add(interval.RealizedCents, interval.ExpectedCents)
		}
		expectedSum := turnover{statistics.RealizedCents, statistics.ExpectedCents}
		assert.Equal(t, expectedSum, intervalSum, "intervals of %s", query)
		assert.Equal(t, expectedSum, sumGroups(statistics.Relations), "relations of %s", query)
		assert.Equal(t, expectedSum, sumGroups(statistics.Categories), "categories of %s", query)
	}
}

func assertDaysSumToTheirMonth(t *testing.T, company testserver.Company) {
	month := getStatistics(company, "period=month&date=2027-02-01")
	var daySum turnover
	for date := month.From; !date.After(month.To); date = date.AddDays(1) {
		day := getStatistics(company, "period=day&date="+date.String())
		daySum.add(day.RealizedCents, day.ExpectedCents)
	}
	assert.NotZero(t, daySum)
	assert.Equal(t, turnover{month.RealizedCents, month.ExpectedCents}, daySum)
}

func assertEntriesBalance(t *testing.T, company testserver.Company) {
	sums := sumJournal(t, company, yearQuery)
	require.NotEmpty(t, sums.byEntry)
	for entry, balanceCents := range sums.byEntry {
		assert.Zero(t, balanceCents, "entry %s", entry)
	}
}

func assertRealizedEqualsRevenue(t *testing.T, company testserver.Company) {
	for monthIndex := range 6 {
		month := getStatistics(company, "period=month&date="+calendar.MustParse("2027-01-01").AddMonths(monthIndex).String())
		sums := sumJournal(t, company, fmt.Sprintf("?from=%s&to=%s", month.From, month.To)).byLedgerCode
		assert.Equal(t, month.RealizedCents, -sums["8000"]-sums["8010"], "month of %s", month.From)
	}
}

func assertReceivablesEqualOutstanding(t *testing.T, company testserver.Company) {
	summary := testserver.Decode[contract.InvoiceSummary](company.Admin.Get("/invoice-summary"))
	assert.Equal(t, summary.OutstandingCents, sumJournal(t, company, yearQuery).byLedgerCode["1300"])
}

func getStatistics(company testserver.Company, query string) contract.Statistics {
	return testserver.Decode[contract.Statistics](company.Admin.Get("/stats?" + query))
}

func (sum *turnover) add(realizedCents, expectedCents int64) {
	sum.realizedCents += realizedCents
	sum.expectedCents += expectedCents
}

func sumGroups(groups []contract.TurnoverGroup) (sum turnover) {
	for _, group := range groups {
		sum.add(group.RealizedCents, group.ExpectedCents)
	}
	return sum
}

func sumJournal(t *testing.T, company testserver.Company, query string) journalSums {
	sums := journalSums{map[string]int64{}, map[string]int64{}}
	for _, row := range exportRows(t, company, query) {
		cents := parseCents(t, row[debitColumn]) - parseCents(t, row[creditColumn])
		sums.byEntry[row[entryColumn]] += cents
		sums.byLedgerCode[row[ledgerColumn]] += cents
	}
	return sums
}

func parseCents(t *testing.T, amount string) int64 {
	cents, err := strconv.ParseInt(strings.Replace(amount, ",", "", 1), 10, 64)
	require.NoError(t, err)
	return cents
}
