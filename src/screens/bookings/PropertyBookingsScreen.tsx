import { BookingActions } from '@/components/bookings/BookingActions';
import { BookingList } from '@/components/bookings/BookingList';
import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import type { BookingSelection } from '@/hooks/bookings/useBookings';
import { useAppSelector } from '@/hooks/records/useRecords';
import { useFilters } from '@/hooks/useFilters';
import type { ScreenProps } from '@/navigation/routes';
import { selectBookingsToReview } from '@/store/bookingSelectors';

export function PropertyBookingsScreen({ route }: ScreenProps<'PropertyBookings'>) {
  const filters = useFilters<BookingSelection>({});
  const propertyId = filters.selection.propertyId ?? route.params.propertyId;
  const bookingsToReview = useAppSelector(selectBookingsToReview).filter(
    (booking) => booking.propertyId === propertyId,
  );
  return (
    <Screen title="Bookings" actions={<BookingActions propertyId={propertyId} />}>
      <RecordGate collection="properties" id={propertyId}>
        {(property) => (
          <BookingList property={property} filters={filters} bookingsToReview={bookingsToReview} />
        )}
      </RecordGate>
    </Screen>
  );
}
