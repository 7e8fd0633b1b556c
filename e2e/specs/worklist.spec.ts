import type { TokenPair } from '../../src/services/api';
import { requestJson } from '../support/devServer';
import { expect, test, TODAY } from '../support/fixtures';
import { blockApi, waitForStoredCache } from '../support/workList';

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

test('a cleaner reports a visit as not possible in two taps', async ({ app, company }) => {
  await company.createSeries(await company.createCustomer(), { startDate: TODAY });
  await app.signIn(company.employee);

  await app.pressButton('Not possible');
  await app.pressButton('Nobody home');

  await expect
    .poll(() => company.listAssignments(TODAY, TODAY))
    .toMatchObject([{ status: 'skipped', skipReason: 'Nobody home' }]);
});

test('acceptance 10: work marked done offline survives a restart and reaches the admin', async ({
  app,
  company,
  page,
}) => {
  await company.createSeries(await company.createCustomer(), { startDate: TODAY });
  await app.signIn(company.employee);
  await waitForStoredCache(page, 'Fam. Mulder');
  const restoreApi = await blockApi(page);

  await app.pressButton('Done');
  await expect(app.getText(/Done at 10:0\d · waiting to be sent/)).toBeVisible();
  await page.reload();
  await expect(app.getText(/Done at 10:0\d · waiting to be sent/)).toBeVisible();
  await expect(app.getText(/Offline · updated .* · 1 change is waiting/)).toBeVisible();
  await restoreApi();
  await expect(app.getText(/^Done at 10:0\d$/)).toBeVisible();

  await app.signOut();
  await app.signIn(company.admin);
  await expect(app.getControl('button', /Fam\. Mulder.*Done/)).toBeVisible();
});

test('the owner sees Done without refreshing', async ({ app, company, page }) => {
  await company.createSeries(await company.createCustomer(), { startDate: TODAY });
  const [assignment] = await company.listAssignments(TODAY, TODAY);
  const isSubscribed = page
    .waitForEvent('websocket', socket => socket.url().endsWith('/events'))
    .then(socket => socket.waitForEvent('framereceived'));
  await app.signIn(company.admin);
  await expect(app.getControl('button', /Fam\. Mulder.*Planned/)).toBeVisible();
  await isSubscribed;

  const { accessToken } = await requestJson<TokenPair>('POST', '/auth/login', company.employee);
  await requestJson('PATCH', `/assignments/${assignment.id}`, { status: 'done' }, accessToken);

  await expect(app.getControl('button', /Fam\. Mulder.*Done/)).toBeVisible();
});

test('work that was done after its deletion is flagged, and the owner can accept it', async ({
  app,
  company,
  context,
}) => {
  await company.createSeries(await company.createCustomer({ paysOnSite: true }), {
    startDate: TODAY,
  });
  const [assignment] = await company.listAssignments(TODAY, TODAY);
  await app.signIn(company.employee);
  await expect(app.getText(/48\.40/)).toBeVisible();
  await context.setOffline(true);
  await app.pressButton('Paid in cash');
  await company.sendRequest('DELETE', `/assignments/${assignment.id}`);
  await context.setOffline(false);
  await expect(app.getText(/The office has been told/)).toBeVisible();

  await app.signOut();
  await app.signIn(company.admin);
  await app.pressButton(/1 finished visit needs your review/);
  await app.pressButton('Accept work');

  await expect(app.getText('Nothing to review')).toBeVisible();
  expect(await company.listAssignments(TODAY, TODAY)).toMatchObject([
    { status: 'done', onSitePaymentMethod: 'cash' },
  ]);
});

test('the 08:00 reminder is scheduled with the count and opens the overdue list', async ({
  app,
  company,
  page,
}) => {
  await company.createSeries(await company.createCustomer(), { startDate: '2026-12-30' });
  await app.signIn(company.admin);
  await expect
    .poll(() =>
      page.evaluate(() => JSON.parse(localStorage.getItem('preview:reminders') ?? '[]')[0]),
    )
    .toMatchObject({
      timestamp: Date.parse('2027-01-09T07:00:00Z'),
      title: '1 assignment is overdue',
    });

  await page.evaluate(() => window.dispatchEvent(new Event('preview:reminderPressed')));

  await expect(app.getText('Fam. Mulder')).toBeVisible();
});
