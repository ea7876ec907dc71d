import { getIssuingCountry } from '@/constants/countries';
import { sumBy } from '@/domain/arrays';
import { calculateLoanPayment, type Loan } from '@/domain/calculators/loan';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { toCents } from '@/domain/money/cents';
import { calculatePct } from '@/domain/money/ratio';
import type { Currency, Property } from '@/lib/api/types';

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

export function listHeldProperties(
  properties: readonly Property[],
  currency: Currency,
): Property[] {
  return properties.filter((property) => isHeld(property) && property.currency === currency);
}

/** A record without a term uses the typical term of the country that issues its currency. */
function getBondTermMonths({ bondTermMonths, currency }: BondTerms): number {
  return bondTermMonths ?? getIssuingCountry(currency).typicalBondTermYears * MONTHS_PER_YEAR;
}

export function toLoan(terms: BondTerms): Loan {
  const { bondPaymentOverride } = terms;
  return {
    balanceCents: toCents(terms.bondBalance),
    annualRatePct: Number(terms.bondRatePct),
    termMonths: getBondTermMonths(terms),
    repaymentType: terms.bondRepaymentType,
    paymentOverrideCents: bondPaymentOverride === null ? null : toCents(bondPaymentOverride),
  };
}

export function calculatePropertyBondPayment(terms: BondTerms): number {
  return calculateLoanPayment(toLoan(terms));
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
