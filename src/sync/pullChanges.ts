import type { AxiosInstance } from 'axios';
import { buildWrite, type RecordWrite } from '@/domain/records/writes';
import { getResponseStatus } from '@/lib/api/errors';
import { fetchSyncPage } from '@/lib/api/records';
import type { SyncedRecord, SyncPage } from '@/lib/api/types';
import { COLLECTION_NAMES } from '@/store/collections';
import type { Outbox } from './outbox';
import { INITIAL_CURSOR, type Replica } from './replica';

const EPOCH_MISMATCH_STATUS = 409;

async function fetchPages(
  client: AxiosInstance,
  cursor: string,
  onPage: (page: SyncPage) => void,
): Promise<void> {
  let page = await fetchSyncPage(client, cursor);
  while (page.hasMore) {
    const nextPage = fetchSyncPage(client, page.cursor);
    // Yielding lets the request leave, so the server prepares nextPage while page is applied.
    await Promise.race([nextPage, new Promise((resolve) => setTimeout(resolve))]);
    onPage(page);
    page = await nextPage;
  }
  onPage(page);
}

/** Returns a save for each record that the phone holds in a newer version than pages do. */
function listLostWrites(replica: Replica, pages: SyncPage[]): RecordWrite[] {
  return COLLECTION_NAMES.flatMap((collection) => {
    const serverRecords = pages.flatMap((page): SyncedRecord[] => page.changes[collection]);
    const serverTimesMs = new Map(
      serverRecords.map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]),
    );
    // A row that only a job has written has an updatedAt of 0; the job creates it again.
    return replica
      .listRecords(collection)
      .filter(({ id, updatedAt }) => Date.parse(updatedAt) > (serverTimesMs.get(id) ?? 0))
      .map((record) => buildWrite('save', collection, record));
  });
}

/** Edits that the restored database lacks go to "Not saved", where the member can resend them. */
async function recoverFromRestore(
  client: AxiosInstance,
  outbox: Outbox,
  replica: Replica,
): Promise<void> {
  const pages: SyncPage[] = [];
  await fetchPages(client, INITIAL_CURSOR, (page) => pages.push(page));
  await outbox.rejectWrites(listLostWrites(replica, pages), { reason: 'serverRestored' });
  replica.replaceState(pages);
}

export async function pullChanges(
  client: AxiosInstance,
  outbox: Outbox,
  replica: Replica,
): Promise<void> {
  try {
    await fetchPages(client, replica.cursor, (page) => replica.applyPage(page));
  } catch (error) {
    if (getResponseStatus(error) !== EPOCH_MISMATCH_STATUS) throw error;
    await recoverFromRestore(client, outbox, replica);
  } finally {
    await replica.persistState();
  }
}
