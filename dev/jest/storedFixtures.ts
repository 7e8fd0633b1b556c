import AsyncStorage from '@react-native-async-storage/async-storage';

/** redux-persist serializes each top-level member separately. */
function serializeMembers(members: object): string {
  return JSON.stringify(
    Object.fromEntries(Object.entries(members).map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

/** Writes each key of fixture to AsyncStorage, serialized as the release that stored it did. */
export async function writeStoredFixture(fixture: Record<string, object>): Promise<void> {
  for (const [key, value] of Object.entries(fixture)) {
    const json = key.startsWith('persist:') ? serializeMembers(value) : JSON.stringify(value);
    await AsyncStorage.setItem(key, json);
  }
}
