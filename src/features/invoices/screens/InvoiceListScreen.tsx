import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetInvoiceSummaryQuery,
  useListInvoicePagesInfiniteQuery,
  type Invoice,
  type InvoiceStatus,
} from '../../../services/api';
import { Banner, Button, EmptyState, Screen } from '../../../shared/components';
import { useAndroidBack, useDebouncedValue, useToday } from '../../../shared/hooks';
import { formatDate } from '../../../shared/utils/dates';
import { formatWholeEuros } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';
import { BalanceTiles } from '../components/list/BalanceTiles';
import { InvoiceListHeader } from '../components/list/InvoiceListHeader';
import { InvoiceRow } from '../components/list/InvoiceRow';
import { MonthList } from '../components/list/MonthList';
import { SelectionHeader } from '../components/list/SelectionHeader';
import { useInvoiceSelection } from '../hooks/useInvoiceSelection';

export function InvoiceListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [status, setStatus] = useState<InvoiceStatus>();
  const [search, setSearch] = useState<string | null>(null);
  const filter = { status, search: useDebouncedValue(search?.trim() || undefined) };
  const selection = useInvoiceSelection();
  const closeSearch = useCallback(() => setSearch(null), []);
  useAndroidBack(search !== null && selection.invoices === null, closeSearch);
  const selectedIds = selection.invoices && new Set(selection.invoices.map(({ id }) => id));
  // Only an unpaid invoice can be selected, so selection mode lists no others.
  const query = useListInvoicePagesInfiniteQuery(
    selectedIds ? { ...filter, unpaid: true } : filter,
  );
  const summaryQuery = useGetInvoiceSummaryQuery({});
  const summary = summaryQuery.currentData;
  const openBatch = () => navigation.navigate('InvoiceBatch');

  /** The selection holds each invoice as it was when selected; a loaded row is newer. */
  function refreshInvoices(invoices: Invoice[]): Invoice[] {
    const loadedInvoices = query.currentData?.pages.flatMap(page => page.items) ?? [];
    const loadedById = new Map(loadedInvoices.map(invoice => [invoice.id, invoice]));
    return invoices.map(invoice => loadedById.get(invoice.id) ?? invoice);
  }

  function renderOverview(): ReactNode {
    if (!summary || selectedIds || search !== null) {
      return null;
    }
    const [oldestMonth] = summary.uninvoicedMonths;
    return (
      <>
        <BalanceTiles summary={summary} />
        {status === 'overdue' && summary.overdueCount > 0 && (
          <Banner
            tone="warning"
            icon="bell-ring-outline"
            text={t('invoices.reminder.prompt', { count: summary.overdueCount })}
            onPress={() => selection.selectAll(filter)}
          />
        )}
        {status !== 'overdue' && oldestMonth && (
          <Banner
            tone="info"
            icon="file-send-outline"
            text={joinDetails(
              t('invoices.batch.ready', {
                count: oldestMonth.customerCount,
                month: formatDate(oldestMonth.firstDate, 'month'),
              }),
              formatWholeEuros(oldestMonth.netCents),
            )}
            onPress={openBatch}
          />
        )}
      </>
    );
  }

  function renderEmptyState(): ReactElement {
    if (selectedIds) {
      return <EmptyState icon="check-all" title={t('invoices.nothingUnpaid')} />;
    }
    if (filter.status || filter.search) {
      return (
        <EmptyState
          icon="magnify"
          title={t('common.noResults')}
          message={t('common.noResultsMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon="file-document-outline"
        title={t('invoices.emptyTitle')}
        message={t('invoices.emptyMessage')}
      >
        <Button
          label={t('invoices.new')}
          onPress={() => navigation.navigate('InvoiceBuilder', {})}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      {selection.invoices ? (
        <SelectionHeader
          invoices={refreshInvoices(selection.invoices)}
          onSelectAll={() => selection.selectAll(filter)}
          onEnd={selection.endSelection}
        />
      ) : (
        <InvoiceListHeader
          status={status}
          search={search}
          overdueCount={summary?.overdueCount ?? 0}
          onChangeStatus={setStatus}
          onChangeSearch={setSearch}
          menuActions={[
            { icon: 'file-send-outline', label: t('invoices.batch.title'), onPress: openBatch },
            {
              icon: 'checkbox-multiple-marked-outline',
              label: t('invoices.select'),
              onPress: selection.startSelection,
            },
            {
              icon: 'bell-ring-outline',
              label: t('invoices.reminder.editTemplate'),
              onPress: () => navigation.navigate('PaymentReminderTemplate'),
            },
          ]}
        />
      )}
      <MonthList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), summaryQuery.refetch()]) }}
        header={renderOverview()}
        emptyState={renderEmptyState()}
        renderRow={(invoice: Invoice) => (
          <InvoiceRow
            invoice={invoice}
            today={today}
            isSelected={selectedIds?.has(invoice.id)}
            onToggle={() => selection.toggleInvoice(invoice)}
          />
        )}
      />
    </Screen>
  );
}
