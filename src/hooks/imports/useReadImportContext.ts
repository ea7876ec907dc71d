import { useCallback } from 'react';
import type { ImportContext } from '@/domain/imports/types';
import { useAccount } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/useServices';
import { selectImportContext } from '@/store/importSelectors';

/** The returned function takes a snapshot, so a sync does not reset a review in progress. */
export function useReadImportContext(): () => ImportContext {
  const { store } = useAccount();
  const { clock, generateId } = useServices();
  return useCallback(
    () => selectImportContext(store.getState(), clock.getNowMs(), generateId),
    [clock, generateId, store],
  );
}
