import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRuntime, createSignedInRuntime } from '../../../dev/jest/renderApp';
import { createEmployeeServer } from '../../../dev/jest/syncHelpers';
import { buildRelation } from '../../../dev/memoryApi/builders/relations';
import { api } from '../api';
import { signedOut } from '../session';
import { MAX_CACHE_CHARACTER_COUNT } from './cacheBound';

const { getRelation, listOwnWork, listRelations } = api.endpoints;
const UNSUBSCRIBED = { subscribe: false };

/** Loads a relation for a screen that is then closed, and invalidates it as a write would. */
async function startWithInvalidatedRelation() {
  const server = createEmployeeServer();
  server.fixtures.relations.push(buildRelation({ name: 'Fam. Mulder' }));
  const runtime = await createSignedInRuntime(server);
  const argument = { relationId: server.fixtures.relations[0].id };
  await runtime.store.dispatch(getRelation.initiate(argument, UNSUBSCRIBED));
  runtime.store.dispatch(api.util.invalidateTags(['relations']));
  return { server, argument, ...runtime };
}

test('invalidated data is still readable offline', async () => {
  const { server, store, argument } = await startWithInvalidatedRelation();
  server.failRequests('*', 'offline');

  const { data } = await store.dispatch(getRelation.initiate(argument));

  expect(data?.name).toBe('Fam. Mulder');
});

test('invalidated data is still readable offline after a restart', async () => {
  const { server, persistor, argument } = await startWithInvalidatedRelation();
  await persistor.flush();
  server.failRequests('*', 'offline');
  const { store } = await createRuntime(server);

  const { data } = await store.dispatch(getRelation.initiate(argument));

  expect(data?.name).toBe('Fam. Mulder');
});

test('an invalidated entity is withheld while it reloads', async () => {
  const { store, argument } = await startWithInvalidatedRelation();

  store.dispatch(getRelation.initiate(argument));

  expect(getRelation.select(argument)(store.getState())).toMatchObject({ isLoading: true });
  expect(getRelation.select(argument)(store.getState()).data).toBeUndefined();
});

test('an entity that the server no longer has is not restored', async () => {
  const { server, store, argument } = await startWithInvalidatedRelation();
  server.fixtures.relations = [];

  const { data } = await store.dispatch(getRelation.initiate(argument));

  expect(data).toBeUndefined();
});

test('signing out removes retained data from storage', async () => {
  const { store, persistor } = await startWithInvalidatedRelation();
  await persistor.flush();

  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(0);

  const storedValues = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(Object.values(storedValues).join()).not.toContain('Fam. Mulder');
});

test('past the size bound the least recently used data goes, but never the work list', async () => {
  const server = createEmployeeServer('Fam. Mulder');
  server.fixtures.relations.push(
    buildRelation({ name: 'ab'.repeat(MAX_CACHE_CHARACTER_COUNT / 3) }),
  );
  const { store, persistor } = await createSignedInRuntime(server);
  await store.dispatch(listOwnWork.initiate());
  for (const search of ['a', 'b']) {
    jest.advanceTimersByTime(1000);
    await store.dispatch(listRelations.initiate({ search }));
  }

  await persistor.flush();

  const restarted = await createRuntime(server);
  expect(Object.keys(restarted.store.getState().api.retainedQueries)).toEqual([
    'listOwnWork(undefined)',
    'listRelations({"search":"b"})',
  ]);
});
