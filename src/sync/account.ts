import type { AxiosInstance } from 'axios';
import { revokeTokens } from '@/lib/api/auth';
import { createAuthenticatedClient, createPublicClient } from '@/lib/api/client';
import { serverApi } from '@/lib/api/serverApi';
import { getAccountId, TokenSession, type RefreshRefusal } from '@/lib/api/tokenSession';
import type { TokenPair } from '@/lib/api/types';
import type { SyncServices } from '@/lib/services/types';
import { createStore, type AppStore } from '@/store/store';
import { AccountStorage } from './accountStorage';
import { createArticleCache } from './articleCache';
import { MediaFiles } from './mediaFiles';
import { SyncEngine } from './syncEngine';
import { UploadQueue } from './uploadQueue';

/** Everything that exists for as long as one account is signed in. */
export interface Account {
  id: string;
  store: AppStore;
  storage: AccountStorage;
  client: AxiosInstance;
  session: TokenSession;
  sync: SyncEngine;
  media: MediaFiles;
  uploads: UploadQueue;
  /** Stops all activity. The stored records, files and queues stay for the account's next sign-in. */
  close(): Promise<void>;
  /** Stops all activity, and removes the account's data and tokens from the phone. */
  signOut(): Promise<void>;
}

export function openAccount(
  services: SyncServices,
  tokens: TokenPair,
  onRefreshRefused: (refusal: RefreshRefusal) => void,
): Account {
  const { network, tokenStorage, keyValueStorage, clock } = services;
  const id = getAccountId(tokens);
  const requests = new AbortController();
  const publicClient = createPublicClient(network, requests.signal);
  const session = new TokenSession(tokens, { publicClient, tokenStorage, clock, onRefreshRefused });
  const client = createAuthenticatedClient(network, session, requests.signal);
  const storage = new AccountStorage(keyValueStorage, id);
  const store = createStore({ client, articleCache: createArticleCache(storage) });
  const sync = new SyncEngine({ services, store, storage, client, session });
  const media = new MediaFiles(services.fileStore, client, id);
  const uploads = new UploadQueue({ services, store, storage, client, media });

  async function stopActivity(): Promise<void> {
    requests.abort();
    await Promise.all([sync.stop(), uploads.stop()]);
  }

  async function close(): Promise<void> {
    await stopActivity();
    // Cancels the cache's eviction timers, which would keep the store in memory.
    store.dispatch(serverApi.util.resetApiState());
    await storage.close();
  }

  async function signOut(): Promise<void> {
    await stopActivity();
    await media.removeAllFiles();
    await sync.clearStorage();
    await storage.close();
    await tokenStorage.removeTokens();
    // Signing out works offline. A token that cannot be revoked expires on the server.
    revokeTokens(createPublicClient(network), tokens).catch(() => undefined);
  }

  uploads.start();
  sync.start();
  return { id, store, storage, client, session, sync, media, uploads, close, signOut };
}
