import type { ReactElement, ReactNode } from 'react';
import { ScreenList } from '@/components/layout/ScreenContent';
import { ListCardSlice } from '@/components/ui/Card';
import { useBookingHistory, type BookingSelection } from '@/hooks/bookings/useBookings';
import type { Filters } from '@/hooks/useFilters';
import type { Booking, Property } from '@/lib/api/types';
import { BookingCalendarCard } from './BookingCalendarCard';
import { BookingRow } from './BookingRow';
import { HistoryHeader } from './HistoryHeader';
import { ReviewCard } from './ReviewCard';
import { ReviewHeader } from './ReviewHeader';

type Item = { type: 'historyHeader' } | { type: 'review' | 'history'; booking: Booking };

interface BookingListProps {
  property: Property;
  filters: Filters<BookingSelection>;
  propertyFilter?: ReactNode;
  bookingsToReview: Booking[];
}

/** A property's calendar, the entries to review, and the property's history. */
export function BookingList({
  property,
  filters,
  propertyFilter,
  bookingsToReview,
}: BookingListProps) {
  const history = useBookingHistory(property, filters);
  const inReview = new Set(bookingsToReview);
  const settledBookings = history.bookings.filter(
    (booking) => booking.status === 'confirmed' || !inReview.has(booking),
  );
  const items: Item[] = [
    ...bookingsToReview.map((booking): Item => ({ type: 'review', booking })),
    { type: 'historyHeader' },
    ...settledBookings.map((booking): Item => ({ type: 'history', booking })),
  ];

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'historyHeader')
      return <HistoryHeader history={history} property={property} />;
    const { booking } = item;
    if (item.type === 'review') return <ReviewCard booking={booking} />;
    return (
      <ListCardSlice
        isFirst={booking === settledBookings[0]}
        isLast={booking === settledBookings.at(-1)}
      >
        <BookingRow
          booking={booking}
          currency={property.currency}
          isOverlapping={history.overlappingIds.has(booking.id)}
        />
      </ListCardSlice>
    );
  }

  return (
    <ScreenList
      header={
        <>
          <BookingCalendarCard
            property={property}
            filters={filters}
            propertyFilter={propertyFilter}
          />
          <ReviewHeader propertyId={property.id} reviewCount={bookingsToReview.length} />
        </>
      }
      data={items}
      keyExtractor={(item) => ('booking' in item ? item.type + item.booking.id : item.type)}
      getItemType={({ type }) => type}
      renderItem={renderItem}
    />
  );
}
