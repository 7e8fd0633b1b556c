import { z } from 'zod';
import type { Series } from '../../services/api';
import { optionalText, requiredInteger, requiredText } from '../../shared/forms';
import { parseDate, type IsoDate } from '../../shared/utils/dates';

export const RECURRENCES = ['none', 'day', 'week', 'month', 'weekNumbers'] as const;

/** The fields that a series and a single occurrence share. */
const workSchema = z.object({
  orderIds: z.array(z.string()).min(1, 'order_required'),
  employeeId: requiredText,
  minutes: requiredInteger,
  note: optionalText,
});

export const ruleSchema = z.object({
  recurrence: z.enum(RECURRENCES),
  startDate: requiredText,
  endDate: z.string().nullable(),
  interval: requiredInteger,
  weekday: z.number(),
  weekNumbers: z.array(z.number()),
  excludedWeekdays: z.array(z.number()),
});

export const seriesSchema = workSchema.extend(ruleSchema.shape);
export const newSeriesSchema = seriesSchema.extend({ objectId: requiredText });
export const occurrenceSchema = workSchema.extend({
  date: requiredText,
  notifyCustomer: z.boolean(),
});

export type WorkValues = z.input<typeof workSchema>;
export type RuleValues = z.input<typeof ruleSchema>;
export type NewSeriesValues = z.input<typeof newSeriesSchema>;

/** The setValue options for a change that the user made. */
export const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

export function buildWeeklyRuleValues(startDate: IsoDate): RuleValues {
  return {
    recurrence: 'week',
    startDate,
    endDate: null,
    interval: '1',
    weekday: parseDate(startDate).isoWeekday(),
    weekNumbers: [],
    excludedWeekdays: [],
  };
}

export function buildSeriesValues(series: Series): z.input<typeof seriesSchema> {
  return {
    orderIds: series.orderIds,
    employeeId: series.employeeId,
    minutes: String(series.minutes),
    note: series.note ?? '',
    recurrence: series.recurrence,
    startDate: series.startDate,
    endDate: series.endDate,
    interval: String(series.interval),
    weekday: series.weekday ?? parseDate(series.startDate).isoWeekday(),
    weekNumbers: series.weekNumbers,
    excludedWeekdays: series.excludedWeekdays,
  };
}
