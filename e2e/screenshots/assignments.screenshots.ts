import type { Order } from '../../src/services/api';
import type { AppPage } from '../support/AppPage';
import { runJob } from '../support/devServer';
import { TODAY } from '../support/fixtures';
import { issueInvoice } from '../support/invoices';
import { captureScreen, captureStates, test } from '../support/screenshots';
import type { TestCompany } from '../support/TestCompany';

const RELATION_NAME = /VvE Lindenhof/;
const SATURDAY = '2027-01-09';

test.use({ now: `${TODAY}T09:00:00Z` });

async function createCustomerWithTwoOrders(company: TestCompany) {
  const customer = await company.createCustomer({ name: 'VvE Lindenhof aan de Wilhelminasingel' });
  const secondOrder = await company.sendRequest<Order>('POST', '/orders', {
    objectId: customer.object.id,
    description: 'Frames and sills',
    amountCents: 2250,
  });
  return { customer, orderIds: [customer.order.id, secondOrder.id] };
}

async function createFourWeeklySeries(company: TestCompany) {
  const { customer, orderIds } = await createCustomerWithTwoOrders(company);
  await company.createSeries(customer, {
    orderIds,
    startDate: TODAY,
    recurrence: 'week',
    interval: 4,
    note: 'Bring the long ladder',
  });
  const assignments = await company.listAssignments(TODAY, '2027-03-01');
  return { assignments, orderIds };
}

async function captureEnd(app: AppPage, name: string, lastText: string): Promise<void> {
  await app.getText(lastText).evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(app, name);
}

async function closeSheet(app: AppPage): Promise<void> {
  await app.page.keyboard.press('Escape');
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('assignment editor', async ({ app, company }) => {
  const { t } = app;
  await createCustomerWithTwoOrders(company);
  await app.signIn(company.admin);
  await app.pressButton(t('assignments.new'));
  await app.pressButton(t('assignments.save', { count: 53 }));
  await captureScreen(app, 'assignment-editor-errors');
  await app.pressButton(new RegExp(t('assignments.chooseRelation')));
  await app.pressButton(RELATION_NAME);
  await captureScreen(app, 'assignment-editor');

  await app.chooseOption(t('assignments.recurrence.day'));
  await app.chooseOption(t('assignments.otherInterval'));
  await app.fillFields({ [t('assignments.intervalCount.day')]: '10' });
  await captureEnd(app, 'assignment-editor-daily', t('assignments.includedWeekdays'));

  await app.chooseOption(t('assignments.recurrence.weekNumbers'));
  await app.pressButton(new RegExp(`^${t('assignments.weekNumbers')}:`));
  for (const week of [53, 30, 20, 10]) {
    await app.getControl('checkbox', t('common.weekNumber', { week })).click();
  }
  await captureScreen(app, 'assignment-editor-week-grid');
  await app.pressButton(t('assignments.useWeeks', { count: 4 }));
  await captureEnd(app, 'assignment-editor-week-numbers', t('assignments.startDate'));

  await app.fillFields({ [t('assignments.minutes')]: '600' });
  await captureEnd(app, 'assignment-editor-over-capacity', t('assignments.minutes'));
  await app.pressButton(/10, 20, 30, 53.*3 /);
  await captureScreen(app, 'assignment-editor-dates');
});

test('planned assignment', async ({ app, company }) => {
  const { t } = app;
  const { assignments } = await createFourWeeklySeries(company);
  await company.sendRequest('PATCH', `/assignments/${assignments[1].id}`, { minutes: 60 });
  await app.signIn(company.admin);
  await captureStates(app, 'assignment-detail', /^\/assignments\/.+/, () =>
    app.pressButton(RELATION_NAME),
  );
  await captureEnd(app, 'assignment-detail-end', t('assignments.messagesHint'));

  await app.pressButton(t('assignments.reschedule'));
  await captureScreen(app, 'assignment-reschedule');
  await closeSheet(app);
  await app.pressButton(t('assignments.skip'));
  await captureScreen(app, 'assignment-skip');
  await closeSheet(app);

  await app.pressButton(t('common.moreActions'));
  await captureScreen(app, 'assignment-menu');
  await app.pressButton(t('common.delete'));
  await app.chooseOption(new RegExp(t('assignments.deleteScope.following')));
  await captureScreen(app, 'assignment-delete');
  await closeSheet(app);

  await app.pressButton(t('common.moreActions'));
  await app.pressButton(t('assignments.editOccurrence'));
  await captureScreen(app, 'occurrence-editor');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.moreActions'));
  await app.pressButton(t('assignments.editSeries'));
  await captureEnd(app, 'series-editor', t('assignments.startDate'));
  await app.pressButton(t('assignments.deleteSeries'));
  await captureScreen(app, 'series-delete');
});

test('announced assignment on a day without capacity', async ({ app, company }) => {
  const { customer } = await createCustomerWithTwoOrders(company);
  await company.createSeries(customer, { startDate: SATURDAY });
  await runJob('send-announcements');
  await app.signIn(company.admin);
  await captureEnd(app, 'planning-announced', app.t('common.status.announced'));
  await app.pressButton(RELATION_NAME);
  await captureScreen(app, 'assignment-detail-announced');
});

test('finished assignment', async ({ app, company }) => {
  const { assignments, orderIds } = await createFourWeeklySeries(company);
  const path = `/assignments/${assignments[0].id}`;
  await company.sendRequest('PATCH', path, {
    status: 'done',
    completionNote: 'The frames were freshly painted.',
  });
  await company.sendRequest('PATCH', `${path}/lines/${orderIds[1]}`, { performed: false });
  await app.signIn(company.admin);
  await app.pressButton(RELATION_NAME);
  await captureScreen(app, 'assignment-detail-done');
  await app.pressButton(/Frames and sills/);
  await captureScreen(app, 'assignment-line-correction');
});

test('skipped assignment', async ({ app, company }) => {
  const { assignments } = await createFourWeeklySeries(company);
  await company.sendRequest('PATCH', `/assignments/${assignments[0].id}`, {
    status: 'skipped',
    skipReason: 'The gate was locked.',
  });
  await app.signIn(company.admin);
  await app.pressButton(RELATION_NAME);
  await captureScreen(app, 'assignment-detail-skipped');
  await app.pressButton(app.t('common.back'));
  await captureScreen(app, 'planning-skipped');
});

test('invoiced assignment', async ({ app, company }) => {
  const { customer } = await createCustomerWithTwoOrders(company);
  await issueInvoice(company, customer, TODAY);
  await app.signIn(company.admin);
  await app.pressButton(RELATION_NAME);
  await captureScreen(app, 'assignment-detail-invoiced');
});

test('deleted assignment', async ({ app, company }) => {
  const { assignments } = await createFourWeeklySeries(company);
  await app.signIn(company.admin);
  await app.pressButton(RELATION_NAME);
  await app.getControl('button', app.t('assignments.markDone')).waitFor();
  await company.sendRequest('DELETE', `/assignments/${assignments[0].id}`);
  await app.getText(app.t('assignments.notFoundTitle')).waitFor();
  await captureScreen(app, 'assignment-detail-deleted');
});
