/** Returns null when whole is 0, because the ratio is undefined. */
export function calculatePct(part: number, whole: number): number | null {
  return whole === 0 ? null : (part * 100) / whole;
}
