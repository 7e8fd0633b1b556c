import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { api } from '../services/api';
import { useEnvironment } from '../services/device';
import { watchLiveUpdates, watchQueue, type SyncStore } from '../services/sync';

/** Keeps the signed-in user's queue, live updates and work list running, whatever screen is open. */
export function useSync(userId: string | null): void {
  const store = useStore() as SyncStore;
  const environment = useEnvironment();

  // Selecting nothing subscribes without rendering the navigator again.
  api.useListOwnWorkQuery(undefined, { skip: userId === null, selectFromResult: () => ({}) });

  useEffect(() => (userId ? watchQueue(store, userId) : undefined), [store, userId]);

  useEffect(
    () => (userId ? watchLiveUpdates(store, environment) : undefined),
    [store, environment, userId],
  );
}
