// Three phones run the app's sync code against the real server and PostgreSQL, under random faults.
import type { AxiosInstance } from 'axios';
import { compareStrings } from '@/domain/arrays';
import { addMonths, toLocalDate } from '@/domain/dates/calendar';
import { isRecordEntry, type RecordEntry } from '@/domain/records/writes';
import { fetchSyncPage } from '@/lib/api/records';
import type { SyncedRecord, SyncPage } from '@/lib/api/types';
import { mapCollections } from '@/store/collections';
import { Random } from '@test/support/random';
import { signIn } from '../../benchmark/support/context';
import { startServer, type Server } from '../../benchmark/support/server';
import { FaultyPhone } from './faultyPhone';
import { generateWrite, MARKER_FIELDS } from './generateWrite';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 20);
const STEP_COUNT = 60;
const CLOCK_SKEWS_MS = [-86_400_000, -1000, 0, 0, 1000, 86_400_000];
const today = toLocalDate(Date.now());

let server: Server;

beforeAll(async () => (server = await startServer()), 120_000);
afterAll(() => server.stop());

async function runSteps(phones: FaultyPhone[], client: AxiosInstance, random: Random) {
  let elapsedMonthCount = 0;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const phone = random.pickItem(phones);
    const percentile = random.generateInteger(100);
    await phone.restartIfCrashed();
    if (percentile < 55) await phone.saveWrite(generateWrite(phone, random, today));
    else if (percentile < 72) await phone.syncRecords();
    else if (percentile < 82) phone.setOnline(random.generateInteger(3) > 0);
    else if (percentile < 89) phone.storage.remainingWriteCount = random.generateInteger(10);
    else if (percentile < 92) await phone.launch();
    else if (percentile < 97) phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
    else {
      elapsedMonthCount += 1;
      await client.put('/dev/clock', { now: `${addMonths(today, elapsedMonthCount)}T12:00:00Z` });
      await client.post('/dev/jobs/auto-post');
    }
  }
}

function sortById(records: readonly SyncedRecord[]) {
  return [...records].sort((left, right) => compareStrings(left.id, right.id));
}

function isStoredOrSuperseded(save: RecordEntry, phone: FaultyPhone, { changes }: SyncPage) {
  const stored = changes[save.collection].find(({ id }) => id === save.record.id);
  // A record that never reached the server is accounted for only if the member then deleted it.
  if (!stored)
    return (
      phone.reportedSaves.findLast(({ record }) => record.id === save.record.id)?.operation ===
      'delete'
    );
  const storedLeadMs = Date.parse(stored.updatedAt) - Date.parse(save.updatedAt);
  if (storedLeadMs !== 0) return storedLeadMs > 0;
  if (save.operation === 'delete') return stored.deletedAt !== null;
  const markerField = MARKER_FIELDS[save.collection as keyof typeof MARKER_FIELDS];
  return Reflect.get(stored, markerField) === Reflect.get(save.record, markerField);
}

/** "Not saved" lists the phone's latest write to a record, which includes its earlier ones. */
function isListedAsNotSaved(save: RecordEntry, phone: FaultyPhone) {
  return phone
    .getState()
    .records.rejected.some(
      (entry) =>
        isRecordEntry(entry) &&
        entry.record.id === save.record.id &&
        entry.updatedAt >= save.updatedAt,
    );
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
  'converges without losing a save, seed %d',
  async (seed) => {
    const { tokens, client } = await signIn(server, `seed-${seed}@example.com`);
    await client.put('/dev/clock', { now: `${today}T12:00:00Z` });
    await client.put('/dev/subscription', { status: 'active' });
    const phones = [1, 2, 3].map((index) => new FaultyPhone(server.url, tokens, seed * 10 + index));
    for (const phone of phones) (await phone.launch()).hasFaults = true;

    await runSteps(phones, client, new Random(seed));

    for (const phone of phones) await phone.endFaults();
    const page = await fetchSyncPage(client, '0');
    const serverRecords = mapCollections((collection) =>
      sortById(page.changes[collection].filter(({ deletedAt }) => !deletedAt)),
    );
    for (const phone of phones) {
      // The restart without a connection makes the comparison read the phone's disk.
      await phone.syncRecords();
      phone.setOnline(false);
      await phone.launch();
      expect(mapCollections((collection) => sortById(phone.listRecords(collection)))).toEqual(
        serverRecords,
      );
      expect(
        phone.reportedSaves.filter(
          (save) => !isStoredOrSuperseded(save, phone, page) && !isListedAsNotSaved(save, phone),
        ),
      ).toEqual([]);
    }
    // Auto-post skips a lapsed account, so later seeds do not pay for this one.
    await client.put('/dev/subscription', { status: 'none' });
  },
);
