import * as SecureStore from 'expo-secure-store';
import type { TokenPair } from '@/lib/api/types';

export interface TokenStorage {
  readTokens(): Promise<TokenPair | null>;
  writeTokens(tokens: TokenPair): Promise<void>;
  removeTokens(): Promise<void>;
}

const TOKENS_KEY = 'tokens';

export const secureTokenStorage: TokenStorage = {
  readTokens: async () => JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY)) ?? 'null'),
  writeTokens: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  removeTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
