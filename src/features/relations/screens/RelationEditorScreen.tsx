import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useCreateRelationMutation,
  useGetRelationQuery,
  useUpdateRelationMutation,
  type Relation,
} from '../../../services/api';
import { Column, PlaceholderScreen, Row, TitledSection } from '../../../shared/components';
import {
  FormScreen,
  FormSelectField,
  FormTextField,
  optionalText,
  requiredText,
  useApiForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';

const schema = z.object({
  kind: z.enum(['customer', 'client']),
  name: requiredText,
  street: requiredText,
  postcode: requiredText,
  city: requiredText,
  email: optionalText,
  phone: optionalText,
  vatNumber: optionalText,
});

export function RelationEditorScreen({
  route,
  navigation,
}: ScreenProps<'RelationEditor'>): ReactElement {
  const { t } = useTranslation();
  const { relationId } = route.params;
  const query = useGetRelationQuery(relationId ? { relationId } : skipToken);
  if (relationId && !query.currentData) {
    return <PlaceholderScreen title={t('relations.edit')} query={query} />;
  }
  return (
    <RelationForm
      relation={query.currentData}
      onSaved={saved =>
        relationId
          ? navigation.goBack()
          : navigation.replace('RelationDetail', { relationId: saved.id })
      }
    />
  );
}

function RelationForm({
  relation,
  onSaved,
}: {
  relation?: Relation;
  onSaved(relation: Relation): void;
}): ReactElement {
  const { t } = useTranslation();
  const [createRelation] = useCreateRelationMutation();
  const [updateRelation] = useUpdateRelationMutation();
  const form = useApiForm({
    schema,
    defaultValues: {
      kind: relation?.kind ?? 'customer',
      name: relation?.name ?? '',
      street: relation?.street ?? '',
      postcode: relation?.postcode ?? '',
      city: relation?.city ?? '',
      email: relation?.email ?? '',
      phone: relation?.phone ?? '',
      vatNumber: relation?.vatNumber ?? '',
    },
    save: values =>
      (relation
        ? updateRelation({ relationId: relation.id, relationPatch: values })
        : createRelation({ relationInput: values })
      ).unwrap(),
    onSaved,
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(relation ? 'relations.edit' : 'relations.new')}
      submitLabel={t('relations.save')}
      form={form}
    >
      <TitledSection icon="map-marker-outline" title={t('relations.address')}>
        <Column gap="md" padding="md">
          <FormTextField control={control} name="name" kind="name" label={t('relations.name')} />
          <FormTextField
            control={control}
            name="street"
            kind="name"
            label={t('relations.street')}
          />
          <Row align="flex-start">
            <FormTextField
              control={control}
              name="postcode"
              kind="code"
              label={t('relations.postcode')}
              stretch
            />
            <FormTextField
              control={control}
              name="city"
              kind="name"
              label={t('relations.city')}
              stretch
            />
          </Row>
        </Column>
      </TitledSection>
      <TitledSection icon="card-account-details-outline" title={t('relations.contact')}>
        <Column gap="md" padding="md">
          <FormTextField
            control={control}
            name="email"
            kind="email"
            label={t('relations.email')}
            placeholder={t('common.optional')}
          />
          <FormTextField
            control={control}
            name="phone"
            kind="phone"
            label={t('relations.phone')}
            placeholder={t('common.optional')}
          />
          <FormTextField
            control={control}
            name="vatNumber"
            kind="code"
            label={t('relations.vatNumber')}
            placeholder={t('common.optional')}
          />
          <FormSelectField
            control={control}
            name="kind"
            label={t('relations.kind')}
            options={schema.shape.kind.options.map(kind => ({
              value: kind,
              label: t(`relations.${kind}`),
            }))}
          />
        </Column>
      </TitledSection>
    </FormScreen>
  );
}
