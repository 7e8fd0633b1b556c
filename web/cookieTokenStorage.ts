import type { Tokens, TokenStorage } from '../src/services/device';

/** Makes the first request after a reload answer 401, which refreshes through the cookie. */
const TOKENS_AFTER_RELOAD: Tokens = { accessToken: 'expired', refreshToken: 'cookie' };

let currentTokens: Tokens | null = TOKENS_AFTER_RELOAD;

/** The server keeps the refresh token in an HttpOnly cookie; the access token lives in memory only. */
export const cookieTokenStorage: TokenStorage = {
  requestHeaders: { 'X-Token-Transport': 'cookie' },
  loadTokens: async () => currentTokens,
  async saveTokens(tokens) {
    currentTokens = tokens;
  },
  async clearTokens() {
    currentTokens = null;
  },
};
