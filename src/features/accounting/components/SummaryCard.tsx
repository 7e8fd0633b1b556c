import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountingSummary } from '../../../services/api';
import { AppText, Banner, Card, Column, DetailRow } from '../../../shared/components';
import { formatCents } from '../../../shared/utils/money';

export function hasEntries(summary: AccountingSummary): boolean {
  return summary.invoiceCount + summary.paymentCount > 0;
}

export function SummaryCard({ summary }: { summary: AccountingSummary }): ReactElement {
  const { t } = useTranslation();
  if (!hasEntries(summary)) {
    return <Banner tone="info" icon="calendar-blank-outline" text={t('accounting.empty')} />;
  }
  return (
    <Card>
      <Column padding="md">
        <AppText variant="caption" color="textSecondary">
          {t('accounting.revenue')}
        </AppText>
        <AppText variant="title" tabular>
          {formatCents(summary.netCents)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('accounting.invoiceCount', { count: summary.invoiceCount })}
          {' · '}
          {t('accounting.paymentCount', { count: summary.paymentCount })}
        </AppText>
      </Column>
      <DetailRow label={t('accounting.vat')} value={formatCents(summary.vatCents)} />
      <DetailRow label={t('accounting.received')} value={formatCents(summary.paidCents)} />
    </Card>
  );
}
