import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletePaymentMutation, type Payment } from '../../../../services/api';
import { ConfirmDialog, IconButton, ListItem, Tile } from '../../../../shared/components';
import { useAction } from '../../../../shared/hooks';
import { formatDate } from '../../../../shared/utils/dates';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { describePaymentMethod } from '../../invoiceText';

interface Props {
  payment: Payment;
  showsInvoiceNumber?: boolean;
}

export function PaymentRow({ payment, showsInvoiceNumber }: Props): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const [deletePayment] = useDeletePaymentMutation();
  // The id, since a virtualized list can reuse this row for another payment.
  const [deletingId, setDeletingId] = useState<string>();
  const amount = formatCents(payment.amountCents);
  const isOutgoing = payment.amountCents < 0;

  function confirmDelete(): void {
    setDeletingId(undefined);
    runAction(() => deletePayment({ paymentId: payment.id }).unwrap());
  }

  return (
    <>
      <ListItem
        leading={
          <Tile
            tone={isOutgoing ? 'warning' : 'success'}
            icon={isOutgoing ? 'arrow-top-right' : 'arrow-bottom-left'}
          />
        }
        title={amount}
        subtitle={joinDetails(
          formatDate(payment.date, 'dayMonthShort'),
          describePaymentMethod(payment.method),
          showsInvoiceNumber && payment.invoiceNumber,
        )}
        trailing={
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={t('invoices.payment.deleteAmount', { amount })}
            onPress={() => setDeletingId(payment.id)}
          />
        }
      />
      <ConfirmDialog
        isVisible={deletingId === payment.id}
        title={t('invoices.payment.deleteAmount', { amount })}
        message={t('invoices.payment.deleteMessage', { number: payment.invoiceNumber })}
        confirmLabel={t('common.delete')}
        requiresConnection
        onConfirm={confirmDelete}
        onCancel={() => setDeletingId(undefined)}
      />
    </>
  );
}
