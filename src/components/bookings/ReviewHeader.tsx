import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link from 'lucide-react-native/icons/link';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useCalendarSync } from '@/hooks/bookings/useCalendarSync';
import { useRecords } from '@/hooks/records/useRecords';

export function ReviewHeader({
  propertyId,
  reviewCount,
}: {
  propertyId: string;
  reviewCount: number;
}) {
  const { navigate } = useNavigation();
  const links = useRecords('calendarLinks');
  const { isSyncing, syncLinks } = useCalendarSync();
  const isLinked = links.some((link) => link.propertyId === propertyId);
  const hasFailure = links.some(({ status }) => status === 'error');
  const syncAction = {
    label: isSyncing ? 'Syncing…' : 'Sync now',
    onPress: () => !isSyncing && syncLinks(links.map(({ id }) => id)),
  };

  return (
    <View className={isLinked && !hasFailure && reviewCount > 0 ? '-mb-3' : ''}>
      <Section
        title="Review"
        badge={reviewCount > 0 && <Badge tone="accent" label={String(reviewCount)} />}
        action={links.length > 0 ? syncAction : undefined}
      >
        {hasFailure && (
          <Notice
            tone="negative"
            icon={CircleAlert}
            message="A calendar didn’t sync."
            action={{ label: 'See why', onPress: () => navigate('CalendarLinks') }}
          />
        )}
        {!isLinked && (
          <Notice
            tone="primary"
            icon={Link}
            message="Link this property’s calendar and its stays arrive here."
            action={{
              label: 'Add link',
              onPress: () => navigate('CalendarLinkForm', { draft: { propertyId } }),
            }}
          />
        )}
        {isLinked && reviewCount === 0 && (
          <Notice tone="positive" icon={Check} message="Nothing to review." />
        )}
      </Section>
    </View>
  );
}
