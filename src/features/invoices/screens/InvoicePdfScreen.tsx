import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadFileQuery, useGetInvoiceQuery } from '../../../services/api';
import { useDevice } from '../../../services/device';
import {
  IconButton,
  PdfPreview,
  PlaceholderScreen,
  Screen,
  ScreenHeader,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { buildInvoicePdfRequest } from '../invoicePdfRequest';
import { getInvoiceTitle } from '../invoiceText';

export function InvoicePdfScreen({ route }: ScreenProps<'InvoicePdf'>): ReactElement {
  const { t } = useTranslation();
  const { files } = useDevice();
  const runAction = useAction();
  const query = useGetInvoiceQuery(route.params);
  const invoice = query.currentData;
  const pdfQuery = useDownloadFileQuery(invoice ? buildInvoicePdfRequest(invoice) : skipToken);
  const pdf = pdfQuery.currentData;
  if (!invoice) {
    return <PlaceholderScreen title={t('invoices.invoice')} query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={getInvoiceTitle(invoice)}
        subtitle={invoice.relationName}
        actions={
          pdf && (
            <IconButton
              icon="share-variant-outline"
              label={t('invoices.share')}
              onPress={() => runAction(() => files.shareFile(pdf))}
            />
          )
        }
      />
      <PdfPreview query={pdfQuery} label={getInvoiceTitle(invoice)} />
    </Screen>
  );
}
