import type { PackFiles } from '@/domain/accountantPack/archive';
import { isNetworkError } from '@/lib/api/errors';
import type { MediaFiles } from './mediaFiles';

/** Promise.race with one shared promise would keep every result in memory until the abort. */
function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('signal was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/**
 * After one network error the loader reads only the files on this phone, so that a dead
 * connection costs one timeout and not one for each receipt. It rejects once signal is aborted.
 */
export function createReceiptLoader(
  media: MediaFiles,
  signal: AbortSignal,
): PackFiles['loadReceipt'] {
  let canDownload = true;

  async function loadReceipt(mediaId: string): Promise<Uint8Array | null> {
    try {
      const isAvailable = canDownload || (await media.findLocalUri(mediaId)) !== null;
      return isAvailable ? await media.loadBytes(mediaId) : null;
    } catch (error) {
      if (isNetworkError(error)) canDownload = false;
      return null;
    }
  }

  return (mediaId) => rejectOnAbort(loadReceipt(mediaId), signal);
}
