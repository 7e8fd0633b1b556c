import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../types';

const service = 'nl.zeemplan.app.session';

export const keychainTokenStorage: TokenStorage = {
  async loadTokens() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async saveTokens(tokens) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // Background sync runs while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearTokens() {
    await Keychain.resetGenericPassword({ service });
  },
};
