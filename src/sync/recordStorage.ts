import { splitIntoChunks, sumBy } from '@/domain/arrays';
import type { CollectionName, SyncedRecord } from '@/lib/api/types';
import { COLLECTION_NAMES } from '@/store/collections';
import { mergeRecords, type Partition, type Partitions } from '@/store/partitions';
import type { ByCollection } from '@/store/recordsSlice';
import type { AccountStorage } from './accountStorage';

const PARTITION_KEY_PREFIX = 'records/';
const JOURNAL_KEY_PREFIX = 'journal/';
const MAX_JOURNAL_KEY_COUNT = 100;
const MAX_JOURNAL_RECORD_COUNT = 3000;
// Keeps a value below the 2 MB that Android can read.
const RECORDS_PER_JOURNAL_KEY = 250;
// Bounds the JSON that is parsed or serialised without yielding to the interface.
const PARTITIONS_PER_OPERATION = 16;

interface JournalEntry {
  collection: CollectionName;
  records: SyncedRecord[];
}

/**
 * The records on disk. Changes are appended to a journal, because a few hundred of them touch
 * nearly every partition. A full journal is compacted by rewriting the partitions that changed.
 */
export class RecordStorage {
  private readonly writtenPartitions = new WeakSet<Partition>();
  private partitionKeys: string[] = [];
  private journal = new Map<string, JournalEntry>();
  private unwrittenEntries: JournalEntry[] = [];

  constructor(private readonly storage: AccountStorage) {}

  /** Call once, before readCollections. */
  async loadJournal(): Promise<void> {
    this.partitionKeys = await this.storage.listKeys(PARTITION_KEY_PREFIX);
    this.journal = await this.storage.readValues(await this.storage.listKeys(JOURNAL_KEY_PREFIX));
  }

  async readCollections(collections: CollectionName[]): Promise<ByCollection<Partitions>> {
    const result: ByCollection<Partitions> = {};
    for (const collection of collections) {
      const partitions = await this.readPartitions(`${PARTITION_KEY_PREFIX}${collection}/`);
      const changes = [...this.journal.values()].flatMap((entry) =>
        entry.collection === collection ? entry.records : [],
      );
      result[collection] = { ...partitions, ...mergeRecords(collection, partitions, changes) };
    }
    return result;
  }

  trackChanges(collection: CollectionName, changes: SyncedRecord[]): void {
    for (const records of splitIntoChunks(changes, RECORDS_PER_JOURNAL_KEY))
      this.unwrittenEntries.push({ collection, records });
  }

  isJournalFull(): boolean {
    const entries = [...this.journal.values(), ...this.unwrittenEntries];
    return (
      entries.length > MAX_JOURNAL_KEY_COUNT ||
      sumBy(entries, ({ records }) => records.length) > MAX_JOURNAL_RECORD_COUNT
    );
  }

  async appendChanges(): Promise<void> {
    while (this.unwrittenEntries.length > 0) {
      const key = this.getNextJournalKey();
      const [entry] = this.unwrittenEntries;
      await this.storage.writeValues([[key, entry]]);
      this.journal.set(key, entry);
      this.unwrittenEntries.shift();
    }
  }

  /**
   * state must include every tracked change.
   *
   * After a crash in here, replaying the journal can revert a record to its version at the stored
   * cursor, and the next pull updates it again. Keys are removed oldest first, so that no older
   * version can result.
   */
  async compactJournal(state: Record<CollectionName, Partitions>): Promise<void> {
    const changedPartitions = COLLECTION_NAMES.flatMap((collection) =>
      Object.entries(state[collection])
        .filter(([, partition]) => !this.writtenPartitions.has(partition))
        .map(([key, partition]): [string, Partition] => [
          `${PARTITION_KEY_PREFIX}${collection}/${key}`,
          partition,
        ]),
    );
    for (const chunk of splitIntoChunks(changedPartitions, PARTITIONS_PER_OPERATION)) {
      await this.storage.writeValues(chunk);
      for (const [, partition] of chunk) this.writtenPartitions.add(partition);
    }
    for (const key of [...this.journal.keys()]) {
      await this.storage.removeValues([key]);
      this.journal.delete(key);
    }
    this.unwrittenEntries = [];
  }

  private getNextJournalKey(): string {
    const lastNumber = Number(
      [...this.journal.keys()].at(-1)?.slice(JOURNAL_KEY_PREFIX.length) ?? 0,
    );
    return JOURNAL_KEY_PREFIX + String(lastNumber + 1).padStart(9, '0');
  }

  private async readPartitions(keyPrefix: string): Promise<Partitions> {
    const partitions: Record<string, Partition> = {};
    const keys = this.partitionKeys.filter((key) => key.startsWith(keyPrefix));
    for (const chunk of splitIntoChunks(keys, PARTITIONS_PER_OPERATION)) {
      for (const [key, partition] of await this.storage.readValues<Partition>(chunk)) {
        partitions[key.slice(keyPrefix.length)] = partition;
        this.writtenPartitions.add(partition);
      }
    }
    return partitions;
  }
}
