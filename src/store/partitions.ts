// A collection is split by id prefix, so one edit copies and rewrites only a small array.
import { groupBy } from '@/domain/arrays';
import type { RecordEntry } from '@/domain/records/writes';
import type { CollectionName, SyncedRecord } from '@/lib/api/types';
import { COLLECTIONS } from './collections';

export type Partition = readonly SyncedRecord[];
export type Partitions = Readonly<Record<string, Partition>>;

export function getPartitionKey(collection: CollectionName, id: string): string {
  return id.slice(0, COLLECTIONS[collection].isLarge ? 2 : 1);
}

/** Returns only the partitions that records change. A tombstone removes its record. */
export function mergeRecords(
  collection: CollectionName,
  partitions: Partitions,
  records: readonly SyncedRecord[],
): Partitions {
  const changedPartitions: Record<string, Partition> = {};
  for (const [key, group] of groupBy(records, ({ id }) => getPartitionKey(collection, id))) {
    const partition = partitions[key] ?? [];
    const changesById = new Map(group.map((record) => [record.id, record]));
    for (const { id, revision } of partition) {
      // A pull repeats the records that the preceding push returned.
      if (changesById.get(id)?.revision === revision) changesById.delete(id);
    }
    if (changesById.size === 0) continue;
    const liveChanges = [...changesById.values()].filter(({ deletedAt }) => deletedAt === null);
    changedPartitions[key] = partition.filter(({ id }) => !changesById.has(id)).concat(liveChanges);
  }
  return changedPartitions;
}

// Each entry keeps one record object, so an unrelated save does not re-render its row.
const pendingRecords = new WeakMap<RecordEntry, SyncedRecord>();

function getPendingRecord(entry: RecordEntry): SyncedRecord {
  const record = pendingRecords.get(entry) ?? {
    ...entry.record,
    updatedAt: entry.updatedAt,
    deletedAt: null,
    revision: 0,
  };
  pendingRecords.set(entry, record);
  return record;
}

export function applyEntries(partition: Partition, entries: readonly RecordEntry[]): Partition {
  if (entries.length === 0) return partition;
  // null marks a deleted record.
  const changesById = new Map<string, SyncedRecord | null>();
  const isLive = (id: string): boolean =>
    changesById.has(id) ? changesById.get(id) !== null : partition.some((each) => each.id === id);
  for (const entry of entries) {
    const { id } = entry.record;
    if (entry.operation === 'delete') {
      changesById.set(id, null);
    } else if (entry.operation === 'save' || !isLive(id)) {
      changesById.set(id, getPendingRecord(entry));
    }
  }
  const liveChanges = [...changesById.values()].filter((record) => record !== null);
  return partition.filter(({ id }) => !changesById.has(id)).concat(liveChanges);
}
