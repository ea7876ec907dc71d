import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from '@/domain/media/files';

/**
 * Durable files. A path is relative to the app's document directory, whose URI changes when iOS
 * updates the app, so a URI is never persisted.
 */
export interface FileStore {
  saveCopy(sourceUri: string, path: string): Promise<void>;
  saveBytes(bytes: Uint8Array, path: string): Promise<void>;
  /** Resolves to null if path does not exist. */
  findUri(path: string): Promise<string | null>;
  listNames(directoryPath: string): Promise<string[]>;
  removeFile(path: string): Promise<void>;
  removeDirectory(directoryPath: string): Promise<void>;

  readSize(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Removes a copy that a picker or the camera left in the app's cache. Other URIs are ignored. */
  removeTemporaryFile(uri: string): Promise<void>;
  /** Returns the value that FormData sends as this file. */
  createFormPart(file: LocalFile): Promise<Blob>;
}

/** Fills a temporary file and renames it, so that a crash never leaves a partial file at path. */
async function saveAtomically(path: string, fillFile: (file: File) => unknown): Promise<void> {
  const partialFile = new File(Paths.document, `${path}.partial`);
  partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await fillFile(partialFile);
  await partialFile.move(new File(Paths.document, path), { overwrite: true });
}

function removeEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  saveCopy: (sourceUri, path) =>
    saveAtomically(path, (file) => new File(sourceUri).copy(file, { overwrite: true })),
  saveBytes: (bytes, path) =>
    saveAtomically(path, (file) => {
      file.create({ overwrite: true });
      file.write(bytes);
    }),
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async listNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  removeFile: async (path) => removeEntry(new File(Paths.document, path)),
  removeDirectory: async (directoryPath) =>
    removeEntry(new Directory(Paths.document, directoryPath)),

  readSize: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),
  async removeTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) removeEntry(new File(uri));
  },
  // React Native's FormData takes this object in place of a Blob and reads the file natively.
  createFormPart: async ({ uri, name, mime }) => ({ uri, name, type: mime }) as unknown as Blob,
};
