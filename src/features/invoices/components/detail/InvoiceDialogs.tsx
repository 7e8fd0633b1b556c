import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteInvoiceMutation, type Invoice } from '../../../../services/api';
import { ConfirmDialog } from '../../../../shared/components';
import { useAction } from '../../../../shared/hooks';
import { MarkPaidSheet } from '../payments/MarkPaidSheet';
import { PaymentSheet } from '../payments/PaymentSheet';
import { ReminderSheet } from '../payments/ReminderSheet';
import { TransferSheet } from '../payments/TransferSheet';
import { CreditSheet } from './CreditSheet';

export type InvoiceDialog =
  'markPaid' | 'payment' | 'refund' | 'transfer' | 'remind' | 'credit' | 'deleteDraft';

export interface InvoiceActionProps {
  invoice: Invoice;
  onOpenDialog(dialog: InvoiceDialog): void;
}

interface Props {
  invoice: Invoice;
  onClose(): void;
}

export function InvoiceDialogs({
  invoice,
  dialog,
  onClose,
}: Props & { dialog: InvoiceDialog }): ReactElement {
  switch (dialog) {
    case 'markPaid':
      return <MarkPaidSheet invoices={[invoice]} onSaved={onClose} onClose={onClose} />;
    case 'payment':
    case 'refund':
      return <PaymentSheet kind={dialog} invoices={[invoice]} onClose={onClose} />;
    case 'transfer':
      return <TransferSheet invoice={invoice} onClose={onClose} />;
    case 'remind':
      return <ReminderSheet invoices={[invoice]} onSent={onClose} onClose={onClose} />;
    case 'credit':
      return <CreditSheet invoice={invoice} onClose={onClose} />;
    case 'deleteDraft':
      return <DeleteDraftDialog invoice={invoice} onClose={onClose} />;
  }
}

function DeleteDraftDialog({ invoice, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const [deleteInvoice] = useDeleteInvoiceMutation();

  async function deleteDraft(): Promise<void> {
    onClose();
    await deleteInvoice({ invoiceId: invoice.id }).unwrap();
    navigation.goBack();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('invoices.deleteDraft')}
      message={t('invoices.deleteDraftMessage')}
      confirmLabel={t('common.delete')}
      requiresConnection
      onConfirm={() => runAction(deleteDraft)}
      onCancel={onClose}
    />
  );
}
