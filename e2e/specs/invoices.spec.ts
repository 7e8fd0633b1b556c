import { listMessages } from '../support/devServer';
import { expect, test, TODAY } from '../support/fixtures';

test('acceptance 6: three done assignments become one e-mailed invoice of € 145.20', async ({
  app,
  company,
}) => {
  const customer = await company.createCustomer();
  for (const date of ['2027-01-04', '2027-01-05', '2027-01-06']) {
    await company.createDoneAssignment(customer, date);
  }
  await app.signIn(company.admin);

  await app.openTab('Invoices');
  await app.pressButton('New invoice');
  await app.pressButton(/Fam. Mulder/);
  await expect(app.getText('€ 145.20')).toBeVisible();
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
