import { compareStrings, groupBy, sumBy } from '@/domain/arrays';
import { addDays, type IsoDate } from '@/domain/dates/calendar';
import { addMonthsToCompactDate, fromCompactDate, toCompactDate } from '@/domain/dates/compactDate';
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

const paymentIdPrefixes = new WeakMap<Schedule, string>();

/** A payment's id is this prefix and its due date as YYYYMMDD, so a bill takes one SHA-1 hash. */
function getPaymentIdPrefix(bill: Schedule): string {
  const prefix =
    paymentIdPrefixes.get(bill) ?? deriveId('bill', bill.id).slice(0, -'YYYYMMDD'.length);
  paymentIdPrefixes.set(bill, prefix);
  return prefix;
}

/** Returns the first unpaid occurrence, and every later one that is due by endDate. */
export function listUnpaidOccurrences(
  bill: Schedule,
  paymentIds: ReadonlySet<string>,
  endDate: IsoDate,
): Occurrence[] {
  const idPrefix = getPaymentIdPrefix(bill);
  const firstDate = toCompactDate(bill.nextDue);
  const lastDate = toCompactDate(endDate);
  const unpaid: Occurrence[] = [];
  for (let monthCount = 0; ; monthCount += INTERVAL_MONTHS[bill.frequency]) {
    // Each date is counted from nextDue, so a bill due on the 31st returns to it after February.
    const date = addMonthsToCompactDate(firstDate, monthCount);
    if (unpaid.length > 0 && date > lastDate) return unpaid;
    const paymentId = idPrefix + date;
    if (!paymentIds.has(paymentId)) unpaid.push({ dueDate: fromCompactDate(date), paymentId });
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
