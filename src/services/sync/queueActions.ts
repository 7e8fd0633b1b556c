import { nanoid } from '@reduxjs/toolkit';
import type { Assignment } from '../api';
import { selectProfile } from '../session';
import type { ProgressPatch, Queue } from './queueSlice';
import { loadQueue, updateQueue } from './queueStorage';
import type { SyncThunk } from './types';

function updateOwnQueue(update: (queue: Queue) => Queue): SyncThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (!profile) {
      throw new Error('updating the queue requires a signed-in user');
    }
    await dispatch(updateQueue(profile.id, update));
  };
}

/** Resolves when the change is stored, from which moment it shows and cannot be lost. */
export function enqueueChange(
  { id: assignmentId, relationName, address }: Assignment,
  patch: ProgressPatch,
): SyncThunk<Promise<void>> {
  const createdAt = new Date().toISOString();
  const change = {
    id: nanoid(),
    assignmentId,
    relationName,
    address,
    createdAt,
    patch: patch.status === 'done' ? { ...patch, doneAt: createdAt } : patch,
  };
  return updateOwnQueue(queue => ({ ...queue, pending: [...queue.pending, change] }));
}

export function dismissRefusals(assignmentId: string): SyncThunk<Promise<void>> {
  return updateOwnQueue(queue => ({
    ...queue,
    refused: queue.refused.filter(change => change.assignmentId !== assignmentId),
  }));
}

/**
 * Call this when a reload of the work list starts. Once it succeeds, the changes that were accepted
 * before it are part of the cache and leave the queue. A later one may be missing from the response.
 */
export function forgetChangesAfterReload(reload: Promise<unknown>): SyncThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectProfile(getState())?.id;
    if (!userId) {
      return;
    }
    const [{ accepted }] = await Promise.all([dispatch(loadQueue(userId)), reload]);
    const reloadedIds = new Set(accepted.map(change => change.id));
    if (reloadedIds.size > 0) {
      await dispatch(
        updateQueue(userId, queue => ({
          ...queue,
          accepted: queue.accepted.filter(change => !reloadedIds.has(change.id)),
        })),
      );
    }
  };
}
