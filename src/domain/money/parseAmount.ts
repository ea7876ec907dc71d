import { CURRENCIES, CURRENCY_CODES } from '@/constants/currencies';

const CURRENCY_MARKS = CURRENCY_CODES.flatMap((code) => [code, CURRENCIES[code].prefix.trim()])
  .join('|')
  .replaceAll('$', '\\$');
const CURRENCY_AFFIX = new RegExp(`^(?:${CURRENCY_MARKS}) ?| ?(?:${CURRENCY_MARKS})$`, 'i');

// Each pattern captures the integer part and up to 2 decimals.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1500.5, 1500,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,500.50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/, // 1 500,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 1.500,50
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 1.500.000; "1.500" is ambiguous and matches no pattern
];

/** Returns the cents in typed or pasted text, or null if it is not one unambiguous amount >= 0. */
export function parseAmount(text: string): number | null {
  const digits = text.trim().replace(/\s+/g, ' ').replace(CURRENCY_AFFIX, '');
  if (!/\d/.test(digits)) return null;
  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(digits);
    if (match) {
      const [, integerPart, decimals = ''] = match;
      return Number(integerPart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
    }
  }
  return null;
}

/** Parses a rate or a count, which has a decimal point or comma and no digit grouping. */
export function parseNumber(text: string): number | null {
  const digits = text.replace(/%\s*$/, '').trim().replace(',', '.').replace('−', '-');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : null;
}
