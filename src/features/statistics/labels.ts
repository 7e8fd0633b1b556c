import { i18n } from '../../i18n';
import type { StatisticsPeriod } from '../../services/api';
import { formatDate, parseDate, type IsoDate } from '../../shared/utils/dates';
import { formatCents } from '../../shared/utils/money';
import { capitalizeText, joinDetails } from '../../shared/utils/text';
import type { Turnover } from './chartScale';

const DAYS_PER_WEEK = 7;

/** Returns the unit into which the server divides a period. */
export function getIntervalUnit(period: StatisticsPeriod): 'month' | 'day' {
  return period === 'year' ? 'month' : 'day';
}

export function formatPeriod(date: IsoDate, period: StatisticsPeriod): string {
  const day = parseDate(date);
  switch (period) {
    case 'year':
      return String(day.year());
    case 'month':
      return capitalizeText(formatDate(date, 'monthYear'));
    case 'week':
      return joinDetails(
        i18n.t('common.weekNumber', { week: day.isoWeek() }),
        String(day.isoWeekYear()),
      );
    case 'day':
      return capitalizeText(`${formatDate(date, 'weekdayDayMonthShort')} ${day.year()}`);
  }
}

export function formatInterval(from: IsoDate, period: StatisticsPeriod): string {
  return capitalizeText(formatDate(from, period === 'year' ? 'month' : 'weekdayDayMonthShort'));
}

/** Returns the label under a column. A month labels every seventh day. */
export function formatColumnLabel(from: IsoDate, period: StatisticsPeriod): string {
  if (period === 'month') {
    return parseDate(from).date() % DAYS_PER_WEEK === 1 ? formatDate(from, 'dayOfMonth') : '';
  }
  return period === 'year'
    ? formatDate(from, 'month').charAt(0).toUpperCase()
    : formatDate(from, 'weekdayShort');
}

/** Returns the text alternative of a bar. */
export function describeTurnover(name: string, turnover: Turnover): string {
  return i18n.t('statistics.turnoverLabel', {
    name,
    realized: formatCents(turnover.realizedCents),
    expected: formatCents(turnover.expectedCents),
  });
}
