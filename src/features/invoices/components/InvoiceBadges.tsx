import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../services/api';
import { Badge, StatusBadge } from '../../../shared/components';

/**
 * An invoice's status and its failed delivery. The API's status "sent" covers every issued invoice
 * that awaits payment, so it is shown only when an e-mail exists and is not failing.
 */
export function InvoiceBadges({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const isUndelivered = invoice.deliveryError !== null;

  function renderStatus(): ReactElement | null {
    if (invoice.creditedInvoiceId !== null) {
      return <Badge tone="warning" label={t('invoices.creditBadge')} />;
    }
    if (invoice.status === 'sent' && isUndelivered) {
      return null;
    }
    if (invoice.status === 'sent' && invoice.deliveryStatus === null) {
      return <Badge tone="info" label={t('invoices.issuedBadge')} />;
    }
    return <StatusBadge status={invoice.status} />;
  }

  return (
    <>
      {renderStatus()}
      {isUndelivered && <Badge tone="danger" label={t('invoices.delivery.undelivered')} />}
    </>
  );
}
