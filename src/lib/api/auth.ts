import type { AxiosInstance } from 'axios';
import type { Schemas, TokenPair } from './types';

export async function exchangeIdToken(
  client: AxiosInstance,
  body: Schemas['SignInRequest'],
): Promise<TokenPair> {
  return (await client.post<TokenPair>('/auth/google', body)).data;
}

export async function refreshTokens(
  client: AxiosInstance,
  { refreshToken }: TokenPair,
): Promise<TokenPair> {
  return (await client.post<TokenPair>('/auth/refresh', { refreshToken })).data;
}

export async function revokeTokens(
  client: AxiosInstance,
  { refreshToken }: TokenPair,
): Promise<void> {
  await client.post('/auth/sign-out', { refreshToken });
}
