import { useCallback, useState } from 'react';
import { api, type Invoice, type ListInvoicesApiArg } from '../../../services/api';
import { useAction, useAndroidBack } from '../../../shared/hooks';

/** The most invoices that the server marks paid or reminds in one request. */
const MAX_SELECTION_COUNT = 1000;

export interface InvoiceSelection {
  /** Null while the list is not in selection mode. */
  invoices: Invoice[] | null;
  startSelection(): void;
  toggleInvoice(invoice: Invoice): void;
  /** Selects every unpaid invoice that matches filter, also on pages that are not loaded. */
  selectAll(filter: ListInvoicesApiArg): void;
  endSelection(): void;
}

export function useInvoiceSelection(): InvoiceSelection {
  const runAction = useAction();
  const [invoices, setInvoices] = useState<Invoice[] | null>(null);
  const [listInvoices] = api.endpoints.listInvoices.useLazyQuery();
  const endSelection = useCallback(() => setInvoices(null), []);
  useAndroidBack(invoices !== null, endSelection);

  return {
    invoices,
    startSelection: () => setInvoices([]),
    toggleInvoice(invoice) {
      const current = invoices ?? [];
      const others = current.filter(({ id }) => id !== invoice.id);
      setInvoices(others.length < current.length ? others : [...current, invoice]);
    },
    selectAll: filter =>
      runAction(async () => {
        const { items } = await listInvoices({
          ...filter,
          unpaid: true,
          limit: MAX_SELECTION_COUNT,
        }).unwrap();
        setInvoices(items);
      }),
    endSelection,
  };
}
