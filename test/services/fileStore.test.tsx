import { File, Paths } from 'expo-file-system';
import { deviceFileStore } from '@/lib/services/fileStore';

const CONTENT = new Uint8Array([1, 2, 3]);

function createCachedFile(name: string) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(CONTENT);
  return file;
}

it('keeps a copy after the temporary file is removed', async () => {
  const source = createCachedFile('scan.jpg');
  await deviceFileStore.saveCopy(source.uri, 'copies/scan');
  await deviceFileStore.removeTemporaryFile(source.uri);

  expect(source.exists).toBe(false);
  expect([
    ...(await deviceFileStore.readBytes((await deviceFileStore.findUri('copies/scan'))!)),
  ]).toEqual([...CONTENT]);
});

it('leaves nothing at the path if writing fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(deviceFileStore.saveBytes(CONTENT, 'failed/scan')).rejects.toThrow('No space');
  expect(await deviceFileStore.findUri('failed/scan')).toBeNull();
});

it('does not treat a file outside the cache as temporary', async () => {
  await deviceFileStore.saveBytes(CONTENT, 'kept/scan');
  await deviceFileStore.removeTemporaryFile((await deviceFileStore.findUri('kept/scan'))!);
  expect(await deviceFileStore.listNames('kept')).toEqual(['scan']);
});

it('removes a directory with its files', async () => {
  await deviceFileStore.saveBytes(CONTENT, 'removed/scan');
  await deviceFileStore.removeDirectory('removed');
  expect(await deviceFileStore.listNames('removed')).toEqual([]);
});
