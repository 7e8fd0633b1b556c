import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LoadedQueries } from './cacheBound';
import { cacheStorage } from './cacheStorage';
import { CHUNK_LENGTH } from './responseChunks';

const KEY = 'persist:api';

type Responses = Record<string, object>;

function writeResponses(responsesByEndpoint: Responses): Promise<void> {
  const entries = Object.entries(responsesByEndpoint).map(([endpointName, data]) => [
    endpointName,
    { endpointName, data },
  ]);
  return cacheStorage.setItem(KEY, {
    _persist: { version: 1, rehydrated: true },
    queries: Object.fromEntries(entries) as LoadedQueries,
  });
}

async function readResponses(): Promise<Responses> {
  const { queries = {} } = (await cacheStorage.getItem(KEY)) ?? {};
  return Object.fromEntries(Object.entries(queries).map(([key, { data }]) => [key, data]));
}

async function listStoredChunks(): Promise<(string | null)[]> {
  const chunkKeys = (await AsyncStorage.getAllKeys()).filter(key => key !== KEY);
  return Object.values(await AsyncStorage.getMany(chunkKeys));
}

async function failWrite(method: 'setMany' | 'setItem', responses: Responses): Promise<void> {
  jest.spyOn(AsyncStorage, method).mockRejectedValueOnce(new Error('disk full'));
  await expect(writeResponses(responses)).rejects.toThrow('disk full');
}

test('empty storage reads as no cache', async () => {
  expect(await cacheStorage.getItem(KEY)).toBeUndefined();
});

test('a response of several chunks reads back unchanged', async () => {
  const responses = { listAssignments: [''.padEnd(3 * CHUNK_LENGTH, 'abcdefg')] };

  await writeResponses(responses);

  expect(await readResponses()).toEqual(responses);
});

test('replaced and evicted responses leave no chunk', async () => {
  await writeResponses({ listOwnWork: ['old'], getRelation: ['old'], getInvoice: ['evicted'] });

  await writeResponses({ listOwnWork: ['work'], getRelation: ['relation'] });

  expect(await listStoredChunks()).toEqual(['["work"]', '["relation"]']);
});

test('removeItem removes the index and every chunk, and no other key', async () => {
  await AsyncStorage.setItem('persist:session', '{}');
  await writeResponses({ listOwnWork: ['work'] });

  await cacheStorage.removeItem(KEY);

  expect(await AsyncStorage.getAllKeys()).toEqual(['persist:session']);
});

test('a write replaces an index that cannot be parsed', async () => {
  await AsyncStorage.setItem(KEY, '{"entr');

  await writeResponses({ listOwnWork: ['work'] });

  expect(await readResponses()).toEqual({ listOwnWork: ['work'] });
});

test('a write restores a chunk that another browser tab removed', async () => {
  const responses = { getRelation: ['relation'] };
  await writeResponses(responses);
  await AsyncStorage.clear();

  await writeResponses(responses);

  expect(await readResponses()).toEqual(responses);
});

test('a write does not overtake a slower, earlier one', async () => {
  jest
    .spyOn(AsyncStorage, 'getAllKeys')
    .mockImplementationOnce(() => new Promise(resolve => setTimeout(() => resolve([]), 1000)));

  const writes = [writeResponses({ getRelation: ['earlier'] }), writeResponses({})];
  await jest.advanceTimersByTimeAsync(1000);
  await Promise.all(writes);

  expect(await listStoredChunks()).toEqual([]);
});

describe.each(['setMany', 'setItem'] as const)('when %s fails', method => {
  test('the previous work list and the unchanged responses stay readable', async () => {
    const unchangedResponse = ['unchanged'];
    await writeResponses({
      listOwnWork: ['old'],
      getRelation: ['old'],
      getInvoice: unchangedResponse,
    });

    await failWrite(method, {
      listOwnWork: ['new'],
      getRelation: ['new'],
      getInvoice: unchangedResponse,
    });

    expect(await readResponses()).toEqual({ listOwnWork: ['old'], getInvoice: unchangedResponse });
  });

  test('the next write stores what is missing', async () => {
    const responses = { listOwnWork: ['work'] };
    await failWrite(method, responses);

    await writeResponses(responses);

    expect(await readResponses()).toEqual(responses);
  });

  test('the next write leaves no orphaned chunk', async () => {
    await writeResponses({ listOwnWork: ['first'] });
    await failWrite(method, { listOwnWork: ['second'] });

    await writeResponses({ listOwnWork: ['third'] });

    expect(await listStoredChunks()).toEqual(['["third"]']);
  });
});

test('emptying the cache removes the work list even when the index cannot be written', async () => {
  await writeResponses({ listOwnWork: ['work'] });

  await failWrite('setItem', {});

  expect(await listStoredChunks()).toEqual([]);
});
