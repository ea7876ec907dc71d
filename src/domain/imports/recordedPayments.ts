// The money that the books already count, which a statement's rows must not count again.
import { PAYMENT_TOLERANCE_DAYS } from '@/domain/bills/payment';
import { formatStayDates, PLATFORM_LABELS } from '@/domain/bookings/labels';
import { addMonths, getMonthRange, getMonth, type IsoDate } from '@/domain/dates/calendar';
import { formatDayAndMonth, getMonthName } from '@/domain/dates/formatDate';
import { getSignedCents } from '@/domain/ledger/ledger';
import { toCents } from '@/domain/money/cents';
import { isHeld } from '@/domain/portfolio/figures';
import type { Booking, Platform, Transaction } from '@/lib/api/types';
import { toAssignment } from './items';
import type { Assignment, ImportContext } from './types';

export interface RecordedPayment extends Assignment {
  source: Transaction['source'];
  date: IsoDate;
  amountCents: number;
  currency: Transaction['currency'];
  category: string;
  note: string;
  /** Set if the payment is a stay's amount less its fee. */
  booking?: Booking;
}

type DayRange = [first: number, last: number];

/** The days, counted from a record's date, on which a bank can show its payment. */
const DAY_RANGES: Record<Transaction['source'], DayRange> = {
  auto_monthly: [-7, 30],
  bill: [-PAYMENT_TOLERANCE_DAYS, PAYMENT_TOLERANCE_DAYS],
  booking: [0, 0],
  import: [0, 0],
  manual: [-4, 4],
};

/** Days from check-out to the latest payout. Booking.com can pay once a month. */
export const PAYOUT_DELAY_DAYS: Record<Platform, number> = {
  airbnb: 10,
  booking_com: 45,
  other: 10,
};

export function hasPostedIncome({ status, amount }: Booking): boolean {
  return status === 'confirmed' && Number(amount) > 0;
}

export function calculatePayoutCents(stay: Pick<Booking, 'amount' | 'platformFee'>): number {
  return toCents(stay.amount ?? 0) - toCents(stay.platformFee ?? 0);
}

export function getDayRange({ source, booking }: RecordedPayment): DayRange {
  return booking ? [0, booking.nights + PAYOUT_DELAY_DAYS[booking.platform]] : DAY_RANGES[source];
}

export function toRecordedPayment(transaction: Transaction): RecordedPayment {
  return { ...transaction, amountCents: getSignedCents(transaction) };
}

export function listStayPayouts({ bookings, properties }: ImportContext): RecordedPayment[] {
  const propertiesById = new Map(properties.map((property) => [property.id, property]));
  return bookings.filter(hasPostedIncome).flatMap((booking): RecordedPayment | [] => {
    const property = propertiesById.get(booking.propertyId);
    if (!property) return [];
    return {
      ...toAssignment(property),
      source: 'booking',
      date: booking.start,
      amountCents: calculatePayoutCents(booking),
      currency: property.currency,
      category: 'short_stay',
      note: '',
      booking,
    };
  });
}

/** A tenant who pays early appears on a statement before auto-post has written the rent. */
export function listUpcomingRents({ properties, today }: ImportContext): RecordedPayment[] {
  const date = getMonthRange(getMonth(addMonths(today, 1))).start;
  return properties
    .filter((property) => property.autoPostMonthly && isHeld(property))
    .map((property) => ({
      ...toAssignment(property),
      source: 'auto_monthly',
      date,
      amountCents: toCents(property.monthlyRent),
      currency: property.currency,
      category: 'rent',
      note: '',
    }));
}

export function describeMatch(payment: RecordedPayment, today: IsoDate): string {
  const { booking, date, amountCents } = payment;
  if (booking) {
    const platform = booking.platform === 'other' ? '' : `${PLATFORM_LABELS[booking.platform]} `;
    return `Matches the ${platform}payout for ${formatStayDates(booking, today)}`;
  }
  switch (payment.source) {
    case 'auto_monthly':
      return `Matches ${getMonthName(date)}’s automatic ${amountCents > 0 ? 'rent' : 'costs'}`;
    case 'bill':
      return `Matches a bill marked paid on ${formatDayAndMonth(date)}`;
    case 'booking':
      return 'Already posted by a booking';
    case 'import':
      return 'Already imported';
    case 'manual':
      return `Matches your entry of ${formatDayAndMonth(date)}`;
  }
}
