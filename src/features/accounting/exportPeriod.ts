import { parseDate, toIsoDate, type DateRange, type IsoDate } from '../../shared/utils/dates';

export type CalendarUnit = 'month' | 'quarter' | 'year';

export interface ExportPeriod extends DateRange {
  unit: CalendarUnit | 'custom';
}

/** Returns the month, quarter or year that lies offset units after the one that holds date. */
export function buildCalendarPeriod(unit: CalendarUnit, date: IsoDate, offset = 0): ExportPeriod {
  const start = parseDate(date).startOf(unit).add(offset, unit);
  return { unit, from: toIsoDate(start), to: toIsoDate(start.clone().endOf(unit)) };
}

/** Keeps the dates for a custom period, and otherwise the period's last day that is not in the future. */
export function changePeriodUnit(
  period: ExportPeriod,
  unit: ExportPeriod['unit'],
  today: IsoDate,
): ExportPeriod {
  if (unit === 'custom') {
    return { ...period, unit };
  }
  return buildCalendarPeriod(unit, period.to < today ? period.to : today);
}

/** Sets one end of the period, and moves the other end along when the two would cross. */
export function changePeriodEnd(
  period: ExportPeriod,
  end: keyof DateRange,
  date: IsoDate,
): ExportPeriod {
  const changed = { ...period, [end]: date };
  return changed.from <= changed.to ? changed : { ...period, from: date, to: date };
}
