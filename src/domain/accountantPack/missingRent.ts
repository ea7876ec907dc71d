import { groupBy } from '@/domain/arrays';
import {
  getMonth,
  getMonthRange,
  isInRange,
  listMonths,
  type DateRange,
  type IsoDate,
} from '@/domain/dates/calendar';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import { getOwnerIdOn, hasEverOwned } from '@/domain/portfolio/ownership';
import type { TaxScope } from '@/domain/tax/ownerSummary';
import type { Property, Transaction } from '@/lib/api/types';

export interface MissingRent {
  property: Property;
  /** In the month without rent, on the day of the month of the property's other rent. */
  date: IsoDate;
}

function isRent({ kind, category }: Transaction): boolean {
  return kind === 'income' && (category === 'rent' || category === 'short_stay');
}

function isOwnedOn(property: Property, ownerId: string, date: IsoDate): boolean {
  const { purchaseDate, saleDate } = property;
  return (
    (purchaseDate === null || purchaseDate <= date) &&
    (saleDate === null || date < saleDate) &&
    getOwnerIdOn(property, date) === ownerId
  );
}

function getExpectedDate({ start, end }: DateRange, otherRent: Transaction | undefined): IsoDate {
  if (!otherRent) return start;
  const date = `${getMonth(start)}-${otherRent.date.slice(8)}`;
  return date < end ? date : end;
}

/** Returns each finished month of scope in which a long-term let has no rent. */
export function listMissingRent(
  transactionsByMonth: TransactionsByMonth,
  properties: readonly Property[],
  { owner, range, currency }: TaxScope,
  today: IsoDate,
): MissingRent[] {
  const months = listMonths(range);
  const finishedMonths = months.map(getMonthRange).filter(({ end }) => end < today);
  const rentsByProperty = groupBy(
    months.flatMap((month) => transactionsByMonth.get(month)?.filter(isRent) ?? []),
    ({ propertyId }) => propertyId,
  );

  function listPropertyMonths(property: Property): MissingRent[] {
    const rents = rentsByProperty.get(property.id) ?? [];
    const paidMonths = new Set(rents.map(({ date }) => getMonth(date)));
    return finishedMonths
      .filter(
        ({ start }) => !paidMonths.has(getMonth(start)) && isOwnedOn(property, owner.id, start),
      )
      .map((days) => ({ property, date: getExpectedDate(days, rents.at(-1)) }))
      .filter(({ date }) => isInRange(date, range) && isOwnedOn(property, owner.id, date));
  }

  return properties
    .filter((property) => property.currency === currency && hasEverOwned(property, owner.id))
    .filter(({ rentalType }) => rentalType === 'long')
    .flatMap(listPropertyMonths);
}
