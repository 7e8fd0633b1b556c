import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAccountingSummaryQuery, useGetCompanyQuery } from '../../../services/api';
import {
  QueryPlaceholder,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../shared/components';
import { usePullToRefresh } from '../../../shared/hooks';
import { getToday } from '../../../shared/utils/dates';
import { ArchiveSection } from '../components/ArchiveSection';
import { JournalSection } from '../components/JournalSection';
import { PeriodPicker } from '../components/PeriodPicker';
import { hasEntries, SummaryCard } from '../components/SummaryCard';
import { buildCalendarPeriod } from '../exportPeriod';

export function AccountingScreen(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(() => buildCalendarPeriod('month', getToday()));
  const range = { from: period.from, to: period.to };
  const summaryQuery = useGetAccountingSummaryQuery(range);
  const companyQuery = useGetCompanyQuery();
  const company = companyQuery.currentData;
  const refresh = usePullToRefresh(() =>
    Promise.all([summaryQuery.refetch(), companyQuery.refetch()]),
  );

  return (
    <Screen>
      <ScreenHeader title={t('accounting.title')} leading="back" />
      <ScrollContent refresh={refresh}>
        <PeriodPicker period={period} onChange={setPeriod} />
        <QueryView query={summaryQuery}>
          {summary => (
            <>
              <SummaryCard summary={summary} />
              {company ? (
                <JournalSection
                  range={range}
                  isLinked={company.accountingLink}
                  canExport={hasEntries(summary)}
                />
              ) : (
                <QueryPlaceholder query={companyQuery} />
              )}
              <ArchiveSection range={range} canExport={summary.invoiceCount > 0} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
