import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeletePaymentMutation,
  useMarkInvoicesPaidMutation,
  type Invoice,
  type Payment,
} from '../../../../services/api';
import { useSnackbar } from '../../../../shared/components';
import { FormSheet, useApiForm } from '../../../../shared/forms';
import { useAction } from '../../../../shared/hooks';
import { sumItems } from '../../../../shared/utils/collections';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { getPaymentDefaults, PaymentFields, paymentSchema } from './PaymentFields';

interface Props {
  invoices: Invoice[];
  onSaved(): void;
  onClose(): void;
}

export function MarkPaidSheet({ invoices, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const showSnackbar = useSnackbar();
  const [markInvoicesPaid] = useMarkInvoicesPaidMutation();
  const [deletePayment] = useDeletePaymentMutation();

  /** Removes each deleted payment from payments, so that Retry continues with the rest. */
  async function deletePayments(payments: Payment[]): Promise<void> {
    while (payments.length > 0) {
      await deletePayment({ paymentId: payments[0].id }).unwrap();
      payments.shift();
    }
  }

  const form = useApiForm({
    schema: paymentSchema,
    defaultValues: getPaymentDefaults(),
    save: values =>
      markInvoicesPaid({
        markPaidInput: { ...values, invoiceIds: invoices.map(({ id }) => id) },
      }).unwrap(),
    onSaved({ items }) {
      const payments = [...items];
      showSnackbar({
        text: t('invoices.payment.markedPaid', { count: invoices.length }),
        action: {
          label: t('common.undo'),
          onPress: () => runAction(() => deletePayments(payments)),
        },
      });
      onSaved();
    },
  });

  return (
    <FormSheet
      title={t('invoices.payment.markPaid')}
      subtitle={
        invoices.length === 1
          ? joinDetails(invoices[0].number, invoices[0].relationName)
          : t('invoices.count', { count: invoices.length })
      }
      submitLabel={t('invoices.payment.recordAmount', {
        amount: formatCents(sumItems(invoices, invoice => invoice.outstandingCents)),
      })}
      form={form}
      onClose={onClose}
    >
      <PaymentFields control={form.control} />
    </FormSheet>
  );
}
