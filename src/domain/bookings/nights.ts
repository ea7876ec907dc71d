import { compareStrings, groupBy } from '@/domain/arrays';
import { toDayNumber, type DateRange } from '@/domain/dates/calendar';
import type { Booking } from '@/lib/api/types';

type Stay = Pick<Booking, 'start' | 'end'>;

/** end is the check-out date, so stays that only share a turnover day do not overlap. */
export function isOverlapping(left: Stay, right: Stay): boolean {
  return left.start < right.end && right.start < left.end;
}

export function sortByStart<Item extends Stay>(stays: readonly Item[]): Item[] {
  return [...stays].sort((left, right) => compareStrings(left.start, right.start));
}

/** Counts each night of one property once, however many stays include it. */
export function countDistinctNights(stays: readonly Stay[], range?: DateRange): number {
  const endLimit = range ? toDayNumber(range.end) + 1 : Infinity;
  let countedUntil = range ? toDayNumber(range.start) : -Infinity;
  let nightCount = 0;
  for (const stay of sortByStart(stays)) {
    const end = Math.min(toDayNumber(stay.end), endLimit);
    nightCount += Math.max(0, end - Math.max(toDayNumber(stay.start), countedUntil));
    countedUntil = Math.max(countedUntil, end);
  }
  return nightCount;
}

/** Returns the ids of confirmed stays that share a night with another at the same property. */
export function findOverlappingIds(bookings: readonly Booking[]): Set<string> {
  const ids = new Set<string>();
  const confirmed = sortByStart(bookings.filter(({ status }) => status === 'confirmed'));
  for (const [first, ...laterStays] of groupBy(
    confirmed,
    ({ propertyId }) => propertyId,
  ).values()) {
    let lastToEnd = first;
    for (const stay of laterStays) {
      if (isOverlapping(lastToEnd, stay)) ids.add(lastToEnd.id).add(stay.id);
      if (stay.end > lastToEnd.end) lastToEnd = stay;
    }
  }
  return ids;
}

/** Linked platforms repeat each other's stays. Returns the stay that booking probably repeats. */
export function findRepeatedStay(
  booking: Stay & Pick<Booking, 'id' | 'propertyId'>,
  bookings: readonly Booking[],
): Booking | undefined {
  return bookings.find(
    (other) =>
      other.propertyId === booking.propertyId &&
      other.id !== booking.id &&
      (other.status === 'confirmed' || other.status === 'pending_review') &&
      isOverlapping(booking, other),
  );
}
