import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, type PersistConfig } from 'redux-persist';
import type { api } from '../api';

type ApiState = ReturnType<typeof api.reducer>;
type Queries = ApiState['queries'];

// Android reads at most 2 MB per stored value.
const MAX_CACHE_CHARACTER_COUNT = 1_500_000;
const WRITE_THROTTLE_MS = 500;

/** Returns the loaded queries that fit the size bound, most recently loaded first. */
export function selectPersistedQueries(queries: Queries): Queries {
  const loadedEntries = Object.entries(queries)
    .filter(
      ([, query]) => query?.data !== undefined && !/^(preview|download)/.test(query.endpointName),
    )
    .sort(([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0));
  let characterCount = 0;
  const keptEntries = loadedEntries
    .filter(([, query]) => {
      characterCount += JSON.stringify(query).length;
      return characterCount <= MAX_CACHE_CHARACTER_COUNT;
    })
    .map(([key, query]) => [key, { ...query, status: 'fulfilled', error: undefined }]);
  return Object.fromEntries(keptEntries);
}

export const cachePersistConfig: PersistConfig<ApiState> = {
  key: 'api',
  version: 1,
  storage: AsyncStorage,
  throttle: WRITE_THROTTLE_MS,
  whitelist: ['queries', 'mutations', 'provided'],
  // The api reducer merges the stored state itself, through extractRehydrationInfo.
  stateReconciler: false,
  transforms: [
    createTransform(selectPersistedQueries, null, { whitelist: ['queries'] }),
    // Mutation results include tokens.
    createTransform(() => ({}), null, { whitelist: ['mutations'] }),
  ],
};
