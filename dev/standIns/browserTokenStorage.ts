import type { TokenStorage } from '@/lib/services/tokenStorage';

const TOKENS_KEY = 'tokens';

export const browserTokenStorage: TokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  writeTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  removeTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
