import { expect, test, TODAY } from '../support/fixtures';

test('a cleaner sees only their own work', async ({ app, company }) => {
  await company.createSeries(await company.createCustomer(), { startDate: TODAY });
  await company.createSeries(await company.createCustomer({ name: 'Fam. Smit' }), {
    startDate: TODAY,
    employeeId: company.admin.id,
  });

  await app.signIn(company.employee);

  await expect(app.getText('Fam. Mulder')).toBeVisible();
  await expect(app.getText('Fam. Smit')).toBeHidden();
});

test('a cleaner marks a visit done in one tap', async ({ app, company }) => {
  await company.createSeries(await company.createCustomer(), { startDate: TODAY });
  await app.signIn(company.employee);

  await app.pressButton('Done');

  await expect
    .poll(async () => (await company.listAssignments(TODAY, TODAY))[0].status)
    .toBe('done');
});
