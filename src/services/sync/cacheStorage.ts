import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistState } from 'redux-persist';
import { createTaskQueue } from '../../shared/utils/taskQueue';
import { isWorkList, type LoadedQueries, type LoadedQuery } from './cacheBound';
import { CHUNK_KEY_PREFIX, parseResponse, serializeResponse, type Chunks } from './responseChunks';

interface StoredCache {
  _persist: PersistState;
  queries: LoadedQueries;
}

/** The stored cache without its responses. */
interface CacheIndex {
  _persist: PersistState;
  entries: Record<string, Omit<LoadedQuery, 'data'> & { chunkKeys: string[] }>;
}

/** The first released format: redux-persist's default, in which each member is a JSON string. */
type SingleValueCache = Record<keyof StoredCache, string>;

const enqueueWrite = createTaskQueue();

async function readIndex(key: string): Promise<CacheIndex | SingleValueCache | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

async function readCache(key: string): Promise<StoredCache | undefined> {
  const index = await readIndex(key);
  if (!index) {
    return undefined;
  }
  if ('queries' in index) {
    return { _persist: JSON.parse(index._persist), queries: JSON.parse(index.queries) };
  }
  const storedValues = await AsyncStorage.getMany(
    Object.values(index.entries).flatMap(entry => entry.chunkKeys),
  );
  const queries: LoadedQueries = {};
  for (const [queryKey, { chunkKeys, ...query }] of Object.entries(index.entries)) {
    const data = parseResponse(chunkKeys, storedValues);
    if (data) {
      queries[queryKey] = { ...query, data } as LoadedQuery;
    }
  }
  return { _persist: index._persist, queries };
}

function serializeCache({ _persist, queries }: StoredCache): { index: CacheIndex; chunks: Chunks } {
  const index: CacheIndex = { _persist, entries: {} };
  const chunks: Chunks = {};
  for (const [queryKey, { data, ...query }] of Object.entries(queries)) {
    const responseChunks = serializeResponse(data);
    index.entries[queryKey] = { ...query, chunkKeys: Object.keys(responseChunks) };
    Object.assign(chunks, responseChunks);
  }
  return { index, chunks };
}

async function listStoredChunkKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(CHUNK_KEY_PREFIX));
}

async function listStoredWorkListKeys(key: string): Promise<string[]> {
  // An unreadable index must not block the write that replaces it.
  const index = await readIndex(key).catch(() => null);
  const entries = (index as Partial<CacheIndex> | null)?.entries ?? {};
  return Object.values(entries).find(isWorkList)?.chunkKeys ?? [];
}

async function removeChunks(chunkKeys: string[]): Promise<void> {
  if (chunkKeys.length > 0) {
    await AsyncStorage.removeMany(chunkKeys);
  }
}

/**
 * Compares cache with the keys in storage, so it also repairs what a failed write left behind.
 * Obsolete chunks are removed first to stay within the size bound, except those of a work list that
 * is being replaced: an interrupted write must leave one to show offline.
 */
async function writeCache(key: string, cache: StoredCache): Promise<void> {
  const { index, chunks } = serializeCache(cache);
  const storedKeys = new Set(await listStoredChunkKeys());
  const obsoleteKeys = [...storedKeys].filter(chunkKey => !(chunkKey in chunks));
  const newChunks = Object.entries(chunks).filter(([chunkKey]) => !storedKeys.has(chunkKey));
  const hasWorkList = Object.values(cache.queries).some(isWorkList);
  const workListKeys =
    hasWorkList && obsoleteKeys.length > 0 ? await listStoredWorkListKeys(key) : [];

  await removeChunks(obsoleteKeys.filter(chunkKey => !workListKeys.includes(chunkKey)));
  if (newChunks.length > 0) {
    await AsyncStorage.setMany(Object.fromEntries(newChunks));
  }
  await AsyncStorage.setItem(key, JSON.stringify(index));
  await removeChunks(obsoleteKeys.filter(chunkKey => workListKeys.includes(chunkKey)));
}

async function removeCache(key: string): Promise<void> {
  await AsyncStorage.removeMany([key, ...(await listStoredChunkKeys())]);
}

/** A redux-persist storage for unserialized state, which keeps each response under its own keys. */
export const cacheStorage = {
  getItem: readCache,

  setItem(key: string, cache: StoredCache): Promise<void> {
    // redux-persist mutates cache for its next write.
    const snapshot = { ...cache };
    return enqueueWrite(() => writeCache(key, snapshot));
  },

  removeItem(key: string): Promise<void> {
    return enqueueWrite(() => removeCache(key));
  },
};
