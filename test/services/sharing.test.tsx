import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceSharing } from '@/lib/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'Transactions.csv', mimeType: 'text/csv' };

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('replaces an earlier export of the same name', async () => {
  await deviceSharing.shareContent('first', CSV_FILE);
  await deviceSharing.shareContent('second', CSV_FILE);
  expect(await getSharedFile().text()).toBe('second');
});

it('shares a named copy and keeps the original', async () => {
  const original = new File(Paths.document, 'original');
  original.write('content');
  await deviceSharing.shareFile(original.uri, CSV_FILE);
  expect([getSharedFile().name, original.exists]).toEqual([CSV_FILE.name, true]);
});

it('removes its temporary files', async () => {
  await deviceSharing.shareContent('content', CSV_FILE);
  deviceSharing.removeFiles();
  expect(getSharedFile().exists).toBe(false);
});

it('shares streamed chunks as one file', async () => {
  const { shareFile } = await deviceSharing.streamToFile(async (writeChunk) => {
    writeChunk(new Uint8Array([1, 2]));
    writeChunk(new Uint8Array([3]));
  }, CSV_FILE);
  await shareFile();
  expect([...(await getSharedFile().bytes())]).toEqual([1, 2, 3]);
});

it('deletes the partial file if streaming fails', async () => {
  const streaming = deviceSharing.streamToFile(async (writeChunk) => {
    writeChunk(new Uint8Array([1]));
    throw new Error('No space left on device');
  }, CSV_FILE);
  await expect(streaming).rejects.toThrow('No space');
  expect(new File(Paths.cache, 'shared', CSV_FILE.name).exists).toBe(false);
});

it('downloads with the given headers', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync').mockResolvedValueOnce({} as never);
  const headers = { Authorization: 'Bearer token' };
  await deviceSharing.shareDownload('https://api.example.com/export', headers, CSV_FILE);
  expect(downloadFile.mock.lastCall![2]).toEqual({ headers });
});
