import { BookingActions } from '@/components/bookings/BookingActions';
import { BookingList } from '@/components/bookings/BookingList';
import { BookingsEmptyState } from '@/components/bookings/BookingsEmptyState';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { AccountingFrame } from '@/components/ledger/AccountingFrame';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { FilterChip } from '@/components/ui/FilterChip';
import { toRecordOptions } from '@/domain/forms/fields';
import { useBookingProperty, type BookingSelection } from '@/hooks/bookings/useBookings';
import { useAppSelector, useIsLoaded } from '@/hooks/records/useRecords';
import type { Filters } from '@/hooks/useFilters';
import { selectBookingsToReview } from '@/store/bookingSelectors';

export function BookingsView({ filters }: { filters: Filters<BookingSelection> }) {
  const isLoaded = useIsLoaded('bookings');
  const { property, properties } = useBookingProperty(filters.selection.propertyId);
  const bookingsToReview = useAppSelector(selectBookingsToReview);

  return (
    <AccountingFrame
      view="bookings"
      actions={property && <BookingActions propertyId={property.id} />}
    >
      {isLoaded && property ? (
        <BookingList
          property={property}
          filters={filters}
          bookingsToReview={bookingsToReview}
          propertyFilter={
            <FilterChip
              label="Property"
              options={toRecordOptions(properties)}
              value={property.id}
              onChange={(propertyId) => filters.updateSelection({ propertyId })}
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
