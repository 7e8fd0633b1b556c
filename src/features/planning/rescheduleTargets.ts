import type { Assignment, DayOccupancy, RescheduleInput } from '../../services/api';
import { addPeriods, getPeriodRange, type DateRange, type IsoDate } from '../../shared/utils/dates';
import { sumWorkloads } from './occupancy';

/** Without a date, the work keeps its dates and changes employee only. */
export type RescheduleTarget = Pick<RescheduleInput, 'date' | 'spread'>;

const SEARCH_DAY_COUNT = 21;
const CANDIDATE_DAY_COUNT = 5;

function getLatestDate(dates: IsoDate[]): IsoDate {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}

/** Returns the days to consider: those after the last assignment, from today at the earliest. */
export function getSuggestionRange(assignments: Assignment[], today: IsoDate): DateRange {
  const lastDate = getLatestDate(assignments.map(assignment => assignment.date));
  const from = getLatestDate([today, addPeriods(lastDate, 1, 'day')]);
  return { from, to: addPeriods(from, SEARCH_DAY_COUNT - 1, 'day') };
}

/** Returns the employees' next working day, the roomiest one soon after it, and a spread over its week. */
export function suggestTargets(
  days: DayOccupancy[],
  employeeIds: Set<string>,
  today: IsoDate,
): RescheduleTarget[] {
  const workingDays = days
    .map(({ date, employees }) => {
      const { plannedMinutes, capacityMinutes } = sumWorkloads(
        employees.filter(employee => employeeIds.has(employee.employeeId)),
      );
      return { date, capacityMinutes, freeMinutes: capacityMinutes - plannedMinutes };
    })
    .filter(day => day.capacityMinutes > 0);
  const [nextDay, ...laterDays] = workingDays.slice(0, CANDIDATE_DAY_COUNT);
  if (!nextDay) {
    return [{ date: days[0].date }];
  }
  const roomiestDays = laterDays.sort((a, b) => b.freeMinutes - a.freeMinutes).slice(0, 1);
  // Work that is planned for later is not pulled forward to today.
  const earliestDate = nextDay.date === today ? today : addPeriods(today, 1, 'day');
  return [
    ...[nextDay, ...roomiestDays].map(({ date }) => ({ date })),
    {
      date: getLatestDate([earliestDate, getPeriodRange(nextDay.date, 'week').from]),
      spread: true,
    },
  ];
}

export function getTargetKey({ date, spread }: RescheduleTarget): string {
  return spread ? 'spread' : (date ?? 'sameDates');
}
