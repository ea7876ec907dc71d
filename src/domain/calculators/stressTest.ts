import { sumBy } from '@/domain/arrays';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { toCents } from '@/domain/money/cents';
import { calculatePct } from '@/domain/money/ratio';
import { toLoan } from '@/domain/portfolio/figures';
import type { Property } from '@/lib/api/types';
import { calculateLoanPayment, type Loan } from './loan';

export const MAX_RATE_RISE_PCT = 10;
export const RATE_RISE_STEP_PCT = 0.5;

const BASIS_POINTS_PER_PCT = 100;
const SEARCH_LIMIT_BASIS_POINTS = 10_000;

export interface Scenario {
  /** Percentage points added to every bond's rate. */
  rateRisePct: number;
  /** Months without rent in each year. */
  vacantMonths: number;
  valueDropPct: number;
}

export const NO_STRESS: Scenario = { rateRisePct: 0, vacantMonths: 0, valueDropPct: 0 };

/** One property after a scenario's vacancy and drop in value. */
interface Position {
  loan: Loan;
  valueCents: number;
  /** Average monthly rent less costs. */
  netIncomeCents: number;
}

export interface StressFigures {
  cashFlowCents: number;
  loanToValuePct: number | null;
  /** Net income over bond payments; null with no payments. */
  debtCoverRatio: number | null;
  /** The smallest change to today's rates, in percentage points, that makes cash flow negative. */
  breakEvenRisePct: number | 'alwaysNegative' | 'neverNegative';
}

export interface PropertyStress extends StressFigures {
  property: Property;
}

export interface StressResult {
  total: StressFigures;
  /** Lowest cash flow first. */
  properties: PropertyStress[];
  /** Total cash flow at each step of rate rise, with the scenario's vacancy. */
  rateCurve: { rateRisePct: number; cashFlowCents: number }[];
}

function applyScenario(property: Property, { vacantMonths, valueDropPct }: Scenario): Position {
  const annualRentCents = toCents(property.monthlyRent) * (MONTHS_PER_YEAR - vacantMonths);
  return {
    loan: toLoan(property),
    valueCents: Math.round((toCents(property.currentValue) * (100 - valueDropPct)) / 100),
    netIncomeCents: Math.round(annualRentCents / MONTHS_PER_YEAR) - toCents(property.monthlyCosts),
  };
}

function calculateCashFlow(positions: readonly Position[], rateRisePct: number): number {
  return sumBy(
    positions,
    ({ loan, netIncomeCents }) => netIncomeCents - calculateLoanPayment(loan, rateRisePct),
  );
}

/** Bisects to one basis point. Cash flow never increases with the rate. */
function findBreakEvenRise(positions: readonly Position[]): StressFigures['breakEvenRisePct'] {
  const isNegativeAt = (basisPoints: number): boolean =>
    calculateCashFlow(positions, basisPoints / BASIS_POINTS_PER_PCT) < 0;

  let lowerBound = -SEARCH_LIMIT_BASIS_POINTS;
  let upperBound = SEARCH_LIMIT_BASIS_POINTS;
  if (isNegativeAt(lowerBound)) return 'alwaysNegative';
  if (!isNegativeAt(upperBound)) return 'neverNegative';
  while (upperBound - lowerBound > 1) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (isNegativeAt(midpoint)) upperBound = midpoint;
    else lowerBound = midpoint;
  }
  return upperBound / BASIS_POINTS_PER_PCT;
}

function calculateStressFigures(
  positions: readonly Position[],
  rateRisePct: number,
): StressFigures {
  const netIncomeCents = sumBy(positions, (position) => position.netIncomeCents);
  const paymentCents = sumBy(positions, ({ loan }) => calculateLoanPayment(loan, rateRisePct));
  return {
    cashFlowCents: netIncomeCents - paymentCents,
    loanToValuePct: calculatePct(
      sumBy(positions, ({ loan }) => loan.balanceCents),
      sumBy(positions, ({ valueCents }) => valueCents),
    ),
    debtCoverRatio: paymentCents === 0 ? null : netIncomeCents / paymentCents,
    breakEvenRisePct: findBreakEvenRise(positions),
  };
}

/** properties must share one currency. */
export function runStressTest(properties: readonly Property[], scenario: Scenario): StressResult {
  const positions = properties.map((property) => applyScenario(property, scenario));
  return {
    total: calculateStressFigures(positions, scenario.rateRisePct),
    properties: properties
      .map((property, index) => ({
        property,
        ...calculateStressFigures([positions[index]], scenario.rateRisePct),
      }))
      .sort((left, right) => left.cashFlowCents - right.cashFlowCents),
    rateCurve: Array.from({ length: MAX_RATE_RISE_PCT / RATE_RISE_STEP_PCT + 1 }, (_, index) => {
      const rateRisePct = index * RATE_RISE_STEP_PCT;
      return { rateRisePct, cashFlowCents: calculateCashFlow(positions, rateRisePct) };
    }),
  };
}
