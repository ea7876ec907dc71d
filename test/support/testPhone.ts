import { AxiosError } from 'axios';
import type { CollectionName, TokenPair } from '@/lib/api/types';
import type { Socket } from '@/lib/services/network';
import type { SyncServices } from '@/lib/services/types';
import { selectRecords } from '@/store/recordSelectors';
import { openAccount, type Account } from '@/sync/account';
import { MemoryFileStore } from './memoryFileStore';
import type { MemoryServer } from './memoryServer';
import { MemoryStorage } from './memoryStorage';

const openAccounts: Account[] = [];
afterEach(() => Promise.all(openAccounts.splice(0).map((account) => account.close())));

/** A phone's storage, clock and connection to a server. launch() runs the real sync code on them. */
export class TestPhone {
  readonly storage = new MemoryStorage();
  readonly fileStore = new MemoryFileStore();
  readonly sockets: (Socket & { url: string })[] = [];
  readonly onRefreshRefused = jest.fn();
  readonly services: SyncServices;
  clockSkewMs = 0;
  tokens: TokenPair | null;
  account!: Account;
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(server: Pick<MemoryServer, 'apiUrl' | 'nowMs' | 'issueTokens' | 'adapter'>) {
    this.tokens = server.issueTokens();
    this.services = {
      fileStore: this.fileStore,
      keyValueStorage: this.storage,
      clock: {
        getNowMs: () => server.nowMs + this.clockSkewMs,
        getTimeZone: () => 'Africa/Johannesburg',
      },
      connectivity: {
        subscribe: (listener) => {
          this.listeners.add(listener);
          listener(this.isOnline);
          return () => void this.listeners.delete(listener);
        },
      },
      network: {
        apiUrl: server.apiUrl,
        httpAdapter: (config) =>
          this.isOnline
            ? server.adapter(config)
            : Promise.reject(new AxiosError('Offline', AxiosError.ERR_NETWORK, config)),
        openSocket: (url) => {
          const socket = {
            url,
            onopen: null,
            onmessage: null,
            onerror: null,
            onclose: null,
            send: jest.fn(),
            close: jest.fn(),
          };
          this.sockets.push(socket);
          return socket;
        },
      },
      tokenStorage: {
        readTokens: async () => this.tokens,
        writeTokens: async (tokens) => void (this.tokens = tokens),
        removeTokens: async () => void (this.tokens = null),
      },
    };
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }

  /** Starts or restarts the app's sync code, and waits for its first run. */
  async launch(): Promise<this> {
    await this.account?.close();
    this.account = openAccount(this.services, this.tokens!, this.onRefreshRefused);
    openAccounts.push(this.account);
    await this.syncRecords();
    return this;
  }

  syncRecords(): Promise<void> {
    return this.account.sync.requestSync();
  }

  getState() {
    return this.account.store.getState();
  }

  listRecords<Name extends CollectionName>(collection: Name) {
    return selectRecords(this.getState(), collection);
  }
}
