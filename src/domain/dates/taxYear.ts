import type { Owner, Profile } from '@/lib/api/types';
import { addDays, getYear, type DateRange, type IsoDate } from './calendar';
import { MONTH_NAMES } from './formatDate';

export interface TaxYearStart {
  month: number;
  day: number;
}

/** An owner's own tax year takes precedence over the profile's. */
export function getTaxYearStart(
  profile: Pick<Profile, 'taxYearStartMonth' | 'taxYearStartDay'>,
  owner?: Owner,
): TaxYearStart {
  if (owner?.taxYearStartMonth)
    return { month: owner.taxYearStartMonth, day: owner.taxYearStartDay ?? 1 };
  return { month: profile.taxYearStartMonth, day: profile.taxYearStartDay };
}

function getStartDate(taxYear: number, { month, day }: TaxYearStart): IsoDate {
  return `${taxYear}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** A tax year is identified by the calendar year in which it starts. */
export function getTaxYear(date: IsoDate, start: TaxYearStart): number {
  const year = getYear(date);
  return date >= getStartDate(year, start) ? year : year - 1;
}

export function getTaxYearRange(taxYear: number, start: TaxYearStart): DateRange {
  return {
    start: getStartDate(taxYear, start),
    end: addDays(getStartDate(taxYear + 1, start), -1),
  };
}

/** "2027" for a calendar year, otherwise "2026/27". */
export function formatTaxYear(taxYear: number, start: TaxYearStart): string {
  if (start.month === 1 && start.day === 1) return String(taxYear);
  return `${taxYear}/${String(taxYear + 1).slice(2)}`;
}

/** "6 April" */
export function formatTaxYearStart({ month, day }: TaxYearStart): string {
  return `${day} ${MONTH_NAMES[month - 1]}`;
}
