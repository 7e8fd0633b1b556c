import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, TitledSection } from '../../../shared/components';
import { FormTextField } from '../../../shared/forms';
import type { RelationForm } from '../hooks/useRelationForm';

const FIELDS = [
  { name: 'email', kind: 'email' },
  { name: 'phone', kind: 'phone' },
  { name: 'contactPerson', kind: 'name' },
] as const;

export function ContactFields({ form }: { form: RelationForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledSection icon="card-account-details-outline" title={t('relations.contact')}>
      <Column gap="md" padding="md">
        {FIELDS.map(({ name, kind }) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            kind={kind}
            label={t(`relations.${name}`)}
            placeholder={t('common.optional')}
          />
        ))}
      </Column>
    </TitledSection>
  );
}
