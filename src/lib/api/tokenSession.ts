import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';
import type { Clock } from '@/lib/services/clock';
import type { TokenStorage } from '@/lib/services/tokenStorage';
import { refreshTokens } from './auth';
import { getResponseStatus, isAccountDeletedError } from './errors';
import type { TokenPair } from './types';

interface TokenClaims {
  sub: string;
  iat: number;
  exp: number;
}

export type RefreshRefusal = 'accountDeleted' | 'sessionEnded';

interface TokenSessionOptions {
  publicClient: AxiosInstance;
  tokenStorage: TokenStorage;
  clock: Clock;
  onRefreshRefused: (refusal: RefreshRefusal) => void;
}

export function getAccountId({ accessToken }: TokenPair): string {
  return jwtDecode<TokenClaims>(accessToken).sub;
}

/** Holds one account's tokens. Concurrent callers share a single refresh request. */
export class TokenSession {
  private pendingRefresh: Promise<void> | null = null;
  // Server time minus phone time. Without it, a fast phone clock would refresh on every request.
  private clockOffsetMs = 0;

  constructor(
    private tokens: TokenPair,
    private readonly options: TokenSessionOptions,
  ) {}

  async getAccessToken(): Promise<string> {
    const { accessToken } = this.tokens;
    const serverNowMs = this.options.clock.getNowMs() + this.clockOffsetMs;
    const isExpired = jwtDecode<TokenClaims>(accessToken).exp * 1000 <= serverNowMs;
    return isExpired ? this.replaceAccessToken(accessToken) : accessToken;
  }

  async replaceAccessToken(staleToken: string): Promise<string> {
    if (staleToken === this.tokens.accessToken) {
      this.pendingRefresh ??= this.requestTokens().finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    return this.tokens.accessToken;
  }

  private async requestTokens(): Promise<void> {
    const { publicClient, tokenStorage, clock, onRefreshRefused } = this.options;
    try {
      this.tokens = await refreshTokens(publicClient, this.tokens);
    } catch (error) {
      if (getResponseStatus(error) === 401)
        onRefreshRefused(isAccountDeletedError(error) ? 'accountDeleted' : 'sessionEnded');
      throw error;
    }
    this.clockOffsetMs =
      jwtDecode<TokenClaims>(this.tokens.accessToken).iat * 1000 - clock.getNowMs();
    await tokenStorage.writeTokens(this.tokens);
  }
}
