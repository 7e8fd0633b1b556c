import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useCreatePaymentMutation,
  useRefundInvoiceMutation,
  type Invoice,
} from '../../../../services/api';
import { SelectField, useSnackbar } from '../../../../shared/components';
import { FormSheet, FormTextField, requiredAmount, useApiForm } from '../../../../shared/forms';
import { formatAmount } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { describeOpenInvoice } from '../../invoiceText';
import { getPaymentDefaults, PaymentFields, paymentSchema } from './PaymentFields';

const schema = paymentSchema.extend({ invoiceId: z.string(), amountCents: requiredAmount });

interface Props {
  kind: 'payment' | 'refund';
  /** The invoices to choose from; the first is the default. */
  invoices: Invoice[];
  onClose(): void;
}

function formatBalance(invoice: Invoice): string {
  return formatAmount(Math.abs(invoice.outstandingCents));
}

/** Records an amount that was received or paid back. */
export function PaymentSheet({ kind, invoices, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [createPayment] = useCreatePaymentMutation();
  const [refundInvoice] = useRefundInvoiceMutation();
  // Saving reloads the caller's invoices, which can empty them while the sheet is still open.
  const [options] = useState(invoices);
  const form = useApiForm({
    schema,
    defaultValues: {
      ...getPaymentDefaults(),
      invoiceId: options[0].id,
      amountCents: formatBalance(options[0]),
    },
    save: ({ invoiceId, ...values }) =>
      (kind === 'refund'
        ? refundInvoice({ invoiceId, refundInput: values })
        : createPayment({ paymentInput: { invoiceId, ...values } })
      ).unwrap(),
    onSaved() {
      showSnackbar({ text: t(`invoices.payment.${kind}.saved`) });
      onClose();
    },
  });
  const invoiceId = useWatch({ control: form.control, name: 'invoiceId' });

  function chooseInvoice(id: string): void {
    form.setValue('invoiceId', id);
    form.setValue(
      'amountCents',
      formatBalance(options.find(invoice => invoice.id === id) ?? options[0]),
    );
  }

  return (
    <FormSheet
      title={t(`invoices.payment.${kind}.title`)}
      subtitle={
        options.length === 1 ? joinDetails(options[0].number, options[0].relationName) : undefined
      }
      submitLabel={t(`invoices.payment.${kind}.save`)}
      form={form}
      onClose={onClose}
    >
      {options.length > 1 && (
        <SelectField
          label={t('invoices.invoice')}
          value={invoiceId}
          onChange={chooseInvoice}
          options={options.map(invoice => ({
            value: invoice.id,
            label: describeOpenInvoice(invoice),
          }))}
        />
      )}
      <FormTextField
        control={form.control}
        name="amountCents"
        label={t('invoices.payment.amount')}
        kind="amount"
      />
      <PaymentFields control={form.control} />
    </FormSheet>
  );
}
