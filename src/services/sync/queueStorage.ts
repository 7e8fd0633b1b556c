import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTaskQueue } from '../../shared/utils/taskQueue';
import type { CrashReporter } from '../device';
import { selectProfile } from '../session';
import { EMPTY_QUEUE, queueStored, type Queue } from './queueSlice';
import type { SyncThunk } from './types';

/** A new version needs a migration in parseQueue: a queue holds work that exists nowhere else. */
const QUEUE_VERSION = 1;

const enqueueUpdate = createTaskQueue();

function parseQueue(json: string): Queue | null {
  try {
    const { version, pending, accepted, refused } = JSON.parse(json);
    const isValid = version === QUEUE_VERSION && [pending, accepted, refused].every(Array.isArray);
    return isValid ? { pending, accepted, refused } : null;
  } catch {
    return null;
  }
}

async function readQueue(key: string, crashReporter: CrashReporter): Promise<Queue> {
  const json = await AsyncStorage.getItem(key);
  const queue = json === null ? EMPTY_QUEUE : parseQueue(json);
  if (json !== null && !queue) {
    // The value is set aside, so that it can be recovered and new taps can be stored.
    await AsyncStorage.setItem(`${key}:unreadable:${Date.now()}`, json);
    await AsyncStorage.removeItem(key);
    crashReporter.recordError(new Error(`stored queue is not a version ${QUEUE_VERSION} queue`));
  }
  return queue ?? EMPTY_QUEUE;
}

/**
 * Applies update to a user's stored queue, and only then to the store. Updates run one at a time
 * and each reads storage, so a second browser tab's changes are kept. Rejects when storage fails.
 */
export function updateQueue(
  userId: string,
  update: (queue: Queue) => Queue,
): SyncThunk<Promise<Queue>> {
  return (dispatch, getState, { environment }) => {
    const key = `queue:${userId}`;
    const result = enqueueUpdate(async () => {
      const storedQueue = await readQueue(key, environment.device.crashReporter);
      const queue = update(storedQueue);
      if (queue !== storedQueue) {
        await AsyncStorage.setItem(key, JSON.stringify({ version: QUEUE_VERSION, ...queue }));
      }
      // Each read yields new objects, and an equal queue would render the work list again.
      const hasChanged = JSON.stringify(queue) !== JSON.stringify(getState().queue);
      if (hasChanged && selectProfile(getState())?.id === userId) {
        dispatch(queueStored(queue));
      }
      return queue;
    });
    result.catch(error => environment.device.crashReporter.recordError(error));
    return result;
  };
}

export function loadQueue(userId: string): SyncThunk<Promise<Queue>> {
  return updateQueue(userId, queue => queue);
}
