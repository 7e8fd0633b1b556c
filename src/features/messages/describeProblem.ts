import { i18n } from '../../i18n';
import type { Announcement } from '../../services/api';

/** Returns why a message has not been delivered, or null when nothing is wrong. */
export function describeProblem({ status, error, attemptCount }: Announcement): string | null {
  if (status === 'cancelled') {
    return i18n.t('messages.log.withdrawn');
  }
  if (!error) {
    return null;
  }
  if (status === 'queued') {
    return i18n.t('messages.log.retrying');
  }
  // error is a reason code, or else the technical text of the mail server or the gateway.
  const deliveryFailure = i18n.t('messages.log.notDelivered', { count: attemptCount });
  return /^\w+$/.test(error)
    ? i18n.t(`errors.codes.${error}`, { defaultValue: deliveryFailure })
    : deliveryFailure;
}
