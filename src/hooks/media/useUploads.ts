import { useEffect, useState } from 'react';
import type { MediaFile } from '@/domain/media/files';
import type { Upload } from '@/domain/media/uploads';
import { useAccount } from '@/hooks/account/useAccount';
import { useAppSelector } from '@/hooks/records/useRecords';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/records/useSaveWrites';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useShowToast } from '@/hooks/useToast';
import { fetchMediaUsage, type MediaUsage } from '@/lib/api/media';
import { selectUploadCount, selectUploads } from '@/store/mediaSelectors';

export function useUploads(): Upload[] {
  return useAppSelector(selectUploads);
}

/** Returns the first refused upload among mediaIds, or else the first that is pending. */
export function useUpload(mediaIds: readonly string[]): Upload | undefined {
  return useAppSelector((state) => {
    const uploads = mediaIds.flatMap((mediaId) => state.uploads.entities[mediaId] ?? []);
    return uploads.find(({ refusal }) => refusal) ?? uploads.at(0);
  });
}

/** Returns null unless one of mediaIds is being sent. */
export function useUploadPct(mediaIds: readonly string[]): number | null {
  return useAppSelector(({ uploads: { progress } }) =>
    progress && mediaIds.includes(progress.mediaId) ? progress.pct : null,
  );
}

/**
 * Call the returned function before saving the records that refer to files, so that a crash in
 * between cannot leave a record without its upload. It resolves to false after showing a failure.
 */
export function useEnqueueFiles(): (files: readonly MediaFile[]) => Promise<boolean> {
  const { uploads } = useAccount();
  const showToast = useShowToast();

  return async (files) => {
    try {
      await uploads.enqueueFiles(files);
      return true;
    } catch {
      showToast({ message: STORAGE_FAILURE_MESSAGE, isError: true });
      return false;
    }
  };
}

/** Returns undefined while loading, and null if the server cannot be reached. */
export function useMediaUsage(): MediaUsage | null | undefined {
  const { client } = useAccount();
  const isOnline = useIsOnline();
  const uploadCount = useAppSelector(selectUploadCount);
  const [usage, setUsage] = useState<MediaUsage | null>();

  useEffect(() => {
    fetchMediaUsage(client).then(setUsage, () => setUsage(null));
  }, [client, isOnline, uploadCount]);

  return usage;
}
