import { getPeriodRange, getToday, type DateRange } from '../../shared/utils/dates';
import type { api, ListAssignmentsApiArg } from '../api';

export type Queries = ReturnType<typeof api.reducer>['queries'];
type Query = NonNullable<Queries[string]>;

// Storing escapes every quote once more, and the stored cache must stay under 4 MB.
export const MAX_CACHE_CHARACTER_COUNT = 3_000_000;

const WORK_LIST_RANK = Number.MAX_SAFE_INTEGER;
const CURRENT_WEEK_RANK = WORK_LIST_RANK - 1;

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
    .sort(([, a], [, b]) => getRank(b, currentWeek) - getRank(a, currentWeek));
  for (const [key, query] of entries) {
    if (isWorkList(query) || countCharacters(query) <= freeCharacterCount) {
      keptQueries[key] = query;
      freeCharacterCount -= countCharacters(query);
    }
  }
  return keptQueries;
}
