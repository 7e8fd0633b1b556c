import { CHUNK_LENGTH, parseResponse, serializeResponse } from './responseChunks';

const ANDROID_MAX_VALUE_BYTE_COUNT = 2_000_000;

/** Returns a response whose JSON has length characters. */
function buildResponse(length: number): string[] {
  return [''.padEnd(length - '[""]'.length, 'abcdefg')];
}

test.each([5, CHUNK_LENGTH, CHUNK_LENGTH + 1, 9 * CHUNK_LENGTH])(
  'a response of length %i parses back unchanged',
  length => {
    const response = buildResponse(length);

    const chunks = serializeResponse(response);

    expect(parseResponse(Object.keys(chunks), chunks)).toEqual(response);
  },
);

test('no chunk of three-byte characters exceeds Android’s limit', () => {
  const chunks = serializeResponse(['€'.repeat(4_000_000)]);

  const byteCounts = Object.values(chunks).map(chunk => Buffer.byteLength(chunk));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTE_COUNT);
});

test('a surrogate pair at a chunk boundary stays in one chunk', () => {
  const chunks = serializeResponse([`${'a'.repeat(CHUNK_LENGTH - '["'.length - 1)}👍`]);

  expect(Object.values(chunks)[1]).toBe('👍"]');
});

test('a response without its middle chunk is rejected, although the rest is valid JSON', () => {
  const chunks = serializeResponse(buildResponse(3 * CHUNK_LENGTH));
  const chunkKeys = Object.keys(chunks);

  expect(parseResponse(chunkKeys, { ...chunks, [chunkKeys[1]]: null })).toBeNull();
});

test('a truncated response is rejected', () => {
  expect(parseResponse(['key'], { key: '{"items":[' })).toBeNull();
});
