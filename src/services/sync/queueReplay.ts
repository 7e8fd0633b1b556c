import { toApiFailure, type RefusedWorkInput } from '../api';
import { selectProfile } from '../session';
import type { ProgressPatch, Queue, QueuedChange, RefusedChange } from './queueSlice';
import { loadQueue, updateQueue } from './queueStorage';
import { syncApi } from './syncApi';
import type { SyncThunk } from './types';

const { sendQueuedChange, sendRefusedDone } = syncApi.endpoints;

/** These say nothing about the change itself: its session has ended, or a proxy gave up. */
const RETRYABLE_CLIENT_STATUSES = [401, 408];

type Refusal = Pick<RefusedChange, 'errorCode' | 'isReported'>;

/** Resolves to the error code of a refusal, or null on success. Rejects when a retry can help. */
async function getRefusalCode(request: Promise<unknown>): Promise<string | null> {
  try {
    await request;
    return null;
  } catch (error) {
    const { kind, status = 0, code } = toApiFailure(error);
    // Without an error code the response came from a proxy and not from the API.
    const isApiResponse = code !== 'internal_error';
    if (kind === 'refused' && isApiResponse && !RETRYABLE_CLIENT_STATUSES.includes(status)) {
      return code;
    }
    throw error;
  }
}

/** Returns null unless change is a Done that no later queued change undoes or replaces. */
function buildDoneReport(change: QueuedChange, queue: Queue): RefusedWorkInput | null {
  const { assignmentId, relationName, address, patch } = change;
  const isRelated = (other: QueuedChange) => other.assignmentId === assignmentId;
  const laterChanges = queue.pending.slice(1).filter(isRelated);
  if (!patch.doneAt || laterChanges.some(later => later.patch.status)) {
    return null;
  }
  const relatedPatches = [...queue.refused, ...queue.pending]
    .filter(isRelated)
    .map(other => other.patch);
  const { completionNote }: ProgressPatch = Object.assign({}, ...relatedPatches);
  const { doneAt, unperformedOrderIds, onSitePaymentMethod, onSitePaymentCents } = patch;
  return {
    assignmentId,
    relationName,
    address,
    doneAt,
    completionNote,
    unperformedOrderIds,
    onSitePaymentMethod,
    onSitePaymentCents,
  };
}

/** Sends the queue's first change. Resolves to null when the server accepted it. */
function sendFirstChange(queue: Queue): SyncThunk<Promise<Refusal | null>> {
  return async dispatch => {
    const [change] = queue.pending;
    const errorCode = await getRefusalCode(
      dispatch(sendQueuedChange.initiate(change, { track: false })).unwrap(),
    );
    if (errorCode === null) {
      return null;
    }
    const report = buildDoneReport(change, queue);
    if (!report) {
      return { errorCode, isReported: false };
    }
    const reportErrorCode = await getRefusalCode(
      dispatch(
        sendRefusedDone.initiate({ changeId: change.id, report }, { track: false }),
      ).unwrap(),
    );
    return { errorCode, isReported: reportErrorCode === null };
  };
}

function settleChange(queue: Queue, change: QueuedChange, refusal: Refusal | null): Queue {
  // A concurrent replay may have settled it already.
  if (queue.pending[0]?.id !== change.id) {
    return queue;
  }
  const pending = queue.pending.slice(1);
  return refusal
    ? { ...queue, pending, refused: [...queue.refused, { ...change, ...refusal }] }
    : { ...queue, pending, accepted: [...queue.accepted, change] };
}

/**
 * Sends a user's pending changes in order, for as long as that user is signed in. Resolves to false
 * when a change has to be retried. Concurrent calls are safe, as each change has an idempotency key.
 */
export function replayQueue(userId: string): SyncThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    try {
      let queue = await dispatch(loadQueue(userId));
      const hadPendingChanges = queue.pending.length > 0;
      while (queue.pending.length > 0 && selectProfile(getState())?.id === userId) {
        const [change] = queue.pending;
        const refusal = await dispatch(sendFirstChange(queue));
        queue = await dispatch(
          updateQueue(userId, latest => settleChange(latest, change, refusal)),
        );
      }
      if (hadPendingChanges) {
        dispatch(syncApi.util.invalidateTags(['assignments', 'relations', 'invoices']));
      }
      return true;
    } catch {
      return false;
    }
  };
}
