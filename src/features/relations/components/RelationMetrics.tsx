import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery, useGetRelationSummaryQuery } from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import { Banner, MetricsPanel } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { formatWholeEuros } from '../../../shared/utils/money';
import { useRelationActivation } from '../hooks/useRelationActivation';
import { describeBalance, formatVisitDate, getBalanceLabel } from '../relationText';

/** The collapsing part of RelationHeader: the first child of a tab's content. */
export function RelationMetrics({ relationId }: { relationId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();
  const setActive = useRelationActivation(relationId);
  const { currentData: relation } = useGetRelationQuery({ relationId });
  const { currentData: summary } = useGetRelationSummaryQuery({ relationId });
  const nextVisitDate = relation?.nextVisitDate;
  const firstMetric =
    relation?.kind === 'client' && !nextVisitDate
      ? { label: t('relations.filters.customers'), value: String(relation.customerCount) }
      : {
          label: t('relations.nextVisit'),
          value: nextVisitDate ? formatVisitDate(nextVisitDate, today) : undefined,
        };
  return (
    <>
      <MetricsPanel
        metrics={[
          firstMetric,
          {
            label: t('relations.toInvoice'),
            value: summary && formatWholeEuros(summary.toInvoiceCents),
          },
          {
            label: getBalanceLabel(summary?.outstandingCents ?? 0),
            value: summary && formatWholeEuros(Math.abs(summary.outstandingCents)),
          },
        ]}
        note={summary && describeBalance(summary)}
      />
      {relation?.active === false && (
        <Banner
          tone="warning"
          icon="account-off-outline"
          text={t('relations.removal.inactiveNotice')}
          actionLabel={isOnline ? t('relations.removal.reactivate') : undefined}
          onPress={isOnline ? () => setActive(true) : undefined}
        />
      )}
    </>
  );
}
