import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPaymentsQuery, type Invoice } from '../../../../services/api';
import { ActionRow, DetailRow, TitledSection } from '../../../../shared/components';
import { formatCents } from '../../../../shared/utils/money';
import { PaymentRow } from '../payments/PaymentRow';

const MAX_PAYMENT_COUNT = 5000;

interface Props {
  invoice: Invoice;
  onRecordPayment(): void;
}

export function InvoicePayments({ invoice, onRecordPayment }: Props): ReactElement | null {
  const { t } = useTranslation();
  const hasPayments = invoice.lastPaymentDate !== null;
  const isUnpaid = invoice.outstandingCents > 0;
  const query = useListPaymentsQuery(
    hasPayments ? { invoiceId: invoice.id, limit: MAX_PAYMENT_COUNT } : skipToken,
  );
  if (!hasPayments && !isUnpaid) {
    return null;
  }
  return (
    <TitledSection icon="cash-multiple" title={t('invoices.payments')}>
      {hasPayments &&
        (query.currentData?.items.map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        )) ?? <DetailRow label={t('common.status.paid')} value={formatCents(invoice.paidCents)} />)}
      {isUnpaid && (
        <ActionRow
          icon="plus"
          label={t('invoices.payment.payment.title')}
          onPress={onRecordPayment}
        />
      )}
    </TitledSection>
  );
}
