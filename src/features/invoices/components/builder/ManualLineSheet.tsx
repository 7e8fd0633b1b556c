import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useListCategoriesQuery, type ManualLineInput } from '../../../../services/api';
import { useProfile } from '../../../../services/session';
import { ActionRow, Card, Row } from '../../../../shared/components';
import {
  FormSelectField,
  FormSheet,
  FormSwitchRow,
  FormTextField,
  requiredAmount,
  requiredText,
  useApiForm,
} from '../../../../shared/forms';
import { formatAmount } from '../../../../shared/utils/money';
import { listVatRateOptions } from '../../../../shared/utils/vat';
import { formatQuantity } from '../../invoiceText';

const DEFAULT_VAT_RATE = 21;
const MAX_DESCRIPTION_LENGTH = 200;

const schema = z.object({
  description: requiredText,
  qty: requiredText
    .regex(/^\d{1,5}([.,]\d{1,3})?$/, 'invalid_quantity')
    .transform(text => Number(text.replace(',', '.')))
    .refine(quantity => quantity > 0, 'invalid_quantity'),
  unitCents: requiredAmount,
  vatRate: z.number(),
  priceIncludesVat: z.boolean(),
  isDiscount: z.boolean(),
  categoryId: z.string().nullable(),
});

interface Props {
  /** Undefined for a new line. */
  line: ManualLineInput | undefined;
  onSave(line: ManualLineInput): void;
  onRemove(): void;
  onClose(): void;
}

export function ManualLineSheet({ line, onSave, onRemove, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const country = useProfile()?.country;
  const categories = useListCategoriesQuery().currentData?.items ?? [];
  const form = useApiForm({
    schema,
    defaultValues: {
      description: line?.description ?? '',
      qty: formatQuantity(line?.qty ?? 1),
      unitCents: line ? formatAmount(Math.abs(line.unitCents)) : '',
      vatRate: line?.vatRate ?? DEFAULT_VAT_RATE,
      priceIncludesVat: line?.priceIncludesVat ?? false,
      isDiscount: (line?.unitCents ?? 0) < 0,
      categoryId: line?.categoryId ?? null,
    },
    save: async ({ isDiscount, unitCents, ...values }) => ({
      ...values,
      unitCents: isDiscount ? -unitCents : unitCents,
    }),
    onSaved: onSave,
  });
  const { control } = form;
  return (
    <FormSheet
      title={t('invoices.manual.title')}
      submitLabel={t('invoices.manual.save')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="description"
        label={t('invoices.manual.description')}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <Row align="flex-start">
        <FormTextField
          control={control}
          name="qty"
          label={t('invoices.manual.quantity')}
          kind="decimal"
          stretch
        />
        <FormTextField
          control={control}
          name="unitCents"
          label={t('invoices.manual.price')}
          kind="amount"
          stretch
        />
      </Row>
      <Row align="flex-start">
        <FormSelectField
          control={control}
          name="vatRate"
          label={t('invoices.vat')}
          options={listVatRateOptions(country)}
          stretch
        />
        <FormSelectField
          control={control}
          name="categoryId"
          label={t('invoices.manual.category')}
          options={[
            { value: null, label: t('invoices.manual.noCategory') },
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          stretch
        />
      </Row>
      <Card>
        <FormSwitchRow
          control={control}
          name="priceIncludesVat"
          label={t('invoices.manual.includesVat')}
        />
        <FormSwitchRow control={control} name="isDiscount" label={t('invoices.manual.discount')} />
        {line && (
          <ActionRow
            icon="trash-can-outline"
            label={t('invoices.manual.remove')}
            isDestructive
            onPress={onRemove}
          />
        )}
      </Card>
    </FormSheet>
  );
}
