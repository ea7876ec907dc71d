import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface IdentityProvider {
  /** Resolves to null if the member cancels. */
  requestIdToken(): Promise<string | null>;
}

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

function getGoogleClient(): { clientId: string; redirectUri: string } {
  const [clientId, applicationId] =
    Platform.OS === 'ios'
      ? [process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID, Constants.expoConfig?.ios?.bundleIdentifier]
      : [process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID, Constants.expoConfig?.android?.package];
  if (!clientId)
    throw new Error(`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID is not set`);
  return { clientId, redirectUri: `${applicationId}:/oauthredirect` };
}

/** The OAuth authorization-code flow with PKCE, in the system browser. */
export const googleIdentityProvider: IdentityProvider = {
  async requestIdToken() {
    const client = getGoogleClient();
    const request = new AuthRequest({
      ...client,
      scopes: ['openid', 'email', 'profile'],
      prompt: Prompt.SelectAccount,
    });
    const result = await request.promptAsync(GOOGLE_ENDPOINTS);
    if (result.type === 'error' && result.params.error !== 'access_denied') {
      throw new Error(`Google authorization failed with code=${result.error?.code}`);
    }
    if (result.type !== 'success') return null;

    const { idToken } = await exchangeCodeAsync(
      {
        ...client,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      GOOGLE_ENDPOINTS,
    );
    if (!idToken) throw new Error('The Google token response has no id_token');
    return idToken;
  },
};
