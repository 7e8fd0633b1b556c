import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery } from '../../../services/api';
import { Button, Column, PickerField, TitledSection } from '../../../shared/components';
import { FormSwitchRow, FormTextField } from '../../../shared/forms';
import type { RelationForm } from '../hooks/useRelationForm';
import { RelationPickerSheet } from './RelationPickerSheet';

export function InvoicingFields({ form }: { form: RelationForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const isCustomer = form.watch('kind') === 'customer';
  return (
    <TitledSection icon="file-document-outline" title={t('relations.invoicing')}>
      <Column gap="md" padding="md">
        {isCustomer && <PayingClientField form={form} />}
        {(['vatNumber', 'cocNumber'] as const).map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            kind="code"
            label={t(`relations.${name}`)}
            placeholder={t('common.optional')}
          />
        ))}
      </Column>
      {isCustomer ? (
        <FormSwitchRow
          key="paysOnSite"
          control={control}
          name="paysOnSite"
          label={t('relations.paysOnSite')}
          hint={t('relations.paysOnSiteHint')}
        />
      ) : (
        <FormSwitchRow
          key="invoicePerCustomer"
          control={control}
          name="invoicePerCustomer"
          label={t('relations.invoicePerCustomer')}
          hint={t('relations.invoicePerCustomerHint')}
        />
      )}
    </TitledSection>
  );
}

function PayingClientField({ form }: { form: RelationForm }): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const clientId = form.watch('parentClientId');
  const { currentData: client } = useGetRelationQuery(
    clientId ? { relationId: clientId } : skipToken,
  );

  function chooseClient(id: string | null): void {
    form.setValue('parentClientId', id, { shouldDirty: true });
    setIsPicking(false);
  }

  return (
    <Column>
      <PickerField
        label={t('relations.payingClient')}
        text={client?.name}
        placeholder={t(clientId ? 'common.loading' : 'relations.paysOwnInvoices')}
        icon="magnify"
        onPress={() => setIsPicking(true)}
      />
      {clientId && (
        <Button
          variant="link"
          label={t('relations.removeClient')}
          onPress={() => chooseClient(null)}
        />
      )}
      {isPicking && (
        <RelationPickerSheet
          title={t('relations.payingClient')}
          kind="client"
          onSelect={({ id }) => chooseClient(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}
