import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '../../../services/api';
import { Row } from '../../../shared/components';
import { FormTextField } from '../../../shared/forms';
import type { CompanyForm } from '../hooks/useCompanyForm';
import { FieldSection } from './FieldSection';

export interface CompanySectionProps {
  company: Company;
  control: CompanyForm['control'];
}

export function CompanyDetailSections({ company, control }: CompanySectionProps): ReactElement {
  const { t } = useTranslation();

  function bindLegalField(
    name: 'street' | 'postcode' | 'city' | 'vatNumber' | 'cocNumber' | 'iban',
  ) {
    return {
      control,
      name,
      hint: company[name] ? undefined : t('settings.company.neededForInvoices'),
    };
  }

  return (
    <>
      <FieldSection icon="office-building-outline" title={t('settings.company.details')}>
        <FormTextField
          control={control}
          name="name"
          kind="name"
          label={t('settings.company.name')}
        />
        <FormTextField
          {...bindLegalField('street')}
          kind="name"
          label={t('settings.company.street')}
          autoComplete="street-address"
        />
        <Row align="flex-start">
          <FormTextField
            {...bindLegalField('postcode')}
            kind={company.country === 'BE' ? 'integer' : 'code'}
            label={t('settings.company.postcode')}
            autoComplete="postal-code"
            stretch
          />
          <FormTextField
            {...bindLegalField('city')}
            kind="name"
            label={t('settings.company.city')}
            stretch
          />
        </Row>
        <FormTextField
          control={control}
          name="phone"
          kind="phone"
          label={t('settings.company.phone')}
          placeholder={t('common.optional')}
        />
        <FormTextField
          control={control}
          name="replyToEmail"
          kind="email"
          label={t('settings.company.replyToEmail')}
          hint={t('settings.company.replyToEmailHint')}
        />
      </FieldSection>
      <FieldSection icon="bank-outline" title={t('settings.company.taxAndBank')}>
        <FormTextField
          {...bindLegalField('vatNumber')}
          kind="code"
          label={t('settings.company.vatNumber')}
        />
        <FormTextField
          {...bindLegalField('cocNumber')}
          kind="integer"
          label={t(`settings.company.cocNumber.${company.country}`)}
        />
        <FormTextField {...bindLegalField('iban')} kind="code" label={t('settings.company.iban')} />
        <FormTextField
          control={control}
          name="gAccountIban"
          kind="code"
          label={t('settings.company.gAccountIban')}
          placeholder={t('common.optional')}
        />
      </FieldSection>
    </>
  );
}
