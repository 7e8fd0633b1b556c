import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../shared/components';
import { FormTextField } from '../../../shared/forms';
import type { RelationForm } from '../hooks/useRelationForm';

export function AddressFields({ form: { control } }: { form: RelationForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField control={control} name="name" kind="name" label={t('relations.name')} />
      <FormTextField control={control} name="street" kind="name" label={t('relations.street')} />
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
    </>
  );
}
