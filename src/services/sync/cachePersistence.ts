import { createTransform, KEY_PREFIX, type PersistConfig } from 'redux-persist';
import { limitQueries, type Queries } from './cacheBound';
import type { CacheState } from './cacheRetention';
import { cacheStorage } from './cacheStorage';

/** Raise this when a response changes in a way that the screens cannot read from an old cache. */
const CACHE_VERSION = 1;
const WRITE_THROTTLE_MS = 250;

function selectStoredQueries(queries: Queries, _key: unknown, state: CacheState): Queries {
  return limitQueries({ ...state.retainedQueries, ...limitQueries(queries) });
}

export const cachePersistConfig: PersistConfig<CacheState> = {
  key: 'api',
  version: CACHE_VERSION,
  storage: cacheStorage,
  serialize: false,
  // The default reader parses the storage's result as JSON, even with serialize set to false.
  getStoredState: ({ key }) => cacheStorage.getItem(KEY_PREFIX + key),
  throttle: WRITE_THROTTLE_MS,
  whitelist: ['queries'],
  // reduceCache merges the stored state itself.
  stateReconciler: false,
  transforms: [createTransform(selectStoredQueries, null, { whitelist: ['queries'] })],
  // The server can refill a cache, so one of another version is dropped.
  migrate: async stored => (stored?._persist.version === CACHE_VERSION ? stored : undefined),
};
