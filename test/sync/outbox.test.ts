import { buildWrite } from '@/domain/records/writes';
import { StorageError } from '@/sync/accountStorage';
import { buildOwner, buildProperty } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { TestPhone } from '@test/support/testPhone';

const LATER = '2030-01-01T00:00:00.000Z';
const owner = buildOwner();
let server: MemoryServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new MemoryServer({ owners: [owner] });
  phone = await new TestPhone(server).launch();
  phone.setOnline(false);
  await phone.syncRecords();
  server.requests.length = 0;
});

const renameOwner = (name: string) =>
  phone.account.sync.saveWrites([buildWrite('save', 'owners', { ...owner, name })]);
const listRejectedEntries = () => phone.getState().records.rejected;

async function reconnectPhone() {
  phone.setOnline(true);
  await phone.syncRecords();
}

describe('queued writes', () => {
  it('shows an edit before it is sent', async () => {
    await renameOwner('Trust B');
    expect(phone.listRecords('owners')).toMatchObject([{ name: 'Trust B' }]);
  });

  it('sends an edit that was queued before an app restart', async () => {
    await renameOwner('Trust B');
    await phone.launch();
    await reconnectPhone();
    expect(server.listRecords('owners')).toMatchObject([{ name: 'Trust B' }]);
  });

  it('neither reports nor shows a save that did not reach the disk', async () => {
    phone.storage.remainingWriteCount = 0;
    await expect(renameOwner('Trust B')).rejects.toThrow(StorageError);
    expect(phone.listRecords('owners')).toMatchObject([{ name: 'Trust A' }]);
  });

  it('sends consecutive saves to one collection as one list, in order', async () => {
    await renameOwner('Trust B');
    await renameOwner('Trust C');
    await phone.account.sync.saveWrites([buildWrite('save', 'properties', buildProperty())]);
    await renameOwner('Trust D');
    await reconnectPhone();
    expect(server.requests.filter((request) => request.startsWith('PUT'))).toEqual([
      'PUT /owners',
      'PUT /properties',
      'PUT /owners',
    ]);
  });

  it('applies a write once when its response is lost', async () => {
    await renameOwner('Trust B');
    server.dropsNextResponse = true;
    await reconnectPhone();
    await phone.syncRecords();
    expect(server.requests.filter((request) => request === 'PUT /owners')).toHaveLength(2);
    expect(phone.listRecords('owners')).toMatchObject([{ name: 'Trust B', revision: 2 }]);
  });

  it('stamps an edit above the stored record when the phone clock is slow', async () => {
    phone.clockSkewMs = -10 * 365 * 86_400_000;
    await phone.launch();
    await renameOwner('Trust B');
    await reconnectPhone();
    expect(server.listRecords('owners')).toMatchObject([{ name: 'Trust B' }]);
  });

  it('restores a record when Undo follows a delete in the same millisecond', async () => {
    await phone.account.sync.saveWrites([buildWrite('delete', 'owners', owner)]);
    await renameOwner('Trust A');
    await reconnectPhone();
    expect(server.listRecords('owners')).toHaveLength(1);
  });

  it.each([408, 429, 500, 503])('keeps a write queued after status %d', async (status) => {
    await renameOwner('Trust B');
    server.failureStatus = status;
    await reconnectPhone();
    expect(phone.getState().records.outbox).toHaveLength(1);
  });

  it.each([0, 1, 2, 3])(
    'still shows a sent edit after a crash at disk write %d',
    async (writeCount) => {
      await renameOwner('Trust B');
      phone.storage.remainingWriteCount = writeCount;
      await reconnectPhone();
      phone.setOnline(false);
      await phone.launch();
      expect(phone.listRecords('owners')).toMatchObject([{ name: 'Trust B' }]);
    },
  );
});

describe('rejected writes', () => {
  async function sendWithoutSubscription() {
    await renameOwner('Trust B');
    server.profile.subscription = 'none';
    await reconnectPhone();
  }

  it('rolls the screen back', async () => {
    await sendWithoutSubscription();
    expect(phone.listRecords('owners')).toMatchObject([{ name: 'Trust A' }]);
  });

  it('keeps the write and its reason across a restart', async () => {
    await sendWithoutSubscription();
    await phone.launch();
    expect(listRejectedEntries()).toMatchObject([
      { record: { name: 'Trust B' }, rejection: { reason: 'subscription' } },
    ]);
  });

  it('stores the write when it is retried', async () => {
    await sendWithoutSubscription();
    server.profile.subscription = 'active';
    await phone.account.sync.retryRejected(listRejectedEntries());
    await phone.syncRecords();
    expect(server.listRecords('owners')).toMatchObject([{ name: 'Trust B' }]);
    expect(listRejectedEntries()).toEqual([]);
  });

  it('keeps the field errors of an invalid write', async () => {
    const errors = [{ loc: ['body', 'name'], msg: 'invalid', type: 'string_too_long' }];
    server.validateRecord = () => errors;
    await renameOwner('Trust B');
    await reconnectPhone();
    expect(listRejectedEntries()).toMatchObject([{ rejection: { reason: 'invalid', errors } }]);
  });

  it('keeps an edit that lost to another phone', async () => {
    await renameOwner('Trust B');
    server.storeRecord('owners', { ...owner, name: 'Trust C', updatedAt: LATER });
    await reconnectPhone();
    expect(listRejectedEntries()).toMatchObject([
      { record: { name: 'Trust B' }, rejection: { reason: 'superseded' } },
    ]);
  });

  it('keeps a delete that lost to another phone', async () => {
    await phone.account.sync.saveWrites([buildWrite('delete', 'owners', owner)]);
    server.storeRecord('owners', { ...owner, updatedAt: LATER });
    await reconnectPhone();
    expect(listRejectedEntries()).toMatchObject([{ operation: 'delete' }]);
  });

  it('omits a replayed edit that lost to the same phone', async () => {
    await renameOwner('Trust B');
    await renameOwner('Trust C');
    server.dropsNextResponse = true;
    await reconnectPhone();
    await phone.syncRecords();
    expect(listRejectedEntries()).toEqual([]);
  });

  it('omits a create whose record another phone created first', async () => {
    await phone.account.sync.saveWrites([
      buildWrite('create', 'owners', { ...owner, name: 'Trust B' }),
    ]);
    await reconnectPhone();
    expect(listRejectedEntries()).toEqual([]);
  });
});
