import { useCallback, useRef } from 'react';
import { buildPayment, findRecordedExpense } from '@/domain/bills/payment';
import type { DueBill } from '@/domain/bills/schedule';
import { formatDayAndMonth } from '@/domain/dates/formatDate';
import { buildWrite } from '@/domain/records/writes';
import { useAccount } from '@/hooks/account/useAccount';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { selectTransactionsByMonth } from '@/store/ledgerSelectors';

// A paid bill moves down the list, so the second tap of a double tap would pay another one.
const DOUBLE_TAP_MS = 400;

export function useMarkPaid(): (dueBill: DueBill) => Promise<void> {
  const { store } = useAccount();
  const { clock } = useServices();
  const today = useToday();
  const saveWrites = useSaveWrites();
  const lastTapMs = useRef(0);

  return useCallback(
    async (dueBill) => {
      if (Math.abs(clock.getNowMs() - lastTapMs.current) < DOUBLE_TAP_MS) return;
      lastTapMs.current = clock.getNowMs();

      const expense = findRecordedExpense(dueBill, selectTransactionsByMonth(store.getState()));
      const payment = buildPayment(dueBill, today, expense);
      const writes = [buildWrite('create', 'transactions', payment)];
      const undoWrites = [buildWrite('delete', 'transactions', payment)];
      let message = `${dueBill.bill.payee} marked paid`;
      if (expense) {
        writes.push(buildWrite('delete', 'transactions', expense));
        undoWrites.push(buildWrite('save', 'transactions', expense));
        message += ` by your expense of ${formatDayAndMonth(expense.date)}`;
      }
      await saveWrites(writes, { message, undoWrites });
    },
    [clock, saveWrites, store, today],
  );
}
