import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useCreateOrderMutation,
  useDeleteOrderMutation,
  useGetOrderQuery,
  useListCategoriesQuery,
  useUpdateOrderMutation,
  type Order,
} from '../../../services/api';
import { useProfile } from '../../../services/session';
import { AppText, Column, PlaceholderScreen, Row, TitledSection } from '../../../shared/components';
import {
  FormScreen,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  optionalInteger,
  requiredAmount,
  requiredText,
  useApiForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatAmount } from '../../../shared/utils/money';
import { listVatRateOptions } from '../../../shared/utils/vat';
import { RemoveButton } from '../components/RemoveButton';

const schema = z.object({
  description: requiredText,
  categoryId: z.string().nullable(),
  amountCents: requiredAmount,
  vatRate: z.number(),
  priceIncludesVat: z.boolean(),
  vatMode: z.enum(['normal', 'reverseCharge', 'gAccount']),
  gAccountPercent: optionalInteger,
});

export function OrderEditorScreen({ route, navigation }: ScreenProps<'OrderEditor'>): ReactElement {
  const { t } = useTranslation();
  const { objectId, orderId } = route.params;
  const query = useGetOrderQuery(orderId ? { orderId } : skipToken);
  if (orderId && !query.currentData) {
    return <PlaceholderScreen title={t('relations.order.edit')} query={query} />;
  }
  return (
    <OrderForm objectId={objectId} order={query.currentData} onSaved={() => navigation.goBack()} />
  );
}

interface FormProps {
  objectId: string;
  order?: Order;
  onSaved(): void;
}

function OrderForm({ objectId, order, onSaved }: FormProps): ReactElement {
  const { t } = useTranslation();
  const country = useProfile()?.country;
  const categories = useListCategoriesQuery().data?.items ?? [];
  const [createOrder] = useCreateOrderMutation();
  const [updateOrder] = useUpdateOrderMutation();
  const [deleteOrder] = useDeleteOrderMutation();
  const form = useApiForm({
    schema,
    defaultValues: {
      description: order?.description ?? '',
      categoryId: order?.categoryId ?? null,
      amountCents: order ? formatAmount(order.amountCents) : '',
      vatRate: order?.vatRate ?? 21,
      priceIncludesVat: order?.priceIncludesVat ?? false,
      vatMode: order?.vatMode ?? 'normal',
      gAccountPercent: String(order?.gAccountPercent ?? ''),
    },
    save: values =>
      (order
        ? updateOrder({ orderId: order.id, orderPatch: values })
        : createOrder({ orderInput: { ...values, objectId } })
      ).unwrap(),
    onSaved,
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(order ? 'relations.order.edit' : 'relations.order.new')}
      submitLabel={t('relations.order.save')}
      form={form}
    >
      <TitledSection icon="spray-bottle" title={t('relations.order.work')}>
        <Column gap="md" padding="md">
          <FormTextField
            control={control}
            name="description"
            label={t('relations.order.description')}
            placeholder={t('relations.order.descriptionPlaceholder')}
          />
          <FormSelectField
            control={control}
            name="categoryId"
            label={t('relations.order.category')}
            options={[
              ...categories.map(({ id, name }) => ({ value: id, label: name })),
              { value: null, label: t('relations.order.noCategory') },
            ]}
          />
        </Column>
      </TitledSection>
      <TitledSection icon="currency-eur" title={t('relations.order.price')}>
        <Row align="flex-start" padding="md">
          <FormTextField
            control={control}
            name="amountCents"
            kind="amount"
            label={t('relations.order.price')}
            stretch
          />
          <FormSelectField
            control={control}
            name="vatRate"
            label={t('relations.order.vatRate')}
            options={listVatRateOptions(country)}
            stretch
          />
        </Row>
        <FormSwitchRow
          control={control}
          name="priceIncludesVat"
          label={t('relations.order.includesVat')}
        />
        <Column gap="md" padding="md">
          <FormSelectField
            control={control}
            name="vatMode"
            label={t('relations.order.vatMode')}
            options={schema.shape.vatMode.options.map(mode => ({
              value: mode,
              label: t(`common.vatMode.${mode}`),
            }))}
          />
          {form.watch('vatMode') !== 'normal' && (
            <FormTextField
              control={control}
              name="gAccountPercent"
              kind="integer"
              label={t('relations.order.gAccountPercent')}
            />
          )}
        </Column>
      </TitledSection>
      {order && (
        <>
          <AppText variant="caption" color="textSecondary">
            {t('relations.order.editNotice')}
          </AppText>
          <RemoveButton
            label={t('relations.order.remove')}
            name={order.description}
            message={t('relations.order.removeMessage')}
            remove={() => deleteOrder({ orderId: order.id }).unwrap().then(onSaved)}
          />
        </>
      )}
    </FormScreen>
  );
}
