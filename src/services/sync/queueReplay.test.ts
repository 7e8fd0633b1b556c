import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSignedInRuntime } from '../../../dev/jest/renderApp';
import { createEmployeeServer, PATCH_ROUTE, setOnline } from '../../../dev/jest/syncHelpers';
import type { Failure } from '../../../dev/memoryApi/MemoryApi';
import { api } from '../api';
import { profileLoaded, selectProfile, signedOut } from '../session';
import { enqueueChange } from './queueActions';
import { replayQueue } from './queueReplay';
import type { ProgressPatch } from './queueSlice';
import { loadQueue } from './queueStorage';
import { watchQueue } from './watchQueue';

const USER_ID = 'user-1';
const DONE: ProgressPatch = { status: 'done' };
const THREE_NOTES = ['1', '2', '3'].map(completionNote => ({ completionNote }));

async function startWithQueue(...patches: ProgressPatch[]) {
  const server = createEmployeeServer('Fam. Mulder');
  const runtime = await createSignedInRuntime(server);
  for (const patch of patches) {
    await runtime.store.dispatch(enqueueChange(server.fixtures.assignments[0], patch));
  }
  return { server, runtime, store: runtime.store };
}

function loadInParallel({ store }: Awaited<ReturnType<typeof startWithQueue>>) {
  return ['a', 'b', 'c', 'd', 'e'].map(search =>
    store.dispatch(api.endpoints.listRelations.initiate({ search })),
  );
}

test.each<Failure>([
  'offline',
  'lostResponse',
  { status: 429, code: 'too_many_requests' },
  { status: 503, code: 'internal_error' },
  { status: 404, code: 'internal_error' },
])('a change stays queued after %j', async failure => {
  const { server, store } = await startWithQueue(DONE);
  server.failRequests(PATCH_ROUTE, failure);

  await store.dispatch(replayQueue(USER_ID));

  expect(store.getState().queue.pending).toHaveLength(1);
});

test('a replay after a lost response repeats the request and flags nothing', async () => {
  const { server, store } = await startWithQueue(DONE);
  server.failRequests(PATCH_ROUTE, 'lostResponse', 1);
  await store.dispatch(replayQueue(USER_ID));
  jest.setSystemTime(Date.now() + 3_600_000);

  await store.dispatch(replayQueue(USER_ID));

  const [first, second] = server.listRequests(PATCH_ROUTE);
  expect(first.body).toEqual({ status: 'done', doneAt: expect.stringMatching(/T09:00/) });
  expect(second.body).toEqual(first.body);
  expect(second.headers.get('Idempotency-Key')).toBe(first.headers.get('Idempotency-Key'));
  expect(store.getState().queue).toMatchObject({ pending: [], refused: [] });
});

test('with an expired token, one refresh serves five requests and three changes in order', async () => {
  const context = await startWithQueue(...THREE_NOTES);
  const { server, store } = context;
  server.fixtures.accessToken = 'access-2';

  const [, ...results] = await Promise.all([
    store.dispatch(replayQueue(USER_ID)),
    ...loadInParallel(context),
  ]);

  const authorizedPatches = server
    .listRequests(PATCH_ROUTE)
    .filter(request => request.headers.get('Authorization') === 'Bearer access-2');
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  expect(results.map(result => result.status)).toEqual(Array(5).fill('fulfilled'));
  expect(authorizedPatches.map(request => request.body)).toEqual(THREE_NOTES);
});

test('a refresh that times out keeps the session and all three changes', async () => {
  const context = await startWithQueue(...THREE_NOTES);
  const { server, store } = context;
  server.fixtures.accessToken = 'access-2';
  globalThis.fetch = input => {
    const request = input as Request;
    return request.url.endsWith('/auth/refresh')
      ? new Promise((_resolve, reject) =>
          request.signal.addEventListener('abort', () => reject(request.signal.reason)),
        )
      : server.fetch(request);
  };

  const requests = Promise.all([store.dispatch(replayQueue(USER_ID)), ...loadInParallel(context)]);
  await jest.advanceTimersByTimeAsync(60_000);
  await requests;

  expect(selectProfile(store.getState())).not.toBeNull();
  expect(store.getState().queue.pending).toHaveLength(3);
});

test('an accepted change leaves the queue once the work list has reloaded', async () => {
  const { store } = await startWithQueue(DONE);
  await store.dispatch(replayQueue(USER_ID));

  await store.dispatch(api.endpoints.listOwnWork.initiate());
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().queue.accepted).toEqual([]);
});

test('a refused Done is reported with the note that followed it', async () => {
  const { server, store } = await startWithQueue(DONE, { completionNote: 'Gate was open' });
  server.fixtures.assignments = [];

  await store.dispatch(replayQueue(USER_ID));

  expect(server.listRequests('POST /refused-work').map(request => request.body)).toMatchObject([
    { relationName: 'Fam. Mulder', completionNote: 'Gate was open' },
  ]);
});

test('a refused Done is reported with the amount that was received', async () => {
  const payment = { onSitePaymentMethod: 'cash', onSitePaymentCents: 4840 } as const;
  const { server, store } = await startWithQueue({ ...DONE, ...payment });
  server.fixtures.assignments = [];

  await store.dispatch(replayQueue(USER_ID));

  expect(server.listRequests('POST /refused-work')[0].body).toMatchObject(payment);
});

test('a refused Done that was undone is not reported', async () => {
  const { server, store } = await startWithQueue(DONE, { status: 'planned' });
  server.fixtures.assignments = [];

  await store.dispatch(replayQueue(USER_ID));

  expect(server.listRequests('POST /refused-work')).toEqual([]);
});

test('a refused Done stays queued until its report has arrived', async () => {
  const { server, store } = await startWithQueue(DONE);
  server.fixtures.assignments = [];
  server.failRequests('POST /refused-work', 'offline');

  await store.dispatch(replayQueue(USER_ID));

  expect(store.getState().queue.pending).toHaveLength(1);
});

test('the queue survives a forced sign-out', async () => {
  const { server, store } = await startWithQueue(DONE);
  server.fixtures.accessToken = 'access-2';
  server.failRequests('POST /auth/refresh', { status: 401, code: 'invalid_refresh_token' });

  await store.dispatch(replayQueue(USER_ID));

  expect(selectProfile(store.getState())).toBeNull();
  expect((await store.dispatch(loadQueue(USER_ID))).pending).toHaveLength(1);
});

test('a queue is not replayed while another user is signed in', async () => {
  const { server, store } = await startWithQueue(DONE);
  store.dispatch(signedOut());
  store.dispatch(profileLoaded({ ...server.fixtures.profile, id: 'user-2' }));

  await store.dispatch(replayQueue(USER_ID));

  expect(server.listRequests(PATCH_ROUTE)).toEqual([]);
});

test('an unreadable queue is set aside and not overwritten', async () => {
  await AsyncStorage.setItem(`queue:${USER_ID}`, '{"version":1,"pend');

  await startWithQueue(DONE);

  const values = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(Object.values(values)).toContain('{"version":1,"pend');
});

test('a server error is retried without a new trigger', async () => {
  const { server, store } = await startWithQueue(DONE);
  server.failRequests(PATCH_ROUTE, { status: 500, code: 'internal_error' }, 4);

  watchQueue(store, USER_ID);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.fixtures.assignments[0].status).toBe('done');
});

test('reconnecting replays without waiting for the retry delay', async () => {
  const { server, runtime, store } = await startWithQueue(DONE);
  setOnline(server, runtime, false);
  watchQueue(store, USER_ID);
  await jest.advanceTimersByTimeAsync(100);

  setOnline(server, runtime, true);
  await jest.advanceTimersByTimeAsync(100);

  expect(server.fixtures.assignments[0].status).toBe('done');
});
