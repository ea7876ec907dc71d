import { buildOwner } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { TestPhone } from '@test/support/testPhone';

const JOURNAL_CAPACITY = 100;
const [editedOwner, deletedOwner, lastOwner] = ['a', 'b', 'c'].map((id) => buildOwner({ id }));
let server: MemoryServer;
let phone: TestPhone;

const countJournalKeys = () =>
  [...phone.storage.values.keys()].filter((key) => key.includes('/journal/')).length;

// Fills the journal, and leaves one more change on the server.
beforeEach(async () => {
  server = new MemoryServer({ owners: [editedOwner, deletedOwner] });
  phone = await new TestPhone(server).launch();
  server.storeRecord('owners', { ...deletedOwner, deletedAt: '2027-01-08T00:00:00Z' });
  while (countJournalKeys() < JOURNAL_CAPACITY) {
    server.storeRecord('owners', editedOwner);
    await phone.syncRecords();
  }
  server.storeRecord('owners', lastOwner);
});

it('empties a full journal', async () => {
  await phone.syncRecords();
  expect(countJournalKeys()).toBe(0);
});

it.each([1, 2, 4, 5, 6, 50, 103, 104, 105])(
  'equals the server after a crash at disk write %d of a compaction',
  async (writeCount) => {
    phone.storage.remainingWriteCount = writeCount;
    await phone.syncRecords();
    await phone.account.close();
    phone.storage.remainingWriteCount = Infinity;
    await phone.launch();
    expect(new Set(phone.listRecords('owners'))).toEqual(new Set(server.listRecords('owners')));
  },
);
