import { useMemo, useState } from 'react';
import { findOverlappingIds, sortByStart } from '@/domain/bookings/nights';
import { isInRange } from '@/domain/dates/calendar';
import { getTaxYear, getTaxYearRange, getTaxYearStart } from '@/domain/dates/taxYear';
import { useProfile } from '@/hooks/account/useProfile';
import { useProperties } from '@/hooks/properties/useProperties';
import { useAppSelector, useRecord, useRecords } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import type { Platform, Property } from '@/lib/api/types';
import { selectBookingsToReview } from '@/store/bookingSelectors';

/** Chooses among the properties that are let short-term, or have bookings or a calendar link. */
export function useBookingProperty() {
  const bookings = useRecords('bookings');
  const links = useRecords('calendarLinks');
  const allProperties = useProperties();
  const [selectedId, selectProperty] = useState<string>();

  const properties = useMemo(() => {
    const usedIds = new Set([...bookings, ...links].map(({ propertyId }) => propertyId));
    return allProperties.filter(({ id, rentalType }) => rentalType === 'short' || usedIds.has(id));
  }, [allProperties, bookings, links]);

  return {
    properties,
    property: properties.find(({ id }) => id === selectedId) ?? properties.at(0),
    selectProperty,
  };
}

/** Returns a property's bookings, latest first. */
export function usePropertyBookings(propertyId: string) {
  const bookings = useRecords('bookings');
  return useMemo(
    () => sortByStart(bookings.filter((booking) => booking.propertyId === propertyId)).reverse(),
    [bookings, propertyId],
  );
}

export function useReviewCount(): number {
  return useAppSelector((state) => selectBookingsToReview(state).length);
}

export function useBookingHistory(property: Property) {
  const bookings = usePropertyBookings(property.id);
  const taxYearStart = getTaxYearStart(useProfile(), useRecord('owners', property.ownerId));
  const currentTaxYear = getTaxYear(useToday(), taxYearStart);
  const [taxYear, setTaxYear] = useState(currentTaxYear);
  const [platform, setPlatform] = useState<Platform>();

  const range = getTaxYearRange(taxYear, taxYearStart);
  const taxYears = new Set([
    currentTaxYear,
    taxYear,
    ...bookings.map(({ start }) => getTaxYear(start, taxYearStart)),
  ]);
  return {
    bookings: bookings.filter(
      (booking) =>
        isInRange(booking.start, range) &&
        (platform === undefined || booking.platform === platform),
    ),
    overlappingIds: useMemo(() => findOverlappingIds(bookings), [bookings]),
    taxYears: [...taxYears].sort((left, right) => right - left),
    range,
    taxYear,
    taxYearStart,
    setTaxYear,
    platform,
    setPlatform,
  };
}

export type BookingHistory = ReturnType<typeof useBookingHistory>;
