import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../../../shared/components';
import { useFileExport } from '../../../../shared/hooks';
import { buildInvoicePdfRequest } from '../../invoicePdfRequest';
import { getInvoiceTitle } from '../../invoiceText';
import type { InvoiceActionProps } from './InvoiceDialogs';

/** The header's menu, with the actions that the invoice's status allows. */
export function InvoiceMenu({ invoice, onOpenDialog }: InvoiceActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exportFile } = useFileExport();
  const [isOpen, setIsOpen] = useState(false);
  const isDraft = invoice.status === 'draft';
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={getInvoiceTitle(invoice)}
        subtitle={invoice.relationName}
        onClose={() => setIsOpen(false)}
        actions={[
          !isDraft && {
            icon: 'share-variant-outline',
            label: t('invoices.share'),
            onPress: () => exportFile(buildInvoicePdfRequest(invoice)),
          },
          !isDraft && {
            icon: 'file-code-outline',
            label: t('accounting.ubl.export'),
            onPress: () =>
              exportFile({
                path: `/invoices/${invoice.id}/ubl`,
                fileName: `${invoice.number}.xml`,
              }),
          },
          !isDraft && {
            icon: 'email-outline',
            label: t(invoice.sentAt ? 'invoices.resend' : 'invoices.send.submit'),
            onPress: () => navigation.navigate('InvoiceSend', { invoiceId: invoice.id }),
          },
          !isDraft &&
            !invoice.creditedInvoiceId && {
              icon: 'cash-plus',
              label: t('invoices.payment.payment.title'),
              onPress: () => onOpenDialog('payment'),
            },
          {
            icon: 'account-outline',
            label: t('invoices.openRelation'),
            onPress: () =>
              navigation.navigate('RelationDetail', { relationId: invoice.relationId }),
          },
          !isDraft &&
            invoice.status !== 'credited' && {
              icon: 'file-undo-outline',
              label: t('invoices.credit.action'),
              isDestructive: true,
              onPress: () => onOpenDialog('credit'),
            },
          isDraft && {
            icon: 'trash-can-outline',
            label: t('invoices.deleteDraft'),
            isDestructive: true,
            onPress: () => onOpenDialog('deleteDraft'),
          },
        ]}
      />
    </>
  );
}
