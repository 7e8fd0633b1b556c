import type { Invoice } from '../../src/services/api';
import type { AppPage } from '../support/AppPage';
import { setServerClock } from '../support/devServer';
import { captureScreen, captureStates, DEMO_OWNER, test } from '../support/screenshots';

async function openStatistics(app: AppPage): Promise<void> {
  await app.openTab(app.t('settings.more'));
  await app.pressButton(new RegExp(app.t('statistics.title')));
}

async function chooseBreakdown(app: AppPage, name: string): Promise<void> {
  await app.chooseOption(name);
  await app.page.waitForTimeout(300);
  await app.getControl('radio', name).evaluate(element => element.scrollIntoView());
}

test('statistics', async ({ app }) => {
  const { t } = app;
  await app.signIn(DEMO_OWNER);
  await captureStates(app, 'statistics-month', /\/stats$/, () => openStatistics(app));
  await app.chooseOption(t('common.year'));
  await captureScreen(app, 'statistics-year');
  await app.page
    .getByRole('group', { name: t('statistics.chart') })
    .getByRole('button')
    .first()
    .click();
  await captureScreen(app, 'statistics-column');
  await chooseBreakdown(app, t('statistics.breakdowns.categories'));
  await captureScreen(app, 'statistics-categories');
  await chooseBreakdown(app, t('statistics.breakdowns.hours'));
  await captureScreen(app, 'statistics-hours');
  await chooseBreakdown(app, t('statistics.breakdowns.relations'));
  await captureScreen(app, 'statistics-relations');
  await app.pressButton(/^Hotel Zeezicht:/);
  await captureScreen(app, 'statistics-relation');
  await app.pressButton(t('statistics.showAllRelations'));
  await app.chooseOption(t('common.week'));
  await captureScreen(app, 'statistics-week');
  await app.page.mouse.move(160, 400);
  await app.page.mouse.wheel(0, 5000);
  await captureScreen(app, 'statistics-list-end');
});

test.describe('in a new company', () => {
  test.use({ now: '2027-01-08T09:00:00Z' });

  test('statistics with a credit', async ({ app, company }) => {
    const customer = await company.createCustomer({}, { amountCents: 125000 });
    const { id } = await company.createDoneAssignment(customer, '2027-01-08');
    const draft = await company.sendRequest<Invoice>('POST', '/invoices', { assignmentIds: [id] });
    await company.sendRequest('POST', `/invoices/${draft.id}/issue`, {});
    await company.createSeries(customer, { startDate: '2027-01-20' });
    await setServerClock('2027-01-12T09:00:00Z');
    await company.renewToken();
    await company.sendRequest('POST', `/invoices/${draft.id}/credit`, {});
    await app.signIn(company.admin);
    await openStatistics(app);
    await app.chooseOption(app.t('common.week'));
    await app.pressButton(app.t('statistics.next.week'));
    await captureScreen(app, 'statistics-negative');
    await app.chooseOption(app.t('common.month'));
    await app.pressButton(app.t('statistics.next.month'));
    await captureScreen(app, 'statistics-empty');
  });
});
