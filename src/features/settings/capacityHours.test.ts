import { formatDecimalHours, hoursAsMinutes } from './capacityHours';

test.each([
  ['8', 480],
  ['7,5', 450],
  ['7.25', 435],
  ['', 0],
])('"%s" hours is %i minutes', (text, expectedMinutes) => {
  expect(hoursAsMinutes.parse(text)).toBe(expectedMinutes);
});

test.each(['25', '-1', 'eight'])('"%s" is rejected', text => {
  expect(hoursAsMinutes.safeParse(text).success).toBe(false);
});

test('every capacity survives formatting and parsing', () => {
  const capacities = Array.from({ length: 1441 }, (_, minutes) => minutes);

  expect(capacities.map(minutes => hoursAsMinutes.parse(formatDecimalHours(minutes)))).toEqual(
    capacities,
  );
});
