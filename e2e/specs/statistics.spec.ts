import type { Invoice } from '../../src/services/api';
import { expect, test, TODAY } from '../support/fixtures';

test.beforeEach(async ({ app, company }) => {
  const invoiced = await company.createCustomer({ name: 'Hotel Zeezicht' }, { amountCents: 20000 });
  const assignment = await company.createDoneAssignment(invoiced, TODAY);
  const draft = await company.sendRequest<Invoice>('POST', '/invoices', {
    assignmentIds: [assignment.id],
  });
  await company.sendRequest('POST', `/invoices/${draft.id}/issue`, {});
  const planned = await company.createCustomer({ name: 'Fam. Smit' }, { amountCents: 30000 });
  await company.createSeries(planned, { startDate: '2027-01-20' });
  await app.signIn(company.admin);
  await app.openTab('More');
  await app.pressButton(/Statistics/);
});

test('acceptance 12: a month shows € 200 realized and € 300 expected', async ({ app }) => {
  await expect(app.getText(/^Realized\s*€\s200$/)).toBeVisible();
  await expect(app.getText(/^Expected\s*€\s300$/)).toBeVisible();
});

test('a column opens its day', async ({ app }) => {
  await app.pressButton(/^Wed 20 Jan: realized €\s0.00, expected €\s300.00/);
  await app.pressButton('View this day');

  await expect(app.getText('Wed 20 Jan 2027')).toBeVisible();
  await expect(app.getText(/^Realized\s*€\s0$/)).toBeVisible();
});

test('a relation’s row limits the figures to it', async ({ app }) => {
  await app.pressButton(/^Hotel Zeezicht: realized/);

  await expect(app.getText(/^Expected\s*€\s0$/)).toBeVisible();
});
