import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateCompanyMutation, useUpdateRelationMutation } from '../../../services/api';
import { FormSheet, FormTextField, requiredText, useApiForm } from '../../../shared/forms';

const FIELD_KINDS = {
  email: 'email',
  vatNumber: 'code',
  street: 'name',
  postcode: 'code',
  city: 'name',
  cocNumber: 'code',
  iban: 'code',
  gAccountIban: 'code',
} as const;

export type DetailName = keyof typeof FIELD_KINDS;

export function isDetailName(name: string): name is DetailName {
  return name in FIELD_KINDS;
}

interface Props {
  /** The relation whose details are missing; without it they are the company's. */
  relationId?: string;
  names: DetailName[];
  onSaved(): void;
  onClose(): void;
}

/** Fills in the details that an invoice needs without leaving the screen. */
export function MissingDetailsSheet({ relationId, names, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [updateRelation] = useUpdateRelationMutation();
  const [updateCompany] = useUpdateCompanyMutation();
  const form = useApiForm({
    schema: z.record(z.string(), requiredText),
    defaultValues: Object.fromEntries(names.map(name => [name, ''])),
    async save(values) {
      await (
        relationId
          ? updateRelation({ relationId, relationPatch: values })
          : updateCompany({ companyPatch: values })
      ).unwrap();
    },
    onSaved,
  });
  return (
    <FormSheet
      title={t(relationId ? 'invoices.missing.recipientTitle' : 'invoices.missing.companyTitle')}
      subtitle={t('invoices.missing.subtitle')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      {names.map(name => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`invoices.missing.fields.${name}`)}
          kind={FIELD_KINDS[name]}
        />
      ))}
    </FormSheet>
  );
}
