import type { Property } from '@/lib/api/types';
import {
  calculateAnnuityFactor,
  calculateBondPayment,
  calculateMonthlyInterest,
  calculateMonthlyRate,
} from './bond';

/** The bond on a property or a deal. */
export interface Loan {
  balanceCents: number;
  annualRatePct: number;
  termMonths: number;
  repaymentType: Property['bondRepaymentType'];
  /** The actual monthly payment at annualRatePct, where the member entered one. */
  paymentOverrideCents?: number | null;
}

function calculateRequiredPayment(loan: Loan, annualRatePct: number): number {
  return loan.repaymentType === 'interest_only'
    ? calculateMonthlyInterest(loan.balanceCents, annualRatePct)
    : calculateBondPayment(loan.balanceCents, annualRatePct, loan.termMonths);
}

/** After a rate change, an entered payment moves by as much as the required payment does. */
export function calculateLoanPayment(loan: Loan, rateChangePct = 0): number {
  const { balanceCents, annualRatePct, paymentOverrideCents = null } = loan;
  if (balanceCents === 0) return 0;
  const requiredCents = calculateRequiredPayment(loan, Math.max(0, annualRatePct + rateChangePct));
  if (paymentOverrideCents === null) return requiredCents;
  const changeCents = requiredCents - calculateRequiredPayment(loan, annualRatePct);
  return Math.max(0, paymentOverrideCents + changeCents);
}

/** Returns the balance after monthCount payments. It grows if an entered payment is below the interest. */
export function projectLoanBalance(loan: Loan, monthCount: number): number {
  const { balanceCents, termMonths, paymentOverrideCents = null } = loan;
  const monthlyRate = calculateMonthlyRate(loan.annualRatePct);

  if (paymentOverrideCents !== null) {
    const repaidCents = paymentOverrideCents * calculateAnnuityFactor(monthlyRate, monthCount);
    return Math.round(Math.max(0, balanceCents - repaidCents) * (1 + monthlyRate) ** monthCount);
  }
  if (loan.repaymentType === 'interest_only') return balanceCents;

  const paymentCents = balanceCents / calculateAnnuityFactor(monthlyRate, termMonths);
  const remainingMonths = Math.max(0, termMonths - monthCount);
  return Math.round(paymentCents * calculateAnnuityFactor(monthlyRate, remainingMonths));
}
