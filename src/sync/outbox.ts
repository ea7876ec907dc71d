import { compareStrings } from '@/domain/arrays';
import type { OutboxEntry, RejectedEntry, Rejection, Write } from '@/domain/records/writes';
import { entriesQueued, entriesRejected, entriesRemoved } from '@/store/recordsSlice';
import type { AppStore } from '@/store/store';
import type { AccountStorage } from './accountStorage';
import type { WriteClock } from './writeClock';

const KEY_PREFIX = 'outbox/';

function getEntryKey({ updatedAt }: OutboxEntry): string {
  return KEY_PREFIX + updatedAt;
}

function isRejected(entry: OutboxEntry): entry is RejectedEntry {
  return 'rejection' in entry;
}

/** The queued and the rejected writes. Each change reaches the disk before it reaches the store. */
export class Outbox {
  constructor(
    private readonly store: AppStore,
    private readonly storage: AccountStorage,
    private readonly writeClock: WriteClock,
  ) {}

  async loadEntries(): Promise<void> {
    const entriesByKey = await this.storage.readValues<OutboxEntry>(
      await this.storage.listKeys(KEY_PREFIX),
    );
    const entries = [...entriesByKey.values()].sort((left, right) =>
      compareStrings(left.updatedAt, right.updatedAt),
    );
    for (const { updatedAt } of entries) this.writeClock.observeTimestamp(Date.parse(updatedAt));
    this.store.dispatch(entriesQueued(entries.filter((entry) => !isRejected(entry))));
    this.store.dispatch(entriesRejected(entries.filter(isRejected)));
  }

  getEntries(): readonly OutboxEntry[] {
    return this.store.getState().records.outbox;
  }

  async enqueueWrites(writes: readonly Write[]): Promise<void> {
    const entries = writes.map((write) => this.stampWrite(write));
    await this.writeEntries(entries);
    this.store.dispatch(entriesQueued(entries));
  }

  /** A rejected entry keeps its key, so one disk write moves it from the queue to "Not saved". */
  async rejectEntries(entries: RejectedEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await this.writeEntries(entries);
    this.store.dispatch(entriesRejected(entries));
  }

  async rejectWrites(writes: readonly Write[], rejection: Rejection): Promise<void> {
    await this.rejectEntries(writes.map((write) => ({ ...this.stampWrite(write), rejection })));
  }

  async requeueEntries(entries: RejectedEntry[]): Promise<void> {
    await this.enqueueWrites(entries.map(({ rejection, ...write }) => write));
    await this.removeEntries(entries);
  }

  async removeEntries(entries: OutboxEntry[]): Promise<void> {
    await this.storage.removeValues(entries.map(getEntryKey));
    this.store.dispatch(entriesRemoved(entries));
  }

  private stampWrite(write: Write): OutboxEntry {
    return { ...write, updatedAt: this.writeClock.issueTimestamp() };
  }

  private writeEntries(entries: OutboxEntry[]): Promise<void> {
    return this.storage.writeValues(entries.map((entry) => [getEntryKey(entry), entry]));
  }
}
