import type { AxiosInstance } from 'axios';
import { isRecordEntry, type OutboxEntry, type RejectedEntry } from '@/domain/records/writes';
import { isItemSave, mergeItemPhotos } from './itemPhotos';
import type { Outbox } from './outbox';
import { pullChanges } from './pullChanges';
import type { Replica } from './replica';
import { getNextBatch, sendBatch, type EntryOutcome } from './sendBatch';

function getTargetKey(entry: OutboxEntry): string {
  return isRecordEntry(entry) ? entry.record.id : entry.updatedAt;
}

async function persistOutcomes(replica: Replica, outcomes: EntryOutcome[]): Promise<void> {
  const [{ entry, profile }] = outcomes;
  if (profile) replica.applyProfile(profile);
  if (isRecordEntry(entry)) {
    replica.applyChanges({ [entry.collection]: outcomes.flatMap(({ record }) => record ?? []) });
  }
  // The pull that follows compacts the journal once, however many batches were sent.
  await replica.persistState({ canCompact: false });
}

/** A rejected entry is kept only if this phone has queued no later write to the same record. */
async function settleEntries(outbox: Outbox, outcomes: EntryOutcome[]): Promise<void> {
  const latestEntries = new Map(outbox.getEntries().map((entry) => [getTargetKey(entry), entry]));
  const rejected: RejectedEntry[] = [];
  const finished: OutboxEntry[] = [];
  for (const { entry, rejection } of outcomes) {
    if (rejection && latestEntries.get(getTargetKey(entry))?.updatedAt === entry.updatedAt) {
      rejected.push({ ...entry, rejection });
    } else {
      finished.push(entry);
    }
  }
  await outbox.removeEntries(finished);
  await outbox.rejectEntries(rejected);
}

async function prepareBatch(
  client: AxiosInstance,
  outbox: Outbox,
  replica: Replica,
): Promise<OutboxEntry[]> {
  const batch = getNextBatch(outbox.getEntries());
  if (!batch.every(isItemSave)) return batch;
  await pullChanges(client, outbox, replica);
  return mergeItemPhotos(batch, replica.listRecords('inspectionItems'));
}

/** Sends the outbox in order. The server's records reach the disk before their entries leave it. */
export async function replayOutbox(
  client: AxiosInstance,
  outbox: Outbox,
  replica: Replica,
): Promise<void> {
  while (outbox.getEntries().length > 0) {
    const outcomes = await sendBatch(client, await prepareBatch(client, outbox, replica));
    await persistOutcomes(replica, outcomes);
    await settleEntries(outbox, outcomes);
  }
}
