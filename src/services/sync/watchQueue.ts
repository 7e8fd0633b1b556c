import { selectIsActive } from './connectivity';
import { replayQueue } from './queueReplay';
import { getRetryDelayMs } from './retryDelay';
import type { SyncState, SyncStore } from './types';

/** Lets the screen draw a tap before its request is prepared. */
const NEW_CHANGE_DELAY_MS = 100;

function selectNewestChangeId({ queue }: SyncState): string | undefined {
  return queue.pending[queue.pending.length - 1]?.id;
}

/**
 * Replays a user's queue now, after each new change, on reconnect and on foreground, and retries
 * without limit. Returns the function that stops it.
 */
export function watchQueue(store: SyncStore, userId: string): () => void {
  let isStopped = false;
  let isReplaying = false;
  let failureCount = 0;
  let replayTimer: ReturnType<typeof setTimeout> | undefined;

  async function startReplay(): Promise<void> {
    isReplaying = true;
    const isComplete = await store.dispatch(replayQueue(userId));
    isReplaying = false;
    failureCount = isComplete ? 0 : failureCount + 1;
    if (!isStopped && (!isComplete || store.getState().queue.pending.length > 0)) {
      replayTimer = setTimeout(startReplay, getRetryDelayMs(failureCount));
    }
  }

  let previousState = store.getState();
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const hasBecomeActive = selectIsActive(state) && !selectIsActive(previousState);
    const hasNewChange = selectNewestChangeId(state) !== selectNewestChangeId(previousState);
    previousState = state;
    if (hasBecomeActive) {
      failureCount = 0;
    }
    if (state.queue.pending.length > 0 && (hasBecomeActive || hasNewChange) && !isReplaying) {
      clearTimeout(replayTimer);
      replayTimer = setTimeout(startReplay, hasBecomeActive ? 0 : NEW_CHANGE_DELAY_MS);
    }
  });
  startReplay();

  return () => {
    isStopped = true;
    clearTimeout(replayTimer);
    unsubscribe();
  };
}
