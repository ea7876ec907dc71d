import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';

export function calculateMonthlyInterest(principalCents: number, annualRatePct: number): number {
  return Math.round((principalCents * annualRatePct) / 100 / MONTHS_PER_YEAR);
}

/** Returns the monthly payment in cents: P·r / (1 − (1 + r)^−n), or P / n when the rate is 0. */
export function calculateBondPayment(
  principalCents: number,
  annualRatePct: number,
  termMonths: number,
): number {
  const monthlyRate = annualRatePct / 100 / MONTHS_PER_YEAR;
  if (monthlyRate === 0) return Math.round(principalCents / termMonths);
  return Math.round((principalCents * monthlyRate) / (1 - (1 + monthlyRate) ** -termMonths));
}
