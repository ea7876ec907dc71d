import { groupBy, sumBy } from '@/domain/arrays';
import { getMonth, isInRange, type DateRange } from '@/domain/dates/calendar';
import { getTaxTreatment } from '@/domain/ledger/categories';
import type { Totals, TransactionsByMonth } from '@/domain/ledger/ledger';
import { toCents } from '@/domain/money/cents';
import type { Currency, Owner, Property, Transaction } from '@/lib/api/types';

export const TAX_DISCLAIMER =
  'An estimate, not tax advice or a tax return. Check it with a qualified local professional.';

/** One owner's tax year in one currency. */
export interface TaxScope {
  owner: Owner;
  range: DateRange;
  currency: Currency;
}

export interface CategoryTotal extends Pick<Transaction, 'propertyId' | 'category' | 'kind'> {
  amountCents: number;
}

/** The totals count operating rows only. */
export interface OwnerSummary extends TaxScope, Totals {
  estimatedTaxCents: number;
  operating: CategoryTotal[];
  capital: CategoryTotal[];
  excluded: CategoryTotal[];
}

type TotalsByProperty = Map<string | null, CategoryTotal[]>;

function addTransaction(
  totalsByProperty: TotalsByProperty,
  { propertyId, category, kind, amount }: Transaction,
): void {
  const totals = totalsByProperty.get(propertyId) ?? [];
  if (totals.length === 0) totalsByProperty.set(propertyId, totals);
  const total = totals.find(
    (candidate) => candidate.category === category && candidate.kind === kind,
  );
  if (total) total.amountCents += toCents(amount);
  else totals.push({ propertyId, category, kind, amountCents: toCents(amount) });
}

function sumByCategory(
  transactionsByMonth: TransactionsByMonth,
  { owner, range, currency }: TaxScope,
): CategoryTotal[] {
  const totalsByProperty: TotalsByProperty = new Map();
  for (const [month, transactions] of transactionsByMonth) {
    if (month < getMonth(range.start) || month > getMonth(range.end)) continue;
    for (const transaction of transactions) {
      const isInScope =
        transaction.ownerId === owner.id &&
        transaction.currency === currency &&
        isInRange(transaction.date, range);
      if (isInScope) addTransaction(totalsByProperty, transaction);
    }
  }
  return ([] as CategoryTotal[]).concat(...totalsByProperty.values());
}

export function sumCategoryTotals(totals: readonly CategoryTotal[]): Totals {
  const incomeCents = sumBy(totals, ({ kind, amountCents }) =>
    kind === 'income' ? amountCents : 0,
  );
  const expenseCents = sumBy(totals, ({ kind, amountCents }) =>
    kind === 'expense' ? amountCents : 0,
  );
  return { incomeCents, expenseCents, netCents: incomeCents - expenseCents };
}

export function getSignedTotal({ kind, amountCents }: CategoryTotal): number {
  return kind === 'income' ? amountCents : -amountCents;
}

/** A loss gives 0. ratePct has at most 3 decimals, so the product is one of integers. */
export function calculateTax(profitCents: number, ratePct: number): number {
  return Math.round((Math.max(0, profitCents) * Math.round(ratePct * 1000)) / 100_000);
}

export function summarizeOwner(
  transactionsByMonth: TransactionsByMonth,
  scope: TaxScope,
): OwnerSummary {
  const byTreatment = groupBy(sumByCategory(transactionsByMonth, scope), ({ category }) =>
    getTaxTreatment(category),
  );
  const operating = byTreatment.get('operating') ?? [];
  const totals = sumCategoryTotals(operating);
  return {
    ...scope,
    ...totals,
    estimatedTaxCents: calculateTax(totals.netCents, Number(scope.owner.taxRatePct)),
    operating,
    capital: byTreatment.get('capital') ?? [],
    excluded: byTreatment.get('excluded') ?? [],
  };
}

export function hasEntries({ operating, capital, excluded }: OwnerSummary): boolean {
  return operating.length + capital.length + excluded.length > 0;
}

/** An empty summary is omitted if its owner is archived or has properties in other currencies only. */
export function isReportable(summary: OwnerSummary, properties: readonly Property[]): boolean {
  if (hasEntries(summary)) return true;
  const owned = properties.filter(({ ownerId }) => ownerId === summary.owner.id);
  const usesCurrency =
    owned.length === 0 || owned.some(({ currency }) => currency === summary.currency);
  return usesCurrency && !summary.owner.archived;
}
