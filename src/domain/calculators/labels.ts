import { RESEARCH_DATE } from '@/constants/purchaseRules';
import type { DutyRounding, FeeScale, PurchaseTax } from '@/constants/purchaseRules/types';
import { MONTHS_PER_YEAR } from '@/domain/dates/calendar';
import { formatDate, formatShortMonth } from '@/domain/dates/formatDate';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import { formatCount, joinDetails } from '@/domain/text';
import type { Currency } from '@/lib/api/types';
import type { PropertyStress, StressFigures } from './stressTest';

export const ROUNDING_LABELS: Record<DutyRounding, string> = {
  nearestCent: 'To the nearest cent',
  floorToUnit: 'Down to a whole amount',
  nearestUnitHalfDown: 'To the nearest whole amount',
};

const RECORDED_TEXT = `Recorded ${formatShortMonth(RESEARCH_DATE)}`;

/** "7 years 6 months" */
export function formatDuration(monthCount: number): string {
  const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
  const yearsText = formatCount(yearCount, 'year');
  const monthsText = formatCount(monthCount % MONTHS_PER_YEAR, 'month');
  if (yearCount === 0) return monthsText;
  return monthCount % MONTHS_PER_YEAR === 0 ? yearsText : `${yearsText} ${monthsText}`;
}

export function formatTimeAhead(monthCount: number): string {
  return monthCount === 0 ? 'Now' : `In ${formatDuration(monthCount)}`;
}

/** Only the last label of an axis carries the unit. */
export function formatYearTick(year: number, lastYear: number): string {
  if (year === 0) return 'Now';
  return year === lastYear ? `${year}y` : String(year);
}

export function formatOptionalMoney(cents: number | null, currency: Currency): string {
  return cents === null ? '—' : formatMoney(cents, currency);
}

export function describeTaxDates({ effectiveFrom, lastConfirmed }: PurchaseTax): string {
  const datesText = joinDetails(
    effectiveFrom && `Effective ${formatDate(effectiveFrom)}`,
    lastConfirmed && `Confirmed ${formatShortMonth(lastConfirmed)}`,
  );
  return datesText || RECORDED_TEXT;
}

export function describeFeeDates({ isTypical, effectiveFrom }: FeeScale): string {
  return joinDetails(
    isTypical ? 'Typical value' : 'Official fee',
    effectiveFrom ? `Effective ${formatDate(effectiveFrom)}` : RECORDED_TEXT,
  );
}

/** Rounds down, so that a shortfall never reads as 1.00×. */
export function formatDebtCover(ratio: number | null): string {
  if (ratio === null) return '—';
  const hundredths = Math.floor(Number((ratio * 100).toPrecision(12)));
  return `${(hundredths / 100).toFixed(2).replace('-', '−')}×`;
}

const UNBOUNDED_BREAK_EVEN_TEXTS = {
  alwaysNegative: 'Cash flow is negative at any interest rate',
  neverNegative: 'No rate rise turns cash flow negative',
};

export function describePropertyBreakEven({ property, breakEvenRisePct }: PropertyStress): string {
  if (typeof breakEvenRisePct !== 'number') return UNBOUNDED_BREAK_EVEN_TEXTS[breakEvenRisePct];
  const ratePct = Number(property.bondRatePct);
  const breakEvenText = formatPercent(ratePct + breakEvenRisePct, { decimalCount: 2 });
  return `Turns negative at ${breakEvenText} (now ${ratePct}%)`;
}

export function describeTotalBreakEven({ breakEvenRisePct }: StressFigures): string {
  if (typeof breakEvenRisePct !== 'number') return UNBOUNDED_BREAK_EVEN_TEXTS[breakEvenRisePct];
  const pointsText = `${Math.abs(breakEvenRisePct).toFixed(2)} points`;
  return breakEvenRisePct > 0
    ? `Cash flow turns negative if rates rise ${pointsText}`
    : `Cash flow is negative until rates fall more than ${pointsText}`;
}
