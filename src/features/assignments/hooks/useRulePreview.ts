import { skipToken } from '@reduxjs/toolkit/query';
import {
  usePreviewSeriesQuery,
  usePreviewSeriesUpdateQuery,
  type RecurrenceRule,
  type SeriesPreview,
} from '../../../services/api';
import { ruleSchema, type RuleValues } from '../formSchemas';

export interface RulePreview {
  /** Undefined while the form holds an incomplete rule. */
  rule?: RecurrenceRule;
  /** The previous result stays while the next one loads. */
  result?: SeriesPreview;
  error?: unknown;
}

/** Asks the server for the dates of a new series, or of seriesId after a change. */
export function useRulePreview(values: RuleValues, seriesId?: string): RulePreview {
  const lacksWeeks = values.recurrence === 'weekNumbers' && values.weekNumbers.length === 0;
  const rule = lacksWeeks ? undefined : ruleSchema.safeParse(values).data;
  const creationQuery = usePreviewSeriesQuery(
    rule && !seriesId ? { recurrenceRule: rule } : skipToken,
  );
  const updateQuery = usePreviewSeriesUpdateQuery(
    rule && seriesId ? { seriesId, seriesPatch: rule } : skipToken,
  );
  const { data, error } = seriesId ? updateQuery : creationQuery;
  return rule ? { rule, result: error ? undefined : data, error } : {};
}
