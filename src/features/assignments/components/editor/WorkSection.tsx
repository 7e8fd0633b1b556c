import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery, useListObjectsQuery } from '../../../../services/api';
import {
  ActionRow,
  Column,
  FieldError,
  ListItem,
  QueryPlaceholder,
  Tile,
  TitledSection,
} from '../../../../shared/components';
import { describeReason, FormSelectField } from '../../../../shared/forms';
import { joinDetails } from '../../../../shared/utils/text';
import { RelationPickerSheet } from '../../../relations';
import type { NewSeriesValues } from '../../formSchemas';
import { OrderChoices } from './OrderChoices';

/** Chooses the relation, object and orders of a new series. All of an object's orders start checked. */
export function WorkSection({ initialRelationId }: { initialRelationId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [relationId, setRelationId] = useState(initialRelationId);
  const [isPicking, setIsPicking] = useState(false);
  const { currentData: relation } = useGetRelationQuery(relationId ? { relationId } : skipToken);
  const objectsQuery = useListObjectsQuery(relationId ? { relationId } : skipToken);
  const objects = objectsQuery.currentData?.items;
  const { control, setValue, clearErrors, formState } = useFormContext<NewSeriesValues>();
  const objectId = useWatch({ control, name: 'objectId' });
  const object = objects?.find(({ id }) => id === objectId) ?? objects?.[0];
  const hasSeveralObjects = objects !== undefined && objects.length > 1;
  const objectReason = formState.errors.objectId?.message;

  useEffect(() => {
    if (objects) {
      setValue('objectId', object?.id ?? '');
    }
  }, [objects, object, setValue]);

  useEffect(() => {
    setValue('orderIds', object?.orders.map(order => order.id) ?? []);
    clearErrors(['objectId', 'orderIds']);
  }, [object, setValue, clearErrors]);

  return (
    <>
      <TitledSection icon="map-marker-outline" title={t('assignments.whereAndWhat')}>
        <ListItem
          leading={!relationId && <Tile icon="magnify" />}
          title={relation?.name ?? t('assignments.chooseRelation')}
          subtitle={
            relationId
              ? joinDetails(!hasSeveralObjects && object?.label, object?.address)
              : t('assignments.chooseRelationHint')
          }
          onPress={() => setIsPicking(true)}
        />
        {relationId && !objects && <QueryPlaceholder query={objectsQuery} />}
        {relationId && objects?.length === 0 && (
          <ActionRow
            icon="plus"
            label={t('assignments.addFirstObject')}
            onPress={() => navigation.navigate('ObjectEditor', { relationId })}
          />
        )}
        {hasSeveralObjects && (
          <Column padding="md">
            <FormSelectField
              control={control}
              name="objectId"
              label={t('assignments.object')}
              options={objects.map(({ id, label, address }) => ({
                value: id,
                label,
                hint: address,
              }))}
            />
          </Column>
        )}
        {objectReason && !hasSeveralObjects && (
          <Column padding="md">
            <FieldError
              text={relationId ? describeReason(objectReason) : t('assignments.relationRequired')}
            />
          </Column>
        )}
        {object && <OrderChoices objectId={object.id} orders={object.orders} />}
      </TitledSection>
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
    </>
  );
}
