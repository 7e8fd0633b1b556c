import { nanoid } from '@reduxjs/toolkit';

export const CHUNK_KEY_PREFIX = 'persist:api:';
// Android reads at most 2 MB per value, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
export const CHUNK_LENGTH = 500_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** The parts of a response's JSON in order, by storage key. A key never gets another value. */
export type Chunks = Record<string, string>;

// Responses are immutable, and RTK Query keeps the same object when a reload returns equal data.
const chunksByResponse = new WeakMap<object, Chunks>();

function splitJson(json: string): Chunks {
  const chunks: Chunks = {};
  let startOffset = 0;
  while (startOffset < json.length) {
    const offset = startOffset + CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    const splitsSurrogatePair = (json.codePointAt(offset - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    const endOffset = splitsSurrogatePair ? offset - 1 : offset;
    chunks[CHUNK_KEY_PREFIX + nanoid()] = json.slice(startOffset, endOffset);
    startOffset = endOffset;
  }
  return chunks;
}

/** Serializes response on the first call, and returns the same chunks on every later one. */
export function serializeResponse(response: object): Chunks {
  const chunks = chunksByResponse.get(response) ?? splitJson(JSON.stringify(response));
  chunksByResponse.set(response, chunks);
  return chunks;
}

/**
 * Returns the response stored under chunkKeys, or null when a chunk is missing or corrupt.
 * serializeResponse returns these same chunks for the result.
 */
export function parseResponse(
  chunkKeys: string[],
  storedValues: Record<string, string | null>,
): object | null {
  const chunks: Chunks = {};
  for (const chunkKey of chunkKeys) {
    const chunk = storedValues[chunkKey];
    if (!chunk) {
      return null;
    }
    chunks[chunkKey] = chunk;
  }
  try {
    const response = JSON.parse(Object.values(chunks).join(''));
    chunksByResponse.set(response, chunks);
    return response;
  } catch {
    return null;
  }
}
