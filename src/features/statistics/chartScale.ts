import { sumItems } from '../../shared/utils/collections';
import { formatInteger } from '../../shared/utils/money';

export interface Turnover {
  realizedCents: number;
  expectedCents: number;
}

/** A range of cents that holds zero. */
export interface Range {
  min: number;
  max: number;
}

export interface Axis extends Range {
  step: number;
  ticks: number[];
}

/** A part of a bar, in percent of the range from its minimum. */
export interface Segment {
  series: keyof Turnover;
  start: number;
  length: number;
}

export const SERIES: (keyof Turnover)[] = ['realizedCents', 'expectedCents'];

const MAX_STEP_COUNT = 4;
const CENTS_PER_EURO = 100;
const AXIS_UNITS = [
  { cents: 100_000_000, suffix: 'M' },
  { cents: 100_000, suffix: 'k' },
];

/** Returns the range that holds every stacked bar and every marker. */
export function calculateRange(bars: readonly Turnover[], markers: readonly number[] = []): Range {
  const ends = bars.flatMap(bar => [
    sumItems(SERIES, series => Math.min(bar[series], 0)),
    sumItems(SERIES, series => Math.max(bar[series], 0)),
  ]);
  return [...ends, ...markers].reduce(
    ({ min, max }, value) => ({ min: Math.min(min, value), max: Math.max(max, value) }),
    { min: 0, max: 0 },
  );
}

/** Widens range to whole steps of 1, 2 or 5 times a power of ten euros. */
export function buildAxis(range: Range): Axis {
  const minStep = Math.max((range.max - range.min) / MAX_STEP_COUNT, CENTS_PER_EURO);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const min = Math.floor(range.min / step) * step;
  const max = Math.max(Math.ceil(range.max / step) * step, min + step);
  const ticks = Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
  return { min, max, step, ticks };
}

/** Returns the position of cents in percent of range. */
export function getPosition(cents: number, { min, max }: Range): number {
  return max === min ? 0 : ((cents - min) / (max - min)) * 100;
}

/** Stacks a bar's amounts away from zero: positive ones upwards, negative ones downwards. */
export function buildSegments(bar: Turnover, range: Range): Segment[] {
  const ends = { positive: 0, negative: 0 };
  return SERIES.filter(series => bar[series] !== 0).map(series => {
    const side = bar[series] > 0 ? 'positive' : 'negative';
    const from = getPosition(ends[side], range);
    ends[side] += bar[series];
    const to = getPosition(ends[side], range);
    return { series, start: Math.min(from, to), length: Math.abs(to - from) };
  });
}

/** Returns a tick in euros, such as "500" or "20k". */
export function formatTick(cents: number, { step }: Axis): string {
  const unit = cents === 0 ? undefined : AXIS_UNITS.find(candidate => step >= candidate.cents);
  return formatInteger(cents / (unit?.cents ?? CENTS_PER_EURO)) + (unit?.suffix ?? '');
}
