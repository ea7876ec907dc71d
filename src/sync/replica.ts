import type { CollectionName, Profile, SyncedRecord, SyncPage } from '@/lib/api/types';
import type { Clock } from '@/lib/services/clock';
import { COLLECTION_NAMES, COLLECTIONS } from '@/store/collections';
import {
  partitionsLoaded,
  recordsCleared,
  recordsReceived,
  type ByCollection,
  type RecordsState,
} from '@/store/recordsSlice';
import type { AppStore } from '@/store/store';
import { profileReceived, pullCompleted } from '@/store/syncSlice';
import type { AccountStorage } from './accountStorage';
import { RecordStorage } from './recordStorage';
import type { WriteClock } from './writeClock';

export const INITIAL_CURSOR = '0';

const CHECKPOINT_KEY = 'checkpoint';
const LATEST_TIMESTAMP_KEY = 'latestTimestampMs';
const SMALL_COLLECTIONS = COLLECTION_NAMES.filter((name) => !COLLECTIONS[name].isLarge);
const LARGE_COLLECTIONS = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].isLarge);

interface Checkpoint {
  cursor: string;
  profile: Profile | null;
  lastSyncedAtMs: number | null;
}

/** The phone's copy of the server state, in the store and on disk. */
export class Replica {
  cursor = INITIAL_CURSOR;
  /** The account revision that the last pull reached. */
  revision: number | null = null;
  private readonly recordStorage: RecordStorage;
  // The journal cannot express the removal of records that have no tombstone.
  private needsCompaction = false;

  constructor(
    private readonly store: AppStore,
    private readonly storage: AccountStorage,
    private readonly writeClock: WriteClock,
    private readonly clock: Clock,
  ) {
    this.recordStorage = new RecordStorage(storage);
  }

  /** The profile, which opens the first screen, is dispatched before the large collections load. */
  async loadState(): Promise<void> {
    const checkpoint = await this.storage.readValue<Checkpoint>(CHECKPOINT_KEY);
    this.writeClock.observeTimestamp(
      (await this.storage.readValue<number>(LATEST_TIMESTAMP_KEY)) ?? 0,
    );
    this.cursor = checkpoint?.cursor ?? INITIAL_CURSOR;
    await this.recordStorage.loadJournal();

    this.store.dispatch(
      partitionsLoaded(await this.recordStorage.readCollections(SMALL_COLLECTIONS)),
    );
    if (checkpoint?.lastSyncedAtMs) this.store.dispatch(pullCompleted(checkpoint.lastSyncedAtMs));
    if (checkpoint?.profile) this.applyProfile(checkpoint.profile);
    this.store.dispatch(
      partitionsLoaded(await this.recordStorage.readCollections(LARGE_COLLECTIONS)),
    );
  }

  listRecords<Name extends CollectionName>(collection: Name): SyncedRecord<Name>[] {
    return Object.values(this.getConfirmed()[collection]).flat();
  }

  applyProfile(profile: Profile): void {
    this.store.dispatch(profileReceived(profile));
  }

  applyChanges(changes: ByCollection<SyncedRecord[]>): void {
    const previous = this.getConfirmed();
    this.store.dispatch(recordsReceived(changes));
    for (const collection of COLLECTION_NAMES) {
      const records = changes[collection] ?? [];
      for (const { updatedAt } of records) this.writeClock.observeTimestamp(Date.parse(updatedAt));
      if (this.getConfirmed()[collection] !== previous[collection])
        this.recordStorage.trackChanges(collection, records);
    }
  }

  applyPage(page: SyncPage): void {
    this.applyChanges(page.changes);
    this.cursor = page.cursor;
    this.revision = page.revision;
    if (!page.hasMore) this.store.dispatch(pullCompleted(this.clock.getNowMs()));
    this.applyProfile(page.profile);
  }

  replaceState(pages: readonly SyncPage[]): void {
    this.needsCompaction = true;
    this.store.dispatch(recordsCleared());
    for (const page of pages) this.applyPage(page);
  }

  /** The cursor is written last, so after a crash the next pull repeats what was not written. */
  async persistState({ canCompact = true } = {}): Promise<void> {
    const { profile, lastSyncedAtMs } = this.store.getState().sync;
    const checkpoint: Checkpoint = { cursor: this.cursor, profile, lastSyncedAtMs };

    await this.storage.writeValues([[LATEST_TIMESTAMP_KEY, this.writeClock.latestMs]]);
    if (this.needsCompaction || (canCompact && this.recordStorage.isJournalFull())) {
      await this.recordStorage.compactJournal(this.getConfirmed());
    } else {
      await this.recordStorage.appendChanges();
    }
    this.needsCompaction = false;
    await this.storage.writeValues([[CHECKPOINT_KEY, checkpoint]]);
  }

  /** Call before removing records, so an interrupted removal leads to a full download. */
  async removeCheckpoint(): Promise<void> {
    await this.storage.removeValues([CHECKPOINT_KEY]);
  }

  private getConfirmed(): RecordsState['confirmed'] {
    return this.store.getState().records.confirmed;
  }
}
