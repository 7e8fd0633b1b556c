import { sumItems } from '../../shared/utils/collections';
import { getPeriodRange, getToday, type DateRange } from '../../shared/utils/dates';
import type { api, ListAssignmentsApiArg } from '../api';
import { serializeResponse } from './responseChunks';

export type Queries = ReturnType<typeof api.reducer>['queries'];
type Query = NonNullable<Queries[string]>;
export type LoadedQuery = Query & { data: object };
export type LoadedQueries = Record<string, LoadedQuery>;

// The stored cache must stay under 4 MB, with its keys and multi-byte characters.
export const MAX_CACHE_CHARACTER_COUNT = 3_000_000;
// Keeps the index small, and one read or removal within the 999 parameters of Android's SQLite.
export const MAX_CACHE_QUERY_COUNT = 900;

const WORK_LIST_RANK = Number.MAX_SAFE_INTEGER;
const CURRENT_WEEK_RANK = WORK_LIST_RANK - 1;

const characterCounts = new WeakMap<Query, number>();

function countJsonCharacters({ data, ...metadata }: LoadedQuery): number {
  const parts = [JSON.stringify(metadata), ...Object.values(serializeResponse(data))];
  return sumItems(parts, part => part.length);
}

function countCharacters(query: LoadedQuery): number {
  const characterCount = characterCounts.get(query) ?? countJsonCharacters(query);
  characterCounts.set(query, characterCount);
  return characterCount;
}

function isStorable(entry: [string, Query | undefined]): entry is [string, LoadedQuery] {
  const { data, endpointName = '' } = entry[1] ?? {};
  return typeof data === 'object' && data !== null && !/^(preview|download)/.test(endpointName);
}

export function isWorkList(query: Pick<Query, 'endpointName'>): boolean {
  return query.endpointName === 'listOwnWork';
}

/** Reports whether query covers exactly range for all employees, as the planning's queries do. */
function isCompanyRange(query: Query, range: DateRange): boolean {
  const { from, to, employeeId } = (query.originalArgs ?? {}) as Partial<ListAssignmentsApiArg>;
  return from === range.from && to === range.to && !employeeId;
}

function getRank(query: Query, currentWeek: DateRange): number {
  if (isWorkList(query)) {
    return WORK_LIST_RANK;
  }
  return isCompanyRange(query, currentWeek) ? CURRENT_WEEK_RANK : (query.fulfilledTimeStamp ?? 0);
}

/**
 * Returns the work list and the loaded queries that fit the size bound: first the current week's,
 * then the most recently used. Every use reloads a query, so its load time is its last use.
 */
export function limitQueries(queries: Queries): Queries {
  const keptQueries: Queries = {};
  let freeCharacterCount = MAX_CACHE_CHARACTER_COUNT;
  const currentWeek = getPeriodRange(getToday(), 'week');
  const entries = Object.entries(queries)
    .filter(isStorable)
    .sort(([, a], [, b]) => getRank(b, currentWeek) - getRank(a, currentWeek))
    .slice(0, MAX_CACHE_QUERY_COUNT);
  for (const [key, query] of entries) {
    if (isWorkList(query) || countCharacters(query) <= freeCharacterCount) {
      keptQueries[key] = query;
      freeCharacterCount -= countCharacters(query);
    }
  }
  return keptQueries;
}
