import type { Route } from '@playwright/test';
import type { InvoiceList } from '../../src/services/api';
import type { AppPage } from '../support/AppPage';
import { listMessages, setServerClock } from '../support/devServer';
import { expect, test, TODAY } from '../support/fixtures';
import { extractPdfText, issueInvoice } from '../support/invoices';
import type { TestCompany } from '../support/TestCompany';

async function openBuilder(app: AppPage, company: TestCompany): Promise<void> {
  await app.signIn(company.admin);
  await app.openTab('Invoices');
  await app.pressButton('New invoice');
  await app.pressButton(/Fam. Mulder/);
}

async function listInvoices(company: TestCompany): Promise<InvoiceList['items']> {
  return (await company.sendRequest<InvoiceList>('GET', '/invoices')).items;
}

test('acceptance 6: three done assignments become one e-mailed invoice of € 145.20', async ({
  app,
  company,
}) => {
  const customer = await company.createCustomer();
  for (const date of ['2027-01-04', '2027-01-05', '2027-01-06']) {
    await company.createDoneAssignment(customer, date);
  }
  await openBuilder(app, company);

  await expect(app.getText('€ 145.20')).toBeVisible();
  await app.pressButton('Next');
  await app.pressButton('Preview invoice');
  await app.pressButton('Send by e-mail');

  await expect(app.getControl('button', /F0001.*145\.20.*Sent/)).toBeVisible();
  await expect
    .poll(() => listMessages(customer.relation.email!))
    .toMatchObject([{ attachments: [{ fileName: 'F0001.pdf' }] }]);
  expect((await company.listAssignments('2027-01-04', TODAY)).map(({ status }) => status)).toEqual([
    'invoiced',
    'invoiced',
    'invoiced',
  ]);
});

test('acceptance 7: reverse charge without a VAT number blocks the invoice', async ({
  app,
  company,
}) => {
  await company.createDoneAssignment(
    await company.createCustomer({}, { vatMode: 'reverseCharge' }),
    TODAY,
  );
  await openBuilder(app, company);

  await app.pressButton('Next');

  await expect(app.getText('Reverse charge needs the recipient’s VAT number.')).toBeVisible();
  await expect(app.getControl('button', 'Preview invoice')).toBeDisabled();
});

test('acceptance 8: 30% of € 1,210 goes to the G-account, and the PDF shows both IBANs', async ({
  app,
  company,
}) => {
  const customer = await company.createCustomer({}, { amountCents: 100_000 });
  await company.createDoneAssignment(customer, TODAY);
  await openBuilder(app, company);

  await app.pressButton('Next');
  await app.chooseOption(/^G-account/);
  await app.fillFields({ 'Share to the G-account (%)': '30' });
  await app.pressButton('Preview invoice');
  await app.pressButton('Send by e-mail');

  await expect.poll(() => listMessages(customer.relation.email!)).toHaveLength(1);
  const [{ attachments }] = await listMessages(customer.relation.email!);
  const pdfText = extractPdfText(Buffer.from(attachments[0].content, 'base64'));
  expect(await listInvoices(company)).toMatchObject([{ gAccountCents: 36300 }]);
  expect(pdfText).toContain('NL91 ABNA 0417 1643 00');
  expect(pdfText).toContain('NL20 INGB 0001 2345 67');
});

test('the selection survives filling in a VAT number and going back from the preview', async ({
  app,
  company,
}) => {
  const customer = await company.createCustomer({}, { vatMode: 'reverseCharge' });
  await company.createDoneAssignment(customer, '2027-01-04');
  await company.createDoneAssignment(customer, '2027-01-05');
  await openBuilder(app, company);
  await app.getControl('checkbox', /4 Jan/).click();
  await app.pressButton('Next');

  await app.pressButton(/Fill in/);
  await app.fillFields({ 'VAT number': 'NL002455799B11' });
  await app.pressButton('Save');
  await app.pressButton('Preview invoice');
  await app.getControl('button', 'Send by e-mail').waitFor();
  await app.pressButton('Back');
  await app.pressButton('Preview invoice');
  await app.pressButton('Send by e-mail');

  await expect
    .poll(() => listInvoices(company))
    .toMatchObject([{ number: 'F0001', totalCents: 4000 }]);
});

test('a manual line alone is issued and shared without an e-mail address', async ({
  app,
  company,
}) => {
  await company.createCustomer({ email: null });
  await app.signIn(company.admin);
  await app.openTab('Invoices');
  await app.pressButton('New invoice');
  await app.pressButton('Search all relations');
  await app.pressButton(/Fam. Mulder/);

  await app.pressButton('Add a line');
  await app.fillFields({ Description: 'Gutter', Quantity: '0,35', 'Unit price': '13,50' });
  await app.pressButton('Save line');
  await app.pressButton('Next');
  await app.pressButton('Preview invoice');
  const download = app.page.waitForEvent('download');
  await app.pressButton('Issue and share');

  expect((await download).suggestedFilename()).toBe('F0001.pdf');
  await expect(app.getControl('button', /F0001.*5\.72.*Issued/)).toBeVisible();
});

test('all finished work is invoiced and sent in four taps', async ({ app, company }) => {
  const customer = await company.createCustomer();
  await company.createDoneAssignment(customer, TODAY);
  await company.createDoneAssignment(
    await company.createCustomer({ name: 'Fam. Smit', email: null }),
    TODAY,
  );
  await app.signIn(company.admin);

  await app.openTab('Invoices');
  await app.pressButton(/2 customers are ready to invoice/);
  await app.pressButton('Send 2 invoices');
  await app.pressButton('Issue and send');

  await expect(app.getControl('button', /Fam. Mulder.*F0001.*E-mailed/)).toBeVisible();
  await expect(app.getControl('button', /Fam. Smit.*F0002.*To print/)).toBeVisible();
  await expect.poll(() => listMessages(customer.relation.email!)).toHaveLength(1);
});

test('an invoice is marked paid in four taps', async ({ app, company }) => {
  await issueInvoice(company, await company.createCustomer(), TODAY);
  await app.signIn(company.admin);

  await app.openTab('Invoices');
  await app.pressButton(/F0001/);
  await app.pressButton('Mark paid');
  await app.pressButton(/^Record .*48\.40 as paid/);

  await expect(app.getText('Paid 8 Jan')).toBeVisible();
});

test('an overdue invoice shows the date of its reminder', async ({ app, company }) => {
  const customer = await company.createCustomer();
  await issueInvoice(company, customer, TODAY);
  await setServerClock('2027-03-01T09:00:00Z');
  await app.signIn(company.admin);
  await app.openTab('Invoices');

  await app.chooseOption('Overdue 1');
  await app.pressButton(/Send a reminder for 1 overdue invoice/);
  await app.pressButton('Remind');
  await app.pressButton('Send reminder');

  await expect(app.getControl('button', /F0001.*reminded 1 Mar/)).toBeVisible();
  await expect.poll(() => listMessages(customer.relation.email!)).toHaveLength(1);
});

test('a tap on Preview invoice waits for totals that are reloading', async ({ app, company }) => {
  const customer = await company.createCustomer();
  await company.createDoneAssignment(customer, '2027-01-05');
  await openBuilder(app, company);
  await app.pressButton('Next');
  await expect(app.getControl('button', 'Preview invoice')).toBeEnabled();
  const heldRequest = new Promise<Route>(resolve =>
    app.page.route(/preview/, resolve, { times: 1 }),
  );
  await company.createCustomer({ name: 'Fam. Nieuw' });
  const route = await heldRequest;

  await app.pressButton('Preview invoice');
  await route.continue();

  await expect(app.getControl('button', 'Send by e-mail')).toBeVisible();
});

test('a relation’s balance names the credit that it deducts', async ({ app, company }) => {
  const customer = await company.createCustomer();
  const overpaid = await issueInvoice(company, customer, '2027-01-04');
  await company.sendRequest('POST', '/payments', { invoiceId: overpaid.id, amountCents: 6840 });
  await issueInvoice(company, customer, '2027-01-05');
  await app.signIn(company.admin);

  await app.openTab('Relations');
  await app.pressButton(/Fam. Mulder/);

  await expect(app.getText('€ 48.40 unpaid less € 20.00 in credit')).toBeVisible();
});

test('an overpaying relation shows a credit balance', async ({ app, company }) => {
  const overpaid = await issueInvoice(company, await company.createCustomer(), TODAY);
  await company.sendRequest('POST', '/payments', { invoiceId: overpaid.id, amountCents: 6840 });
  await app.signIn(company.admin);

  await app.openTab('Relations');
  await app.pressButton(/Fam. Mulder/);

  await expect(app.getText(/^€\s20Credit balance$/)).toBeVisible();
});

test('the recipient step shows the total once', async ({ app, company }) => {
  await company.createDoneAssignment(await company.createCustomer(), TODAY);
  await openBuilder(app, company);

  await app.pressButton('Next');

  await expect(app.getControl('button', 'Preview invoice')).toBeEnabled();
  await expect(app.page.getByText('€ 48.40').filter({ visible: true })).toHaveCount(1);
});

test('an unpaid invoice of the paying client is not its customer’s credit', async ({
  app,
  company,
}) => {
  const client = await company.createCustomer({ kind: 'client', name: 'Beheer Oost' });
  const customer = await company.createCustomer({ parentClientId: client.relation.id });
  await issueInvoice(company, customer, TODAY);
  await app.signIn(company.admin);
  await app.openTab('Relations');

  await app.pressButton(/Fam. Mulder/);
  await app.openTab('Payments');

  // The button is enabled once the unpaid invoices have loaded.
  await expect(app.getControl('button', 'Record a payment')).toBeEnabled();
  await expect(app.getText(/^Outstanding€\s48\.40$/)).toBeVisible();
  await expect(app.page.getByText(/in credit/)).toHaveCount(0);
});
