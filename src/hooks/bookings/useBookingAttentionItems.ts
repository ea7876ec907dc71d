import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Unlink from 'lucide-react-native/icons/unlink';
import { formatCount } from '@/domain/text';
import type { AttentionItem } from '@/hooks/dashboard/attentionItem';
import { useAppSelector, useRecords, useRecordsById } from '@/hooks/records/useRecords';
import { selectBookingsToReview } from '@/store/bookingSelectors';

export function useBookingAttentionItems(): AttentionItem[] {
  const { navigate } = useNavigation();
  const propertiesById = useRecordsById('properties');
  const bookings = useAppSelector(selectBookingsToReview);
  const failedLinks = useRecords('calendarLinks').filter(
    ({ status, propertyId }) => status === 'error' && !propertiesById.get(propertyId)?.saleDate,
  );

  function listPropertyNames(records: { propertyId: string }[]): string {
    return [...new Set(records.map(({ propertyId }) => propertiesById.get(propertyId)?.name))].join(
      ', ',
    );
  }

  const items: AttentionItem[] = [];
  if (bookings.length > 0) {
    items.push({
      key: 'bookings',
      icon: BedDouble,
      tone: 'accent',
      title: `${formatCount(bookings.length, 'booking')} to review`,
      detail: listPropertyNames(bookings),
      onPress: () => navigate('Tabs', { screen: 'Accounting', params: { view: 'bookings' } }),
    });
  }
  if (failedLinks.length > 0) {
    items.push({
      key: 'calendarLinks',
      icon: Unlink,
      tone: 'negative',
      title: `${formatCount(failedLinks.length, 'calendar')} didn’t sync`,
      detail: listPropertyNames(failedLinks),
      onPress: () => navigate('CalendarLinks'),
    });
  }
  return items;
}
