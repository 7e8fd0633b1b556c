import { selectProfile } from '../session';
import { scheduleOverdueReminders } from './overdueReminders';
import { replayQueue } from './queueReplay';
import { syncApi } from './syncApi';
import type { SyncThunk } from './types';

const { listOwnWork, listOverdueCounts } = syncApi.endpoints;

const RELOAD_ONCE = { forceRefetch: true, subscribe: false };

/** One pass without a screen: sends the queue, reloads the work list and renews the reminders. */
export function syncOnce(): SyncThunk<Promise<void>> {
  return async (dispatch, getState, { environment }) => {
    const profile = selectProfile(getState());
    if (!profile) {
      return;
    }
    environment.device.crashReporter.setUserId(profile.id);
    await dispatch(replayQueue(profile.id));
    await dispatch(listOwnWork.initiate(undefined, RELOAD_ONCE));
    if (profile.role === 'admin') {
      const { data } = await dispatch(listOverdueCounts.initiate(undefined, RELOAD_ONCE));
      if (data) {
        await dispatch(scheduleOverdueReminders(data.items));
      }
    }
  };
}
