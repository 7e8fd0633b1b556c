import AsyncStorage from '@react-native-async-storage/async-storage';
import { CHUNK_LENGTH, chunkedStorage } from './chunkedStorage';

const ANDROID_MAX_VALUE_BYTE_COUNT = 2_000_000;

async function listStoredValues(): Promise<string[]> {
  return Object.values(await AsyncStorage.getMany(await AsyncStorage.getAllKeys())).map(String);
}

test.each([1, CHUNK_LENGTH, CHUNK_LENGTH + 1, 9 * CHUNK_LENGTH])(
  'a value of length %i reads back unchanged',
  async length => {
    const value = ''.padEnd(length, 'abcdefg');

    await chunkedStorage.setItem('key', value);

    expect(await chunkedStorage.getItem('key')).toBe(value);
  },
);

test('a missing key reads as null', async () => {
  expect(await chunkedStorage.getItem('key')).toBeNull();
});

test('no chunk of three-byte characters exceeds Android’s limit', async () => {
  await chunkedStorage.setItem('key', '€'.repeat(4_000_000));

  const byteCounts = (await listStoredValues()).map(value => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTE_COUNT);
});

test('a surrogate pair at a chunk boundary stays in one chunk', async () => {
  await chunkedStorage.setItem('key', `${'a'.repeat(CHUNK_LENGTH - 1)}👍`);

  expect(await listStoredValues()).toContain('👍');
});

test('a shorter value leaves nothing of a longer one in storage', async () => {
  await chunkedStorage.setItem('key', 'a'.repeat(3 * CHUNK_LENGTH));

  await chunkedStorage.setItem('key', 'b');

  expect((await listStoredValues()).join('')).toBe('b');
});

test('removeItem removes every chunk', async () => {
  await chunkedStorage.setItem('key', 'a'.repeat(3 * CHUNK_LENGTH));

  await chunkedStorage.removeItem('key');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
