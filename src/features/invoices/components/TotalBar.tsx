import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceTotals } from '../../../services/api';
import { AppText, Column, Row } from '../../../shared/components';
import { formatCents } from '../../../shared/utils/money';

export function TotalBar({ totals }: { totals: InvoiceTotals }): ReactElement {
  const { t } = useTranslation();
  const subtotals = [
    { label: t('invoices.net'), cents: totals.netCents },
    ...totals.rates.map(rate => ({
      label: t('invoices.vat', { rate: rate.vatRate }),
      cents: rate.vatCents,
    })),
  ];
  return (
    <Column gap="xs">
      {subtotals.map(({ label, cents }) => (
        <Row key={label}>
          <AppText variant="caption" color="textSecondary" stretch>
            {label}
          </AppText>
          <AppText variant="label" tabular>
            {formatCents(cents)}
          </AppText>
        </Row>
      ))}
      <Row>
        <AppText variant="strong" stretch>
          {t('invoices.total')}
        </AppText>
        <AppText variant="title" tabular>
          {formatCents(totals.totalCents)}
        </AppText>
      </Row>
    </Column>
  );
}
