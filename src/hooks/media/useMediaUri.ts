import { useEffect, useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { getResponseStatus, isNetworkError } from '@/lib/api/errors';
import { TaskLoop } from '@/sync/taskLoop';

/** Both fields are undefined while the file loads. */
interface MediaState {
  uri?: string;
  errorMessage?: string;
}

export function describeMediaError(error: unknown): string {
  if (getResponseStatus(error) === 404)
    return 'The phone that added this file hasn’t uploaded it yet.';
  if (isNetworkError(error)) return 'This file isn’t on this phone yet. Connect to download it.';
  return 'Couldn’t open this file. Try again, or share it to another app.';
}

/** Loads a file, and keeps retrying with backoff while the component is mounted. */
export function useMediaUri(mediaId: string): MediaState {
  const { media } = useAccount();
  const isOnline = useIsOnline();
  const [state, setState] = useState<MediaState & { mediaId: string }>();

  useEffect(() => {
    let isCurrent = true;
    const loop = new TaskLoop(async () => {
      try {
        const uri = media.getKnownUri(mediaId) ?? (await media.loadUri(mediaId));
        if (isCurrent) setState({ mediaId, uri });
      } catch (error) {
        if (isCurrent) setState({ mediaId, errorMessage: describeMediaError(error) });
        // Offline, the next attempt waits for the reconnection.
        if (isOnline) throw error;
      }
    });
    void loop.requestRun();
    return () => {
      isCurrent = false;
      void loop.stop();
    };
  }, [isOnline, media, mediaId]);

  return state?.mediaId === mediaId ? state : { uri: media.getKnownUri(mediaId) };
}
