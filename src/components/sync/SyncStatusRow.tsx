import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { formatTimeAgo } from '@/domain/dates/formatDate';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/hooks/records/useRecords';
import {
  useIsOnline,
  useRejectedCount,
  useSyncFailure,
  useUnsentCount,
} from '@/hooks/sync/useSyncStatus';
import { useServices } from '@/hooks/useServices';

function useSyncHeadline(): ListRowProps {
  const isOnline = useIsOnline();
  const failure = useSyncFailure();
  const unsentCount = useUnsentCount();
  const rejectedCount = useRejectedCount();

  if (unsentCount > 0)
    return {
      icon: CloudUpload,
      tone: 'accent',
      title: `${formatCount(unsentCount, 'change')} waiting to sync`,
    };
  if (rejectedCount > 0)
    return { icon: CircleAlert, tone: 'negative', title: 'Sync needs your attention' };
  if (!isOnline || failure) return { icon: CloudOff, tone: 'neutral', title: 'Sync is paused' };
  return { icon: CloudCheck, tone: 'positive', title: 'Everything is synced' };
}

export function SyncStatusRow({ onPress }: { onPress?: () => void }) {
  const { clock } = useServices();
  const lastSyncedAtMs = useAppSelector((state) => state.sync.lastSyncedAtMs);
  const detail =
    lastSyncedAtMs === null
      ? 'Not synced yet'
      : `Last synced ${formatTimeAgo(lastSyncedAtMs, clock.getNowMs())}`;
  return <ListRow {...useSyncHeadline()} detail={detail} onPress={onPress} />;
}
