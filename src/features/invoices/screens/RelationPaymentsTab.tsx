import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetInvoiceSummaryQuery,
  useListPaymentPagesInfiniteQuery,
  type Payment,
} from '../../../services/api';
import { Banner, EmptyState, SendButton } from '../../../shared/components';
import { BalanceTiles } from '../components/list/BalanceTiles';
import { MonthList } from '../components/list/MonthList';
import { PaymentRow } from '../components/payments/PaymentRow';
import { PaymentSheet } from '../components/payments/PaymentSheet';
import { useUnpaidInvoicesQuery } from '../hooks/useUnpaidInvoicesQuery';

export function RelationPaymentsTab({ relationId }: { relationId: string }): ReactElement {
  const { t } = useTranslation();
  const [isRecording, setIsRecording] = useState(false);
  const query = useListPaymentPagesInfiniteQuery({ relationId });
  const { currentData: summary } = useGetInvoiceSummaryQuery({ relationId });
  const unpaidInvoices = useUnpaidInvoicesQuery(relationId).currentData?.items;
  return (
    <>
      <MonthList
        query={query}
        header={
          <>
            {summary && <BalanceTiles summary={summary} />}
            {unpaidInvoices?.length === 0 ? (
              <Banner
                tone="neutral"
                icon="check-all"
                text={t('invoices.payment.nothingToRecord')}
              />
            ) : (
              <SendButton
                variant="dashed"
                icon="plus"
                label={t('invoices.payment.payment.title')}
                disabled={!unpaidInvoices}
                onPress={() => setIsRecording(true)}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="cash-multiple"
            title={t('invoices.payment.emptyTitle')}
            message={t('invoices.payment.emptyMessage')}
          />
        }
        renderRow={(payment: Payment) => <PaymentRow payment={payment} showsInvoiceNumber />}
      />
      {isRecording && unpaidInvoices && (
        <PaymentSheet
          kind="payment"
          invoices={[...unpaidInvoices].reverse()}
          onClose={() => setIsRecording(false)}
        />
      )}
    </>
  );
}
