import { buildWrite } from '@/domain/records/writes';
import { fetchSyncPage } from '@/lib/api/records';
import { buildOwner } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { TestPhone } from '@test/support/testPhone';

let server: MemoryServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new MemoryServer({ owners: [buildOwner()] });
  phone = await new TestPhone(server).launch();
});

const countRefreshes = () =>
  server.requests.filter((request) => request === 'POST /auth/refresh').length;

it('shares one refresh between concurrent 401 responses', async () => {
  server.expireAccessTokens();
  await Promise.all([1, 2, 3].map(() => fetchSyncPage(phone.account.client, '0')));
  expect(countRefreshes()).toBe(1);
});

it('refreshes only once when the phone clock is a day fast', async () => {
  phone.clockSkewMs = 86_400_000;
  await phone.syncRecords();
  await phone.syncRecords();
  expect(countRefreshes()).toBe(1);
});

it('stays signed in when a refresh fails with 503', async () => {
  server.nowMs += 3_600_000;
  server.failureStatus = 503;
  await phone.syncRecords();
  expect(countRefreshes()).toBe(1);
  expect(phone.onRefreshRefused).not.toHaveBeenCalled();
});

describe('after a refused refresh', () => {
  beforeEach(async () => {
    server.expireAccessTokens();
    server.isRefreshRevoked = true;
    await phone.account.sync.saveWrites([buildWrite('save', 'owners', buildOwner())]);
    await phone.syncRecords();
  });

  it('ends the session', () => {
    expect(phone.onRefreshRefused).toHaveBeenCalled();
  });

  it('sends the outbox when the same account signs in', async () => {
    phone.tokens = server.issueTokens();
    await phone.launch();
    expect(server.listRecords('owners')).toHaveLength(2);
  });

  it('shows another account none of the stored data', async () => {
    phone.tokens = new MemoryServer().issueTokens();
    phone.setOnline(false);
    await phone.launch();
    expect(phone.listRecords('owners')).toEqual([]);
  });
});

it('removes the records on sign-out', async () => {
  await phone.account.signOut();
  expect(phone.storage.values.size).toBe(0);
});

it('removes the tokens on sign-out', async () => {
  await phone.account.signOut();
  expect(phone.tokens).toBeNull();
});
