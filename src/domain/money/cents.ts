export const MAX_AMOUNT_CENTS = 99_999_999_999_99;

/** Converts an amount in currency units with at most 2 decimals. Exact up to MAX_AMOUNT_CENTS. */
export function toCents(decimal: string | number): number {
  return Math.round(Number(decimal) * 100);
}

export function toDecimal(cents: number): string {
  return (cents / 100).toFixed(2);
}
