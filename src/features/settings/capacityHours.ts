import { z } from 'zod';
import { getLanguage } from '../../i18n';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** Text such as "7,5" or "7.5" becomes minutes; an empty input is a day off. */
export const hoursAsMinutes = z
  .string()
  .trim()
  .regex(/^(\d{1,2}([.,]\d{1,2})?)?$/, 'invalid_hours')
  .transform(text => Number(text.replace(',', '.')))
  .refine(hours => hours <= HOURS_PER_DAY, 'invalid_hours')
  .transform(hours => Math.round(hours * MINUTES_PER_HOUR));

/** Returns decimal hours such as "7,5". Two decimals identify every whole minute. */
export function formatDecimalHours(minutes: number): string {
  return (minutes / MINUTES_PER_HOUR).toLocaleString(getLanguage(), { maximumFractionDigits: 2 });
}
