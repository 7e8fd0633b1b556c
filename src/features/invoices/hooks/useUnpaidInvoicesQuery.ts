import { useListInvoicesQuery, type InvoiceList } from '../../../services/api';
import type { QueryResult } from '../../../shared/components';

const MAX_INVOICE_COUNT = 200;

/** The unpaid invoices that a payment of a relation can be recorded on, newest first. */
export function useUnpaidInvoicesQuery(relationId: string): QueryResult<InvoiceList> {
  return useListInvoicesQuery({ relationId, unpaid: true, limit: MAX_INVOICE_COUNT });
}
