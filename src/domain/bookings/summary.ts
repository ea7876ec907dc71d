import { compareStrings, groupBy, sumBy } from '@/domain/arrays';
import { countDays, isInRange, type DateRange } from '@/domain/dates/calendar';
import { toCents } from '@/domain/money/cents';
import { calculatePct } from '@/domain/money/ratio';
import type { Booking, Platform } from '@/lib/api/types';
import { countDistinctNights } from './nights';

interface StayTotals {
  nightCount: number;
  amountCents: number;
}

export interface BookingSummary extends StayTotals {
  platforms: (StayTotals & { platform: Platform })[];
  /** null if no stay has an amount. */
  nightlyRateCents: number | null;
}

function calculateStayTotals(stays: readonly Booking[]): StayTotals {
  return {
    nightCount: countDistinctNights(stays),
    amountCents: sumBy(stays, ({ amount }) => toCents(amount ?? '0')),
  };
}

/** Totals one property's confirmed stays that check in within range, as their income is dated. */
export function summarizeBookings(bookings: readonly Booking[], range: DateRange): BookingSummary {
  const stays = bookings.filter(
    ({ status, start }) => status === 'confirmed' && isInRange(start, range),
  );
  const paid = calculateStayTotals(stays.filter(({ amount }) => Number(amount) > 0));
  return {
    ...calculateStayTotals(stays),
    platforms: [...groupBy(stays, ({ platform }) => platform)]
      .map(([platform, platformStays]) => ({ platform, ...calculateStayTotals(platformStays) }))
      .sort((left, right) => compareStrings(left.platform, right.platform)),
    nightlyRateCents: paid.nightCount === 0 ? null : Math.round(paid.amountCents / paid.nightCount),
  };
}

/** Returns the share of range's nights that one property's confirmed stays take. */
export function calculateOccupancyPct(
  bookings: readonly Booking[],
  range: DateRange,
): number | null {
  const stays = bookings.filter(
    ({ status, start, end }) => status === 'confirmed' && start <= range.end && end > range.start,
  );
  return calculatePct(countDistinctNights(stays, range), countDays(range.start, range.end) + 1);
}
