import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { calculatePct } from '@/domain/money/ratio';
import { calculateLoanPayment, type Loan } from './loan';

/** Rent and costs are monthly. The bond is the price less the deposit. */
export interface Deal extends Pick<Loan, 'annualRatePct' | 'termMonths' | 'repaymentType'> {
  priceCents: number;
  depositCents: number;
  purchaseCostsCents: number;
  rentCents: number;
  vacancyPct: number;
  costsCents: number;
}

export interface DealFigures extends Deal {
  collectedRentCents: number;
  bondPaymentCents: number;
  cashFlowCents: number;
  cashInvestedCents: number;
  grossYieldPct: number | null;
  netYieldPct: number | null;
  cashOnCashPct: number | null;
  /** null when vacancyPct is 100, because no rent is collected. */
  breakEvenRentCents: number | null;
}

export function calculateDeal(deal: Deal): DealFigures {
  const { priceCents, depositCents, rentCents, costsCents } = deal;
  const occupancyPct = 100 - deal.vacancyPct;
  const collectedRentCents = Math.round((rentCents * occupancyPct) / 100);
  const bondPaymentCents = calculateLoanPayment({
    ...deal,
    balanceCents: priceCents - depositCents,
  });
  const outgoingsCents = costsCents + bondPaymentCents;
  const cashFlowCents = collectedRentCents - outgoingsCents;
  const cashInvestedCents = depositCents + deal.purchaseCostsCents;

  return {
    ...deal,
    collectedRentCents,
    bondPaymentCents,
    cashFlowCents,
    cashInvestedCents,
    grossYieldPct: calculatePct(rentCents * MONTHS_PER_YEAR, priceCents),
    netYieldPct: calculatePct((collectedRentCents - costsCents) * MONTHS_PER_YEAR, priceCents),
    cashOnCashPct: calculatePct(cashFlowCents * MONTHS_PER_YEAR, cashInvestedCents),
    breakEvenRentCents:
      occupancyPct === 0 ? null : Math.round((outgoingsCents * 100) / occupancyPct),
  };
}
