import { createRuntime, createSignedInRuntime } from '../../../dev/jest/renderApp';
import { buildRelation } from '../../../dev/memoryApi/builders/relations';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { REQUEST_TIMEOUT_MS } from '../../config';
import { selectProfile } from '../session';
import { api } from './api';

const { listRelations, createRelation } = api.endpoints;

async function startWithExpiredToken() {
  const server = new MemoryApi();
  const { store } = await createSignedInRuntime(server);
  server.fixtures.accessToken = 'access-2';
  return { server, store };
}

test('concurrent requests with an expired token share one refresh', async () => {
  const { server, store } = await startWithExpiredToken();

  await Promise.all(
    ['a', 'b', 'c'].map(search => store.dispatch(listRelations.initiate({ search })).unwrap()),
  );

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh signs out', async () => {
  const { server, store } = await startWithExpiredToken();
  server.failRequests('POST /auth/refresh', { status: 401, code: 'invalid_refresh_token' });

  await store.dispatch(listRelations.initiate({}));

  expect(selectProfile(store.getState())).toBeNull();
});

test('a refresh without a connection keeps the session', async () => {
  const { server, store } = await startWithExpiredToken();
  server.failRequests('POST /auth/refresh', 'offline');

  await store.dispatch(listRelations.initiate({}));

  expect(selectProfile(store.getState())).not.toBeNull();
});

test('a request without an answer times out', async () => {
  const { store } = await createSignedInRuntime(new MemoryApi());
  globalThis.fetch = request =>
    new Promise((_resolve, reject) =>
      (request as Request).signal.addEventListener('abort', () =>
        reject((request as Request).signal.reason),
      ),
    );

  const result = store.dispatch(listRelations.initiate({}));
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1);

  expect((await result).error).toMatchObject({ kind: 'timeout' });
});

test('repeating a write whose response was lost reuses its idempotency key', async () => {
  const server = new MemoryApi();
  const { store } = await createSignedInRuntime(server);
  const relationInput = buildRelation();
  server.failRequests('POST /relations', 'lostResponse', 1);
  await store.dispatch(createRelation.initiate({ relationInput }));

  await store.dispatch(createRelation.initiate({ relationInput }));

  const [firstKey, secondKey] = server
    .listRequests('POST /relations')
    .map(request => request.headers.get('Idempotency-Key'));
  expect(firstKey).toBeTruthy();
  expect(secondKey).toBe(firstKey);
});

test('loaded data is available after a restart', async () => {
  const server = new MemoryApi();
  server.fixtures.relations.push(buildRelation());
  const firstRun = await createSignedInRuntime(server);
  await firstRun.store.dispatch(listRelations.initiate({}));
  await firstRun.persistor.flush();
  server.failRequests('*', 'offline');

  const { store } = await createRuntime(server);
  await store.dispatch(listRelations.initiate({}));

  expect(listRelations.select({})(store.getState()).data?.items).toEqual(server.fixtures.relations);
});
