import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { formatCount } from '@/domain/text';
import { useIsLoaded } from '@/hooks/records/useRecords';
import { useAccessNotice } from '@/hooks/subscription/useAccessNotice';
import {
  SYNC_FAILURE_MESSAGES,
  useIsOnline,
  useManualSync,
  useRejectedCount,
  useSyncFailure,
} from '@/hooks/sync/useSyncStatus';

function useStatusNotice(): NoticeProps | null {
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const failure = useSyncFailure();
  const isLoaded = useIsLoaded('properties');
  const rejectedCount = useRejectedCount();
  const { refreshRecords } = useManualSync();
  const accessNotice = useAccessNotice();

  if (rejectedCount > 0) {
    return {
      tone: 'negative',
      icon: CircleAlert,
      message: `${formatCount(rejectedCount, 'change')} not saved`,
      action: { label: 'Review', onPress: () => navigate('NotSaved') },
    };
  }
  if (!isOnline)
    return { icon: CloudOff, message: 'You’re offline. Changes are saved on this phone.' };
  // Until the records have loaded, FirstLoad shows the failure.
  if (failure && isLoaded) {
    return {
      tone: failure === 'storage' ? 'negative' : 'neutral',
      icon: CloudOff,
      message: SYNC_FAILURE_MESSAGES[failure],
      action: { label: 'Retry', onPress: refreshRecords },
    };
  }
  return accessNotice;
}

/** Shows the most urgent of the account's states under a screen's title. */
export function StatusBanner() {
  const notice = useStatusNotice();
  if (!notice) return null;
  return (
    <View className="px-4 pb-3">
      <Notice {...notice} />
    </View>
  );
}
