import { countDays, getYear, type IsoDate } from '@/domain/dates/calendar';
import { formatDate, formatDayAndMonth } from '@/domain/dates/formatDate';
import { formatCount } from '@/domain/text';
import type { CountryCode, RecurringBill } from '@/lib/api/types';
import type { DueBill } from './schedule';

const DUE_SOON_DAY_COUNT = 7;

export const FREQUENCY_LABELS: Record<RecurringBill['frequency'], string> = {
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  annual: 'Annual',
};

export const BANKING_FIELDS = ['bankName', 'accountNumber', 'branchCode', 'reference'] as const;

type BankingField = (typeof BANKING_FIELDS)[number];

const BRANCH_CODE_LABELS: Partial<Record<CountryCode, string>> = {
  GB: 'Sort code',
  IE: 'BIC',
  AU: 'BSB',
  US: 'Routing number',
  CA: 'Transit number',
};

export function getBankingLabels(country: CountryCode): Record<BankingField, string> {
  return {
    bankName: 'Bank',
    accountNumber: country === 'IE' ? 'IBAN' : 'Account number',
    branchCode: BRANCH_CODE_LABELS[country] ?? 'Branch code',
    reference: 'Reference',
  };
}

export function hasBankingDetails(bill: Record<BankingField, string>): boolean {
  return BANKING_FIELDS.some((field) => bill[field] !== '');
}

/** Shows the last four characters only if at least as many stay hidden. */
export function maskAccountNumber(accountNumber: string): string {
  const characters = accountNumber.replace(/[\s-]/g, '');
  return characters.length >= 8 ? `•••• ${characters.slice(-4)}` : '••••';
}

export type DueStatus = 'paused' | 'overdue' | 'dueSoon' | 'later';

export function getDueStatus({ isPaused, dueDate }: DueBill, today: IsoDate): DueStatus {
  if (isPaused) return 'paused';
  if (dueDate < today) return 'overdue';
  return countDays(today, dueDate) <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'later';
}

export function formatDueDate(dueDate: IsoDate, today: IsoDate): string {
  if (dueDate === today) return 'today';
  return getYear(dueDate) === getYear(today) ? formatDayAndMonth(dueDate) : formatDate(dueDate);
}

export function describeDueStatus({ bill, isPaused, dueDate }: DueBill, today: IsoDate): string {
  if (isPaused) return bill.active ? 'Property sold' : 'Paused';
  if (dueDate < today) return `${formatCount(countDays(dueDate, today), 'day')} late`;
  return `Due ${formatDueDate(dueDate, today)}`;
}
