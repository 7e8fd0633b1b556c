import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery, type Relation } from '../../../services/api';
import { Column, PlaceholderScreen, TitledSection } from '../../../shared/components';
import { FormScreen, FormSelectField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { AddressFields } from '../components/AddressFields';
import { AnnouncementFields } from '../components/AnnouncementFields';
import { ContactFields } from '../components/ContactFields';
import { DirectPriceFields } from '../components/DirectPriceFields';
import { InvoicingFields } from '../components/InvoicingFields';
import { useRelationForm } from '../hooks/useRelationForm';
import { listCountryOptions } from '../relationText';

export function RelationEditorScreen({
  route,
  navigation,
}: ScreenProps<'RelationEditor'>): ReactElement {
  const { t } = useTranslation();
  const { relationId, parentClientId } = route.params;
  const query = useGetRelationQuery(relationId ? { relationId } : skipToken);
  if (relationId && !query.currentData) {
    return <PlaceholderScreen title={t('relations.edit')} query={query} />;
  }
  return (
    <RelationEditor
      relation={query.currentData}
      parentClientId={parentClientId}
      onSaved={saved =>
        relationId
          ? navigation.goBack()
          : navigation.replace('RelationDetail', { relationId: saved.id })
      }
    />
  );
}

interface EditorProps {
  relation?: Relation;
  parentClientId?: string;
  onSaved(relation: Relation): void;
}

function RelationEditor({ relation, parentClientId, onSaved }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useRelationForm({
    relation,
    initialValues: parentClientId ? { parentClientId } : undefined,
    onSaved,
  });
  const { control } = form;
  const [kind, country] = form.watch(['kind', 'country']);

  return (
    <FormScreen
      title={t(relation ? 'relations.edit' : 'relations.new')}
      submitLabel={t('relations.save')}
      form={form}
    >
      <TitledSection icon="map-marker-outline" title={t('relations.nameAndAddress')}>
        <Column gap="md" padding="md">
          <FormSelectField
            control={control}
            name="kind"
            label={t('relations.kind')}
            options={(['customer', 'client'] as const).map(value => ({
              value,
              label: t(`relations.${value}`),
              hint: t(`relations.kindHints.${value}`),
            }))}
          />
          <AddressFields form={form} />
          <FormSelectField
            control={control}
            name="country"
            label={t('relations.country')}
            options={listCountryOptions(country)}
          />
        </Column>
      </TitledSection>
      {!relation && kind === 'customer' && <DirectPriceFields control={control} />}
      <ContactFields form={form} />
      <InvoicingFields form={form} />
      <AnnouncementFields form={form} />
    </FormScreen>
  );
}
