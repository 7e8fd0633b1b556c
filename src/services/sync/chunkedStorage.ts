import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

// Android reads at most 2 MB per value, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
export const CHUNK_LENGTH = 500_000;
// Every write replaces all chunks, so none of a longer, earlier value remains.
const CHUNK_COUNT = 8;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** The first chunk has key itself, so a value that was stored whole reads as a single chunk. */
function listChunkKeys(key: string): string[] {
  return Array.from({ length: CHUNK_COUNT }, (_, index) => (index === 0 ? key : `${key}:${index}`));
}

/** Returns the offset in value at which a chunk starts. The last chunk takes the remainder. */
function getChunkOffset(value: string, chunkIndex: number): number {
  if (chunkIndex === CHUNK_COUNT) {
    return value.length;
  }
  const offset = chunkIndex * CHUNK_LENGTH;
  // Half of a surrogate pair has no UTF-8 encoding.
  const splitsSurrogatePair = (value.codePointAt(offset - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
  return splitsSurrogatePair ? offset - 1 : offset;
}

/** A redux-persist storage that splits each value over several AsyncStorage keys. */
export const chunkedStorage: Storage = {
  async getItem(key: string): Promise<string | null> {
    const chunkKeys = listChunkKeys(key);
    const chunks = await AsyncStorage.getMany(chunkKeys);
    return chunks[key] && chunkKeys.map(chunkKey => chunks[chunkKey] ?? '').join('');
  },

  setItem(key: string, value: string): Promise<void> {
    const entries = listChunkKeys(key).map((chunkKey, index) => [
      chunkKey,
      value.slice(getChunkOffset(value, index), getChunkOffset(value, index + 1)),
    ]);
    return AsyncStorage.setMany(Object.fromEntries(entries));
  },

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeMany(listChunkKeys(key));
  },
};
