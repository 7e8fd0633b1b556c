import moment from 'moment';
import type { AppPage } from '../support/AppPage';
import { expect, test, TODAY } from '../support/fixtures';
import type { TestCompany } from '../support/TestCompany';

const ADDRESS = {
  Name: 'Fam. Mulder',
  'Street and number': 'Kerkstraat 5',
  Postcode: '8011ab',
  City: 'Zwolle',
};

async function listPlannedDates(company: TestCompany): Promise<string[]> {
  return (await company.listAssignments(TODAY, '2028-02-01')).map(({ date }) => date);
}

function listWeeklyDates(firstDate: string, interval: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    moment
      .utc(firstDate)
      .add(index * interval, 'week')
      .format('YYYY-MM-DD'),
  );
}

/** Creates a weekly series from today and opens today's assignment. */
async function openWeeklyAssignment(app: AppPage, company: TestCompany): Promise<void> {
  await company.createSeries(await company.createCustomer(), {
    recurrence: 'week',
    startDate: TODAY,
    endDate: '2027-01-24',
  });
  await app.signIn(company.admin);
  await app.pressButton(/Fam. Mulder/);
}

test('acceptance 2: a weekly series gives one assignment on each Tuesday for 12 months', async ({
  app,
  company,
}) => {
  await app.signIn(company.admin);
  await app.openTab('Relations');
  await app.pressButton('Add relation');
  await app.fillFields(ADDRESS);
  await app.pressButton('Save relation');
  await app.pressButton('Add order');
  await app.fillFields({ Description: 'Windows, outside', Price: '40,00' });
  await app.pressButton('Save order');

  await app.pressButton('Plan a visit');
  await expect(app.getControl('checkbox', /Windows, outside/)).toBeChecked();
  await app.chooseOption('Tue');
  await app.pressButton('Save 52 assignments');

  await expect(app.getText(/Tue(sday)? 12 Jan/)).toBeVisible();
  await expect(app.getControl('button', /Fam. Mulder/)).toBeVisible();
  expect(await listPlannedDates(company)).toEqual(listWeeklyDates('2027-01-12', 1, 52));
});

test('acceptance 3: week numbers 10, 20 and 30 give exactly three assignments', async ({
  app,
  company,
}) => {
  await company.createCustomer();
  await app.signIn(company.admin);
  await app.pressButton('New assignment');
  await app.pressButton(/Choose a relation/);
  await app.pressButton(/Fam. Mulder/);

  await app.chooseOption('Week no.');
  await app.pressButton(/^Week numbers:/);
  for (const week of [10, 20, 30]) {
    await app.getControl('checkbox', `Week ${week}`).click();
  }
  await app.pressButton('Use 3 weeks');
  await app.pressButton('Save 3 assignments');

  await expect(app.getText(/Fri(day)? 12 Mar/)).toBeVisible();
  const weeks = (await listPlannedDates(company)).map(date => moment.utc(date).isoWeek());
  expect(weeks).toEqual([10, 20, 30]);
});

test('a customer with an order and a four-weekly series takes at most 8 taps', async ({
  app,
  company,
}) => {
  await app.signIn(company.admin);
  await app.page.evaluate(() => {
    sessionStorage.tapCount = 0;
    document.addEventListener('pointerdown', () => sessionStorage.tapCount++, true);
  });

  await app.pressButton('New assignment');
  await app.pressButton(/Choose a relation/);
  await app.pressButton('Add a customer');
  await app.fillFields({ ...ADDRESS, Price: '22,50' });
  await app.pressButton('Save customer');
  await expect(app.getControl('checkbox', /22.50/)).toBeChecked();
  await app.chooseOption('Tue');
  await app.chooseOption('4');
  await app.pressButton('Save 13 assignments');

  await expect(app.getText('Added to the planning')).toBeVisible();
  expect(await app.page.evaluate(() => Number(sessionStorage.tapCount))).toBeLessThanOrEqual(8);
  expect(await listPlannedDates(company)).toEqual(listWeeklyDates('2027-01-12', 4, 13));
});

test('a series edit leaves a rescheduled visit and says so', async ({ app, company }) => {
  await openWeeklyAssignment(app, company);
  await app.pressButton('Reschedule');
  await app.pressButton('Move to Sat 9 Jan');

  await app.pressButton(/Every week on Friday/);
  await app.chooseOption('Mon');
  await app.pressButton('Save series');

  await expect(app.getText('Series saved. 1 visit stayed as it was.')).toBeVisible();
  expect(await listPlannedDates(company)).toEqual(['2027-01-09', '2027-01-11', '2027-01-18']);
});

test('deleting a series with unsaved changes returns to the planning', async ({ app, company }) => {
  await openWeeklyAssignment(app, company);
  await app.pressButton(/Every week on Friday/);
  await app.chooseOption('Mon');

  await app.pressButton('Delete series');
  await app.pressButton('Delete');

  await expect(app.getControl('tab', 'Planning')).toBeVisible();
  expect(await listPlannedDates(company)).toEqual([]);
});

test('a waived line leaves nothing to invoice', async ({ app, company }) => {
  await openWeeklyAssignment(app, company);
  await app.pressButton('Mark as done');

  await app.pressButton(/Windows, outside/);
  await app.getControl('switch', 'Invoice this line').click();
  await app.pressButton('Save');

  await expect(app.getText('Nothing is invoiced for this visit.')).toBeVisible();
});

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York', now: '2027-10-26T12:00:00Z' });

  test('a weekly series stays on Tuesday across the end of summer time', async ({
    app,
    company,
  }) => {
    await app.signIn(company.admin);

    await app.pressButton('New assignment');

    await expect(app.getText('Every week on Tuesday')).toBeVisible();
    await expect(app.getText('26 Oct, 2 Nov, 9 Nov')).toBeVisible();
  });
});
