import { buildCalendarPeriod, changePeriodEnd, changePeriodUnit } from './exportPeriod';

test('the previous quarter crosses the year', () => {
  expect(buildCalendarPeriod('quarter', '2027-02-28', -1)).toEqual({
    unit: 'quarter',
    from: '2026-10-01',
    to: '2026-12-31',
  });
});

test('narrowing the current year gives the current month', () => {
  const year = buildCalendarPeriod('year', '2027-05-12');

  expect(changePeriodUnit(year, 'month', '2027-05-12').from).toBe('2027-05-01');
});

test('a start after the end moves the end along', () => {
  const period = { unit: 'custom', from: '2027-01-01', to: '2027-01-31' } as const;

  expect(changePeriodEnd(period, 'from', '2027-03-10').to).toBe('2027-03-10');
});
