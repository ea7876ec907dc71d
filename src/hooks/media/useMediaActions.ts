import { useAccount } from '@/hooks/account/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { FileDescription } from '@/lib/services/sharing';
import { describeMediaError } from './useMediaUri';

/** Hands a file to another app, after downloading it if this phone lacks it. */
export function useMediaActions(mediaId: string, file: FileDescription) {
  const { media } = useAccount();
  const { fileViewer, sharing } = useServices();
  const { isRunning, runAction } = useAsyncAction(describeMediaError);

  return {
    isLoading: isRunning,
    openFile: () => runAction(async () => fileViewer.openFile(await media.loadUri(mediaId), file)),
    shareFile: () => runAction(async () => sharing.shareFile(await media.loadUri(mediaId), file)),
  };
}
