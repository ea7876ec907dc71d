import * as z from 'zod';
import type { Country } from '@/constants/countries';
import { defineNumberField } from '@/domain/forms/fields';
import { formatAmountInput } from '@/domain/money/formatMoney';
import { toTermInput } from '@/domain/portfolio/propertyForm';
import type { Property } from '@/lib/api/types';
import { calculateBondPayment } from './bond';
import {
  getStartingFigures,
  MAX_TERM_YEARS,
  optionalAmountField,
  rateField,
  requiredAmountField,
  termField,
  toMonths,
} from './fields';
import { calculateLoanPayment } from './loan';

export const bondFormSchema = z
  .object({
    principalCents: requiredAmountField,
    annualRatePct: rateField,
    termMonths: termField,
    extraMonthlyCents: optionalAmountField,
    lumpSumCents: optionalAmountField,
    // The field is typed in years.
    lumpSumMonth: defineNumberField(0, MAX_TERM_YEARS).transform(toMonths),
    compounding: z.enum(['monthly', 'halfYearly']),
  })
  .refine((inputs) => inputs.lumpSumCents === 0 || inputs.lumpSumMonth < inputs.termMonths, {
    path: ['lumpSumMonth'],
    message: 'Enter fewer years than the term.',
  });

export type BondFormValues = z.input<typeof bondFormSchema>;

/** Whatever a property's actual payment adds to the required one starts as the extra payment. */
export function createBondFormValues(country: Country, property?: Property): BondFormValues {
  const { loan } = getStartingFigures(country, property);
  const requiredCents = calculateBondPayment(
    loan.balanceCents,
    loan.annualRatePct,
    loan.termMonths,
  );
  const extraCents = calculateLoanPayment(loan) - requiredCents;
  return {
    principalCents: formatAmountInput(loan.balanceCents),
    annualRatePct: String(loan.annualRatePct),
    termMonths: toTermInput(loan.termMonths),
    extraMonthlyCents: extraCents > 0 ? formatAmountInput(extraCents) : '',
    lumpSumCents: '',
    lumpSumMonth: '',
    compounding: 'monthly',
  };
}
