import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';
import { googleIdentityProvider } from '@/lib/services/identityProvider';

const mockPrompt = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(() => ({ promptAsync: mockPrompt, codeVerifier: 'verifier' })),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
  Prompt: {},
}));

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
  mockPrompt.mockResolvedValue({ type: 'success', params: { code: 'code' } });
});

it("uses the platform's client id and the application id's redirect", async () => {
  await googleIdentityProvider.requestIdToken();
  expect(jest.mocked(AuthRequest).mock.lastCall?.[0]).toMatchObject({
    clientId: `${Platform.OS}-client`,
    redirectUri: 'app.deedbook:/oauthredirect',
  });
});

it('exchanges the code with the PKCE verifier', async () => {
  await googleIdentityProvider.requestIdToken();
  expect(jest.mocked(exchangeCodeAsync).mock.lastCall?.[0]).toMatchObject({
    code: 'code',
    extraParams: { code_verifier: 'verifier' },
  });
});

it.each([{ type: 'dismiss' }, { type: 'error', params: { error: 'access_denied' } }])(
  'resolves to null for %j',
  async (result) => {
    mockPrompt.mockResolvedValue(result);
    expect(await googleIdentityProvider.requestIdToken()).toBeNull();
  },
);
