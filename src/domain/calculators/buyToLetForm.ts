import * as z from 'zod';
import type { Country } from '@/constants/countries';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { defineAmountField } from '@/domain/forms/fields';
import { toCents } from '@/domain/money/cents';
import { formatAmountInput } from '@/domain/money/formatMoney';
import { toTermInput } from '@/domain/portfolio/propertyForm';
import type { CountryCode, Property } from '@/lib/api/types';
import { calculateDeal, type DealFigures } from './buyToLet';
import {
  DEPOSIT_ERROR,
  getStartingFigures,
  isDepositWithinPrice,
  optionalAmountField,
  optionalPctField,
  rateField,
  repaymentTypeField,
  requiredAmountField,
  resolveDeposit,
  termField,
} from './fields';
import { calculatePurchaseCosts } from './purchaseCosts';

export const DEAL_NAMES = ['Deal A', 'Deal B', 'Deal C'];

const EXAMPLE_YIELD_OVER_RATE_PCT = 2;
const EXAMPLE_COSTS_SHARE_OF_RENT = 0.15;
const EXAMPLE_VACANCY_PCT = 5;
const EXAMPLE_RENT_STEP_CENTS = 100_00;

const dealSchema = z
  .object({
    name: z.string(),
    priceCents: requiredAmountField,
    depositCents: defineAmountField(),
    annualRatePct: rateField,
    termMonths: termField,
    repaymentType: repaymentTypeField,
    rentCents: requiredAmountField,
    vacancyPct: optionalPctField,
    costsCents: optionalAmountField,
    purchaseCostsCents: defineAmountField(),
  })
  .refine(isDepositWithinPrice, DEPOSIT_ERROR)
  .transform((inputs) => ({ ...inputs, depositCents: resolveDeposit(inputs) }));

export const buyToLetFormSchema = z.object({
  country: z.custom<CountryCode>(),
  deals: z.array(dealSchema),
});

export type BuyToLetFormValues = z.input<typeof buyToLetFormSchema>;
export type NamedDeal = DealFigures & { name: string };

export function isDealValid(deal: z.input<typeof dealSchema>): boolean {
  return dealSchema.safeParse(deal).success;
}

/** A deal whose purchase costs are empty uses the country's estimate for its price. */
export function calculateDeals({
  country,
  deals,
}: z.output<typeof buyToLetFormSchema>): NamedDeal[] {
  return deals.map(({ name, ...deal }) => {
    const { priceCents, depositCents } = deal;
    const purchaseCostsCents =
      deal.purchaseCostsCents ??
      calculatePurchaseCosts({ country, priceCents, depositCents }).costsCents;
    return { name, ...calculateDeal({ ...deal, purchaseCostsCents }) };
  });
}

function calculateExampleRent(priceCents: number, country: Country): number {
  const yieldPct = country.typicalBondRatePct + EXAMPLE_YIELD_OVER_RATE_PCT;
  const rentCents = (priceCents * yieldPct) / 100 / MONTHS_PER_YEAR;
  return Math.ceil(rentCents / EXAMPLE_RENT_STEP_CENTS) * EXAMPLE_RENT_STEP_CENTS;
}

export function createBuyToLetFormValues(
  country: Country,
  property?: Property,
): BuyToLetFormValues {
  const { priceCents, depositInput, loan } = getStartingFigures(country, property);
  const rentCents = property
    ? toCents(property.monthlyRent)
    : calculateExampleRent(priceCents, country);
  const costsCents = property
    ? toCents(property.monthlyCosts)
    : Math.round(rentCents * EXAMPLE_COSTS_SHARE_OF_RENT);
  return {
    country: country.code,
    deals: [
      {
        name: DEAL_NAMES[0],
        priceCents: formatAmountInput(priceCents),
        depositCents: depositInput,
        annualRatePct: String(loan.annualRatePct),
        termMonths: toTermInput(loan.termMonths),
        repaymentType: loan.repaymentType,
        rentCents: formatAmountInput(rentCents),
        vacancyPct: String(property ? 0 : EXAMPLE_VACANCY_PCT),
        costsCents: formatAmountInput(costsCents),
        purchaseCostsCents: '',
      },
    ],
  };
}
