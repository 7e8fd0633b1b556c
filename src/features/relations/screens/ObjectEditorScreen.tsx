import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useCreateObjectMutation,
  useDeleteObjectMutation,
  useGetObjectQuery,
  useUpdateObjectMutation,
  type WorkObject,
} from '../../../services/api';
import { Card, Column, PlaceholderScreen } from '../../../shared/components';
import {
  FormScreen,
  FormTextField,
  optionalText,
  requiredText,
  useApiForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  directPriceDefaults,
  DirectPriceFields,
  directPriceShape,
} from '../components/DirectPriceFields';
import { RemoveButton } from '../components/RemoveButton';

const schema = z.object({
  label: requiredText,
  address: z.string(),
  notes: optionalText,
  ...directPriceShape,
});

export function ObjectEditorScreen({
  route,
  navigation,
}: ScreenProps<'ObjectEditor'>): ReactElement {
  const { t } = useTranslation();
  const { relationId, objectId } = route.params;
  const query = useGetObjectQuery(objectId ? { objectId } : skipToken);
  if (objectId && !query.currentData) {
    return <PlaceholderScreen title={t('relations.object.edit')} query={query} />;
  }
  return (
    <ObjectForm
      relationId={relationId}
      object={query.currentData}
      onSaved={() => navigation.goBack()}
    />
  );
}

interface FormProps {
  relationId: string;
  object?: WorkObject;
  onSaved(): void;
}

function ObjectForm({ relationId, object, onSaved }: FormProps): ReactElement {
  const { t } = useTranslation();
  const [createObject] = useCreateObjectMutation();
  const [updateObject] = useUpdateObjectMutation();
  const [deleteObject] = useDeleteObjectMutation();
  const form = useApiForm({
    schema,
    defaultValues: {
      label: object?.label ?? '',
      address: object?.address ?? '',
      notes: object?.notes ?? '',
      ...directPriceDefaults,
    },
    save: ({ amountCents, priceIncludesVat, ...values }) =>
      (object
        ? updateObject({ objectId: object.id, objectPatch: values })
        : createObject({ objectInput: { ...values, relationId, amountCents, priceIncludesVat } })
      ).unwrap(),
    onSaved,
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(object ? 'relations.object.edit' : 'relations.object.new')}
      submitLabel={t('relations.object.save')}
      form={form}
    >
      <Card>
        <Column gap="md" padding="md">
          <FormTextField
            control={control}
            name="label"
            label={t('relations.object.label')}
            placeholder={t('relations.object.labelPlaceholder')}
          />
          <FormTextField
            control={control}
            name="address"
            kind="name"
            label={t('relations.address')}
            hint={object ? undefined : t('relations.object.addressHint')}
          />
          <FormTextField
            control={control}
            name="notes"
            label={t('relations.object.notes')}
            placeholder={t('common.optional')}
            multiline
          />
        </Column>
      </Card>
      {object ? (
        <RemoveButton
          label={t('relations.object.remove')}
          name={object.label}
          message={t('relations.object.removeMessage')}
          remove={() => deleteObject({ objectId: object.id }).unwrap().then(onSaved)}
        />
      ) : (
        <DirectPriceFields control={control} />
      )}
    </FormScreen>
  );
}
