import { calculateAnnuityFactor, calculateMonthlyRate } from '@/domain/calculators/bond';
import {
  countMonthsBetween,
  getMonth,
  getMonthRange,
  isInRange,
  listMonths,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '@/domain/dates/calendar';
import { deriveId } from '@/domain/ids';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import { assignProperty, createTransactionDraft } from '@/domain/ledger/transactionForm';
import { toCents, toDecimal } from '@/domain/money/cents';
import { calculatePropertyBondPayment } from '@/domain/portfolio/figures';
import { getOwnerIdOn, hasEverOwned } from '@/domain/portfolio/ownership';
import type { Draft, Property, Transaction } from '@/lib/api/types';
import type { TaxScope } from './ownerSummary';

const CATEGORY = 'bond_interest';

export interface InterestMonth {
  month: IsoMonth;
  /** The last day of month on which the property was held. */
  date: IsoDate;
  amountCents: number;
}

export interface MissingInterest {
  property: Property;
  months: InterestMonth[];
}

/** Projects the stored balance backwards or forwards to month, at the stored rate and payment. */
function estimateInterest(property: Property, month: IsoMonth, today: IsoDate): number {
  const rate = calculateMonthlyRate(Number(property.bondRatePct));
  const monthCount = countMonthsBetween(property.bondBalanceDate ?? today, month);
  const repaidCents =
    calculatePropertyBondPayment(property) * calculateAnnuityFactor(rate, monthCount);
  return (toCents(property.bondBalance) - repaidCents) * (1 + rate) ** monthCount * rate;
}

/** end precedes start if the property was not held during range. */
function clampToHolding(
  { purchaseDate, saleDate }: Property,
  { start, end }: DateRange,
): DateRange {
  return {
    start: purchaseDate && purchaseDate > start ? purchaseDate : start,
    end: saleDate && saleDate < end ? saleDate : end,
  };
}

/** Unless the range is empty, start and end are in the same month. */
function countInclusiveDays({ start, end }: DateRange): number {
  return end < start ? 0 : Number(end.slice(8)) - Number(start.slice(8)) + 1;
}

/** Returns the finished months of scope in which a bonded property has no interest, with estimates. */
export function listMissingInterest(
  transactionsByMonth: TransactionsByMonth,
  properties: readonly Property[],
  { owner, range, currency }: TaxScope,
  today: IsoDate,
): MissingInterest[] {
  const calendarMonths = listMonths(range).map((month) => {
    const interestRows = transactionsByMonth
      .get(month)
      ?.filter(({ category }) => category === CATEGORY);
    return {
      month,
      days: getMonthRange(month),
      recordedIds: new Set(interestRows?.map(({ propertyId }) => propertyId)),
    };
  });

  function listPropertyMonths(property: Property): InterestMonth[] {
    return calendarMonths
      .filter(({ recordedIds }) => !recordedIds.has(property.id))
      .map(({ month, days }) => {
        const heldDays = clampToHolding(property, days);
        const heldShare = countInclusiveDays(heldDays) / countInclusiveDays(days);
        return {
          month,
          date: heldDays.end,
          amountCents: Math.round(estimateInterest(property, month, today) * heldShare),
        };
      })
      .filter(
        ({ date, amountCents }) =>
          amountCents > 0 &&
          date <= today &&
          isInRange(date, range) &&
          getOwnerIdOn(property, date) === owner.id,
      );
  }

  return properties
    .filter((property) => property.currency === currency && hasEverOwned(property, owner.id))
    .map((property) => ({ property, months: listPropertyMonths(property) }))
    .filter(({ months }) => months.length > 0);
}

type FindTransaction = (id: string) => Transaction | undefined;

/** Two phones derive the same id. It skips an id whose row has moved to another month or category. */
function deriveInterestId(
  propertyId: string,
  month: IsoMonth,
  findTransaction: FindTransaction,
): string {
  const isOtherRow = (row: Transaction | undefined): boolean =>
    row !== undefined &&
    (row.propertyId !== propertyId || row.category !== CATEGORY || getMonth(row.date) !== month);
  let id = deriveId('bond-interest', propertyId, month);
  while (isOtherRow(findTransaction(id))) id = deriveId('bond-interest', id);
  return id;
}

export function buildInterestExpense(
  property: Property,
  { month, date, amountCents }: InterestMonth,
  findTransaction: FindTransaction,
): Draft<'transactions'> {
  const draft = createTransactionDraft(
    deriveInterestId(property.id, month, findTransaction),
    date,
    property.currency,
  );
  return assignProperty({ ...draft, category: CATEGORY, amount: toDecimal(amountCents) }, property);
}
