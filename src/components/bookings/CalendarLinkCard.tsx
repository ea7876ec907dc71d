import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PLATFORM_LABELS } from '@/domain/bookings/labels';
import { formatTimeAgo } from '@/domain/dates/formatDate';
import { joinDetails } from '@/domain/text';
import { useCalendarSync } from '@/hooks/bookings/useCalendarSync';
import { useRecord } from '@/hooks/records/useRecords';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useServices } from '@/hooks/useServices';
import type { CalendarLink } from '@/lib/api/types';

export function CalendarLinkCard({ link }: { link: CalendarLink }) {
  const { navigate } = useNavigation();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const property = useRecord('properties', link.propertyId);
  const { isSyncing, syncLinks } = useCalendarSync();
  const openForm = (): void => navigate('CalendarLinkForm', { draft: link });

  return (
    <Card>
      <View className="-my-3">
        <ListRow
          icon={Link}
          tone={link.status === 'error' ? 'negative' : 'primary'}
          title={joinDetails(PLATFORM_LABELS[link.platform], property?.name)}
          detail={
            link.lastSyncAt
              ? `Last synced ${formatTimeAgo(link.lastSyncAt, clock.getNowMs())}`
              : 'Not synced yet'
          }
          onPress={openForm}
        />
      </View>
      {link.lastError !== null && (
        <Notice
          tone="negative"
          icon={CircleAlert}
          message={link.lastError}
          action={{ label: 'Edit link', onPress: openForm }}
        />
      )}
      {property?.saleDate ? (
        <Notice message="This property is sold, so its calendar no longer syncs." />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon={RefreshCw}
          label="Sync now"
          isDisabled={!isOnline}
          isLoading={isSyncing}
          onPress={() => syncLinks([link.id])}
        />
      )}
    </Card>
  );
}
