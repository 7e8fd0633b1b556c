import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useProfile } from '../../../../services/session';
import { FormDateField, FormSelectField } from '../../../../shared/forms';
import { getToday } from '../../../../shared/utils/dates';
import { describePaymentMethod } from '../../invoiceText';

export const paymentSchema = z.object({ date: z.string(), method: z.string() });

export function getPaymentDefaults(): z.infer<typeof paymentSchema> {
  return { date: getToday(), method: 'bankTransfer' };
}

/** The date and method fields of a form that extends paymentSchema. */
export function PaymentFields<Input extends z.infer<typeof paymentSchema>, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  const methods = [
    'bankTransfer',
    'cash',
    'card',
    'gAccount',
    ...(useProfile()?.country === 'BE' ? ['withholding'] : []),
  ];
  return (
    <>
      <FormDateField
        control={control}
        name={'date' as Path<Input>}
        label={t('invoices.payment.date')}
      />
      <FormSelectField
        control={control}
        name={'method' as Path<Input>}
        label={t('invoices.payment.method')}
        options={methods.map(method => ({ value: method, label: describePaymentMethod(method) }))}
      />
    </>
  );
}
