import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransferInvoiceBalanceMutation, type Invoice } from '../../../../services/api';
import {
  BottomSheet,
  Card,
  ChoiceRow,
  EmptyState,
  QueryView,
  SendButton,
  useSnackbar,
} from '../../../../shared/components';
import { FailureBanner } from '../../../../shared/forms';
import { formatDate } from '../../../../shared/utils/dates';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { useUnpaidInvoicesQuery } from '../../hooks/useUnpaidInvoicesQuery';
import { describeOpenInvoice } from '../../invoiceText';

/** Moves an invoice's credit balance to an unpaid invoice of the same recipient. */
export function TransferSheet({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const query = useUnpaidInvoicesQuery(invoice.relationId);
  const targets =
    query.currentData?.items.filter(({ relationId }) => relationId === invoice.relationId) ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const targetInvoiceId = chosenId ?? targets[0]?.id;
  const [transferBalance, { isLoading, error }] = useTransferInvoiceBalanceMutation();

  async function submitTransfer(): Promise<void> {
    const { data: payment } = await transferBalance({
      invoiceId: invoice.id,
      balanceTransferInput: { targetInvoiceId },
    });
    if (payment) {
      showSnackbar({
        text: t('invoices.payment.transferred', {
          amount: formatCents(payment.amountCents),
          number: payment.invoiceNumber,
        }),
      });
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('invoices.payment.transfer')}
      subtitle={joinDetails(t('invoices.creditBalance'), formatCents(-invoice.outstandingCents))}
      onClose={onClose}
    >
      <QueryView query={query}>
        {() =>
          targets.length === 0 ? (
            <EmptyState
              icon="check-all"
              title={t('invoices.payment.noTargetTitle')}
              message={t('invoices.payment.noTargetMessage')}
            />
          ) : (
            <>
              <Card>
                {targets.map(target => (
                  <ChoiceRow
                    key={target.id}
                    role="radio"
                    label={describeOpenInvoice(target)}
                    hint={formatDate(target.date, 'dayMonthYear')}
                    isChecked={target.id === targetInvoiceId}
                    onPress={() => setChosenId(target.id)}
                  />
                ))}
              </Card>
              <FailureBanner error={error} />
              <SendButton
                label={t('invoices.payment.transferSubmit')}
                isLoading={isLoading}
                onPress={submitTransfer}
              />
            </>
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
