import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { buildWrite, type Write } from '@/domain/records/writes';
import { useAccount } from '@/hooks/account/useAccount';
import { useRequireWriteAccess } from '@/hooks/subscription/useWriteAccess';
import { useShowToast } from '@/hooks/useToast';
import type { CollectionName, Draft } from '@/lib/api/types';
import { savedRecordChanged } from '@/store/viewSlice';

export const STORAGE_FAILURE_MESSAGE =
  'Couldn’t save on this phone. Free up some space and try again.';

interface Confirmation {
  message: string;
  undoWrites?: Write[];
  /** The id of a form's record, for useHiddenRecordToast. */
  recordId?: string;
}

type SaveWrites = (writes: Write[], confirmation?: Confirmation) => Promise<boolean>;

/** The returned function queues writes. It resolves to false after showing a failure. */
export function useQueueWrites(): (writes: Write[]) => Promise<boolean> {
  const { sync } = useAccount();
  const showToast = useShowToast();

  return useCallback(
    async (writes) => {
      try {
        await sync.saveWrites(writes);
      } catch {
        showToast({ message: STORAGE_FAILURE_MESSAGE, isError: true });
        return false;
      }
      void impactAsync(ImpactFeedbackStyle.Light);
      return true;
    },
    [sync, showToast],
  );
}

/**
 * Every edit of a record goes through the returned function. It resolves to false after showing a
 * failure or the paywall.
 */
export function useSaveWrites(): SaveWrites {
  const dispatch = useDispatch();
  const queueWrites = useQueueWrites();
  const requireWriteAccess = useRequireWriteAccess();
  const showToast = useShowToast();

  return useCallback(
    async (writes, confirmation) => {
      const queueIfAllowed = async (pendingWrites: Write[]): Promise<boolean> =>
        requireWriteAccess() && queueWrites(pendingWrites);

      const isSaved = await queueIfAllowed(writes);
      if (isSaved && confirmation) {
        const { message, undoWrites, recordId = null } = confirmation;
        showToast({
          message,
          action: undoWrites && { label: 'Undo', onPress: () => queueIfAllowed(undoWrites) },
        });
        dispatch(savedRecordChanged(recordId));
      }
      return isSaved;
    },
    [dispatch, queueWrites, requireWriteAccess, showToast],
  );
}

/** The returned function deletes a record at once and offers Undo. */
export function useDeleteRecord<Name extends CollectionName>(
  collection: Name,
): (record: Draft<Name>, message: string) => Promise<boolean> {
  const saveWrites = useSaveWrites();
  return useCallback(
    (record, message) =>
      saveWrites([buildWrite('delete', collection, record)], {
        message,
        undoWrites: [buildWrite('save', collection, record)],
      }),
    [collection, saveWrites],
  );
}
