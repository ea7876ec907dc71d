import { createReceiptLoader } from '@/sync/receiptLoader';
import { MemoryServer } from '@test/support/memoryServer';
import { TestPhone } from '@test/support/testPhone';

const CONTENT = new Uint8Array([1, 2, 3]);

async function createLoader() {
  const server = new MemoryServer();
  for (const mediaId of ['first', 'second', 'local']) server.files.set(mediaId, CONTENT);
  const phone = await new TestPhone(server).launch();
  await phone.account.media.loadUri('local');
  const controller = new AbortController();
  const loadReceipt = createReceiptLoader(phone.account.media, controller.signal);
  return { server, phone, controller, loadReceipt };
}

it('keeps downloading after a file that the server lacks', async () => {
  const { loadReceipt } = await createLoader();
  expect([await loadReceipt('absent'), await loadReceipt('first')]).toEqual([null, CONTENT]);
});

it('stops downloading after a network error', async () => {
  const { server, phone, loadReceipt } = await createLoader();
  phone.setOnline(false);
  await loadReceipt('first');
  phone.setOnline(true);

  await loadReceipt('second');

  expect(server.requests).not.toContain('GET /media/second');
});

it('reads a local file after a network error', async () => {
  const { phone, loadReceipt } = await createLoader();
  phone.setOnline(false);
  expect([await loadReceipt('first'), await loadReceipt('local')]).toEqual([null, CONTENT]);
});

it('rejects on abort without waiting for the download', async () => {
  const { server, controller, loadReceipt } = await createLoader();
  server.handlers.set('GET /media/first', () => new Promise(() => undefined));

  const load = loadReceipt('first');
  controller.abort();

  await expect(load).rejects.toThrow('aborted');
});
