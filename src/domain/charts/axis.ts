const STEP_FACTORS = [1, 2, 2.5, 5, 10];
const MAX_INTERVAL_COUNT = 3;
const MIN_SPAN_CENTS = 300;

/** Returns ascending round ticks that cover valuesCents. A flat series gets a range around it. */
export function calculateAxisTicks(valuesCents: readonly number[]): number[] {
  const lowest = valuesCents.length > 0 ? Math.min(...valuesCents) : 0;
  const highest = valuesCents.length > 0 ? Math.max(...valuesCents) : 0;
  // The span is at least 5% of the magnitude, so that compact labels differ from each other.
  const span = Math.max(highest - lowest, Math.abs(highest) * 0.05, MIN_SPAN_CENTS);
  const minStep = span / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);

  const padding = highest === lowest ? step / 2 : 0;
  const firstIndex = Math.floor((lowest === 0 ? 0 : lowest - padding) / step);
  const lastIndex = Math.ceil((highest + padding) / step);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

export function spaceEvenly(first: number, last: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => first + ((last - first) * index) / (count - 1),
  );
}

/** Maps value to the range 0 to 1 between the first and the last tick. */
export function normalizeToAxis(value: number, ticks: readonly number[]): number {
  return (value - ticks[0]) / (ticks[ticks.length - 1] - ticks[0]);
}

/** Returns how many evenly spaced labels from 0 to the integer span are integers or, failing that, halves. */
export function chooseLabelCount(span: number): number {
  const intervalCount = [4, 5, 3].find((count) => span % count === 0) ?? 2;
  return intervalCount + 1;
}
