import type { AxiosInstance } from 'axios';
import type { RejectedEntry, Write } from '@/domain/records/writes';
import { isNetworkError } from '@/lib/api/errors';
import type { TokenSession } from '@/lib/api/tokenSession';
import type { SyncServices } from '@/lib/services/types';
import type { AppStore } from '@/store/store';
import { connectivityChanged, syncEnded, syncStarted, type SyncFailure } from '@/store/syncSlice';
import { StorageError, type AccountStorage } from './accountStorage';
import { Outbox } from './outbox';
import { pullChanges } from './pullChanges';
import { replayOutbox } from './replayOutbox';
import { Replica } from './replica';
import { RevisionSocket } from './revisionSocket';
import { TaskLoop } from './taskLoop';
import { WriteClock } from './writeClock';

interface SyncEngineOptions {
  services: SyncServices;
  store: AppStore;
  storage: AccountStorage;
  client: AxiosInstance;
  session: TokenSession;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof StorageError) return 'storage';
  return isNetworkError(error) ? 'network' : 'server';
}

/** Decides when to sync. One loop loads the disk once, then pushes and pulls. See docs/sync.md. */
export class SyncEngine {
  private readonly outbox: Outbox;
  private readonly replica: Replica;
  private readonly socket: RevisionSocket;
  private readonly loop = new TaskLoop(() => this.runSync());
  private isOutboxLoaded = false;
  private isReplicaLoaded = false;
  private unsubscribeConnectivity?: () => void;

  constructor(private readonly options: SyncEngineOptions) {
    const { services, store, storage, session } = options;
    const writeClock = new WriteClock(services.clock);
    this.outbox = new Outbox(store, storage, writeClock);
    this.replica = new Replica(store, storage, writeClock, services.clock);
    this.socket = new RevisionSocket(services.network, session, (revision) =>
      this.handleRevision(revision),
    );
  }

  start(): void {
    this.unsubscribeConnectivity = this.options.services.connectivity.subscribe((isOnline) => {
      this.options.store.dispatch(connectivityChanged(isOnline));
      if (isOnline) this.socket.connect();
      else this.socket.disconnect();
      void this.requestSync();
    });
  }

  async stop(): Promise<void> {
    this.unsubscribeConnectivity?.();
    this.socket.disconnect();
    await this.loop.stop();
  }

  /** Resolves when the attempt ends. A failure is reported in the store and retried. */
  requestSync(): Promise<void> {
    return this.loop.requestRun();
  }

  /** Resolves once writes are on disk and in the store. Rejects with StorageError otherwise. */
  async saveWrites(writes: readonly Write[]): Promise<void> {
    await this.outbox.enqueueWrites(writes);
    void this.requestSync();
  }

  async retryRejected(entries: RejectedEntry[]): Promise<void> {
    await this.outbox.requeueEntries(entries);
    void this.requestSync();
  }

  discardRejected(entries: RejectedEntry[]): Promise<void> {
    return this.outbox.removeEntries(entries);
  }

  /** Removes everything that the phone stores for the account. Call after stop(). */
  async clearStorage(): Promise<void> {
    const { storage } = this.options;
    await this.replica.removeCheckpoint();
    await storage.removeValues(await storage.listKeys(''));
  }

  private async handleRevision(revision: number): Promise<void> {
    // The announcement of this phone's own write arrives while its pull is still running.
    await this.loop.waitUntilIdle();
    if (revision !== this.replica.revision) await this.requestSync();
  }

  private async loadStorage(): Promise<void> {
    if (!this.isOutboxLoaded) await this.outbox.loadEntries();
    this.isOutboxLoaded = true;
    if (!this.isReplicaLoaded) await this.replica.loadState();
    this.isReplicaLoaded = true;
  }

  private async runSync(): Promise<void> {
    const { store, client } = this.options;
    store.dispatch(syncStarted());
    try {
      await this.loadStorage();
      if (store.getState().sync.isOnline) {
        await replayOutbox(client, this.outbox, this.replica);
        await pullChanges(client, this.outbox, this.replica);
      }
      store.dispatch(syncEnded(null));
    } catch (error) {
      store.dispatch(syncEnded(classifyFailure(error)));
      throw error;
    }
  }
}
