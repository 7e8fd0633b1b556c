import { i18n } from '../../i18n';
import type { RecurrenceRule } from '../../services/api';
import { describeRecurrence, listWeekNumbers } from './recurrence';

beforeAll(() => i18n.changeLanguage('en'));

test.each<[string, Partial<RecurrenceRule>]>([
  ['Once, on 5 January 2027', { recurrence: 'none' }],
  ['Every day, except Sat, Sun', { recurrence: 'day', excludedWeekdays: [7, 6] }],
  ['Every 4 weeks on Tuesday', { interval: 4 }],
  ['Every week on Friday, until 1 May 2027', { weekday: 5, endDate: '2027-05-01' }],
  ['Every month on the fourth Tuesday', { recurrence: 'month', startDate: '2027-02-23' }],
  ['Every month on the last Tuesday', { recurrence: 'month', startDate: '2027-03-30' }],
  ['Weeks 2, 10, 30 on Tuesday', { recurrence: 'weekNumbers', weekNumbers: [30, 2, 10] }],
  ['Even weeks on Tuesday', { recurrence: 'weekNumbers', weekNumbers: listWeekNumbers(2, 2) }],
  ['13 weeks a year on Tuesday', { recurrence: 'weekNumbers', weekNumbers: listWeekNumbers(2, 4) }],
])('describeRecurrence returns "%s"', (expectedText, rule) => {
  expect(describeRecurrence({ recurrence: 'week', startDate: '2027-01-05', ...rule })).toBe(
    expectedText,
  );
});
