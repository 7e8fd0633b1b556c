import type { Tokens, TokenStorage } from '../device';

/** Wraps storage so that the keychain is read once and not on every request. */
export function cacheTokens(storage: TokenStorage): TokenStorage {
  let cachedTokens: Tokens | null = null;
  return {
    requestHeaders: storage.requestHeaders,
    async loadTokens() {
      cachedTokens ??= await storage.loadTokens();
      return cachedTokens;
    },
    saveTokens(tokens) {
      cachedTokens = tokens;
      return storage.saveTokens(tokens);
    },
    async clearTokens() {
      await storage.clearTokens();
      cachedTokens = null;
    },
  };
}
