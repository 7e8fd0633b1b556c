import { i18n } from '../../../i18n';
import {
  useLazyDownloadFileQuery,
  type DownloadRequest,
  type Invoice,
} from '../../../services/api';
import { useDevice } from '../../../services/device';
import { useAction } from '../../../shared/hooks';

export function buildInvoicePdfRequest(invoice: Invoice): DownloadRequest {
  return {
    path: `/invoices/${invoice.id}/pdf`,
    fileName: `${invoice.number ?? i18n.t('invoices.draftTitle')}.pdf`,
  };
}

/** Returns a function that downloads a PDF and offers it to other apps, and whether it is downloading. */
export function useSharePdf(): [(request: DownloadRequest) => Promise<void>, boolean] {
  const { files } = useDevice();
  const runAction = useAction();
  const [downloadFile, { isFetching }] = useLazyDownloadFileQuery();
  return [
    request => runAction(async () => files.shareFile(await downloadFile(request).unwrap())),
    isFetching,
  ];
}
