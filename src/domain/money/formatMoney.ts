import { CURRENCIES } from '@/constants/currencies';
import { groupDigits } from '@/domain/text';
import type { Currency } from '@/lib/api/types';

export interface MoneyFormat {
  /** Ledgers show cents; summaries round to whole units. */
  showCents?: boolean;
  showPlus?: boolean;
}

const COMPACT_UNITS = [
  { size: 1e9, suffix: 'bn' },
  { size: 1e6, suffix: 'm' },
  { size: 1e3, suffix: 'k' },
];

/** A value whose digits round to zero has no sign. */
function formatSign(value: number, digits: string, showPlus = false): string {
  if (!/[1-9]/.test(digits)) return '';
  if (value < 0) return '−';
  return showPlus ? '+' : '';
}

function formatMagnitude(cents: number, showCents: boolean): string {
  const absoluteCents = Math.round(Math.abs(cents));
  if (!showCents) return groupDigits(Math.round(absoluteCents / 100));
  return `${groupDigits(Math.floor(absoluteCents / 100))}.${String(absoluteCents % 100).padStart(2, '0')}`;
}

export function formatMoney(
  cents: number,
  currency: Currency,
  { showCents = false, showPlus }: MoneyFormat = {},
): string {
  const digits = formatMagnitude(cents, showCents);
  return formatSign(cents, digits, showPlus) + CURRENCIES[currency].prefix + digits;
}

/** Returns the text of an amount field; parseAmount reverses it. */
export function formatAmountInput(cents: number): string {
  return formatMagnitude(cents, cents % 100 !== 0);
}

/** Returns a chart axis label such as "3.5m". */
export function formatCompactAmount(cents: number): string {
  const magnitude = Math.abs(cents) / 100;
  const unit = COMPACT_UNITS.find(({ size }) => magnitude >= size) ?? { size: 1, suffix: '' };
  const digits = String(Number((magnitude / unit.size).toFixed(2)));
  return formatSign(cents, digits) + digits + unit.suffix;
}

/** null is an undefined ratio, such as the yield on a value of 0. */
export function formatPercent(
  pct: number | null,
  { decimalCount = 1, showPlus = false } = {},
): string {
  if (pct === null) return '—';
  // toPrecision removes binary error first, so 8.25 and 1.15 both round up.
  const scale = 10 ** decimalCount;
  const digits = (Math.round(Number((Math.abs(pct) * scale).toPrecision(12))) / scale).toFixed(
    decimalCount,
  );
  return `${formatSign(pct, digits, showPlus)}${digits}%`;
}
