// The input rules and starting values that the calculators share.
import * as z from 'zod';
import type { Country } from '@/constants/countries';
import { PURCHASE_RULES } from '@/constants/purchaseRules';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { defineAmountField, defineNumberField, requireValue } from '@/domain/forms/fields';
import { toCents } from '@/domain/money/cents';
import { formatAmountInput } from '@/domain/money/formatMoney';
import { toLoan } from '@/domain/portfolio/figures';
import type { Property } from '@/lib/api/types';
import type { Loan } from './loan';

export const MAX_TERM_YEARS = 40;

/** The share of the price that an empty deposit field stands for. */
export const DEFAULT_DEPOSIT_PCT = 20;

export function toMonths(yearCount: number | null): number {
  return Math.round((yearCount ?? 0) * MONTHS_PER_YEAR);
}

export const requiredAmountField = requireValue(defineAmountField(), 'Enter an amount.');
export const optionalAmountField = defineAmountField().transform((cents) => cents ?? 0);
export const optionalPctField = defineNumberField(0, 100).transform((pct) => pct ?? 0);
export const rateField = requireValue(defineNumberField(0, 100), 'Enter a rate.');
export const repaymentTypeField = z.enum(['repayment', 'interest_only']);

/** Is typed in years and gives months. */
export const termField = requireValue(
  defineNumberField(1, MAX_TERM_YEARS),
  'Enter a term.',
).transform(toMonths);

interface PriceAndDeposit {
  priceCents: number;
  /** null for an empty field. */
  depositCents: number | null;
}

export function resolveDeposit({ priceCents, depositCents }: PriceAndDeposit): number {
  return depositCents ?? Math.round((priceCents * DEFAULT_DEPOSIT_PCT) / 100);
}

export function isDepositWithinPrice(inputs: PriceAndDeposit): boolean {
  return resolveDeposit(inputs) <= inputs.priceCents;
}

export const DEPOSIT_ERROR = { path: ['depositCents'], message: 'Enter no more than the price.' };

interface StartingFigures {
  priceCents: number;
  /** The text of the deposit field. */
  depositInput: string;
  loan: Loan;
}

/** A property is taken as if bought today, with its equity as the deposit. */
export function getStartingFigures(country: Country, property?: Property): StartingFigures {
  const priceCents = toCents(property?.currentValue ?? PURCHASE_RULES[country.code].examplePrice);
  const typicalLoan: Loan = {
    balanceCents: property ? 0 : priceCents - resolveDeposit({ priceCents, depositCents: null }),
    annualRatePct: country.typicalBondRatePct,
    termMonths: toMonths(country.typicalBondTermYears),
    repaymentType: 'repayment',
  };
  const loan = property && hasBond(property) ? toLoan(property) : typicalLoan;
  const equityCents = Math.max(0, priceCents - loan.balanceCents);
  return { priceCents, depositInput: property ? formatAmountInput(equityCents) : '', loan };
}

export function hasBond(property: Property): boolean {
  return toCents(property.bondBalance) > 0;
}
