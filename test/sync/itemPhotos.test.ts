import { buildWrite, type Write } from '@/domain/records/writes';
import { buildInspectionItem } from '@test/support/mediaBuilders';
import { MemoryServer } from '@test/support/memoryServer';
import { TestPhone } from '@test/support/testPhone';

const item = buildInspectionItem({ photoIds: ['initial'] });

let server: MemoryServer;
let firstPhone: TestPhone;
let secondPhone: TestPhone;

beforeEach(async () => {
  server = new MemoryServer({ inspectionItems: [item] });
  firstPhone = await new TestPhone(server).launch();
  secondPhone = await new TestPhone(server).launch();
  await saveOffline(firstPhone, buildItemWrite({ photoIds: ['initial', 'first'] }));
});

const buildItemWrite = (fields: Partial<typeof item>) =>
  buildWrite('save', 'inspectionItems', { ...item, ...fields });

const listStoredPhotoIds = () => [...server.listRecords('inspectionItems')[0].photoIds].sort();

async function saveOffline(phone: TestPhone, ...writes: Write[]) {
  phone.setOnline(false);
  server.nowMs += 1000;
  await phone.account.sync.saveWrites(writes);
}

async function reconnectInOrder(...phones: TestPhone[]) {
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.syncRecords();
  }
}

it('keeps the photos that two offline phones add to one item', async () => {
  await saveOffline(secondPhone, buildItemWrite({ photoIds: ['initial', 'second'] }));
  await reconnectInOrder(firstPhone, secondPhone);
  expect(listStoredPhotoIds()).toEqual(['first', 'initial', 'second']);
});

it("keeps another phone's photo when the condition is set", async () => {
  await saveOffline(secondPhone, buildItemWrite({ condition: 'good' }));
  await reconnectInOrder(firstPhone, secondPhone);
  expect(listStoredPhotoIds()).toEqual(['first', 'initial']);
});

it('keeps both photos when the superseded write is retried', async () => {
  await saveOffline(secondPhone, buildItemWrite({ photoIds: ['initial', 'second'] }));
  await reconnectInOrder(secondPhone, firstPhone);

  await firstPhone.account.sync.retryRejected(firstPhone.getState().records.rejected);
  await firstPhone.syncRecords();

  expect(listStoredPhotoIds()).toEqual(['first', 'initial', 'second']);
});

it('removes only the deleted photo, also when another edit follows', async () => {
  await saveOffline(
    secondPhone,
    { ...buildItemWrite({ photoIds: [] }), removedPhotoId: 'initial' },
    buildItemWrite({ photoIds: [], note: 'Chipped' }),
  );
  await reconnectInOrder(firstPhone, secondPhone);
  expect(listStoredPhotoIds()).toEqual(['first']);
});
