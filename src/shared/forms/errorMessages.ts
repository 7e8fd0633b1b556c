import { i18n } from '../../i18n';
import { toApiFailure } from '../../services/api';

function translateOr(key: string, fallback: string): string {
  return i18n.t(key, { defaultValue: fallback });
}

/** Translates the reason of a field error, from the server or from a form's schema. */
export function describeReason(reason: string): string {
  return translateOr(`errors.reasons.${reason}`, i18n.t('errors.reasons.invalid'));
}

/** Translates a failed request into a sentence for the user. */
export function describeFailure(error: unknown): string {
  const { code, fields } = toApiFailure(error);
  if (fields.length > 0) {
    return [...new Set(fields.map(field => describeReason(field.reason)))].join(' ');
  }
  return translateOr(`errors.codes.${code}`, i18n.t('errors.codes.internal_error'));
}
