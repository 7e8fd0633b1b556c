import { buildAxis, buildSegments, calculateRange } from './chartScale';

test.each([
  [{ min: 0, max: 1_700_000 }, [0, 500_000, 1_000_000, 1_500_000, 2_000_000]],
  [{ min: -4000, max: 12_000 }, [-5000, 0, 5000, 10_000, 15_000]],
  [{ min: -4000, max: 0 }, [-4000, -3000, -2000, -1000, 0]],
  [{ min: 0, max: 0 }, [0, 100]],
])('the axis of %j has round ticks that include zero', (range, expectedTicks) => {
  expect(buildAxis(range).ticks).toEqual(expectedTicks);
});

test('the range holds stacked bars and markers', () => {
  const bars = [
    { realizedCents: 200, expectedCents: 300 },
    { realizedCents: -100, expectedCents: 50 },
  ];

  expect(calculateRange(bars, [-400])).toEqual({ min: -400, max: 500 });
});

test('expected turnover stacks on realized turnover', () => {
  expect(buildSegments({ realizedCents: 100, expectedCents: 200 }, { min: 0, max: 400 })).toEqual([
    { series: 'realizedCents', start: 0, length: 25 },
    { series: 'expectedCents', start: 25, length: 50 },
  ]);
});

test('negative turnover extends below zero', () => {
  const bar = { realizedCents: -100, expectedCents: 200 };

  expect(buildSegments(bar, { min: -200, max: 200 })).toEqual([
    { series: 'realizedCents', start: 25, length: 25 },
    { series: 'expectedCents', start: 50, length: 50 },
  ]);
});
