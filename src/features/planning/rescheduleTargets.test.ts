import { buildAssignment } from '../../../dev/memoryApi/builders/assignments';
import { buildDayOccupancy } from '../../../dev/memoryApi/builders/planning';
import { getSuggestionRange, suggestTargets } from './rescheduleTargets';

const TODAY = '2027-01-08';
const employeeIds = new Set(['user-1']);

test.each([
  ['2027-01-04', TODAY],
  ['2027-01-12', '2027-01-13'],
])('suggestions for work on %s start on %s', (date, expectedStart) => {
  expect(getSuggestionRange([buildAssignment({ date })], TODAY).from).toBe(expectedStart);
});

test('the targets are the next working day, the roomiest day and a spread over that week', () => {
  const days = [
    buildDayOccupancy({ date: '2027-01-10', capacityMinutes: 0 }),
    buildDayOccupancy({ date: '2027-01-11', plannedMinutes: 400 }),
    buildDayOccupancy({ date: '2027-01-12', plannedMinutes: 300 }),
    buildDayOccupancy({ date: '2027-01-13', plannedMinutes: 100 }),
  ];

  expect(suggestTargets(days, employeeIds, TODAY)).toEqual([
    { date: '2027-01-11' },
    { date: '2027-01-13' },
    { date: '2027-01-11', spread: true },
  ]);
});

test('a spread does not pull later work forward to today', () => {
  const days = [buildDayOccupancy({ date: '2027-01-14' })];

  expect(suggestTargets(days, employeeIds, '2027-01-11')).toContainEqual({
    date: '2027-01-12',
    spread: true,
  });
});

test('without a working day the first date is offered', () => {
  const days = [buildDayOccupancy({ date: '2027-01-09', capacityMinutes: 0 })];

  expect(suggestTargets(days, employeeIds, TODAY)).toEqual([{ date: '2027-01-09' }]);
});
