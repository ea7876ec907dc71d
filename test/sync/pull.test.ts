import { buildWrite } from '@/domain/records/writes';
import { selectTransactionsByMonth } from '@/store/ledgerSelectors';
import { selectIsLoaded } from '@/store/recordSelectors';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { TestPhone } from '@test/support/testPhone';

const property = buildProperty();
const transactions = Array.from({ length: 5 }, () => buildTransaction(property));
let server: MemoryServer;
let phone: TestPhone;

beforeEach(() => {
  server = new MemoryServer({ properties: [property], transactions });
  phone = new TestPhone(server);
});

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

it('shows children that arrived a page before their parent', async () => {
  server.storeRecord('properties', property);
  server.pageSize = 2;
  await phone.launch();
  expect(selectTransactionsByMonth(phone.getState()).get('2027-01')).toHaveLength(5);
});

it('removes a record when its tombstone arrives', async () => {
  await phone.launch();
  server.storeRecord('transactions', { ...transactions[0], deletedAt: '2027-01-08T00:00:00Z' });
  await phone.syncRecords();
  expect(phone.listRecords('transactions')).toHaveLength(4);
});

it.each([0, 1, 2, 4, 6])(
  'has every record after a crash at disk write %d of the first download',
  async (writeCount) => {
    phone.storage.remainingWriteCount = writeCount;
    await phone.launch();
    phone.storage.remainingWriteCount = Infinity;
    await phone.launch();
    expect(phone.listRecords('transactions')).toHaveLength(5);
  },
);

it('reports a failed disk write', async () => {
  phone.storage.remainingWriteCount = 0;
  await phone.launch();
  expect(phone.getState().sync.failure).toBe('storage');
});

it('loads the portfolio from disk before the transactions', async () => {
  for (let index = 0; index < 4000; index += 1)
    server.storeRecord('transactions', buildTransaction(property));
  await phone.launch();
  const readValues = phone.storage.multiGet.bind(phone.storage);
  const portfolioStates: boolean[] = [];
  phone.storage.multiGet = (keys) => {
    if (keys[0].includes('/transactions/'))
      portfolioStates.push(selectIsLoaded(phone.getState(), 'properties'));
    return readValues(keys);
  };
  await phone.launch();
  expect(portfolioStates[0]).toBe(true);
});

describe('socket', () => {
  it('sends the token in a message and not in the URL', async () => {
    const [socket] = (await phone.launch()).sockets;
    await (socket as WebSocket).onopen!(new Event('open'));
    expect(socket.url).toBe('wss://api.example.com/sync/events');
    expect(socket.send).toHaveBeenCalledWith(
      JSON.stringify({ accessToken: phone.tokens!.accessToken }),
    );
  });

  it('pulls when a new revision is announced', async () => {
    const [socket] = (await phone.launch()).sockets;
    const { revision } = server.storeRecord('owners', buildOwner());
    (socket as WebSocket).onmessage!(
      new MessageEvent('message', { data: JSON.stringify({ revision }) }),
    );
    await flushPromises();
    expect(phone.listRecords('owners')).toHaveLength(1);
  });
});

describe('after a database restore', () => {
  beforeEach(async () => {
    await phone.launch();
    server.records.transactions.delete(transactions[0].id);
    server.epoch += 1;
  });

  it('ends equal to the server', async () => {
    await phone.syncRecords();
    expect(phone.listRecords('transactions')).toHaveLength(4);
  });

  it('lists a record that the backup lacks under Not saved', async () => {
    await phone.syncRecords();
    expect(phone.getState().records.rejected).toMatchObject([
      { record: { id: transactions[0].id }, rejection: { reason: 'serverRestored' } },
    ]);
  });

  it('still sends the outbox', async () => {
    await phone.account.sync.saveWrites([buildWrite('save', 'owners', buildOwner())]);
    await phone.syncRecords();
    expect(server.listRecords('owners')).toHaveLength(1);
  });
});
