import { Screen } from '@/components/layout/Screen';
import { LedgerActions } from '@/components/ledger/LedgerActions';
import { LedgerList } from '@/components/ledger/LedgerList';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useFilters } from '@/hooks/useFilters';
import type { ScreenProps } from '@/navigation/routes';

/** The transactions behind a figure on another screen. */
export function TransactionsScreen({ route }: ScreenProps<'Transactions'>) {
  const ledgerState = useLedger(useFilters(route.params.selection));
  return (
    <Screen title="Transactions" actions={<LedgerActions {...ledgerState} />}>
      <LedgerList {...ledgerState} />
    </Screen>
  );
}
