import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { isRecordEntry, type RejectedEntry } from '@/domain/records/writes';
import { useAccount } from '@/hooks/account/useAccount';
import { useAppSelector } from '@/hooks/records/useRecords';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/records/useSaveWrites';
import { useShowToast } from '@/hooks/useToast';
import { selectPendingIds } from '@/store/recordSelectors';

export function useRejectedEntries() {
  const { store, sync } = useAccount();
  const showToast = useShowToast();
  const entries = useAppSelector((state) => state.records.rejected);
  const stopWatching = useRef<(() => void) | undefined>(undefined);

  // Returning from the form ends the correction, whether or not it was saved.
  useFocusEffect(useCallback(() => stopWatching.current?.(), []));

  const showFailure = (): void => showToast({ message: STORAGE_FAILURE_MESSAGE, isError: true });
  const retryEntries = (selected: RejectedEntry[]): Promise<void> =>
    sync.retryRejected(selected).catch(showFailure);
  const discardEntries = (selected: RejectedEntry[]): Promise<void> =>
    sync.discardRejected(selected).catch(showFailure);

  /** Discards entry as soon as a new write to its record is queued. */
  function watchCorrection(entry: RejectedEntry): void {
    stopWatching.current = store.subscribe(() => {
      if (isRecordEntry(entry) && selectPendingIds(store.getState()).has(entry.record.id)) {
        stopWatching.current?.();
        void discardEntries([entry]);
      }
    });
  }

  return { entries, retryEntries, discardEntries, watchCorrection };
}
