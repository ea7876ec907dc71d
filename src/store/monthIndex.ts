import { compareStrings, groupBy } from '@/domain/arrays';
import { getMonth } from '@/domain/dates/calendar';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import type { Transaction } from '@/lib/api/types';

export type TransactionPartitions = Readonly<Record<string, readonly Transaction[]>>;

export interface MonthIndex {
  partitions: TransactionPartitions;
  transactionsByMonth: TransactionsByMonth;
}

export const EMPTY_MONTH_INDEX: MonthIndex = { partitions: {}, transactionsByMonth: new Map() };

function compareNewestFirst(left: Transaction, right: Transaction): number {
  return (
    compareStrings(right.date, left.date) ||
    compareStrings(right.updatedAt, left.updatedAt) ||
    compareStrings(left.id, right.id)
  );
}

/** Returns the transaction objects that are in partitions and not in otherPartitions. */
function subtractPartitions(
  partitions: TransactionPartitions,
  otherPartitions: TransactionPartitions,
): Transaction[] {
  return Object.keys(partitions)
    .filter((key) => partitions[key] !== otherPartitions[key])
    .flatMap((key) => {
      const others = otherPartitions[key] ?? [];
      // Changed records are appended, so the two versions of a partition share a long prefix.
      const start = partitions[key].findIndex(
        (transaction, index) => transaction !== others[index],
      );
      if (start === -1) return [];
      const otherTransactions = new Set(others.slice(start));
      return partitions[key].slice(start).filter((each) => !otherTransactions.has(each));
    });
}

/** Rebuilds only the months that have changed since index; the others keep their arrays. */
export function updateMonthIndex(index: MonthIndex, partitions: TransactionPartitions): MonthIndex {
  if (partitions === index.partitions) return index;
  const addedByMonth = groupBy(subtractPartitions(partitions, index.partitions), ({ date }) =>
    getMonth(date),
  );
  const removedByMonth = groupBy(subtractPartitions(index.partitions, partitions), ({ date }) =>
    getMonth(date),
  );
  const changedMonths = new Set([...addedByMonth.keys(), ...removedByMonth.keys()]);
  if (changedMonths.size === 0) return { ...index, partitions };

  const months = new Map(index.transactionsByMonth);
  for (const month of changedMonths) {
    const removed = new Set(removedByMonth.get(month));
    const transactions = (months.get(month) ?? [])
      .filter((transaction) => !removed.has(transaction))
      .concat(addedByMonth.get(month) ?? [])
      .sort(compareNewestFirst);
    if (transactions.length > 0) months.set(month, transactions);
    else months.delete(month);
  }
  const sortedMonths = [...months].sort(([left], [right]) => compareStrings(right, left));
  return { partitions, transactionsByMonth: new Map(sortedMonths) };
}
