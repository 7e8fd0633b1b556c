// The loading, error, offline and empty states of screens that users reach with their data cached.
import type { CategoryList, InvoiceBatch, Relation } from '../../src/services/api';
import { getToday } from '../../src/shared/utils/dates';
import type { AppPage } from '../support/AppPage';
import { issueInvoice } from '../support/invoices';
import { captureScreen, captureStates, test } from '../support/screenshots';

/** The screen's name, its address under /app/, and the API path that fills it. */
type ScreenAddress = [name: string, address: string, apiPath: RegExp];

async function captureAddresses(app: AppPage, screens: ScreenAddress[]): Promise<void> {
  for (const [name, address, apiPath] of screens) {
    await captureStates(app, `states-${name}`, apiPath, () => openAddress(app, address));
  }
}

async function openAddress({ page }: AppPage, address: string): Promise<void> {
  await page.goto(`/app/${address}`);
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
}

test.beforeEach(async ({ app, company, page }) => {
  // The script also runs in the PDF viewer's frame, which has no storage.
  await page.addInitScript(() => localStorage?.removeItem('persist:api'));
  await app.signIn(company.admin);
});

test('states of a relation’s tabs', async ({ app, company }) => {
  const { relation } = await company.createCustomer();
  const address = `relations/${relation.id}`;
  await captureAddresses(app, [
    ['relation-objects', `${address}/objects`, /^\/objects$/],
    ['relation-contact', `${address}/contact`, /^\/relations\/[\da-f-]{36}$/],
    ['relation-invoices', `${address}/invoices`, /^\/invoices$/],
    ['relation-payments', `${address}/payments`, /^\/payments$/],
  ]);
});

test('states of the relation screens', async ({ app, company }) => {
  const { relation, object, order } = await company.createCustomer();
  const client = await company.sendRequest<Relation>('POST', '/relations', {
    kind: 'client',
    name: 'Beheer IJsselstad',
    street: 'Stationsweg 1',
    postcode: '8011 CZ',
    city: 'Zwolle',
  });
  await captureAddresses(app, [
    ['relation-editor', `relations/edit?relationId=${relation.id}`, /^\/relations\/[\da-f-]{36}$/],
    ['object-editor', `relations/${relation.id}/object?objectId=${object.id}`, /^\/objects\//],
    ['order-editor', `objects/${object.id}/order?orderId=${order.id}`, /^\/orders\//],
    ['object-history', `objects/${object.id}/visits`, /^\/objects\/.+\/visits$/],
    ['client-customers', `relations/${client.id}/customers`, /^\/relations$/],
    ['import', 'import', /^\/imports$/],
  ]);
});

test('states of the invoice screens', async ({ app, company }) => {
  const customer = await company.createCustomer();
  const invoice = await issueInvoice(company, customer, getToday());
  await openAddress(app, 'invoices/batch');
  await captureScreen(app, 'invoice-batch-empty');
  await openAddress(app, 'invoices/new');
  await captureScreen(app, 'invoice-builder-empty');

  const assignment = await company.createDoneAssignment(customer, getToday());
  const batch = await company.sendRequest<InvoiceBatch>('POST', '/invoice-batches', {
    assignmentIds: [assignment.id],
  });
  await captureAddresses(app, [
    ['invoice-pdf', `invoices/${invoice.id}/pdf`, /^\/invoices\/.+\/pdf$/],
    ['invoice-send', `invoices/${invoice.id}/send`, /^\/invoices\/.+\/email$/],
    ['invoice-batch-result', `invoices/batch/${batch.id}`, /^\/invoice-batches\//],
    ['reminder-template', 'invoices/reminder-text', /^\/[^/]*reminder-template$/],
  ]);
});

test('states of the settings screens', async ({ app, company }) => {
  const { items: categories } = await company.sendRequest<CategoryList>('GET', '/categories');
  await captureAddresses(app, [
    ['company', 'company', /^\/company$/],
    ['employees', 'employees', /^\/users$/],
    ['categories', 'categories', /^\/categories$/],
    ['category-editor', `categories/edit?categoryId=${categories[0].id}`, /^\/categories$/],
    ['profile', 'profile', /^\/me$/],
    ['ledger-codes', 'accounting/ledger-codes', /^\/accounting\/ledger-codes$/],
  ]);

  for (const { id } of categories) {
    await company.sendRequest('DELETE', `/categories/${id}`);
  }
  await openAddress(app, 'categories');
  await captureScreen(app, 'categories-empty');
});
