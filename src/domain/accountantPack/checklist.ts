import { groupBy } from '@/domain/arrays';
import { isInRange, type IsoDate } from '@/domain/dates/calendar';
import { getTaxTreatment } from '@/domain/ledger/categories';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import { toCents } from '@/domain/money/cents';
import { getOwnerIdOn } from '@/domain/portfolio/ownership';
import { listMissingInterest, type MissingInterest } from '@/domain/tax/bondInterest';
import type { Booking, Currency, Property, Transaction } from '@/lib/api/types';
import { listMissingRent, type MissingRent } from './missingRent';
import { listTaxScopes, type AccountantPack } from './pack';

/** The smallest expense that is expected to have a receipt. It is the app's choice, not a tax rule. */
export const LARGE_EXPENSE_CENTS: Record<Currency, number> = {
  ZAR: 2500_00,
  NAD: 2500_00,
  GBP: 200_00,
  EUR: 200_00,
  AUD: 200_00,
  NZD: 200_00,
  USD: 200_00,
  CAD: 200_00,
};

export interface UnreviewedBookings {
  property: Property;
  bookingCount: number;
}

/** What looks incomplete in a pack. */
export interface Checklist {
  missingRent: MissingRent[];
  unreviewedBookings: UnreviewedBookings[];
  missingInterest: MissingInterest[];
  /** Largest first. */
  expensesWithoutReceipt: Transaction[];
}

export interface ChecklistRecords {
  transactionsByMonth: TransactionsByMonth;
  properties: readonly Property[];
  bookingsToReview: readonly Booking[];
}

/** Interest, auto-posted costs and a booking's fee have a statement or nothing, not a receipt. */
function needsReceipt(transaction: Transaction): boolean {
  const { kind, source, category, amount, currency, receiptMediaId } = transaction;
  return (
    kind === 'expense' &&
    receiptMediaId === null &&
    source !== 'auto_monthly' &&
    source !== 'booking' &&
    category !== 'bond_interest' &&
    getTaxTreatment(category) !== 'excluded' &&
    toCents(amount) >= LARGE_EXPENSE_CENTS[currency]
  );
}

/** A booking belongs to the tax year and the owner of its check-in, as its income does. */
function listUnreviewedBookings(
  { owner, range }: AccountantPack,
  { properties, bookingsToReview }: ChecklistRecords,
): UnreviewedBookings[] {
  const bookingsByProperty = groupBy(bookingsToReview, ({ propertyId }) => propertyId);
  return properties.flatMap((property) => {
    const bookings = (bookingsByProperty.get(property.id) ?? []).filter(
      ({ start }) => isInRange(start, range) && getOwnerIdOn(property, start) === owner.id,
    );
    return bookings.length > 0 ? { property, bookingCount: bookings.length } : [];
  });
}

export function buildChecklist(
  pack: AccountantPack,
  records: ChecklistRecords,
  today: IsoDate,
): Checklist {
  const { transactionsByMonth, properties } = records;
  const scopes = listTaxScopes(pack);
  return {
    missingRent: scopes.flatMap((scope) =>
      listMissingRent(transactionsByMonth, properties, scope, today),
    ),
    unreviewedBookings: listUnreviewedBookings(pack, records),
    missingInterest: scopes.flatMap((scope) =>
      listMissingInterest(transactionsByMonth, properties, scope, today),
    ),
    expensesWithoutReceipt: pack.transactions
      .filter(needsReceipt)
      .sort((left, right) => Number(right.amount) - Number(left.amount)),
  };
}
