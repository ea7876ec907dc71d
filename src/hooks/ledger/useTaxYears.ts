import { getTaxYear, type TaxYearStart } from '@/domain/dates/taxYear';
import { getLedgerRange } from '@/domain/ledger/ledger';
import { useAppSelector } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import { selectTransactionsByMonth } from '@/store/ledgerSelectors';

/** Returns the tax years that span today and every transaction under any of starts, newest first. */
export function useTaxYears(...starts: TaxYearStart[]): number[] {
  const today = useToday();
  const range = getLedgerRange([...useAppSelector(selectTransactionsByMonth).values()]);
  const years = [today, range?.start ?? today, range?.end ?? today].flatMap((date) =>
    starts.map((start) => getTaxYear(date, start)),
  );
  const latestYear = Math.max(...years);
  return Array.from(
    { length: latestYear - Math.min(...years) + 1 },
    (_, index) => latestYear - index,
  );
}
