import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useGetLedgerCodesQuery,
  useSaveLedgerCodesMutation,
  type LedgerCodes,
} from '../../../services/api';
import {
  AppText,
  Column,
  PlaceholderScreen,
  TitledSection,
  useSnackbar,
} from '../../../shared/components';
import { FormScreen, FormTextField, requiredText, useApiForm } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';

const SECTIONS = [
  {
    name: 'sales',
    icon: 'file-document-outline',
    accounts: ['receivables', 'revenue', 'revenueReverseCharge', 'vatPayable'],
  },
  {
    name: 'payments',
    icon: 'bank-outline',
    accounts: ['bank', 'cash', 'card', 'gAccount', 'withholding', 'creditBalance'],
  },
] as const;

const schema = z.record(z.enum(SECTIONS.flatMap(section => section.accounts)), requiredText);

export function LedgerCodesScreen({ navigation }: ScreenProps<'LedgerCodes'>): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const query = useGetLedgerCodesQuery();
  if (!query.currentData) {
    return <PlaceholderScreen title={t('accounting.ledger.title')} query={query} />;
  }
  return (
    <LedgerCodesForm
      codes={query.currentData}
      onSaved={() => {
        showSnackbar({ text: t('common.saved') });
        navigation.goBack();
      }}
    />
  );
}

interface FormProps {
  codes: LedgerCodes;
  onSaved(): void;
}

function LedgerCodesForm({ codes, onSaved }: FormProps): ReactElement {
  const { t } = useTranslation();
  const [saveLedgerCodes] = useSaveLedgerCodesMutation();
  const form = useApiForm({
    schema,
    defaultValues: codes,
    save: ledgerCodes => saveLedgerCodes({ ledgerCodes }).unwrap(),
    onSaved,
  });

  return (
    <FormScreen
      title={t('accounting.ledger.title')}
      submitLabel={t('accounting.ledger.save')}
      form={form}
    >
      <AppText color="textSecondary">{t('accounting.ledger.introduction')}</AppText>
      {SECTIONS.map(({ name, icon, accounts }) => (
        <TitledSection key={name} icon={icon} title={t(`accounting.ledger.${name}`)}>
          <Column gap="md" padding="md">
            {accounts.map(account => (
              <FormTextField
                key={account}
                control={form.control}
                name={account}
                kind="code"
                label={t(`accounting.ledger.accounts.${account}`)}
              />
            ))}
          </Column>
        </TitledSection>
      ))}
    </FormScreen>
  );
}
