import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListInvoicePagesInfiniteQuery, type InvoiceStatus } from '../../../services/api';
import {
  AppText,
  Button,
  CardSlice,
  Column,
  EmptyState,
  FilterPills,
  IconButton,
  ListHeading,
  ListItem,
  QueryList,
  Screen,
  ScreenHeader,
  StatusBadge,
} from '../../../shared/components';
import { formatDate } from '../../../shared/utils/dates';
import { formatCents } from '../../../shared/utils/money';
import { capitalizeText, joinDetails } from '../../../shared/utils/text';

const STATUSES: InvoiceStatus[] = ['draft', 'sent', 'overdue', 'paid', 'credited'];

export function InvoiceListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<InvoiceStatus>();
  const query = useListInvoicePagesInfiniteQuery({ status });
  const invoices = query.currentData?.pages.flatMap(page => page.items);
  const getMonth = (index: number) => invoices?.[index]?.date.slice(0, 7);
  const openBuilder = () => navigation.navigate('InvoiceBuilder', {});

  return (
    <Screen>
      <ScreenHeader
        title={t('invoices.title')}
        actions={<IconButton icon="plus" label={t('invoices.new')} onPress={openBuilder} />}
      >
        <FilterPills
          label={t('invoices.statusFilter')}
          value={status}
          onChange={setStatus}
          options={[
            { value: undefined, label: t('common.all') },
            ...STATUSES.map(value => ({ value, label: t(`common.status.${value}`) })),
          ]}
        />
      </ScreenHeader>
      <QueryList
        query={query}
        data={invoices}
        keyExtractor={invoice => invoice.id}
        emptyState={
          status ? (
            <EmptyState icon="magnify" title={t('common.noResults')} />
          ) : (
            <EmptyState
              icon="file-document-outline"
              title={t('invoices.emptyTitle')}
              message={t('invoices.emptyMessage')}
            >
              <Button label={t('invoices.new')} onPress={openBuilder} />
            </EmptyState>
          )
        }
        renderItem={({ item: invoice, index }) => {
          const isFirst = getMonth(index - 1) !== getMonth(index);
          return (
            <>
              {isFirst && (
                <ListHeading title={capitalizeText(formatDate(invoice.date, 'monthYear'))} />
              )}
              <CardSlice isFirst={isFirst} isLast={getMonth(index + 1) !== getMonth(index)}>
                <ListItem
                  title={invoice.relationName}
                  subtitle={
                    invoice.number
                      ? joinDetails(
                          invoice.number,
                          t('invoices.due', { date: formatDate(invoice.dueDate, 'dayMonthShort') }),
                        )
                      : t('invoices.notSent')
                  }
                  trailing={
                    <Column align="flex-end" gap="xs">
                      <AppText variant="strong" tabular>
                        {formatCents(invoice.totalCents)}
                      </AppText>
                      <StatusBadge status={invoice.status} />
                    </Column>
                  }
                  onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
                />
              </CardSlice>
            </>
          );
        }}
      />
    </Screen>
  );
}
