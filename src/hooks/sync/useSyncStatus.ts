import { useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useAppSelector } from '@/hooks/records/useRecords';
import { selectUploadCount } from '@/store/mediaSelectors';
import type { SyncFailure } from '@/store/syncSlice';

export const SYNC_FAILURE_MESSAGES: Record<SyncFailure, string> = {
  network: 'We can’t reach Deedbook. Your changes stay on this phone until we can.',
  server: 'Deedbook is having trouble. Your changes stay on this phone until it’s back.',
  storage: 'This phone’s storage isn’t working. Free up some space so Deedbook can sync.',
};

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.sync.isOnline);
}

export function useSyncFailure(): SyncFailure | null {
  return useAppSelector((state) => state.sync.failure);
}

/** Counts queued writes, and files that the server does not have yet. */
export function useUnsentCount(): number {
  return useAppSelector((state) => state.records.outbox.length + selectUploadCount(state));
}

export function useRejectedCount(): number {
  return useAppSelector((state) => state.records.rejected.length);
}

/** A sync that the member asks for. isRefreshing ignores syncs that run in the background. */
export function useManualSync(): { isRefreshing: boolean; refreshRecords: () => Promise<void> } {
  const { sync } = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await sync.requestSync();
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshRecords };
}
