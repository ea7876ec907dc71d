import { Text } from '@/components/ui/Text';
import { calculateNonOperatingTotals, type Ledger } from '@/domain/ledger/ledger';
import { formatMoney } from '@/domain/money/formatMoney';
import { joinWithAnd } from '@/domain/text';
import type { Currency } from '@/lib/api/types';

/** Accounts for the difference between a list's totals and the tax year's. */
export function UntaxedNote({ ledger, currency }: { ledger: Ledger; currency: Currency }) {
  const { incomeCents, expenseCents } = calculateNonOperatingTotals(ledger);
  const parts: string[] = [];
  if (incomeCents > 0) parts.push(`${formatMoney(incomeCents, currency)} in`);
  if (expenseCents > 0) parts.push(`${formatMoney(expenseCents, currency)} out`);

  if (parts.length === 0) return null;
  return (
    <Text variant="caption" color="muted">
      Includes {joinWithAnd(parts)} not counted for tax, such as deposits or improvements.
    </Text>
  );
}
