import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VatMode } from '../../../../services/api';
import { ChoiceRow, Column, TextField, TitledSection } from '../../../../shared/components';
import { describeReason } from '../../../../shared/forms';
import type { InvoiceBuilder } from '../../hooks/useInvoiceBuilder';

const VAT_MODES: VatMode[] = ['normal', 'reverseCharge', 'gAccount'];

export function VatSection({ builder }: { builder: InvoiceBuilder }): ReactElement {
  const { t } = useTranslation();
  const { choices, totals, totalsFailure, updateChoices } = builder;
  const mode = choices.vatTerms?.mode ?? totals?.vatMode;
  const percentText = choices.vatTerms?.percentText ?? String(totals?.gAccountPercent ?? '');
  const percentError = totalsFailure?.fields.find(({ field }) => field === 'gAccountPercent');
  return (
    <TitledSection icon="percent-outline" title={t('invoices.vat')}>
      {VAT_MODES.map(option => (
        <ChoiceRow
          key={option}
          role="radio"
          label={t(`common.vatMode.${option}`)}
          hint={t(`invoices.builder.vatHints.${option}`)}
          isChecked={option === mode}
          onPress={() => updateChoices({ vatTerms: { mode: option, percentText } })}
        />
      ))}
      {mode && mode !== 'normal' && (
        <Column padding="md">
          <TextField
            label={t('invoices.builder.gAccountPercent')}
            hint={mode === 'reverseCharge' ? t('common.optional') : undefined}
            error={percentError && describeReason(percentError.reason)}
            kind="integer"
            maxLength={3}
            placeholder={String(totals?.gAccountPercent ?? '')}
            value={percentText}
            onChange={text =>
              updateChoices({ vatTerms: { mode, percentText: text.replace(/\D/g, '') } })
            }
          />
        </Column>
      )}
    </TitledSection>
  );
}
