import type { CountryCode, Property } from '@/lib/api/types';
import { calculateTax, sumCategoryTotals, type OwnerSummary } from './ownerSummary';

const CREDIT_PCT = 20;

export const FINANCE_COST_LABEL = 'With the finance-cost restriction';
export const FINANCE_COST_EXPLANATION = `In the UK, a person’s residential mortgage interest earns a ${CREDIT_PCT}% tax credit instead of being deducted.`;

/** Returns the tax under the UK's finance-cost restriction, or null where that does not apply. */
export function calculateRestrictedTax(
  { owner, operating, netCents }: OwnerSummary,
  propertiesById: ReadonlyMap<string, Property>,
  country: CountryCode,
): number | null {
  if (country !== 'GB' || owner.kind !== 'person') return null;
  const residentialInterest = operating.filter(({ category, propertyId }) => {
    const type = propertiesById.get(propertyId ?? '')?.type;
    return category === 'bond_interest' && type !== 'commercial' && type !== 'land';
  });
  const interestCents = sumCategoryTotals(residentialInterest).expenseCents;
  if (interestCents === 0) return null;

  const profitCents = netCents + interestCents;
  const creditCents = calculateTax(Math.min(interestCents, profitCents), CREDIT_PCT);
  return Math.max(0, calculateTax(profitCents, Number(owner.taxRatePct)) - creditCents);
}
