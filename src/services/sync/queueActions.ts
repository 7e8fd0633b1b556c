import { nanoid } from '@reduxjs/toolkit';
import type { Assignment } from '../api';
import { selectProfile } from '../session';
import type { ProgressPatch, Queue } from './queueSlice';
import { updateQueue } from './queueStorage';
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

export function forgetAcceptedChanges(changeIds: string[]): SyncThunk<Promise<void>> {
  return updateOwnQueue(queue => ({
    ...queue,
    accepted: queue.accepted.filter(change => !changeIds.includes(change.id)),
  }));
}
