import { compareStrings, groupBy, sumBy } from '@/domain/arrays';
import { addDays, addMonths, type IsoDate } from '@/domain/dates/calendar';
import { deriveId } from '@/domain/ids';
import { toCents } from '@/domain/money/cents';
import { isHeld } from '@/domain/portfolio/figures';
import type { Currency, Property, RecurringBill } from '@/lib/api/types';

export const UPCOMING_DAY_COUNT = 30;

const INTERVAL_MONTHS = { monthly: 1, quarterly: 3, annual: 12 };

type Schedule = Pick<RecurringBill, 'id' | 'nextDue' | 'frequency'>;

export interface Occurrence {
  dueDate: IsoDate;
  /** The id of the expense that pays this occurrence. It is the same on every phone. */
  paymentId: string;
}

/** A bill with its first unpaid occurrence. */
export interface DueBill extends Occurrence {
  bill: RecurringBill;
  property: Property | undefined;
  currency: Currency;
  /** true if the bill is switched off or its property is sold. */
  isPaused: boolean;
  overdueCount: number;
  upcomingCount: number;
}

// Deriving an id takes a SHA-1 hash, and an old bill has many paid occurrences to skip.
const occurrenceCache = new WeakMap<Schedule, Occurrence[]>();

/** Each date is counted from nextDue, so a bill due on the 31st returns to it after February. */
function getOccurrence(bill: Schedule, index: number): Occurrence {
  const occurrences = occurrenceCache.get(bill) ?? [];
  if (!occurrences[index]) {
    const dueDate = addMonths(bill.nextDue, index * INTERVAL_MONTHS[bill.frequency]);
    occurrences[index] = { dueDate, paymentId: deriveId('bill', bill.id, dueDate) };
    occurrenceCache.set(bill, occurrences);
  }
  return occurrences[index];
}

/** Returns the first unpaid occurrence, and every later one that is due by endDate. */
export function listUnpaidOccurrences(
  bill: Schedule,
  paymentIds: ReadonlySet<string>,
  endDate: IsoDate,
): Occurrence[] {
  const unpaid: Occurrence[] = [];
  for (let index = 0; ; index += 1) {
    const occurrence = getOccurrence(bill, index);
    if (unpaid.length > 0 && occurrence.dueDate > endDate) return unpaid;
    if (!paymentIds.has(occurrence.paymentId)) unpaid.push(occurrence);
  }
}

function compareDueBills(left: DueBill, right: DueBill): number {
  return (
    Number(left.isPaused) - Number(right.isPaused) ||
    compareStrings(left.dueDate, right.dueDate) ||
    compareStrings(left.bill.payee, right.bill.payee)
  );
}

/** Returns the bills by due date, with paused ones last. */
export function listDueBills(
  bills: readonly RecurringBill[],
  propertiesById: ReadonlyMap<string, Property>,
  paymentIds: ReadonlySet<string>,
  today: IsoDate,
): DueBill[] {
  const endDate = addDays(today, UPCOMING_DAY_COUNT);
  const dueBills = bills.map((bill): DueBill => {
    const property = propertiesById.get(bill.propertyId ?? '');
    const isPaused = !bill.active || (property !== undefined && !isHeld(property));
    const unpaid = listUnpaidOccurrences(bill, paymentIds, endDate);
    const payable = isPaused ? [] : unpaid.filter(({ dueDate }) => dueDate <= endDate);
    const overdueCount = payable.filter(({ dueDate }) => dueDate < today).length;
    return {
      ...unpaid[0],
      bill,
      property,
      currency: (property ?? bill).currency,
      isPaused,
      overdueCount,
      upcomingCount: payable.length - overdueCount,
    };
  });
  return dueBills.sort(compareDueBills);
}

export interface BillTotals {
  currency: Currency;
  overdueCents: number;
  upcomingCents: number;
}

export function sumBillsByCurrency(dueBills: readonly DueBill[]): BillTotals[] {
  return [...groupBy(dueBills, ({ currency }) => currency)]
    .sort(([left], [right]) => compareStrings(left, right))
    .map(([currency, group]) => ({
      currency,
      overdueCents: sumBy(group, ({ bill, overdueCount }) => toCents(bill.amount) * overdueCount),
      upcomingCents: sumBy(
        group,
        ({ bill, upcomingCount }) => toCents(bill.amount) * upcomingCount,
      ),
    }));
}
