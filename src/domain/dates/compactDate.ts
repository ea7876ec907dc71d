import type { IsoDate } from './calendar';

/** The integer YYYYMMDD, for a loop in which building date strings would take most of the time. */
export type CompactDate = number;

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const FEBRUARY_INDEX = 1;

export function toCompactDate(date: IsoDate): CompactDate {
  return Number(date.slice(0, 4) + date.slice(5, 7) + date.slice(8));
}

export function fromCompactDate(date: CompactDate): IsoDate {
  const digits = String(date);
  return `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6)}`;
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** monthCount is an integer. Clamps to the last day of a shorter month. */
export function addMonthsToCompactDate(date: CompactDate, monthCount: number): CompactDate {
  const monthOffset = (Math.floor(date / 100) % 100) - 1 + monthCount;
  const yearOffset = Math.floor(monthOffset / MONTH_LENGTHS.length);
  const year = Math.floor(date / 10_000) + yearOffset;
  const monthIndex = monthOffset - yearOffset * MONTH_LENGTHS.length;
  const lastDay =
    monthIndex === FEBRUARY_INDEX && isLeapYear(year) ? 29 : MONTH_LENGTHS[monthIndex];
  return year * 10_000 + (monthIndex + 1) * 100 + Math.min(date % 100, lastDay);
}
