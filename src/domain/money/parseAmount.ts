import { CURRENCIES, CURRENCY_CODES } from '@/constants/currencies';
import { removeInvisibleCharacters } from '@/domain/text';

const CURRENCY_MARKS = CURRENCY_CODES.flatMap((code) => [code, CURRENCIES[code].prefix.trim()])
  .join('|')
  .replaceAll('$', '\\$');
const CURRENCY_AFFIX = new RegExp(`^(?:${CURRENCY_MARKS}) ?| ?(?:${CURRENCY_MARKS})$`, 'i');

const MINUS_SIGN = /[−–]/;

// Each pattern captures the integer part and up to 2 decimals.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1500.5, 1500,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,500.50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/, // 1 500,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 1.500,50
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 1.500.000; "1.500" is ambiguous and matches no pattern
];

function normalizeAmount(text: string): string {
  return removeInvisibleCharacters(text).trim().replace(/\s+/g, ' ').replace(CURRENCY_AFFIX, '');
}

/** Returns the cents in typed or pasted text, or null if it is not one unambiguous amount >= 0. */
export function parseAmount(text: string): number | null {
  const digits = normalizeAmount(text);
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

/** Returns the field error for text that parseAmount refuses. */
export function describeInvalidAmount(text: string): string {
  const digits = normalizeAmount(text).replace(MINUS_SIGN, '-');
  if (/^-|\d-$/.test(digits)) return 'Enter the amount without a minus sign.';
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits))
    return 'Leave out a thousands dot, or use at most 2 decimals.';
  if (/^\d*[.,]\d{3,}$/.test(digits)) return 'Use at most 2 decimals.';
  return 'Enter an amount like 1500 or 1,500.50.';
}

/** Parses a rate or a count, which has a decimal point or comma and no digit grouping. */
export function parseNumber(text: string): number | null {
  const digits = removeInvisibleCharacters(text)
    .replace(/%\s*$/, '')
    .trim()
    .replace(',', '.')
    .replace(MINUS_SIGN, '-');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : null;
}

function differsByOneDigit(longerText: string, shorterText: string): boolean {
  return [...longerText.matchAll(/\d/g)].some(
    ({ index }) => longerText.slice(0, index) + longerText.slice(index + 1) === shorterText,
  );
}

/** Without this, deleting a digit of "1,250" would leave "1,25", which has a decimal comma. */
export function removeStaleGrouping(previousText: string, text: string): string {
  const wasGrouped = /^\d{1,3}(,\d{3})+(\.\d{2})?$/.test(previousText);
  const isDigitEdit =
    differsByOneDigit(previousText, text) || differsByOneDigit(text, previousText);
  return wasGrouped && isDigitEdit ? text.replaceAll(',', '') : text;
}
