import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isRecordEntry } from '@/domain/records/writes';
import type { CollectionName, Profile, SyncedRecord } from '@/lib/api/types';
import { COLLECTIONS, mapCollections } from './collections';
import { getPartitionKey, type Partitions } from './partitions';
import type { RootState } from './store';

export type RecordsById<Name extends CollectionName> = ReadonlyMap<string, SyncedRecord<Name>>;

function listRecords<Name extends CollectionName>(
  collection: Name,
  partitions: Partitions,
  parentsById?: RecordsById<CollectionName>,
): SyncedRecord<Name>[] {
  const { parent } = COLLECTIONS[collection];
  const records = Object.values(partitions).flat() as SyncedRecord<Name>[];
  return records.filter((record) => {
    const parentId = parent?.getId(record);
    return !parentId || parentsById?.has(parentId);
  });
}

function indexRecords(records: readonly SyncedRecord[]): RecordsById<CollectionName> {
  return new Map(records.map((record) => [record.id, record]));
}

const memoizedListers = mapCollections(() => lruMemoize(listRecords));
const memoizedIndexers = mapCollections(() => lruMemoize(indexRecords));

/** Returns the live records, queued writes included, in no particular order. */
export function selectRecords<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): readonly SyncedRecord<Name>[] {
  const { parent } = COLLECTIONS[collection];
  const parentsById = parent && selectRecordsById(state, parent.collection);
  return memoizedListers[collection](collection, state.records.visible[collection], parentsById);
}

export function selectRecordsById<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): RecordsById<Name> {
  return memoizedIndexers[collection](selectRecords(state, collection)) as RecordsById<Name>;
}

/** Searches one partition, so it is fast for a large collection too. */
export function selectRecord<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string | null | undefined,
): SyncedRecord<Name> | undefined {
  if (!id) return undefined;
  const partition = state.records.visible[collection][getPartitionKey(collection, id)] ?? [];
  const record = partition.find((candidate) => candidate.id === id) as
    SyncedRecord<Name> | undefined;
  const { parent } = COLLECTIONS[collection];
  const parentId = record && parent?.getId(record);
  const isOrphan = parent && parentId && !selectRecord(state, parent.collection, parentId);
  return isOrphan ? undefined : record;
}

/** False until the collection is read from disk and the first download has completed. */
export function selectIsLoaded(state: RootState, collection: CollectionName): boolean {
  return state.sync.lastSyncedAtMs !== null && state.records.loadedCollections.includes(collection);
}

export const selectPendingIds = createSelector(
  (state: RootState) => state.records.outbox,
  (outbox): ReadonlySet<string> =>
    new Set(outbox.filter(isRecordEntry).map(({ record }) => record.id)),
);

export const selectProfile = createSelector(
  (state: RootState) => state.sync.profile,
  (state: RootState) => state.records.outbox,
  (profile, outbox): Profile | null =>
    profile &&
    outbox.reduce(
      (result, entry) => (isRecordEntry(entry) ? result : { ...result, ...entry.changes }),
      profile,
    ),
);
