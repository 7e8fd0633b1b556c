import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetInvoiceSummaryQuery,
  useListInvoicePagesInfiniteQuery,
  type Invoice,
} from '../../../services/api';
import { Banner, Button, EmptyState } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { sumItems } from '../../../shared/utils/collections';
import { formatCents } from '../../../shared/utils/money';
import { InvoiceRow } from '../components/list/InvoiceRow';
import { MonthList } from '../components/list/MonthList';

export function RelationInvoicesTab({ relationId }: { relationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useListInvoicePagesInfiniteQuery({ relationId });
  const { currentData: summary } = useGetInvoiceSummaryQuery({ relationId });
  const uninvoicedCents = sumItems(summary?.uninvoicedMonths ?? [], month => month.netCents);
  const openBuilder = () => navigation.navigate('InvoiceBuilder', { relationId });
  return (
    <MonthList
      query={query}
      header={
        <>
          {uninvoicedCents > 0 && (
            <Banner
              tone="info"
              icon="file-send-outline"
              text={t('invoices.readyToInvoice', { amount: formatCents(uninvoicedCents) })}
              onPress={openBuilder}
            />
          )}
          <Button variant="dashed" icon="plus" label={t('invoices.new')} onPress={openBuilder} />
        </>
      }
      emptyState={
        <EmptyState
          icon="file-document-outline"
          title={t('invoices.emptyTitle')}
          message={t('invoices.emptyMessage')}
        />
      }
      renderRow={(invoice: Invoice) => <InvoiceRow invoice={invoice} today={today} />}
    />
  );
}
