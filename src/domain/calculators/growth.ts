import { sumBy } from '@/domain/arrays';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { projectLoanBalance, type Loan } from './loan';

export interface GrowthInputs {
  valueCents: number;
  growthPct: number;
  yearCount: number;
  loans: readonly Loan[];
}

export interface GrowthYear {
  year: number;
  valueCents: number;
  bondCents: number;
  equityCents: number;
}

export function calculateFutureValue(
  valueCents: number,
  growthPct: number,
  yearCount: number,
): number {
  return Math.round(valueCents * (1 + growthPct / 100) ** yearCount);
}

/** Returns one entry for today, as year 0, and one for each year ahead. */
export function projectGrowth(inputs: GrowthInputs): GrowthYear[] {
  return Array.from({ length: inputs.yearCount + 1 }, (_, year) => {
    const valueCents = calculateFutureValue(inputs.valueCents, inputs.growthPct, year);
    const bondCents = sumBy(inputs.loans, (loan) =>
      projectLoanBalance(loan, year * MONTHS_PER_YEAR),
    );
    return { year, valueCents, bondCents, equityCents: valueCents - bondCents };
  });
}
