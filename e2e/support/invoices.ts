import { execFileSync } from 'node:child_process';
import type { Invoice } from '../../src/services/api';
import type { Customer, TestCompany } from './TestCompany';

/** Issues an invoice for one new done assignment on workDate. */
export async function issueInvoice(
  company: TestCompany,
  customer: Customer,
  workDate: string,
): Promise<Invoice> {
  const assignment = await company.createDoneAssignment(customer, workDate);
  const draft = await company.sendRequest<Invoice>('POST', '/invoices', {
    assignmentIds: [assignment.id],
  });
  return company.sendRequest('POST', `/invoices/${draft.id}/issue`);
}

export function extractPdfText(pdf: Buffer): string {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
}
