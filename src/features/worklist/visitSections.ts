import type { Assignment } from '../../services/api';
import { groupItems } from '../../shared/utils/collections';
import {
  addPeriods,
  getCompanyDate,
  getPeriodRange,
  type DateRange,
  type IsoDate,
} from '../../shared/utils/dates';
import { isUnfinished } from '../assignments';

export type WorkPeriod = 'day' | 'week' | 'nextWeek';

export const OVERDUE_SECTION = 'overdue';

export interface VisitSection {
  /** A date, or OVERDUE_SECTION. */
  key: string;
  visits: Assignment[];
}

export function getWorkRange(period: WorkPeriod, today: IsoDate): DateRange {
  return period === 'nextWeek'
    ? getPeriodRange(addPeriods(today, 1, 'week'), 'week')
    : getPeriodRange(today, period);
}

/** Overdue work that was closed today stays in its section, so that it can be undone there. */
function findOverdueVisits(assignments: Assignment[], today: IsoDate): Assignment[] {
  const yesterday = addPeriods(today, -1, 'day');
  // Converting to the company's time zone is slow, so the text comparison drops older instants first.
  const isToday = (instant: string) => instant > yesterday && getCompanyDate(instant) === today;
  return assignments.filter(
    visit =>
      visit.date < today && (isUnfinished(visit) || isToday(visit.doneAt ?? visit.updatedAt)),
  );
}

/** Groups assignments, which are in route order, into overdue work followed by the period's days. */
export function buildSections(
  assignments: Assignment[],
  period: WorkPeriod,
  today: IsoDate,
): VisitSection[] {
  const { from, to } = getWorkRange(period, today);
  const overdue = period === 'nextWeek' ? [] : findOverdueVisits(assignments, today);
  const planned = assignments.filter(
    visit => visit.date >= from && visit.date <= to && !overdue.includes(visit),
  );
  return [[OVERDUE_SECTION, overdue] as const, ...groupItems(planned, visit => visit.date)]
    .map(([key, visits]) => ({ key, visits }))
    .filter(({ visits }) => visits.length > 0);
}
