import * as z from 'zod';
import type { Country } from '@/constants/countries';
import { defineAmountField, defineNumberField, requireValue } from '@/domain/forms/fields';
import { formatAmountInput } from '@/domain/money/formatMoney';
import { calculateFigures, toLoan } from '@/domain/portfolio/figures';
import { toTermInput } from '@/domain/portfolio/propertyForm';
import type { Property } from '@/lib/api/types';
import {
  getStartingFigures,
  MAX_TERM_YEARS,
  optionalAmountField,
  rateField,
  repaymentTypeField,
  requiredAmountField,
  toMonths,
} from './fields';
import { projectGrowth, type GrowthYear } from './growth';

const MIN_GROWTH_PCT = -10;
const MAX_GROWTH_PCT = 20;
const EXAMPLE_GROWTH_PCT = 4;
const EXAMPLE_YEAR_COUNT = 10;

export const growthFormSchema = z.object({
  growthPct: requireValue(defineNumberField(MIN_GROWTH_PCT, MAX_GROWTH_PCT), 'Enter a rate.'),
  yearCount: requireValue(defineNumberField(1, MAX_TERM_YEARS, 0), 'Enter the years.'),
  valueCents: requiredAmountField,
  loan: z.object({
    balanceCents: optionalAmountField,
    annualRatePct: rateField,
    // The field is typed in years, and an existing bond can have less than one left.
    termMonths: defineNumberField(0, MAX_TERM_YEARS)
      .transform(toMonths)
      .refine((monthCount) => monthCount > 0, 'Enter the years left to pay.'),
    repaymentType: repaymentTypeField,
    paymentOverrideCents: defineAmountField(),
  }),
});

export type GrowthFormValues = z.input<typeof growthFormSchema>;

/** With portfolio, its recorded values and bonds replace the form's value and loan. */
export function projectGrowthForm(
  { loan, ...inputs }: z.output<typeof growthFormSchema>,
  portfolio?: readonly Property[],
): GrowthYear[] {
  if (!portfolio) return projectGrowth({ ...inputs, loans: [loan] });
  const { valueCents } = calculateFigures(portfolio);
  return projectGrowth({ ...inputs, valueCents, loans: portfolio.map(toLoan) });
}

export function createGrowthFormValues(country: Country, property?: Property): GrowthFormValues {
  const { priceCents, loan } = getStartingFigures(country, property);
  const { paymentOverrideCents = null } = loan;
  return {
    growthPct: String(EXAMPLE_GROWTH_PCT),
    yearCount: String(EXAMPLE_YEAR_COUNT),
    valueCents: formatAmountInput(priceCents),
    loan: {
      balanceCents: formatAmountInput(loan.balanceCents),
      annualRatePct: String(loan.annualRatePct),
      termMonths: toTermInput(loan.termMonths),
      repaymentType: loan.repaymentType,
      paymentOverrideCents:
        paymentOverrideCents === null ? '' : formatAmountInput(paymentOverrideCents),
    },
  };
}
