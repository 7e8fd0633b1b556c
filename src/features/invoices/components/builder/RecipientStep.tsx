import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateInvoiceMutation, type Invoice } from '../../../../services/api';
import {
  Button,
  Card,
  Column,
  FormFooter,
  ScrollContent,
  SendButton,
  TextField,
} from '../../../../shared/components';
import { useAction } from '../../../../shared/hooks';
import type { InvoiceBuilder } from '../../hooks/useInvoiceBuilder';
import { MissingDetails } from '../MissingDetails';
import { TotalBar, TotalRow } from '../TotalBar';
import { RecipientSection } from './RecipientSection';
import { TotalsFailure } from './TotalsFailure';
import { VatSection } from './VatSection';

const MAX_REFERENCE_LENGTH = 100;

interface Props {
  builder: InvoiceBuilder;
  onBack(): void;
  onCreated(draft: Invoice): void;
}

export function RecipientStep({ builder, onBack, onCreated }: Props): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const [createInvoice, { isLoading }] = useCreateInvoiceMutation();
  const { choices, totals, totalsFailure } = builder;
  const missingFields = totals?.missingFields ?? [];
  const isBlocked = !totals || missingFields.length > 0;
  const [isDraftRequested, setIsDraftRequested] = useState(false);

  async function createDraft(): Promise<void> {
    onCreated(
      await createInvoice({
        invoiceInput: { ...builder.input, reference: choices.reference },
      }).unwrap(),
    );
  }

  const handleDraftRequest = useEffectEvent(() => {
    setIsDraftRequested(false);
    if (!isBlocked) {
      runAction(createDraft);
    }
  });

  // Any live update reloads the totals, so a tap waits for them instead of meeting a disabled button.
  useEffect(() => {
    if (isDraftRequested && !builder.isCalculating) {
      handleDraftRequest();
    }
  }, [isDraftRequested, builder.isCalculating]);

  return (
    <>
      <ScrollContent>
        <RecipientSection builder={builder} />
        <VatSection builder={builder} />
        <TextField
          label={t('invoices.reference')}
          hint={t('invoices.builder.referenceHint')}
          maxLength={MAX_REFERENCE_LENGTH}
          value={choices.reference}
          onChange={reference => builder.updateChoices({ reference })}
        />
        {totals && (
          <Card>
            <Column padding="md">
              <TotalBar totals={totals} omitsTotal={!isBlocked} />
            </Column>
          </Card>
        )}
      </ScrollContent>
      <FormFooter
        summary={
          <>
            {totalsFailure && <TotalsFailure builder={builder} />}
            <MissingDetails fields={missingFields} relationId={builder.recipientId} />
            {!isBlocked && <TotalRow label={t('invoices.total')} cents={totals.totalCents} />}
          </>
        }
      >
        <Button variant="secondary" label={t('common.back')} onPress={onBack} />
        <SendButton
          label={t('invoices.builder.preview')}
          disabled={isBlocked}
          isLoading={isLoading || isDraftRequested}
          onPress={() => setIsDraftRequested(true)}
          stretch
        />
      </FormFooter>
    </>
  );
}
