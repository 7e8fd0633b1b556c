import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRuntime, createSignedInRuntime } from '../../../dev/jest/renderApp';
import { writeStoredFixture } from '../../../dev/jest/storedFixtures';
import storedIndexed from '../../../dev/jest/storedIndexed.json';
import storedVersion1 from '../../../dev/jest/storedVersion1.json';
import storedVersion1Admin from '../../../dev/jest/storedVersion1Admin.json';
import { createEmployeeServer } from '../../../dev/jest/syncHelpers';
import { buildRelation } from '../../../dev/memoryApi/builders/relations';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import type { Runtime } from '../../app/store';
import { api } from '../api';
import { signedOut } from '../session';

const { getRelation, listOwnWork } = api.endpoints;
const RELOAD = { forceRefetch: true };
const RELATION = buildRelation({ name: 'Bakkerij Smit' });

const stringifySpy = jest.spyOn(JSON, 'stringify');
const setManySpy = jest.spyOn(AsyncStorage, 'setMany');

async function loadAndStoreResponses({ store, persistor }: Runtime): Promise<object[]> {
  const workList = await store.dispatch(listOwnWork.initiate(undefined, RELOAD)).unwrap();
  const argument = { relationId: RELATION.id };
  await store.dispatch(getRelation.initiate(argument, RELOAD));
  await persistor.flush();
  return [workList, getRelation.select(argument)(store.getState()).data!];
}

async function startWithStoredResponses(): Promise<{ server: MemoryApi; runtime: Runtime }> {
  const server = createEmployeeServer('Fam. Mulder');
  server.fixtures.relations.push(RELATION);
  const runtime = await createSignedInRuntime(server);
  await loadAndStoreResponses(runtime);
  stringifySpy.mockClear();
  setManySpy.mockClear();
  return { server, runtime };
}

function countSerializations(response: object): number {
  return stringifySpy.mock.calls.filter(([value]) => value === response).length;
}

function listWrittenChunks(): string[] {
  return setManySpy.mock.calls.flatMap(([chunks]) => Object.values(chunks));
}

test('responses that reload unchanged are neither serialized nor written', async () => {
  const { runtime } = await startWithStoredResponses();

  const responses = await loadAndStoreResponses(runtime);

  expect(responses.map(countSerializations)).toEqual([0, 0]);
  expect(listWrittenChunks()).toEqual([]);
});

test('responses that reload unchanged after a restart are neither serialized nor written', async () => {
  const { server } = await startWithStoredResponses();

  const responses = await loadAndStoreResponses(await createSignedInRuntime(server));

  expect(responses.map(countSerializations)).toEqual([0, 0]);
  expect(listWrittenChunks()).toEqual([]);
});

test('only the changed response is serialized and written, once', async () => {
  const { server, runtime } = await startWithStoredResponses();
  server.fixtures.relations = [{ ...RELATION, name: 'Bakkerij Bos' }];

  const responses = await loadAndStoreResponses(runtime);

  expect(responses.map(countSerializations)).toEqual([0, 1]);
  expect(listWrittenChunks()).toEqual([expect.stringContaining('Bakkerij Bos')]);
});

test('signing out leaves no chunk key', async () => {
  const { runtime } = await startWithStoredResponses();

  runtime.store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(0);

  expect((await AsyncStorage.getAllKeys()).sort()).toEqual(['persist:api', 'persist:session']);
});

test.each(['{"entr', '7', '{}'])(
  'the app starts with an empty cache from the index %s',
  async json => {
    await AsyncStorage.setItem('persist:api', json);

    const { store } = await createRuntime(new MemoryApi());

    expect(store.getState().api.retainedQueries).toEqual({});
  },
);

test.each([
  ['a cleaner', storedVersion1],
  ['an admin', storedVersion1Admin],
])('the single-value cache of %s migrates to an index without loss', async (_role, fixture) => {
  await writeStoredFixture(fixture);
  await (await createRuntime(new MemoryApi())).persistor.flush();

  const { store } = await createRuntime(new MemoryApi());

  expect(JSON.parse(String(await AsyncStorage.getItem('persist:api')))).toHaveProperty('entries');
  expect(store.getState().api.retainedQueries).toEqual(fixture['persist:api'].queries);
});

test('the indexed fixture restores its work list', async () => {
  await AsyncStorage.setMany(storedIndexed);

  const { store } = await createRuntime(new MemoryApi());

  expect(store.getState().api.retainedQueries).toEqual(storedVersion1['persist:api'].queries);
});
