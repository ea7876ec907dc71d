import { COUNTRIES } from '@/constants/countries';
import { sumBy } from '@/domain/arrays';
import { calculateBondPayment, calculateMonthlyInterest } from '@/domain/calculators/bond';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { toCents } from '@/domain/money/cents';
import { calculatePct } from '@/domain/money/ratio';
import type { Property } from '@/lib/api/types';

export type BondTerms = Pick<
  Property,
  | 'bondBalance'
  | 'bondRatePct'
  | 'bondTermMonths'
  | 'bondRepaymentType'
  | 'bondPaymentOverride'
  | 'currency'
>;

/** Rent, costs, bond payment and cash flow are monthly. */
export interface Figures {
  valueCents: number;
  bondCents: number;
  equityCents: number;
  accessBondCents: number;
  rentCents: number;
  costsCents: number;
  bondPaymentCents: number;
  cashFlowCents: number;
  grossYieldPct: number | null;
  netYieldPct: number | null;
  loanToValuePct: number | null;
}

export function isHeld(property: Property): boolean {
  return property.saleDate === null;
}

/** A record without a term uses the typical term of the country that issues its currency. */
export function getBondTermMonths({ bondTermMonths, currency }: BondTerms): number {
  const [country] = Object.values(COUNTRIES).filter((candidate) => candidate.currency === currency);
  return bondTermMonths ?? country.typicalBondTermYears * MONTHS_PER_YEAR;
}

export function calculatePropertyBondPayment(terms: BondTerms): number {
  const balanceCents = toCents(terms.bondBalance);
  const ratePct = Number(terms.bondRatePct);
  if (balanceCents === 0) return 0;
  if (terms.bondPaymentOverride !== null) return toCents(terms.bondPaymentOverride);
  if (terms.bondRepaymentType === 'interest_only')
    return calculateMonthlyInterest(balanceCents, ratePct);
  return calculateBondPayment(balanceCents, ratePct, getBondTermMonths(terms));
}

/** Totals properties of one currency. Each yield is total rent over total value. */
export function calculateFigures(properties: readonly Property[]): Figures {
  const valueCents = sumBy(properties, (property) => toCents(property.currentValue));
  const bondCents = sumBy(properties, (property) => toCents(property.bondBalance));
  const rentCents = sumBy(properties, (property) => toCents(property.monthlyRent));
  const costsCents = sumBy(properties, (property) => toCents(property.monthlyCosts));
  const bondPaymentCents = sumBy(properties, calculatePropertyBondPayment);
  return {
    valueCents,
    bondCents,
    equityCents: valueCents - bondCents,
    accessBondCents: sumBy(properties, (property) => toCents(property.accessBondAvailable)),
    rentCents,
    costsCents,
    bondPaymentCents,
    cashFlowCents: rentCents - costsCents - bondPaymentCents,
    grossYieldPct: calculatePct(rentCents * MONTHS_PER_YEAR, valueCents),
    netYieldPct: calculatePct((rentCents - costsCents) * MONTHS_PER_YEAR, valueCents),
    loanToValuePct: calculatePct(bondCents, valueCents),
  };
}

export function calculateEquityPct({ equityCents, valueCents }: Figures): number {
  return calculatePct(equityCents, valueCents) ?? 0;
}

/** Returns the sale price of a sold property, and otherwise its current value. */
export function getLatestValueCents({ saleDate, salePrice, currentValue }: Property): number {
  return toCents((saleDate && salePrice) || currentValue);
}
