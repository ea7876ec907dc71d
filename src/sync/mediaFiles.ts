import type { AxiosInstance } from 'axios';
import { fetchMedia } from '@/lib/api/media';
import type { FileStore } from '@/lib/services/fileStore';

/** One account's files on this phone: those added here, and those downloaded for viewing. */
export class MediaFiles {
  private readonly directoryPath: string;
  private readonly knownUris = new Map<string, string>();
  private readonly pendingLoads = new Map<string, Promise<string>>();
  private readonly importedIds = new Set<string>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly client: AxiosInstance,
    accountId: string,
  ) {
    this.directoryPath = `media/${accountId}`;
  }

  importFile(sourceUri: string, mediaId: string): Promise<void> {
    this.importedIds.add(mediaId);
    return this.fileStore.saveCopy(sourceUri, this.getPath(mediaId));
  }

  /** Returns the result of an earlier loadUri, so that a recycled list row does not flicker. */
  getKnownUri(mediaId: string): string | undefined {
    return this.knownUris.get(mediaId);
  }

  findLocalUri(mediaId: string): Promise<string | null> {
    return this.fileStore.findUri(this.getPath(mediaId));
  }

  /** Resolves to a local URI, after downloading the file if this phone lacks it. */
  loadUri(mediaId: string): Promise<string> {
    const load =
      this.pendingLoads.get(mediaId) ??
      this.findOrDownload(mediaId).finally(() => this.pendingLoads.delete(mediaId));
    this.pendingLoads.set(mediaId, load);
    return load;
  }

  async loadBytes(mediaId: string): Promise<Uint8Array> {
    return this.fileStore.readBytes(await this.loadUri(mediaId));
  }

  /** Also keeps the files used since launch, because an open form can still refer to one. */
  async removeFilesExcept(keptIds: ReadonlySet<string>): Promise<void> {
    for (const name of await this.fileStore.listNames(this.directoryPath)) {
      const [mediaId] = name.split('.');
      const isKept = [keptIds, this.importedIds, this.knownUris, this.pendingLoads].some((ids) =>
        ids.has(mediaId),
      );
      if (!isKept) await this.fileStore.removeFile(this.getPath(name));
    }
  }

  /** Call after aborting the account's requests. */
  async removeAllFiles(): Promise<void> {
    await Promise.allSettled([...this.pendingLoads.values()]);
    await this.fileStore.removeDirectory(this.directoryPath);
  }

  private async findOrDownload(mediaId: string): Promise<string> {
    const uri = (await this.findLocalUri(mediaId)) ?? (await this.downloadFile(mediaId));
    this.knownUris.set(mediaId, uri);
    return uri;
  }

  private async downloadFile(mediaId: string): Promise<string> {
    await this.fileStore.saveBytes(await fetchMedia(this.client, mediaId), this.getPath(mediaId));
    const uri = await this.findLocalUri(mediaId);
    if (!uri) throw new Error(`mediaId=${mediaId} is absent after its download`);
    return uri;
  }

  private getPath(name: string): string {
    return `${this.directoryPath}/${name}`;
  }
}
