import type { UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { REHYDRATE } from 'redux-persist';
import { api, toApiFailure } from '../api';
import { limitQueries, type Queries } from './cacheBound';

type ApiState = ReturnType<typeof api.reducer>;

/**
 * RTK Query removes an entry that no screen uses as soon as it may be stale. retainedQueries keeps
 * those entries, and the ones stored by an earlier run, for when the server cannot be reached.
 */
export type CacheState = ApiState & { retainedQueries: Queries };

type Query = NonNullable<Queries[string]>;

function getQueryKey(action: UnknownAction): string | undefined {
  return (action.meta as { arg?: { queryCacheKey?: string } } | undefined)?.arg?.queryCacheKey;
}

/**
 * A retained list shows while it reloads. Anything else shows only when it cannot be reloaded,
 * because an editor would take the stale values as its defaults and save them back.
 */
function canShowRetained(query: Query, isOnline: boolean): boolean {
  return query.status === 'rejected' || !isOnline || /^list/.test(query.endpointName ?? '');
}

function restoreRetained(state: CacheState, key: string): CacheState {
  const query = state.queries[key];
  const { [key]: retained, ...retainedQueries } = state.retainedQueries;
  if (!query || !retained) {
    return state;
  }
  if (query.data !== undefined) {
    // An equal response keeps its identity, so it is not stored again.
    const reloadedQuery = { ...query, data: copyWithStructuralSharing(retained.data, query.data) };
    return {
      ...state,
      queries: { ...state.queries, [key]: reloadedQuery as Query },
      retainedQueries,
    };
  }
  if (query.status === 'rejected' && toApiFailure(query.error).kind === 'refused') {
    return { ...state, retainedQueries };
  }
  if (!canShowRetained(query, state.config.online !== false)) {
    return state;
  }
  const { data, fulfilledTimeStamp } = retained;
  const restoredQuery = { ...query, data, fulfilledTimeStamp } as Query;
  return { ...state, queries: { ...state.queries, [key]: restoredQuery }, retainedQueries };
}

function reduceApi(state: CacheState | undefined, action: UnknownAction): CacheState {
  if (!state) {
    return { ...api.reducer(undefined, action), retainedQueries: {} };
  }
  const { retainedQueries, ...apiState } = state;
  const nextApiState = api.reducer(apiState, action);
  return nextApiState === apiState ? state : { ...nextApiState, retainedQueries };
}

/** The api reducer, extended so that loaded data outlives invalidation and restarts. */
export function reduceCache(state: CacheState | undefined, action: UnknownAction): CacheState {
  const nextState = reduceApi(state, action);
  if (action.type === REHYDRATE && action.key === api.reducerPath) {
    const stored = action.payload as { queries?: Queries } | undefined;
    return { ...nextState, retainedQueries: stored?.queries ?? {} };
  }
  if (api.util.resetApiState.match(action)) {
    return { ...nextState, queries: {}, retainedQueries: {} };
  }
  if (api.internalActions.removeQueryResult.match(action)) {
    const removedKey = action.payload.queryCacheKey;
    const removed = limitQueries({ [removedKey]: state?.queries[removedKey] });
    return {
      ...nextState,
      retainedQueries: limitQueries({ ...nextState.retainedQueries, ...removed }),
    };
  }
  const key = getQueryKey(action);
  return key ? restoreRetained(nextState, key) : nextState;
}
