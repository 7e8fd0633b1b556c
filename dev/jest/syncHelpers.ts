import type { Runtime } from '../../src/app/store';
import { api } from '../../src/services/api';
import { buildProfile } from '../memoryApi/builders/account';
import { buildAssignment } from '../memoryApi/builders/assignments';
import { MemoryApi } from '../memoryApi/MemoryApi';

export const PATCH_ROUTE = 'PATCH /assignments/:id';

/** Returns a server whose user is an employee with one assignment today per relation name. */
export function createEmployeeServer(...relationNames: string[]): MemoryApi {
  const server = new MemoryApi();
  server.fixtures.profile = buildProfile({ role: 'employee' });
  server.fixtures.assignments = relationNames.map(relationName =>
    buildAssignment({ relationName }),
  );
  return server;
}

/** Cuts or restores the network, and tells the store as NetInfo would. */
export function setOnline(server: MemoryApi, { store }: Runtime, isOnline: boolean): void {
  if (isOnline) {
    server.clearFailures();
    store.dispatch(api.internalActions.onOnline());
  } else {
    server.failRequests('*', 'offline');
    store.dispatch(api.internalActions.onOffline());
  }
}
