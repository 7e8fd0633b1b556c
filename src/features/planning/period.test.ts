import { i18n } from '../../i18n';
import { describePeriod, getOpeningDate, listWeekStarts } from './period';

beforeAll(() => i18n.changeLanguage('en'));

test.each([
  [2026, 53, '2025-12-29'],
  [2027, 52, '2027-01-04'],
])('%i has %i weeks, from %s', (year, expectedCount, expectedFirstMonday) => {
  const mondays = listWeekStarts(year);

  expect([mondays.length, mondays[0]]).toEqual([expectedCount, expectedFirstMonday]);
});

test('a month names the ISO weeks that it touches', () => {
  expect(describePeriod('2027-01-12', 'month').subtitle).toBe('2027 · weeks 53 – 4');
});

test.each([
  ['2027-01-05', '2027-01-08'],
  ['2027-01-15', '2027-01-11'],
])('on 8 January the week of %s opens at %s', (date, expectedDate) => {
  expect(getOpeningDate(date, 'week', '2027-01-08')).toBe(expectedDate);
});
