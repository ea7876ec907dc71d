import { secureTokenStorage } from '@/lib/services/tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => values.set(key, value),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => secureTokenStorage.writeTokens(tokens));

it('reads the tokens that it wrote', async () => {
  expect(await secureTokenStorage.readTokens()).toEqual(tokens);
});

it('reads null after removal', async () => {
  await secureTokenStorage.removeTokens();
  expect(await secureTokenStorage.readTokens()).toBeNull();
});
