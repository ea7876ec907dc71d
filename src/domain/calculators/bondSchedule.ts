import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { calculateAnnuityFactor, calculateMonthlyRate, type Compounding } from './bond';

export interface BondInputs {
  principalCents: number;
  annualRatePct: number;
  termMonths: number;
  compounding?: Compounding;
  extraMonthlyCents?: number;
  lumpSumCents?: number;
  /** The lump sum is paid at the end of this month; 0 is today. */
  lumpSumMonth?: number;
}

/** Its amounts are fractional cents. */
interface Amortization {
  paymentCents: number;
  /** Index 0 is today, and the last index is the month of the final payment. */
  months: { balanceCents: number; cumulativeInterestCents: number }[];
}

export interface ScheduleYear {
  year: number;
  interestCents: number;
  principalCents: number;
  closingBalanceCents: number;
}

export interface BondSchedule {
  principalCents: number;
  /** Excludes the extra payment. */
  paymentCents: number;
  payoffMonths: number;
  totalInterestCents: number;
  totalPaidCents: number;
  /** Indexed by month, from 0 to payoffMonths. */
  balancesCents: number[];
  years: ScheduleYear[];
}

export interface BondComparison {
  schedule: BondSchedule;
  /** The schedule with no extra payment and no lump sum. */
  baseSchedule: BondSchedule;
  interestSavedCents: number;
  monthsSaved: number;
}

export function amortizeBond({
  principalCents,
  annualRatePct,
  termMonths,
  compounding,
  extraMonthlyCents = 0,
  lumpSumCents = 0,
  lumpSumMonth = 0,
}: BondInputs): Amortization {
  const monthlyRate = calculateMonthlyRate(annualRatePct, compounding);
  const paymentCents = principalCents / calculateAnnuityFactor(monthlyRate, termMonths);

  // The extra payments so far, with the interest that they have saved.
  let prepaidCents = lumpSumMonth === 0 ? lumpSumCents : 0;
  let balanceCents = Math.max(0, principalCents - prepaidCents);
  let cumulativeInterestCents = 0;
  const months = [{ balanceCents, cumulativeInterestCents }];

  for (let month = 1; Math.round(balanceCents) > 0; month += 1) {
    cumulativeInterestCents += balanceCents * monthlyRate;
    prepaidCents = prepaidCents * (1 + monthlyRate) + extraMonthlyCents;
    if (month === lumpSumMonth) prepaidCents += lumpSumCents;
    // Subtracting each payment instead would compound floating-point error at a high rate.
    const scheduledCents = paymentCents * calculateAnnuityFactor(monthlyRate, termMonths - month);
    balanceCents = Math.max(0, scheduledCents - prepaidCents);
    months.push({ balanceCents, cumulativeInterestCents });
  }
  return { paymentCents, months };
}

/** Each year is a difference of rounded running totals, so the years add up exactly. */
export function calculateBondSchedule(inputs: BondInputs): BondSchedule {
  const { paymentCents, months } = amortizeBond(inputs);
  const payoffMonths = months.length - 1;
  const balancesCents = months.map((month) => Math.round(month.balanceCents));
  const interestTotalsCents = months.map((month) => Math.round(month.cumulativeInterestCents));

  const yearCount = Math.max(1, Math.ceil(payoffMonths / MONTHS_PER_YEAR));
  const years = Array.from({ length: yearCount }, (_, index) => {
    const openingMonth = index * MONTHS_PER_YEAR;
    const closingMonth = Math.min(openingMonth + MONTHS_PER_YEAR, payoffMonths);
    const openingBalanceCents = index === 0 ? inputs.principalCents : balancesCents[openingMonth];
    return {
      year: index + 1,
      interestCents: interestTotalsCents[closingMonth] - interestTotalsCents[openingMonth],
      principalCents: openingBalanceCents - balancesCents[closingMonth],
      closingBalanceCents: balancesCents[closingMonth],
    };
  });

  const totalInterestCents = interestTotalsCents[payoffMonths];
  return {
    principalCents: inputs.principalCents,
    paymentCents: Math.round(paymentCents),
    payoffMonths,
    totalInterestCents,
    totalPaidCents: inputs.principalCents + totalInterestCents,
    balancesCents,
    years,
  };
}

export function compareBondSchedules(inputs: BondInputs): BondComparison {
  const schedule = calculateBondSchedule(inputs);
  const baseSchedule = calculateBondSchedule({ ...inputs, extraMonthlyCents: 0, lumpSumCents: 0 });
  return {
    schedule,
    baseSchedule,
    interestSavedCents: baseSchedule.totalInterestCents - schedule.totalInterestCents,
    monthsSaved: baseSchedule.payoffMonths - schedule.payoffMonths,
  };
}

export function hasSavings({ interestSavedCents, monthsSaved }: BondComparison): boolean {
  return interestSavedCents > 0 || monthsSaved > 0;
}
