import type { FileStore } from '@/lib/services/fileStore';

const openCache = (): Promise<Cache> => caches.open('files');
const fetchBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

async function saveBlob(blob: Blob, path: string): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(blob));
}

async function removeFile(path: string): Promise<void> {
  await (await openCache()).delete(`/${path}`);
}

async function listNames(directoryPath: string): Promise<string[]> {
  const prefix = `${location.origin}/${directoryPath}/`;
  const urls = (await (await openCache()).keys()).map(({ url }) => url);
  return urls.filter((url) => url.startsWith(prefix)).map((url) => url.slice(prefix.length));
}

/** Keeps files in Cache Storage, which outlasts a reload as a phone's documents outlast a restart. */
export const browserFileStore: FileStore = {
  saveCopy: async (sourceUri, path) => saveBlob(await fetchBlob(sourceUri), path),
  saveBytes: (bytes, path) => saveBlob(new Blob([bytes as BlobPart]), path),
  async findUri(path) {
    const response = await (await openCache()).match(`/${path}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  listNames,
  removeFile,
  async removeDirectory(directoryPath) {
    for (const name of await listNames(directoryPath)) await removeFile(`${directoryPath}/${name}`);
  },

  readSize: async (uri) => (await fetchBlob(uri)).size,
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  createFormPart: async ({ uri, name, mime }) =>
    new File([await fetchBlob(uri)], name, { type: mime }),
};
