import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { groupBy } from '@/domain/arrays';
import { isRecordEntry, type OutboxEntry, type RejectedEntry } from '@/domain/records/writes';
import type { CollectionName, SyncedRecord } from '@/lib/api/types';
import { mapCollections } from './collections';
import {
  EMPTY_MONTH_INDEX,
  updateMonthIndex,
  type MonthIndex,
  type TransactionPartitions,
} from './monthIndex';
import { applyEntries, getPartitionKey, mergeRecords, type Partitions } from './partitions';

export type ByCollection<Value> = Partial<Record<CollectionName, Value>>;

export interface RecordsState {
  /** The last server state, without tombstones. */
  confirmed: Record<CollectionName, Partitions>;
  /** confirmed with outbox applied on top. */
  visible: Record<CollectionName, Partitions>;
  /** visible.transactions, indexed by month. */
  monthIndex: MonthIndex;
  outbox: OutboxEntry[];
  rejected: RejectedEntry[];
  loadedCollections: CollectionName[];
}

export const partitionsLoaded = createAction<ByCollection<Partitions>>('records/partitionsLoaded');
export const recordsReceived = createAction<ByCollection<SyncedRecord[]>>('records/received');
export const recordsCleared = createAction('records/cleared');
export const entriesQueued = createAction<OutboxEntry[]>('records/entriesQueued');
export const entriesRejected = createAction<RejectedEntry[]>('records/entriesRejected');
export const entriesRemoved = createAction<OutboxEntry[]>('records/entriesRemoved');

const initialState: RecordsState = {
  confirmed: mapCollections(() => ({})),
  visible: mapCollections(() => ({})),
  monthIndex: EMPTY_MONTH_INDEX,
  outbox: [],
  rejected: [],
  loadedCollections: [],
};

function rebuildVisible(
  state: RecordsState,
  getPartitionKeys: (collection: CollectionName) => string[],
): RecordsState {
  const entriesByCollection = groupBy(
    state.outbox.filter(isRecordEntry),
    (entry) => entry.collection,
  );
  const visible = mapCollections((collection) => {
    const keys = new Set(getPartitionKeys(collection));
    if (keys.size === 0) return state.visible[collection];
    const entriesByKey = groupBy(entriesByCollection.get(collection) ?? [], ({ record }) =>
      getPartitionKey(collection, record.id),
    );
    const partitions = { ...state.visible[collection] };
    for (const key of keys) {
      partitions[key] = applyEntries(
        state.confirmed[collection][key] ?? [],
        entriesByKey.get(key) ?? [],
      );
    }
    return partitions;
  });
  const monthIndex = updateMonthIndex(
    state.monthIndex,
    visible.transactions as TransactionPartitions,
  );
  return { ...state, visible, monthIndex };
}

function replacePartitions(
  state: RecordsState,
  getReplacements: (collection: CollectionName) => Partitions,
): RecordsState {
  const replacements = mapCollections(getReplacements);
  const confirmed = mapCollections((collection) => {
    const isChanged = Object.keys(replacements[collection]).length > 0;
    return isChanged
      ? { ...state.confirmed[collection], ...replacements[collection] }
      : state.confirmed[collection];
  });
  return rebuildVisible({ ...state, confirmed }, (collection) =>
    Object.keys(replacements[collection]),
  );
}

function replaceOutbox(
  state: RecordsState,
  outbox: OutboxEntry[],
  changedEntries: OutboxEntry[],
): RecordsState {
  const changesByCollection = groupBy(
    changedEntries.filter(isRecordEntry),
    (entry) => entry.collection,
  );
  return rebuildVisible({ ...state, outbox }, (collection) =>
    (changesByCollection.get(collection) ?? []).map(({ record }) =>
      getPartitionKey(collection, record.id),
    ),
  );
}

function removeEntries(state: RecordsState, entries: OutboxEntry[]): RecordsState {
  const removedTimestamps = new Set(entries.map(({ updatedAt }) => updatedAt));
  const isKept = ({ updatedAt }: OutboxEntry): boolean => !removedTimestamps.has(updatedAt);
  return replaceOutbox(
    { ...state, rejected: state.rejected.filter(isKept) },
    state.outbox.filter(isKept),
    entries,
  );
}

/** A plain reducer, because Immer would traverse and freeze every record that it receives. */
export function reduceRecords(state = initialState, action: UnknownAction): RecordsState {
  if (partitionsLoaded.match(action)) {
    const loadedCollections = [
      ...state.loadedCollections,
      ...(Object.keys(action.payload) as CollectionName[]),
    ];
    return replacePartitions(
      { ...state, loadedCollections },
      (collection) => action.payload[collection] ?? {},
    );
  }
  if (recordsReceived.match(action)) {
    return replacePartitions(state, (collection) =>
      mergeRecords(collection, state.confirmed[collection], action.payload[collection] ?? []),
    );
  }
  if (recordsCleared.match(action)) {
    return replacePartitions(state, (collection) =>
      Object.fromEntries(Object.keys(state.confirmed[collection]).map((key) => [key, []])),
    );
  }
  if (entriesQueued.match(action)) {
    return replaceOutbox(state, state.outbox.concat(action.payload), action.payload);
  }
  if (entriesRejected.match(action)) {
    const nextState = removeEntries(state, action.payload);
    return { ...nextState, rejected: nextState.rejected.concat(action.payload) };
  }
  return entriesRemoved.match(action) ? removeEntries(state, action.payload) : state;
}
