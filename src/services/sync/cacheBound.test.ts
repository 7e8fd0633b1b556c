import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRuntime, createSignedInRuntime } from '../../../dev/jest/renderApp';
import { buildAssignment } from '../../../dev/memoryApi/builders/assignments';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { api, type Assignment, type ListAssignmentsApiArg } from '../api';
import { limitQueries, MAX_CACHE_QUERY_COUNT, type Queries } from './cacheBound';

const { listAssignments } = api.endpoints;
const CURRENT_WEEK = { from: '2027-01-04', to: '2027-01-10' };
const NEXT_WEEK = { from: '2027-01-11', to: '2027-01-17' };
/** A busy week of 40 employees in the benchmark's large dataset. */
const LARGE_WEEK_CHARACTER_COUNT = 2_100_000;

function buildLargeWeek(date: string): Assignment[] {
  const length = LARGE_WEEK_CHARACTER_COUNT / JSON.stringify(buildAssignment()).length;
  return Array.from({ length }, () => buildAssignment({ date }));
}

/** Loads each list in order from a server with two large weeks, and stores the cache. */
async function storeLargeLists(...listArguments: ListAssignmentsApiArg[]): Promise<MemoryApi> {
  const server = new MemoryApi();
  server.fixtures.assignments = [CURRENT_WEEK.from, NEXT_WEEK.from].flatMap(buildLargeWeek);
  const { store, persistor } = await createSignedInRuntime(server);
  for (const listArgument of listArguments) {
    jest.advanceTimersByTime(1000);
    await store.dispatch(listAssignments.initiate(listArgument));
  }
  await persistor.flush();
  return server;
}

async function countCurrentWeekOffline(server: MemoryApi): Promise<number | undefined> {
  server.failRequests('*', 'offline');
  const { store } = await createRuntime(server);
  return (await store.dispatch(listAssignments.initiate(CURRENT_WEEK))).data?.items.length;
}

async function listStoredByteCounts(): Promise<number[]> {
  const values = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  return Object.values(values).map(value => Buffer.byteLength(String(value)));
}

const LARGE_WEEK_ASSIGNMENT_COUNT = buildLargeWeek(CURRENT_WEEK.from).length;

test('a week of 40 employees is readable offline after a restart', async () => {
  const server = await storeLargeLists(CURRENT_WEEK);

  expect(await countCurrentWeekOffline(server)).toBe(LARGE_WEEK_ASSIGNMENT_COUNT);
});

test.each([
  ['another week', NEXT_WEEK],
  ['the same week filtered by employee', { ...CURRENT_WEEK, employeeId: 'user-1' }],
])('loading %s does not evict the current week', async (_description, listArgument) => {
  const server = await storeLargeLists(CURRENT_WEEK, listArgument);

  expect(await countCurrentWeekOffline(server)).toBe(LARGE_WEEK_ASSIGNMENT_COUNT);
});

test('storage holds under 4 MB after two large weeks', async () => {
  await storeLargeLists(CURRENT_WEEK, NEXT_WEEK);

  const byteCounts = await listStoredByteCounts();
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(4_000_000);
});

test('no stored value of a large week exceeds Android’s 2 MB', async () => {
  await storeLargeLists(CURRENT_WEEK);

  expect(Math.max(...(await listStoredByteCounts()))).toBeLessThan(2_000_000);
});

test('past the query count bound the least recently used query is evicted', () => {
  const entries = Array.from({ length: MAX_CACHE_QUERY_COUNT + 1 }, (_, index) => [
    `query-${index}`,
    { endpointName: 'getRelation', data: {}, fulfilledTimeStamp: index },
  ]);

  const keptKeys = Object.keys(limitQueries(Object.fromEntries(entries) as Queries));

  expect(keptKeys).toHaveLength(MAX_CACHE_QUERY_COUNT);
  expect(keptKeys).not.toContain('query-0');
});
