import type { Order } from '../../src/services/api';
import { addPeriods, getToday } from '../../src/shared/utils/dates';
import { captureScreen, captureStates, DEMO_CLEANER, test } from '../support/screenshots';
import type { TestCompany } from '../support/TestCompany';

/** Plans an overdue visit and three for today, of which the second has every detail. */
async function createRound(company: TestCompany): Promise<void> {
  const today = getToday();
  const visits = [
    {
      name: 'Bakkerij Van Loon',
      street: 'Diezerstraat 41',
      startDate: addPeriods(today, -2, 'day'),
    },
    {
      name: 'Vereniging van Eigenaars De Oude IJsselhof',
      street: 'Zuiderkerkstraat 112',
      startDate: today,
    },
    { name: 'Kapsalon Knip', street: 'Emmastraat 2', startDate: today },
  ];
  for (const { startDate, ...relation } of visits) {
    await company.createSeries(await company.createCustomer(relation), { startDate });
  }
  const customer = await company.createCustomer({
    name: 'Fam. Hoekstra',
    street: 'Wilhelminasingel 28',
    phone: '0612345678',
    paysOnSite: true,
  });
  await company.sendRequest('PATCH', `/objects/${customer.object.id}`, {
    notes: 'Side gate code 1408. Dog in the garden.',
  });
  const dormer = await company.sendRequest<Order>('POST', '/orders', {
    objectId: customer.object.id,
    description: 'Dormer, rear',
    amountCents: 750,
  });
  await company.createSeries(customer, {
    startDate: today,
    orderIds: [customer.order.id, dormer.id],
  });
}

test('work list', async ({ app }) => {
  await captureStates(app, 'worklist-today', /^\/work-list$/, () => app.signIn(DEMO_CLEANER));
  await app.openTab(app.t('common.week'));
  await captureScreen(app, 'worklist-week');
  await app.chooseOption(app.t('worklist.periods.nextWeek'));
  await captureScreen(app, 'worklist-next-week');
});

test('a round without a connection', async ({ app, company, context, page }) => {
  const { t } = app;
  await createRound(company);
  await app.signIn(company.employee);
  await captureScreen(app, 'worklist-overdue');

  await context.setOffline(true);
  await app.pressButton(t('worklist.notPossible'));
  await captureScreen(app, 'worklist-not-possible');
  await app.pressButton(t('common.skipReasons.nobodyHome'));
  await app.getText(t('worklist.waitingToBeSent')).waitFor();
  await app.pressButton(t('worklist.done'));
  await app.getControl('checkbox', /Dormer/).click();
  await app.getControl('button', t('worklist.done')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'worklist-pays-on-site');
  await app.pressButton(t('worklist.note'));
  await app.fillFields({ [t('worklist.noteLabel')]: 'Crack in the kitchen window' });
  await captureScreen(app, 'worklist-note');
  await app.pressButton(t('common.save'));
  await app.pressButton(t('worklist.doneAndPaid.cash'));
  await captureScreen(app, 'worklist-pending');

  await app.openTab(t('settings.more'));
  await app.pressButton(t('settings.signOut'));
  await captureScreen(app, 'worklist-sign-out');
  await app.pressButton(t('worklist.signOut.cancel'));
  await app.openTab(t('common.today'));
  const assignments = await company.listAssignments(getToday(), getToday());
  const deleted = assignments.find(({ relationName }) => relationName === 'Fam. Hoekstra');
  await company.sendRequest('DELETE', `/assignments/${deleted?.id}`);
  await context.setOffline(false);
  await app.getText(t('worklist.refusal.dismiss')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'worklist-refusal');

  await app.signOut();
  await page.evaluate(() => localStorage.setItem('preview:notificationsBlocked', ''));
  await app.signIn(company.admin);
  await app.pressButton(t('worklist.review.banner', { count: 1 }));
  await captureScreen(app, 'refused-work');
  await app.pressButton(t('worklist.review.dismiss'));
  await captureScreen(app, 'refused-work-dismiss');
  await app.pressButton(t('worklist.review.dismissConfirm'));
  await app.getText(t('worklist.review.emptyTitle')).waitFor();
  await captureScreen(app, 'refused-work-empty');

  await app.pressButton(t('common.back'));
  await app.openTab(t('settings.more'));
  await app.getText(t('worklist.reminder.blocked')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'reminders-blocked');
  await app.pressButton(/work list|werklijst/i);
  await captureScreen(app, 'worklist-owner-empty');
});
