import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionRow, ChoiceRow, LANGUAGE_OPTIONS, TitledSection } from '../../../shared/components';
import { FormSelectField, FormTextField } from '../../../shared/forms';
import { INVOICE_LAYOUTS } from '../invoiceLayouts';
import type { CompanySectionProps } from './CompanyDetailSections';
import { FieldSection } from './FieldSection';

export function InvoiceSections({ company, control }: CompanySectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const layoutField = useController({ control, name: 'layout' }).field;

  return (
    <>
      <FieldSection icon="file-document-outline" title={t('settings.company.invoices')}>
        <FormTextField
          control={control}
          name="invoicePrefix"
          kind="code"
          label={t('settings.company.invoicePrefix')}
          hint={t('settings.company.invoicePrefixHint')}
        />
        <FormTextField
          control={control}
          name="nextInvoiceNo"
          kind="integer"
          label={t('settings.company.nextInvoiceNo')}
          hint={t(
            company.invoicePrefixInUse
              ? 'errors.reasons.number_locked'
              : 'settings.company.nextInvoiceNoHint',
          )}
        />
        <FormTextField
          control={control}
          name="paymentTermDays"
          kind="integer"
          label={t('settings.company.paymentTermDays')}
        />
        <FormSelectField
          control={control}
          name="language"
          label={t('settings.company.language')}
          options={LANGUAGE_OPTIONS}
        />
        <FormTextField
          control={control}
          name="legalFooter"
          label={t('settings.company.legalFooter')}
          placeholder={t('common.optional')}
          hint={t(`settings.company.legalFooterHint.${company.country}`)}
        />
      </FieldSection>
      <TitledSection icon="page-layout-header" title={t('settings.layout.title')}>
        {INVOICE_LAYOUTS.map(layout => (
          <ChoiceRow
            key={layout}
            role="radio"
            label={t(`settings.layout.${layout}.name`)}
            hint={t(`settings.layout.${layout}.description`)}
            isChecked={layoutField.value === layout}
            onPress={() => layoutField.onChange(layout)}
          />
        ))}
        <ActionRow
          icon="file-eye-outline"
          label={t('settings.layout.viewSample')}
          onPress={() => navigation.navigate('SampleInvoice', { layout: layoutField.value })}
        />
      </TitledSection>
    </>
  );
}
