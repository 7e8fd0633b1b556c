import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteInvoiceMutation,
  useDownloadFileQuery,
  useGetInvoiceQuery,
  useSendInvoiceMutation,
  type Invoice,
} from '../../../services/api';
import { useDevice } from '../../../services/device';
import {
  ConfirmDialog,
  FormFooter,
  IconButton,
  PdfPreview,
  PlaceholderScreen,
  Screen,
  ScreenHeader,
  SendButton,
  useSnackbar,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatCents } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';

export function InvoiceDetailScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetInvoiceQuery(route.params);
  if (!query.currentData) {
    return <PlaceholderScreen title={t('invoices.invoice')} query={query} />;
  }
  return <InvoiceDetail invoice={query.currentData} onDone={navigation.goBack} />;
}

function InvoiceDetail({ invoice, onDone }: { invoice: Invoice; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { files } = useDevice();
  const runAction = useAction();
  const showSnackbar = useSnackbar();
  const invoiceId = invoice.id;
  const title = invoice.number ?? t('common.status.draft');
  const pdfQuery = useDownloadFileQuery({
    path: `/invoices/${invoiceId}/pdf`,
    fileName: `${title}.pdf`,
  });
  const pdf = pdfQuery.currentData;
  const [sendInvoice, { isLoading }] = useSendInvoiceMutation();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function sendEmail(): Promise<void> {
    await sendInvoice({ invoiceId, sendInvoiceInput: {} }).unwrap();
    showSnackbar({ text: t('invoices.sentTo', { email: invoice.relationEmail }) });
    onDone();
  }

  async function deleteDraft(): Promise<void> {
    setIsConfirmingDelete(false);
    await deleteInvoice({ invoiceId }).unwrap();
    onDone();
  }

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={joinDetails(title, formatCents(invoice.totalCents))}
        subtitle={invoice.relationName}
        actions={
          invoice.status === 'draft' ? (
            <IconButton
              icon="trash-can-outline"
              label={t('invoices.deleteDraft')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          ) : (
            pdf && (
              <IconButton
                icon="share-variant-outline"
                label={t('invoices.share')}
                onPress={() => runAction(() => files.shareFile(pdf))}
              />
            )
          )
        }
      />
      <PdfPreview query={pdfQuery} label={t('invoices.invoice')} />
      <FormFooter>
        <SendButton
          icon="email-outline"
          label={t('invoices.send')}
          isLoading={isLoading}
          onPress={() => runAction(sendEmail)}
          stretch
        />
      </FormFooter>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={t('invoices.deleteDraft')}
        message={t('invoices.deleteDraftMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => runAction(deleteDraft)}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
