import { i18n } from '../../i18n';
import type { OverdueCount } from '../api';
import { selectLanguage, resolveLanguage, selectProfile } from '../session';
import type { SyncThunk } from './types';

/** Replaces the scheduled 08:00 notifications with one for each morning that has overdue work. */
export function scheduleOverdueReminders(counts: OverdueCount[]): SyncThunk<Promise<void>> {
  return async (_dispatch, getState, { environment: { device } }) => {
    // A headless task renders nothing, so i18n's current language is not the user's.
    const t = i18n.getFixedT(resolveLanguage(selectLanguage(getState()), device));
    const isAdmin = selectProfile(getState())?.role === 'admin';
    const reminders = counts
      .filter(({ count }) => isAdmin && count > 0)
      .map(({ remindAt, count }) => ({
        timestamp: Date.parse(remindAt),
        title: t('worklist.reminder.title', { count }),
        body: t('worklist.reminder.body'),
      }));
    try {
      await device.notifications?.replaceReminders(reminders, t('worklist.reminder.channel'));
    } catch (error) {
      device.crashReporter.recordError(error as Error);
    }
  };
}
