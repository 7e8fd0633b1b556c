import type { Invoice } from '../../../src/services/api';

/** An issued, unpaid invoice of € 48.40. */
export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    id: 'invoice-1',
    number: 'F0001',
    relationId: 'relation-1',
    relationName: 'Fam. Mulder',
    relationEmail: 'mulder@example.com',
    customerRelationId: 'relation-1',
    date: '2027-01-08',
    dueDate: '2027-01-22',
    status: 'sent',
    vatMode: 'normal',
    gAccountPercent: null,
    reference: null,
    netCents: 4000,
    vatCents: 840,
    gAccountCents: 0,
    totalCents: 4840,
    paidCents: 0,
    outstandingCents: 4840,
    creditedInvoiceId: null,
    creditedInvoiceNumber: null,
    creditInvoiceId: null,
    creditInvoiceNumber: null,
    pdfKey: 'F0001.pdf',
    sentAt: null,
    deliveryStatus: null,
    deliveryError: null,
    lastPaymentDate: null,
    lastReminderDate: null,
    lines: [],
    ...overrides,
  };
}
