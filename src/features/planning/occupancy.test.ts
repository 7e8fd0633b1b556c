import { buildDayOccupancy } from '../../../dev/memoryApi/builders/planning';
import { i18n } from '../../i18n';
import { describeOccupancy, findOverCapacityWeeks } from './occupancy';

beforeAll(() => i18n.changeLanguage('en'));

test.each([
  [240, 480, '50%'],
  [480, 480, '100%'],
  [481, 480, '101% · 1\u00a0min over'],
  [0, 0, 'no capacity'],
  [90, 0, 'no capacity · 1\u00a0h\u00a030 over'],
])('%i of %i minutes reads "%s"', (plannedMinutes, capacityMinutes, expectedText) => {
  expect(describeOccupancy({ plannedMinutes, capacityMinutes })).toBe(expectedText);
});

test('a week is over capacity when its coming days are, taken together', () => {
  const days = [
    buildDayOccupancy({ date: '2027-01-04', plannedMinutes: 900 }),
    buildDayOccupancy({ date: '2027-01-11', plannedMinutes: 600 }),
    buildDayOccupancy({ date: '2027-01-12', plannedMinutes: 100 }),
    buildDayOccupancy({ date: '2027-01-18', plannedMinutes: 500 }),
  ];

  expect(findOverCapacityWeeks(days, '2027-01-08')).toEqual(['2027-01-18']);
});
