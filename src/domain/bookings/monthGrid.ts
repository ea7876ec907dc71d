import { splitIntoChunks } from '@/domain/arrays';
import {
  addDays,
  countDays,
  getMonthRange,
  type IsoDate,
  type IsoMonth,
} from '@/domain/dates/calendar';
import type { Booking } from '@/lib/api/types';

const DAYS_PER_WEEK = 7;
// When entries share a night, the earliest status in this list is drawn.
const DRAWN_STATUSES = ['confirmed', 'pending_review', 'blocked'] as const;

export type NightStatus = (typeof DRAWN_STATUSES)[number];

export interface GridDay {
  date: IsoDate;
  night?: { booking: Booking; status: NightStatus; isFirst: boolean; isLast: boolean };
}

/** Returns weeks from Monday to Sunday; null pads the days outside month. */
export function buildMonthGrid(
  month: IsoMonth,
  bookings: readonly Booking[],
  bookingsToReview: ReadonlySet<Booking>,
): (GridDay | null)[][] {
  const getDrawnStatus = (booking: Booking): Booking['status'] =>
    bookingsToReview.has(booking) ? 'pending_review' : booking.status;
  const range = getMonthRange(month);
  const monthBookings = bookings.filter(
    ({ start, end }) => start <= range.end && end > range.start,
  );
  const entries = DRAWN_STATUSES.flatMap((status) =>
    monthBookings
      .filter((booking) => getDrawnStatus(booking) === status)
      .map((booking) => ({ booking, status })),
  );

  const dayCount = countDays(range.start, range.end) + 1;
  const leadingCount = (new Date(range.start).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const cellCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = Array.from({ length: cellCount }, (_, index): GridDay | null => {
    if (index < leadingCount || index >= leadingCount + dayCount) return null;
    const date = addDays(range.start, index - leadingCount);
    const entry = entries.find(({ booking }) => booking.start <= date && date < booking.end);
    return {
      date,
      night: entry && {
        ...entry,
        isFirst: date === entry.booking.start,
        isLast: addDays(date, 1) === entry.booking.end,
      },
    };
  });
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}
