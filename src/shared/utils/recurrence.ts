import { i18n } from '../../i18n';
import type { RecurrenceRule } from '../../services/api';
import { formatDate, formatWeekday, parseDate } from './dates';

const MAX_WEEK_NUMBER = 53;

const ORDINALS = ['first', 'second', 'third', 'fourth', 'last'] as const;
const MAX_LISTED_WEEK_COUNT = 6;

/** Returns every step-th week number of a year, counted from firstWeek. */
export function listWeekNumbers(firstWeek: number, step: number): number[] {
  const count = Math.floor((MAX_WEEK_NUMBER - firstWeek) / step) + 1;
  return Array.from({ length: count }, (_, index) => firstWeek + index * step);
}

/** Returns a text such as "Every 4 weeks on Tuesday". A Series is a valid rule. */
export function describeRecurrence(rule: RecurrenceRule): string {
  const text = describeRepetition(rule);
  return rule.endDate && rule.recurrence !== 'none'
    ? i18n.t('assignments.rule.until', {
        rule: text,
        date: formatDate(rule.endDate, 'dayMonthYear'),
      })
    : text;
}

function describeRepetition(rule: RecurrenceRule): string {
  const startDate = parseDate(rule.startDate);
  const count = rule.interval ?? 1;
  const weekday = formatWeekday(rule.weekday ?? startDate.isoWeekday(), 'weekday');
  switch (rule.recurrence) {
    case 'none':
      return i18n.t('assignments.rule.none', { date: formatDate(rule.startDate, 'dayMonthYear') });
    case 'day':
      return describeDays(count, rule.excludedWeekdays ?? []);
    case 'week':
      return i18n.t('assignments.rule.week', { count, weekday });
    case 'month':
      return i18n.t('assignments.rule.month', {
        count,
        ordinal: i18n.t(
          `assignments.rule.ordinal.${ORDINALS[Math.floor((startDate.date() - 1) / 7)]}`,
        ),
        weekday: formatDate(rule.startDate, 'weekday'),
      });
    case 'weekNumbers':
      return describeWeekNumbers(sortNumbers(rule.weekNumbers ?? []), weekday);
  }
}

function describeDays(count: number, excludedWeekdays: number[]): string {
  const rule = i18n.t('assignments.rule.day', { count });
  const weekdays = sortNumbers(excludedWeekdays)
    .map(weekday => formatWeekday(weekday, 'weekdayShort'))
    .join(', ');
  return weekdays ? i18n.t('assignments.rule.except', { rule, weekdays }) : rule;
}

function describeWeekNumbers(weekNumbers: number[], weekday: string): string {
  const weeks = weekNumbers.join(', ');
  const count = weekNumbers.length;
  if (weeks === listWeekNumbers(2, 2).join(', ')) {
    return i18n.t('assignments.rule.evenWeeks', { weekday });
  }
  if (weeks === listWeekNumbers(1, 2).join(', ')) {
    return i18n.t('assignments.rule.oddWeeks', { weekday });
  }
  return count > MAX_LISTED_WEEK_COUNT
    ? i18n.t('assignments.rule.weekCount', { count, weekday })
    : i18n.t('assignments.rule.weekNumbers', { count, weeks, weekday });
}

function sortNumbers(values: number[]): number[] {
  return [...values].sort((a, b) => a - b);
}
