import { i18n } from '../../i18n';
import type { DownloadRequest, Invoice } from '../../services/api';

export function buildInvoicePdfRequest(invoice: Invoice): DownloadRequest {
  return {
    path: `/invoices/${invoice.id}/pdf`,
    fileName: `${invoice.number ?? i18n.t('invoices.draftTitle')}.pdf`,
  };
}
