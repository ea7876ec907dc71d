import { isAxiosError, type AxiosInstance } from 'axios';
import { BINARY_MIME, type MediaFile } from '@/domain/media/files';
import type { Upload, UploadRefusal } from '@/domain/media/uploads';
import { isPermanentRefusal } from '@/lib/api/errors';
import { postMedia } from '@/lib/api/media';
import type { Schemas } from '@/lib/api/types';
import type { SyncServices } from '@/lib/services/types';
import { COLLECTION_NAMES } from '@/store/collections';
import { selectReferencedMediaIds, selectUploads } from '@/store/mediaSelectors';
import { selectIsLoaded } from '@/store/recordSelectors';
import type { AppStore } from '@/store/store';
import { uploadProgressed, uploadRemoved, uploadsStored } from '@/store/uploadsSlice';
import type { AccountStorage } from './accountStorage';
import type { MediaFiles } from './mediaFiles';
import { TaskLoop } from './taskLoop';

const KEY_PREFIX = 'uploads/';

interface UploadQueueOptions {
  services: SyncServices;
  store: AppStore;
  storage: AccountStorage;
  client: AxiosInstance;
  media: MediaFiles;
}

function classifyRefusal(error: unknown): UploadRefusal {
  const response = isAxiosError<Schemas['FieldErrorResponse'] | null>(error)
    ? error.response
    : undefined;
  if (response?.status === 402) return 'subscription';
  if (response?.status === 413) return 'tooLarge';
  return response?.data?.detail?.[0]?.type === 'quota_exceeded' ? 'quota' : 'refused';
}

/** Sends files one at a time, apart from the outbox, so that a large file never delays a record. */
export class UploadQueue {
  private readonly loop = new TaskLoop(() => this.runQueue());
  private isLoaded = false;
  private hasRemovedUnusedFiles = false;
  private unsubscribeStore?: () => void;

  constructor(private readonly options: UploadQueueOptions) {}

  /** Runs when a sync starts or ends, which covers launch, reconnection, foreground and refresh. */
  start(): void {
    const { store } = this.options;
    let wasSyncing = store.getState().sync.isSyncing;
    this.unsubscribeStore = store.subscribe(() => {
      if (store.getState().sync.isSyncing === wasSyncing) return;
      wasSyncing = !wasSyncing;
      void this.requestRun();
    });
  }

  async stop(): Promise<void> {
    this.unsubscribeStore?.();
    await this.loop.stop();
  }

  /** Resolves when the attempt ends. A timeout, 429 or 5xx is retried with backoff. */
  requestRun(): Promise<void> {
    return this.loop.requestRun();
  }

  /** Queues imported files, or refused uploads again. Resolves once the entries are on disk. */
  async enqueueFiles(files: readonly MediaFile[]): Promise<void> {
    const queuedAtMs = this.options.services.clock.getNowMs();
    await this.storeUploads(files.map((file) => ({ ...file, queuedAtMs, refusal: null })));
    void this.requestRun();
  }

  /** The file stays on the phone for as long as a record refers to it. */
  async removeUpload(mediaId: string): Promise<void> {
    await this.options.storage.removeValues([KEY_PREFIX + mediaId]);
    this.options.store.dispatch(uploadRemoved(mediaId));
  }

  private async storeUploads(uploads: Upload[]): Promise<void> {
    const { storage, store } = this.options;
    await storage.writeValues(uploads.map((upload) => [KEY_PREFIX + upload.mediaId, upload]));
    store.dispatch(uploadsStored(uploads));
  }

  private async runQueue(): Promise<void> {
    await this.loadUploads();
    for (let upload = this.findNextUpload(); upload; upload = this.findNextUpload()) {
      const refusal = await this.sendUpload(upload);
      if (refusal) await this.storeUploads([{ ...upload, refusal }]);
      else await this.removeUpload(upload.mediaId);
    }
    await this.removeUnusedFiles();
  }

  private async loadUploads(): Promise<void> {
    if (this.isLoaded) return;
    const { storage, store } = this.options;
    const uploadsByKey = await storage.readValues<Upload>(await storage.listKeys(KEY_PREFIX));
    store.dispatch(uploadsStored([...uploadsByKey.values()]));
    this.isLoaded = true;
  }

  private findNextUpload(): Upload | undefined {
    const state = this.options.store.getState();
    return state.sync.isOnline ? selectUploads(state).find(({ refusal }) => !refusal) : undefined;
  }

  /** Resolves to null once the server has the file. Rejects on a failure that a retry can fix. */
  private async sendUpload({ mediaId, sizeBytes }: Upload): Promise<UploadRefusal | null> {
    const { services, store, client, media } = this.options;
    const uri = await media.findLocalUri(mediaId);
    if (!uri) return 'fileMissing';
    try {
      await postMedia(client, mediaId, {
        part: await services.fileStore.createFormPart({ uri, name: mediaId, mime: BINARY_MIME }),
        sizeBytes,
        onProgress: (pct) => store.dispatch(uploadProgressed({ mediaId, pct })),
      });
      return null;
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      return classifyRefusal(error);
    } finally {
      store.dispatch(uploadProgressed(null));
    }
  }

  /** Once a launch, frees the space of files whose records were deleted. */
  private async removeUnusedFiles(): Promise<void> {
    const state = this.options.store.getState();
    const hasAllRecords = COLLECTION_NAMES.every((collection) => selectIsLoaded(state, collection));
    if (this.hasRemovedUnusedFiles || !hasAllRecords) return;
    this.hasRemovedUnusedFiles = true;
    await this.options.media.removeFilesExcept(selectReferencedMediaIds(state));
  }
}
