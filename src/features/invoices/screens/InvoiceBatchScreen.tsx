import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetInvoiceSummaryQuery,
  useListInvoiceProposalsQuery,
  type InvoiceProposal,
} from '../../../services/api';
import {
  CardSlice,
  EmptyState,
  FilterPills,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { toggleValue } from '../../../shared/utils/collections';
import { getPeriodRange, type IsoDate } from '../../../shared/utils/dates';
import { MissingDetails } from '../components/MissingDetails';
import { PeppolNotice } from '../components/PeppolNotice';
import { SelectionHeading } from '../components/SelectionHeading';
import { BatchFooter } from '../components/batch/BatchFooter';
import { ProposalRow } from '../components/batch/ProposalRow';
import { formatMonth } from '../invoiceText';

/** No assignment is on two proposals, so its first one identifies a proposal. */
function getProposalKey(proposal: InvoiceProposal): string {
  return proposal.assignmentIds[0];
}

export function InvoiceBatchScreen({ navigation }: ScreenProps<'InvoiceBatch'>): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useGetInvoiceSummaryQuery({});
  const months = summaryQuery.currentData?.uninvoicedMonths.map(({ firstDate }) => firstDate) ?? [];
  const latestBatchId = summaryQuery.currentData?.latestBatchId;
  const [chosenMonth, setChosenMonth] = useState<IsoDate | 'all'>();
  const month = [...months, 'all'].find(option => option === chosenMonth) ?? months[0] ?? 'all';
  const query = useListInvoiceProposalsQuery(
    month === 'all' ? {} : getPeriodRange(month, 'month'),
    { skip: !summaryQuery.currentData },
  );
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);

  const proposals = query.currentData?.items ?? [];
  const blocked = proposals.filter(proposal => proposal.blockingFields.length > 0);
  const issuable = proposals.filter(proposal => proposal.blockingFields.length === 0);
  const excludedKeySet = new Set(excludedKeys);
  const selected = issuable.filter(proposal => !excludedKeySet.has(getProposalKey(proposal)));

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={t('invoices.batch.title')}
        actions={
          latestBatchId && (
            <IconButton
              icon="history"
              label={t('invoices.batch.previous')}
              onPress={() => navigation.navigate('InvoiceBatchResult', { batchId: latestBatchId })}
            />
          )
        }
      >
        {months.length > 0 && (
          <FilterPills
            label={t('invoices.period')}
            value={month}
            onChange={setChosenMonth}
            options={[
              ...months.map(value => ({ value, label: formatMonth(value) })),
              { value: 'all', label: t('common.all') },
            ]}
          />
        )}
      </ScreenHeader>
      <QueryList
        query={summaryQuery.currentData ? query : summaryQuery}
        data={[...blocked, ...issuable]}
        keyExtractor={getProposalKey}
        header={
          <>
            <MissingDetails fields={blocked.flatMap(proposal => proposal.blockingFields)} />
            {issuable.some(proposal => proposal.requiresEInvoice) && <PeppolNotice />}
            {issuable.length > 0 && (
              <SelectionHeading
                selectedCount={selected.length}
                totalCount={issuable.length}
                onSelectAll={() => setExcludedKeys([])}
                onSelectNone={() => setExcludedKeys(issuable.map(getProposalKey))}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="check-all"
            title={t('invoices.nothingTitle')}
            message={t('invoices.batch.nothingMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === proposals.length - 1}>
            <ProposalRow
              proposal={item}
              showsMonth={month === 'all'}
              isSelected={!excludedKeySet.has(getProposalKey(item))}
              onToggle={() => setExcludedKeys(toggleValue(excludedKeys, getProposalKey(item)))}
            />
          </CardSlice>
        )}
      />
      {proposals.length > 0 && (
        <BatchFooter
          proposals={selected}
          onStarted={batchId => navigation.replace('InvoiceBatchResult', { batchId })}
        />
      )}
    </Screen>
  );
}
