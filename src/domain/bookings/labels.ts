import { getMonth, getYear, type IsoDate } from '@/domain/dates/calendar';
import { formatDate, formatDayAndMonth } from '@/domain/dates/formatDate';
import type { Booking, Platform } from '@/lib/api/types';

export const PLATFORM_LABELS: Record<Platform, string> = {
  airbnb: 'Airbnb',
  booking_com: 'Booking.com',
  other: 'Other',
};

export const STATUS_LABELS: Record<Booking['status'], string> = {
  confirmed: 'Confirmed',
  blocked: 'Blocked',
  dismissed: 'Dismissed',
  pending_review: 'To review',
};

export const REVIEW_REASON_TEXTS: Record<NonNullable<Booking['reviewReason']>, string> = {
  stay_or_closure: 'Was this a stay? Booking.com shows stays and closed dates the same way.',
  merged_range: 'Was this a stay? These nights were taken next to other stays.',
  nights_changed: 'The number of nights changed. Check the amount.',
  uid_changed: 'The platform replaced this entry, so it may be another guest. Check the amount.',
  cancelled: 'The platform shows this stay as cancelled.',
  missing_from_feed: 'This stay is no longer on the calendar. It may have been cancelled.',
};

/** "15 to 19 Jan", from check-in to check-out. The year is added unless it is today's. */
export function formatStayDates(
  { start, end }: Pick<Booking, 'start' | 'end'>,
  today: IsoDate,
): string {
  if (getYear(start) !== getYear(end)) return `${formatDayAndMonth(start)} to ${formatDate(end)}`;
  const startText =
    getMonth(start) === getMonth(end) ? Number(start.slice(8)) : formatDayAndMonth(start);
  return `${startText} to ${getYear(end) === getYear(today) ? formatDayAndMonth(end) : formatDate(end)}`;
}
