import type { TokenStorage } from '../../src/services/device';

const STORAGE_KEY = 'preview:tokens';

/** Holds both tokens on the client, so that the preview signs in the way a phone does. */
export const keychainStandIn: TokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  saveTokens: async tokens => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
