import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AssignmentPatch } from '../api';
import { signedOut } from '../session';

/** The fields that a cleaner reports, and so the only ones that can wait for a connection. */
export type ProgressPatch = Pick<
  AssignmentPatch,
  | 'status'
  | 'doneAt'
  | 'skipReason'
  | 'completionNote'
  | 'unperformedOrderIds'
  | 'onSitePaymentMethod'
  | 'onSitePaymentCents'
>;

export interface QueuedChange {
  /** Also the request's idempotency key. */
  id: string;
  assignmentId: string;
  /** These identify the visit after its assignment has left the work list. */
  relationName: string;
  address: string;
  createdAt: string;
  patch: ProgressPatch;
}

export interface RefusedChange extends QueuedChange {
  errorCode: string;
  /** The server keeps this Done for an admin to accept. */
  isReported: boolean;
}

export interface Queue {
  /** Waiting for the server, in the order of the taps. */
  pending: QueuedChange[];
  /** Accepted by the server, but not yet part of the cached work list. */
  accepted: QueuedChange[];
  /** Shown to the user until dismissed. */
  refused: RefusedChange[];
}

export const EMPTY_QUEUE: Queue = { pending: [], accepted: [], refused: [] };

/** The signed-in user's queue. It mirrors storage, which updateQueue writes first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: EMPTY_QUEUE,
  reducers: { queueStored: (_state, action: PayloadAction<Queue>) => action.payload },
  extraReducers: builder => builder.addCase(signedOut, () => EMPTY_QUEUE),
  selectors: {
    selectQueue: queue => queue,
    selectPendingCount: queue => queue.pending.length,
  },
});

export const { queueStored } = queueSlice.actions;
export const { selectQueue, selectPendingCount } = queueSlice.selectors;
