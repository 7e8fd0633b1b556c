import type { api } from '../api';

export type Queries = ReturnType<typeof api.reducer>['queries'];
type Query = NonNullable<Queries[string]>;

// Android reads at most 2 MB per stored value, and storing escapes every quote once more.
export const MAX_CACHE_CHARACTER_COUNT = 1_400_000;

const characterCounts = new WeakMap<Query, number>();

function countCharacters(query: Query): number {
  const characterCount = characterCounts.get(query) ?? JSON.stringify(query).length;
  characterCounts.set(query, characterCount);
  return characterCount;
}

function isStorable(entry: [string, Query | undefined]): entry is [string, Query] {
  return entry[1]?.data !== undefined && !/^(preview|download)/.test(entry[1].endpointName);
}

function isWorkList(query: Query): boolean {
  return query.endpointName === 'listOwnWork';
}

function getRank(query: Query): number {
  return isWorkList(query) ? Number.MAX_SAFE_INTEGER : (query.fulfilledTimeStamp ?? 0);
}

/**
 * Returns the work list and the most recently used loaded queries that fit the size bound. Every
 * use reloads a query, so its load time is its last use.
 */
export function limitQueries(queries: Queries): Queries {
  const keptQueries: Queries = {};
  let freeCharacterCount = MAX_CACHE_CHARACTER_COUNT;
  const entries = Object.entries(queries)
    .filter(isStorable)
    .sort(([, a], [, b]) => getRank(b) - getRank(a));
  for (const [key, query] of entries) {
    if (isWorkList(query) || countCharacters(query) <= freeCharacterCount) {
      keptQueries[key] = query;
      freeCharacterCount -= countCharacters(query);
    }
  }
  return keptQueries;
}
