import { useMemo } from 'react';
import { findOverlappingIds, sortByStart } from '@/domain/bookings/nights';
import { getMonth, isInRange, type IsoMonth } from '@/domain/dates/calendar';
import {
  getTaxYear,
  getTaxYearRange,
  getTaxYearStart,
  type TaxYearStart,
} from '@/domain/dates/taxYear';
import { useProfile } from '@/hooks/account/useProfile';
import { useProperties } from '@/hooks/properties/useProperties';
import { useHiddenRecordToast } from '@/hooks/records/useHiddenRecordToast';
import { useAppSelector, useRecords, useRecordsById } from '@/hooks/records/useRecords';
import type { Filters } from '@/hooks/useFilters';
import { useToday } from '@/hooks/useToday';
import type { Booking, Platform, Property } from '@/lib/api/types';
import { selectBookingsToReview } from '@/store/bookingSelectors';

/** An omitted field is the first property, every platform, or the period that contains today. */
export interface BookingSelection {
  propertyId?: string;
  /** The calendar's month. */
  month?: IsoMonth;
  taxYear?: number;
  platform?: Platform;
}

/** Chooses among the properties that are let short-term, or have bookings or a calendar link. */
export function useBookingProperty(selectedId: string | undefined) {
  const bookings = useRecords('bookings');
  const links = useRecords('calendarLinks');
  const allProperties = useProperties();

  const properties = useMemo(() => {
    const usedIds = new Set([...bookings, ...links].map(({ propertyId }) => propertyId));
    return allProperties.filter(({ id, rentalType }) => rentalType === 'short' || usedIds.has(id));
  }, [allProperties, bookings, links]);

  return {
    properties,
    property: properties.find(({ id }) => id === selectedId) ?? properties.at(0),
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

export function useBookingHistory(
  property: Property,
  { selection, updateSelection, replaceSelection }: Filters<BookingSelection>,
) {
  const profile = useProfile();
  const ownersById = useRecordsById('owners');
  const propertiesById = useRecordsById('properties');
  const bookings = usePropertyBookings(property.id);

  const getPropertyYearStart = (propertyId: string): TaxYearStart =>
    getTaxYearStart(profile, ownersById.get(propertiesById.get(propertyId)?.ownerId ?? ''));
  const taxYearStart = getPropertyYearStart(property.id);
  const currentTaxYear = getTaxYear(useToday(), taxYearStart);
  const { taxYear = currentTaxYear, platform } = selection;

  const range = getTaxYearRange(taxYear, taxYearStart);
  const taxYears = new Set([
    currentTaxYear,
    taxYear,
    ...bookings.map(({ start }) => getTaxYear(start, taxYearStart)),
  ]);
  const isListed = (booking: Booking): boolean =>
    booking.propertyId === property.id &&
    isInRange(booking.start, range) &&
    (platform === undefined || booking.platform === platform);

  useHiddenRecordToast('bookings', {
    isListed,
    revealRecord: ({ propertyId, start }) =>
      replaceSelection({
        propertyId,
        month: getMonth(start),
        taxYear: getTaxYear(start, getPropertyYearStart(propertyId)),
      }),
  });

  return {
    bookings: bookings.filter(isListed),
    overlappingIds: useMemo(() => findOverlappingIds(bookings), [bookings]),
    taxYears: [...taxYears].sort((left, right) => right - left),
    range,
    taxYear,
    taxYearStart,
    platform,
    updateSelection,
  };
}

export type BookingHistory = ReturnType<typeof useBookingHistory>;
