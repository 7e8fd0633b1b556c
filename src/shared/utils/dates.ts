import moment, { type Moment } from 'moment';
import 'moment/locale/nl';
import { COMPANY_TIME_ZONE } from '../../config';
import { getLanguage } from '../../i18n';

/** Dates are YYYY-MM-DD strings. They are handled in UTC, so the phone's time zone cannot shift them. */
export type IsoDate = string;

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export interface DateRange {
  from: IsoDate;
  /** Inclusive. */
  to: IsoDate;
}

const DATE_PATTERNS = {
  weekday: 'dddd',
  weekdayShort: 'ddd',
  dayOfMonth: 'D',
  month: 'MMMM',
  monthShort: 'MMM',
  monthYear: 'MMMM YYYY',
  dayMonthShort: 'D MMM',
  dayMonth: 'D MMMM',
  dayMonthYear: 'D MMMM YYYY',
  weekdayDayShort: 'ddd\u00a0D',
  weekdayDayMonthShort: 'ddd D MMM',
  weekdayDayMonth: 'dddd D MMMM',
  full: 'dddd D MMMM YYYY',
};

const companyDateFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: COMPANY_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

const companyTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: COMPANY_TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
});

export function parseDate(date: IsoDate): Moment {
  // Date.parse reads a date without a time as UTC, several times faster than moment's parser.
  return moment.utc(Date.parse(date)).locale(getLanguage());
}

export function toIsoDate(date: Moment): IsoDate {
  return date.format(moment.HTML5_FMT.DATE);
}

/** Returns the date of an instant in the company's time zone. */
export function getCompanyDate(instant: string | number): IsoDate {
  return companyDateFormat.format(new Date(instant)).split('/').reverse().join('-');
}

export function getToday(): IsoDate {
  return getCompanyDate(Date.now());
}

export function addPeriods(date: IsoDate, count: number, unit: PeriodUnit): IsoDate {
  return toIsoDate(parseDate(date).add(count, unit));
}

export function getPeriodRange(date: IsoDate, unit: PeriodUnit): DateRange {
  const momentUnit = unit === 'week' ? 'isoWeek' : unit;
  return {
    from: toIsoDate(parseDate(date).startOf(momentUnit)),
    to: toIsoDate(parseDate(date).endOf(momentUnit)),
  };
}

export function listDates({ from, to }: DateRange): IsoDate[] {
  const dayCount = parseDate(to).diff(parseDate(from), 'day') + 1;
  return Array.from({ length: dayCount }, (_, index) => addPeriods(from, index, 'day'));
}

export function formatDate(date: IsoDate, pattern: keyof typeof DATE_PATTERNS): string {
  // moment ends Dutch abbreviations with a full stop.
  return parseDate(date).format(DATE_PATTERNS[pattern]).replace(/\./g, '');
}

/** Returns a range such as "11 – 17 January 2027". */
export function formatDateRange({ from, to }: DateRange): string {
  return from.slice(0, 7) === to.slice(0, 7)
    ? `${formatDate(from, 'dayOfMonth')} – ${formatDate(to, 'dayMonthYear')}`
    : `${formatDate(from, 'dayMonthShort')} – ${formatDate(to, 'dayMonthShort')} ${to.slice(0, 4)}`;
}

/** Returns the name of an ISO weekday: 1 is Monday. */
export function formatWeekday(weekday: number, pattern: 'weekday' | 'weekdayShort'): string {
  return formatDate(toIsoDate(moment.utc().isoWeekday(weekday)), pattern);
}

/** Returns a time such as "09:12" in the company's time zone. */
export function formatTime(instant: string | number): string {
  return companyTimeFormat.format(new Date(instant));
}

/** Returns a text such as "5 minutes ago". */
export function formatAge(timestamp: number): string {
  return moment(Math.min(timestamp, Date.now() - 1))
    .locale(getLanguage())
    .fromNow();
}
