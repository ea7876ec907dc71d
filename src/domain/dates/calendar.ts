// moment is slow on Hermes. In a loop over records, avoid the functions that call it.
import moment from 'moment';
import { addMonthsToCompactDate, fromCompactDate, toCompactDate } from './compactDate';

/** YYYY-MM-DD, with no time zone. */
export type IsoDate = string;
/** YYYY-MM. */
export type IsoMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export const MONTHS_PER_YEAR = 12;
export const MIN_DATE: IsoDate = '1900-01-01';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

/** Returns the date of an instant in the phone's time zone. */
export function toLocalDate(instant: Date | number | string): IsoDate {
  return moment(instant).format(ISO_DATE_FORMAT);
}

export function isValidDate(text: string): boolean {
  return moment.utc(text, ISO_DATE_FORMAT, true).isValid();
}

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): IsoDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return fromCompactDate(addMonthsToCompactDate(toCompactDate(date), monthCount));
}

export function countDays(start: IsoDate, end: IsoDate): number {
  return toDayNumber(end) - toDayNumber(start);
}

export function countWholeMonths(start: IsoDate, end: IsoDate): number {
  return moment.utc(end).diff(moment.utc(start), 'months');
}

/** Counts calendar months and ignores the days. Negative if end precedes start. */
export function countMonthsBetween(start: IsoDate | IsoMonth, end: IsoDate | IsoMonth): number {
  const toMonthNumber = (date: string): number =>
    getYear(date) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
  return toMonthNumber(end) - toMonthNumber(start);
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getYear(date: IsoDate | IsoMonth): number {
  return Number(date.slice(0, 4));
}

export function getMonthRange(month: IsoMonth): DateRange {
  const start = `${month}-01`;
  return { start, end: addDays(`${getMonth(addDays(start, 31))}-01`, -1) };
}

/** Returns every month that range touches. */
export function listMonths({ start, end }: DateRange): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (
    let month = getMonth(start);
    month <= getMonth(end);
    month = getMonth(addDays(`${month}-01`, 31))
  ) {
    months.push(month);
  }
  return months;
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

/** A record's date may be at most one year in the future. */
export function getMaxRecordDate(today: IsoDate): IsoDate {
  return addMonths(today, MONTHS_PER_YEAR);
}
