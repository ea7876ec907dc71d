import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import { usePropertyBookings } from '@/hooks/bookings/useBookings';

export function PropertyBookingsRow({ propertyId }: { propertyId: string }) {
  const { navigate } = useNavigation();
  const stayCount = usePropertyBookings(propertyId).filter(
    ({ status }) => status === 'confirmed',
  ).length;
  return (
    <ListRow
      icon={CalendarDays}
      title="Bookings"
      detail={stayCount > 0 ? formatCount(stayCount, 'confirmed stay') : 'No confirmed stays'}
      onPress={() => navigate('PropertyBookings', { propertyId })}
    />
  );
}
