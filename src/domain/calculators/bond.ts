import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';

/** Canadian fixed rates compound half-yearly. */
export type Compounding = 'monthly' | 'halfYearly';

export function calculateMonthlyRate(
  annualRatePct: number,
  compounding: Compounding = 'monthly',
): number {
  if (compounding === 'halfYearly') return (1 + annualRatePct / 100 / 2) ** (1 / 6) - 1;
  return annualRatePct / 100 / MONTHS_PER_YEAR;
}

export function calculateMonthlyInterest(principalCents: number, annualRatePct: number): number {
  return Math.round((principalCents * annualRatePct) / 100 / MONTHS_PER_YEAR);
}

/** Returns the present value of 1 a month: (1 − (1 + r)^−n) / r, or n when the rate is 0. */
export function calculateAnnuityFactor(monthlyRate: number, monthCount: number): number {
  if (monthlyRate === 0) return monthCount;
  // expm1 and log1p keep their precision when the rate is close to 0.
  return -Math.expm1(-monthCount * Math.log1p(monthlyRate)) / monthlyRate;
}

/** Returns the monthly payment in cents: P·r / (1 − (1 + r)^−n), or P / n when the rate is 0. */
export function calculateBondPayment(
  principalCents: number,
  annualRatePct: number,
  termMonths: number,
  compounding?: Compounding,
): number {
  const monthlyRate = calculateMonthlyRate(annualRatePct, compounding);
  return Math.round(principalCents / calculateAnnuityFactor(monthlyRate, termMonths));
}
