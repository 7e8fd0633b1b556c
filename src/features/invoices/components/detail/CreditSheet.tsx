import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreditInvoiceMutation, type Invoice } from '../../../../services/api';
import {
  Banner,
  BottomSheet,
  Card,
  ChoiceRow,
  SendButton,
  useSnackbar,
} from '../../../../shared/components';
import { FailureBanner } from '../../../../shared/forms';
import { formatCents } from '../../../../shared/utils/money';

export function CreditSheet({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [rebill, setRebill] = useState(true);
  const [creditInvoice, { isLoading, error }] = useCreditInvoiceMutation();
  const hasWork = invoice.lines?.some(line => line.assignmentId !== null);

  async function submitCredit(): Promise<void> {
    const { data: credit } = await creditInvoice({
      invoiceId: invoice.id,
      creditInvoiceInput: { rebill },
    });
    if (credit) {
      showSnackbar({
        text: t('invoices.credit.done', { number: credit.number }),
        action: {
          label: t('invoices.builder.steps.send'),
          onPress: () => navigation.navigate('InvoiceSend', { invoiceId: credit.id }),
        },
      });
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('invoices.credit.title', { number: invoice.number })}
      subtitle={t('invoices.credit.explanation')}
      onClose={onClose}
    >
      {hasWork && (
        <Card>
          <ChoiceRow
            role="radio"
            label={t('invoices.credit.rebill')}
            hint={t('invoices.credit.rebillHint')}
            isChecked={rebill}
            onPress={() => setRebill(true)}
          />
          <ChoiceRow
            role="radio"
            label={t('invoices.credit.waive')}
            hint={t('invoices.credit.waiveHint')}
            isChecked={!rebill}
            onPress={() => setRebill(false)}
          />
        </Card>
      )}
      {invoice.paidCents > 0 && (
        <Banner
          tone="info"
          icon="information-outline"
          text={t('invoices.credit.paidNotice', { amount: formatCents(invoice.paidCents) })}
        />
      )}
      <FailureBanner error={error} />
      <SendButton
        variant="danger"
        label={t('invoices.credit.submit', { amount: formatCents(invoice.totalCents) })}
        isLoading={isLoading}
        onPress={submitCredit}
      />
    </BottomSheet>
  );
}
