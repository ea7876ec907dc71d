import type { DueBill } from '@/domain/bills/schedule';
import { useAppSelector } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import { selectDueBills } from '@/store/billSelectors';
import { selectIsLoaded } from '@/store/recordSelectors';

/** Returns null until the transactions have loaded, because paid bills would look overdue. */
export function useDueBills(): DueBill[] | null {
  const today = useToday();
  return useAppSelector((state) =>
    selectIsLoaded(state, 'transactions') ? selectDueBills(state, today) : null,
  );
}
