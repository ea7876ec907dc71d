import type { CollectionName, Draft, FieldError, ProfileChanges } from '@/lib/api/types';

/** `create` never changes a live record; it suits an id that two phones can both derive. */
export type RecordOperation = 'create' | 'save' | 'delete';

export type RecordWrite = {
  [Name in CollectionName]: { operation: RecordOperation; collection: Name; record: Draft<Name> };
}[CollectionName] & {
  /** A save of an inspection item keeps every stored photo except this one. */
  removedPhotoId?: string;
};

export interface ProfileWrite {
  operation: 'updateProfile';
  changes: ProfileChanges;
}

export type Write = RecordWrite | ProfileWrite;

/** updatedAt is unique among a phone's writes, so it also identifies the entry. */
export type OutboxEntry = Write & { updatedAt: string };
export type RecordEntry = RecordWrite & { updatedAt: string };

export type Rejection =
  | { reason: 'invalid'; errors: FieldError[] }
  | { reason: 'superseded' | 'subscription' | 'refused' | 'serverRestored' };

export type RejectedEntry = OutboxEntry & { rejection: Rejection };

export function buildWrite<Name extends CollectionName>(
  operation: RecordOperation,
  collection: Name,
  record: Draft<Name>,
): RecordWrite {
  return { operation, collection, record } as RecordWrite;
}

export function isRecordEntry(entry: OutboxEntry): entry is RecordEntry {
  return entry.operation !== 'updateProfile';
}
