import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../services/api';
import { Badge, StatusBadge } from '../../../shared/components';

/** An invoice's status and its failed delivery, which replaces the status "sent" that it contradicts. */
export function InvoiceBadges({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const isUndelivered = invoice.deliveryError !== null;
  return (
    <>
      {invoice.creditedInvoiceId !== null ? (
        <Badge tone="warning" label={t('invoices.creditBadge')} />
      ) : (
        !(isUndelivered && invoice.status === 'sent') && <StatusBadge status={invoice.status} />
      )}
      {isUndelivered && <Badge tone="danger" label={t('invoices.delivery.undelivered')} />}
    </>
  );
}
