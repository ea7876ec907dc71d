import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import { CalendarLinkCard } from '@/components/bookings/CalendarLinkCard';
import { Screen } from '@/components/layout/Screen';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { AddButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { compareStrings } from '@/domain/arrays';
import { CALENDAR_OFFLINE_MESSAGE } from '@/hooks/bookings/useCalendarSync';
import { useRecords } from '@/hooks/records/useRecords';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import type { ScreenProps } from '@/navigation/routes';

export function CalendarLinksScreen({ route, navigation }: ScreenProps<'CalendarLinks'>) {
  const isOnline = useIsOnline();
  const links = [...useRecords('calendarLinks')].sort((left, right) =>
    compareStrings(
      left.propertyId + left.platform + left.id,
      right.propertyId + right.platform + right.id,
    ),
  );
  const openForm = (): void => navigation.navigate('CalendarLinkForm', { draft: route.params });

  return (
    <Screen
      title="Calendar links"
      hasStatusBanner={isOnline}
      actions={<AddButton label="Add calendar link" onPress={openForm} />}
    >
      <ScreenList
        header={
          isOnline ? (
            links.length > 0 && (
              <Notice message="Calendars sync every hour. They carry dates only, so you add each amount in Review." />
            )
          ) : (
            <Notice icon={CloudOff} message={CALENDAR_OFFLINE_MESSAGE} />
          )
        }
        data={links}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CalendarLinkCard link={item} />}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={
          <EmptyState
            icon={Link}
            title="Bring your stays in"
            message="Paste a calendar link from Airbnb or Booking.com, and new stays arrive by themselves."
          >
            <Button label="Link a calendar" onPress={openForm} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
