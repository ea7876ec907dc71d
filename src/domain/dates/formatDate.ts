import moment from 'moment';
import { getYear, type DateRange, type IsoDate, type IsoMonth } from './calendar';

export const MONTH_NAMES = moment.months();

export function getMonthName(date: IsoDate | IsoMonth): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1];
}

export function getShortMonthName(date: IsoDate | IsoMonth): string {
  return getMonthName(date).slice(0, 3);
}

/** "6 Jan" */
export function formatDayAndMonth(date: IsoDate): string {
  return `${Number(date.slice(8))} ${getShortMonthName(date)}`;
}

/** "6 Jan 2027" */
export function formatDate(date: IsoDate): string {
  return `${formatDayAndMonth(date)} ${getYear(date)}`;
}

/** "January 2027" */
export function formatMonth(date: IsoDate | IsoMonth): string {
  return `${getMonthName(date)} ${getYear(date)}`;
}

/** "Jan 2027" */
export function formatShortMonth(date: IsoDate | IsoMonth): string {
  return `${getShortMonthName(date)} ${getYear(date)}`;
}

export function formatDateRange({ start, end }: DateRange): string {
  return `${formatDate(start)} to ${formatDate(end)}`;
}

/** "5 minutes ago". An instant after nowMs, from another device's clock, reads as "just now". */
export function formatTimeAgo(instant: string | number, nowMs: number): string {
  const time = moment(instant);
  return nowMs - time.valueOf() < 60_000 ? 'just now' : time.from(nowMs);
}
