import { isAxiosError, type AxiosInstance } from 'axios';
import type { OutboxEntry, RecordEntry, Rejection } from '@/domain/records/writes';
import { getResponseStatus, isPermanentRefusal } from '@/lib/api/errors';
import {
  deleteRecords,
  MAX_LIST_LENGTH,
  postRecord,
  putProfile,
  putRecords,
  type WriteResult,
} from '@/lib/api/records';
import type { Profile, Schemas, SyncedRecord } from '@/lib/api/types';

/** The server's final answer to one entry. */
export interface EntryOutcome {
  entry: OutboxEntry;
  record?: SyncedRecord | null;
  profile?: Profile;
  rejection?: Rejection;
}

/** Returns the leading saves or deletes of one collection, or else the first entry alone. */
export function getNextBatch(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const [first] = entries;
  if (first.operation !== 'save' && first.operation !== 'delete') return [first];
  const candidates = entries.slice(0, MAX_LIST_LENGTH);
  const endIndex = candidates.findIndex(
    (entry) => entry.operation !== first.operation || entry.collection !== first.collection,
  );
  return endIndex === -1 ? candidates : candidates.slice(0, endIndex);
}

function toRequestBody({ record, updatedAt }: RecordEntry) {
  return { ...record, updatedAt };
}

function getResultRejection({ status, errors }: WriteResult): Rejection | undefined {
  if (status === 'stored') return undefined;
  return status === 'invalid' ? { reason: 'invalid', errors } : { reason: 'superseded' };
}

function getErrorRejection(error: unknown): Rejection | undefined {
  if (getResponseStatus(error) === 402) return { reason: 'subscription' };
  if (isAxiosError<Schemas['FieldErrorResponse']>(error) && error.response?.status === 422) {
    return { reason: 'invalid', errors: error.response.data.detail };
  }
  return { reason: 'refused' };
}

async function requestOutcomes(
  client: AxiosInstance,
  batch: OutboxEntry[],
): Promise<EntryOutcome[]> {
  const [entry] = batch;
  switch (entry.operation) {
    case 'updateProfile':
      return [{ entry, profile: await putProfile(client, entry.changes) }];
    case 'create': {
      const record = await postRecord(client, entry.collection, toRequestBody(entry));
      return [
        { entry, record, rejection: record.deletedAt ? { reason: 'superseded' } : undefined },
      ];
    }
    case 'delete':
    case 'save': {
      const sendList = entry.operation === 'save' ? putRecords : deleteRecords;
      const results = await sendList(
        client,
        entry.collection,
        (batch as RecordEntry[]).map(toRequestBody),
      );
      return results.map((result, index) => ({
        entry: batch[index],
        record: result.record,
        rejection: getResultRejection(result),
      }));
    }
  }
}

/** Throws if the request should be retried. */
export async function sendBatch(
  client: AxiosInstance,
  batch: OutboxEntry[],
): Promise<EntryOutcome[]> {
  try {
    return await requestOutcomes(client, batch);
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    return batch.map((entry) => ({ entry, rejection: getErrorRejection(error) }));
  }
}
