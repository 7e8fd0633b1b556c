import type { Invoice, InvoiceList } from '../../../src/services/api';
import { buildList, findById, type Routes } from '../routing';

export const invoiceRoutes: Routes = {
  'GET /invoices': (_request, { invoices }): InvoiceList => buildList(invoices),
  'GET /invoices/:id': ({ id }, { invoices }): Invoice => findById(invoices, id),
};
