import type { AxiosRequestConfig } from 'axios';

export type Socket = Pick<
  WebSocket,
  'onopen' | 'onmessage' | 'onerror' | 'onclose' | 'send' | 'close'
>;

export interface Network {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string): Socket;
}

export function createDeviceNetwork(apiUrl: string): Network {
  return { apiUrl, httpAdapter: 'xhr', openSocket: (url) => new WebSocket(url) };
}
