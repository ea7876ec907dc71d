import { Text } from '@/components/ui/Text';
import { filterLedger, type LedgerFilter } from '@/domain/ledger/ledger';
import { formatMoney } from '@/domain/money/formatMoney';
import { useAppSelector } from '@/hooks/records/useRecords';
import { selectNonOperatingByMonth } from '@/store/ledgerSelectors';

/** Accounts for the difference between a list's totals and the tax year's. */
export function UntaxedNote({ filter }: { filter: LedgerFilter }) {
  const { incomeCents, expenseCents } = filterLedger(
    useAppSelector(selectNonOperatingByMonth),
    filter,
  );
  const parts: string[] = [];
  if (incomeCents > 0) parts.push(`${formatMoney(incomeCents, filter.currency)} in`);
  if (expenseCents > 0) parts.push(`${formatMoney(expenseCents, filter.currency)} out`);

  if (parts.length === 0) return null;
  return (
    <Text variant="caption" color="muted">
      Not counted for tax: {parts.join(', ')}
    </Text>
  );
}
