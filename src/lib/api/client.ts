import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { Network } from '@/lib/services/network';
import type { TokenSession } from './tokenSession';

const REQUEST_TIMEOUT_MS = 30_000;

export function createPublicClient(
  { apiUrl, httpAdapter }: Network,
  signal?: AbortSignal,
): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
    // A 200 that is not JSON, such as a captive portal's page, must fail instead of confirming a write.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
}

/** Sends the access token, and repeats a request once after refreshing it on a 401. */
export function createAuthenticatedClient(
  network: Network,
  session: TokenSession,
  signal: AbortSignal,
): AxiosInstance {
  const client = createPublicClient(network, signal);
  const retryClient = createPublicClient(network, signal);

  client.interceptors.request.use(async (config) => {
    config.headers.setAuthorization(`Bearer ${await session.getAccessToken()}`);
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    const { config } = error.response;
    const refusedToken = String(config.headers.Authorization).replace('Bearer ', '');
    config.headers.setAuthorization(`Bearer ${await session.replaceAccessToken(refusedToken)}`);
    return retryClient.request(config);
  });

  return client;
}
