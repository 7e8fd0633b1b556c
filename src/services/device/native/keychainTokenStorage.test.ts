import * as Keychain from 'react-native-keychain';
import { keychainTokenStorage } from './keychainTokenStorage';

jest.mock('react-native-keychain', () => {
  const passwords = new Map<string, string>();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
    getGenericPassword: async ({ service }: { service: string }) =>
      passwords.has(service) && { password: passwords.get(service) },
    setGenericPassword: jest.fn(async (_name, password, { service }) =>
      passwords.set(service, password),
    ),
    resetGenericPassword: async ({ service }: { service: string }) => passwords.delete(service),
  };
});

const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

beforeEach(() => keychainTokenStorage.saveTokens(TOKENS));

test('saved tokens load again', async () => {
  expect(await keychainTokenStorage.loadTokens()).toEqual(TOKENS);
});

test('cleared tokens load as null', async () => {
  await keychainTokenStorage.clearTokens();

  expect(await keychainTokenStorage.loadTokens()).toBeNull();
});

test('tokens are readable while the phone is locked', () => {
  expect(jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'afterFirstUnlock',
  });
});
