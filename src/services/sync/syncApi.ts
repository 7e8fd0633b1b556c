import { api, type RefusedWorkInput } from '../api';
import { forgetChangesAfterReload } from './queueActions';
import type { QueuedChange } from './queueSlice';
import type { SyncDispatch } from './types';

/** The queue's requests. They invalidate nothing, so a long replay reloads once, at its end. */
export const syncApi = api
  .enhanceEndpoints({
    endpoints: {
      listOwnWork: {
        onQueryStarted: (_argument, { dispatch, queryFulfilled }) =>
          (dispatch as SyncDispatch)(forgetChangesAfterReload(queryFulfilled)).catch(() => {
            // The changes stay on top of the cached list until a later reload succeeds.
          }),
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      sendQueuedChange: build.mutation<unknown, QueuedChange>({
        query: ({ id, assignmentId, patch }) => ({
          url: `/assignments/${assignmentId}`,
          method: 'PATCH',
          headers: { 'Idempotency-Key': id },
          body: patch,
        }),
      }),
      sendRefusedDone: build.mutation<unknown, { changeId: string; report: RefusedWorkInput }>({
        query: ({ changeId, report }) => ({
          url: '/refused-work',
          method: 'POST',
          headers: { 'Idempotency-Key': `${changeId}:refused` },
          body: report,
        }),
      }),
    }),
  });
