import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice, InvoiceTotals } from '../../../services/api';
import { AppText, Column, Row } from '../../../shared/components';
import { formatCents } from '../../../shared/utils/money';

interface AmountRowProps {
  label: string;
  cents: number;
}

function AmountRow({ label, cents }: AmountRowProps): ReactElement {
  return (
    <Row>
      <AppText variant="caption" color="textSecondary" stretch>
        {label}
      </AppText>
      <AppText variant="label" tabular>
        {formatCents(cents)}
      </AppText>
    </Row>
  );
}

export function TotalRow({ label, cents }: AmountRowProps): ReactElement {
  return (
    <Row aria-live="polite">
      <AppText variant="strong" stretch>
        {label}
      </AppText>
      <AppText variant="title" tabular>
        {formatCents(cents)}
      </AppText>
    </Row>
  );
}

interface TotalBarProps {
  totals: InvoiceTotals | Invoice;
  /** Leaves out the total, for a screen whose footer shows it. */
  omitsTotal?: boolean;
}

/** Shows the VAT per rate when totals has rates, and as one sum otherwise. */
export function TotalBar({ totals, omitsTotal }: TotalBarProps): ReactElement {
  const { t } = useTranslation();
  const hasRates = 'rates' in totals && totals.vatMode !== 'reverseCharge';
  const vatSumLabel = t(
    totals.vatMode === 'reverseCharge' ? 'common.vatMode.reverseCharge' : 'invoices.vat',
  );
  return (
    <Column gap="xs">
      <AmountRow label={t('invoices.net')} cents={totals.netCents} />
      {hasRates ? (
        totals.rates.map(({ vatRate, vatCents }) => (
          <AmountRow
            key={vatRate}
            label={t('invoices.vatAtRate', { rate: vatRate })}
            cents={vatCents}
          />
        ))
      ) : (
        <AmountRow label={vatSumLabel} cents={totals.vatCents} />
      )}
      {!omitsTotal && <TotalRow label={t('invoices.total')} cents={totals.totalCents} />}
      {totals.gAccountPercent !== null && (
        <AmountRow
          label={t('invoices.toGAccount', { percent: totals.gAccountPercent })}
          cents={totals.gAccountCents}
        />
      )}
    </Column>
  );
}
