import { groupBy } from '@/domain/arrays';
import { formatStayDates } from '@/domain/bookings/labels';
import { addDays, isInRange, listMonths, type IsoDate } from '@/domain/dates/calendar';
import { formatDayAndMonth } from '@/domain/dates/formatDate';
import { toCents } from '@/domain/money/cents';
import { formatAmountInput } from '@/domain/money/formatMoney';
import type { Booking, PayoutBooking, Transaction } from '@/lib/api/types';
import { findNamedPlatform } from './descriptions';
import { markDuplicate } from './items';
import { calculatePayoutCents, hasPostedIncome, PAYOUT_DELAY_DAYS } from './recordedPayments';
import type { ImportContext, ImportItem, StayItem } from './types';

// Airbnb pays a stay of this length in monthly instalments.
const LONG_STAY_NIGHT_COUNT = 28;

export function getStayEnd({ start, nights }: PayoutBooking): IsoDate {
  return addDays(start, nights);
}

/** Finds the stay's money among the transactions that came from a statement or were typed. */
function findRecordedPayout(
  { stay, propertyId }: StayItem,
  { transactionsByMonth }: ImportContext,
): Transaction | undefined {
  const end = addDays(getStayEnd(stay), PAYOUT_DELAY_DAYS[stay.platform]);
  const range = { start: stay.start, end };
  const amounts = [toCents(stay.amount), calculatePayoutCents(stay)];
  return listMonths(range)
    .flatMap((month) => transactionsByMonth.get(month) ?? [])
    .find(
      (transaction) =>
        transaction.kind === 'income' &&
        (transaction.source === 'import' || transaction.source === 'manual') &&
        isInRange(transaction.date, range) &&
        (findNamedPlatform(transaction.note) === stay.platform ||
          (transaction.propertyId === propertyId && amounts.includes(toCents(transaction.amount)))),
    );
}

/** Linked platforms repeat each other's stays as blocks, so several bookings can share the dates. */
function chooseBooking(stay: PayoutBooking, bookings: readonly Booking[]): Booking | undefined {
  const scoreBooking = (booking: Booking): number =>
    4 * Number(toCents(booking.amount ?? 0) === toCents(stay.amount)) +
    2 * Number(hasPostedIncome(booking)) +
    Number(booking.platform === stay.platform);
  return bookings
    .filter(({ start }) => start === stay.start)
    .filter(({ nights, platform }) => nights === stay.nights || platform === stay.platform)
    .filter((booking) => scoreBooking(booking) > 0 || booking.platform === 'other')
    .sort((left, right) => scoreBooking(right) - scoreBooking(left))
    .at(0);
}

function compareAmounts(item: StayItem, booking: Booking): StayItem {
  const storedCents = toCents(booking.amount ?? 0);
  const storedAmount = formatAmountInput(storedCents);
  const advice =
    item.stay.nights >= LONG_STAY_NIGHT_COUNT
      ? '. For a long stay, export dates that cover all its payouts'
      : '';
  if (storedCents < item.amountCents) return { ...item, remark: `Replaces ${storedAmount}` };
  if (storedCents > item.amountCents)
    return markDuplicate(item, `Its booking has a higher amount, ${storedAmount}${advice}`);
  if (calculatePayoutCents(booking) === calculatePayoutCents(item.stay))
    return markDuplicate(item, `Its booking already has this amount${advice}`);
  return { ...item, remark: 'Sets the platform fee' };
}

function matchStay(item: StayItem, bookings: readonly Booking[], context: ImportContext): StayItem {
  const booking = chooseBooking(item.stay, bookings) ?? null;
  const effect = booking ? 'Fills in its booking' : 'Adds a new booking';
  const remark = item.propertyId === null ? null : effect;
  const matchedItem: StayItem = {
    ...item,
    booking,
    status: 'selected',
    isDuplicate: false,
    remark,
  };
  if (booking && hasPostedIncome(booking)) return compareAmounts(matchedItem, booking);

  const end = getStayEnd(item.stay);
  const overlapping = bookings.find(
    (other) => hasPostedIncome(other) && other.start < end && other.end > item.stay.start,
  );
  if (overlapping) {
    const dates = formatStayDates(overlapping, context.today);
    return markDuplicate(matchedItem, `Overlaps the stay of ${dates}`);
  }
  const payout = findRecordedPayout(item, context);
  if (!payout) return matchedItem;
  const date = formatDayAndMonth(payout.date);
  return markDuplicate(matchedItem, `A payout of ${date} is already in your transactions`);
}

/** Matches the stays at indexes to their properties' bookings. A booking takes one stay. */
export function matchStays(
  items: readonly ImportItem[],
  indexes: ReadonlySet<number>,
  context: ImportContext,
): ImportItem[] {
  const bookingsByProperty = groupBy(context.bookings, ({ propertyId }) => propertyId);
  const takenIds = new Set(
    items.flatMap((item) =>
      item.type === 'stay' && item.booking && !indexes.has(item.index) ? item.booking.id : [],
    ),
  );
  return items.map((item) => {
    if (item.type !== 'stay' || item.status === 'invalid' || !indexes.has(item.index)) return item;
    const bookings = bookingsByProperty.get(item.propertyId ?? '') ?? [];
    const freeBookings = bookings.filter(({ id }) => !takenIds.has(id));
    const matchedItem = matchStay(item, freeBookings, context);
    if (matchedItem.booking) takenIds.add(matchedItem.booking.id);
    return matchedItem;
  });
}
