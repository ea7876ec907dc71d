import { sumBy } from '@/domain/arrays';
import { getMonth, type DateRange, type IsoMonth } from '@/domain/dates/calendar';
import { toCents } from '@/domain/money/cents';
import type { Currency, Transaction, TransactionKind } from '@/lib/api/types';

/** Months and the transactions within each are in descending date order. */
export type TransactionsByMonth = ReadonlyMap<IsoMonth, readonly Transaction[]>;

/** An omitted condition matches every transaction. */
export interface LedgerFilter {
  currency: Currency;
  range?: DateRange;
  ownerId?: string;
  /** null matches the transactions that have no property. */
  propertyId?: string | null;
  kind?: TransactionKind;
  category?: string;
  matchesSearch?: (transaction: Transaction) => boolean;
}

export interface Totals {
  incomeCents: number;
  expenseCents: number;
  netCents: number;
}

export interface LedgerMonth extends Totals {
  month: IsoMonth;
  transactions: Transaction[];
}

export interface Ledger extends Totals {
  months: LedgerMonth[];
  transactionCount: number;
}

export function calculateTotals(transactions: readonly Transaction[]): Totals {
  let incomeCents = 0;
  let expenseCents = 0;
  for (const { kind, amount } of transactions) {
    if (kind === 'income') incomeCents += toCents(amount);
    else expenseCents += toCents(amount);
  }
  return { incomeCents, expenseCents, netCents: incomeCents - expenseCents };
}

export function createLedgerPredicate({
  currency,
  range,
  ownerId,
  propertyId,
  kind,
  category,
  matchesSearch,
}: LedgerFilter): (transaction: Transaction) => boolean {
  return (transaction) =>
    (propertyId === undefined || transaction.propertyId === propertyId) &&
    (ownerId === undefined || transaction.ownerId === ownerId) &&
    (kind === undefined || transaction.kind === kind) &&
    (category === undefined || transaction.category === category) &&
    transaction.currency === currency &&
    (range === undefined || (transaction.date >= range.start && transaction.date <= range.end)) &&
    (matchesSearch === undefined || matchesSearch(transaction));
}

/** Reads only the months that filter.range touches. Months without a match are omitted. */
export function filterLedger(
  transactionsByMonth: TransactionsByMonth,
  filter: LedgerFilter,
): Ledger {
  const { range } = filter;
  const isMatch = createLedgerPredicate(filter);
  const months: LedgerMonth[] = [];
  for (const [month, monthTransactions] of transactionsByMonth) {
    if (range && (month < getMonth(range.start) || month > getMonth(range.end))) continue;
    const transactions = monthTransactions.filter(isMatch);
    if (transactions.length > 0)
      months.push({ month, transactions, ...calculateTotals(transactions) });
  }
  return {
    months,
    transactionCount: sumBy(months, ({ transactions }) => transactions.length),
    incomeCents: sumBy(months, ({ incomeCents }) => incomeCents),
    expenseCents: sumBy(months, ({ expenseCents }) => expenseCents),
    netCents: sumBy(months, ({ netCents }) => netCents),
  };
}

export function countTransactions(
  transactionsByMonth: TransactionsByMonth,
  isMatch: (transaction: Transaction) => boolean,
): number {
  return sumBy(
    [...transactionsByMonth.values()],
    (transactions) => transactions.filter(isMatch).length,
  );
}

export function getSignedCents({ kind, amount }: Pick<Transaction, 'kind' | 'amount'>): number {
  return kind === 'income' ? toCents(amount) : -toCents(amount);
}

/** Returns the dates that non-empty months in descending order span, or null without a month. */
export function getLedgerRange(months: readonly (readonly Transaction[])[]): DateRange | null {
  const newest = months.at(0)?.at(0);
  const oldest = months.at(-1)?.at(-1);
  return newest && oldest ? { start: oldest.date, end: newest.date } : null;
}

export type LedgerItem = LedgerMonth | Transaction;

export function isLedgerMonth(item: LedgerItem): item is LedgerMonth {
  return 'transactions' in item;
}

/** Returns each month followed by its transactions, as a list shows them. */
export function listLedgerItems({ months }: Ledger): LedgerItem[] {
  // concat copies arrays in bulk; flatMap over the transactions is many times slower.
  return ([] as LedgerItem[]).concat(...months.flatMap((month) => [[month], month.transactions]));
}

export function listOldestFirst({ months }: Ledger): Transaction[] {
  return months.flatMap(({ transactions }) => transactions).reverse();
}
