import { AccountingFrame } from '@/components/ledger/AccountingFrame';
import { LedgerActions } from '@/components/ledger/LedgerActions';
import { LedgerList } from '@/components/ledger/LedgerList';
import { useLedger } from '@/hooks/ledger/useLedger';

export function TransactionsView() {
  const ledgerState = useLedger();
  return (
    <AccountingFrame view="transactions" actions={<LedgerActions {...ledgerState} />}>
      <LedgerList {...ledgerState} />
    </AccountingFrame>
  );
}
