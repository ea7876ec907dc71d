import { groupBy } from '@/domain/arrays';
import { PLATFORM_LABELS } from '@/domain/bookings/labels';
import { addDays, countMonthsBetween, getMonth, toDayNumber } from '@/domain/dates/calendar';
import { getSignedCents } from '@/domain/ledger/ledger';
import { areDescriptionsSimilar, findNamedPlatform } from './descriptions';
import { markDuplicate } from './items';
import {
  describeMatch,
  getDayRange,
  hasPostedIncome,
  listStayPayouts,
  listUpcomingRents,
  PAYOUT_DELAY_DAYS,
  toRecordedPayment,
  type RecordedPayment,
} from './recordedPayments';
import type { ImportContext, TransactionItem } from './types';

// Bounds on the day range of any payment.
const MIN_DAY_OFFSET = -10;
const MAX_DAY_OFFSET = 60;

/** Lists the nearby payments that have an item's amount, other than the items' own earlier imports. */
function listCandidates(
  items: readonly TransactionItem[],
  context: ImportContext,
): RecordedPayment[] {
  const amounts = new Set(items.map(({ amountCents }) => amountCents));
  const itemIds = new Set(items.map(({ id }) => id));
  const itemMonths = [...new Set(items.map(({ date }) => getMonth(date)))];
  const transactions = [...context.transactionsByMonth]
    .filter(([month]) =>
      itemMonths.some((other) => Math.abs(countMonthsBetween(month, other)) <= 1),
    )
    .flatMap(([, monthTransactions]) =>
      monthTransactions.filter(
        (each) => amounts.has(getSignedCents(each)) && !itemIds.has(each.id),
      ),
    );
  return transactions
    .map(toRecordedPayment)
    .concat(listStayPayouts(context), listUpcomingRents(context));
}

function isMatch(item: TransactionItem, payment: RecordedPayment, dayOffset: number): boolean {
  const [firstDay, lastDay] = getDayRange(payment);
  if (dayOffset < firstDay || dayOffset > lastDay) return false;
  if (item.currency !== null && item.currency !== payment.currency) return false;
  // Before suggestions are applied, only a row that names its property or owner is assigned.
  if (item.ownerId && (item.propertyId ?? item.ownerId) !== (payment.propertyId ?? payment.ownerId))
    return false;
  return payment.source !== 'import' || areDescriptionsSimilar(item.title, payment.note);
}

/**
 * A payment matches at most one item, because two identical rows are two real payments. After the
 * same-day pairs, each item takes its earliest payment: the nearest could be the next month's rent.
 */
function matchPayments(
  items: readonly TransactionItem[],
  payments: readonly RecordedPayment[],
): Map<TransactionItem, RecordedPayment> {
  const matches = new Map<TransactionItem, RecordedPayment>();
  const paymentsByAmount = groupBy(payments, ({ amountCents }) => amountCents);

  for (const [amountCents, sameAmountItems] of groupBy(items, (item) => item.amountCents)) {
    const sameAmountPayments = paymentsByAmount.get(amountCents);
    if (!sameAmountPayments) continue;
    const paymentsByDay = groupBy(sameAmountPayments, ({ date }) => toDayNumber(date));
    const days = [...groupBy(sameAmountItems, ({ date }) => toDayNumber(date))].sort(
      ([left], [right]) => left - right,
    );

    for (const [day, dayItems] of days) matchDay(dayItems, paymentsByDay.get(day), 0, matches);
    for (const [day, dayItems] of days) {
      for (let offset = MAX_DAY_OFFSET; offset >= MIN_DAY_OFFSET; offset -= 1)
        matchDay(dayItems, paymentsByDay.get(day - offset), offset, matches);
    }
  }
  return matches;
}

/** Moves each matched payment from payments to matches. Pairs of one category go first. */
function matchDay(
  items: readonly TransactionItem[],
  payments: RecordedPayment[] | undefined,
  dayOffset: number,
  matches: Map<TransactionItem, RecordedPayment>,
): void {
  if (!payments) return;
  for (const needsSameCategory of [true, false]) {
    for (const item of items.filter((each) => !matches.has(each))) {
      const index = payments.findIndex(
        (payment) =>
          (!needsSameCategory || payment.category === item.category) &&
          isMatch(item, payment, dayOffset),
      );
      if (index !== -1) matches.set(item, payments.splice(index, 1)[0]);
    }
  }
}

/** One payout can cover several stays and adjustments, so its amount may match none of them. */
function deselectCombinedPayout(item: TransactionItem, context: ImportContext): TransactionItem {
  const platform = item.amountCents > 0 && !item.category && findNamedPlatform(item.title);
  if (!platform) return item;
  const earliestEnd = addDays(item.date, -PAYOUT_DELAY_DAYS[platform]);
  const hasRecentStay = context.bookings.some(
    (booking) =>
      booking.platform === platform &&
      booking.start <= item.date &&
      booking.end >= earliestEnd &&
      hasPostedIncome(booking),
  );
  return hasRecentStay
    ? markDuplicate(item, `Your ${PLATFORM_LABELS[platform]} bookings already count this payout`)
    : item;
}

/** Deselects each item that the books already count, and says why. */
export function deselectDuplicates(
  items: readonly TransactionItem[],
  context: ImportContext,
): TransactionItem[] {
  const newItems = new Set(items.filter(({ id }) => !context.hasTransaction(id)));
  const matches = matchPayments([...newItems], listCandidates(items, context));

  return items.map((item) => {
    if (!newItems.has(item)) return markDuplicate(item, 'Already imported');
    const payment = matches.get(item);
    if (!payment) return deselectCombinedPayout(item, context);
    const { propertyId, ownerId, category } = payment;
    return markDuplicate(
      { ...item, propertyId, ownerId, category: item.category || category },
      describeMatch(payment, context.today),
    );
  });
}
