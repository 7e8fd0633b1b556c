import { i18n } from '../../i18n';
import {
  addPeriods,
  formatDate,
  formatDateRange,
  getPeriodRange,
  parseDate,
  type IsoDate,
  type PeriodUnit,
} from '../../shared/utils/dates';
import { capitalizeText, joinDetails } from '../../shared/utils/text';

export function getWeekNumber(date: IsoDate): number {
  return parseDate(date).isoWeek();
}

/** Returns the Monday of each ISO week of an ISO year. */
export function listWeekStarts(year: number): IsoDate[] {
  // 4 January is always in week 1.
  const firstMonday = getPeriodRange(`${year}-01-04`, 'week').from;
  const weekCount = parseDate(firstMonday).isoWeeksInISOWeekYear();
  return Array.from({ length: weekCount }, (_, index) => addPeriods(firstMonday, index, 'week'));
}

/** Returns the date to select in the period that holds date: today if possible, else its first day. */
export function getOpeningDate(date: IsoDate, unit: PeriodUnit, today: IsoDate): IsoDate {
  const { from, to } = getPeriodRange(date, unit);
  return today >= from && today <= to ? today : from;
}

/** Returns a heading such as "Tue 12 Jan". */
export function formatDayHeading(date: IsoDate): string {
  return capitalizeText(formatDate(date, 'weekdayDayMonthShort'));
}

export function describePeriod(
  date: IsoDate,
  unit: PeriodUnit,
): { title: string; subtitle: string } {
  const range = getPeriodRange(date, unit);
  const year = date.slice(0, 4);
  const week = i18n.t('common.weekNumber', { week: getWeekNumber(date) });
  switch (unit) {
    case 'day':
      return { title: formatDayHeading(date), subtitle: joinDetails(year, week) };
    case 'week':
      return { title: week, subtitle: formatDateRange(range) };
    case 'month': {
      const weeks = { first: getWeekNumber(range.from), last: getWeekNumber(range.to) };
      return {
        title: capitalizeText(formatDate(date, 'month')),
        subtitle: joinDetails(year, i18n.t('planning.weekRange', weeks)),
      };
    }
    case 'year':
      return {
        title: year,
        subtitle: i18n.t('planning.weekCount', { count: listWeekStarts(Number(year)).length }),
      };
  }
}
