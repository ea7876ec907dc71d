import { sumBy } from '@/domain/arrays';
import { getTaxTreatment } from '@/domain/ledger/categories';
import { calculateTotals, type TransactionsByMonth } from '@/domain/ledger/ledger';
import { toCents } from '@/domain/money/cents';
import type { Property } from '@/lib/api/types';
import { getLatestValueCents } from './figures';

export interface SaleResult {
  saleCents: number;
  purchaseCents: number;
  /** The property's improvements and purchase costs, over all years. */
  capitalCents: number;
  gainCents: number;
}

/** Returns null without a purchase price. */
export function calculateSaleResult(
  property: Property,
  transactionsByMonth: TransactionsByMonth,
): SaleResult | null {
  const purchaseCents = toCents(property.purchasePrice);
  if (purchaseCents === 0) return null;

  const saleCents = getLatestValueCents(property);
  const capitalCents = sumBy([...transactionsByMonth.values()], (transactions) => {
    const capitalRows = transactions.filter(
      ({ propertyId, category }) =>
        propertyId === property.id && getTaxTreatment(category) === 'capital',
    );
    return -calculateTotals(capitalRows).netCents;
  });
  return {
    saleCents,
    purchaseCents,
    capitalCents,
    gainCents: saleCents - purchaseCents - capitalCents,
  };
}
