import { splitIntoChunks } from '@/domain/arrays';
import type { CollectionName, Profile, SyncedRecord, SyncPage } from '@/lib/api/types';
import type { Clock } from '@/lib/services/clock';
import { COLLECTION_NAMES, COLLECTIONS } from '@/store/collections';
import type { Partition, Partitions } from '@/store/partitions';
import {
  partitionsLoaded,
  recordsCleared,
  recordsReceived,
  type ByCollection,
} from '@/store/recordsSlice';
import type { AppStore } from '@/store/store';
import { profileReceived, pullCompleted } from '@/store/syncSlice';
import type { AccountStorage } from './accountStorage';
import type { WriteClock } from './writeClock';

export const INITIAL_CURSOR = '0';

const CHECKPOINT_KEY = 'checkpoint';
const LATEST_TIMESTAMP_KEY = 'latestTimestampMs';
const RECORDS_KEY_PREFIX = 'records/';
// Bounds the JSON that is parsed or serialised without yielding to the interface.
const PARTITIONS_PER_OPERATION = 16;

interface Checkpoint {
  cursor: string;
  profile: Profile | null;
  lastSyncedAtMs: number | null;
}

function getKeyPrefix(collection: CollectionName): string {
  return `${RECORDS_KEY_PREFIX}${collection}/`;
}

/** The phone's copy of the server state, in the store and on disk. */
export class Replica {
  cursor = INITIAL_CURSOR;
  /** The account revision that the last pull reached. */
  revision: number | null = null;
  private readonly persistedPartitions = new WeakSet<Partition>();

  constructor(
    private readonly store: AppStore,
    private readonly storage: AccountStorage,
    private readonly writeClock: WriteClock,
    private readonly clock: Clock,
  ) {}

  /** The profile, which opens the first screen, is dispatched before the large collections load. */
  async loadState(): Promise<void> {
    const keys = await this.storage.listKeys(RECORDS_KEY_PREFIX);
    const checkpoint = await this.storage.readValue<Checkpoint>(CHECKPOINT_KEY);
    this.writeClock.observeTimestamp(
      (await this.storage.readValue<number>(LATEST_TIMESTAMP_KEY)) ?? 0,
    );
    this.cursor = checkpoint?.cursor ?? INITIAL_CURSOR;

    await this.loadCollections(
      COLLECTION_NAMES.filter((name) => !COLLECTIONS[name].isLarge),
      keys,
    );
    if (checkpoint?.lastSyncedAtMs) this.store.dispatch(pullCompleted(checkpoint.lastSyncedAtMs));
    if (checkpoint?.profile) this.applyProfile(checkpoint.profile);
    await this.loadCollections(
      COLLECTION_NAMES.filter((name) => COLLECTIONS[name].isLarge),
      keys,
    );
  }

  listRecords(collection: CollectionName): SyncedRecord[] {
    return Object.values(this.store.getState().records.confirmed[collection]).flat();
  }

  applyProfile(profile: Profile): void {
    this.store.dispatch(profileReceived(profile));
  }

  applyChanges(changes: ByCollection<SyncedRecord[]>): void {
    for (const { updatedAt } of Object.values(changes).flat()) {
      this.writeClock.observeTimestamp(Date.parse(updatedAt));
    }
    this.store.dispatch(recordsReceived(changes));
  }

  applyPage(page: SyncPage): void {
    this.applyChanges(page.changes);
    this.cursor = page.cursor;
    this.revision = page.revision;
    if (!page.hasMore) this.store.dispatch(pullCompleted(this.clock.getNowMs()));
    this.applyProfile(page.profile);
  }

  replaceState(pages: readonly SyncPage[]): void {
    this.store.dispatch(recordsCleared());
    for (const page of pages) this.applyPage(page);
  }

  /** The cursor is written last, so after a crash the next pull repeats what was not written. */
  async persistState(): Promise<void> {
    const { records, sync } = this.store.getState();
    const changedPartitions = COLLECTION_NAMES.flatMap((collection) =>
      Object.entries(records.confirmed[collection])
        .filter(([, partition]) => !this.persistedPartitions.has(partition))
        .map(([key, partition]): [string, Partition] => [
          getKeyPrefix(collection) + key,
          partition,
        ]),
    );
    const checkpoint: Checkpoint = {
      cursor: this.cursor,
      profile: sync.profile,
      lastSyncedAtMs: sync.lastSyncedAtMs,
    };

    await this.storage.writeValues([[LATEST_TIMESTAMP_KEY, this.writeClock.latestMs]]);
    for (const chunk of splitIntoChunks(changedPartitions, PARTITIONS_PER_OPERATION)) {
      await this.storage.writeValues(chunk);
      for (const [, partition] of chunk) this.persistedPartitions.add(partition);
    }
    await this.storage.writeValues([[CHECKPOINT_KEY, checkpoint]]);
  }

  /** Call before removing records, so an interrupted removal leads to a full download. */
  async removeCheckpoint(): Promise<void> {
    await this.storage.removeValues([CHECKPOINT_KEY]);
  }

  private async loadCollections(collections: CollectionName[], keys: string[]): Promise<void> {
    const loaded: ByCollection<Partitions> = {};
    for (const collection of collections) {
      loaded[collection] = await this.readPartitions(getKeyPrefix(collection), keys);
    }
    this.store.dispatch(partitionsLoaded(loaded));
  }

  private async readPartitions(keyPrefix: string, keys: string[]): Promise<Partitions> {
    const partitions: Record<string, Partition> = {};
    const collectionKeys = keys.filter((key) => key.startsWith(keyPrefix));
    for (const chunk of splitIntoChunks(collectionKeys, PARTITIONS_PER_OPERATION)) {
      for (const [key, partition] of await this.storage.readValues<Partition>(chunk)) {
        partitions[key.slice(keyPrefix.length)] = partition;
        this.persistedPartitions.add(partition);
      }
    }
    return partitions;
  }
}
