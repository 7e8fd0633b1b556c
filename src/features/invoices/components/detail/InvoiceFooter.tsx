import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../../services/sync';
import { Button, FormFooter, SendButton } from '../../../../shared/components';
import type { InvoiceActionProps } from './InvoiceDialogs';

/** The next step for an invoice, if it has one. */
export function InvoiceFooter({ invoice, onOpenDialog }: InvoiceActionProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const openSendScreen = () => navigation.navigate('InvoiceSend', { invoiceId: invoice.id });

  if (invoice.outstandingCents > 0) {
    return (
      <FormFooter>
        {isOnline && invoice.status === 'overdue' && (
          <Button
            variant="secondary"
            label={t('invoices.reminder.short')}
            onPress={() => onOpenDialog('remind')}
          />
        )}
        <SendButton
          variant="success"
          label={t('invoices.payment.markPaid')}
          onPress={() => onOpenDialog('markPaid')}
          stretch
        />
      </FormFooter>
    );
  }
  if (invoice.outstandingCents < 0) {
    return (
      <FormFooter>
        {isOnline && (
          <Button
            variant="secondary"
            label={t('invoices.payment.transferShort')}
            onPress={() => onOpenDialog('transfer')}
          />
        )}
        <SendButton
          label={t('invoices.payment.refund.title')}
          onPress={() => onOpenDialog('refund')}
          stretch
        />
      </FormFooter>
    );
  }
  const isUnsentCredit = invoice.creditedInvoiceId !== null && invoice.sentAt === null;
  if (invoice.status === 'draft' || isUnsentCredit) {
    return (
      <FormFooter>
        <SendButton label={t('invoices.previewAndSend')} onPress={openSendScreen} stretch />
      </FormFooter>
    );
  }
  return null;
}
