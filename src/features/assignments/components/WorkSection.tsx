import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery, useListObjectsQuery } from '../../../services/api';
import {
  AppText,
  ChoiceRow,
  Column,
  FieldError,
  PickerField,
  TitledSection,
} from '../../../shared/components';
import { describeReason, FormSelectField } from '../../../shared/forms';
import { toggleValue } from '../../../shared/utils/collections';
import { formatCents } from '../../../shared/utils/money';
import { RelationPickerSheet } from '../../relations';
import type { SeriesForm } from '../hooks/useSeriesForm';

interface Props {
  form: SeriesForm;
  initialRelationId?: string;
}

export function WorkSection({ form, initialRelationId }: Props): ReactElement {
  const { t } = useTranslation();
  const [relationId, setRelationId] = useState(initialRelationId);
  const [isPicking, setIsPicking] = useState(false);
  const { currentData: relation } = useGetRelationQuery(relationId ? { relationId } : skipToken);
  const objects = useListObjectsQuery(relationId ? { relationId } : skipToken).currentData?.items;
  const { control, setValue, watch, formState } = form;
  const [objectId, orderIds] = watch(['objectId', 'orderIds']);
  const object = objects?.find(({ id }) => id === objectId) ?? objects?.[0];
  const orderReason = formState.errors.orderIds?.message;

  useEffect(() => {
    setValue('objectId', object?.id ?? '');
    setValue('orderIds', object?.orders.map(order => order.id) ?? []);
  }, [object, setValue]);

  return (
    <TitledSection icon="map-marker-outline" title={t('assignments.whereAndWhat')}>
      <Column gap="md" padding="md">
        <PickerField
          label={t('assignments.relation')}
          text={relation?.name}
          placeholder={t('common.choose')}
          icon="magnify"
          hint={objects && !object?.orders.length ? t('assignments.noOrders') : undefined}
          error={!relation && formState.errors.objectId ? describeReason('required') : undefined}
          onPress={() => setIsPicking(true)}
        />
        {objects && object && (
          <FormSelectField
            control={control}
            name="objectId"
            label={t('assignments.object')}
            options={objects.map(({ id, label, address }) => ({ value: id, label, hint: address }))}
          />
        )}
        {relation && orderReason && orderIds.length === 0 && (
          <FieldError text={describeReason(orderReason)} />
        )}
        {isPicking && (
          <RelationPickerSheet
            title={t('assignments.relation')}
            onClose={() => setIsPicking(false)}
            onSelect={({ id }) => {
              setIsPicking(false);
              setRelationId(id);
            }}
          />
        )}
      </Column>
      {object?.orders.map(order => (
        <ChoiceRow
          key={order.id}
          role="checkbox"
          label={order.description}
          isChecked={orderIds.includes(order.id)}
          trailing={<AppText variant="strong">{formatCents(order.amountCents)}</AppText>}
          onPress={() =>
            setValue('orderIds', toggleValue(orderIds, order.id), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </TitledSection>
  );
}
