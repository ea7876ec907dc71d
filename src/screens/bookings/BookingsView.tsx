import { BookingActions } from '@/components/bookings/BookingActions';
import { BookingList } from '@/components/bookings/BookingList';
import { BookingsEmptyState } from '@/components/bookings/BookingsEmptyState';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { AccountingFrame } from '@/components/ledger/AccountingFrame';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { FilterChip } from '@/components/ui/FilterChip';
import { toRecordOptions } from '@/domain/forms/fields';
import { useBookingProperty } from '@/hooks/bookings/useBookings';
import { useAppSelector, useIsLoaded } from '@/hooks/records/useRecords';
import { selectBookingsToReview } from '@/store/bookingSelectors';

export function BookingsView() {
  const isLoaded = useIsLoaded('bookings');
  const { property, properties, selectProperty } = useBookingProperty();
  const bookingsToReview = useAppSelector(selectBookingsToReview);

  return (
    <AccountingFrame
      view="bookings"
      actions={property && <BookingActions propertyId={property.id} />}
    >
      {isLoaded && property ? (
        <BookingList
          property={property}
          bookingsToReview={bookingsToReview}
          propertyFilter={
            <FilterChip
              label="Property"
              options={toRecordOptions(properties)}
              value={property.id}
              onChange={selectProperty}
            />
          }
        />
      ) : (
        <ScreenScroll>
          {isLoaded ? <BookingsEmptyState /> : <FirstLoad heights={[360, 130]} />}
        </ScreenScroll>
      )}
    </AccountingFrame>
  );
}
