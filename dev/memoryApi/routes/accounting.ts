import type { AccountingSummary, LedgerCodes } from '../../../src/services/api';
import type { Routes } from '../routing';

const LEDGER_CODES: LedgerCodes = {
  receivables: '1300',
  revenue: '8000',
  revenueReverseCharge: '8010',
  vatPayable: '1500',
  bank: '1100',
  cash: '1000',
  card: '1200',
  gAccount: '1110',
  withholding: '1390',
  creditBalance: '2000',
};

export const accountingRoutes: Routes = {
  'GET /accounting/summary': (_request, { accountingSummary }): AccountingSummary =>
    accountingSummary,
  'GET /accounting/journal': () => new Response('', { headers: { 'Content-Type': 'text/csv' } }),
  'GET /accounting/archive': () =>
    new Response('', { headers: { 'Content-Type': 'application/zip' } }),
  'GET /accounting/ledger-codes': (): LedgerCodes => LEDGER_CODES,
  'PUT /accounting/ledger-codes': ({ body }) => body,
};
