import type { LocalFile } from '@/domain/media/files';
import type { FileStore } from '@/lib/services/fileStore';

const CACHE_PREFIX = 'cache/';

/** A file's URI is its path. */
export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();

  /** Returns the file as a picker would. */
  addTemporaryFile(name: string, mime: string, bytes = new Uint8Array([1, 2, 3])): LocalFile {
    this.files.set(CACHE_PREFIX + name, bytes);
    return { uri: CACHE_PREFIX + name, name, mime };
  }

  async saveCopy(sourceUri: string, path: string) {
    await this.saveBytes(await this.readBytes(sourceUri), path);
  }

  async saveBytes(bytes: Uint8Array, path: string) {
    this.files.set(path, bytes);
  }

  async findUri(path: string) {
    return this.files.has(path) ? path : null;
  }

  async listNames(directoryPath: string) {
    return [...this.files.keys()]
      .filter((path) => path.startsWith(`${directoryPath}/`))
      .map((path) => path.slice(directoryPath.length + 1));
  }

  async removeFile(path: string) {
    this.files.delete(path);
  }

  async removeDirectory(directoryPath: string) {
    for (const name of await this.listNames(directoryPath))
      this.files.delete(`${directoryPath}/${name}`);
  }

  async readSize(uri: string) {
    return (await this.readBytes(uri)).length;
  }

  async readBytes(uri: string) {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`uri=${uri} does not exist`);
    return bytes;
  }

  async removeTemporaryFile(uri: string) {
    if (uri.startsWith(CACHE_PREFIX)) this.files.delete(uri);
  }

  async createFormPart({ uri, name, mime }: LocalFile) {
    return new File([(await this.readBytes(uri)) as BlobPart], name, { type: mime });
  }
}
