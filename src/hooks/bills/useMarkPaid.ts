import { useCallback, useRef } from 'react';
import { buildPayment } from '@/domain/bills/payment';
import type { DueBill } from '@/domain/bills/schedule';
import { buildWrite } from '@/domain/records/writes';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

// A paid bill moves down the list, so the second tap of a double tap would pay another one.
const DOUBLE_TAP_MS = 400;

export function useMarkPaid(): (dueBill: DueBill) => Promise<void> {
  const { clock } = useServices();
  const today = useToday();
  const saveWrites = useSaveWrites();
  const lastTapMs = useRef(0);

  return useCallback(
    async (dueBill) => {
      if (Math.abs(clock.getNowMs() - lastTapMs.current) < DOUBLE_TAP_MS) return;
      lastTapMs.current = clock.getNowMs();

      const payment = buildPayment(dueBill, today);
      await saveWrites([buildWrite('create', 'transactions', payment)], {
        message: `${dueBill.bill.payee} marked paid`,
        undoWrites: [buildWrite('delete', 'transactions', payment)],
      });
    },
    [clock, saveWrites, today],
  );
}
