import { expect, test, TODAY } from '../support/fixtures';
import type { TestCompany } from '../support/TestCompany';

const MONDAY = '2027-01-11';

async function planVisit(company: TestCompany, name: string, startDate: string): Promise<void> {
  await company.createSeries(await company.createCustomer({ name }), { startDate });
}

async function listDates(company: TestCompany): Promise<string[]> {
  return (await company.listAssignments('2027-01-01', '2027-12-31')).map(({ date }) => date);
}

test('acceptance 9: a past planned assignment shows in the overdue banner', async ({
  app,
  company,
}) => {
  await planVisit(company, 'Bakkerij Van Loon', '2026-12-29');
  await app.signIn(company.admin);

  await app.pressButton('1 assignment is overdue');

  await expect(app.getControl('button', /Bakkerij Van Loon/)).toBeVisible();
});

test('four taps move a day’s work, and Undo returns it', async ({ app, company }) => {
  await planVisit(company, 'Fam. Bos', TODAY);
  await planVisit(company, 'Fam. Kok', TODAY);
  await app.signIn(company.admin);
  await app.getText('Fam. Bos').waitFor();

  await app.pressButton('Actions for Fri 8 Jan');
  await app.pressButton('Move unfinished work (2)');
  await app.chooseOption(/^Tuesday 12 January/);
  await app.pressButton('Move assignments');

  await expect(app.getText('2 assignments moved')).toBeVisible();
  expect(await listDates(company)).toEqual(['2027-01-12', '2027-01-12']);

  await app.pressButton('Undo');

  await expect(app.getText('The work is back where it was')).toBeVisible();
  expect(await listDates(company)).toEqual([TODAY, TODAY]);
});

test('the year drills down to a month, a week and its work', async ({ app, company }) => {
  await planVisit(company, 'Fam. Bos', '2027-03-10');
  await app.signIn(company.admin);

  await app.chooseOption('Year');
  await app.pressButton(/^March/);
  await app.pressButton('Week 10');

  await expect(app.getControl('button', /Fam. Bos/)).toBeVisible();
});

test('a closure offers to move the work that falls in it', async ({ app, company }) => {
  await planVisit(company, 'Fam. Bos', TODAY);
  await app.signIn(company.admin);
  await app.pressButton('Actions for Fri 8 Jan');
  await app.pressButton('Add absence or closure');

  await app.pressButton('Save absence');
  await app.pressButton('Move assignments');

  await expect(app.getText('1 assignment moved')).toBeVisible();
  expect(await listDates(company)).toEqual([MONDAY]);
});
