import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Column, TitledSection } from '../../../shared/components';
import { FormSwitchRow, FormTextField, optionalText, requiredAmount } from '../../../shared/forms';

/** The form fields with which a new object gets its single order. */
export const directPriceShape = {
  amountCents: optionalText.pipe(requiredAmount.nullable()),
  priceIncludesVat: z.boolean(),
};

export const directPriceDefaults = { amountCents: '', priceIncludesVat: false };

export function DirectPriceFields<Input extends FieldValues & typeof directPriceDefaults, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledSection icon="currency-eur" title={t('relations.pricePerVisit')}>
      <Column padding="md">
        <FormTextField
          control={control}
          name={'amountCents' as Path<Input>}
          kind="amount"
          label={t('relations.order.price')}
          placeholder={t('common.optional')}
        />
      </Column>
      <FormSwitchRow
        control={control}
        name={'priceIncludesVat' as Path<Input>}
        label={t('relations.order.includesVat')}
      />
    </TitledSection>
  );
}
