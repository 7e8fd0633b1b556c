import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useGetInvoiceQuery } from '../../../../services/api';
import { QueryView, ScreenHeader, ScrollContent } from '../../../../shared/components';
import { usePullToRefresh } from '../../../../shared/hooks';
import { getInvoiceTitle } from '../../invoiceText';
import { DeliveryFailure } from './DeliveryFailure';
import { InvoiceDialogs, type InvoiceDialog } from './InvoiceDialogs';
import { InvoiceFooter } from './InvoiceFooter';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoiceOverview } from './InvoiceOverview';
import { InvoicePayments } from './InvoicePayments';

const DELIVERY_POLL_INTERVAL_MS = 2000;

/** The header, content and actions of one invoice. */
export function InvoiceDetailView({ invoiceId }: { invoiceId: string }): ReactElement {
  const { t } = useTranslation();
  const { currentData: invoice } = api.endpoints.getInvoice.useQueryState({ invoiceId });
  const isDelivering = invoice?.deliveryStatus === 'queued' && invoice.deliveryError === null;
  const query = useGetInvoiceQuery(
    { invoiceId },
    { pollingInterval: isDelivering ? DELIVERY_POLL_INTERVAL_MS : 0 },
  );
  const refresh = usePullToRefresh(query.refetch);
  const [dialog, setDialog] = useState<InvoiceDialog>();

  return (
    <>
      <ScreenHeader
        leading="back"
        title={invoice ? getInvoiceTitle(invoice) : t('invoices.invoice')}
        actions={invoice && <InvoiceMenu invoice={invoice} onOpenDialog={setDialog} />}
      />
      <ScrollContent refresh={refresh}>
        <QueryView query={query}>
          {loadedInvoice => (
            <>
              <DeliveryFailure invoice={loadedInvoice} />
              <InvoiceOverview invoice={loadedInvoice} />
              <InvoicePayments
                invoice={loadedInvoice}
                onRecordPayment={() => setDialog('payment')}
              />
              <InvoiceLines invoice={loadedInvoice} />
            </>
          )}
        </QueryView>
      </ScrollContent>
      {invoice && <InvoiceFooter invoice={invoice} onOpenDialog={setDialog} />}
      {invoice && dialog && (
        <InvoiceDialogs invoice={invoice} dialog={dialog} onClose={() => setDialog(undefined)} />
      )}
    </>
  );
}
