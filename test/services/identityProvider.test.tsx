import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { googleIdentityProvider } from '@/lib/services/identityProvider';

// expo-auth-session itself is real. Only the modules under it are replaced.
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('base64'),
  };
});

const REDIRECT_URI = 'app.deedbook:/oauthredirect';
const fetchToken = jest.fn();

function getAuthorizationParams() {
  const [url] = jest.mocked(openAuthSessionAsync).mock.lastCall!;
  return Object.fromEntries(new URL(url).searchParams);
}

function mockRedirect(params: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    const query = new URLSearchParams({ state: getAuthorizationParams().state, ...params });
    return { type: 'success', url: `${REDIRECT_URI}?${query}` };
  });
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
  mockRedirect({ code: '4/code' });
  globalThis.fetch = fetchToken.mockResolvedValue({
    ok: true,
    headers: new Headers({ 'content-type': 'application/json' }),
    json: async () => ({ access_token: 'access-token', id_token: 'id-token' }),
  });
});

it("uses the platform's client id and the application id's redirect", async () => {
  await googleIdentityProvider.requestIdToken();
  expect(getAuthorizationParams()).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
  });
});

it("exchanges the redirect's code for the ID token", async () => {
  expect(await googleIdentityProvider.requestIdToken()).toBe('id-token');
  expect(new URLSearchParams(fetchToken.mock.lastCall[1].body).get('code')).toBe('4/code');
});

it('sends the verifier of its PKCE challenge', async () => {
  await googleIdentityProvider.requestIdToken();
  const verifier = new URLSearchParams(fetchToken.mock.lastCall[1].body).get('code_verifier')!;
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(
    getAuthorizationParams().code_challenge,
  );
});

it("rejects a redirect with another request's state", async () => {
  mockRedirect({ code: '4/code', state: 'other' });
  await expect(googleIdentityProvider.requestIdToken()).rejects.toThrow('state_mismatch');
});

it('resolves to null if the member refuses consent', async () => {
  mockRedirect({ error: 'access_denied' });
  expect(await googleIdentityProvider.requestIdToken()).toBeNull();
});

it.each(['cancel', 'dismiss'])('resolves to null if the browser ends with %s', async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type } as never);
  expect(await googleIdentityProvider.requestIdToken()).toBeNull();
});
