import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../shared/components';
import { describeFailure } from '../../../../shared/forms';
import type { InvoiceBuilder } from '../../hooks/useInvoiceBuilder';

/** Says why there are no totals, with Retry where that can help. */
export function TotalsFailure({ builder }: { builder: InvoiceBuilder }): ReactElement {
  const { t } = useTranslation();
  const canRetry = builder.totalsFailure?.kind !== 'refused';
  const isPercentInvalid = builder.totalsFailure?.fields.some(
    ({ field }) => field === 'gAccountPercent',
  );
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      text={
        isPercentInvalid
          ? t('invoices.builder.percentRequired')
          : describeFailure(builder.totalsFailure)
      }
      actionLabel={canRetry ? t('common.retry') : undefined}
      onPress={canRetry ? builder.reloadTotals : undefined}
    />
  );
}
