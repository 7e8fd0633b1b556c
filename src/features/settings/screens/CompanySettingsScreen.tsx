import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCompanyQuery, type Company } from '../../../services/api';
import { PlaceholderScreen } from '../../../shared/components';
import { FormScreen } from '../../../shared/forms';
import { CompanyDetailSections } from '../components/CompanyDetailSections';
import { InvoiceSections } from '../components/InvoiceSections';
import { LogoSection } from '../components/LogoSection';
import { useCompanyForm } from '../hooks/useCompanyForm';

export function CompanySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetCompanyQuery();
  return query.currentData ? (
    <CompanyEditor company={query.currentData} />
  ) : (
    <PlaceholderScreen title={t('settings.menu.CompanySettings.title')} query={query} />
  );
}

function CompanyEditor({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const form = useCompanyForm(company);
  return (
    <FormScreen
      title={t('settings.menu.CompanySettings.title')}
      submitLabel={t('settings.company.save')}
      form={form}
    >
      <CompanyDetailSections company={company} control={form.control} />
      <InvoiceSections company={company} control={form.control} />
      <LogoSection />
    </FormScreen>
  );
}
