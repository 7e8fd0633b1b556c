import type {
  Invoice,
  InvoiceEmail,
  InvoiceList,
  InvoiceSummary,
  PaymentList,
} from '../../../src/services/api';
import { sumItems } from '../../../src/shared/utils/collections';
import { buildList, findById, type Routes } from '../routing';

export const invoiceRoutes: Routes = {
  'GET /invoices': (_request, { invoices }): InvoiceList => buildList(invoices),
  'GET /invoices/:id': ({ id }, { invoices }): Invoice => findById(invoices, id),
  'GET /invoices/:id/pdf': (): Response =>
    new Response('%PDF-1.4', { headers: { 'Content-Type': 'application/pdf' } }),
  'GET /invoices/:id/email': (): InvoiceEmail => ({
    subject: 'Invoice {number}',
    message: 'Please find our invoice attached.',
    requiresEInvoice: false,
  }),
  'POST /invoices/:id/send': ({ id }, { invoices }): Invoice =>
    Object.assign(findById(invoices, id), { deliveryStatus: 'sent' }),
  'POST /invoices/:id/retry-delivery': ({ id }, { invoices }): Invoice =>
    Object.assign(findById(invoices, id), { deliveryStatus: 'sent', deliveryError: null }),
  'GET /invoice-summary': (_request, { invoices }): InvoiceSummary => {
    const overdueInvoices = invoices.filter(({ status }) => status === 'overdue');
    return {
      outstandingCents: sumItems(invoices, invoice => invoice.outstandingCents),
      creditCents: sumItems(invoices, invoice => Math.max(-invoice.outstandingCents, 0)),
      overdueCents: sumItems(overdueInvoices, invoice => invoice.outstandingCents),
      overdueCount: overdueInvoices.length,
      uninvoicedMonths: [],
      latestBatchId: null,
    };
  },
  'GET /payments': (): PaymentList => buildList([]),
};
