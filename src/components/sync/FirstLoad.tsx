import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAppSelector } from '@/hooks/records/useRecords';
import { useIsOnline, useManualSync, useSyncFailure } from '@/hooks/sync/useSyncStatus';
import { SERVER_ERROR_MESSAGE } from '@/lib/api/errors';
import type { SyncFailure } from '@/store/syncSlice';

const CAUSES: Record<SyncFailure, string> = {
  network: 'This phone needs a connection the first time. Check yours and try again.',
  server: SERVER_ERROR_MESSAGE,
  storage: 'This phone’s storage isn’t working. Free up some space and try again.',
};

/** Stands in for a screen's content until its records have loaded for the first time. */
export function FirstLoad({ heights }: { heights: number[] }) {
  const isOnline = useIsOnline();
  const failure = useSyncFailure();
  const isSyncing = useAppSelector((state) => state.sync.isSyncing);
  const { isRefreshing, refreshRecords } = useManualSync();

  if (failure === null && (isOnline || isSyncing)) return <Skeleton heights={heights} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title="Couldn’t load your records"
      message={CAUSES[failure ?? 'network']}
    >
      <Button label="Retry" isLoading={isRefreshing} onPress={refreshRecords} />
    </EmptyState>
  );
}
