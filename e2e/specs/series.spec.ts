import moment from 'moment';
import { expect, test, TODAY } from '../support/fixtures';

test('acceptance 2: a weekly series gives one assignment on each Tuesday for 12 months', async ({
  app,
  company,
}) => {
  await app.signIn(company.admin);
  await app.openTab('Relations');
  await app.pressButton('Add relation');
  await app.fillFields({
    Name: 'Fam. Mulder',
    'Street and number': 'Kerkstraat 5',
    Postcode: '8011ab',
    City: 'Zwolle',
  });
  await app.pressButton('Save relation');
  await app.pressButton('Add object');
  await app.fillFields({ Name: 'House' });
  await app.pressButton('Save object');
  await app.pressButton('Add order');
  await app.fillFields({ Description: 'Windows, outside', Price: '40,00' });
  await app.pressButton('Save order');

  await app.pressButton('Plan a visit');
  await expect(app.getControl('checkbox', /Windows, outside/)).toBeChecked();
  await app.chooseOption('Tue');
  await app.pressButton('Save 52 assignments');

  await expect(app.getText('Tue 12 Jan')).toBeVisible();
  await expect(app.getControl('button', /Fam. Mulder/)).toBeVisible();
  const expectedDates = Array.from({ length: 52 }, (_, index) =>
    moment.utc('2027-01-12').add(index, 'week').format('YYYY-MM-DD'),
  );
  expect((await company.listAssignments(TODAY, '2028-02-01')).map(({ date }) => date)).toEqual(
    expectedDates,
  );
});
