import { ImportStatementNotice } from '@/components/imports/ImportLinks';
import { AccountingFrame } from '@/components/ledger/AccountingFrame';
import { LedgerActions } from '@/components/ledger/LedgerActions';
import { LedgerList } from '@/components/ledger/LedgerList';
import { useLedger, type LedgerSelection } from '@/hooks/ledger/useLedger';
import type { Filters } from '@/hooks/useFilters';

export function TransactionsView({ filters }: { filters: Filters<LedgerSelection> }) {
  const ledgerState = useLedger(filters);
  return (
    <AccountingFrame view="transactions" actions={<LedgerActions {...ledgerState} />}>
      <LedgerList {...ledgerState}>
        {ledgerState.query === null && <ImportStatementNotice />}
      </LedgerList>
    </AccountingFrame>
  );
}
