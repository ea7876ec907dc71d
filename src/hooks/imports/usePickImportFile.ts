import type { LocalFile } from '@/domain/media/files';
import { useRequireWriteAccess } from '@/hooks/subscription/useWriteAccess';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

// Banks and mail apps label a CSV with many types, so the server decides by the content.
const ANY_MIME = '*/*';

/** The returned function opens the picker, or the paywall for a member who cannot write. */
export function usePickImportFile(onPick: (file: LocalFile) => void): () => Promise<void> {
  const { filePicker } = useServices();
  const requireWriteAccess = useRequireWriteAccess();
  const { runAction } = useAsyncAction(() => 'Couldn’t open that file. Please try again.');

  return () =>
    runAction(async () => {
      if (!requireWriteAccess()) return;
      const files = await filePicker.pickFiles({ mimes: [ANY_MIME], allowsMultiple: false });
      if (files.length > 0) onPick(files[0]);
    });
}
