import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { listDueBills, type DueBill } from '@/domain/bills/schedule';
import type { IsoDate } from '@/domain/dates/calendar';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import type { Transaction } from '@/lib/api/types';
import { selectRecords, selectRecordsById } from './recordSelectors';
import type { RootState } from './store';

const listMonthPaymentIds = weakMapMemoize((transactions: readonly Transaction[]): string[] =>
  transactions.filter(({ source }) => source === 'bill').map(({ id }) => id),
);

const collectPaymentIds = lruMemoize(
  (transactionsByMonth: TransactionsByMonth): ReadonlySet<string> =>
    new Set(
      [...transactionsByMonth.values()].flatMap((transactions) =>
        listMonthPaymentIds(transactions),
      ),
    ),
);

export function selectPaymentIds(state: RootState): ReadonlySet<string> {
  return collectPaymentIds(state.records.monthIndex.transactionsByMonth);
}

const listDueBillsMemoized = lruMemoize(listDueBills);

export function selectDueBills(state: RootState, today: IsoDate): DueBill[] {
  return listDueBillsMemoized(
    selectRecords(state, 'recurringBills'),
    selectRecordsById(state, 'properties'),
    selectPaymentIds(state),
    today,
  );
}
