import { groupBy, sumBy } from '@/domain/arrays';
import { getYear, listMonths, type DateRange } from '@/domain/dates/calendar';
import { formatShortMonth, getMonthName } from '@/domain/dates/formatDate';
import type { LedgerMonth } from './ledger';

// A tax year that starts on 6 April touches 13 months.
const MAX_PERIOD_COUNT = 13;

export interface PeriodTotals {
  name: string;
  shortName: string;
  incomeCents: number;
  expenseCents: number;
}

/** Returns the chart's periods: each month of range, or its latest calendar years if it is longer. */
export function listPeriodTotals(months: readonly LedgerMonth[], range: DateRange): PeriodTotals[] {
  const rangeMonths = listMonths(range);
  const isMonthly = rangeMonths.length <= MAX_PERIOD_COUNT;
  const getPeriod = (month: string): string => (isMonthly ? month : String(getYear(month)));
  const monthsByPeriod = groupBy(months, ({ month }) => getPeriod(month));

  return [...new Set(rangeMonths.map(getPeriod))].slice(-MAX_PERIOD_COUNT).map((period) => ({
    name: isMonthly ? formatShortMonth(period) : period,
    shortName: isMonthly ? getMonthName(period).charAt(0) : `’${period.slice(2)}`,
    incomeCents: sumBy(monthsByPeriod.get(period) ?? [], ({ incomeCents }) => incomeCents),
    expenseCents: sumBy(monthsByPeriod.get(period) ?? [], ({ expenseCents }) => expenseCents),
  }));
}
