import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LANGUAGES } from '../../../i18n';
import { useUpdateCompanyMutation, type Company, type CompanyPatch } from '../../../services/api';
import {
  optionalText,
  requiredInteger,
  requiredText,
  useApiForm,
  type ApiForm,
} from '../../../shared/forms';
import { INVOICE_LAYOUTS } from '../invoiceLayouts';
import { useCloseWithMessage } from './useCloseWithMessage';

const text = z.string().trim();

const schema = z.object({
  name: requiredText,
  street: text,
  postcode: text,
  city: text,
  phone: optionalText,
  replyToEmail: optionalText,
  vatNumber: text,
  cocNumber: text,
  iban: text,
  gAccountIban: optionalText,
  invoicePrefix: text,
  nextInvoiceNo: requiredInteger,
  paymentTermDays: requiredInteger,
  legalFooter: optionalText,
  language: z.enum(LANGUAGES),
  layout: z.enum(INVOICE_LAYOUTS),
});

export type CompanyForm = ApiForm<z.input<typeof schema>, z.output<typeof schema>>;

export function useCompanyForm(company: Company): CompanyForm {
  const { t } = useTranslation();
  const closeWithMessage = useCloseWithMessage();
  const [updateCompany] = useUpdateCompanyMutation();
  const [initialCompany] = useState(company);

  return useApiForm({
    schema,
    defaultValues: {
      ...initialCompany,
      phone: initialCompany.phone ?? '',
      replyToEmail: initialCompany.replyToEmail ?? '',
      gAccountIban: initialCompany.gAccountIban ?? '',
      legalFooter: initialCompany.legalFooter ?? '',
      nextInvoiceNo: String(initialCompany.nextInvoiceNo),
      paymentTermDays: String(initialCompany.paymentTermDays),
    },
    save: values => updateCompany({ companyPatch: pickChanges(values, initialCompany) }).unwrap(),
    onSaved: () => closeWithMessage(t('common.saved')),
  });
}

/** An untouched field must stay out of the patch: nextInvoiceNo rises while the form is open. */
function pickChanges(values: CompanyPatch, company: Company): CompanyPatch {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== company[name as keyof Company]),
  );
}
