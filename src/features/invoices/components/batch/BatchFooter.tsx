import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateInvoiceBatchMutation, type InvoiceProposal } from '../../../../services/api';
import { ConfirmDialog, FormFooter, SendButton } from '../../../../shared/components';
import { useAction } from '../../../../shared/hooks';
import { sumItems } from '../../../../shared/utils/collections';
import { TotalRow } from '../TotalBar';

interface Props {
  proposals: InvoiceProposal[];
  onStarted(batchId: string): void;
}

/** The total of the selected proposals, and the confirmation that issues and sends them. */
export function BatchFooter({ proposals, onStarted }: Props): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const [createBatch, { isLoading }] = useCreateInvoiceBatchMutation();
  const emailCount = proposals.filter(proposal => proposal.hasEmail).length;
  const printCount = proposals.length - emailCount;

  async function startBatch(): Promise<void> {
    setIsConfirming(false);
    const assignmentIds = proposals.flatMap(proposal => proposal.assignmentIds);
    onStarted((await createBatch({ invoiceBatchInput: { assignmentIds } }).unwrap()).id);
  }

  return (
    <>
      <FormFooter
        summary={
          <TotalRow
            label={t('invoices.batch.total')}
            cents={sumItems(proposals, proposal => proposal.totalCents)}
          />
        }
      >
        <SendButton
          label={t('invoices.batch.submit', { count: proposals.length })}
          disabled={proposals.length === 0}
          isLoading={isLoading}
          onPress={() => setIsConfirming(true)}
          stretch
        />
      </FormFooter>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('invoices.batch.confirmTitle', { count: proposals.length })}
        message={[
          emailCount > 0 && t('invoices.batch.confirmEmail', { count: emailCount }),
          printCount > 0 && t('invoices.batch.confirmPrint', { count: printCount }),
          t('invoices.batch.confirmFinal'),
        ]
          .filter(Boolean)
          .join(' ')}
        confirmLabel={t('invoices.batch.confirm')}
        confirmVariant="primary"
        requiresConnection
        onConfirm={() => runAction(startBatch)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
