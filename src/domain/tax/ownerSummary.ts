import { groupBy, sumBy } from '@/domain/arrays';
import type { DateRange } from '@/domain/dates/calendar';
import { getTaxTreatment } from '@/domain/ledger/categories';
import { filterLedger, type Totals, type TransactionsByMonth } from '@/domain/ledger/ledger';
import { toCents } from '@/domain/money/cents';
import type { Currency, Owner, Transaction } from '@/lib/api/types';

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

function sumByCategory(
  transactionsByMonth: TransactionsByMonth,
  { owner, range, currency }: TaxScope,
): CategoryTotal[] {
  const { months } = filterLedger(transactionsByMonth, { ownerId: owner.id, range, currency });
  const totalsByProperty = new Map<string | null, CategoryTotal[]>();
  for (const { transactions } of months) {
    for (const { propertyId, category, kind, amount } of transactions) {
      const totals = totalsByProperty.get(propertyId) ?? [];
      const total = totals.find(
        (candidate) => candidate.category === category && candidate.kind === kind,
      );
      if (total) total.amountCents += toCents(amount);
      else
        totalsByProperty.set(propertyId, [
          ...totals,
          { propertyId, category, kind, amountCents: toCents(amount) },
        ]);
    }
  }
  return [...totalsByProperty.values()].flat();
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
