import { buildInvoice } from '../../../dev/memoryApi/builders/invoices';
import { i18n } from '../../i18n';
import type { Invoice } from '../../services/api';
import { describeInvoiceState, describePaymentMethod } from './invoiceText';

beforeAll(() => i18n.changeLanguage('en'));

test.each<[Partial<Invoice>, string]>([
  [{ status: 'draft' }, 'Not sent yet'],
  [{ status: 'sent' }, 'due 22 Jan'],
  [
    { status: 'overdue', paidCents: 840, outstandingCents: 4000 },
    '10 days late · €\u00a040.00 unpaid',
  ],
  [{ status: 'paid', outstandingCents: 0, lastPaymentDate: '2027-01-09' }, 'paid 9 Jan'],
  [{ status: 'paid', outstandingCents: -160 }, '€\u00a01.60 to refund'],
  [{ status: 'credited', outstandingCents: 0, creditInvoiceNumber: 'F0002' }, 'credited by F0002'],
])('the state of an invoice with %j reads "%s"', (overrides, expectedText) => {
  expect(describeInvoiceState(buildInvoice(overrides), '2027-02-01')).toBe(expectedText);
});

test('a payment method that the app does not know stays text', () => {
  expect(describePaymentMethod('constructor')).toBe('constructor');
});
