import type { InvoiceLayout } from '../../services/api';

export const INVOICE_LAYOUTS: InvoiceLayout[] = ['windowCleaning', 'cleaningCompany'];
